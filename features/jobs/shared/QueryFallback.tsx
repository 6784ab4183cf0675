import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';

interface Props {
  query: { isError: boolean; refetch: () => unknown };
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
