import { sumBy } from '@/lib/sum-by';

import { listWeekDates } from './calendar-date';
import type { EntryWithJob } from './entry-queries';

export interface DaySummary {
  date: string;
  minutes: number;
  entries: EntryWithJob[];
}

export interface JobSummary extends Pick<EntryWithJob, 'jobId' | 'jobName' | 'jobDeletedAt'> {
  minutes: number;
}

export interface WeekSummary {
  weekStart: string;
  minutes: number;
  /** All seven, in calendar order. */
  days: DaySummary[];
  /** Most minutes first. */
  jobs: JobSummary[];
}

/** Counts each of the week's `entries` once, on its start date. */
export function summarizeWeek(weekStart: string, entries: readonly EntryWithJob[]): WeekSummary {
  const days = listWeekDates(weekStart).map((date) => {
    const dayEntries = entries.filter((entry) => entry.date === date);
    return { date, minutes: sumMinutes(dayEntries), entries: dayEntries };
  });
  const jobsById = new Map<string, JobSummary>();
  for (const { jobId, jobName, jobDeletedAt, minutes } of entries) {
    const previousMinutes = jobsById.get(jobId)?.minutes ?? 0;
    jobsById.set(jobId, { jobId, jobName, jobDeletedAt, minutes: previousMinutes + minutes });
  }
  const jobs = [...jobsById.values()].sort((left, right) => right.minutes - left.minutes);
  return { weekStart, minutes: sumMinutes(days), days, jobs };
}

function sumMinutes(items: readonly { minutes: number }[]): number {
  return sumBy(items, ({ minutes }) => minutes);
}
