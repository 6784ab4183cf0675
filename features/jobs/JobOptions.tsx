import { useState, type ReactElement, type ReactNode } from 'react';

import { OptionList } from '@/features/jobs/shared/OptionList';
import { OptionRow } from '@/features/jobs/shared/OptionRow';
import { useLatestJob } from '@/features/jobs/shared/use-gated-actions';
import type { JobReference } from '@/lib/jobs/job-queries';

import { describeJob } from './JobRow';
import { useJobs } from './use-job-queries';

interface Props {
  selectedJobId: string | null | undefined;
  isJobLocked?: (jobId: string) => boolean;
  onSelect: (job: JobReference) => void;
  /** Options that come before the jobs. */
  children?: ReactNode;
}

export function JobOptions({ selectedJobId, isJobLocked, onSelect, children }: Props): ReactElement {
  const [searchText, setSearchText] = useState('');
  // Archived jobs are offered only when there is no other.
  const hasCurrentJob = useLatestJob('current') !== null;
  const jobs = useJobs({ status: hasCurrentJob ? 'current' : 'all', searchText });
  return (
    <OptionList
      subject="jobs"
      query={jobs}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      renderOption={(job) => (
        <OptionRow
          key={job.id}
          title={job.name}
          subtitle={describeJob(job)}
          isSelected={job.id === selectedJobId}
          isLocked={isJobLocked?.(job.id)}
          onPress={() => onSelect(job)}
        />
      )}
    >
      {children}
    </OptionList>
  );
}
