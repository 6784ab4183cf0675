import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { FieldGrid } from '@/components/FieldGrid';
import type { CalculatorPartProps } from '@/features/calculator/calculator-props';
import { bindFields } from '@/features/calculator/fields/bind-fields';
import { LengthField } from '@/features/calculator/fields/LengthField';
import { PresetChips, type Preset } from '@/features/calculator/fields/PresetChips';
import type { SpacingInputs, SpacingValue } from '@/lib/calculators/spacing';
import { STAIR_REGIONS } from '@/lib/calculators/stair-regions';

import { SPACING_LABELS } from './spacing-definition';

const REGIONS = Object.values(STAIR_REGIONS);

/** Regions with the same limit share a chip, so that exactly one chip matches a gap. */
const GAP_PRESETS: Preset<SpacingInputs>[] = [
  ...new Set(REGIONS.map((region) => region.maxBalusterGapMm)),
].map((maxGapMm) => ({
  label: REGIONS.filter((region) => region.maxBalusterGapMm === maxGapMm)
    .map(({ name }) => name)
    .join(', '),
  changes: { maxGapMm },
}));

export function SpacingForm({
  inputs,
  setInputs,
}: CalculatorPartProps<SpacingInputs, SpacingValue>): ReactElement {
  const bindField = bindFields(inputs, setInputs);
  return (
    <Card>
      <FieldGrid>
        <LengthField label={SPACING_LABELS.spanMm} isLong {...bindField('spanMm')} />
        <LengthField label={SPACING_LABELS.itemWidthMm} {...bindField('itemWidthMm')} />
        <LengthField label={SPACING_LABELS.maxGapMm} {...bindField('maxGapMm')} />
      </FieldGrid>
      <PresetChips
        label="Baluster gap by region"
        hint="Guidance only: confirm with your local code, and allow for shrinkage."
        presets={GAP_PRESETS}
        values={inputs}
        onChange={setInputs}
      />
    </Card>
  );
}
