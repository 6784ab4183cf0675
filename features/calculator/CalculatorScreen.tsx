import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { createKeypadStore, KeypadContext } from '@/components/keypad/keypad-store';
import { AccentContext } from '@/components/theme';
import { TOOLS } from '@/constants/tools';
import type { CalculationError } from '@/lib/calculators/calculator-model';

import type { CalculatorProps } from './calculator-props';
import { EditableCalculator } from './EditableCalculator';
import { SavedCalculator } from './SavedCalculator';

interface Props<Inputs, Value, Failure extends CalculationError> extends CalculatorProps<
  Inputs,
  Value,
  Failure
> {
  /** Replaces the last inputs used, when another screen hands some over. */
  initialInputs?: Inputs;
}

/**
 * The frame of every calculator. The route parameter `calculationId` opens a saved calculation
 * read-only, and `duplicate` with it opens an editable copy.
 */
export function CalculatorScreen<Inputs, Value, Failure extends CalculationError>({
  initialInputs,
  ...props
}: Props<Inputs, Value, Failure>): ReactElement {
  const { calculationId, duplicate } = useLocalSearchParams<{ calculationId?: string; duplicate?: string }>();
  const [keypadStore] = useState(createKeypadStore);
  return (
    <AccentContext value={TOOLS[props.definition.model.kind].accent}>
      <KeypadContext value={keypadStore}>
        {calculationId === undefined ? (
          <EditableCalculator {...props} initialInputs={initialInputs} />
        ) : (
          <SavedCalculator {...props} calculationId={calculationId} isDuplicate={duplicate !== undefined} />
        )}
      </KeypadContext>
    </AccentContext>
  );
}
