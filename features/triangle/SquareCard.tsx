import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { FieldGrid } from '@/components/FieldGrid';
import { bindFields } from '@/features/calculator/fields/bind-fields';
import { LengthField } from '@/features/calculator/fields/LengthField';
import { PresetChips } from '@/features/calculator/fields/PresetChips';
import { useUnits } from '@/features/preferences/use-units';
import type { TriangleSquareInputs } from '@/lib/calculators/models/triangle';

import { SQUARE_LABELS } from './triangle-labels';
import { TRIANGLE_PRESETS } from './triangle-presets';

interface Props {
  inputs: TriangleSquareInputs;
  onChange: (inputs: TriangleSquareInputs) => void;
}

export function SquareCard({ inputs, onChange }: Props): ReactElement {
  const { unitSystem } = useUnits();
  const bindField = bindFields(inputs, onChange);
  const measurement = bindField('measuredDiagonalMm');
  return (
    <Card>
      <FieldGrid>
        <LengthField isLong label={SQUARE_LABELS.sideAMm} hint="Stays put" {...bindField('sideAMm')} />
        <LengthField isLong label={SQUARE_LABELS.sideBMm} hint="Can move" {...bindField('sideBMm')} />
        <LengthField
          isLong
          label={SQUARE_LABELS.measuredDiagonalMm}
          placeholder="Optional"
          hint="Shows which way to move side B"
          fieldId={measurement.fieldId}
          value={measurement.value ?? NaN}
          onChange={(lengthMm) => measurement.onChange(Number.isNaN(lengthMm) ? undefined : lengthMm)}
        />
      </FieldGrid>
      <PresetChips<TriangleSquareInputs>
        label="3-4-5 sides"
        presets={TRIANGLE_PRESETS[unitSystem].squareSides}
        values={inputs}
        onChange={onChange}
      />
    </Card>
  );
}
