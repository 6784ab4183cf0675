import type { ReactElement } from 'react';

import { CalculatorScreen } from '@/features/calculator/CalculatorScreen';

import { spacingDefinition } from './spacing-definition';
import { SpacingForm } from './SpacingForm';

export function SpacingScreen(): ReactElement {
  return <CalculatorScreen definition={spacingDefinition} forms={[{ title: 'Inputs', Form: SpacingForm }]} />;
}
