import type { Problem } from '../problem';
import type { Random } from '../random';

/** What every step of one search shares. */
export interface SearchContext {
  problem: Problem;
  random: Random;
  /** Counts one iteration. Returns false once `maxProgress` of the budget, from 0 to 1, is spent. */
  startIteration(maxProgress: number): boolean;
}
