import type { PickerServices } from '@/lib/services/picker-services';

export function createPickerServices(): PickerServices {
  return {};
}
