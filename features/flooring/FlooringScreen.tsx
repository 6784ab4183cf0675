import type { ReactElement } from 'react';

import { CalculatorScreen } from '@/features/calculator/CalculatorScreen';

import { BalanceRipsButton } from './BalanceRipsButton';
import { flooringDefinition } from './flooring-definition';
import { FlooringForm } from './FlooringForm';

export function FlooringScreen(): ReactElement {
  return (
    <CalculatorScreen
      definition={flooringDefinition}
      forms={[{ title: 'Inputs', Form: FlooringForm }]}
      Status={BalanceRipsButton}
    />
  );
}
