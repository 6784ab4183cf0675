import type { JsonObject } from '@/lib/database/schema';

/** Fields to which the simulation writes values that are unique within a run. */
const TRACKED_FIELDS = ['name', 'phone', 'notes', 'title', 'inputs', 'task', 'startAt', 'endAt'];

export interface RowContent {
  rowId: string;
  values: JsonObject;
}

/** The oracle of invariant 1: what users wrote, less what they saw and then replaced or removed. */
export class Ledger {
  private readonly writtenKeys = new Set<string>();
  private readonly releasedKeys = new Set<string>();

  recordWrite(content: RowContent): void {
    getValueKeys(content).forEach((key) => this.writtenKeys.add(key));
  }

  recordRelease(content: RowContent): void {
    getValueKeys(content).forEach((key) => this.releasedKeys.add(key));
  }

  findLostValues(reachableContent: RowContent[]): string[] {
    const reachableKeys = new Set(reachableContent.flatMap(getValueKeys));
    return [...this.writtenKeys].filter((key) => !this.releasedKeys.has(key) && !reachableKeys.has(key));
  }
}

function getValueKeys({ rowId, values }: RowContent): string[] {
  return TRACKED_FIELDS.filter((field) => values[field]).map(
    (field) => `${rowId}.${field}=${JSON.stringify(values[field])}`,
  );
}
