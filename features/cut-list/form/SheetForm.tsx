import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { FieldGrid } from '@/components/FieldGrid';
import { bindFields } from '@/features/calculator/fields/bind-fields';
import { LengthField } from '@/features/calculator/fields/LengthField';
import { PresetChips } from '@/features/calculator/fields/PresetChips';
import { useUnits } from '@/features/preferences/use-units';
import type { Size } from '@/lib/calculators/cut-list';

import type { CutListPartProps } from '../cut-list-part-props';
import { SHEET_PRESETS } from '../cut-list-presets';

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
        <LengthField
          label="Sheet height"
          hint="Across the grain"
          isLong
          isInchesOnly
          {...bindSheetField('heightMm')}
        />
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
