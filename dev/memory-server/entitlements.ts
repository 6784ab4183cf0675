import { addHours, addMonths } from 'date-fns';
import { z } from 'zod';

import type { Entitlement } from '@/lib/api/api-types';

import type { Account } from './server-context';

type StoredEntitlement = Account['entitlement'];

const TRIAL_DAYS = 14;

export const storeSchema = z.enum(['app_store', 'play']);

export const FREE_ENTITLEMENT: StoredEntitlement = {
  tier: 'free',
  plan: 'none',
  status: 'active',
  trialEndsAt: null,
  periodEndsAt: null,
  isTrialAvailable: true,
  store: null,
};

export function createTrial(now: Date): StoredEntitlement {
  const trialEndsAt = addHours(now, TRIAL_DAYS * 24).toISOString();
  return { ...FREE_ENTITLEMENT, tier: 'trial', trialEndsAt, isTrialAvailable: false };
}

export function createSubscription(
  now: Date,
  plan: 'monthly' | 'yearly',
  store: Entitlement['store'],
): StoredEntitlement {
  const periodEndsAt = addMonths(now, plan === 'yearly' ? 12 : 1).toISOString();
  return { ...FREE_ENTITLEMENT, tier: 'pro', plan, store, periodEndsAt, isTrialAvailable: false };
}

/** The entitlement as of `now`: free once its trial or paid period has ended. */
export function describeEntitlement({ user, entitlement }: Account, now: Date): Entitlement {
  const checkedAt = now.toISOString();
  const current = { ...entitlement, userId: user.id, checkedAt };
  const endsAt = entitlement.periodEndsAt ?? entitlement.trialEndsAt;
  if (endsAt === null || endsAt > checkedAt || entitlement.status === 'past_due') return current;
  return { ...current, tier: 'free', plan: 'none', status: 'expired', store: null };
}
