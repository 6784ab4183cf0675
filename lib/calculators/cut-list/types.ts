import type { OutOfRangeError, TooManyItemsError } from '../validation';

export interface Size {
  widthMm: number;
  heightMm: number;
}

/** The origin is the sheet's top-left corner; x runs along its width and y along its height. */
export interface Rectangle extends Size {
  xMm: number;
  yMm: number;
}

export interface CutListPart extends Size {
  name?: string;
  quantity: number;
  /** When false, the part's width stays parallel to the sheet's width. */
  canRotate: boolean;
}

export interface SheetSettings {
  sheet: Size;
  kerfMm: number;
  /** Removed from each of the four edges, the trim cut's kerf included. Defaults to 0. */
  trimMm?: number;
}

export interface CutListInput extends SheetSettings {
  parts: CutListPart[];
}

/** One copy of `parts[partIndex]`, with its size as placed. */
export interface Placement extends Rectangle {
  partIndex: number;
}

export interface SheetLayout {
  placements: Placement[];
}

export interface CutListValue {
  /** Fullest first. */
  sheets: SheetLayout[];
  /** The share of the sheets' area that is not parts: offcuts, kerf and trim. */
  wastePercent: number;
  /** No layout has fewer sheets than this. */
  sheetCountLowerBound: number;
}

export interface PartTooLargeError {
  code: 'part_too_large';
  /** `parts.<partIndex>` */
  field: string;
  partIndex: number;
  partName?: string;
  /** Allowing rotation, and changing nothing else, makes the part fit. */
  fitsIfRotated: boolean;
  /** Reducing `trimMm`, and changing nothing else, makes the part fit. */
  fitsWithLessTrim: boolean;
}

export type CutListError =
  OutOfRangeError | TooManyItemsError | PartTooLargeError | { code: 'no_parts'; field: 'parts' };
