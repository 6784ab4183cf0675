import assert from 'node:assert/strict';

import type { ApiClient } from '@/lib/api/api-client';
import { areFieldsEqual, pickFields } from '@/lib/database/field-groups';
import type { LocalDatabase } from '@/lib/database/local-database';
import { selectRows } from '@/lib/database/row-store';
import type { SyncRow } from '@/lib/database/rows';
import { outbox, SYNC_TABLE_NAMES, type JsonObject } from '@/lib/database/schema';
import { getValue } from '@/test/api/test-account';

import type { RowContent } from './ledger';
import type { SimulatedAccount } from './world';

/** Rows keyed by `table/id`. */
export type Snapshot = Record<string, SyncRow>;

export async function readServerSnapshot(api: ApiClient): Promise<Snapshot> {
  const { rows, hasMore } = await getValue(api.pullRows({}));
  assert(!hasMore, 'The account has more rows than one page');
  return Object.fromEntries(rows.map(({ table, row }) => [`${table}/${row.id}`, row]));
}

export function readDeviceSnapshot(database: LocalDatabase): Promise<Snapshot> {
  return database.read(async (queries) => {
    const snapshot: Snapshot = {};
    for (const table of SYNC_TABLE_NAMES) {
      for (const row of await selectRows(queries, table)) snapshot[`${table}/${row.id}`] = row;
    }
    return snapshot;
  });
}

export function assertNoValueIsLost(
  account: SimulatedAccount,
  server: Snapshot,
  failedRows: SyncRow[],
): void {
  const liveRows = Object.values(server).filter((row) => row.deletedAt === null);
  const lostValues = account.ledger.findLostValues([...liveRows, ...failedRows].map(getRowContent));
  assert(lostValues.length === 0, `Invariant 1: lost ${lostValues.join(', ')}`);
}

export function assertSnapshotsAreEqual(invariant: string, actual: Snapshot, expected: Snapshot): void {
  const key = Object.keys({ ...actual, ...expected }).find((key) => !areFieldsEqual([key], actual, expected));
  if (key === undefined) return;
  assert.fail(
    `${invariant}: ${key} is ${JSON.stringify(actual[key])}, expected ${JSON.stringify(expected[key])}`,
  );
}

export async function assertPendingEditsAreVisible(database: LocalDatabase): Promise<void> {
  const entries = await database.read((queries) => queries.select().from(outbox).orderBy(outbox.id));
  if (entries.length === 0) return;
  const actual = await readDeviceSnapshot(database);
  const expected = { ...actual };
  for (const { table, rowId, payload, baseValues } of entries) {
    const key = `${table}/${rowId}`;
    const editedFields = Object.keys(baseValues ?? payload).filter((field) => field !== 'updatedAt');
    expected[key] = { ...expected[key], ...pickFields(payload, editedFields) } as SyncRow;
  }
  assertSnapshotsAreEqual('Invariant 4', actual, expected);
}

export function assertAtMostOneTimerRuns(server: Snapshot): void {
  const timers = Object.values(server).filter((row) => row.running && row.deletedAt === null);
  assert(timers.length <= 1, `Invariant 5: ${timers.length} timers run`);
}

export function assertNoForeignData(snapshot: Snapshot, foreignAccount: SimulatedAccount): void {
  assert(
    !JSON.stringify(snapshot).includes(foreignAccount.label),
    `Invariant 6: data of ${foreignAccount.label}`,
  );
}

/** For a conflict, the content is its losing values. */
function getRowContent(row: SyncRow): RowContent {
  return row.losingValues
    ? { rowId: String(row.rowId), values: row.losingValues as JsonObject }
    : { rowId: row.id, values: row };
}
