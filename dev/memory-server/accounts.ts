import type { Context } from 'hono';
import { z } from 'zod';

import type { Preferences, Session, User } from '@/lib/api/api-types';
import { FRACTION_DENOMINATORS, UNIT_SYSTEMS } from '@/lib/units/unit-preferences';

import { ApiError, parseValue } from './api-error';
import { FREE_ENTITLEMENT } from './entitlements';
import { CLOSE_CODES } from './event-hub';
import type { Account, ServerContext, StoredSession } from './server-context';

export interface Caller {
  token: string;
  session: StoredSession;
  account: Account;
}

export const preferencesSchema = z.object({
  units: z.enum(UNIT_SYSTEMS),
  fractionDenominator: z.literal(FRACTION_DENOMINATORS),
});

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(/^[^\s@<>]+@[^\s@<>]+$/);

export function parseEmail(text: string): string {
  return parseValue(emailSchema, text, 400, 'invalid_email');
}

export function validatePassword(password: string): void {
  if ([...password].length < 8 || Buffer.byteLength(password) > 72) {
    throw new ApiError(400, 'invalid_password', 'password must be 8 characters to 72 bytes');
  }
}

export function findAccount(server: ServerContext, email: string): Account | undefined {
  return [...server.data.accounts.values()].find((account) => account.user.email === email);
}

export function createAccount(
  server: ServerContext,
  email: string,
  password: string | null,
  { units = 'metric', fractionDenominator = 16 }: Partial<Preferences>,
): Account {
  const createdAt = server.getNow().toISOString();
  const account: Account = {
    user: { id: server.createId(), email, units, fractionDenominator, isEmailVerified: false, createdAt },
    password,
    entitlement: FREE_ENTITLEMENT,
    rows: new Map(),
    headVersion: 0,
    loggedHeadVersions: new Set(),
    appliedMutationIds: new Set(),
    clips: new Map(),
  };
  server.data.accounts.set(account.user.id, account);
  return account;
}

export function describeUser(account: Account): User {
  return { ...account.user, hasPassword: account.password !== null };
}

export function createSession(
  server: ServerContext,
  account: Account,
  magicLinkUsedAt: number | null = null,
): Session {
  const token = server.createId();
  server.data.sessions.set(token, { userId: account.user.id, magicLinkUsedAt });
  return { token, user: describeUser(account) };
}

export function revokeSession(server: ServerContext, token: string): void {
  server.data.sessions.delete(token);
  server.events.closeSockets(CLOSE_CODES.tokenRefused, token);
}

export function revokeAccountSessions(server: ServerContext, account: Account, keptToken?: string): void {
  for (const [token, session] of server.data.sessions) {
    if (session.userId === account.user.id && token !== keptToken) revokeSession(server, token);
  }
}

export function findCaller(server: ServerContext, http: Context): Caller | undefined {
  const token = http.req.header('Authorization')?.match(/^Bearer (.+)$/)?.[1] ?? '';
  const session = server.data.sessions.get(token);
  const account = session && server.data.accounts.get(session.userId);
  return account && { token, session, account };
}

export function authenticateCaller(server: ServerContext, http: Context): Caller {
  const caller = findCaller(server, http);
  if (!caller) throw new ApiError(401, 'unauthorized', 'the bearer token is missing or refused');
  return caller;
}
