import { once } from 'node:events';

import { serve } from '@hono/node-server';
import { Hono } from 'hono';

import type { DevPorts } from '../ports';
import { startSmtpListener, type SignInLink } from './smtp-listener';

/** Accepts mail on `ports.smtp`, and lists the links sent to an address at `GET /links?email=`. */
export async function startMailSink(ports: DevPorts): Promise<void> {
  const links: SignInLink[] = [];
  await startSmtpListener(ports.smtp, (link) => {
    links.push(link);
    printSignInLink(link, ports);
  });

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
