import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { FieldGrid } from '@/components/FieldGrid';
import { Notice } from '@/components/Notice';
import type { CalculatorPartProps } from '@/features/calculator/calculator-props';
import { bindFields } from '@/features/calculator/fields/bind-fields';
import { LengthField } from '@/features/calculator/fields/LengthField';
import { NumberField } from '@/features/calculator/fields/NumberField';
import { PresetChips } from '@/features/calculator/fields/PresetChips';
import { ToggleField } from '@/features/calculator/fields/ToggleField';
import { useUnits } from '@/features/preferences/use-units';
import type { FlooringInputs, FlooringValue } from '@/lib/calculators/flooring';
import { formatLengthInput } from '@/lib/units/format-length';

import { FLOORING_LABELS } from './flooring-definition';
import { FLOORING_PRESETS } from './flooring-presets';

export function FlooringForm({
  inputs,
  setInputs,
}: CalculatorPartProps<FlooringInputs, FlooringValue>): ReactElement {
  const units = useUnits();
  const bindField = bindFields(inputs, setInputs);
  const coverPresets = FLOORING_PRESETS[units.unitSystem].coverWidthsMm.map((coverWidthMm) => ({
    label: formatLengthInput(coverWidthMm, units),
    changes: { coverWidthMm },
  }));
  return (
    <>
      <Card>
        <FieldGrid>
          <LengthField isLong label={FLOORING_LABELS.areaWidthMm} {...bindField('areaWidthMm')} />
          <LengthField label={FLOORING_LABELS.coverWidthMm} {...bindField('coverWidthMm')} />
          <LengthField label={FLOORING_LABELS.expansionGapMm} {...bindField('expansionGapMm')} />
          <NumberField label={FLOORING_LABELS.rowsPerExpansionGap} {...bindField('rowsPerExpansionGap')} />
          <LengthField
            label={FLOORING_LABELS.perimeterGapMm}
            hint="Left clear at each wall."
            {...bindField('perimeterGapMm')}
          />
        </FieldGrid>
        <ToggleField
          label={FLOORING_LABELS.hasBalancedRips}
          hint="First and last rows match"
          {...bindField('hasBalancedRips')}
        />
        <PresetChips<FlooringInputs>
          label="Common covers"
          presets={coverPresets}
          values={inputs}
          onChange={setInputs}
        />
      </Card>
      <Notice
        tone="muted"
        message="Measure the area wall to wall, across the boards. Cover and rips are the face that shows, without the tongue or the lap."
      />
    </>
  );
}
