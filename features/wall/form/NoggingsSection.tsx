import type { ReactElement } from 'react';

import { AddItemButton } from '@/features/calculator/fields/AddItemButton';
import { bindFields } from '@/features/calculator/fields/bind-fields';
import { ItemCard } from '@/features/calculator/fields/ItemCard';
import { NumberField } from '@/features/calculator/fields/NumberField';
import { useUnits } from '@/features/preferences/use-units';

import { describeNoggingRows } from '../wall-names';
import type { WallPartProps } from './wall-part-props';

export function NoggingsSection({ inputs, setInputs, value }: WallPartProps): ReactElement {
  const units = useUnits();
  const binding = bindFields(inputs, setInputs)('noggingRowCount');
  if (inputs.noggingRowCount === 0) {
    return (
      <AddItemButton
        label="Add noggings"
        gatedAction={{ type: 'addNoggings' }}
        onPress={() => binding.onChange(1)}
      />
    );
  }
  return (
    <ItemCard title="Noggings" onRemove={() => binding.onChange(0)}>
      <NumberField
        label="Rows"
        accessibilityLabel="Nogging rows"
        hint={value && describeNoggingRows(value.noggingHeightsMm, units)}
        {...binding}
      />
    </ItemCard>
  );
}
