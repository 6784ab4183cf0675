import { measureText } from '@/lib/diagram/text-metrics';
import { formatLengthValue } from '@/lib/units/format-length';
import { roundHalfUp } from '@/lib/units/format-number';
import { MM_PER_INCH, type UnitPreferences } from '@/lib/units/unit-preferences';

export const TAPE_FONT_SIZE = 15;

/** `heights` pairs a period, in ticks, with the share of the blade that such a tick covers. */
const TAPE_SCALES = {
  metric: {
    tickMm: 1,
    pointsPerTick: 8,
    ticksPerLabel: 10,
    heights: [
      [10, 0.48],
      [5, 0.34],
      [1, 0.2],
    ],
  },
  imperial: {
    tickMm: MM_PER_INCH / 16,
    pointsPerTick: 7.5,
    ticksPerLabel: 16,
    heights: [
      [16, 0.56],
      [8, 0.45],
      [4, 0.35],
      [2, 0.25],
      [1, 0.15],
    ],
  },
} as const;

export interface TapeLayout {
  /** Where the blade begins, if its hook is in view. Otherwise 0. */
  startX: number;
  ticks: { x: number; heightFraction: number }[];
  labels: { x: number; text: string }[];
}

/** Lays out `width` points of tape, centred on the tick that the displayed mark names. */
export function layoutTape(positionMm: number, units: UnitPreferences, width: number): TapeLayout {
  const { tickMm, pointsPerTick, ticksPerLabel, heights } = TAPE_SCALES[units.unitSystem];
  const ticksPerStep = units.unitSystem === 'metric' ? 1 : 16 / units.fractionDenominator;
  const exactIndex = positionMm / tickMm;
  // As in `formatLengthValue`, a length that the chosen fraction rounds to zero keeps its sixteenths.
  const centerIndex = roundHalfUp(exactIndex / ticksPerStep) * ticksPerStep || roundHalfUp(exactIndex);
  const halfCount = Math.floor(width / 2 / pointsPerTick);
  const getX = (index: number): number => width / 2 + (index - centerIndex) * pointsPerTick;

  const layout: TapeLayout = { startX: Math.max(0, getX(0)), ticks: [], labels: [] };
  for (let index = Math.max(0, centerIndex - halfCount); index <= centerIndex + halfCount; index++) {
    const x = getX(index);
    layout.ticks.push({ x, heightFraction: heights.find(([period]) => index % period === 0)?.[1] ?? 0 });
    if (index === 0 || index % ticksPerLabel !== 0) continue;
    const text = formatLengthValue(index * tickMm, units);
    const halfTextWidth = measureText(text, TAPE_FONT_SIZE) / 2;
    // A clipped label would read as another number.
    if (x > halfTextWidth && x < width - halfTextWidth) layout.labels.push({ x, text });
  }
  return layout;
}
