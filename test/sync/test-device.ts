import { createMemoryServer, type MemoryServer } from '@/dev/memory-server/memory-server';
import type { ApiClient } from '@/lib/api/api-client';
import type { LocalDatabase } from '@/lib/database/local-database';
import type { Job, OutboxEntry, RowValues } from '@/lib/database/rows';
import { jobs, outbox } from '@/lib/database/schema';
import {
  createSyncEngine,
  type SyncEngine,
  type SyncEngineOptions,
  type SyncStatus,
} from '@/lib/sync/sync-engine';
import { createMemoryApiClient } from '@/test/api/memory-transport';
import { signUpTestAccount } from '@/test/api/test-account';
import { openTestDatabase } from '@/test/database/open-test-database';
import { SAMPLE_JOB } from '@/test/database/sample-values';

export interface TestDevice {
  database: LocalDatabase;
  engine: SyncEngine;
  /** This device's copy of the client, whose methods a test may spy on. */
  api: ApiClient;
  /** Scheduled and not cancelled. They fire only when a test calls them. */
  timers: Set<{ fire(): void; delayMs: number }>;
  insertJob(values?: Partial<RowValues<'jobs'>>): Promise<Job>;
  updateJob(job: Job, changes: Partial<RowValues<'jobs'>>): Promise<Job>;
  listJobs(): Promise<Job[]>;
  listOutbox(): Promise<OutboxEntry[]>;
  /** Resolves at the next status change after which `isExpected` holds. */
  waitForStatus(isExpected: (status: SyncStatus) => boolean): Promise<void>;
}

export async function createMemoryAccount(): Promise<{ server: MemoryServer; api: ApiClient }> {
  const server = createMemoryServer();
  return { server, api: (await signUpTestAccount(createMemoryApiClient(server))).api };
}

export async function createTestDevice(
  accountApi: ApiClient,
  options: Partial<SyncEngineOptions> = {},
): Promise<TestDevice> {
  const api = { ...accountApi };
  const database = await openTestDatabase();
  const timers: TestDevice['timers'] = new Set();

  function setTimer(callback: () => void, delayMs: number): () => void {
    const timer = { delayMs, fire: (): unknown => timers.delete(timer) && callback() };
    timers.add(timer);
    return () => timers.delete(timer);
  }

  const engine = createSyncEngine({ database, api, scheduler: { setTimer, getRandom: () => 0 }, ...options });
  return {
    database,
    engine,
    api,
    timers,
    insertJob: (values) =>
      database.write((transaction) => transaction.insert('jobs', { ...SAMPLE_JOB, ...values })),
    updateJob: (job, changes) => database.write((transaction) => transaction.update('jobs', job, changes)),
    listJobs: () => database.read((queries) => queries.select().from(jobs)),
    listOutbox: () => database.read((queries) => queries.select().from(outbox).orderBy(outbox.id)),
    waitForStatus: (isExpected) =>
      new Promise((resolve) => {
        const unsubscribe = engine.subscribe((status) => {
          if (!isExpected(status)) return;
          unsubscribe();
          resolve();
        });
      }),
  };
}
