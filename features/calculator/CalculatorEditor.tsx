import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { showError, showUndo } from '@/components/flash';
import { SCREEN_STYLES } from '@/components/Screen';
import { TOOLS } from '@/constants/tools';
import { useGate } from '@/features/entitlement/use-gate';
import { SaveToJobSheet } from '@/features/jobs/SaveToJobSheet';
import { useUnits } from '@/features/preferences/use-units';
import type { CalculationError } from '@/lib/calculators/calculator-model';
import { serializeInputs, serializeValue } from '@/lib/calculators/saved-calculation';
import { createSuccess } from '@/lib/result';

import { buildOutcome, type Outcome } from './build-outcome';
import type { Solution } from './calculator-definition';
import type { CalculatorProps } from './calculator-props';
import { CalculatorView } from './CalculatorView';
import { useEditedInputs, type InputsSource } from './use-edited-inputs';

interface Props<Inputs, Value, Failure extends CalculationError> extends CalculatorProps<
  Inputs,
  Value,
  Failure
> {
  source: InputsSource<Inputs>;
}

/** Holds the inputs being edited, and resets and saves them. */
export function CalculatorEditor<Inputs, Value, Failure extends CalculationError>({
  source,
  ...props
}: Props<Inputs, Value, Failure>): ReactElement {
  const { definition } = props;
  const { model } = definition;
  const units = useUnits();
  const { isAllowed, requireAccess } = useGate();
  const [inputs, setInputs] = useEditedInputs(source);
  const [replacement, replaceSolution] = useState<Solution<Inputs, Value>>();
  const [isSaving, setIsSaving] = useState(false);

  const result = useMemo(
    () => (replacement?.inputs === inputs ? createSuccess(replacement.value) : model.calculate(inputs)),
    [model, inputs, replacement],
  );
  const outcome = useMemo((): Outcome<Inputs, Value> => {
    const gatedAction = definition.findGatedAction?.(inputs);
    if (gatedAction && !isAllowed(gatedAction)) return { status: 'locked', gatedAction };
    return buildOutcome(definition, inputs, result, units);
  }, [definition, inputs, result, units, isAllowed]);

  function resetInputs(): void {
    // Shown first, so that the undo of displaced inputs takes precedence.
    showUndo('Inputs reset', () => setInputs(inputs));
    setInputs(definition.createExample(units.unitSystem, inputs));
  }

  function openSaveSheet(): void {
    if (!requireAccess({ type: 'saveCalculation' })) return;
    if (outcome.status === 'solved' && model.inputsSchema.safeParse(inputs).success) {
      setIsSaving(true);
    } else {
      showError('There is no result to save yet. Check the measurements.');
    }
  }

  return (
    <>
      <CalculatorView
        {...props}
        title={TOOLS[model.kind].name}
        inputs={inputs}
        outcome={outcome}
        editing={{ setInputs, replaceSolution }}
        secondaryAction={<Button label="Reset" variant="secondary" onPress={resetInputs} />}
        primaryAction={
          <Button
            label="Save to job"
            icon="bookmark-outline"
            isLocked={!isAllowed({ type: 'saveCalculation' })}
            onPress={openSaveSheet}
            style={SCREEN_STYLES.fill}
          />
        }
      />
      {isSaving && outcome.status === 'solved' && (
        <SaveToJobSheet
          calculation={{
            kind: model.kind,
            inputs: serializeInputs(model, inputs),
            results: serializeValue(model, outcome.solution.value),
            unitsAtSave: units.unitSystem,
          }}
          defaultTitle={TOOLS[model.kind].name}
          onClose={() => setIsSaving(false)}
        />
      )}
    </>
  );
}
