import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface SignInLink {
  email: string;
  url: string;
}

export interface SmtpListener {
  url: string;
  stop(): Promise<void>;
}

/** Accepts mail on `port` of the loopback interface, or on a free port if it is 0. */
export async function startSmtpListener(
  port: number,
  onLink: (link: SignInLink) => void,
): Promise<SmtpListener> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ text }) => {
        const email = session.envelope.rcptTo[0]?.address;
        const url = text?.match(/https?:\/\/\S+token=\S+/)?.[0];
        if (email && url) onLink({ email, url });
        callback();
      }, callback);
    },
  });
  const listener = server.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
