import type { ReactElement } from 'react';

import { ConflictCard } from './ConflictCard';
import { ReviewList } from './ReviewList';
import { useConflicts } from './use-conflicts';

/**
 * Values that another device replaced or deleted, in the job `jobId`. Without it, those of every job,
 * including deleted ones, and of clients. Renders nothing when there are none.
 */
export function JobConflicts({ jobId }: { jobId?: string }): ReactElement {
  const { data: conflicts } = useConflicts(jobId);
  return (
    <ReviewList
      items={conflicts}
      renderItem={(conflict) => <ConflictCard key={conflict.id} conflict={conflict} />}
    />
  );
}
