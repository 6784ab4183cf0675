export interface Scheduler {
  /** Calls `callback` once after `delayMs`. Returns the function that cancels the call. */
  setTimer(callback: () => void, delayMs: number): () => void;
  /** Returns a number in [0, 1). */
  getRandom(): number;
}

export const SYSTEM_SCHEDULER: Scheduler = {
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  getRandom: Math.random,
};

const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter: each delay is 50% to 100% of 1 s, 2 s, 4 s and so on up to 30 s. */
export class RetryTimer {
  private readonly scheduler: Scheduler;
  private failureCount = 0;
  private cancelTimer: (() => void) | null = null;

  constructor(scheduler: Scheduler) {
    this.scheduler = scheduler;
  }

  /** Replaces the scheduled retry, if there is one. */
  schedule(retry: () => void, minimumDelayMs = 0): void {
    const ceilingMs = Math.min(FIRST_DELAY_MS * 2 ** this.failureCount, MAX_DELAY_MS);
    const delayMs = (ceilingMs * (1 + this.scheduler.getRandom())) / 2;
    this.failureCount += 1;
    this.cancelTimer?.();
    this.cancelTimer = this.scheduler.setTimer(retry, Math.max(delayMs, minimumDelayMs));
  }

  /** Cancels the scheduled retry and returns to the first delay. */
  reset(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.failureCount = 0;
  }
}
