import { floorWithTolerance, LENGTH_TOLERANCE_MM } from '../validation';
import type { MarkRole, WallOpening, WallWarning } from './types';
import { getOpeningInterval, hasOverlap, type Wall } from './wall-geometry';

/** A position along the wall that holds a vertical member. Every one is as wide as the timber. */
export interface StudPosition {
  role: MarkRole;
  leftMm: number;
  /** The opening that a jack or a cripple belongs to. */
  opening?: WallOpening;
}

/** The index at which `leftMm` keeps `positions` sorted from left to right. */
function findInsertionIndex(positions: StudPosition[], leftMm: number): number {
  let low = 0;
  let high = positions.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((positions[middle]?.leftMm ?? Infinity) < leftMm) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Adds a stud to the sorted `positions`. A stud that overlaps an earlier one is dropped if its
 * centre is inside that stud; otherwise it slides until they touch, and is dropped if it still
 * does not fit.
 */
function placeStud(wall: Wall, positions: StudPosition[], stud: StudPosition): void {
  const thicknessMm = wall.timberThicknessMm;
  const index = findInsertionIndex(positions, stud.leftMm);
  const minimumLeftMm = (positions[index - 1]?.leftMm ?? -thicknessMm) + thicknessMm;
  const maximumLeftMm = (positions[index]?.leftMm ?? wall.lengthMm) - thicknessMm;
  if (minimumLeftMm > maximumLeftMm + LENGTH_TOLERANCE_MM) return;
  const leftMm = Math.min(Math.max(stud.leftMm, minimumLeftMm), maximumLeftMm);
  const isCentreInside = Math.abs(leftMm - stud.leftMm) > thicknessMm / 2 + LENGTH_TOLERANCE_MM;
  if (!isCentreInside) positions.splice(index, 0, { ...stud, leftMm });
}

/** Converts a stud's left edge to its mark from the tape's end, or back: it is its own inverse. */
export function convertTapePosition(wall: Wall, edgeMm: number): number {
  if (wall.layoutDirection === 'left') return edgeMm;
  return Math.max(0, wall.lengthMm - wall.timberThicknessMm - edgeMm);
}

function listEndStuds(wall: Wall): StudPosition[] {
  const thicknessMm = wall.timberThicknessMm;
  const lastMarkMm = wall.lengthMm - thicknessMm;
  const marksMm = [0, lastMarkMm];
  if (wall.doubleStuds !== 'none') marksMm.push(thicknessMm, lastMarkMm - thicknessMm);
  return marksMm.map((markMm) => ({ role: 'end_stud', leftMm: convertTapePosition(wall, markMm) }));
}

/** Every jack comes before any king stud, since a jack fixes the opening's width. */
function listOpeningStuds(wall: Wall): StudPosition[] {
  const thicknessMm = wall.timberThicknessMm;
  const jacks = wall.openings.flatMap((opening): StudPosition[] => [
    { role: 'jack_stud', leftMm: opening.positionMm - thicknessMm, opening },
    { role: 'jack_stud', leftMm: opening.positionMm + opening.widthMm, opening },
  ]);
  const kings = wall.openings.flatMap((opening): StudPosition[] => [
    { role: 'king_stud', leftMm: opening.positionMm - 2 * thicknessMm },
    { role: 'king_stud', leftMm: opening.positionMm + opening.widthMm + thicknessMm },
  ]);
  return [...jacks, ...kings];
}

function listIntersectionStuds(wall: Wall): StudPosition[] {
  return wall.intersections.flatMap(({ positionMm, widthMm }): StudPosition[] => [
    { role: 'intersection_stud', leftMm: positionMm - widthMm / 2 - wall.timberThicknessMm },
    { role: 'intersection_stud', leftMm: positionMm + widthMm / 2 },
  ]);
}

/** A common stud whose centre falls in an opening becomes that opening's cripples. */
function createCommonStud(wall: Wall, markMm: number): StudPosition {
  const leftMm = convertTapePosition(wall, markMm);
  const centreMm = leftMm + wall.timberThicknessMm / 2;
  // The margin covers a centre exactly on a jack's inner face, which slides into the opening.
  const opening = wall.openings.find((candidate) =>
    hasOverlap(getOpeningInterval(candidate, wall.timberThicknessMm / 2), {
      startMm: centreMm,
      endMm: centreMm,
    }),
  );
  return opening ? { role: 'cripple', leftMm, opening } : { role: 'common_stud', leftMm };
}

function listCommonStuds(wall: Wall): StudPosition[] {
  const thicknessMm = wall.timberThicknessMm;
  const offsetsMm = wall.doubleStuds === 'all' ? [-thicknessMm, 0] : [-thicknessMm / 2];
  const centreCount = floorWithTolerance(wall.lengthMm / wall.studSpacingMm);
  const studs: StudPosition[] = [];
  for (let index = 1; index <= centreCount; index++) {
    for (const offsetMm of offsetsMm) {
      studs.push(createCommonStud(wall, index * wall.studSpacingMm + offsetMm));
    }
  }
  return studs;
}

/** Places every vertical member, and returns the positions from left to right. */
export function layOutStuds(wall: Wall): StudPosition[] {
  const positions: StudPosition[] = [];
  const candidates = [
    ...listEndStuds(wall),
    ...listOpeningStuds(wall),
    ...listIntersectionStuds(wall),
    ...listCommonStuds(wall),
  ];
  for (const candidate of candidates) placeStud(wall, positions, candidate);
  return positions;
}

/** Finds jacks whose king stud was dropped, leaving a gap to the stud that serves in its place. */
export function listPackingWarnings(wall: Wall, positions: StudPosition[]): WallWarning[] {
  return positions.flatMap(({ role, leftMm, opening }, index): WallWarning[] => {
    if (role !== 'jack_stud' || !opening) return [];
    const outerStud = positions[leftMm < opening.positionMm ? index - 1 : index + 1];
    const gapMm = outerStud ? Math.abs(outerStud.leftMm - leftMm) - wall.timberThicknessMm : 0;
    if (gapMm <= LENGTH_TOLERANCE_MM) return [];
    return [{ code: 'opening_needs_packing', openingIndex: wall.openings.indexOf(opening), gapMm }];
  });
}
