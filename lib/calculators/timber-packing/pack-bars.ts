import { createRandom, pickIndex, type Random } from '../cut-list/random';
import { LENGTH_TOLERANCE_MM } from '../validation';
import { type Demand, fillBar, type Pattern, type Search } from './fill-bar';

interface Piece {
  lengthMm: number;
  quantity: number;
}

export interface PackedBar {
  stockLengthMm: number;
  /** In cutting order, longest first. */
  pieces: { pieceIndex: number; lengthMm: number }[];
}

/** Search nodes for the first plan, shared between its distinct lengths, and for improving it. */
const FIRST_PLAN_NODE_BUDGET = 1500;
const IMPROVEMENT_NODE_BUDGET = 3000;
/** A short plan has few arrangements, so it gets a smaller budget. */
const IMPROVEMENT_NODES_PER_BAR = 250;
const REPACK_NODE_LIMIT = 30;
/** What one repack costs outside the search, in nodes. */
const REPACK_OVERHEAD_NODE_COUNT = 10;
const MAX_REPACKED_BAR_COUNT = 6;
/** How far a repack varies the value of a piece and the price of a stock length. */
const VALUE_VARIATION = 0.3;
const PRICE_VARIATION = 0.2;

function sumStockLengths(plan: Pattern[]): number {
  return plan.reduce((sum, { stock }) => sum + stock.lengthMm, 0);
}

function getOffcutMm({ stock, usedMm }: Pattern): number {
  return stock.capacityMm - usedMm;
}

/** Takes the pattern's pieces if they all remain. */
function takePieces({ demands }: Pattern): boolean {
  for (const demand of demands) demand.remainingCount--;
  if (demands.every(({ remainingCount }) => remainingCount >= 0)) return true;
  for (const demand of demands) demand.remainingCount++;
  return false;
}

/** Fills one bar after another until `demands` is empty, repeating each pattern while it can. */
function buildPlan(demands: Demand[], search: Search, nodeLimit: number): Pattern[] {
  const plan: Pattern[] = [];
  demands.sort((first, second) => second.lengthMm - first.lengthMm);
  while (demands.length > 0) {
    const pattern = fillBar(demands, search, nodeLimit);
    while (takePieces(pattern)) plan.push(pattern);
    for (const demand of pattern.demands) {
      const index = demand.remainingCount === 0 ? demands.indexOf(demand) : -1;
      if (index >= 0) demands.splice(index, 1);
    }
  }
  return plan;
}

/** Removes a few bars from `plan`, favouring those with long offcuts. */
function removeBars(plan: Pattern[], random: Random): Pattern[] {
  const barCount = Math.min(plan.length, 2 + pickIndex(random, MAX_REPACKED_BAR_COUNT - 1));
  const removed: Pattern[] = [];
  while (removed.length < barCount) {
    const [first, second] = [pickIndex(random, plan.length), pickIndex(random, plan.length)];
    const isFirstWorse = getOffcutMm(plan[first] as Pattern) > getOffcutMm(plan[second] as Pattern);
    removed.push(...plan.splice(isFirstWorse ? first : second, 1));
  }
  return removed;
}

/** Packs the pieces of `bars` again with varied values and prices, to find another arrangement. */
function repackBars(bars: Pattern[], search: Search, random: Random): Pattern[] {
  const demands: Demand[] = [];
  for (const bar of bars) {
    for (const demand of bar.demands) {
      if (demand.remainingCount++ > 0) continue;
      demand.value = demand.sizeMm * (1 + VALUE_VARIATION * random());
      demands.push(demand);
    }
  }
  for (const stock of search.stocks) stock.price = stock.lengthMm * (1 + PRICE_VARIATION * random());
  return buildPlan(demands, search, REPACK_NODE_LIMIT);
}

/**
 * The search drifts through plans of equal length, which scatters identical bars. So it returns the
 * first plan that it found with the least length and, for that length, the fewest bars.
 */
function improvePlan(plan: Pattern[], search: Search): Pattern[] {
  const random = createRandom(1);
  const lastNode =
    search.nodeCount + Math.min(IMPROVEMENT_NODE_BUDGET, IMPROVEMENT_NODES_PER_BAR * plan.length);
  let bestPlan = plan.slice();
  while (search.nodeCount < lastNode) {
    const removed = removeBars(plan, random);
    const repacked = repackBars(removed, search, random);
    const savingMm = sumStockLengths(removed) - sumStockLengths(repacked);
    plan.push(...(savingMm > -LENGTH_TOLERANCE_MM ? repacked : removed));
    if (savingMm > LENGTH_TOLERANCE_MM || plan.length < bestPlan.length) bestPlan = plan.slice();
    search.nodeCount += REPACK_OVERHEAD_NODE_COUNT;
  }
  return bestPlan;
}

function createDemands(pieces: Piece[], kerfMm: number): Demand[] {
  const demands = new Map<number, Demand>();
  pieces.forEach(({ lengthMm, quantity }, pieceIndex) => {
    const sizeMm = lengthMm + kerfMm;
    const demand = demands.get(lengthMm) ?? {
      lengthMm,
      sizeMm,
      value: sizeMm,
      remainingCount: 0,
      pieceIndices: [],
    };
    demand.remainingCount += quantity;
    for (let count = 0; count < quantity; count++) demand.pieceIndices.push(pieceIndex);
    demands.set(lengthMm, demand);
  });
  return [...demands.values()];
}

/**
 * Packs the pieces into stock lengths: a greedy plan first, then ruin and recreate, which repacks a
 * few bars at a time and keeps any result that buys no more. The seed and the node budget are
 * fixed, so the same inputs give the same plan on every device. Every piece must fit some stock.
 */
export function packBars(pieces: Piece[], stockLengthsMm: number[], kerfMm: number): PackedBar[] {
  const stocks = [...stockLengthsMm]
    .sort((first, second) => first - second)
    .map((lengthMm) => ({ lengthMm, price: lengthMm, capacityMm: lengthMm + kerfMm + LENGTH_TOLERANCE_MM }));
  const search = { stocks, nodeCount: 0 };
  const demands = createDemands(pieces, kerfMm);
  const plan = buildPlan(demands, search, FIRST_PLAN_NODE_BUDGET / demands.length);

  return improvePlan(plan, search).map((pattern) => ({
    stockLengthMm: pattern.stock.lengthMm,
    pieces: pattern.demands.map(({ lengthMm, pieceIndices }) => ({
      pieceIndex: pieceIndices.shift() as number,
      lengthMm,
    })),
  }));
}
