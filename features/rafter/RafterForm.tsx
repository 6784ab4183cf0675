import type { ComponentProps, ReactElement } from 'react';

import { Card } from '@/components/Card';
import { FieldGrid } from '@/components/FieldGrid';
import { Notice } from '@/components/Notice';
import type { CalculatorPartProps } from '@/features/calculator/calculator-props';
import { bindFields } from '@/features/calculator/fields/bind-fields';
import { ChoiceField } from '@/features/calculator/fields/ChoiceField';
import { LengthField } from '@/features/calculator/fields/LengthField';
import { NumberField } from '@/features/calculator/fields/NumberField';
import { PresetChips, type Preset } from '@/features/calculator/fields/PresetChips';
import { useUnits } from '@/features/preferences/use-units';
import { convertDegreesToPitch, convertPitchToDegrees } from '@/lib/calculators/geometry';
import type { RafterInputs } from '@/lib/calculators/models/rafter';
import type { RafterValue } from '@/lib/calculators/rafter';
import { MM_PER_INCH, type UnitSystem } from '@/lib/units/unit-preferences';

import { RAFTER_LABELS } from './rafter-definition';

type FieldOptions = Partial<ComponentProps<typeof LengthField>>;

const MIN_PLAUSIBLE_OVERHANG_MM = 10;

const PITCH_MODES = [
  { value: 'degrees', label: 'Degrees' },
  { value: 'in12', label: 'x in 12' },
] as const;

const DEPTH_PRESETS: Record<UnitSystem, Preset<RafterInputs>[]> = {
  metric: [90, 140, 190, 240].map((rafterDepthMm) => ({
    label: `${rafterDepthMm}`,
    changes: { rafterDepthMm },
  })),
  imperial: Object.entries({ '2×6': 5.5, '2×8': 7.25, '2×10': 9.25, '2×12': 11.25 }).map(
    ([label, inches]) => ({
      label,
      changes: { rafterDepthMm: inches * MM_PER_INCH },
    }),
  ),
};

/** Gives the same pitch in the other form. */
function togglePitchMode(inputs: RafterInputs): RafterInputs {
  if (inputs.pitchMode === 'degrees') {
    const { angleDegrees, ...roof } = inputs;
    // The tangent repeats, so 200° would otherwise become the valid pitch of 20°.
    const risePer12 = Math.abs(angleDegrees) < 90 ? convertDegreesToPitch(angleDegrees) : NaN;
    return { ...roof, pitchMode: 'in12', risePer12 };
  }
  const { risePer12, ...roof } = inputs;
  return { ...roof, pitchMode: 'degrees', angleDegrees: convertPitchToDegrees(risePer12) };
}

export function RafterForm({
  inputs,
  setInputs,
}: CalculatorPartProps<RafterInputs, RafterValue>): ReactElement {
  const { unitSystem } = useUnits();
  const bindField = bindFields(inputs, setInputs);

  function renderField(key: keyof typeof RAFTER_LABELS, options?: FieldOptions): ReactElement {
    return <LengthField label={RAFTER_LABELS[key]} {...options} {...bindField(key)} />;
  }

  return (
    <>
      <Card>
        <FieldGrid>
          {renderField('spanMm', { isLong: true })}
          {inputs.pitchMode === 'degrees' ? (
            <NumberField label="Pitch" suffix="°" {...bindFields(inputs, setInputs)('angleDegrees')} />
          ) : (
            <NumberField label="Pitch" suffix="in 12" {...bindFields(inputs, setInputs)('risePer12')} />
          )}
        </FieldGrid>
        <ChoiceField
          label="Pitch as"
          options={PITCH_MODES}
          value={inputs.pitchMode}
          onChange={(pitchMode) => pitchMode !== inputs.pitchMode && setInputs(togglePitchMode(inputs))}
        />
        <FieldGrid>
          {renderField('overhangMm', { minPlausibleMm: MIN_PLAUSIBLE_OVERHANG_MM })}
          {renderField('ridgeThicknessMm')}
          {renderField('seatLengthMm')}
          {renderField('rafterSpacingMm', { isLong: true, isInchesOnly: true })}
          {renderField('rafterDepthMm')}
        </FieldGrid>
        <PresetChips
          label="Common depths"
          presets={DEPTH_PRESETS[unitSystem]}
          values={inputs}
          onChange={setInputs}
        />
      </Card>
      <Notice
        tone="muted"
        message="Measure the span over the outer faces of the wall plates, and the overhang level. Storypole does not size timber for load."
      />
    </>
  );
}
