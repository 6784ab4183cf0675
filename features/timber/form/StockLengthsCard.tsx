import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/Field';
import { useKeypad } from '@/components/keypad/keypad-store';
import { AddItemButton } from '@/features/calculator/fields/AddItemButton';
import { LengthField } from '@/features/calculator/fields/LengthField';
import { useListEditor } from '@/features/calculator/fields/use-list-editor';
import { useUnits } from '@/features/preferences/use-units';
import { MAX_STOCK_LENGTH_COUNT } from '@/lib/calculators/timber-order';
import { LENGTH_TOLERANCE_MM } from '@/lib/calculators/validation';

import { formatStockLength } from '../timber-names';
import { STOCK_PRESETS_MM } from '../timber-presets';
import { RemovableRow } from './RemovableRow';
import type { TimberPartProps } from './timber-part-props';

function isSameLength(firstMm: number, secondMm: number): boolean {
  return Math.abs(firstMm - secondMm) < LENGTH_TOLERANCE_MM;
}

function getFieldId(index: number): string {
  return `stockLengthsMm.${index}`;
}

/** The usual stock lengths are chips to switch on and off. Any other length is a field. */
export function StockLengthsCard({ inputs, setInputs, isReadOnly }: TimberPartProps): ReactElement {
  const { stockLengthsMm } = inputs;
  const units = useUnits();
  const presetsMm = isReadOnly ? [] : STOCK_PRESETS_MM[units.unitSystem];
  const activeFieldId = useKeypad((state) => state.activeFieldId);
  const focusField = useKeypad((state) => state.focusField);
  const closeKeypad = useKeypad((state) => state.closeKeypad);
  const editor = useListEditor(setInputs, 'stockLengthsMm');

  // A typed length that matches a chip keeps its field until the user leaves it.
  const typedLengths = stockLengthsMm
    .map((lengthMm, index) => ({ lengthMm, index }))
    .filter(
      ({ lengthMm, index }) =>
        activeFieldId === getFieldId(index) ||
        !presetsMm.some((presetMm) => isSameLength(presetMm, lengthMm)),
    );

  function togglePreset(presetMm: number): void {
    closeKeypad();
    const othersMm = stockLengthsMm.filter((lengthMm) => !isSameLength(lengthMm, presetMm));
    const wasSelected = othersMm.length < stockLengthsMm.length;
    setInputs({ ...inputs, stockLengthsMm: wasSelected ? othersMm : [...othersMm, presetMm] });
  }

  function addTypedLength(): void {
    editor.append(NaN);
    focusField(getFieldId(stockLengthsMm.length));
  }

  return (
    <Card>
      {!isReadOnly && (
        <Field label="Stock lengths" hint="Choose every length that you can buy and carry.">
          <ChipRow>
            {presetsMm.map((presetMm) => (
              <Chip
                key={presetMm}
                isMultiSelect
                label={formatStockLength(presetMm, units)}
                isSelected={stockLengthsMm.some((lengthMm) => isSameLength(lengthMm, presetMm))}
                onPress={() => togglePreset(presetMm)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      {typedLengths.map(({ lengthMm, index }, order) => {
        const label = `${isReadOnly ? 'Stock' : 'Other'} length ${order + 1}`;
        return (
          <RemovableRow key={index} name={label} onRemove={() => editor.remove(index, label)}>
            <LengthField
              label={label}
              isLong
              fieldId={getFieldId(index)}
              value={lengthMm}
              onChange={(changedMm) => editor.replace(index, changedMm)}
            />
          </RemovableRow>
        );
      })}
      {stockLengthsMm.length < MAX_STOCK_LENGTH_COUNT && (
        <AddItemButton label="Add another length" onPress={addTypedLength} />
      )}
    </Card>
  );
}
