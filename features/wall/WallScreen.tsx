import type { ReactElement } from 'react';

import { CalculatorScreen } from '@/features/calculator/CalculatorScreen';

import { WallForm } from './form/WallForm';
import { wallDefinition } from './wall-definition';

export function WallScreen(): ReactElement {
  return <CalculatorScreen definition={wallDefinition} forms={[{ title: 'Inputs', Form: WallForm }]} />;
}
