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

function applyEdit(row: SyncRow, { payload, baseValues }: OutboxEntry): SyncRow {
  const editedAt = String(payload.updatedAt);
  return {
    ...row,
    ...(baseValues ? pickFields(payload, Object.keys(baseValues)) : payload),
    // Another device's delete would hide the edit, so it waits until the server has merged the two.
    ...(payload.deletedAt === null && { deletedAt: null }),
    updatedAt: editedAt > row.updatedAt ? editedAt : row.updatedAt,
  };
}
