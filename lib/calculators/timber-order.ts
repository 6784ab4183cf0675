import { createFailure, createSuccess, type Result } from '@/lib/result';
import { sumBy } from '@/lib/sum-by';

import { type PackedBar, packBars } from './timber-packing/pack-bars';
import {
  checkCount,
  checkEach,
  checkInteger,
  checkItemLimit,
  checkLength,
  checkLengthOrZero,
  LENGTH_TOLERANCE_MM,
  type OutOfRangeError,
  type TooManyItemsError,
} from './validation';

export const MAX_STOCK_LENGTH_COUNT = 30;

export interface TimberPiece {
  name?: string;
  lengthMm: number;
  quantity: number;
}

export interface TimberInputs {
  pieces: TimberPiece[];
  /** The lengths on sale. Any number of each can be bought. */
  stockLengthsMm: number[];
  /** Lost between pieces, never at the ends of a length. */
  kerfMm: number;
  /** The section, which only labels the order. */
  thicknessMm?: number;
  widthMm?: number;
}

export interface TimberCut {
  pieceIndex: number;
  /** From the end of the stock length to the piece's near end. */
  startMm: number;
  lengthMm: number;
}

/** One way to cut a stock length, used `quantity` times. */
export interface TimberLayout {
  stockLengthMm: number;
  quantity: number;
  cuts: TimberCut[];
  /** What remains after the last cut and its kerf. */
  offcutMm: number;
}

export interface TimberValue {
  /** What to buy, longest first. */
  order: { stockLengthMm: number; quantity: number }[];
  layouts: TimberLayout[];
  stockCount: number;
  totalStockMm: number;
  pieceCount: number;
  /** Offcuts and kerf, as a share of what is bought. */
  wastePercent: number;
}

export type TimberError =
  | OutOfRangeError
  | TooManyItemsError
  | { code: 'piece_too_long'; field: string; pieceIndex: number; longestStockMm: number };

function checkInputs(inputs: TimberInputs): TimberError | undefined {
  const { pieces, stockLengthsMm, thicknessMm, widthMm } = inputs;
  const longestStockMm = stockLengthsMm.reduce((longest, next) => Math.max(longest, next), 0);
  return (
    checkCount('pieces', pieces.length) ??
    checkEach(
      pieces,
      ({ lengthMm, quantity }, index) =>
        checkLength(`pieces.${index}.lengthMm`, lengthMm) ?? checkCount(`pieces.${index}.quantity`, quantity),
    ) ??
    checkItemLimit(
      sumBy(pieces, ({ quantity }) => quantity),
      'pieces',
    ) ??
    checkInteger('stockLengthsMm', stockLengthsMm.length, 1, MAX_STOCK_LENGTH_COUNT) ??
    checkEach(stockLengthsMm, (lengthMm, index) => checkLength(`stockLengthsMm.${index}`, lengthMm)) ??
    checkLengthOrZero('kerfMm', inputs.kerfMm) ??
    (thicknessMm === undefined ? undefined : checkLength('thicknessMm', thicknessMm)) ??
    (widthMm === undefined ? undefined : checkLength('widthMm', widthMm)) ??
    checkEach(pieces, ({ lengthMm }, pieceIndex): TimberError | undefined => {
      if (lengthMm <= longestStockMm + LENGTH_TOLERANCE_MM) return undefined;
      const field = `pieces.${pieceIndex}.lengthMm`;
      return { code: 'piece_too_long', field, pieceIndex, longestStockMm };
    })
  );
}

function createLayout({ stockLengthMm, pieces }: PackedBar, kerfMm: number): TimberLayout {
  let startMm = 0;
  const cuts: TimberCut[] = [];
  for (const { pieceIndex, lengthMm } of pieces) {
    cuts.push({ pieceIndex, startMm, lengthMm });
    startMm += lengthMm + kerfMm;
  }
  return { stockLengthMm, quantity: 1, cuts, offcutMm: Math.max(0, stockLengthMm - startMm) };
}

/** Merges bars that are cut alike, longest stock first. */
function listLayouts(bars: PackedBar[], kerfMm: number): TimberLayout[] {
  const layouts = new Map<string, TimberLayout>();
  for (const bar of bars) {
    const key = bar.pieces.map(({ pieceIndex }) => pieceIndex).join();
    const layout = layouts.get(key);
    if (layout) layout.quantity += 1;
    else layouts.set(key, createLayout(bar, kerfMm));
  }
  return [...layouts.values()].sort((first, second) => second.stockLengthMm - first.stockLengthMm);
}

function listOrder(layouts: TimberLayout[]): TimberValue['order'] {
  const quantities = new Map<number, number>();
  for (const { stockLengthMm, quantity } of layouts) {
    quantities.set(stockLengthMm, (quantities.get(stockLengthMm) ?? 0) + quantity);
  }
  return [...quantities].map(([stockLengthMm, quantity]) => ({ stockLengthMm, quantity }));
}

/** Fits the pieces into stock lengths, buying as little total length as a bounded search finds. */
export function calculateTimberOrder(inputs: TimberInputs): Result<TimberValue, TimberError> {
  const error = checkInputs(inputs);
  if (error) return createFailure(error);

  const bars = packBars(inputs.pieces, inputs.stockLengthsMm, inputs.kerfMm);
  const layouts = listLayouts(bars, inputs.kerfMm);
  const totalStockMm = sumBy(bars, ({ stockLengthMm }) => stockLengthMm);
  const totalPieceMm = sumBy(inputs.pieces, ({ lengthMm, quantity }) => lengthMm * quantity);
  return createSuccess({
    order: listOrder(layouts),
    layouts,
    stockCount: bars.length,
    totalStockMm,
    pieceCount: sumBy(inputs.pieces, ({ quantity }) => quantity),
    wastePercent: Math.max(0, 100 * (1 - totalPieceMm / totalStockMm)),
  });
}
