import type { ReactElement } from 'react';

import { CalculatorScreen } from '@/features/calculator/CalculatorScreen';

import { rafterDefinition } from './rafter-definition';
import { RafterForm } from './RafterForm';

export function RafterScreen(): ReactElement {
  return <CalculatorScreen definition={rafterDefinition} forms={[{ title: 'Inputs', Form: RafterForm }]} />;
}
