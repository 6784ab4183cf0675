import { use, type ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/Field';
import { LENGTH_TOLERANCE_MM } from '@/lib/calculators/validation';

import { FormContext } from './form-context';

export interface Preset<Values> {
  label: string;
  changes: Partial<Values>;
}

interface Props<Values> {
  label: string;
  hint?: string;
  presets: readonly Preset<Values>[];
  values: Values;
  onChange: (values: Values) => void;
}

function isApplied<Values>({ changes }: Preset<Values>, values: Values): boolean {
  return Object.entries(changes).every(([key, expected]) => {
    const actual = values[key as keyof Values];
    const areNumbers = typeof actual === 'number' && typeof expected === 'number';
    return areNumbers ? Math.abs(actual - expected) < LENGTH_TOLERANCE_MM : actual === expected;
  });
}

/** Chips that fill in common sizes. A saved calculation has none. */
export function PresetChips<Values>({
  label,
  hint,
  presets,
  values,
  onChange,
}: Props<Values>): ReactElement | null {
  const { isReadOnly } = use(FormContext);
  if (isReadOnly) return null;
  return (
    <Field label={label} hint={hint}>
      <ChipRow>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={isApplied(preset, values)}
            onPress={() => onChange({ ...values, ...preset.changes })}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
