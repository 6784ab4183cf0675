import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import type { CalculatorPartProps } from '@/features/calculator/calculator-props';
import { AddItemButton } from '@/features/calculator/fields/AddItemButton';
import { bindFields } from '@/features/calculator/fields/bind-fields';
import { NumberField } from '@/features/calculator/fields/NumberField';
import { PresetChips } from '@/features/calculator/fields/PresetChips';
import { useGate } from '@/features/entitlement/use-gate';
import type { ConcreteInputs, ConcreteValue } from '@/lib/calculators/concrete';

import { SET_WASTE_ACTION } from './concrete-definition';
import { WASTE_PRESETS } from './concrete-presets';

const DEFAULT_WASTE_PERCENT = 10;

export function WasteCard({
  inputs,
  setInputs,
}: CalculatorPartProps<ConcreteInputs, ConcreteValue>): ReactElement {
  const { isAllowed } = useGate();
  const waste = bindFields(inputs, setInputs)('wastePercent');
  // Waste that is left from a trial keeps its field, so that it can be set back to none.
  if (!isAllowed(SET_WASTE_ACTION) && inputs.wastePercent === 0) {
    return (
      <AddItemButton
        label="Add waste"
        gatedAction={SET_WASTE_ACTION}
        onPress={() => waste.onChange(DEFAULT_WASTE_PERCENT)}
      />
    );
  }
  return (
    <Card>
      <NumberField label="Waste" suffix="%" hint="For spills and uneven ground." {...waste} />
      <PresetChips<ConcreteInputs>
        label="Common allowances"
        presets={WASTE_PRESETS}
        values={inputs}
        onChange={setInputs}
      />
    </Card>
  );
}
