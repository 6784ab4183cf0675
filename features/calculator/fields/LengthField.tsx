import type { ReactElement } from 'react';

import { useUnits } from '@/features/preferences/use-units';
import { readLengthText } from '@/lib/keypad/read-field-text';
import { formatLengthInput } from '@/lib/units/format-length';

import { MeasurementField, type MeasurementFieldProps } from './MeasurementField';

/** No rise, span or wall is this few millimetres. */
const MIN_PLAUSIBLE_LONG_LENGTH_MM = 100;
/** Nor under two feet. */
const MIN_PLAUSIBLE_IMPERIAL_LENGTH_MM = 600;

interface Props extends MeasurementFieldProps {
  /** The length is usually metres long, so `2.4` gets the offer "2.4 m?", and `8` "8′?". */
  isLong?: boolean;
  /** Offers metres for a bare number under this, in a field that can hold short lengths. */
  minPlausibleMm?: number;
  /** Offers feet for a small bare number, in a field that can hold short lengths. */
  isOftenFeet?: boolean;
  /** Shows `96″` rather than `8′ 0″`, whatever the user's setting. */
  isInchesOnly?: boolean;
}

/** A length in millimetres, typed and shown in the user's units. */
export function LengthField({
  isLong = false,
  minPlausibleMm = isLong ? MIN_PLAUSIBLE_LONG_LENGTH_MM : 0,
  isInchesOnly = false,
  isOftenFeet = isLong && !isInchesOnly,
  ...props
}: Props): ReactElement {
  const units = useUnits();
  const minPlausibleImperialMm = isOftenFeet ? MIN_PLAUSIBLE_IMPERIAL_LENGTH_MM : 0;
  return (
    <MeasurementField
      {...props}
      layoutName={units.unitSystem}
      formattedText={formatLengthInput(props.value, isInchesOnly ? { ...units, isInchesOnly } : units)}
      readText={(text) =>
        readLengthText(text, units, units.unitSystem === 'metric' ? minPlausibleMm : minPlausibleImperialMm)
      }
      suffix={units.unitSystem === 'metric' ? 'mm' : 'in'}
    />
  );
}
