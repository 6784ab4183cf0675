import { router } from 'expo-router';
import { create } from 'zustand';

import type { TimberInputs, TimberPiece } from '@/lib/calculators/timber-order';

/** Pieces that another calculator hands to the timber order. */
export interface TimberRequest extends Pick<TimberInputs, 'thicknessMm' | 'widthMm'> {
  /** Pieces that can be joined are split to `longestStockMm`. */
  listPieces: (longestStockMm: number) => TimberPiece[];
}

/** Holds the pieces, which are too many for a route parameter. */
export const useTimberRequestStore = create<{ request: TimberRequest | undefined }>(() => ({
  request: undefined,
}));

export function openTimberOrder(request: TimberRequest): void {
  useTimberRequestStore.setState({ request });
  router.push({ pathname: '/tools/timber', params: { source: 'request' } });
}
