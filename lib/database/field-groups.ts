import { getSyncedFields, type SyncTableName } from './rows';
import type { JsonObject } from './schema';

/** Fields that are only consistent together, so they change and merge as one. */
const COMPOUND_GROUPS: Partial<Record<SyncTableName, string[]>> = {
  calculations: ['inputs', 'results', 'unitsAtSave'],
  time_entries: ['date', 'startAt', 'endAt', 'minutes', 'breakMinutes', 'running'],
};

/** The units of change of `table`: every field but `id` and `updatedAt` is in exactly one group. */
export function getFieldGroups(table: SyncTableName): string[][] {
  const compoundGroup = COMPOUND_GROUPS[table];
  const singleGroups = getSyncedFields(table)
    .filter((field) => field !== 'id' && field !== 'updatedAt' && !compoundGroup?.includes(field))
    .map((field) => [field]);
  return compoundGroup ? [...singleGroups, compoundGroup] : singleGroups;
}

/** Every member of each group in which `left` and `right` differ. */
export function findDifferingFields(table: SyncTableName, left: JsonObject, right: JsonObject): string[] {
  return getFieldGroups(table)
    .filter((group) => !areFieldsEqual(group, left, right))
    .flat();
}

/** The fields whose `stored` value would be replaced by an edit from `base` to `edited` that never saw it. */
export function findUnseenFields(
  table: SyncTableName,
  base: JsonObject,
  stored: JsonObject,
  edited: JsonObject,
): string[] {
  return getFieldGroups(table)
    .filter((group) => !areFieldsEqual(group, base, edited))
    .filter((group) => !areFieldsEqual(group, stored, base) && !areFieldsEqual(group, stored, edited))
    .flat();
}

export function areFieldsEqual(fields: string[], left: JsonObject, right: JsonObject): boolean {
  return fields.every((field) => isJsonEqual(left[field], right[field]));
}

export function pickFields(source: JsonObject, fields: readonly string[]): JsonObject {
  return Object.fromEntries(fields.map((field) => [field, source[field]]));
}

/** Ignores key order, which the server does not preserve. */
function isJsonEqual(left: unknown, right: unknown): boolean {
  if (typeof left !== 'object' || typeof right !== 'object' || left === null || right === null) {
    return left === right;
  }
  const keys = Object.keys(left);
  return (
    Array.isArray(left) === Array.isArray(right) &&
    keys.length === Object.keys(right).length &&
    areFieldsEqual(keys, left as JsonObject, right as JsonObject)
  );
}
