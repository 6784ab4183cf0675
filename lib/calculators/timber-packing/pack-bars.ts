import { LENGTH_TOLERANCE_MM } from '../validation';
import { type Demand, fillBar, type Pattern, type Stock, type WorkCounter } from './fill-bar';

interface Piece {
  lengthMm: number;
  quantity: number;
}

export interface PackedBar {
  stockLengthMm: number;
  /** In cutting order, longest first. */
  pieces: { pieceIndex: number; lengthMm: number }[];
}

const NODE_BUDGET = 6000;
const MAX_PASS_COUNT = 30;

function createDemands(pieces: Piece[], kerfMm: number): Demand[] {
  const quantities = new Map<number, number>();
  for (const { lengthMm, quantity } of pieces) {
    quantities.set(lengthMm, (quantities.get(lengthMm) ?? 0) + quantity);
  }
  return [...quantities]
    .map(([lengthMm, quantity]) => {
      const sizeMm = lengthMm + kerfMm;
      return { lengthMm, sizeMm, value: sizeMm, quantity, remainingCount: quantity };
    })
    .sort((first, second) => second.lengthMm - first.lengthMm);
}

function buildPlan(all: Demand[], stocks: Stock[], nodeLimit: number, work: WorkCounter): Pattern[] {
  const plan: Pattern[] = [];
  const demands = [...all];
  for (const demand of demands) demand.remainingCount = demand.quantity;
  while (demands.length > 0) {
    const pattern = fillBar(demands, stocks, nodeLimit, work);
    plan.push(pattern);
    for (const demand of pattern.demands) {
      if (--demand.remainingCount === 0) demands.splice(demands.indexOf(demand), 1);
    }
  }
  return plan;
}

export function packBars(pieces: Piece[], stockLengthsMm: number[], kerfMm: number): PackedBar[] {
  const stocks = [...stockLengthsMm]
    .sort((first, second) => first - second)
    .map((lengthMm) => ({ lengthMm, capacityMm: lengthMm + kerfMm + LENGTH_TOLERANCE_MM }));
  const demands = createDemands(pieces, kerfMm);
  const plan = buildPlan(demands, stocks, Math.max(8, NODE_BUDGET / MAX_PASS_COUNT), { nodeCount: 0 });
  const pieceIndices = new Map<number, number[]>(demands.map(({ lengthMm }) => [lengthMm, []]));
  pieces.forEach(({ lengthMm, quantity }, pieceIndex) => {
    pieceIndices.get(lengthMm)?.push(...Array<number>(quantity).fill(pieceIndex));
  });
  return plan.map((pattern) => ({
    stockLengthMm: pattern.stock.lengthMm,
    pieces: pattern.demands.map(({ lengthMm }) => ({
      pieceIndex: pieceIndices.get(lengthMm)?.shift() as number,
      lengthMm,
    })),
  }));
}
