import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { FieldGrid } from '@/components/FieldGrid';
import type { CalculatorPartProps } from '@/features/calculator/calculator-props';
import { bindFields } from '@/features/calculator/fields/bind-fields';
import { ChoiceField } from '@/features/calculator/fields/ChoiceField';
import { LengthField } from '@/features/calculator/fields/LengthField';
import { NumberField } from '@/features/calculator/fields/NumberField';
import { PresetChips } from '@/features/calculator/fields/PresetChips';
import { ToggleField } from '@/features/calculator/fields/ToggleField';
import { useUnits } from '@/features/preferences/use-units';
import type { DeckValue } from '@/lib/calculators/deck';
import type { DeckInputs } from '@/lib/calculators/models/deck';
import { formatLengthInput } from '@/lib/units/format-length';

import { DECK_LABELS } from './deck-definition';
import { setBoardCount, setTargetGap } from './deck-mode';
import { DECK_PRESETS } from './deck-presets';
import { NeighbourCounts } from './NeighbourCounts';

const MODE_OPTIONS = [
  { value: 'gap', label: 'By gap' },
  { value: 'count', label: 'By count' },
] as const;

export function DeckForm(props: CalculatorPartProps<DeckInputs, DeckValue>): ReactElement {
  const { inputs, setInputs, value } = props;
  const units = useUnits();
  const presets = DECK_PRESETS[units.unitSystem];
  const bindField = bindFields<DeckInputs>(inputs, setInputs);

  // The other mode starts from the current layout, so the answer does not change with the switch.
  function changeMode(mode: DeckInputs['mode']): void {
    if (mode === inputs.mode) return;
    if (mode === 'count') setInputs(setBoardCount(inputs, value?.boardCount ?? NaN));
    else setInputs(setTargetGap(inputs, value?.gapMm ?? presets.example.targetGapMm));
  }

  return (
    <Card>
      <FieldGrid>
        <LengthField isLong label={DECK_LABELS.spanMm} {...bindField('spanMm')} />
        <LengthField label={DECK_LABELS.boardWidthMm} {...bindField('boardWidthMm')} />
      </FieldGrid>
      <ChoiceField
        label="Space the boards"
        options={MODE_OPTIONS}
        value={inputs.mode}
        onChange={changeMode}
      />
      {inputs.mode === 'count' ? (
        <NumberField label={DECK_LABELS.boardCount} {...bindFields(inputs, setInputs)('boardCount')} />
      ) : (
        <LengthField
          label={DECK_LABELS.targetGapMm}
          hint="You get the nearest gap with no rip."
          {...bindFields(inputs, setInputs)('targetGapMm')}
        />
      )}
      <NeighbourCounts {...props} />
      <ToggleField
        label={DECK_LABELS.hasEndGaps}
        hint="Between walls or borders"
        {...bindField('hasEndGaps')}
      />
      <PresetChips<DeckInputs>
        label="Common board widths"
        hint="Measure a few of yours: they vary."
        presets={presets.boardWidthsMm.map((boardWidthMm) => ({
          label: formatLengthInput(boardWidthMm, units),
          changes: { boardWidthMm },
        }))}
        values={inputs}
        onChange={setInputs}
      />
    </Card>
  );
}
