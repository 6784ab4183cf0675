import type { BillingServices } from '@/lib/services/billing-services';
import type { Services } from '@/lib/services/services';

import { createBrowserCoreServices } from './core-services';
import { createBrowserDocumentServices } from './document-services';
import { createBrowserMeasuringServices } from './measuring-services';
import { createBrowserPickerServices } from './picker-services';

export function createBrowserServices(apiBaseUrl: string): Omit<Services, keyof BillingServices> {
  return {
    ...createBrowserCoreServices(apiBaseUrl),
    ...createBrowserPickerServices(),
    ...createBrowserMeasuringServices(),
    ...createBrowserDocumentServices(),
  };
}
