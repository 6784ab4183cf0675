import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Platform } from 'react-native';

import { createAppStore } from '@/lib/billing/app-store';
import { createUnavailableStore, type BillingStore } from '@/lib/billing/billing-store';
import { createPlayStore } from '@/lib/billing/play-store';
import type { BillingServices } from '@/lib/services/billing-services';
import { playBillingModule, storeKitModule } from '@/modules/store-billing';

function hashUserId(userId: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, userId);
}

function createBillingStore(): BillingStore {
  if (storeKitModule) return createAppStore(storeKitModule);
  if (playBillingModule) return createPlayStore(playBillingModule, hashUserId);
  return createUnavailableStore(Platform.OS === 'ios' ? 'app_store' : 'play');
}

export function createBillingServices(): BillingServices {
  return { billingStore: createBillingStore() };
}
