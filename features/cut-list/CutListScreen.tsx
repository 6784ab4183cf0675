import { useState, type ReactElement } from 'react';

import { CalculatorScreen } from '@/features/calculator/CalculatorScreen';

import { cutListDefinition } from './cut-list-definition';
import { CUT_ORDER_TABLE_ID } from './cut-list-report';
import { CutStepper } from './CutStepper';
import { PartsForm } from './form/PartsForm';
import { SheetForm } from './form/SheetForm';
import { createSearchStore, SearchStoreContext } from './search/search-store';
import { SearchStatus } from './search/SearchStatus';

export function CutListScreen(): ReactElement {
  const [searchStore] = useState(createSearchStore);
  return (
    <SearchStoreContext value={searchStore}>
      <CalculatorScreen
        definition={cutListDefinition}
        forms={[
          { title: 'Parts', Form: PartsForm },
          { title: 'Sheet', Form: SheetForm },
        ]}
        Status={SearchStatus}
        tableActions={[{ tableId: CUT_ORDER_TABLE_ID, Action: CutStepper }]}
      />
    </SearchStoreContext>
  );
}
