import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showUndo } from '@/components/flash';
import { navigateBack } from '@/components/navigate-back';
import { useTransaction } from '@/features/session/use-transaction';
import { useRunningTimer } from '@/features/time/TimerProvider';
import type { Job } from '@/lib/database/rows';
import { deleteJob, restoreJob } from '@/lib/jobs/job-mutations';
import { formatDuration } from '@/lib/time/duration';
import { formatCount } from '@/lib/units/format-number';

import type { JobTotals } from './use-job-contents';

interface Props {
  job: Job;
  totals: JobTotals;
  /** Runs first, because a later save would restore the job. */
  flushNotes: () => Promise<void>;
  onClose: () => void;
}

function describeDeletion(
  { entryCount, minutes, calculationCount }: JobTotals,
  isTimerRunning: boolean,
): string {
  const contents = [
    entryCount > 0 && `${formatCount(entryCount, 'time entry', 'time entries')} (${formatDuration(minutes)})`,
    calculationCount > 0 && formatCount(calculationCount, 'saved calculation'),
  ].filter(Boolean);
  if (contents.length === 0) return 'It has no hours or saved calculations.';
  const timerText = isTimerRunning ? 'Its timer stops. ' : '';
  return `${timerText}This also deletes its ${contents.join(' and ')}. To keep everything, archive the job instead.`;
}

export function DeleteJobSheet({ job, totals, flushNotes, onClose }: Props): ReactElement {
  const runTransaction = useTransaction();
  const timer = useRunningTimer();

  async function handleConfirm(): Promise<void> {
    onClose();
    navigateBack();
    await flushNotes();
    const result = await runTransaction((transaction) => deleteJob(transaction, job.id));
    if (result.ok)
      showUndo('Job deleted', () => runTransaction((transaction) => restoreJob(transaction, job.id)));
  }

  return (
    <ConfirmSheet
      title={`Delete ${job.name}?`}
      message={describeDeletion(totals, timer?.jobId === job.id)}
      confirmLabel="Delete job"
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
