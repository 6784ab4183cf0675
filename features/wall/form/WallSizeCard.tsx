import { useState, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { FieldGrid } from '@/components/FieldGrid';
import { SegmentedControl } from '@/components/SegmentedControl';
import { bindFields } from '@/features/calculator/fields/bind-fields';
import { LengthField } from '@/features/calculator/fields/LengthField';
import { PresetChips } from '@/features/calculator/fields/PresetChips';
import { useGate } from '@/features/entitlement/use-gate';
import { useUnits } from '@/features/preferences/use-units';
import type { WallInputs } from '@/lib/calculators/models/wall';

import { WALL_LABELS } from '../wall-names';
import { WALL_PRESETS } from '../wall-presets';
import type { WallPartProps } from './wall-part-props';

const RAKED_ACTION = { type: 'useRakedWall' } as const;
const HEIGHT_HINT = 'Plates included';

export function WallSizeCard({ inputs, setInputs, isReadOnly }: WallPartProps): ReactElement {
  const { isAllowed, requireAccess } = useGate();
  const presets = WALL_PRESETS[useUnits().unitSystem];
  // Restores the right height after a switch to Straight and back.
  const [lastEndHeightMm, setLastEndHeightMm] = useState<number>();
  const bindField = bindFields(inputs, setInputs);

  function changeWallType(wallType: WallInputs['wallType']): void {
    if (wallType === 'straight' && inputs.wallType === 'raked') {
      const { startHeightMm, endHeightMm, ...otherInputs } = inputs;
      setLastEndHeightMm(endHeightMm);
      setInputs({ ...otherInputs, wallType, heightMm: startHeightMm });
    } else if (wallType === 'raked' && requireAccess(RAKED_ACTION) && inputs.wallType === 'straight') {
      const { heightMm, ...otherInputs } = inputs;
      const endHeightMm = lastEndHeightMm ?? heightMm + presets.rakeRiseMm;
      setInputs({ ...otherInputs, wallType, startHeightMm: heightMm, endHeightMm });
    }
  }

  function renderHeightFields(): ReactElement[] {
    if (inputs.wallType === 'straight') {
      const binding = bindFields(inputs, setInputs)('heightMm');
      return [
        <LengthField key="heightMm" isLong label={WALL_LABELS.heightMm} hint={HEIGHT_HINT} {...binding} />,
      ];
    }
    const bindHeight = bindFields(inputs, setInputs);
    return (['startHeightMm', 'endHeightMm'] as const).map((key) => (
      <LengthField key={key} isLong label={WALL_LABELS[key]} hint={HEIGHT_HINT} {...bindHeight(key)} />
    ));
  }

  const spacingField = (
    <LengthField isLong isInchesOnly label={WALL_LABELS.studSpacingMm} {...bindField('studSpacingMm')} />
  );
  return (
    <Card>
      {!isReadOnly && (
        <SegmentedControl
          label={WALL_LABELS.wallType}
          options={[
            { value: 'straight', label: 'Straight' },
            { value: 'raked', label: 'Raked', isLocked: !isAllowed(RAKED_ACTION) },
          ]}
          value={inputs.wallType}
          onChange={changeWallType}
        />
      )}
      <FieldGrid>
        <LengthField isLong label={WALL_LABELS.lengthMm} {...bindField('lengthMm')} />
        {inputs.wallType === 'raked' && spacingField}
        {renderHeightFields()}
        {inputs.wallType === 'straight' && spacingField}
      </FieldGrid>
      <PresetChips<WallInputs>
        label="Common spacings"
        presets={presets.spacings}
        values={inputs}
        onChange={setInputs}
      />
    </Card>
  );
}
