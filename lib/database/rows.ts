import { getTableColumns } from 'drizzle-orm';

import {
  calculations,
  clients,
  conflicts,
  jobs,
  timeEntries,
  type CONTENT_TABLE_NAMES,
  type JOB_STATUSES,
  type JsonObject,
  type outbox,
  type SYNC_TABLE_NAMES,
} from './schema';

export type JobStatus = (typeof JOB_STATUSES)[number];
export type Client = Omit<typeof clients.$inferSelect, 'searchText'>;
export type Job = Omit<typeof jobs.$inferSelect, 'searchText'>;
export type Calculation = typeof calculations.$inferSelect;
export type TimeEntry = typeof timeEntries.$inferSelect;
export type Conflict = typeof conflicts.$inferSelect;
export type OutboxEntry = typeof outbox.$inferSelect;

export type ContentTableName = (typeof CONTENT_TABLE_NAMES)[number];
export type SyncTableName = (typeof SYNC_TABLE_NAMES)[number];
export type TableName = SyncTableName | 'outbox' | 'sync_state';

export interface RowByTable {
  clients: Client;
  jobs: Job;
  calculations: Calculation;
  time_entries: TimeEntry;
  conflicts: Conflict;
}

/** A row of any synced table, for code that treats all tables alike. */
export type SyncRow = JsonObject & { id: string; updatedAt: string; deletedAt: string | null };

/** The fields that a caller sets; the transaction sets the others. */
export type RowValues<Table extends SyncTableName> = Omit<
  RowByTable[Table],
  'id' | 'createdAt' | 'updatedAt' | 'deletedAt'
>;

export const SYNC_TABLES = { clients, jobs, calculations, time_entries: timeEntries, conflicts };

/** The names of the fields of `table` that travel over the network. */
export function getSyncedFields(table: SyncTableName): string[] {
  return Object.keys(getTableColumns(SYNC_TABLES[table])).filter((field) => field !== 'searchText');
}

/** The fields of a conflict that identify `row` and the job on which the conflict is shown. */
export function getConflictTarget(
  table: SyncTableName,
  row: SyncRow,
): Pick<Conflict, 'table' | 'rowId' | 'jobId'> {
  const jobId = table === 'jobs' ? row.id : ((row.jobId as string | undefined) ?? null);
  return { table: table as ContentTableName, rowId: row.id, jobId };
}
