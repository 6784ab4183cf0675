import { parse } from 'date-fns';
import { createElement } from 'react';
import { TextInput } from 'react-native';

import type { PickerProps, PickerServices } from '@/lib/services/picker-services';

/** A test picks a value by changing this input's text to `yyyy-MM-dd` or `HH:mm`. */
function FakePicker({ mode, value, onChange }: PickerProps) {
  return createElement(TextInput, {
    testID: 'date-time-picker',
    onChangeText: (text) => onChange(parse(text, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm', value)),
  });
}

export function createFakePickerServices(): PickerServices {
  return {
    dateTimePicker: { presentation: 'inline', View: FakePicker },
    getDateTimeSettings: () => ({ locale: 'en-GB', is24HourClock: true, weekStartsOn: 1 }),
  };
}
