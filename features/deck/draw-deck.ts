import { createSpanDimension } from '@/features/calculator/create-span-dimension';
import { listMarkNotes } from '@/features/calculator/list-mark-notes';
import type { DeckValue } from '@/lib/calculators/deck';
import { deckModel, type DeckInputs } from '@/lib/calculators/models/deck';
import type { Drawing, Note, Shape } from '@/lib/diagram/drawing';
import { getMarkId } from '@/lib/reports/marks-table';
import { formatEnteredLength } from '@/lib/units/format-entered-length';
import { formatLengthInput, formatLengthValue } from '@/lib/units/format-length';
import { formatCount } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

/** Shares of the span. Only the widths across the boards are inputs, so the rest is schematic. */
const BOARD_LENGTH = 0.24;
const JOIST = { bottoms: [0.035, 0.175], width: 0.03 };
const DETAIL = { left: 0.2, width: 0.5, bottom: 0.29, thickness: 0.05 };

/** Up to this many boards, the plan is as large as a detail would be. */
const MAX_BOARD_COUNT_WITHOUT_DETAIL = 4;

type Joint = Required<Pick<Drawing, 'shapes' | 'dimensions' | 'notes'>>;

interface JointTexts {
  width: string;
  gap: string;
}

function createGapNote(x: number, y: number, text: string): Note {
  return { id: 'targetGapMm', at: { x, y }, side: 'above', text: `Gap ${text}` };
}

function listPlanShapes({ spanMm, boardWidthMm }: DeckInputs, deck: DeckValue): Shape[] {
  const joists = JOIST.bottoms.map((bottom): Shape => ({
    kind: 'rectangle',
    style: 'masonry',
    x: 0,
    y: spanMm * bottom,
    width: spanMm,
    height: spanMm * JOIST.width,
  }));
  const boards = deck.marksMm.map((markMm, index): Shape => ({
    kind: 'rectangle',
    style: 'timber',
    id: getMarkId(index),
    x: markMm,
    y: 0,
    width: boardWidthMm,
    height: spanMm * BOARD_LENGTH,
  }));
  return [...joists, ...boards];
}

/** Labels the first gap and the last board on the plan itself, so that the two labels stay apart. */
function labelPlan({ spanMm, boardWidthMm }: DeckInputs, deck: DeckValue, texts: JointTexts): Joint {
  const from = { x: deck.marksMm.at(-1) ?? 0, y: spanMm * BOARD_LENGTH };
  const to = { x: from.x + boardWidthMm, y: from.y };
  return {
    shapes: [],
    dimensions: [{ id: 'boardWidthMm', side: 'above', from, to, text: texts.width }],
    notes: [createGapNote((deck.marksMm[0] ?? 0) + boardWidthMm + deck.gapMm / 2, to.y, texts.gap)],
  };
}

/** Draws two boards and their gap end on, enlarged, above the plan. */
function drawJointDetail({ spanMm, boardWidthMm }: DeckInputs, deck: DeckValue, texts: JointTexts): Joint {
  const left = spanMm * DETAIL.left;
  const right = left + spanMm * DETAIL.width;
  const width = ((right - left) * boardWidthMm) / (2 * boardWidthMm + deck.gapMm);
  const y = spanMm * DETAIL.bottom;
  const height = spanMm * DETAIL.thickness;
  return {
    shapes: [left, right - width].map((x) => ({ kind: 'rectangle', style: 'cutFace', x, y, width, height })),
    dimensions: [],
    notes: [
      createGapNote((left + right) / 2, y + height, texts.gap),
      { id: 'boardWidthMm', at: { x: right, y: y + height / 2 }, side: 'right', text: `${texts.width} wide` },
    ],
  };
}

export function drawDeck(inputs: DeckInputs, deck: DeckValue, units: UnitPreferences): Drawing {
  const { spanMm } = inputs;
  const drawJoint = deck.boardCount > MAX_BOARD_COUNT_WITHOUT_DETAIL ? drawJointDetail : labelPlan;
  const joint = drawJoint(inputs, deck, {
    width: formatLengthInput(inputs.boardWidthMm, units),
    gap: formatLengthValue(deck.gapMm, { ...units, precision: 'fine' }),
  });
  const centre = { x: spanMm / 2, y: (spanMm * BOARD_LENGTH) / 2 };
  return {
    title: 'Deck plan',
    summary: `A deck of ${deckModel.formatSummary(inputs, deck, units)}, over ${formatEnteredLength(spanMm, units)}.`,
    shapes: [...listPlanShapes(inputs, deck), ...joint.shapes],
    dimensions: [createSpanDimension('spanMm', spanMm, units), ...joint.dimensions],
    notes: [...joint.notes, ...listMarkNotes(deck.marksMm, units)],
    callouts: [{ id: 'boardCount', at: centre, text: formatCount(deck.boardCount, 'board') }],
  };
}
