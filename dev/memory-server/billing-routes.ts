import { Hono } from 'hono';

import { authenticateCaller } from './accounts';
import { ApiError } from './api-error';
import { createTrial, describeEntitlement } from './entitlements';
import type { ServerContext } from './server-context';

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

  routes.on('POST', ['/billing/notifications/app-store', '/billing/notifications/play'], () => {
    throw new ApiError(503, 'store_not_configured', 'the in-memory server has no store credentials');
  });

  return routes;
}
