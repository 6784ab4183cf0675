import type { MeasuringServices } from '@/lib/services/measuring-services';

export function createBrowserMeasuringServices(): MeasuringServices {
  return {};
}
