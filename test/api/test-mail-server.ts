import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface TestMailServer {
  url: string;
  getMagicLinkToken(email: string): string | undefined;
  stop(): Promise<void>;
}

export async function startTestMailServer(): Promise<TestMailServer> {
  const tokensByEmail = new Map<string | undefined, string | undefined>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, acceptMessage) {
      const { text } = await simpleParser(stream);
      tokensByEmail.set(envelope.rcptTo[0]?.address, text?.match(/token=(\S+)/)?.[1]);
      acceptMessage();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    getMagicLinkToken: (email) => tokensByEmail.get(email),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
