import type { ContentTableName } from '@/lib/database/rows';
import type { JsonObject } from '@/lib/database/schema';
import {
  SAMPLE_CALCULATION,
  SAMPLE_CLIENT,
  SAMPLE_JOB,
  SAMPLE_TIME_ENTRY,
} from '@/test/database/sample-values';

import type { Device } from './device';

const SAMPLE_VALUES = {
  clients: SAMPLE_CLIENT,
  jobs: SAMPLE_JOB,
  calculations: { ...SAMPLE_CALCULATION, kind: 'running' },
  time_entries: SAMPLE_TIME_ENTRY,
};

/** One per field group that a user can edit. Each gives values that no other edit of the run has. */
const CHANGE_FACTORIES: Record<ContentTableName, ((device: Device) => JsonObject)[]> = {
  clients: [(device) => ({ name: createText(device) }), (device) => ({ phone: createText(device) })],
  jobs: [(device) => ({ name: createText(device) }), (device) => ({ notes: createText(device) })],
  calculations: [
    (device) => ({ title: createText(device) }),
    (device) => ({
      inputs: { segments: [{ audioId: device.audio.recordClip(device.world) }] },
      results: { total: device.world.getInteger(100) },
    }),
  ],
  time_entries: [
    (device) => ({ task: createText(device) }),
    (device) => {
      const startAt = createTimestamp(device);
      return { startAt, endAt: createTimestamp(device, startAt), minutes: 30, running: false };
    },
  ],
};

export function createRowValues(device: Device, table: ContentTableName): JsonObject {
  return Object.assign({}, SAMPLE_VALUES[table], ...CHANGE_FACTORIES[table].map((create) => create(device)));
}

export function createChanges(device: Device, table: ContentTableName): JsonObject {
  return device.world.choose(CHANGE_FACTORIES[table])?.(device) ?? {};
}

/** Unique within the run, and later than `earliest`. */
export function createTimestamp({ world }: Device, earliest = world.getNow().toISOString()): string {
  return new Date(Date.parse(earliest) + world.getUniqueNumber()).toISOString();
}

/** A few texts exceed the limit of their field, so that the server rejects the mutation. */
function createText({ account, world }: Device): string {
  return `${account.label}-${world.getUniqueNumber()}`.padEnd(world.isChosen(0.05) ? 201 : 0, '.');
}
