import { useRef, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useGate } from '@/features/entitlement/use-gate';
import { useLogHoursAction } from '@/features/entitlement/use-gated-actions';

import { useStartTimer, useStopTimer } from './use-timer-actions';

const DOUBLE_TAP_INTERVAL_MS = 800;

interface Props {
  jobId: string;
  isRunning: boolean;
}

/**
 * Starts or stops the timer. The second press of a double tap would undo the first, so it is ignored.
 * That needs the same instance to stay mounted when `isRunning` changes.
 */
export function TimerButton({ jobId, isRunning }: Props): ReactElement {
  const startTimer = useStartTimer();
  const stopTimer = useStopTimer();
  const { isAllowed } = useGate();
  const getLogHoursAction = useLogHoursAction();
  const lastPressMsRef = useRef(-Infinity);

  function toggleTimer(): void {
    // The difference is negative after the clock was set back.
    if (Math.abs(Date.now() - lastPressMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressMsRef.current = Date.now();
    void (isRunning ? stopTimer() : startTimer(jobId));
  }

  const label = isRunning ? 'Stop' : 'Start';
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} timer`}
      icon={isRunning ? 'stop' : 'play'}
      variant="onGradient"
      isLocked={!isRunning && !isAllowed(getLogHoursAction(jobId))}
      onPress={toggleTimer}
    />
  );
}
