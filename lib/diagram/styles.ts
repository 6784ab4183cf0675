import { COLORS, type ColorSchemeName, type ThemeColors } from '@/constants/theme';

import type { PartStyle } from './drawing';
import type { PathStyle, ScenePath, SceneText, TextStyle } from './scene';
import { BASELINE_OFFSET, EXTRA_WORD_SPACING } from './text-metrics';

const LIGHT_MATERIALS = {
  cutFace: '#DDB06A',
  concreteTop: '#E8EDF3',
  concreteFront: '#CBD5E1',
  concreteSide: '#A8B5C7',
  masonry: '#B4BCC9',
  part0: '#DDD6FE',
  part1: '#BAE6FD',
  part2: '#FDE68A',
  part3: '#BBF7D0',
  part4: '#FECDD3',
  part5: '#FED7AA',
  part6: '#99F6E4',
  part7: '#F5D0FE',
};

const DARK_MATERIALS: typeof LIGHT_MATERIALS = {
  cutFace: '#5F4522',
  concreteTop: '#5E6D85',
  concreteFront: '#475569',
  concreteSide: '#334155',
  masonry: '#526077',
  part0: '#5B4BA8',
  part1: '#1B6490',
  part2: '#7D6214',
  part3: '#226B45',
  part4: '#96384F',
  part5: '#94501F',
  part6: '#17696B',
  part7: '#823C8F',
};

const PART_COLOR_COUNT = 8;

export type DiagramColors = ThemeColors & typeof LIGHT_MATERIALS & { accent: string };

/** SVG presentation attributes, named as react-native-svg props. */
export interface PathAttributes {
  d: string;
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth: number;
  strokeDasharray?: string;
  strokeLinecap: 'round';
  strokeLinejoin: 'round';
}

export interface TextAttributes {
  transform: string;
  fill: string;
  fontSize: number;
  wordSpacing: number;
  textAnchor: 'middle';
}

interface Paint {
  fill?: keyof DiagramColors;
  fillOpacity?: number;
  stroke?: keyof DiagramColors;
  strokeWidth?: number;
  strokeDasharray?: string;
}

export const GRID_SPACING = 14;

const PAINTS: Record<PathStyle, Paint> = {
  timber: { fill: 'timber', stroke: 'timberEdge' },
  cutFace: { fill: 'cutFace', stroke: 'timberEdge' },
  concreteTop: { fill: 'concreteTop', stroke: 'textSecondary' },
  concreteFront: { fill: 'concreteFront', stroke: 'textSecondary' },
  concreteSide: { fill: 'concreteSide', stroke: 'textSecondary' },
  masonry: { fill: 'masonry' },
  offcut: { fill: 'card', stroke: 'textMuted', strokeWidth: 0.75 },
  accent: { fill: 'accent', stroke: 'accent', strokeWidth: 1.5 },
  tint: { fill: 'accent', fillOpacity: 0.14, stroke: 'accent', strokeWidth: 1.5 },
  warning: { fill: 'error', fillOpacity: 0.18, stroke: 'error', strokeWidth: 1.5 },
  outline: { stroke: 'textSecondary', strokeWidth: 1.25 },
  guide: { stroke: 'textMuted', strokeDasharray: '4 4' },
  ground: { stroke: 'borderStrong', strokeWidth: 3 },
  invisible: {},
  part0: { fill: 'part0', stroke: 'textSecondary' },
  part1: { fill: 'part1', stroke: 'textSecondary' },
  part2: { fill: 'part2', stroke: 'textSecondary' },
  part3: { fill: 'part3', stroke: 'textSecondary' },
  part4: { fill: 'part4', stroke: 'textSecondary' },
  part5: { fill: 'part5', stroke: 'textSecondary' },
  part6: { fill: 'part6', stroke: 'textSecondary' },
  part7: { fill: 'part7', stroke: 'textSecondary' },
  // Dashes of almost no length with round caps are dots.
  grid: { stroke: 'borderStrong', strokeWidth: 1.2, strokeDasharray: `0.1 ${GRID_SPACING - 0.1}` },
  hatch: { stroke: 'borderStrong' },
  extension: { stroke: 'borderStrong', strokeWidth: 0.75 },
  dimension: { stroke: 'textMuted' },
  labelBackground: { fill: 'card' },
  highlightShape: { fill: 'accent', stroke: 'accent', strokeWidth: 2 },
  highlightLine: { stroke: 'accent', strokeWidth: 1.5 },
  pill: { fill: 'accent' },
};

const TEXT_COLORS: Record<TextStyle, keyof DiagramColors> = {
  annotation: 'textSecondary',
  shapeLabel: 'text',
  onAccent: 'textOnAccent',
};

/** `accent` is the tool's accent colour for `scheme`. */
export function getDiagramColors(scheme: ColorSchemeName, accent: string): DiagramColors {
  return { ...COLORS[scheme], ...(scheme === 'dark' ? DARK_MATERIALS : LIGHT_MATERIALS), accent };
}

/** The style of the part at `index`. It is also the key of that part's colour in `DiagramColors`. */
export function getPartStyle(index: number): PartStyle {
  return `part${index % PART_COLOR_COUNT}` as PartStyle;
}

export function resolvePath(
  { style, data, strokeScale = 1 }: ScenePath,
  colors: DiagramColors,
): PathAttributes {
  const { fill, fillOpacity, stroke, strokeWidth = 1, strokeDasharray } = PAINTS[style];
  return {
    d: data,
    fill: fill ? colors[fill] : 'none',
    fillOpacity,
    stroke: stroke && colors[stroke],
    strokeWidth: strokeWidth * strokeScale,
    strokeDasharray,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

export function resolveText(text: SceneText, colors: DiagramColors): TextAttributes {
  const { center, rotationDegrees, fontSize, style } = text;
  const translation = `translate(${center.x.toFixed(1)} ${center.y.toFixed(1)})`;
  const baselineShift = `translate(0 ${(fontSize * BASELINE_OFFSET).toFixed(1)})`;
  return {
    transform: `${translation} rotate(${rotationDegrees.toFixed(2)}) ${baselineShift}`,
    fill: colors[TEXT_COLORS[style]],
    fontSize,
    wordSpacing: fontSize * EXTRA_WORD_SPACING,
    textAnchor: 'middle',
  };
}
