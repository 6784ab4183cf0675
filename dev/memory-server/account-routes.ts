import { Hono } from 'hono';
import { z } from 'zod';

import {
  authenticateCaller,
  describeUser,
  preferencesSchema,
  revokeAccountSessions,
  validatePassword,
  type Caller,
} from './accounts';
import { ApiError, readBody } from './api-error';
import type { ServerContext } from './server-context';

const PASSWORD_RESET_WINDOW_MS = 24 * 60 * 60_000;

const passwordSchema = z.object({ password: z.string(), currentPassword: z.string().optional() });

export function createAccountRoutes(server: ServerContext): Hono {
  const routes = new Hono();

  routes.get('/account', (http) => http.json(describeUser(authenticateCaller(server, http).account)));

  routes.delete('/account', (http) => {
    const { account } = authenticateCaller(server, http);
    revokeAccountSessions(server, account);
    server.data.accounts.delete(account.user.id);
    return http.body(null, 204);
  });

  routes.put('/account/preferences', async (http) => {
    const { account } = authenticateCaller(server, http);
    Object.assign(account.user, await readBody(http, preferencesSchema));
    return http.json(describeUser(account));
  });

  routes.put('/account/password', async (http) => {
    const caller = authenticateCaller(server, http);
    const { password, currentPassword } = await readBody(http, passwordSchema);
    validatePassword(password);
    if (caller.account.password !== null) {
      verifyCurrentPassword(server, caller, currentPassword);
      revokeAccountSessions(server, caller.account, caller.token);
    }
    caller.account.password = password;
    return http.json(describeUser(caller.account));
  });

  return routes;
}

function verifyCurrentPassword(server: ServerContext, caller: Caller, currentPassword?: string): void {
  const { magicLinkUsedAt } = caller.session;
  if (magicLinkUsedAt !== null && server.getNow().getTime() - magicLinkUsedAt < PASSWORD_RESET_WINDOW_MS)
    return;
  if (!currentPassword) throw new ApiError(403, 'current_password_required', 'currentPassword is missing');
  if (currentPassword !== caller.account.password) {
    throw new ApiError(403, 'current_password_incorrect', 'currentPassword is incorrect');
  }
}
