import type { ReactElement } from 'react';

import { CalculatorScreen } from '@/features/calculator/CalculatorScreen';

import { concreteDefinition } from './concrete-definition';
import { ConcreteForm } from './ConcreteForm';

export function ConcreteScreen(): ReactElement {
  return (
    <CalculatorScreen definition={concreteDefinition} forms={[{ title: 'Inputs', Form: ConcreteForm }]} />
  );
}
