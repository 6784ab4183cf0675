import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

export interface QueryStatus {
  isError: boolean;
  refetch: () => unknown;
}

interface Props {
  query: QueryStatus;
  /** Completes "Loading …". */
  subject: string;
}

/** Stands in for the result of a query that is loading or has failed. */
export function QueryFallback({ query, subject }: Props): ReactElement {
  if (!query.isError) return <LoadingState message={`Loading ${subject}…`} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={`Couldn’t load ${subject}`}
      hint="Nothing has been lost. Try again, or restart Storypole."
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}
