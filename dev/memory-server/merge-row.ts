import { areFieldsEqual, findDifferingFields, getFieldGroups, pickFields } from '@/lib/database/field-groups';
import type { Conflict, SyncRow } from '@/lib/database/rows';
import type { JsonObject } from '@/lib/database/schema';

import type { ValidMutation } from './parse-mutation';

/** These merge like other fields, but are never written to a conflict. */
const METADATA_FIELDS = ['createdAt', 'deletedAt'];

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
    if (isConcurrent) Object.assign(overwritten, pickContent(isIncomingLater ? stored : payload, group));
  }

  const seenByDeleter = stored.deletedAt === null ? payload : stored;
  const unseenFields = merged.deletedAt === null ? [] : findDifferingFields(table, merged, seenByDeleter);
  const conflicts: MergeResult['conflicts'] = [
    { reason: 'overwritten', losingValues: overwritten },
    { reason: 'deleted', losingValues: pickContent(merged, unseenFields) },
  ];
  return {
    merged,
    conflicts: conflicts.filter(
      ({ losingValues }) => table !== 'conflicts' && Object.keys(losingValues).length > 0,
    ),
  };
}

function pickContent(row: SyncRow, fields: string[]): JsonObject {
  return pickFields(
    row,
    fields.filter((field) => !METADATA_FIELDS.includes(field)),
  );
}
