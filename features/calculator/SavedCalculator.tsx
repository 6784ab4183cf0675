import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { showSuccess } from '@/components/flash';
import { navigateBack } from '@/components/navigate-back';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen, SCREEN_STYLES } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { TOOLS } from '@/constants/tools';
import { useGate } from '@/features/entitlement/use-gate';
import { useUnits } from '@/features/preferences/use-units';
import { useLocalQuery } from '@/features/session/use-local-query';
import type { CalculationError } from '@/lib/calculators/calculator-model';
import { readSavedCalculation } from '@/lib/calculators/saved-calculation';
import { getCalculation } from '@/lib/jobs/calculation-queries';
import { createFailure, createSuccess } from '@/lib/result';

import { buildOutcome } from './build-outcome';
import type { CalculatorProps } from './calculator-props';
import { CalculatorView } from './CalculatorView';
import { EditableCalculator } from './EditableCalculator';

const FAILURE_TEXTS = {
  missing: { title: 'This calculation is gone', hint: 'It was deleted, here or on another device.' },
  newer_version: {
    title: 'Update Storypole to open this',
    hint: 'It was saved by a newer version of the app. It is safe, and still syncs.',
  },
  invalid: { title: 'This calculation can’t be opened', hint: 'Its measurements could not be read.' },
};

interface Props<Inputs, Value, Failure extends CalculationError> extends CalculatorProps<
  Inputs,
  Value,
  Failure
> {
  calculationId: string;
  isDuplicate: boolean;
}

/** Shows a saved calculation read-only, on every tier, until it is duplicated. */
export function SavedCalculator<Inputs, Value, Failure extends CalculationError>({
  calculationId,
  isDuplicate,
  ...props
}: Props<Inputs, Value, Failure>): ReactElement {
  const { definition } = props;
  const units = useUnits();
  const { isAllowed, requireAccess } = useGate();
  const [copiedInputs, setCopiedInputs] = useState<Inputs>();
  const query = useLocalQuery({
    key: ['calculation', calculationId],
    tables: ['calculations'],
    query: (database) => database.read((queries) => getCalculation(queries, calculationId)),
  });

  const row = query.data;
  const saved = useMemo(() => {
    if (!row) return createFailure({ code: 'missing' as const });
    const solution = readSavedCalculation(definition.model, row);
    if (!solution.ok) return solution;
    const { inputs, value } = solution.value;
    const outcome = buildOutcome(definition, inputs, createSuccess(value), units);
    return createSuccess({ title: row.title, inputs, outcome });
  }, [definition, row, units]);

  const canDuplicate = isAllowed({ type: 'duplicateCalculation' });
  if (isDuplicate && canDuplicate && saved.ok && copiedInputs === undefined)
    setCopiedInputs(saved.value.inputs);
  if (copiedInputs !== undefined) return <EditableCalculator {...props} initialInputs={copiedInputs} />;

  if (!saved.ok) {
    return (
      <Screen title={TOOLS[definition.model.kind].name}>
        <ScreenScrollView>
          {row === undefined ? (
            <QueryFallback query={query} subject="the calculation" />
          ) : (
            <EmptyState
              icon="document-outline"
              {...FAILURE_TEXTS[saved.error.code]}
              action={{ label: 'Go back', onPress: navigateBack }}
            />
          )}
        </ScreenScrollView>
      </Screen>
    );
  }

  function duplicateInputs(inputs: Inputs): void {
    if (!requireAccess({ type: 'duplicateCalculation' })) return;
    setCopiedInputs(inputs);
    showSuccess('Editing a copy. The saved one stays as it is.');
  }

  return (
    <CalculatorView
      {...props}
      {...saved.value}
      primaryAction={
        <Button
          label="Duplicate"
          icon="copy-outline"
          isLocked={!canDuplicate}
          onPress={() => duplicateInputs(saved.value.inputs)}
          style={SCREEN_STYLES.fill}
        />
      }
    />
  );
}
