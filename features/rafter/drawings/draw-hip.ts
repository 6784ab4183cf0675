import type { RafterInputs } from '@/lib/calculators/models/rafter';
import type { RafterValue } from '@/lib/calculators/rafter';
import type { Dimension, Drawing, Shape } from '@/lib/diagram/drawing';
import { formatLength, formatLengthInput, formatLengthValue } from '@/lib/units/format-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

/** More jacks than this would be drawn as a solid block. */
const MAX_DRAWN_JACK_COUNT = 200;

/** One side of a hipped corner laid flat, so that every length on it is true. */
export function drawHip(inputs: RafterInputs, rafter: RafterValue, units: UnitPreferences): Drawing {
  const { runMm, rafterLengthMm, hipLengthMm, jackDifferenceMm } = rafter;
  const formatValue = (lengthMm: number): string => formatLengthValue(lengthMm, units);
  const createTexts = (name: string, lengthMm: number): Pick<Dimension, 'text' | 'shortText'> => ({
    text: `${name} ${formatValue(lengthMm)}`,
    shortText: formatValue(lengthMm),
  });
  const [corner, commonFoot, peak] = [
    { x: 0, y: 0 },
    { x: runMm, y: 0 },
    { x: runMm, y: rafterLengthMm },
  ];
  const jackCount = Math.ceil(runMm / inputs.rafterSpacingMm) - 1;
  const jackTops = Array.from({ length: jackCount <= MAX_DRAWN_JACK_COUNT ? jackCount : 0 }, (_, index) => ({
    x: runMm - (index + 1) * inputs.rafterSpacingMm,
    y: rafterLengthMm - (index + 1) * jackDifferenceMm,
  }));
  const firstJackTop = jackTops[0] ?? peak;

  return {
    title: 'Hip and jacks',
    summary: `A hip of ${formatLength(hipLengthMm, units)}. Each jack is ${formatLength(jackDifferenceMm, units)} shorter than the last.`,
    shapes: [
      { kind: 'polygon', style: 'timber', points: [corner, commonFoot, peak] },
      ...jackTops.map((top): Shape => ({
        kind: 'line',
        style: 'outline',
        points: [top, { x: top.x, y: 0 }],
      })),
    ],
    dimensions: [
      {
        id: 'hipLengthMm',
        from: corner,
        to: peak,
        side: 'above',
        isAligned: true,
        ...createTexts('Hip', hipLengthMm),
      },
      { from: commonFoot, to: peak, side: 'right', ...createTexts('Common', rafterLengthMm) },
      { from: corner, to: commonFoot, side: 'below', ...createTexts('Run', runMm) },
    ],
    callouts: [
      { id: 'jackDifferenceMm', at: firstJackTop, text: `${formatValue(jackDifferenceMm)} shorter` },
      {
        id: 'rafterSpacingMm',
        at: { x: firstJackTop.x, y: 0 },
        text: `${formatLengthInput(inputs.rafterSpacingMm, { ...units, isInchesOnly: true })} centres`,
      },
    ],
  };
}
