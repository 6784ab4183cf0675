import { showSuccess } from '@/components/flash';
import { playSuccessHaptic } from '@/components/haptics';
import { useGate } from '@/features/entitlement/use-gate';
import { useLogHoursAction } from '@/features/entitlement/use-gated-actions';
import { openTimeEntry } from '@/features/jobs/job-routes';
import { useTransaction } from '@/features/session/use-transaction';
import type { TimeEntry } from '@/lib/database/rows';
import { formatDuration } from '@/lib/time/duration';
import { startTimer, stopTimer } from '@/lib/time/timer';
import { needsEndTime } from '@/lib/time/worked-time';

/** Returns a function that starts a job's timer, or opens the Paywall. */
export function useStartTimer(): (jobId: string) => Promise<void> {
  const runTransaction = useTransaction();
  const { requireAccess } = useGate();
  const getLogHoursAction = useLogHoursAction();
  return async (jobId) => {
    if (!requireAccess(getLogHoursAction(jobId))) return;
    const result = await runTransaction((transaction) => startTimer(transaction, jobId));
    if (!result.ok) return;
    playSuccessHaptic();
    if (result.value.stopped) showStoppedEntry('Previous timer', result.value.stopped);
  };
}

export function useStopTimer(): () => Promise<void> {
  const runTransaction = useTransaction();
  return async () => {
    const result = await runTransaction(stopTimer);
    if (!result.ok || !result.value) return;
    playSuccessHaptic();
    if (needsEndTime(result.value)) openTimeEntry(result.value.id);
    else showStoppedEntry('Timer', result.value);
  };
}

function showStoppedEntry(timerName: string, entry: TimeEntry): void {
  const onPress = (): void => openTimeEntry(entry.id);
  if (needsEndTime(entry)) showSuccess(`${timerName} needs an end time.`, { label: 'Set end', onPress });
  else
    showSuccess(`${timerName} stopped. ${formatDuration(entry.minutes)} saved.`, { label: 'Edit', onPress });
}
