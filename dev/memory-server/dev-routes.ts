import { Hono } from 'hono';
import { z } from 'zod';

import { authenticateCaller } from './accounts';
import { ApiError, readBody } from './api-error';
import {
  createSubscription,
  createTrial,
  describeEntitlement,
  FREE_ENTITLEMENT,
  storeSchema,
} from './entitlements';
import type { Account, ServerContext } from './server-context';

type AccountBackup = Omit<Account, 'user' | 'password' | 'entitlement'>;

const timestampSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text).toISOString());
const entitlementRequestSchema = z.object({
  tier: z.enum(['free', 'trial', 'pro']),
  plan: z.enum(['monthly', 'yearly', 'none']).default('none'),
  status: z.enum(['active', 'past_due', 'canceled', 'expired']).default('active'),
  store: storeSchema.nullish(),
  trialEndsAt: timestampSchema.nullish(),
  periodEndsAt: timestampSchema.nullish(),
  isTrialAvailable: z.boolean().default(true),
});

/** The routes of server/dev/README.md. */
export function createDevRoutes(server: ServerContext): Hono {
  const routes = new Hono();
  const backups = new Map<string, AccountBackup>();

  routes.put('/dev/entitlement', async (http) => {
    const { account } = authenticateCaller(server, http);
    account.entitlement = createEntitlement(await readBody(http, entitlementRequestSchema), server.getNow());
    return http.json(describeEntitlement(account, server.getNow()));
  });

  routes.post('/dev/backup', (http) => {
    const { user, password, entitlement, ...backup } = authenticateCaller(server, http).account;
    backups.set(user.id, structuredClone(backup));
    return http.body(null, 204);
  });

  routes.post('/dev/restore', (http) => {
    const { account } = authenticateCaller(server, http);
    const backup = backups.get(account.user.id);
    if (!backup) throw new ApiError(404, 'not_found', 'the account has no backup');
    Object.assign(account, structuredClone(backup));
    return http.body(null, 204);
  });

  return routes;
}

function createEntitlement(
  request: z.infer<typeof entitlementRequestSchema>,
  now: Date,
): Account['entitlement'] {
  const { tier, plan, status, store, trialEndsAt = null, periodEndsAt } = request;
  if (tier === 'pro' || status === 'past_due' || plan !== 'none') {
    const subscription = createSubscription(now, plan === 'none' ? 'monthly' : plan, store ?? 'app_store');
    return {
      ...subscription,
      tier,
      status,
      trialEndsAt,
      periodEndsAt: periodEndsAt ?? subscription.periodEndsAt,
    };
  }
  const trial = createTrial(now);
  if (tier === 'trial') return { ...trial, trialEndsAt: trialEndsAt ?? trial.trialEndsAt };
  const isTrialUsed = status === 'expired' || !request.isTrialAvailable || trialEndsAt !== null;
  return isTrialUsed ? { ...trial, trialEndsAt: now.toISOString() } : FREE_ENTITLEMENT;
}
