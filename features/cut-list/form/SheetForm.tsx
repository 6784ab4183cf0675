import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { FieldGrid } from '@/components/FieldGrid';
import { bindFields } from '@/features/calculator/fields/bind-fields';
import { LengthField } from '@/features/calculator/fields/LengthField';
import { PresetChips, type Preset } from '@/features/calculator/fields/PresetChips';
import { useUnits } from '@/features/preferences/use-units';
import type { Size } from '@/lib/calculators/cut-list';
import { MM_PER_FOOT, type UnitSystem } from '@/lib/units/unit-preferences';

import type { CutListPartProps } from '../cut-list-part-props';

function createPreset(width: number, height: number, mmPerUnit = 1, unit = ''): Preset<Size> {
  return {
    label: `${width}${unit} × ${height}${unit}`,
    changes: { widthMm: width * mmPerUnit, heightMm: height * mmPerUnit },
  };
}

const SHEET_PRESETS: Record<UnitSystem, Preset<Size>[]> = {
  metric: [
    createPreset(2440, 1220),
    createPreset(2400, 1200),
    createPreset(2800, 2070),
    createPreset(3600, 1800),
  ],
  imperial: [
    createPreset(8, 4, MM_PER_FOOT, '′'),
    createPreset(10, 4, MM_PER_FOOT, '′'),
    createPreset(5, 5, MM_PER_FOOT, '′'),
  ],
};

export function SheetForm({ inputs, setInputs }: CutListPartProps): ReactElement {
  const { unitSystem } = useUnits();
  const setSheet = (sheet: Size): void => setInputs({ ...inputs, sheet });
  const bindSheetField = bindFields(inputs.sheet, setSheet, 'sheet.');
  const bindField = bindFields({ ...inputs, trimMm: inputs.trimMm ?? 0 }, setInputs);
  return (
    <Card>
      <FieldGrid>
        <LengthField
          label="Sheet width"
          hint="Along the grain"
          isLong
          isInchesOnly
          {...bindSheetField('widthMm')}
        />
        <LengthField label="Sheet height" isLong isInchesOnly {...bindSheetField('heightMm')} />
        <LengthField label="Kerf" hint="The blade’s cut" {...bindField('kerfMm')} />
        <LengthField label="Edge trim" hint="Off every edge" {...bindField('trimMm')} />
      </FieldGrid>
      <PresetChips
        label="Common sheets"
        presets={SHEET_PRESETS[unitSystem]}
        values={inputs.sheet}
        onChange={setSheet}
      />
    </Card>
  );
}
