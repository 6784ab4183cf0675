import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { FieldGrid } from '@/components/FieldGrid';
import { Notice } from '@/components/Notice';
import type { CalculatorPartProps } from '@/features/calculator/calculator-props';
import { bindFields } from '@/features/calculator/fields/bind-fields';
import { LengthField } from '@/features/calculator/fields/LengthField';
import { PresetChips, type Preset } from '@/features/calculator/fields/PresetChips';
import { STAIR_REGION_IDS, STAIR_REGIONS } from '@/lib/calculators/stair-regions';
import type { StairsInputs, StairsValue } from '@/lib/calculators/stairs';

import { STAIRS_LABELS } from './stairs-definition';

const REGION_PRESETS: Preset<StairsInputs>[] = [
  { label: 'None', changes: { region: undefined } },
  ...STAIR_REGION_IDS.map((region) => ({
    label: STAIR_REGIONS[region].name,
    changes: { region },
  })),
];

export function StairsForm({
  inputs,
  setInputs,
}: CalculatorPartProps<StairsInputs, StairsValue>): ReactElement {
  const bindField = bindFields(inputs, setInputs);

  function renderField(key: keyof typeof STAIRS_LABELS, isLong = false): ReactElement {
    return <LengthField label={STAIRS_LABELS[key]} isLong={isLong} {...bindField(key)} />;
  }

  // The chip stays chosen when the maximum riser is edited afterwards, since its checks still apply.
  function applyRegion(changedInputs: StairsInputs): void {
    const { region, maxRiserMm } = changedInputs;
    setInputs({ ...changedInputs, maxRiserMm: region ? STAIR_REGIONS[region].maxRiserMm : maxRiserMm });
  }

  return (
    <>
      <Card>
        <FieldGrid>
          {renderField('totalRiseMm', true)}
          {renderField('availableRunMm', true)}
          {renderField('maxRiserMm')}
          {renderField('nosingMm')}
          {renderField('treadThicknessMm')}
          {renderField('riserThicknessMm')}
          {renderField('topFloorThicknessMm')}
          {renderField('bottomFloorThicknessMm')}
          {renderField('stringerWidthMm')}
        </FieldGrid>
        <PresetChips
          label="Region"
          hint="Sets the max riser and adds checks. Guidance only: check your local code."
          presets={REGION_PRESETS}
          values={inputs}
          onChange={applyRegion}
        />
      </Card>
      <Notice
        tone="muted"
        message="Measure the rise between the unfinished floors, and the run from the trimmer face to the tip of the first nosing. Flooring is still to be laid."
      />
    </>
  );
}
