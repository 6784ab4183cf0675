import type { ReactElement } from 'react';

import { CalculatorScreen } from '@/features/calculator/CalculatorScreen';

import { WallForm } from './form/WallForm';
import { OrderTimberButton } from './OrderTimberButton';
import { CUT_LIST_TABLE_ID } from './report/cut-list-table';
import { wallDefinition } from './wall-definition';

export function WallScreen(): ReactElement {
  return (
    <CalculatorScreen
      definition={wallDefinition}
      forms={[{ title: 'Wall', Form: WallForm }]}
      tableActions={[{ tableId: CUT_LIST_TABLE_ID, Action: OrderTimberButton }]}
    />
  );
}
