import type { DeckInputs } from '@/lib/calculators/models/deck';

export function setBoardCount(
  { spanMm, boardWidthMm, hasEndGaps }: DeckInputs,
  boardCount: number,
): DeckInputs {
  return { mode: 'count', spanMm, boardWidthMm, hasEndGaps, boardCount };
}

export function setTargetGap(
  { spanMm, boardWidthMm, hasEndGaps }: DeckInputs,
  targetGapMm: number,
): DeckInputs {
  return { mode: 'gap', spanMm, boardWidthMm, hasEndGaps, targetGapMm };
}
