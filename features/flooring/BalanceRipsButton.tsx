import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useIsKeypadOpen } from '@/components/keypad/keypad-store';
import type { CalculatorPartProps } from '@/features/calculator/calculator-props';
import type { FlooringInputs, FlooringValue } from '@/lib/calculators/flooring';

/** Turns `hasBalancedRips` on while the last row is too narrow. */
export function BalanceRipsButton(
  props: CalculatorPartProps<FlooringInputs, FlooringValue>,
): ReactElement | null {
  const { inputs, setInputs, value, isReadOnly } = props;
  // The button comes and goes with the warning, which would move the field being typed in.
  const isKeypadOpen = useIsKeypadOpen();
  const canBalance = value !== undefined && value.rowCount > 1 && value.warnings.includes('narrow_last_row');
  if (isReadOnly || isKeypadOpen || !canBalance) return null;
  return (
    <Button
      label="Balance the rips"
      icon="swap-horizontal"
      variant="tinted"
      onPress={() => setInputs({ ...inputs, hasBalancedRips: true })}
    />
  );
}
