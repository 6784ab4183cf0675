import type { ReactElement } from 'react';

import { RowLoader } from '@/components/RowLoader';
import { DeletedJob } from '@/features/jobs/detail/DeletedJob';
import { useJob } from '@/features/jobs/use-job-queries';
import type { JobWithClient } from '@/lib/jobs/job-queries';

interface Props {
  jobId: string | undefined;
  children: (job: JobWithClient) => ReactElement;
}

/** Renders `children` for a job that exists and is not deleted, or a screen that says why not. */
export function LiveJobLoader({ jobId, children }: Props): ReactElement {
  return (
    <RowLoader query={useJob(jobId ?? null)} name="Job">
      {(row) => (row.job.deletedAt ? <DeletedJob job={row.job} /> : children(row))}
    </RowLoader>
  );
}
