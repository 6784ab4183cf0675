export type PickerServices = object;
