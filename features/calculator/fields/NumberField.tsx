import type { ReactElement } from 'react';

import { readNumberText } from '@/lib/keypad/read-field-text';
import { formatDecimal } from '@/lib/units/format-number';

import { MeasurementField, type MeasurementFieldProps } from './MeasurementField';

interface Props extends MeasurementFieldProps {
  /** The unit, such as `°`, `%` or `in 12`. */
  suffix?: string;
}

/** A count, an angle or a percentage. */
export function NumberField({ suffix, ...props }: Props): ReactElement {
  return (
    <MeasurementField
      {...props}
      layoutName="number"
      formattedText={Number.isFinite(props.value) ? formatDecimal(props.value, 2) : ''}
      readText={readNumberText}
      suffix={suffix}
    />
  );
}
