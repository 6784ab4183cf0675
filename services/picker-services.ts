import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createElement, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { PickerProps, PickerServices } from '@/lib/services/picker-services';

import { getDateTimeSettings } from './date-time-settings';

function openAndroidPicker({ mode, value, onChange }: PickerProps): void {
  DateTimePickerAndroid.open({
    mode,
    value,
    is24Hour: getDateTimeSettings().is24HourClock,
    onValueChange: (_event, date) => onChange(date),
  });
}

function IosPicker({ mode, label, value, colorScheme, accentColor, onChange }: PickerProps): ReactElement {
  return createElement(NativePicker, {
    mode,
    value,
    accentColor,
    display: mode === 'date' ? 'inline' : 'spinner',
    themeVariant: colorScheme,
    accessibilityLabel: label,
    style: { alignSelf: 'center' },
    onValueChange: (_event, date) => onChange(date),
  });
}

export function createPickerServices(): PickerServices {
  return {
    dateTimePicker:
      Platform.OS === 'android'
        ? { presentation: 'dialog', open: openAndroidPicker }
        : { presentation: 'inline', View: IosPicker },
    getDateTimeSettings,
  };
}
