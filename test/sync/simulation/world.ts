import type { AxiosAdapter } from 'axios';

import type { FetchClip } from '@/lib/audio/clip-transfer';
import { createRandom, pickIndex } from '@/lib/calculators/cut-list/random';
import type { TestAccount } from '@/test/api/test-account';

import type { Ledger } from './ledger';

export interface SimulatedServer {
  url: string;
  adapter: AxiosAdapter;
  fetchClip: FetchClip;
}

export interface SimulatedAccount extends TestAccount {
  /** Starts every text written to the account. */
  label: string;
  ledger: Ledger;
}

const START_TIME = Date.parse('2026-03-02T07:00:00.000Z');

/** The seeded choices, the clock and the event log of one run. */
export class World {
  readonly events: string[] = [];
  private readonly getRandom: () => number;
  private time = START_TIME;
  private sequenceNumber = 0;

  constructor(seed: number) {
    this.getRandom = createRandom(seed);
  }

  getInteger(limit: number): number {
    return pickIndex(this.getRandom, limit);
  }

  isChosen(probability: number): boolean {
    return this.getRandom() < probability;
  }

  choose<Item>(items: readonly Item[]): Item | undefined {
    return items[this.getInteger(items.length)];
  }

  chooseWeighted<Key extends string>(weights: Record<Key, number>): Key {
    const entries = Object.entries<number>(weights);
    let remainder = this.getInteger(entries.reduce((total, [, weight]) => total + weight, 0));
    return entries.find(([, weight]) => (remainder -= weight) < 0)?.[0] as Key;
  }

  getUniqueNumber(): number {
    return ++this.sequenceNumber;
  }

  createId = (): string => `00000000-0000-4000-8000-${String(this.getUniqueNumber()).padStart(12, '0')}`;

  getNow = (): Date => new Date(this.time);

  /** Sometimes leaves the clock unchanged, which gives ties on `updatedAt`. */
  advanceClock(): void {
    this.time += this.getInteger(5) * 60_000;
  }
}
