import { areFieldsEqual, findDifferingFields, getFieldGroups, pickFields } from '@/lib/database/field-groups';
import type { Conflict, SyncRow } from '@/lib/database/rows';
import type { JsonObject } from '@/lib/database/schema';

import type { ValidMutation } from './parse-mutation';

export interface MergeResult {
  merged: SyncRow;
  conflicts: Pick<Conflict, 'reason' | 'losingValues'>[];
}

/** Rules 4 to 8 of `POST /sync/push`. */
export function mergeRow(stored: SyncRow, { table, payload, baseValues }: ValidMutation): MergeResult {
  const isIncomingLater = payload.updatedAt >= stored.updatedAt;
  const merged = { ...stored, updatedAt: isIncomingLater ? payload.updatedAt : stored.updatedAt };
  const overwritten: JsonObject = {};

  for (const group of getFieldGroups(table)) {
    const isEdited = baseValues === null || group.some((field) => field in baseValues);
    if (!isEdited || areFieldsEqual(group, stored, payload)) continue;
    const isConcurrent = baseValues === null || !areFieldsEqual(group, stored, { ...payload, ...baseValues });
    if (!isConcurrent || isIncomingLater) Object.assign(merged, pickFields(payload, group));
    if (isConcurrent)
      Object.assign(overwritten, pickContentFields(isIncomingLater ? stored : payload, group));
  }

  const seenByDeleter = stored.deletedAt === null ? payload : stored;
  const unseenFields = merged.deletedAt === null ? [] : findDifferingFields(table, merged, seenByDeleter);
  const conflicts: MergeResult['conflicts'] = [
    { reason: 'overwritten', losingValues: overwritten },
    { reason: 'deleted', losingValues: pickContentFields(merged, unseenFields) },
  ];
  return {
    merged,
    conflicts: conflicts.filter(
      ({ losingValues }) => table !== 'conflicts' && Object.keys(losingValues).length > 0,
    ),
  };
}

/** `createdAt` and `deletedAt` merge like other fields, but are never written to a conflict. */
function pickContentFields(row: SyncRow, fields: string[]): JsonObject {
  const contentFields = fields.filter((field) => field !== 'createdAt' && field !== 'deletedAt');
  return pickFields(row, contentFields);
}
