import type { WriteTransaction } from '@/lib/database/local-database';
import type { RowValues, TimeEntry } from '@/lib/database/rows';

import { stopSupersededTimers } from './timer';
import { calculateStoppedTimes } from './worked-time';

/** `baseEntry` is the row as the editor loaded it. A timer that was stopped since then stays stopped. */
export async function updateTimeEntry(
  transaction: WriteTransaction,
  baseEntry: TimeEntry,
  values: RowValues<'time_entries'>,
): Promise<TimeEntry> {
  const stored = await transaction.findRow('time_entries', baseEntry.id);
  const hasNewTimes = values.startAt !== baseEntry.startAt || values.breakMinutes !== baseEntry.breakMinutes;
  const stoppedTimes =
    values.running && hasNewTimes && stored?.endAt ? calculateStoppedTimes(values, stored.endAt) : {};
  const entry = await transaction.update('time_entries', baseEntry, { ...values, ...stoppedTimes });
  await stopSupersededTimers(transaction);
  return entry;
}

export async function restoreTimeEntry(transaction: WriteTransaction, id: string): Promise<void> {
  await transaction.restore('time_entries', id);
  await stopSupersededTimers(transaction);
}
