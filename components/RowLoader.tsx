import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { navigateBack } from './navigate-back';
import { QueryFallback } from './QueryFallback';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

interface Props<Row> {
  query: UseQueryResult<Row | null>;
  /** The kind of row, capitalized, such as "Job". */
  name: string;
  children: (row: Row) => ReactElement;
}

/** Renders the screen of one row, or a screen that says why the row is not available. */
export function RowLoader<Row>({ query, name, children }: Props<Row>): ReactElement {
  if (query.data) return children(query.data);
  return (
    <Screen title={name}>
      <ScreenScrollView>
        {query.data === null ? (
          <EmptyState
            icon="search-outline"
            title={`${name} not found`}
            hint="It was deleted, or hasn’t synced to this phone yet."
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        ) : (
          <QueryFallback query={query} subject={`the ${name.toLowerCase()}`} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
