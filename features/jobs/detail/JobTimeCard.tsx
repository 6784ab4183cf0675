import type { ReactElement } from 'react';

import { Stopwatch } from '@/features/time/Stopwatch';
import { StartTimerButton, StopTimerButton } from '@/features/time/TimerButtons';
import { TimerCard } from '@/features/time/TimerCard';
import { useRunningTimer } from '@/features/time/use-timer';
import { formatDuration } from '@/lib/time/duration';

export function JobTimeCard({ jobId, minutes }: { jobId: string; minutes: number }): ReactElement {
  const timer = useRunningTimer();
  const isRunning = timer?.jobId === jobId;
  return (
    <TimerCard
      label="Time on this job"
      caption={
        isRunning && (
          <>
            On the clock · <Stopwatch startAt={timer.startAt} />
          </>
        )
      }
      button={isRunning ? <StopTimerButton /> : <StartTimerButton jobId={jobId} />}
    >
      {minutes > 0 ? formatDuration(minutes) : '0 h'}
    </TimerCard>
  );
}
