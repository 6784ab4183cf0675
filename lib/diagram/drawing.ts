/** A position. In a `Drawing` it is in millimetres with y up; in a `Scene`, in points with y down. */
export interface Point {
  x: number;
  y: number;
}

export type Side = 'above' | 'below' | 'left' | 'right';

/** The palette repeats: use `getPartStyle(index)` from `./styles`. */
export type PartStyle = `part${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7}`;

/** What a shape represents. `./styles` maps it to colours. */
export type ShapeStyle =
  | 'timber'
  /** A darker timber: end grain, a ripped board, or a member that must stand out from its neighbours. */
  | 'cutFace'
  | 'concreteTop'
  | 'concreteFront'
  | 'concreteSide'
  /** Existing structure: a floor, a wall, a post. */
  | 'masonry'
  /** Hatched waste. */
  | 'offcut'
  /** Solid accent. */
  | 'accent'
  /** A pale accent fill with an accent edge. */
  | 'tint'
  | 'warning'
  /** A solid line with no fill. */
  | 'outline'
  /** A dashed line with no fill. */
  | 'guide'
  /** A thick, pale line. */
  | 'ground'
  /** Not painted. It still takes up space, carries `labels` and can be tapped. */
  | 'invisible'
  | PartStyle;

interface ShapeBase {
  style: ShapeStyle;
  /** Makes the shape tappable. Every shape whose id is highlighted fills with the accent. */
  id?: string;
  /**
   * Shapes are painted by ascending layer (default 0), then in the order that their styles first
   * appear. Shapes of one layer and style become one path, so they do not hide each other's edges.
   */
  layer?: number;
  /**
   * Alternatives for the text centred in the shape's bounding box, longest first; `\n` breaks a line.
   * The first that fits, level or rotated, is drawn: `['A Side\n720 × 560', 'A Side', 'A']`.
   */
  labels?: string[];
}

export type Shape = ShapeBase &
  (
    | { kind: 'rectangle'; x: number; y: number; width: number; height: number }
    | { kind: 'polygon'; points: Point[] }
    /** An open polyline, never filled. `traceArc` from `./geometry` gives the points of an arc. */
    | { kind: 'line'; points: Point[] }
    | { kind: 'ellipse'; center: Point; radiusX: number; radiusY: number }
  );

export interface Dimension {
  from: Point;
  to: Point;
  /** `above` and `below` span the horizontal distance; `left` and `right`, the vertical distance. */
  side: Side;
  text: string;
  /** Replaces `text` when `text` does not fit between the ticks. */
  shortText?: string;
  /** Usually the name of an input field. The dimension is highlighted with that field. */
  id?: string;
  /** The line runs parallel to `from`–`to`, offset towards `side`: for slopes and isometric edges. */
  isAligned?: boolean;
  /** The line sits next to `from` and `to`. By default it lies outside all the shapes. */
  isLocal?: boolean;
  /** A label that does not fit between the ticks is set level beside the line, not parallel to it. */
  hasLevelText?: boolean;
  /** The innermost row that the line may use, from 0. Lines that would collide stack outwards. */
  row?: number;
  /** Drawn only while its text fits between its ticks in its own row, so it may appear on zooming. */
  isOptional?: boolean;
}

/** The smaller angle at `vertex` between the directions to `from` and `to`. */
export interface AngleMark {
  vertex: Point;
  from: Point;
  to: Point;
  /** Without text, the mark is the square of a right angle. */
  text?: string;
  id?: string;
}

/** Level text on a short leader, such as a running mark. Notes that would collide are left out. */
export interface Note {
  at: Point;
  side: Side;
  text: string;
  id?: string;
}

/** An accent pill that points at `at`, drawn only while `id` is highlighted. */
export interface Callout {
  id: string;
  at: Point;
  text: string;
  /** The preferred side, `above` by default. */
  side?: Side;
}

/**
 * A scale drawing in millimetres with y up. Within each list of annotations, an earlier entry has
 * priority over a later one when there is no space for both.
 */
export interface Drawing {
  title: string;
  /** What a screen reader says in place of the drawing. */
  summary: string;
  shapes: Shape[];
  dimensions?: Dimension[];
  angles?: AngleMark[];
  notes?: Note[];
  callouts?: Callout[];
  /** One line in the top-right corner, such as "Sheet 1 of 3 · 2440 × 1220". */
  caption?: string;
  /** The height of a ground line that runs right across the view, behind the shapes. */
  groundY?: number;
}
