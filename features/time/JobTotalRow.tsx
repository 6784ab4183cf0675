import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { openJob } from '@/features/jobs/job-routes';
import { formatDuration } from '@/lib/time/duration';
import type { JobSummary } from '@/lib/time/week-summary';

export const UNSYNCED_JOB_NAME = 'Job not synced yet';

export function JobTotalRow({ job }: { job: JobSummary }): ReactElement {
  return (
    <ListRow
      title={job.jobName ?? UNSYNCED_JOB_NAME}
      subtitle={job.jobDeletedAt ? 'Deleted on another device. Tap to restore it.' : undefined}
      value={formatDuration(job.minutes)}
      onPress={() => openJob(job.jobId)}
    />
  );
}
