import { Hono } from 'hono';
import { html } from 'hono/html';
import { z } from 'zod';

import {
  authenticateCaller,
  createAccount,
  createSession,
  findAccount,
  findCaller,
  parseEmail,
  preferencesSchema,
  revokeAccountSessions,
  revokeSession,
  validatePassword,
} from './accounts';
import { ApiError, parseValue, readBody } from './api-error';
import type { ServerContext } from './server-context';

const MAGIC_LINK_LIFETIME_MS = 15 * 60_000;

const credentialsSchema = z.object({ email: z.string(), password: z.string() });
const tokenSchema = z.object({ token: z.string() });
const signUpSchema = credentialsSchema.extend(preferencesSchema.partial().shape);
const verifySchema = tokenSchema.extend(preferencesSchema.partial().shape);

export function createAuthRoutes(server: ServerContext): Hono {
  const routes = new Hono();

  routes.post('/auth/signup', async (http) => {
    const body = await readBody(http, signUpSchema);
    const email = parseEmail(body.email);
    validatePassword(body.password);
    if (findAccount(server, email)) throw new ApiError(409, 'email_taken', 'email has an account');
    return http.json(createSession(server, createAccount(server, email, body.password, body)), 201);
  });

  routes.post('/auth/login', async (http) => {
    const body = await readBody(http, credentialsSchema);
    const account = findAccount(server, parseEmail(body.email));
    validatePassword(body.password);
    if (account?.password !== body.password) {
      throw new ApiError(401, 'invalid_credentials', 'email or password is incorrect');
    }
    return http.json(createSession(server, account));
  });

  routes.post('/auth/logout', (http) => {
    revokeSession(server, authenticateCaller(server, http).token);
    return http.body(null, 204);
  });

  routes.post('/auth/magic', async (http) => {
    const email = parseEmail((await readBody(http, credentialsSchema.pick({ email: true }))).email);
    const token = server.createId();
    const expiresAt = server.getNow().getTime() + MAGIC_LINK_LIFETIME_MS;
    server.data.magicLinks.set(token, { email, expiresAt, isUsed: false });
    server.onMagicLink({ email, token, url: `${http.req.url}?token=${token}` });
    return http.body(null, 204);
  });

  routes.get('/auth/magic', (http) => {
    const token = encodeURIComponent(parseValue(tokenSchema, http.req.query()).token);
    return http.html(html`<!doctype html><a href="storypole://magic?token=${token}">Open Storypole</a>`);
  });

  routes.post('/auth/magic/verify', async (http) => {
    const body = await readBody(http, verifySchema);
    const email = consumeMagicLink(server, body.token);
    const account = findAccount(server, email) ?? createAccount(server, email, null, body);
    if (!account.user.isEmailVerified) {
      const caller = findCaller(server, http);
      revokeAccountSessions(server, account, caller?.token);
      if (caller?.account !== account) account.password = null;
      account.user.isEmailVerified = true;
    }
    return http.json(createSession(server, account, server.getNow().getTime()));
  });

  return routes;
}

/** Returns the email that the link proves. */
function consumeMagicLink(server: ServerContext, token: string): string {
  const link = server.data.magicLinks.get(token);
  if (!link) throw new ApiError(400, 'magic_link_invalid', 'token is unknown');
  if (link.isUsed) throw new ApiError(410, 'magic_link_used', 'token was already used');
  if (link.expiresAt <= server.getNow().getTime()) {
    throw new ApiError(410, 'magic_link_expired', 'token has expired');
  }
  link.isUsed = true;
  return link.email;
}
