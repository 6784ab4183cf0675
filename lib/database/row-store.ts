import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { getSyncedFields, SYNC_TABLES, type SyncRow, type SyncTableName } from './rows';
import type { JsonObject } from './schema';
import { foldSearchText } from './search-text';
import type { Queries, TransactionContext } from './transaction-context';

/** Every row of `table`, or the one with `id`, including deleted rows and without local columns. */
export async function selectRows(queries: Queries, table: SyncTableName, id?: string): Promise<SyncRow[]> {
  const source = SYNC_TABLES[table];
  const columns: Record<string, SQLiteColumn> = getTableColumns(source);
  const syncedFields = getSyncedFields(table);
  const selection = Object.fromEntries(
    Object.entries(columns).filter(([field]) => syncedFields.includes(field)),
  );
  const rows = await queries
    .select(selection)
    .from(source)
    .where(id === undefined ? undefined : eq(source.id, id));
  return rows as JsonObject[] as SyncRow[];
}

/**
 * Inserts or replaces `rows` without touching the outbox. All rows travel as one JSON parameter of
 * one statement, because each statement and each parameter crosses to native code on a phone.
 */
export async function upsertRows(
  context: TransactionContext,
  table: SyncTableName,
  rows: SyncRow[],
): Promise<void> {
  const columns = Object.entries<SQLiteColumn>(getTableColumns(SYNC_TABLES[table]));
  const tuples = rows.map((row) =>
    columns.map(([field]) => (field === 'searchText' ? createSearchText(row) : row[field])),
  );
  const names = columns.map(([, column]) => `"${column.name}"`);
  // `->>` returns a JSON boolean as 0 or 1, and a JSON object as its text.
  const values = columns.map((_, index) => `value ->> ${index}`);
  const assignments = names.filter((name) => name !== '"id"').map((name) => `${name} = excluded.${name}`);
  await context.drizzle.run(sql`
    insert into ${SYNC_TABLES[table]} (${sql.raw(names.join(', '))})
    select ${sql.raw(values.join(', '))} from json_each(${JSON.stringify(tuples)}) where true
    on conflict (id) do update set ${sql.raw(assignments.join(', '))}`);
  context.changedTables.add(table);
}

function createSearchText(row: SyncRow): string {
  return foldSearchText(`${row.name} ${row.siteAddress ?? ''}`);
}
