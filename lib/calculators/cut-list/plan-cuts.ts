import { type Axis, getCrossAxis, PREFERRED_MAX_STAGE_COUNT } from './cut-tree';
import { POSITION_KEYS, SIZE_KEYS, splitPlacements, TOLERANCE_MM } from './split-placements';
import type { Placement, Rectangle, SheetSettings } from './types';

export interface Cut {
  /** `trim` removes a factory edge, `size` brings one part to its final size, `split` is any other. */
  kind: 'trim' | 'split' | 'size';
  /** 0 for trim. Cuts of one stage are parallel, and perpendicular to those of the stage before. */
  stage: number;
  /** A vertical cut is measured from the left edge of `piece`, a horizontal one from its top edge. */
  direction: 'vertical' | 'horizontal';
  /** The piece on the saw, in sheet coordinates. */
  piece: Rectangle;
  /** From the edge of `piece` to `line`. */
  distanceMm: number;
  /** The edge of the kerf that is measured to, in sheet coordinates. */
  line: { x1Mm: number; y1Mm: number; x2Mm: number; y2Mm: number };
  /** The side of `line` that the blade runs on. `after` is right or below, away from the measuring edge. */
  kerfSide: 'before' | 'after';
  /** The parts that are finished by this cut, as indexes into `placements`. */
  freedPlacementIndexes: number[];
}

export interface CutPlan {
  /** In sawing order: all the parallel cuts of a piece, then each of the strips that they made. */
  cuts: Cut[];
  /** Largest first, without kerf and edge trim. */
  offcuts: Rectangle[];
  /** The highest stage of a `split` cut. */
  stageCount: number;
}

interface PlanContext {
  kerfMm: number;
  placementIndexes: Map<Placement, number>;
  cuts: Cut[];
  offcuts: Rectangle[];
}

/**
 * Orders the edge-to-edge cuts that free one sheet's `placements`. Returns undefined when no such cuts
 * exist, which is never the case for a layout that was packed with the same `settings`.
 */
export function planCuts(settings: SheetSettings, placements: readonly Placement[]): CutPlan | undefined {
  const plans = [planFromAxis(settings, placements, 'y'), planFromAxis(settings, placements, 'x')];
  return plans.filter((plan) => plan !== undefined).sort(comparePlans)[0];
}

function comparePlans(left: CutPlan, right: CutPlan): number {
  const getExcessStageCount = (plan: CutPlan): number =>
    Math.max(0, plan.stageCount - PREFERRED_MAX_STAGE_COUNT);
  const getOffcutArea = ({ offcuts: [largest] }: CutPlan): number => (largest ? getArea(largest) : 0);
  return (
    getExcessStageCount(left) - getExcessStageCount(right) ||
    left.cuts.length - right.cuts.length ||
    getOffcutArea(right) - getOffcutArea(left) ||
    left.stageCount - right.stageCount
  );
}

function planFromAxis(
  { sheet, kerfMm, trimMm = 0 }: SheetSettings,
  placements: readonly Placement[],
  firstAxis: Axis,
): CutPlan | undefined {
  const placementIndexes = new Map(placements.map((placement, index) => [placement, index]));
  const context: PlanContext = { kerfMm, placementIndexes, cuts: [], offcuts: [] };
  const { cuts, offcuts } = context;
  let piece: Rectangle = { xMm: 0, yMm: 0, widthMm: sheet.widthMm, heightMm: sheet.heightMm };
  if (trimMm > 0) piece = trimEdges(cuts, trimEdges(cuts, piece, 'y', trimMm), 'x', trimMm);
  if (!cutPiece(context, piece, placements, firstAxis, 1, cuts[cuts.length - 1])) return undefined;
  offcuts.sort((left, right) => getArea(right) - getArea(left));
  const stageCount = cuts.reduce((max, cut) => (cut.kind === 'split' ? Math.max(max, cut.stage) : max), 0);
  return { cuts, offcuts, stageCount };
}

function trimEdges(cuts: Cut[], piece: Rectangle, axis: Axis, trimMm: number): Rectangle {
  const endMm = piece[SIZE_KEYS[axis]];
  cuts.push(createCut('trim', 0, piece, axis, trimMm, 'before'));
  cuts.push(createCut('trim', 0, cropPiece(piece, axis, trimMm, endMm), axis, endMm - trimMm, 'after'));
  return cropPiece(piece, axis, trimMm, endMm - trimMm);
}

/** Appends the cuts of `piece`, which `previousCut` produced. Returns false when it cannot be cut. */
function cutPiece(
  context: PlanContext,
  piece: Rectangle,
  placements: readonly Placement[],
  axis: Axis,
  stage: number,
  previousCut: Cut | undefined,
): boolean {
  const { kerfMm, cuts, offcuts } = context;
  const [firstPlacement] = placements;
  const isSinglePart = firstPlacement !== undefined && placements.length === 1;
  if (isSinglePart && hasSameBounds(piece, firstPlacement)) {
    previousCut?.freedPlacementIndexes.push(context.placementIndexes.get(firstPlacement)!);
    return true;
  }
  const strips = splitPlacements(placements, axis, kerfMm);
  // After the first stage the other axis has been tried, so one strip of several parts is a dead end.
  if (stage > 1 && strips.length === 1 && !isSinglePart) return false;

  const kind = isSinglePart ? 'size' : 'split';
  const pieceEndMm = piece[POSITION_KEYS[axis]] + piece[SIZE_KEYS[axis]];
  let remainderStartMm = piece[POSITION_KEYS[axis]];
  let lastCut = previousCut;
  const addCut = (positionMm: number, kerfSide: Cut['kerfSide']): void => {
    const remainder = cropPiece(piece, axis, remainderStartMm, pieceEndMm);
    lastCut = createCut(kind, stage, remainder, axis, positionMm, kerfSide);
    cuts.push(lastCut);
    remainderStartMm = kerfSide === 'after' ? positionMm + kerfMm : positionMm;
  };
  const addOffcut = (endMm: number): void => {
    if (endMm - remainderStartMm > TOLERANCE_MM)
      offcuts.push(cropPiece(piece, axis, remainderStartMm, endMm));
  };

  const stripCuts: (Cut | undefined)[] = [];
  for (const { startMm, endMm } of strips) {
    if (startMm < piece[POSITION_KEYS[axis]] - TOLERANCE_MM || endMm > pieceEndMm + TOLERANCE_MM)
      return false;
    if (startMm > remainderStartMm + TOLERANCE_MM) {
      addOffcut(startMm - kerfMm);
      addCut(startMm, 'before');
    }
    if (endMm < pieceEndMm - TOLERANCE_MM) addCut(endMm, 'after');
    else remainderStartMm = pieceEndMm;
    stripCuts.push(lastCut);
  }
  addOffcut(pieceEndMm);

  return strips.every((strip, index) => {
    const stripPiece = cropPiece(piece, axis, strip.startMm, strip.endMm);
    return cutPiece(context, stripPiece, strip.placements, getCrossAxis(axis), stage + 1, stripCuts[index]);
  });
}

function createCut(
  kind: Cut['kind'],
  stage: number,
  piece: Rectangle,
  axis: Axis,
  positionMm: number,
  kerfSide: Cut['kerfSide'],
): Cut {
  const { xMm, yMm, widthMm, heightMm } = cropPiece(piece, axis, positionMm, positionMm);
  return {
    kind,
    stage,
    direction: axis === 'x' ? 'vertical' : 'horizontal',
    piece,
    distanceMm: positionMm - piece[POSITION_KEYS[axis]],
    line: { x1Mm: xMm, y1Mm: yMm, x2Mm: xMm + widthMm, y2Mm: yMm + heightMm },
    kerfSide,
    freedPlacementIndexes: [],
  };
}

function cropPiece(piece: Rectangle, axis: Axis, startMm: number, endMm: number): Rectangle {
  return axis === 'x'
    ? { xMm: startMm, yMm: piece.yMm, widthMm: endMm - startMm, heightMm: piece.heightMm }
    : { xMm: piece.xMm, yMm: startMm, widthMm: piece.widthMm, heightMm: endMm - startMm };
}

function hasSameBounds(left: Rectangle, right: Rectangle): boolean {
  return (['xMm', 'yMm', 'widthMm', 'heightMm'] as const).every(
    (key) => Math.abs(left[key] - right[key]) <= 2 * TOLERANCE_MM,
  );
}

function getArea({ widthMm, heightMm }: Rectangle): number {
  return widthMm * heightMm;
}
