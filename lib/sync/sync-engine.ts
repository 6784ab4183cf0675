import type { ApiClient } from '@/lib/api/api-client';
import type { DatabaseChange, LocalDatabase } from '@/lib/database/local-database';

import { BatchSize } from './batch-size';
import { openEventStream } from './event-stream';
import { RetryTimer, SYSTEM_SCHEDULER, type Scheduler } from './retry-timer';
import { runSyncCycle, type SyncFailure } from './sync-cycle';
import { createSyncStatusStore, readSyncProgress, type SyncStatus } from './sync-status';

export type { SyncStatus };

const MAX_PUSH_SIZE = 500;
const MAX_PULL_SIZE = 2_000;

export interface SyncEngineOptions {
  /** Its clock is the engine's clock. */
  database: LocalDatabase;
  /** A client with the token of the account that owns `database`. */
  api: Pick<ApiClient, 'pushMutations' | 'pullRows' | 'streamSyncEvents'>;
  /** The server refused the token. The engine has stopped, and has erased nothing. */
  onUnauthorized?: () => void;
  scheduler?: Scheduler;
}

/** Moves one account's rows between SQLite and the server, one push and pull at a time. */
export interface SyncEngine {
  /** Syncs now, and from then on after each local write, server event and retry delay. */
  start(): void;
  /** Aborts the request in flight. Await it before closing the database or deleting the account. */
  stop(): Promise<void>;
  /** Syncs soon, if started and online. Call it when the app comes to the foreground. */
  requestSync(): void;
  /** Runs a sync that begins after this call, even if stopped or offline. Never rejects. */
  syncNow(): Promise<SyncStatus>;
  /** Reports the device's connectivity. Reconnection resets the backoff and syncs. */
  setOnline(isOnline: boolean): void;
  /** Returns the same object until the status changes, as `useSyncExternalStore` requires. */
  getStatus(): SyncStatus;
  subscribe(listener: (status: SyncStatus) => void): () => void;
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { database, api, scheduler = SYSTEM_SCHEDULER } = options;
  const status = createSyncStatusStore();
  const retryTimer = new RetryTimer(scheduler);
  const sizes = { pushSize: new BatchSize(MAX_PUSH_SIZE), pullSize: new BatchSize(MAX_PULL_SIZE) };
  let abortController = new AbortController();
  let unsubscribeFromDatabase: (() => void) | null = null;
  let closeEventStream: (() => void) | null = null;
  let lastCycle: Promise<void> = Promise.resolve();
  let isCycleQueued = false;
  let isRateLimited = false;

  /** True while triggers start a sync: between `start` and `stop`, and online. */
  function isActive(): boolean {
    return unsubscribeFromDatabase !== null && status.getState().isOnline;
  }

  /** Calls that arrive during a cycle share one further cycle. */
  function queueCycle(): Promise<void> {
    if (!isCycleQueued) {
      isCycleQueued = true;
      const { signal } = abortController;
      lastCycle = lastCycle.then(() => (signal.aborted ? undefined : runCycle(signal)));
    }
    return lastCycle;
  }

  async function runCycle(signal: AbortSignal): Promise<void> {
    isCycleQueued = false;
    status.update({ isSyncing: true });
    const failure = await runSyncCycle({ database, api, signal, ...sizes });
    await refreshProgress();
    if (signal.aborted) return;
    status.update({ isSyncing: false, failure });
    handleOutcome(failure);
  }

  function handleOutcome(failure: SyncFailure | null): void {
    isRateLimited = false;
    if (!failure) {
      retryTimer.reset();
    } else if (failure.kind === 'unauthorized') {
      void stop();
      options.onUnauthorized?.();
    } else if (isActive()) {
      const retryAfterSeconds = (failure.kind === 'server' && failure.retryAfterSeconds) || 0;
      isRateLimited = retryAfterSeconds > 0;
      retryTimer.schedule(() => void queueCycle(), retryAfterSeconds * 1000);
    }
  }

  function refreshProgress(): Promise<void> {
    return database
      .read(readSyncProgress)
      .then(status.update, (cause: unknown) =>
        status.update({ failure: { kind: 'local', message: String(cause), cause } }),
      );
  }

  function requestSync(): void {
    if (isActive() && !isRateLimited) void queueCycle();
  }

  function handleDatabaseChange({ tables, hasNewMutations }: DatabaseChange): void {
    if (tables.includes('outbox')) void refreshProgress();
    if (hasNewMutations || tables.includes('sync_state')) requestSync();
  }

  /** Drops the socket and the backoff, and starts both afresh if the engine is active. */
  function resetConnection(): void {
    retryTimer.reset();
    isRateLimited = false;
    closeEventStream?.();
    closeEventStream = isActive() ? openEventStream(api, scheduler, requestSync) : null;
    requestSync();
  }

  function stop(): Promise<void> {
    unsubscribeFromDatabase?.();
    unsubscribeFromDatabase = null;
    resetConnection();
    abortController.abort();
    abortController = new AbortController();
    isCycleQueued = false;
    status.update({ isSyncing: false });
    return lastCycle;
  }

  return {
    start() {
      if (unsubscribeFromDatabase) return;
      unsubscribeFromDatabase = database.subscribe(handleDatabaseChange);
      void refreshProgress();
      resetConnection();
    },
    stop,
    requestSync,
    syncNow: () => queueCycle().then(status.getState),
    setOnline(isOnline) {
      if (isOnline === status.getState().isOnline) return;
      status.update({ isOnline });
      resetConnection();
    },
    getStatus: status.getState,
    subscribe: status.subscribe,
  };
}
