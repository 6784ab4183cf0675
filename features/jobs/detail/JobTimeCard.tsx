import type { ReactElement } from 'react';

import { Stopwatch } from '@/features/time/Stopwatch';
import { TimerButton } from '@/features/time/TimerButton';
import { TimerCard } from '@/features/time/TimerCard';
import { useRunningTimer } from '@/features/time/TimerProvider';
import { formatTotalDuration } from '@/lib/time/duration';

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
      button={<TimerButton jobId={jobId} isRunning={isRunning} />}
    >
      {formatTotalDuration(minutes)}
    </TimerCard>
  );
}
