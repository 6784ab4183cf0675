import type { CutListInput } from './types';

/** This grid holds 0.01 mm and 1/64 inch exactly, so fit tests need no tolerance. */
const UNITS_PER_MM = 1600;

/** One copy of a part. Its size is in grid units and includes one kerf. */
export interface Piece {
  /** Position in `Problem.pieces`. */
  index: number;
  partIndex: number;
  width: number;
  height: number;
  area: number;
  canRotate: boolean;
}

/**
 * A cut list in integer grid units. One kerf is added to every piece and to the trimmed sheet, which
 * reserves kerf between parts and none at the edges, so packing can ignore it.
 */
export interface Problem {
  sheetWidth: number;
  sheetHeight: number;
  sheetArea: number;
  pieces: Piece[];
  /** A free rectangle with a shorter side or a smaller area holds no piece. */
  minPieceSide: number;
  minPieceArea: number;
}

export function convertToGridUnits(lengthMm: number): number {
  return Math.round(lengthMm * UNITS_PER_MM);
}

export function convertToMillimetres(length: number): number {
  return length / UNITS_PER_MM;
}

export function createProblem({ sheet, kerfMm, trimMm = 0, parts }: CutListInput): Problem {
  const kerf = convertToGridUnits(kerfMm);
  const sheetWidth = convertToGridUnits(sheet.widthMm) - 2 * convertToGridUnits(trimMm) + kerf;
  const sheetHeight = convertToGridUnits(sheet.heightMm) - 2 * convertToGridUnits(trimMm) + kerf;
  const pieces: Piece[] = [];
  let minPieceSide = Infinity;
  let minPieceArea = Infinity;
  parts.forEach((part, partIndex) => {
    const width = convertToGridUnits(part.widthMm) + kerf;
    const height = convertToGridUnits(part.heightMm) + kerf;
    const area = width * height;
    const canRotate = part.canRotate && width !== height;
    minPieceSide = Math.min(minPieceSide, width, height);
    minPieceArea = Math.min(minPieceArea, area);
    for (let copyIndex = 0; copyIndex < part.quantity; copyIndex++) {
      pieces.push({ index: pieces.length, partIndex, width, height, area, canRotate });
    }
  });
  return { sheetWidth, sheetHeight, sheetArea: sheetWidth * sheetHeight, pieces, minPieceSide, minPieceArea };
}
