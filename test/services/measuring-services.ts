import type { MeasuringServices } from '@/lib/services/measuring-services';

export function createFakeMeasuringServices(): MeasuringServices {
  return {};
}
