import { and, asc, isNull, sql } from 'drizzle-orm';

import type { Queries, WriteTransaction } from '@/lib/database/local-database';
import type { TimeEntry } from '@/lib/database/rows';
import { timeEntries } from '@/lib/database/schema';

import { getCalendarDate } from './calendar-date';
import { calculateStoppedTimes } from './worked-time';

/** The literal lets SQLite use the partial index `time_entries_running`. */
export const IS_RUNNING = and(sql`${timeEntries.running} = 1`, isNull(timeEntries.deletedAt));

export interface StartTimerResult {
  started: TimeEntry;
  /** The timer that was running until now. */
  stopped: TimeEntry | null;
}

/** Does nothing if the job's timer already runs, so that a double tap logs one entry. */
export async function startTimer(transaction: WriteTransaction, jobId: string): Promise<StartTimerResult> {
  const current = await stopSupersededTimers(transaction);
  if (current?.jobId === jobId) return { started: current, stopped: null };
  const stopped = await stopTimer(transaction);
  const started = await transaction.insert('time_entries', {
    jobId,
    date: getCalendarDate(transaction.now),
    startAt: transaction.now.toISOString(),
    endAt: null,
    minutes: 0,
    breakMinutes: 0,
    task: '',
    running: true,
  });
  return { started, stopped };
}

/** Returns the stopped entry, or null if no timer was running. */
export async function stopTimer(transaction: WriteTransaction): Promise<TimeEntry | null> {
  const timer = await stopSupersededTimers(transaction);
  return timer && transaction.update('time_entries', timer, calculateStoppedTimes(timer, transaction.now));
}

/**
 * Stops every timer but the latest at the start of the next one, as the server does, and returns the
 * latest. Several can run after an Undo, or between a pull and the next push.
 */
export async function stopSupersededTimers(transaction: WriteTransaction): Promise<TimeEntry | null> {
  let previous: TimeEntry | null = null;
  for (const timer of await listRunningTimers(transaction.queries)) {
    if (previous) {
      const times = calculateStoppedTimes(previous, timer.startAt ?? transaction.now);
      await transaction.update('time_entries', previous, times);
    }
    previous = timer;
  }
  return previous;
}

async function listRunningTimers(queries: Queries): Promise<TimeEntry[]> {
  return queries
    .select()
    .from(timeEntries)
    .where(IS_RUNNING)
    .orderBy(asc(timeEntries.startAt), asc(timeEntries.id));
}
