/** Pieces of one length that are still to be cut. */
export interface Demand {
  lengthMm: number;
  /** The length and one kerf. A bar's capacity also gains one kerf, since its last piece needs none. */
  sizeMm: number;
  /** The search's priority for placing one piece; approximately its size. */
  value: number;
  remainingCount: number;
  /** The input row of each piece. */
  pieceIndices: number[];
}

export interface Stock {
  lengthMm: number;
  capacityMm: number;
  /** What the search pays for one; about its length. */
  price: number;
}

export interface Pattern {
  stock: Stock;
  /** One entry for each piece, longest first. */
  demands: Demand[];
  usedMm: number;
}

export interface Search {
  /** Shortest first. */
  stocks: Stock[];
  /** Counting nodes bounds the time without reading a clock. */
  nodeCount: number;
}

/** The index of the first demand from `startIndex` that fits. Demands are sorted longest first. */
function findFirstFit(demands: Demand[], startIndex: number, spaceMm: number): number {
  let low = startIndex;
  let high = demands.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((demands[middle] as Demand).sizeMm > spaceMm) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Searches, depth first, for the bar with the most value for its price that holds the
 * longest remaining piece. The first descent always finishes;
 * backtracking stops after `nodeLimit` nodes.
 */
export function fillBar(demands: Demand[], search: Search, nodeLimit: number): Pattern {
  const { stocks } = search;
  const longestStock = stocks[stocks.length - 1] as Stock;
  const lastNode = search.nodeCount + nodeLimit;
  const chosen: Demand[] = [];
  let best: Pattern = { stock: longestStock, demands: [], usedMm: 0 };
  let bestScore = 0;

  function addPiece(index: number, usedMm: number, value: number, stockIndex: number): void {
    const demand = demands[index] as Demand;
    const nextUsedMm = usedMm + demand.sizeMm;
    const nextValue = value + demand.value;
    let stock = stocks[stockIndex] as Stock;
    while (stock.capacityMm < nextUsedMm && stock !== longestStock) {
      stock = stocks[++stockIndex] as Stock;
    }
    search.nodeCount++;
    chosen.push(demand);
    demand.remainingCount--;
    if (nextValue / stock.price >= bestScore) {
      bestScore = nextValue / stock.price;
      best = { stock, demands: chosen.slice(), usedMm: nextUsedMm };
    }
    const startIndex = demand.remainingCount > 0 ? index : index + 1;
    let nextIndex = findFirstFit(demands, startIndex, longestStock.capacityMm - nextUsedMm);
    while (nextIndex < demands.length) {
      addPiece(nextIndex++, nextUsedMm, nextValue, stockIndex);
      if (search.nodeCount >= lastNode) break;
    }
    demand.remainingCount++;
    chosen.pop();
  }

  addPiece(0, 0, 0, 0);
  return best;
}
