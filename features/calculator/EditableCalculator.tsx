import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { TOOLS } from '@/constants/tools';
import { useGate } from '@/features/entitlement/use-gate';
import { useUnits } from '@/features/preferences/use-units';
import type { CalculationError } from '@/lib/calculators/calculator-model';

import type { CalculatorProps } from './calculator-props';
import { CalculatorEditor } from './CalculatorEditor';
import { useDraft } from './use-draft';

interface Props<Inputs, Value, Failure extends CalculationError> extends CalculatorProps<
  Inputs,
  Value,
  Failure
> {
  initialInputs: Inputs | undefined;
}

/** Checks the tool's tier and loads the last inputs used. */
export function EditableCalculator<Inputs, Value, Failure extends CalculationError>({
  initialInputs,
  ...props
}: Props<Inputs, Value, Failure>): ReactElement {
  const { definition } = props;
  const tool = TOOLS[definition.model.kind];
  const { unitSystem } = useUnits();
  const { isAllowed, requireAccess } = useGate();
  const { isLoading, storedInputs, storeInputs } = useDraft(definition.model);

  const openAction = { type: 'openTool', toolId: tool.id } as const;
  if (!isAllowed(openAction)) {
    return (
      <Screen title={tool.name}>
        <ScreenScrollView>
          <EmptyState
            icon="lock-closed-outline"
            title={`${tool.name} is a Pro tool`}
            hint="Calculations that you saved still open from their jobs."
            action={{ label: 'See Pro', onPress: () => requireAccess(openAction) }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  if (isLoading) return <Screen title={tool.name}>{null}</Screen>;
  return (
    <CalculatorEditor
      {...props}
      source={{
        initialInputs: initialInputs ?? storedInputs ?? definition.createExample(unitSystem),
        displacedInputs: initialInputs === undefined ? undefined : storedInputs,
        storeInputs,
      }}
    />
  );
}
