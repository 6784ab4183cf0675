import type { TimeEntry } from '@/lib/database/rows';
import type { LabelledValue } from '@/lib/reports/report';
import { sumBy } from '@/lib/sum-by';
import { needsEndTime } from '@/lib/time/worked-time';
import { formatCount } from '@/lib/units/format-number';

export interface TimesheetEntry extends TimeEntry {
  jobName: string;
}

export interface Timesheet {
  /** A job's entries are grouped by week, and a week's by job. */
  scope: 'job' | 'week';
  title: string;
  details: LabelledValue[];
  /** Oldest first. */
  entries: TimesheetEntry[];
}

/** Why `entry` has no hours to count; undefined if it counts. */
export function getUncountedReason(entry: TimeEntry): string | undefined {
  if (entry.running) return 'Timer still running';
  return needsEndTime(entry) ? 'Needs an end time' : undefined;
}

export function listCountedEntries<Entry extends TimeEntry>(entries: readonly Entry[]): Entry[] {
  return entries.filter((entry) => getUncountedReason(entry) === undefined);
}

export function sumCountedMinutes(entries: readonly TimeEntry[]): number {
  return sumBy(listCountedEntries(entries), ({ minutes }) => minutes);
}

/** Undefined if every entry counts. */
export function describeUncountedEntries(entries: readonly TimeEntry[]): string | undefined {
  const uncountedCount = entries.length - listCountedEntries(entries).length;
  if (uncountedCount === 0) return undefined;
  return `The total leaves out ${formatCount(uncountedCount, 'entry', 'entries')} with no end time.`;
}

/** Two decimals, as payroll and invoices take hours. */
export function formatDecimalHours(minutes: number): string {
  return (minutes / 60).toFixed(2);
}
