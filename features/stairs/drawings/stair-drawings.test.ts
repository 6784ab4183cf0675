import * as fc from 'fast-check';

import { calculateStairs, type StairsInputs } from '@/lib/calculators/stairs';
import type { Drawing } from '@/lib/diagram/drawing';
import { getBounds, getDistance } from '@/lib/diagram/geometry';
import { layoutDrawing } from '@/lib/diagram/layout-drawing';
import { getDistanceToSegment } from '@/lib/diagram/polygon';
import { Silhouette } from '@/lib/diagram/silhouette';
import type { UnitPreferences } from '@/lib/units/unit-preferences';
import { listDrawingFaults } from '@/test/diagram/label-faults';

import { drawStairElevation } from './draw-stair-elevation';
import { drawStringerCuts } from './draw-stringer-cuts';
import { traceStringer } from './stringer-geometry';

const METRIC: UnitPreferences = { unitSystem: 'metric', fractionDenominator: 16 };
const IMPERIAL: UnitPreferences = { unitSystem: 'imperial', fractionDenominator: 16 };
const PROPERTY_OPTIONS = { seed: 14, numRuns: 100 };

/** 15 risers of 180 and a going of 250. */
const INPUTS: StairsInputs = {
  totalRiseMm: 2693,
  availableRunMm: 3525,
  maxRiserMm: 190,
  nosingMm: 25,
  treadThicknessMm: 38,
  riserThicknessMm: 18,
  topFloorThicknessMm: 19,
  bottomFloorThicknessMm: 12,
  stringerWidthMm: 290,
};

function calculateValidStairs(inputs: StairsInputs) {
  const result = calculateStairs(inputs);
  if (!result.ok) throw new Error(`calculateStairs failed with ${result.error.code}`);
  return result.value;
}

function measureDimension(drawing: Drawing, id: string) {
  const { from, to, side, isAligned } = drawing.dimensions!.find((dimension) => dimension.id === id)!;
  if (isAligned) return getDistance(from, to);
  return Math.abs(side === 'left' || side === 'right' ? to.y - from.y : to.x - from.x);
}

const inputsArbitrary = fc
  .record({
    riserCount: fc.oneof(fc.integer({ min: 2, max: 20 }), fc.integer({ min: 2, max: 200 })),
    riserMm: fc.integer({ min: 100, max: 260 }),
    goingMm: fc.oneof(fc.integer({ min: 200, max: 360 }), fc.integer({ min: 50, max: 1500 })),
    nosingMm: fc.constantFrom(0, 25),
    riserThicknessMm: fc.constantFrom(0, 18),
    topFloorThicknessMm: fc.constantFrom(0, 19),
  })
  .map(({ riserCount, riserMm, goingMm, ...thicknesses }) => ({
    ...INPUTS,
    ...thicknesses,
    totalRiseMm: riserCount * riserMm,
    availableRunMm: (riserCount - 1) * goingMm + thicknesses.nosingMm,
    maxRiserMm: riserMm + 10,
  }))
  .filter((inputs) => calculateStairs(inputs).ok);

const stairs = calculateValidStairs(INPUTS);

describe('traceStringer', () => {
  const stringer = traceStringer(INPUTS, stairs, stairs.treadCount);

  it('ends at the trimmer face and the top seat', () => {
    const { maxX, maxY } = getBounds(stringer.outline);
    expect(maxX).toBeCloseTo(3525);
    expect(maxY).toBeCloseTo(2693 - (180 + 38 - 19));
  });

  it('leaves the calculated throat under a notch', () => {
    const notch = { x: 25 + 18 + 5 * 250, y: 180 - 38 + 12 + 4 * 180 };
    expect(stringer.outline).toContainEqual(notch);
    expect(getDistanceToSegment(notch, stringer.heel, stringer.plumbCutBottom)).toBeCloseTo(stairs.throatMm);
  });
});

describe('drawStairElevation', () => {
  const drawing = drawStairElevation(INPUTS, stairs, METRIC);

  it('puts each tread one riser and one going on from the last', () => {
    const { outlines } = new Silhouette(drawing.shapes);
    for (let index = 0; index < 14; index++) {
      const { bounds } = outlines.find(({ shape }) => shape.id === `mark-${index}`)!;
      expect([bounds.minX, bounds.maxY]).toEqual([index * 250, 12 + (index + 1) * 180]);
    }
  });

  it.each([...Object.keys(INPUTS), 'mark-0', 'mark-14'])('highlights a label for %s', (highlightId) => {
    const { texts } = layoutDrawing(drawing, { width: 288, height: 190, highlightId });
    expect(texts.filter(({ style }) => style === 'onAccent')).toHaveLength(1);
  });

  it('summarises the flight for screen readers', () => {
    expect(drawing.summary).toBe(
      '15 risers of 180 mm with a going of 250 mm, at 35.8°. Total rise 2693 mm, run 3525 mm, stringer 4313 mm.',
    );
  });
});

describe('drawStringerCuts', () => {
  it('names the first and top cuts', () => {
    const texts = drawStringerCuts(INPUTS, stairs, METRIC).dimensions!.map(({ text }) => text);
    expect(texts).toEqual(expect.arrayContaining(['First cut 154', 'Top cut 232', 'Drop 199']));
  });

  it.each([
    [3, 1],
    [14, 2],
  ])('draws a stringer of %i treads in %i pieces', (treadCount, pieceCount) => {
    const inputs = { ...INPUTS, totalRiseMm: (treadCount + 1) * 180, availableRunMm: treadCount * 250 };
    const { shapes } = drawStringerCuts(inputs, calculateValidStairs(inputs), METRIC);
    expect(shapes.filter(({ style }) => style === 'timber')).toHaveLength(pieceCount);
  });
});

describe.each([
  ['elevation', drawStairElevation],
  ['stringer cuts', drawStringerCuts],
])('the %s of any stair', (_, draw) => {
  it('spans with each dimension the length that its id names', () => {
    const property = fc.property(inputsArbitrary, (inputs) => {
      const value = calculateValidStairs(inputs);
      const lengths: Record<string, unknown> = { ...inputs, ...value };
      const drawing = draw(inputs, value, METRIC);
      for (const { id } of drawing.dimensions!) {
        expect(measureDimension(drawing, id!)).toBeCloseTo(lengths[id!] as number);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('has no label that overlaps, clips or is missing', () => {
    const highlightId = fc.constantFrom(undefined, 'mark-1', ...Object.keys(INPUTS));
    const property = fc.property(
      inputsArbitrary,
      fc.constantFrom(METRIC, IMPERIAL),
      highlightId,
      (inputs, units, id) => {
        const drawing = draw(inputs, calculateValidStairs(inputs), units);
        expect([...listDrawingFaults(drawing), ...listDrawingFaults(drawing, id)]).toEqual([]);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
