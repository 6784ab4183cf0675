import { useState, type ReactElement } from 'react';

import { OptionList } from '@/components/OptionList';
import { OptionRow } from '@/components/OptionRow';
import type { JobReference } from '@/lib/jobs/job-queries';

import { describeJob } from './JobRow';
import { useJobs, useLatestJob } from './use-job-queries';

interface Props {
  selectedJobId: string | null | undefined;
  isJobLocked?: (jobId: string) => boolean;
  onSelect: (job: JobReference) => void;
}

/** The current jobs, led by the one that was last worked on. Archived jobs are offered if there is no other. */
export function JobOptions({ selectedJobId, isJobLocked, onSelect }: Props): ReactElement {
  const [searchText, setSearchText] = useState('');
  const latestJob = useLatestJob('current');
  const jobs = useJobs({ status: latestJob === null ? 'all' : 'current', searchText });
  const leadingJob = searchText === '' ? latestJob : null;

  function renderJob(job: JobReference, subtitle: string): ReactElement {
    return (
      <OptionRow
        key={job.id}
        title={job.name}
        subtitle={subtitle}
        isSelected={job.id === selectedJobId}
        isLocked={isJobLocked?.(job.id)}
        onPress={() => onSelect(job)}
      />
    );
  }

  return (
    <OptionList
      subject="jobs"
      query={jobs}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      renderOption={(job) => (job.id === leadingJob?.id ? null : renderJob(job, describeJob(job)))}
    >
      {leadingJob && renderJob(leadingJob, 'Most recent')}
    </OptionList>
  );
}
