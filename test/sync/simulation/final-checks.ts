import assert from 'node:assert/strict';

import type { ApiClient } from '@/lib/api/api-client';
import { findClipIds } from '@/lib/audio/clip-references';
import type { SyncRow } from '@/lib/database/rows';
import { listFailedEntries } from '@/lib/sync/failed-entries';
import { getValue } from '@/test/api/test-account';
import { createClipBytes } from '@/test/measuring/memory-clips';

import type { Device } from './device';
import {
  assertAtMostOneTimerRuns,
  assertNoForeignData,
  assertNoValueIsLost,
  assertSnapshotsAreEqual,
  readDeviceSnapshot,
  readServerSnapshot,
  type Snapshot,
} from './invariants';
import { discardEntry } from './user-actions';
import type { SimulatedAccount } from './world';

/** Syncs `account` on every device without faults, and checks invariants 1, 2, 5, 6 and 7. */
export async function verifyIdleAccount(
  account: SimulatedAccount,
  otherAccount: SimulatedAccount,
  devices: Device[],
  freshDevice: Device,
): Promise<void> {
  for (const device of devices) await device.openAccount(account);
  await syncEachDevice(devices);

  const failedRows: SyncRow[] = [];
  for (const device of devices) {
    failedRows.push(...(await listFailedEntries(device.database)).map(({ payload }) => payload as SyncRow));
  }
  assertNoValueIsLost(account, await readServerSnapshot(account.api), failedRows);

  // A device shows the values of its failed entries, so it equals the server only without them.
  for (const device of devices) {
    for (const entry of await listFailedEntries(device.database)) await discardEntry(device, entry);
  }
  await freshDevice.openAccount(account);
  await syncEachDevice([...devices, freshDevice]);

  const server = await readServerSnapshot(account.api);
  assertNoValueIsLost(account, server, []);
  assertAtMostOneTimerRuns(server);
  assertNoForeignData(server, otherAccount);
  for (const { name, database } of [...devices, freshDevice]) {
    assertSnapshotsAreEqual(`Invariant 2 on ${name}`, await readDeviceSnapshot(database), server);
  }
  for (const device of [...devices, freshDevice]) await device.transferClips();
  await assertClipsAreIntact(server, freshDevice);
}

async function assertClipsAreIntact(server: Snapshot, freshDevice: Device): Promise<void> {
  for (const clipId of findClipIds(Object.values(server).filter((row) => row.deletedAt === null))) {
    const clip = await freshDevice.audio.clips.readClip(clipId).catch(() => null);
    assert(clip, `Invariant 7: clip ${clipId} is missing`);
    assert(
      Buffer.from(await clip.arrayBuffer()).equals(createClipBytes(clipId)),
      `Invariant 7: clip ${clipId} differs`,
    );
  }
}

/** Checks the second half of invariant 6. */
export async function verifyAccountDeletion(
  account: SimulatedAccount,
  anonymousApi: ApiClient,
): Promise<void> {
  await getValue(account.api.deleteAccount());
  const pull = await account.api.pullRows({});
  assert(!pull.ok && pull.error.kind === 'unauthorized', 'Invariant 6: a session outlived its account');

  const successorApi = anonymousApi.withToken(
    (await getValue(anonymousApi.signUp(account.credentials))).token,
  );
  assertSnapshotsAreEqual('Invariant 6', await readServerSnapshot(successorApi), {});
  await getValue(successorApi.deleteAccount());
}

async function syncEachDevice(devices: Device[]): Promise<void> {
  for (const device of devices) {
    const { failure } = await device.sync();
    assert(failure === null, `${device.name} cannot sync: ${failure?.message}`);
  }
}
