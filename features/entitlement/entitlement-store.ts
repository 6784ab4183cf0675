import { create } from 'zustand';

import { readStoredJson, writeStoredJson } from '@/features/session/stored-json';
import type { Entitlement } from '@/lib/api/api-types';
import { entitlementSchema } from '@/lib/api/response-schemas';
import type { BillingService } from '@/lib/billing/billing-service';
import { getAccountKey } from '@/lib/session/storage-keys';

export interface EntitlementState {
  /** The signed-in account. An entitlement of any other account is discarded. */
  userId: string | undefined;
  /** The last known entitlement. It never expires on the device. */
  entitlement: Entitlement | undefined;
  /** True until the cache gives an entitlement or, without a cache, the first request settles. */
  isLoading: boolean;
  /** True while the store holds a payment on which the server has given no verdict. */
  hasUnconfirmedPurchase: boolean;
}

const CACHE_NAME = 'entitlement';
const INITIAL_STATE: EntitlementState = {
  userId: undefined,
  entitlement: undefined,
  isLoading: true,
  hasUnconfirmedPurchase: false,
};

export const useEntitlementStore = create<EntitlementState>(() => INITIAL_STATE);

/** Incremented by each request and each change, so that a late response cannot undo a purchase. */
let latestRevision = 0;
let cacheRead: Promise<Entitlement | undefined> | undefined;

/** Makes `userId` the signed-in account, and loads its cached entitlement. */
export async function loadEntitlement(userId: string): Promise<void> {
  useEntitlementStore.setState({ ...INITIAL_STATE, userId });
  // The cache is a copy of the server's state, so a failed read counts as a miss.
  cacheRead = readStoredJson(getAccountKey(userId, CACHE_NAME), entitlementSchema).catch(() => undefined);
  const entitlement = await cacheRead;
  const state = useEntitlementStore.getState();
  if (entitlement && state.userId === userId && !state.entitlement) {
    useEntitlementStore.setState({ entitlement, isLoading: false });
  }
}

export function unloadEntitlement(): void {
  latestRevision += 1;
  useEntitlementStore.setState(INITIAL_STATE);
}

/** Applies and caches an entitlement that the server returned. */
export function saveEntitlement(entitlement: Entitlement): void {
  if (entitlement.userId !== useEntitlementStore.getState().userId) return;
  latestRevision += 1;
  useEntitlementStore.setState({ entitlement, isLoading: false });
  // The next refresh repeats a failed write.
  writeStoredJson(getAccountKey(entitlement.userId, CACHE_NAME), entitlement).catch(() => undefined);
}

async function fetchEntitlement(billing: BillingService): Promise<void> {
  latestRevision += 1;
  const revision = latestRevision;
  const entitlement = await billing.getEntitlement().catch(() => undefined);
  // Offline, the request can fail before the cache is read, which would show locks in between.
  if (!entitlement) await cacheRead;
  if (revision !== latestRevision) return;
  if (entitlement) saveEntitlement(entitlement);
  else useEntitlementStore.setState({ isLoading: false });
}

async function confirmPurchases(billing: BillingService): Promise<void> {
  const { userId } = useEntitlementStore.getState();
  const result = await billing.retryUnconfirmedPurchases().catch(() => undefined);
  if (!result || userId !== useEntitlementStore.getState().userId) return;
  if (result.entitlement) saveEntitlement(result.entitlement);
  useEntitlementStore.setState({ hasUnconfirmedPurchase: result.hasUnconfirmedPurchase });
}

/** Reads the server's entitlement and retries unconfirmed purchases. A failure keeps the last known tier. */
export async function refreshEntitlement(billing: BillingService): Promise<void> {
  await Promise.all([fetchEntitlement(billing), confirmPurchases(billing)]);
}
