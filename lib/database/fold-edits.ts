import { and, eq, isNotNull } from 'drizzle-orm';

import { areFieldsEqual, getFieldGroups, pickContentFields } from './field-groups';
import { appendMutations } from './outbox-store';
import { upsertRows } from './row-store';
import type { OutboxEntry, SyncRow, SyncTableName } from './rows';
import { outbox } from './schema';
import type { TransactionContext } from './transaction-context';

type Edit = Pick<OutboxEntry, 'payload' | 'baseValues'>;

/** Appends an edit of an existing row, and folds the row's failed entry into it, if there is one. */
export async function appendEdit(
  context: TransactionContext,
  table: SyncTableName,
  row: SyncRow,
  baseValues: Edit['baseValues'],
): Promise<void> {
  const edit = { payload: row, baseValues };
  const failedEntries = await context.drizzle
    .delete(outbox)
    .where(and(eq(outbox.rowId, row.id), eq(outbox.table, table), isNotNull(outbox.failedAt)))
    .returning();
  for (const entry of failedEntries) await preserveUnseenValues(context, entry, [edit]);
  await appendMutations(context, table, [row], combineBaseValues([...failedEntries, edit]));
}

/** The base values of consecutive `edits` taken as one edit: each field keeps its earliest base. */
export function combineBaseValues(edits: Edit[]): Edit['baseValues'] {
  return edits.reduce<Edit['baseValues']>(
    (combined, { baseValues }) => combined && baseValues && { ...baseValues, ...combined },
    {},
  );
}

/**
 * Writes a conflict for the values of a rejected entry that `laterEdits` replace without having
 * seen them. The server cannot, because it never stored those values.
 */
export async function preserveUnseenValues(
  context: TransactionContext,
  rejected: OutboxEntry,
  laterEdits: Edit[],
): Promise<void> {
  const { table, rowId, payload } = rejected;
  const unseenGroups = getFieldGroups(table).filter((group) => {
    const nextEdit = laterEdits.find((edit) => isGroupEdited(edit, group));
    return (
      isGroupEdited(rejected, group) &&
      nextEdit !== undefined &&
      !areFieldsEqual(group, payload, nextEdit.baseValues ?? {}) &&
      !areFieldsEqual(group, payload, nextEdit.payload)
    );
  });
  const losingValues = pickContentFields(payload, unseenGroups.flat());
  if (Object.keys(losingValues).length === 0) return;
  const conflict = {
    id: context.createId(),
    table,
    rowId,
    jobId: table === 'jobs' ? rowId : (payload.jobId ?? null),
    reason: 'overwritten',
    losingValues,
    updatedAt: context.now.toISOString(),
    deletedAt: null,
  };
  await upsertRows(context, 'conflicts', [conflict]);
  await appendMutations(context, 'conflicts', [conflict], null);
}

export function isGroupEdited({ baseValues }: Edit, group: string[]): boolean {
  return baseValues === null || group.some((field) => field in baseValues);
}
