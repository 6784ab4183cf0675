import { readFileSync } from 'node:fs';

import { getDatabaseFileName, type LocalDatabase } from '@/lib/database/local-database';
import { calculations, clients, jobs, timeEntries } from '@/lib/database/schema';
import { listConflicts } from '@/lib/sync/conflicts';
import { listFailedEntries } from '@/lib/sync/failed-entries';
import { createSyncEngine } from '@/lib/sync/sync-engine';
import { readSyncState } from '@/lib/sync/sync-state';
import { createMemoryAccount } from '@/test/sync/test-device';

import { createNodeDatabaseService } from './node-database-service';
import { openTestDatabase } from './open-test-database';

describe('a database at schema version 1', () => {
  let database: LocalDatabase;

  beforeEach(async () => {
    const databaseService = createNodeDatabaseService();
    const connection = await databaseService.open(getDatabaseFileName('fixture'));
    await connection.execute(readFileSync(`${__dirname}/fixtures/schema-version-1.sql`, 'utf8'));
    await connection.close();
    database = await openTestDatabase({ databaseService, userId: 'fixture' });
  });

  test('keeps its rows', async () => {
    const rows = await database.read(async (queries) => ({
      clients: await queries.select().from(clients),
      jobs: await queries.select().from(jobs).orderBy(jobs.id),
      calculations: await queries.select().from(calculations),
      timeEntries: await queries.select().from(timeEntries).orderBy(timeEntries.startAt),
    }));

    expect(rows).toMatchObject({
      clients: [{ name: 'Sample Client', phone: '555 0101' }],
      jobs: [
        { name: 'Café deck', status: 'done', notes: "Client's joists: 36 1/2″", deletedAt: null },
        { name: 'Sample Job', deletedAt: '2026-03-02T16:00:00.000Z' },
      ],
      calculations: [{ kind: 'stairs', inputs: { totalRiseMm: 2700 }, results: { riserCount: 15 } }],
      timeEntries: [
        { minutes: 450, breakMinutes: 30, running: false },
        { startAt: '2026-03-02T15:30:00.000Z', running: true },
      ],
    });
  });

  test('keeps its cursor, conflict and failed entry', async () => {
    expect(await database.read(readSyncState)).toMatchObject({ cursor: 1772467200000001 });
    expect(await listConflicts(database)).toMatchObject([{ losingValues: { notes: 'Order screws' } }]);
    expect(await listFailedEntries(database)).toMatchObject([{ errorCode: 'body_too_large' }]);
  });

  test('has rows and outbox entries that the server accepts', async () => {
    const { api } = await createMemoryAccount();

    const status = await createSyncEngine({ database, api }).syncNow();

    expect(status).toMatchObject({ state: 'synced', pendingCount: 0, failedCount: 0 });
  });
});
