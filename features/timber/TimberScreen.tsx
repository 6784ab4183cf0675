import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { TOOLS } from '@/constants/tools';
import { CalculatorScreen } from '@/features/calculator/CalculatorScreen';
import { useDraft } from '@/features/calculator/use-draft';
import { useUnits } from '@/features/preferences/use-units';
import { timberModel } from '@/lib/calculators/models/timber';

import { createRequestedInputs } from './create-requested-inputs';
import { PiecesForm } from './form/PiecesForm';
import { StockForm } from './form/StockForm';
import { timberDefinition } from './timber-definition';
import { useTimberRequestStore, type TimberRequest } from './timber-request-store';

const FORMS = [
  { title: 'Pieces', Form: PiecesForm },
  { title: 'Stock', Form: StockForm },
] as const;

/** Orders another calculator's pieces from the stock lengths that the user last chose. */
function RequestedOrder({ request }: { request: TimberRequest }): ReactElement {
  const units = useUnits();
  const { isLoading, storedInputs } = useDraft(timberModel);
  if (isLoading) return <Screen title={TOOLS.timber.name}>{null}</Screen>;
  const initialInputs = createRequestedInputs(request, storedInputs, units);
  return <CalculatorScreen definition={timberDefinition} forms={FORMS} initialInputs={initialInputs} />;
}

export function TimberScreen(): ReactElement {
  const { source } = useLocalSearchParams<{ source?: string }>();
  const request = useTimberRequestStore((state) => state.request);
  if (source === 'request' && request) return <RequestedOrder request={request} />;
  return <CalculatorScreen definition={timberDefinition} forms={FORMS} />;
}
