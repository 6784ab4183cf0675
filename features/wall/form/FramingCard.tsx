import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { FieldGrid } from '@/components/FieldGrid';
import { bindFields } from '@/features/calculator/fields/bind-fields';
import { ChoiceField } from '@/features/calculator/fields/ChoiceField';
import { LengthField } from '@/features/calculator/fields/LengthField';
import { PresetChips } from '@/features/calculator/fields/PresetChips';
import { useUnits } from '@/features/preferences/use-units';
import type { WallInputs } from '@/lib/calculators/models/wall';
import { DOUBLE_STUD_MODES } from '@/lib/calculators/wall';

import { DOUBLE_STUD_NAMES, WALL_LABELS } from '../wall-names';
import { WALL_PRESETS } from '../wall-presets';
import type { WallPartProps } from './wall-part-props';

const DIRECTION_OPTIONS = [
  { value: 'left', label: 'Left end' },
  { value: 'right', label: 'Right end' },
] as const;
const DOUBLE_STUD_OPTIONS = DOUBLE_STUD_MODES.map((value) => ({ value, label: DOUBLE_STUD_NAMES[value] }));
const TOP_PLATE_OPTIONS = [
  { value: 1, label: 'Single' },
  { value: 2, label: 'Double' },
];

export function FramingCard({ inputs, setInputs }: WallPartProps): ReactElement {
  const { sections } = WALL_PRESETS[useUnits().unitSystem];
  const bindField = bindFields(inputs, setInputs);
  return (
    <Card>
      <FieldGrid>
        <LengthField
          label={WALL_LABELS.timberDepthMm}
          {...bindField('timberDepthMm')}
          value={inputs.timberDepthMm ?? NaN}
        />
        <LengthField label={WALL_LABELS.timberThicknessMm} {...bindField('timberThicknessMm')} />
      </FieldGrid>
      <PresetChips<WallInputs>
        label="Common sizes"
        hint="Studs and plates are the same timber."
        presets={sections}
        values={inputs}
        onChange={setInputs}
      />
      <ChoiceField
        label={WALL_LABELS.layoutDirection}
        options={DIRECTION_OPTIONS}
        {...bindField('layoutDirection')}
      />
      <ChoiceField
        label={WALL_LABELS.topPlateCount}
        options={TOP_PLATE_OPTIONS}
        {...bindField('topPlateCount')}
      />
      <ChoiceField
        label={WALL_LABELS.doubleStuds}
        options={DOUBLE_STUD_OPTIONS}
        {...bindField('doubleStuds')}
      />
    </Card>
  );
}
