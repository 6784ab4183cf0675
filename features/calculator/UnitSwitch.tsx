import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/SegmentedControl';
import { useSetUnits, useUnits } from '@/features/preferences/use-units';

const OPTIONS = [
  { value: 'metric', label: 'mm' },
  { value: 'imperial', label: 'ft-in' },
] as const;

export function UnitSwitch(): ReactElement {
  const { unitSystem } = useUnits();
  const setUnits = useSetUnits();
  return (
    <SegmentedControl
      label="Units"
      options={OPTIONS}
      value={unitSystem}
      onChange={(value) => setUnits({ unitSystem: value })}
    />
  );
}
