import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { isFewestPossible, type CutListInput, type CutListValue } from '@/lib/calculators/cut-list';
import { formatCount } from '@/lib/units/format-number';

import { getProblemKey } from './layout-storage';
import { useSearchStore } from './search-store';

interface Props {
  inputs: CutListInput;
  layout: CutListValue;
}

function describeLayout(layout: CutListValue): string {
  return isFewestPossible(layout)
    ? 'Simpler cuts may be possible.'
    : `${formatCount(layout.sheetCountLowerBound, 'sheet')} may be possible.`;
}

/** Says what a longer search could gain, and starts one. */
export function LongerSearchCard({ inputs, layout }: Props): ReactElement {
  const bestSheetCount = useSearchStore((state) => state.progress?.sheetCount);
  const requestSearch = useSearchStore((state) => state.requestSearch);
  const isSearching = bestSheetCount !== undefined;
  return (
    <Card>
      <Button
        label="Search longer"
        icon="search"
        variant="tinted"
        isLoading={isSearching}
        onPress={() => requestSearch(getProblemKey(inputs), layout)}
      />
      <Text variant="caption" tone="muted" align="center">
        {isSearching
          ? `Searching · best so far ${formatCount(bestSheetCount, 'sheet')}`
          : describeLayout(layout)}
      </Text>
    </Card>
  );
}
