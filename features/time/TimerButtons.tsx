import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useGate } from '@/features/entitlement/use-gate';
import { useLogHoursAction } from '@/features/entitlement/use-gated-actions';

import { useStartTimer, useStopTimer } from './use-timer';

export function StartTimerButton({ jobId }: { jobId: string }): ReactElement {
  const startTimer = useStartTimer();
  const { isAllowed } = useGate();
  const getLogHoursAction = useLogHoursAction();
  return (
    <Button
      label="Start"
      accessibilityLabel="Start timer"
      icon="play"
      variant="onGradient"
      isLocked={!isAllowed(getLogHoursAction(jobId))}
      onPress={() => startTimer(jobId)}
    />
  );
}

export function StopTimerButton(): ReactElement {
  const stopTimer = useStopTimer();
  return (
    <Button
      label="Stop"
      accessibilityLabel="Stop timer"
      icon="stop"
      variant="onGradient"
      onPress={stopTimer}
    />
  );
}
