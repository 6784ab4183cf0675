import { once } from 'node:events';

import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { DevPorts } from '../ports';

export interface SignInLink {
  email: string;
  url: string;
}

/** Accepts mail on `ports.smtp`, and lists the links sent to an address at `GET /links?email=`. */
export async function startMailSink(ports: DevPorts): Promise<void> {
  const links: SignInLink[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ text }) => {
        const email = session.envelope.rcptTo[0]?.address;
        const url = text?.match(/https?:\/\/\S+token=\S+/)?.[0];
        if (email && url) {
          links.push({ email, url });
          printSignInLink({ email, url }, ports);
        }
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(ports.smtp, '127.0.0.1'), 'listening');

  const inbox = new Hono().get('/links', (context) =>
    context.json(links.filter(({ email }) => email === context.req.query('email')).map(({ url }) => url)),
  );
  await once(serve({ fetch: inbox.fetch, port: ports.inbox, hostname: '127.0.0.1' }), 'listening');
}

export function printSignInLink({ email, url }: SignInLink, ports: DevPorts): void {
  console.log(`\nSign-in link for ${email}`);
  console.log(`  On a phone:     ${url}`);
  console.log(`  In the browser: http://localhost:${ports.app}/magic${new URL(url).search}\n`);
}
