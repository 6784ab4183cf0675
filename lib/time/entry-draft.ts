import type { TimeEntry } from '@/lib/database/rows';

import { getCalendarDate, getClockTime } from './calendar-date';
import { formatCompactDuration } from './duration';
import { needsEndTime } from './worked-time';

/** What the time entry editor holds. */
export interface EntryDraft {
  jobId: string | null;
  date: string;
  mode: 'range' | 'duration' | 'running';
  /** `HH:mm`, or null until it is chosen. */
  startTime: string | null;
  endTime: string | null;
  endsNextDay: boolean;
  /** Includes the break. */
  durationText: string;
  breakText: string;
  task: string;
}

export function createEmptyEntryDraft(jobId: string | null, date: string): EntryDraft {
  return {
    jobId,
    date,
    mode: 'range',
    startTime: null,
    endTime: null,
    endsNextDay: false,
    durationText: '',
    breakText: '',
    task: '',
  };
}

/** An entry that needs an end time opens with its end cleared, for the user to set. */
export function createEntryDraft(entry: TimeEntry): EntryDraft {
  const start = entry.startAt === null ? null : new Date(entry.startAt);
  const end = entry.endAt === null || needsEndTime(entry) ? null : new Date(entry.endAt);
  return {
    jobId: entry.jobId,
    date: entry.date,
    mode: getEntryMode(entry),
    startTime: start && getClockTime(start),
    endTime: end && getClockTime(end),
    endsNextDay: start !== null && end !== null && getCalendarDate(end) > getCalendarDate(start),
    durationText: entry.minutes > 0 ? formatCompactDuration(entry.minutes + entry.breakMinutes) : '',
    breakText: entry.breakMinutes > 0 ? String(entry.breakMinutes) : '',
    task: entry.task,
  };
}

function getEntryMode(entry: TimeEntry): EntryDraft['mode'] {
  if (entry.running) return 'running';
  return entry.startAt === null || entry.endAt === null ? 'duration' : 'range';
}
