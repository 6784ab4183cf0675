import { format, isValid, parse } from 'date-fns';
import { createElement, type ChangeEvent, type ReactElement } from 'react';

import { COLORS, FONTS, RADII, SPACING } from '@/constants/theme';
import type { PickerProps, PickerServices } from '@/lib/services/picker-services';
import { getDateTimeSettings } from '@/services/date-time-settings';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The input is uncontrolled, because its value is empty while a segment is partly typed. */
function BrowserPicker({
  mode,
  label,
  value,
  colorScheme,
  accentColor,
  onChange,
}: PickerProps): ReactElement {
  return createElement('input', {
    type: mode,
    'aria-label': label,
    autoFocus: true,
    defaultValue: format(value, INPUT_FORMATS[mode]),
    onChange: (event: ChangeEvent<HTMLInputElement>) => {
      const date = parse(event.target.value, INPUT_FORMATS[mode], value);
      if (isValid(date)) onChange(date);
    },
    style: {
      colorScheme,
      padding: SPACING.lg,
      border: `2px solid ${accentColor}`,
      borderRadius: RADII.md,
      outline: 'none',
      background: COLORS[colorScheme].input,
      color: COLORS[colorScheme].text,
      font: `28px ${FONTS.bold}`,
    },
  });
}

export function createBrowserPickerServices(): PickerServices {
  return { dateTimePicker: { presentation: 'inline', View: BrowserPicker }, getDateTimeSettings };
}
