import type { BillingServices } from '@/lib/services/billing-services';
import type { Services } from '@/lib/services/services';

import { createCoreServices } from './core-services';
import { createDocumentServices } from './document-services';
import { createMeasuringServices } from './measuring-services';
import { createPickerServices } from './picker-services';

/** The phone's services but for billing, which differs between the entry points. */
export function createDeviceServices(apiBaseUrl: string): Omit<Services, keyof BillingServices> {
  return {
    ...createCoreServices(apiBaseUrl),
    ...createPickerServices(),
    ...createMeasuringServices(),
    ...createDocumentServices(),
  };
}
