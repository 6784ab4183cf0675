import { eq, sql } from 'drizzle-orm';

import { createNodeDatabaseService } from '@/test/database/node-database-service';
import { openTestDatabase } from '@/test/database/open-test-database';
import { SAMPLE_CLIENT, SAMPLE_JOB } from '@/test/database/sample-values';

import { deleteLocalDatabase, getDatabaseFileName, type LocalDatabase } from './local-database';
import { migrateDatabase, MIGRATION_SCRIPTS } from './migrate';
import { clients, jobs, outbox } from './schema';

const insertJob = (database: LocalDatabase, values = {}) =>
  database.write((transaction) => transaction.insert('jobs', { ...SAMPLE_JOB, ...values }));
const countRows = (database: LocalDatabase) =>
  database.read(async (queries) => ({
    jobs: await queries.$count(jobs),
    outbox: await queries.$count(outbox),
  }));

test('a join returns columns of the same name separately', async () => {
  const database = await openTestDatabase();
  const client = await database.write((transaction) => transaction.insert('clients', SAMPLE_CLIENT));
  await insertJob(database, { clientId: client.id });

  const row = await database.read((queries) =>
    queries
      .select({ jobName: jobs.name, clientName: clients.name })
      .from(jobs)
      .leftJoin(clients, eq(clients.id, jobs.clientId))
      .get(),
  );

  expect(row).toEqual({ jobName: 'Sample Job', clientName: 'Sample Client' });
});

test('a write that throws stores nothing and notifies nobody', async () => {
  const database = await openTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  const write = database.write(async (transaction) => {
    await transaction.insert('jobs', SAMPLE_JOB);
    throw new Error('aborted');
  });

  await expect(write).rejects.toThrow('aborted');
  expect(await countRows(database)).toEqual({ jobs: 0, outbox: 0 });
  expect(listener).not.toHaveBeenCalled();
});

test('a rollback does not undo a concurrent write', async () => {
  const database = await openTestDatabase();

  await Promise.allSettled([
    database.write(async (transaction) => {
      await transaction.insert('jobs', SAMPLE_JOB);
      throw new Error('aborted');
    }),
    insertJob(database),
  ]);

  expect(await countRows(database)).toEqual({ jobs: 1, outbox: 1 });
});

test('subscribers receive the changed tables once per commit', async () => {
  const database = await openTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await insertJob(database);

  expect(listener.mock.calls).toEqual([[{ tables: ['jobs', 'outbox'], hasNewMutations: true }]]);
});

test('a full disk gives disk_full and keeps earlier rows', async () => {
  const database = await openTestDatabase();
  await insertJob(database);
  await database.read((queries) => queries.all(sql`pragma max_page_count = 1`));

  await expect(insertJob(database, { notes: 'x'.repeat(10_000) })).rejects.toMatchObject({
    name: 'DatabaseError',
    reason: 'disk_full',
  });
  expect(await countRows(database)).toEqual({ jobs: 1, outbox: 1 });
});

test('close waits for a queued write and refuses a later one', async () => {
  const databaseService = createNodeDatabaseService();
  const database = await openTestDatabase({ databaseService });

  void insertJob(database);
  await database.close();

  await expect(insertJob(database)).rejects.toMatchObject({ reason: 'closed' });
  expect(await countRows(await openTestDatabase({ databaseService }))).toEqual({ jobs: 1, outbox: 1 });
});

describe('a file with one job', () => {
  async function createFile() {
    const databaseService = createNodeDatabaseService();
    const database = await openTestDatabase({ databaseService });
    await insertJob(database);
    await database.close();
    return databaseService;
  }

  test('is unchanged by a migration that fails midway', async () => {
    const databaseService = await createFile();
    const connection = await databaseService.open(getDatabaseFileName('test'));

    const migration = migrateDatabase(connection, [...MIGRATION_SCRIPTS, 'delete from jobs;', 'invalid;']);

    await expect(migration).rejects.toMatchObject({ reason: 'migration_failed' });
    expect(await countRows(await openTestDatabase({ databaseService }))).toEqual({ jobs: 1, outbox: 1 });
  });

  test('is refused after a newer app version migrated it', async () => {
    const databaseService = await createFile();
    const connection = await databaseService.open(getDatabaseFileName('test'));
    await migrateDatabase(connection, [...MIGRATION_SCRIPTS, 'create table photos (id text);']);

    await expect(openTestDatabase({ databaseService })).rejects.toMatchObject({ reason: 'newer_schema' });
  });

  test('is invisible to another user', async () => {
    const database = await openTestDatabase({ databaseService: await createFile(), userId: 'other' });

    expect(await countRows(database)).toEqual({ jobs: 0, outbox: 0 });
  });

  test('is empty after deleteLocalDatabase', async () => {
    const databaseService = await createFile();

    await deleteLocalDatabase(databaseService, 'test');

    expect(await countRows(await openTestDatabase({ databaseService }))).toEqual({ jobs: 0, outbox: 0 });
  });
});
