import { createStore } from 'zustand/vanilla';

import { hasErrorCode, type ApiFailure } from '@/lib/api/api-failure';
import type { LocalDatabase } from '@/lib/database/local-database';
import { RetryTimer, SYSTEM_SCHEDULER, type Scheduler } from '@/lib/sync/retry-timer';

import { readClipReferences, type ClipReferences } from './clip-references';
import type { ClipStore } from './clip-store';
import type { ClipTransfer } from './clip-transfer';

/** After this many 404s, about four minutes of backoff, a clip is requested only on a trigger. */
const MAX_NOT_FOUND_COUNT = 12;
/** The statuses that a retry of the same bytes would get again. */
const REJECTION_STATUSES = [400, 413, 415];

/** The clips that the server was last known to hold, for use offline. The queue never reads it. */
export interface UploadLog {
  listIds(): Promise<string[]>;
  saveIds(clipIds: string[]): Promise<void>;
}

/** Resolves to a failure if it needs a retry. */
type Transfer = () => Promise<ApiFailure | undefined>;

export interface ClipQueueOptions {
  database: LocalDatabase;
  clips: ClipStore;
  transfer: ClipTransfer;
  uploadLog: UploadLog;
  scheduler?: Scheduler;
}

export interface ClipQueueState {
  /** The clips that the server refused since the queue was created. They stay on the device. */
  rejectedIds: readonly string[];
  downloadCount: number;
}

/**
 * Uploads and downloads the clips of saved calculations, one at a time. The work is derived from the
 * rows, the files and the server's list on each pass, so neither a crash nor a server restore can lose
 * an entry.
 */
export class ClipQueue {
  readonly store = createStore<ClipQueueState>(() => ({ rejectedIds: [], downloadCount: 0 }));
  private readonly options: ClipQueueOptions;
  private readonly retryTimer: RetryTimer;
  private readonly abortController = new AbortController();
  private readonly notFoundCounts = new Map<string, number>();
  private serverIds = new Set<string>();
  private unsubscribeFromDatabase: (() => void) | undefined;
  private lastPass: Promise<void> = Promise.resolve();
  private isPassQueued = false;
  private isOnline = true;

  constructor(options: ClipQueueOptions) {
    this.options = options;
    this.retryTimer = new RetryTimer(options.scheduler ?? SYSTEM_SCHEDULER);
  }

  /** Transfers now, and from then on after each change to a calculation and each retry delay. */
  start(): void {
    this.unsubscribeFromDatabase = this.options.database.subscribe(({ tables }) => {
      if (tables.includes('calculations') || tables.includes('conflicts')) void this.transferClips();
    });
    void this.transferClips();
  }

  /** Aborts the transfer in flight. A stopped queue cannot be started again. */
  stop(): Promise<void> {
    this.unsubscribeFromDatabase?.();
    this.retryTimer.reset();
    this.abortController.abort();
    return this.lastPass;
  }

  /** Reconnection resets the backoff and transfers. */
  setOnline(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.retryTimer.reset();
    void this.transferClips();
  }

  /** Runs a pass that begins after this call. Calls that arrive during a pass share one. Never rejects. */
  transferClips(): Promise<void> {
    if (!this.isPassQueued) {
      this.isPassQueued = true;
      this.lastPass = this.lastPass.then(() => this.runPass());
    }
    return this.lastPass;
  }

  private get isActive(): boolean {
    return this.isOnline && !this.abortController.signal.aborted;
  }

  private async runPass(): Promise<void> {
    this.isPassQueued = false;
    if (!this.isActive) return;
    // A local error, such as a full disk, is retried like a network failure.
    const failures = await this.runTransfers().catch(() => undefined);
    if (!this.isActive) return;
    // The sync engine reports a refused token, and the next sign-in creates a new queue.
    if (failures?.length === 0 || failures?.some(({ kind }) => kind === 'unauthorized')) {
      return this.retryTimer.reset();
    }
    const retryAfterSeconds = (failures ?? []).map(
      (failure) => (failure.kind === 'server' && failure.retryAfterSeconds) || 0,
    );
    this.retryTimer.schedule(() => void this.transferClips(), Math.max(0, ...retryAfterSeconds) * 1000);
  }

  /** Returns the failures that need a retry. */
  private async runTransfers(): Promise<ApiFailure[]> {
    const references = await readClipReferences(this.options.database);
    if (references.allIds.size === 0) return [];
    const listing = await this.options.transfer.listClipIds(this.abortController.signal);
    if (!listing.ok) return [listing.error];
    await this.saveServerIds(listing.value);

    const failures: ApiFailure[] = [];
    for (const runTransfer of await this.listTransfers(references)) {
      if (!this.isActive) break;
      const failure = await runTransfer();
      if (!failure) continue;
      failures.push(failure);
      if (!isFailureOfOneClip(failure)) break;
    }
    return failures;
  }

  private async saveServerIds(clipIds: string[]): Promise<void> {
    this.serverIds = new Set(clipIds);
    // After `stop`, the account's data may be gone, and a write would recreate it.
    if (!this.abortController.signal.aborted) await this.options.uploadLog.saveIds(clipIds);
  }

  private async listTransfers({ allIds, liveIds }: ClipReferences): Promise<Transfer[]> {
    const storedIds = new Set(await this.options.clips.listIds());
    const skippedIds = new Set([...this.serverIds, ...this.store.getState().rejectedIds]);
    const uploadIds = [...allIds].filter((clipId) => storedIds.has(clipId) && !skippedIds.has(clipId));
    const downloadIds = [...liveIds].filter((clipId) => !storedIds.has(clipId));
    return [
      ...uploadIds.map((clipId) => () => this.uploadClip(clipId)),
      ...downloadIds.map((clipId) => () => this.downloadClip(clipId)),
    ];
  }

  private async uploadClip(clipId: string): Promise<ApiFailure | undefined> {
    const { clips, transfer } = this.options;
    const { signal } = this.abortController;
    const result = await transfer.uploadClip(clipId, await clips.readClip(clipId), signal);
    if (result.ok) {
      await this.saveServerIds([...this.serverIds, clipId]);
    } else if (result.error.kind === 'server' && REJECTION_STATUSES.includes(result.error.status)) {
      this.store.setState(({ rejectedIds }) => ({ rejectedIds: [...rejectedIds, clipId] }));
    } else {
      return result.error;
    }
  }

  private async downloadClip(clipId: string): Promise<ApiFailure | undefined> {
    const { clips, transfer } = this.options;
    const { signal } = this.abortController;
    const result = await transfer.downloadClip(clipId, signal);
    if (signal.aborted) return;
    if (result.ok) {
      await clips.writeClip(clipId, result.value);
      await this.saveServerIds([...this.serverIds, clipId]);
      this.store.setState(({ downloadCount }) => ({ downloadCount: downloadCount + 1 }));
      return;
    }
    if (!hasErrorCode(result.error, 'not_found')) return result.error;
    // A row usually reaches the server before its clips do.
    const notFoundCount = (this.notFoundCounts.get(clipId) ?? 0) + 1;
    this.notFoundCounts.set(clipId, notFoundCount);
    return notFoundCount < MAX_NOT_FOUND_COUNT ? result.error : undefined;
  }
}

/** True if the next clip may still succeed: a shorter one can finish where a long one timed out. */
function isFailureOfOneClip(failure: ApiFailure): boolean {
  return hasErrorCode(failure, 'not_found') || (failure.kind === 'unreachable' && failure.isTimeout === true);
}
