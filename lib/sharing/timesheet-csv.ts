import { unparse } from 'papaparse';

import { getCalendarDate, getClockTime } from '@/lib/time/calendar-date';

import { formatDecimalHours, getUncountedReason, type TimesheetEntry } from './timesheet';

const FIELDS = ['Date', 'Job', 'Task', 'Start', 'End', 'Break minutes', 'Worked minutes', 'Hours', 'Note'];

/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** Papa Parse's default pattern misses text that has a line break or leading spaces. */
const FORMULA_START = /^(\s*[=+\-@]|[\t\r])/;

function listCells(entry: TimesheetEntry): (string | number | undefined)[] {
  const uncountedReason = getUncountedReason(entry);
  const startAt = entry.startAt === null ? undefined : new Date(entry.startAt);
  const endAt = entry.endAt === null || uncountedReason ? undefined : new Date(entry.endAt);
  const endsNextDay = startAt && endAt && getCalendarDate(startAt) !== getCalendarDate(endAt);
  return [
    entry.date,
    entry.jobName,
    entry.task,
    startAt && getClockTime(startAt),
    endAt && getClockTime(endAt),
    entry.breakMinutes,
    uncountedReason ? undefined : entry.minutes,
    uncountedReason ? undefined : formatDecimalHours(entry.minutes),
    uncountedReason ?? (endsNextDay ? 'Ends next day' : undefined),
  ];
}

/** One row per entry. There is no total row, so that summing a column counts each entry once. */
export function renderTimesheetCsv(entries: readonly TimesheetEntry[]): string {
  const table = { fields: FIELDS, data: entries.map(listCells) };
  return BYTE_ORDER_MARK + unparse(table, { escapeFormulae: FORMULA_START });
}
