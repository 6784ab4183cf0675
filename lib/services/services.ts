import type { BillingServices } from './billing-services';
import type { CoreServices } from './core-services';
import type { DocumentServices } from './document-services';
import type { MeasuringServices } from './measuring-services';
import type { PickerServices } from './picker-services';

/** Everything that features need from the device. An entry point supplies the implementations. */
export type Services = CoreServices & BillingServices & PickerServices & MeasuringServices & DocumentServices;
