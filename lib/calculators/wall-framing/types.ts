import type { OutOfRangeError, TooManyItemsError } from '../validation';

export const LAYOUT_DIRECTIONS = ['left', 'right'] as const;
export const DOUBLE_STUD_MODES = ['none', 'ends', 'all'] as const;

export type LayoutDirection = (typeof LAYOUT_DIRECTIONS)[number];
export type DoubleStudMode = (typeof DOUBLE_STUD_MODES)[number];

export interface WallIntersection {
  /** From the left end to the joining wall's centre. */
  positionMm: number;
  /** The clear distance between its two studs; 0 when they touch. */
  widthMm: number;
}

/** A rough opening. It is a door when its height equals its head height. */
export interface WallOpening {
  /** From the left end to the opening's left side. */
  positionMm: number;
  widthMm: number;
  heightMm: number;
  /** From the floor to the underside of the lintel. */
  headHeightMm: number;
  lintelDepthMm: number;
}

export interface WallFrameInputs {
  lengthMm: number;
  /** Overall heights, plates included. The start is the left end. */
  startHeightMm: number;
  endHeightMm: number;
  studSpacingMm: number;
  /** The end that the tape hooks on. */
  layoutDirection: LayoutDirection;
  timberThicknessMm: number;
  topPlateCount: number;
  doubleStuds: DoubleStudMode;
  intersections: WallIntersection[];
  openings?: WallOpening[];
  noggingRowCount?: number;
}

/** Studs that run from the bottom plate to the top plate. */
export type StudRole = 'end_stud' | 'common_stud' | 'intersection_stud' | 'king_stud';

/** What stands at a mark. A `cripple` mark serves the cripples below and above an opening. */
export type MarkRole = StudRole | 'jack_stud' | 'cripple';

export type MemberRole =
  | StudRole
  | 'jack_stud'
  | 'lower_cripple'
  | 'upper_cripple'
  | 'bottom_plate'
  | 'top_plate'
  | 'lintel'
  | 'sill'
  | 'nogging';

/** Wall coordinates: x from the left end, y up from the floor. */
export interface WallPoint {
  xMm: number;
  yMm: number;
}

export interface WallMark {
  role: MarkRole;
  /** From the tape's end to the near edge, along the bottom plate. */
  markMm: number;
  /** The same edge, along the underside of the top plate. */
  topPlateMarkMm: number;
}

export interface WallStud extends WallMark {
  role: StudRole;
  shortPointMm: number;
  longPointMm: number;
}

export interface WallMember {
  role: MemberRole;
  /** Bottom left, bottom right, top right, top left. */
  outline: [WallPoint, WallPoint, WallPoint, WallPoint];
  /** The length to cut: the long point of a bevelled stud, or one edge of a plate. */
  lengthMm: number;
  /** Equals `lengthMm` unless the top is bevelled. */
  shortPointMm: number;
  /** The timber consumed. It exceeds `lengthMm` for a raked top plate, whose ends are cut plumb. */
  blankLengthMm: number;
  /** Only on a lintel, which is not cut from the framing timber. */
  lintelDepthMm?: number;
  /** Index into `marks`, on a vertical member. */
  markIndex?: number;
  /** Index into `studs`, on a full-height stud. */
  studIndex?: number;
}

export interface WallCutListEntry extends Pick<
  WallMember,
  'lengthMm' | 'shortPointMm' | 'blankLengthMm' | 'lintelDepthMm'
> {
  /** What the pieces are for, such as "Bottom plate / Top plate". */
  name: string;
  quantity: number;
  /** Indices into `members`. */
  memberIndices: number[];
}

/** A king stud did not fit, and the nearest stud stands `gapMm` away from the jack. */
export interface WallWarning {
  code: 'opening_needs_packing';
  openingIndex: number;
  gapMm: number;
}

export interface WallValue {
  /** Full-height studs, in tape order. */
  studs: WallStud[];
  /** Every stud, jack and cripple, in tape order. */
  marks: WallMark[];
  rakeAngleDegrees: number;
  topPlateLengthMm: number;
  /** From the floor to the centre of each row. */
  noggingHeightsMm: number[];
  members: WallMember[];
  /** Longest first. */
  cutList: WallCutListEntry[];
  warnings: WallWarning[];
}

export type OpeningError = { field: string; openingIndex: number } & (
  | { code: 'opening_outside_wall'; minimumPositionMm: number; maximumPositionMm: number }
  | { code: 'opening_too_wide'; maximumWidthMm: number }
  | { code: 'opening_too_tall'; maximumHeadHeightMm: number }
  | { code: 'opening_below_floor' }
  | { code: 'opening_sill_too_low'; minimumSillHeightMm: number }
  | { code: 'opening_overlaps_opening'; otherOpeningIndex: number }
  | { code: 'opening_overlaps_intersection'; intersectionIndex: number }
);

export type WallError =
  | OutOfRangeError
  | TooManyItemsError
  | OpeningError
  | { code: 'insufficient_wall_height'; field: string }
  | { code: 'spacing_too_small'; field: 'studSpacingMm' }
  | { code: 'intersection_outside_wall'; field: string; intersectionIndex: number };
