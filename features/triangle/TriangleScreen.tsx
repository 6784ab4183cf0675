import type { ReactElement } from 'react';

import { CalculatorScreen } from '@/features/calculator/CalculatorScreen';

import { triangleDefinition } from './triangle-definition';
import { TriangleForm } from './TriangleForm';

export function TriangleScreen(): ReactElement {
  return (
    <CalculatorScreen definition={triangleDefinition} forms={[{ title: 'Inputs', Form: TriangleForm }]} />
  );
}
