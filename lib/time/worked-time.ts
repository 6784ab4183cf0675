import { differenceInMinutes, max } from 'date-fns';
import { millisecondsInDay, minutesInDay } from 'date-fns/constants';

import type { TimeEntry } from '@/lib/database/rows';

export const MAX_ENTRY_MINUTES = minutesInDay;

/** The fields of a time entry that are only consistent together. */
export type EntryTimes = Pick<
  TimeEntry,
  'date' | 'startAt' | 'endAt' | 'minutes' | 'breakMinutes' | 'running'
>;

/** Rounded to the nearest minute, as the server does. */
export function getElapsedMinutes(start: Date | string, end: Date | string): number {
  return differenceInMinutes(end, start, { roundingMethod: 'round' });
}

type EntryRange = Pick<EntryTimes, 'startAt' | 'endAt'>;

/** Why the end of a stopped timer cannot be trusted. Such an entry carries `minutes` 0. */
export function findEndTimeFault({ startAt, endAt }: EntryRange): 'overlong' | 'clock_set_back' | null {
  if (startAt === null || endAt === null) return null;
  const elapsedMs = Date.parse(endAt) - Date.parse(startAt);
  if (elapsedMs <= 0) return 'clock_set_back';
  return elapsedMs > millisecondsInDay ? 'overlong' : null;
}

export function needsEndTime(entry: EntryRange): boolean {
  return findEndTimeFault(entry) !== null;
}

/** The times of `timer` once it is stopped at `stopTime`, or at its start if the clock was set back. */
export function calculateStoppedTimes(timer: EntryTimes, stopTime: Date | string): EntryTimes {
  const { date, breakMinutes } = timer;
  const startAt = timer.startAt ?? new Date(stopTime).toISOString();
  const endAt = max([startAt, stopTime]).toISOString();
  const minutes = needsEndTime({ startAt, endAt })
    ? 0
    : Math.max(0, getElapsedMinutes(startAt, endAt) - breakMinutes);
  return { date, startAt, endAt, minutes, breakMinutes, running: false };
}
