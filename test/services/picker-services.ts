import type { PickerServices } from '@/lib/services/picker-services';

export function createFakePickerServices(): PickerServices {
  return {};
}
