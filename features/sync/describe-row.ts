import { STATUS_BADGES } from '@/features/jobs/job-status';
import { summarizeCalculation } from '@/lib/calculators/registry';
import type { Calculation, JobStatus, SyncTableName, TimeEntry } from '@/lib/database/rows';
import type { JsonObject } from '@/lib/database/schema';
import { formatDuration } from '@/lib/time/duration';
import type { TimeFormatter } from '@/lib/time/time-formatter';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

export interface RowFormat {
  timeFormatter: TimeFormatter;
  units: UnitPreferences;
  /** Goes between the parts of a value, such as a duration and its date. */
  separator: string;
  /** The name of each job and client that a described field references. */
  namesById: Record<string, string>;
}

/** A field of a row as users know it. Fields that merge as one are represented by one member. */
const FIELD_LABELS: Record<string, string> = {
  name: 'Name',
  title: 'Name',
  phone: 'Phone',
  email: 'Email',
  siteAddress: 'Address',
  status: 'Status',
  notes: 'Notes',
  task: 'Task',
  clientId: 'Client',
  jobId: 'Job',
  minutes: 'Hours',
  inputs: 'Figures',
};

export function getFieldLabel(field: string): string | undefined {
  return Object.hasOwn(FIELD_LABELS, field) ? FIELD_LABELS[field] : undefined;
}

/** Names `row` among the rows of every table, such as `Job: Sample Job`. */
export function describeRow(table: SyncTableName, row: JsonObject, timeFormatter: TimeFormatter): string {
  switch (table) {
    case 'jobs':
      return `Job: ${row.name}`;
    case 'clients':
      return `Client: ${row.name}`;
    case 'calculations':
      return `Calculation: ${row.title}`;
    case 'time_entries':
      return `Hours on ${timeFormatter.formatDate(String(row.date))}`;
    case 'conflicts':
      return 'A replaced value';
  }
}

/** The value of `field`, which has a label, in `row`. */
export function describeField(field: string, row: JsonObject, format: RowFormat): string {
  const value = row[field];
  if (value === null || value === '') return 'Empty';
  switch (field) {
    case 'status':
      return STATUS_BADGES[value as JobStatus].label;
    case 'clientId':
    case 'jobId':
      return format.namesById[String(value)] ?? 'Not on this phone';
    case 'minutes':
      return describeHours(row as TimeEntry, format);
    case 'inputs':
      return summarizeCalculation(row as Calculation, format.units);
    default:
      return String(value);
  }
}

function describeHours(entry: TimeEntry, { timeFormatter, separator }: RowFormat): string {
  const duration = entry.running ? 'Timer running' : formatDuration(entry.minutes);
  const lines = [[duration, timeFormatter.formatDate(entry.date)], timeFormatter.describeTimes(entry)];
  return lines
    .map((parts) => parts.join(separator))
    .join('\n')
    .trim();
}
