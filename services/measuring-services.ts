import type { MeasuringServices } from '@/lib/services/measuring-services';

export function createMeasuringServices(): MeasuringServices {
  return {};
}
