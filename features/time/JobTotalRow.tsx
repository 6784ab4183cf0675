import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import { openJob } from '@/features/jobs/job-routes';
import { formatDuration } from '@/lib/time/duration';
import type { JobSummary } from '@/lib/time/week-summary';

import { HoursRow } from './HoursRow';

export const UNSYNCED_JOB_NAME = 'Job not synced yet';

export function JobTotalRow({ job }: { job: JobSummary }): ReactElement {
  return (
    <HoursRow
      title={job.jobName ?? UNSYNCED_JOB_NAME}
      hours={<Text variant="heading">{formatDuration(job.minutes)}</Text>}
      onPress={() => openJob(job.jobId)}
    >
      {job.jobDeletedAt && (
        <Text variant="caption" tone="warning">
          Deleted on another device. Tap to restore it.
        </Text>
      )}
    </HoursRow>
  );
}
