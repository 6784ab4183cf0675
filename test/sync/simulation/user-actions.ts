import { pickFields } from '@/lib/database/field-groups';
import { selectRows } from '@/lib/database/row-store';
import type { ContentTableName, RowByTable, RowValues, SyncRow } from '@/lib/database/rows';
import { CONTENT_TABLE_NAMES, type JsonObject } from '@/lib/database/schema';
import { dismissConflict, listConflicts, restoreConflict } from '@/lib/sync/conflicts';
import {
  discardFailedEntry,
  listFailedEntries,
  retryFailedEntry,
  type FailedEntry,
} from '@/lib/sync/failed-entries';

import { isCrash, type Device, type OpenEditor } from './device';
import { createChanges, createRowValues, createTimestamp } from './row-values';

const ACTIONS = {
  createRow: (device: Device) => insertRow(device, chooseTable(device)),
  editRow: async (device: Device) => saveEditor(device, await loadRow(device)),
  openEditor: async (device: Device) => void (device.editor = await loadRow(device)),
  saveOpenEditor: (device: Device) => saveEditor(device, device.editor),
  toggleDeletion,
  startTimer,
  resolveConflict,
  resolveFailedEntry,
};

const ACTION_WEIGHTS: Record<keyof typeof ACTIONS, number> = {
  createRow: 2,
  editRow: 10,
  openEditor: 3,
  saveOpenEditor: 4,
  toggleDeletion: 3,
  startTimer: 1,
  resolveConflict: 2,
  resolveFailedEntry: 1,
};

/** Does one thing that a user can do, and records it in the account's ledger once it is committed. */
export async function runUserAction(device: Device): Promise<void> {
  const action = device.world.chooseWeighted(ACTION_WEIGHTS);
  device.world.events.push(`${device.name}: ${action}`);
  await ACTIONS[action](device).catch((error: unknown) => {
    if (!isCrash(error)) throw error;
  });
}

export async function insertRow(device: Device, table: ContentTableName, overrides = {}): Promise<void> {
  const values = { ...createRowValues(device, table), ...overrides };
  const row = await device.database.write((transaction) =>
    transaction.insert(table, values as RowValues<ContentTableName>),
  );
  device.account.ledger.recordWrite({ rowId: row.id, values });
}

export async function discardEntry(device: Device, entry: FailedEntry): Promise<void> {
  await discardFailedEntry(device.database, entry.mutationId);
  const { rowId, payload, baseValues } = entry;
  device.account.ledger.recordRelease(
    entry.table === 'conflicts'
      ? { rowId: String(payload.rowId), values: payload.losingValues as JsonObject }
      : { rowId, values: pickFields(payload, Object.keys(baseValues ?? payload)) },
  );
  device.editor = null;
}

function chooseTable(device: Device): ContentTableName {
  return device.world.choose(CONTENT_TABLE_NAMES) ?? 'jobs';
}

async function loadRow(device: Device): Promise<OpenEditor | null> {
  const table = chooseTable(device);
  const baseRow = device.world.choose(await device.database.read((queries) => selectRows(queries, table)));
  return baseRow ? { table, baseRow } : null;
}

async function saveEditor(device: Device, editor: OpenEditor | null, changes?: JsonObject): Promise<void> {
  if (!editor) return;
  const { table, baseRow } = editor;
  const values = changes ?? createChanges(device, table);
  await device.database.write((transaction) =>
    transaction.update(table, baseRow as RowByTable[ContentTableName], values),
  );
  device.account.ledger.recordRelease({
    rowId: baseRow.id,
    values: pickFields(baseRow, Object.keys(values)),
  });
  device.account.ledger.recordWrite({ rowId: baseRow.id, values });
  editor.baseRow = { ...baseRow, ...values };
}

async function toggleDeletion(device: Device): Promise<void> {
  const editor = await loadRow(device);
  if (!editor) return;
  const { table, baseRow } = editor;
  const row = await device.database.write((transaction) =>
    baseRow.deletedAt === null
      ? transaction.softDelete(table, baseRow.id)
      : transaction.restore(table, baseRow.id),
  );
  if (row.deletedAt !== null) device.account.ledger.recordRelease({ rowId: row.id, values: row });
}

async function startTimer(device: Device): Promise<void> {
  const entries: SyncRow[] = await device.database.read((queries) => selectRows(queries, 'time_entries'));
  for (const baseRow of entries.filter((entry) => entry.running && entry.deletedAt === null)) {
    const changes = { endAt: createTimestamp(device, String(baseRow.startAt)), running: false };
    await saveEditor(device, { table: 'time_entries', baseRow }, changes);
  }
  await insertRow(device, 'time_entries', { endAt: null, minutes: 0, running: true });
}

async function resolveConflict(device: Device): Promise<void> {
  const conflict = device.world.choose(await listConflicts(device.database));
  if (!conflict) return;
  const { id, rowId, losingValues, currentRow } = conflict;
  const isRestored = device.world.isChosen(0.5);
  await (isRestored ? restoreConflict : dismissConflict)(device.database, id);
  const values = isRestored ? pickFields(currentRow, Object.keys(losingValues)) : losingValues;
  device.account.ledger.recordRelease({ rowId, values });
}

async function resolveFailedEntry(device: Device): Promise<void> {
  const entry = device.world.choose(await listFailedEntries(device.database));
  if (!entry) return;
  await (device.world.isChosen(0.5)
    ? discardEntry(device, entry)
    : retryFailedEntry(device.database, entry.mutationId));
}
