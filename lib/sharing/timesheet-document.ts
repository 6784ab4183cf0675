import type { Day } from 'date-fns';

import { groupBy } from '@/lib/group-by';
import type { Report } from '@/lib/reports/report';
import { getWeekStart } from '@/lib/time/calendar-date';
import { formatCompactDuration, formatDuration } from '@/lib/time/duration';
import type { TimeFormatter } from '@/lib/time/time-formatter';

import { createWarning, type DocumentRow, type SharedDocument, type TableBlock } from './document';
import {
  describeUncountedEntries,
  formatDecimalHours,
  getUncountedReason,
  listCountedEntries,
  sumCountedMinutes,
  type Timesheet,
  type TimesheetEntry,
} from './timesheet';

export interface TimesheetFormat {
  formatter: TimeFormatter;
  weekStartsOn: Day;
}

export interface EntryGroup {
  key: string;
  title: string;
  entries: TimesheetEntry[];
}

export function summarizeTimesheet({ entries }: Timesheet): Pick<Report, 'caption' | 'headline' | 'stats'> {
  const minutes = sumCountedMinutes(entries);
  const workedDates = new Set(listCountedEntries(entries).map(({ date }) => date));
  return {
    caption: 'Total worked',
    headline: formatDuration(minutes),
    stats: [
      { label: 'Hours', value: formatDecimalHours(minutes) },
      { label: 'Days', value: `${workedDates.size}` },
      { label: 'Entries', value: `${entries.length}` },
    ],
  };
}

export function groupEntries({ scope, entries }: Timesheet, format: TimesheetFormat): EntryGroup[] {
  const getKey = ({ date, jobId }: TimesheetEntry): string =>
    scope === 'job' ? getWeekStart(date, format.weekStartsOn) : jobId;
  return groupBy(entries, getKey).map((group) => {
    const key = getKey(group[0]);
    const title = scope === 'job' ? format.formatter.formatWeek(key) : group[0].jobName;
    return { key, title, entries: group };
  });
}

function createEntryRow(entry: TimesheetEntry, formatter: TimeFormatter): DocumentRow {
  const uncountedReason = getUncountedReason(entry);
  const [clockRange = ''] = formatter.describeTimes({ ...entry, breakMinutes: 0 });
  return {
    cells: [
      formatter.formatDate(entry.date),
      entry.task,
      clockRange,
      entry.breakMinutes > 0 ? formatCompactDuration(entry.breakMinutes) : '',
      uncountedReason ? '–' : formatCompactDuration(entry.minutes),
    ],
    detail: uncountedReason && `${uncountedReason}: not in the total`,
  };
}

function createGroupTable({ title, entries }: EntryGroup, formatter: TimeFormatter): TableBlock {
  return {
    type: 'table',
    title,
    columns: ['Date', 'Task', 'Time', 'Break', 'Worked'],
    textColumnCount: 2,
    rows: entries.map((entry) => createEntryRow(entry, formatter)),
    total: { label: 'Subtotal', value: formatCompactDuration(sumCountedMinutes(entries)) },
  };
}

export function createTimesheetDocument(timesheet: Timesheet, format: TimesheetFormat): SharedDocument {
  const warning = describeUncountedEntries(timesheet.entries);
  return {
    typeName: 'Timesheet',
    title: timesheet.title,
    details: timesheet.details,
    sections: [
      {
        accent: 'brand',
        blocks: [
          { type: 'summary', ...summarizeTimesheet(timesheet) },
          ...(warning ? [createWarning(warning)] : []),
          ...groupEntries(timesheet, format).map((group) => createGroupTable(group, format.formatter)),
        ],
      },
    ],
  };
}
