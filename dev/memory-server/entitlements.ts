import type { Entitlement } from '@/lib/api/api-types';
import { addDays } from 'date-fns';


import type { Account } from './server-context';

type StoredEntitlement = Account['entitlement'];

const TRIAL_DAYS = 14;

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
  const trialEndsAt = addDays(now, TRIAL_DAYS).toISOString();
  return { ...FREE_ENTITLEMENT, tier: 'trial', trialEndsAt, isTrialAvailable: false };
}

/** The entitlement as of `now`: free once its trial or paid period has ended. */
export function describeEntitlement({ user, entitlement }: Account, now: Date): Entitlement {
  const checkedAt = now.toISOString();
  const current = { ...entitlement, userId: user.id, checkedAt };
  const endsAt = entitlement.periodEndsAt ?? entitlement.trialEndsAt;
  if (endsAt === null || endsAt > checkedAt) return current;
  return { ...current, tier: 'free', plan: 'none', status: 'expired', store: null };
}
