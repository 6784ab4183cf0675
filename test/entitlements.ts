import { FREE_ENTITLEMENT } from '@/dev/memory-server/entitlements';

export const USER_ID = '00000000-0000-4000-8000-000000000001';

const free = { ...FREE_ENTITLEMENT, userId: USER_ID, checkedAt: '2027-03-01T12:00:00.000Z' };
const expired = { ...free, status: 'expired', isTrialAvailable: false };
const pro = {
  ...free,
  tier: 'pro',
  plan: 'yearly',
  periodEndsAt: '2028-03-01T12:00:00.000Z',
  isTrialAvailable: false,
  store: 'app_store',
};

/** One entitlement for each situation in the `Entitlement` schema of openapi.yaml. */
export const ENTITLEMENTS = {
  free,
  trial: { ...free, tier: 'trial', trialEndsAt: '2027-03-15T12:00:00.000Z', isTrialAvailable: false },
  trialExpired: { ...expired, trialEndsAt: '2027-02-15T12:00:00.000Z' },
  pro,
  introductoryPeriod: { ...pro, tier: 'trial' },
  canceled: { ...pro, status: 'canceled' },
  pastDueInGrace: { ...pro, status: 'past_due' },
  pastDueAfterGrace: { ...pro, tier: 'free', status: 'past_due' },
  expired,
};
