import { z } from 'zod';

import type { components } from '@/lib/api/schema';

export type Entitlement = components['schemas']['Entitlement'];
export type Tier = Entitlement['tier'];

export const TRIAL_DAY_COUNT = 14;

/** Validates an entitlement that is read from the cache. */
export const entitlementSchema: z.ZodType<Entitlement> = z.object({
  userId: z.string(),
  tier: z.enum(['free', 'trial', 'pro']),
  plan: z.enum(['monthly', 'yearly', 'none']),
  status: z.enum(['active', 'past_due', 'canceled', 'expired']),
  trialEndsAt: z.iso.datetime().nullable(),
  periodEndsAt: z.iso.datetime().nullable(),
  isTrialAvailable: z.boolean(),
  store: z.enum(['app_store', 'play']).nullable(),
  checkedAt: z.iso.datetime(),
});
