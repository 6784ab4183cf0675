import type { ReactElement } from 'react';

import { CalculatorScreen } from '@/features/calculator/CalculatorScreen';

import { stairsDefinition } from './stairs-definition';
import { StairsForm } from './StairsForm';

export function StairsScreen(): ReactElement {
  return <CalculatorScreen definition={stairsDefinition} forms={[{ title: 'Inputs', Form: StairsForm }]} />;
}
