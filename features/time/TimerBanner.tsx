import type { ReactElement } from 'react';

import { openJob } from '@/features/jobs/job-routes';
import type { JobReference } from '@/lib/jobs/job-queries';

import { Stopwatch } from './Stopwatch';
import { TimerButton } from './TimerButton';
import { TimerCard } from './TimerCard';
import { useRunningTimer } from './TimerProvider';

interface Props {
  /** The job to offer while no timer runs. Without it, the banner then renders nothing. */
  suggestedJob?: JobReference | null;
  onChooseJob?: () => void;
}

export function TimerBanner({ suggestedJob, onChooseJob }: Props): ReactElement | null {
  const timer = useRunningTimer();
  if (timer) {
    return (
      <TimerCard
        label={['On the clock', timer.jobName].filter(Boolean).join(' · ')}
        button={<TimerButton jobId={timer.jobId} isRunning />}
        onPress={() => openJob(timer.jobId)}
      >
        <Stopwatch startAt={timer.startAt} />
      </TimerCard>
    );
  }
  if (!suggestedJob) return null;
  return (
    <TimerCard
      label="Timer for"
      isCompact
      icon="chevron-down"
      button={<TimerButton jobId={suggestedJob.id} isRunning={false} />}
      onPress={onChooseJob}
    >
      {suggestedJob.name}
    </TimerCard>
  );
}
