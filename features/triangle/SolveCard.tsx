import { use, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { FieldGrid } from '@/components/FieldGrid';
import { Text } from '@/components/Text';
import { FormContext } from '@/features/calculator/fields/form-context';
import { LengthField } from '@/features/calculator/fields/LengthField';
import type { MeasurementFieldProps } from '@/features/calculator/fields/MeasurementField';
import { NumberField } from '@/features/calculator/fields/NumberField';
import { PresetChips } from '@/features/calculator/fields/PresetChips';
import { useUnits } from '@/features/preferences/use-units';
import { setGivenValue, type TriangleSolveInputs } from '@/lib/calculators/models/triangle';
import type { RightTriangle, TriangleField } from '@/lib/calculators/triangle';

import { TRIANGLE_LABELS } from './triangle-labels';
import { TRIANGLE_PRESETS } from './triangle-presets';

/** A rise may be a fall of a few centimetres, so it is not a long length. */
const MIN_PLAUSIBLE_RISE_MM = 10;

interface Props {
  inputs: TriangleSolveInputs;
  triangle: RightTriangle | undefined;
  onChange: (inputs: TriangleSolveInputs) => void;
}

/** Four editable fields. The two edited last are the inputs, and the others show the result. */
export function SolveCard({ inputs, triangle, onChange }: Props): ReactElement {
  const { unitSystem } = useUnits();
  const { isReadOnly, error } = use(FormContext);
  // The model names an error's field by its position in `given`, and the fields go by name.
  const invalidName = inputs.given.find((_given, index) => error?.field === `given.${index}.value`)?.name;
  const formState = { isReadOnly, error: error && { ...error, field: invalidName } };

  function bindField(name: TriangleField): MeasurementFieldProps {
    const given = inputs.given.find((candidate) => candidate.name === name);
    return {
      fieldId: name,
      label: TRIANGLE_LABELS[name],
      value: given?.value ?? triangle?.[name] ?? NaN,
      isDerived: given === undefined,
      onChange: (value) => onChange(setGivenValue(inputs, name, value)),
    };
  }

  const angleField = bindField('angleDegrees');
  return (
    <Card>
      <FormContext value={formState}>
        <FieldGrid>
          <LengthField minPlausibleMm={MIN_PLAUSIBLE_RISE_MM} {...bindField('riseMm')} />
          <LengthField isLong {...bindField('runMm')} />
          <LengthField isLong {...bindField('diagonalMm')} />
          <NumberField suffix="°" {...angleField} />
        </FieldGrid>
      </FormContext>
      {!isReadOnly && (
        <Text variant="caption" tone="muted">
          The last two you type give the others.
        </Text>
      )}
      <PresetChips
        label="Common pitches"
        presets={TRIANGLE_PRESETS[unitSystem].pitches}
        values={{ angleDegrees: angleField.value }}
        onChange={({ angleDegrees }) => angleField.onChange(angleDegrees)}
      />
    </Card>
  );
}
