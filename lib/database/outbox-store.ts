import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { OutboxEntry, SyncRow, SyncTableName } from './rows';
import { outbox, type JsonObject } from './schema';
import type { TransactionContext } from './transaction-context';

/** `column in (values)`, with one JSON parameter however many values there are. */
export function isInList(column: SQLiteColumn, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Appends one entry per row of `rows`, all with the same `baseValues`. */
export async function appendMutations(
  context: TransactionContext,
  table: SyncTableName,
  rows: SyncRow[],
  baseValues: JsonObject | null,
): Promise<void> {
  const tuples = rows.map((row) => [context.createId(), row.id, row.deletedAt ? 'delete' : 'upsert', row]);
  await context.drizzle.run(sql`
    insert into ${outbox} (mutation_id, row_id, op, payload, table_name, base_values)
    select value ->> 0, value ->> 1, value ->> 2, value ->> 3, ${table},
      ${baseValues && JSON.stringify(baseValues)}
    from json_each(${JSON.stringify(tuples)})`);
  context.changedTables.add('outbox');
  context.hasNewMutations = true;
}

/** Appends an edit of an existing row, and folds the row's failed entry into it, if there is one. */
export async function appendEdit(
  context: TransactionContext,
  table: SyncTableName,
  row: SyncRow,
  baseValues: JsonObject,
): Promise<void> {
  const failedEdits = await context.drizzle
    .delete(outbox)
    .where(and(eq(outbox.rowId, row.id), eq(outbox.table, table), isNotNull(outbox.failedAt)))
    .returning({ baseValues: outbox.baseValues });
  await appendMutations(context, table, [row], combineBaseValues([...failedEdits, { baseValues }]));
}

/** The base values of consecutive `edits` taken as one edit: each field keeps its earliest base. */
export function combineBaseValues(edits: Pick<OutboxEntry, 'baseValues'>[]): JsonObject | null {
  return edits.reduce<JsonObject | null>(
    (combined, { baseValues }) => combined && baseValues && { ...baseValues, ...combined },
    {},
  );
}
