import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { showSuccess } from '@/components/flash';
import { playSuccessHaptic } from '@/components/haptics';
import { navigateBack } from '@/components/navigate-back';
import {
  refreshEntitlement,
  saveEntitlement,
  useEntitlementStore,
} from '@/features/entitlement/entitlement-store';
import { useBilling } from '@/features/entitlement/use-billing';
import { useAccount } from '@/features/session/use-account';
import type { Entitlement } from '@/lib/api/api-types';
import { getBillingErrorCode } from '@/lib/billing/billing-error';
import type { BillingService } from '@/lib/billing/billing-service';
import type { PaidPlan } from '@/lib/billing/plans';
import { TRIAL_DAY_COUNT } from '@/lib/entitlement/entitlement';

import { ERROR_NOTICES, STOPPED_WAITING_NOTICE, type PaywallNotice } from './paywall-text';

export type CheckoutRequest = { type: 'trial' } | { type: 'restore' } | { type: 'purchase'; plan: PaidPlan };

export interface Checkout {
  /** Set while a request is in progress. */
  waitingMessage: string | undefined;
  /** Explains why the last request did not unlock Pro. */
  notice: PaywallNotice | undefined;
  /** True while an earlier payment awaits the server, when a second purchase is not offered. */
  hasUnconfirmedPurchase: boolean;
  submitRequest: (request: CheckoutRequest) => void;
  /** Stops waiting. A request that completes later still updates the entitlement. */
  cancelRequest: () => void;
}

const MESSAGES: Record<CheckoutRequest['type'], { waiting: string; success: string }> = {
  trial: { waiting: 'Starting your trial…', success: `Your ${TRIAL_DAY_COUNT}-day trial has started` },
  restore: { waiting: 'Looking for your subscription…', success: 'Subscription restored' },
  purchase: { waiting: 'Waiting for the store…', success: 'Welcome to Storypole Pro' },
};

function sendRequest(billing: BillingService, request: CheckoutRequest): Promise<Entitlement> {
  switch (request.type) {
    case 'trial':
      return billing.startTrial();
    case 'restore':
      return billing.restore();
    case 'purchase':
      return billing.startPurchase(request.plan);
  }
}

/** Runs one trial, purchase or restore at a time, and leaves the Paywall when it unlocks Pro. */
export function useCheckout(): Checkout {
  const { token } = useAccount();
  const billing = useBilling();
  const hasUnconfirmedPurchase = useEntitlementStore((state) => state.hasUnconfirmedPurchase);
  const [notice, setNotice] = useState<PaywallNotice>();
  const mutation = useMutation({
    mutationFn: (request: CheckoutRequest) => sendRequest(billing, request),
    onSuccess: saveEntitlement,
    // The server may have applied a request whose response was lost, or another device may have.
    onError: () => void refreshEntitlement(billing),
  });

  function handleSuccess({ tier }: Entitlement, request: CheckoutRequest): void {
    // A restored subscription with an overdue payment unlocks nothing. The Paywall then explains it.
    if (tier === 'free') return;
    playSuccessHaptic();
    showSuccess(MESSAGES[request.type].success);
    navigateBack();
  }

  function handleError(error: Error): void {
    const errorNotice = ERROR_NOTICES[getBillingErrorCode(error)];
    setNotice(errorNotice);
    // `Notice` announces an error itself.
    if (errorNotice?.tone === 'muted') AccessibilityInfo.announceForAccessibility(errorNotice.message);
  }

  return {
    waitingMessage: mutation.isPending ? MESSAGES[mutation.variables.type].waiting : undefined,
    notice: notice ?? (hasUnconfirmedPurchase ? ERROR_NOTICES.purchase_unconfirmed : undefined),
    hasUnconfirmedPurchase,
    submitRequest(request) {
      // Without a session, the store would take a payment that the server cannot confirm.
      if (token === null) return router.push('/sign-in');
      setNotice(undefined);
      // Unlike the callbacks above, these do not run after Cancel or after the Paywall closes.
      mutation.mutate(request, { onSuccess: handleSuccess, onError: handleError });
    },
    cancelRequest() {
      if (mutation.variables?.type === 'purchase') setNotice(STOPPED_WAITING_NOTICE);
      mutation.reset();
    },
  };
}
