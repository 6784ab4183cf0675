import type { ReactElement } from 'react';

import { useIsWindowNarrow } from '@/components/use-is-window-narrow';
import { Stopwatch } from '@/features/time/Stopwatch';
import { TimerButton } from '@/features/time/TimerButton';
import { TimerCard } from '@/features/time/TimerCard';
import { useRunningTimer } from '@/features/time/TimerProvider';
import { formatTotalDuration } from '@/lib/time/duration';

/** A total of three digits of hours does not fit a narrow window at full size. */
const MIN_LONG_TOTAL_MINUTES = 100 * 60;

export function JobTimeCard({ jobId, minutes }: { jobId: string; minutes: number }): ReactElement {
  const timer = useRunningTimer();
  const isWindowNarrow = useIsWindowNarrow();
  const isRunning = timer?.jobId === jobId;
  return (
    <TimerCard
      label="Time on this job"
      isCompact={isWindowNarrow && minutes >= MIN_LONG_TOTAL_MINUTES}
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
