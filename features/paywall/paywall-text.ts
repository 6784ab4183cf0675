import { TOOLS } from '@/constants/tools';
import type { BillingErrorCode } from '@/lib/billing/billing-error';
import type { PaidPlan } from '@/lib/billing/plans';
import type { GatedAction } from '@/lib/entitlement/gates';

export const PLAN_TEXT: Record<PaidPlan, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
};

const ACTION_FEATURE_NAMES: Record<Exclude<GatedAction['type'], 'openTool'>, string> = {
  useRakedWall: 'raked walls',
  viewWallCutList: 'the wall cut list',
  addWallOpening: 'doors and windows',
  addNoggings: 'noggings',
  addConcreteSegment: 'more slabs, footings and piers',
  setConcreteWaste: 'the waste allowance',
  readAloud: 'read-aloud',
  createJob: 'unlimited jobs',
  createClient: 'unlimited clients',
  logHours: 'hours on every job',
  addNotes: 'job notes',
  saveCalculation: 'saving to jobs',
  duplicateCalculation: 'copies of saved calculations',
  viewMaterials: 'job materials',
  share: 'cut sheets and timesheets',
};

const FEATURE_NAMES = new Map<string | undefined, string>([
  ...Object.entries(ACTION_FEATURE_NAMES),
  ...Object.values(TOOLS).map(({ id, featureName }) => [id, featureName] as const),
]);

export function getFeatureName(action: GatedAction): string {
  return action.type === 'openTool' ? TOOLS[action.toolId].featureName : ACTION_FEATURE_NAMES[action.type];
}

export interface Headline {
  title: string;
  subtitle: string;
}

/** `feature` is a tool id or an action type. It comes from a URL, so it can be anything. */
export function getHeadline(feature: string | undefined): Headline {
  const featureName = FEATURE_NAMES.get(feature);
  return featureName === undefined
    ? { title: 'Unlock the whole toolbox', subtitle: 'Every tool, on every job.' }
    : { title: `Unlock ${featureName}`, subtitle: 'And every other Pro tool.' };
}

export interface PaywallNotice {
  tone: 'error' | 'muted';
  message: string;
}

/** Dismissing the store's sheet leaves the Paywall unchanged, so `cancelled` has no notice. */
export const ERROR_NOTICES: Record<BillingErrorCode, PaywallNotice | undefined> = {
  cancelled: undefined,
  pending: {
    tone: 'muted',
    message: 'Your purchase is waiting for approval. Pro unlocks as soon as it goes through.',
  },
  billing_unavailable: {
    tone: 'error',
    message: 'Purchases aren’t available on this phone. Check your store account and payment method.',
  },
  store_unreachable: { tone: 'error', message: 'Can’t reach the store. Check your signal and try again.' },
  server_unreachable: { tone: 'error', message: 'Can’t reach Storypole. Check your signal and try again.' },
  purchase_unconfirmed: {
    tone: 'error',
    message: 'Your purchase went through, but isn’t confirmed yet. No need to buy again: we’ll keep trying.',
  },
  purchase_invalid: {
    tone: 'error',
    message:
      'We couldn’t verify that purchase. If you were charged, tap Restore or ask the store for a refund.',
  },
  purchase_expired: { tone: 'error', message: 'That subscription has ended. Subscribe again to get Pro.' },
  purchase_owned_by_another_account: {
    tone: 'error',
    message: 'That subscription belongs to another Storypole account. Sign in with that account to use it.',
  },
  already_owned: { tone: 'muted', message: 'You already have a subscription. Tap Restore.' },
  nothing_to_restore: {
    tone: 'muted',
    message: 'Nothing to restore. Check that this phone uses the store account you subscribed with.',
  },
  trial_unavailable: { tone: 'error', message: 'This account has already had its free trial.' },
};

export const STOPPED_WAITING_NOTICE: PaywallNotice = {
  tone: 'muted',
  message: 'Stopped waiting. If you finished paying, Pro unlocks as soon as it is confirmed.',
};
