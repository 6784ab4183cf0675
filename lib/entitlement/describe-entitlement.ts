import { format } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

import type { Entitlement } from '@/lib/api/api-types';

import { hasSubscription } from './entitlement';

export interface EntitlementDescription {
  title: string;
  detail: string;
  hasPaymentProblem: boolean;
}

const FREE_DETAIL = 'Basic calculators, the level and hours on one job.';

function formatDate(timestamp: string): string {
  return format(timestamp, 'd MMM yyyy');
}

function describeTrial(trialEndsAt: string | null, now: Date): string {
  const remainingMs = trialEndsAt === null ? 0 : Date.parse(trialEndsAt) - now.getTime();
  if (trialEndsAt === null || remainingMs <= 0) return 'Your trial ends when this phone next connects.';
  // Rounding to the nearest day keeps a new trial at 14 days when the phone's clock is slightly behind.
  const dayCount = Math.round(remainingMs / millisecondsInDay);
  const remainingTime = dayCount === 1 ? '1 day' : `${dayCount} days`;
  const isLastDay = remainingMs < millisecondsInDay;
  return `${isLastDay ? 'Less than a day' : remainingTime} left. Ends ${formatDate(trialEndsAt)}.`;
}

function describeSubscription({ tier, status, periodEndsAt }: Entitlement, now: Date): string {
  if (status === 'past_due') {
    return tier === 'free'
      ? 'Your last payment failed, so Pro is paused. Update your payment method to get it back.'
      : 'Your last payment failed. Update your payment method to keep Pro.';
  }
  if (periodEndsAt === null || Date.parse(periodEndsAt) <= now.getTime()) {
    return 'Your plan updates when this phone next connects.';
  }
  const date = formatDate(periodEndsAt);
  if (status === 'canceled') return `Cancelled. You keep Pro until ${date}.`;
  return tier === 'trial' ? `Free until ${date}, then billing starts.` : `Renews ${date}.`;
}

/** The account's plan in the user's words. Dates are in the device's time zone. */
export function describeEntitlement(entitlement: Entitlement, now: Date): EntitlementDescription {
  const { tier, plan, status, trialEndsAt } = entitlement;
  if (hasSubscription(entitlement)) {
    const detail = describeSubscription(entitlement, now);
    return { title: `Pro, ${plan}`, detail, hasPaymentProblem: status === 'past_due' };
  }
  if (tier === 'trial') {
    return { title: 'Pro trial', detail: describeTrial(trialEndsAt, now), hasPaymentProblem: false };
  }
  const detail = status === 'expired' ? 'Pro has ended. Everything you saved is still here.' : FREE_DETAIL;
  return { title: 'Free plan', detail, hasPaymentProblem: false };
}
