import { pickFields } from '@/lib/database/field-groups';
import type { OutboxEntry, SyncRow, SyncTableName } from '@/lib/database/rows';
import { outbox } from '@/lib/database/schema';
import type { Queries } from '@/lib/database/transaction-context';

interface TableRow {
  table: SyncTableName;
  row: SyncRow;
}

/** Applies the outbox's edits, failed ones too, on top of pulled rows, so that a pull hides none. */
export async function overlayPendingEdits(queries: Queries, pulledRows: TableRow[]): Promise<TableRow[]> {
  if (pulledRows.length === 0) return pulledRows;
  const entries = await queries.select().from(outbox).orderBy(outbox.id);
  if (entries.length === 0) return pulledRows;

  const rowsByKey = new Map(pulledRows.map((pulled) => [`${pulled.table}/${pulled.row.id}`, pulled]));
  for (const entry of entries) {
    const key = `${entry.table}/${entry.rowId}`;
    const pulled = rowsByKey.get(key);
    if (pulled) rowsByKey.set(key, { table: entry.table, row: applyEdit(pulled.row, entry) });
  }
  return [...rowsByKey.values()];
}

/** A delete and an edit that never saw each other are left for the server to merge, with a conflict. */
function applyEdit(row: SyncRow, { op, payload, baseValues }: OutboxEntry): SyncRow {
  const editedAt = String(payload.updatedAt);
  const isWholeRow = baseValues === null || op === 'delete';
  return {
    ...row,
    ...(isWholeRow ? payload : pickFields(payload, [...Object.keys(baseValues), 'deletedAt'])),
    updatedAt: editedAt > row.updatedAt ? editedAt : row.updatedAt,
  };
}
