import { Hono } from 'hono';
import { z } from 'zod';

import { authenticateCaller } from './accounts';
import { ApiError, readBody } from './api-error';
import { createSubscription, createTrial, describeEntitlement, storeSchema } from './entitlements';
import type { ServerContext } from './server-context';

const FAKE_TOKEN_PATTERN = /^fake:(monthly|yearly):\S{1,200}$/;

const purchaseSchema = z.object({ store: storeSchema, token: z.string().min(1) });

export function createBillingRoutes(server: ServerContext): Hono {
  const routes = new Hono();

  routes.get('/entitlement', (http) =>
    http.json(describeEntitlement(authenticateCaller(server, http).account, server.getNow())),
  );

  routes.post('/billing/trial', (http) => {
    const { account } = authenticateCaller(server, http);
    if (!account.entitlement.isTrialAvailable) {
      throw new ApiError(409, 'trial_unavailable', 'the account has had a trial or a subscription');
    }
    account.entitlement = createTrial(server.getNow());
    return http.json(describeEntitlement(account, server.getNow()));
  });

  routes.post('/billing/purchases', async (http) => {
    const { account } = authenticateCaller(server, http);
    const { store, token } = await readBody(http, purchaseSchema);
    const plan = FAKE_TOKEN_PATTERN.exec(token)?.[1] as 'monthly' | 'yearly' | undefined;
    if (!plan)
      throw new ApiError(422, 'purchase_invalid', 'token must be fake:monthly:<id> or fake:yearly:<id>');
    const owner = server.data.accounts.get(server.data.purchaseOwners.get(token) ?? '') ?? account;
    if (owner !== account) {
      throw new ApiError(409, 'purchase_owned_by_another_account', 'another account submitted token');
    }
    server.data.purchaseOwners.set(token, account.user.id);
    const { trialEndsAt } = account.entitlement;
    account.entitlement = { ...createSubscription(server.getNow(), plan, store), trialEndsAt };
    return http.json(describeEntitlement(account, server.getNow()));
  });

  routes.on('POST', ['/billing/notifications/app-store', '/billing/notifications/play'], () => {
    throw new ApiError(400, 'notification_invalid', 'the fake store sends no notifications');
  });

  return routes;
}
