import type { PickerServices } from '@/lib/services/picker-services';

export function createBrowserPickerServices(): PickerServices {
  return {};
}
