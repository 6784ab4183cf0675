import type { Point, ShapeStyle } from './drawing';

export type PathStyle =
  | ShapeStyle
  | 'grid'
  | 'hatch'
  | 'extension'
  | 'dimension'
  | 'labelBackground'
  | 'highlightShape'
  | 'highlightLine'
  | 'pill';

export type TextStyle = 'annotation' | 'shapeLabel' | 'onAccent';

export interface ScenePath {
  style: PathStyle;
  /** SVG path data. */
  data: string;
  /** Multiplies the style's stroke width, so that edges do not swallow thin shapes. */
  strokeScale?: number;
}

export interface SceneText {
  text: string;
  style: TextStyle;
  center: Point;
  /** Clockwise, from -90 to 90. */
  rotationDegrees: number;
  fontSize: number;
}

/** The outline of a shape or label that has an id. */
export interface SceneTarget {
  id: string;
  points: Point[];
  isClosed: boolean;
}

/** A laid-out drawing in points with y down. Paths are painted in order, then texts. */
export interface Scene {
  width: number;
  height: number;
  title: string;
  summary: string;
  pointsPerMm: number;
  paths: ScenePath[];
  texts: SceneText[];
  targets: SceneTarget[];
}

/** Maps a position in the fitted scene to `position * zoom + (x, y)`. */
export interface ViewTransform {
  zoom: number;
  x: number;
  y: number;
}

export const FITTED_VIEW: ViewTransform = { zoom: 1, x: 0, y: 0 };
