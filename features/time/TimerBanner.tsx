import type { ReactElement } from 'react';

import { openJob } from '@/features/jobs/job-routes';

import { Stopwatch } from './Stopwatch';
import { StopTimerButton } from './TimerButtons';
import { TimerCard } from './TimerCard';
import { useRunningTimer } from './use-timer';

/** Renders nothing when no timer runs. */
export function TimerBanner(): ReactElement | null {
  const timer = useRunningTimer();
  if (!timer) return null;
  return (
    <TimerCard
      label={['On the clock', timer.jobName].filter(Boolean).join(' · ')}
      button={<StopTimerButton />}
      onPress={() => openJob(timer.jobId)}
    >
      <Stopwatch startAt={timer.startAt} />
    </TimerCard>
  );
}
