import * as fc from 'fast-check';

import { approximate, assertProperty, getValue } from '@/test/calculator-assertions';

import { calculateWall } from '../wall';

const TOLERANCE_MM = 1e-5;

/** Steps of 5 mm make members touch and coincide often. */
function createLengths(min, max) {
  return fc.integer({ min: min / 5, max: max / 5 }).map((step) => step * 5);
}

const openings = fc.record({
  positionMm: createLengths(90, 4000),
  widthMm: createLengths(30, 1200),
  heightMm: createLengths(300, 1800),
  headHeightMm: fc.constant(1800),
  lintelDepthMm: createLengths(90, 190),
});

const straightWalls = fc
  .record({
    lengthMm: createLengths(100, 7000),
    startHeightMm: createLengths(2000, 3600),
    studSpacingMm: fc.constantFrom(100, 300, 406.4, 450, 600),
    layoutDirection: fc.constantFrom('left', 'right'),
    timberThicknessMm: fc.constantFrom(35, 38.1, 45),
    topPlateCount: fc.constantFrom(1, 2),
    doubleStuds: fc.constantFrom('none', 'ends', 'all'),
    noggingRowCount: fc.integer({ min: 0, max: 4 }),
  })
  .map((wall) => ({ ...wall, endHeightMm: wall.startHeightMm, intersections: [] }));

const walls = fc
  .record({
    straightWall: straightWalls,
    riseMm: fc.oneof(fc.constant(0), createLengths(-1500, 1500)),
    intersections: fc.array(
      fc.record({ positionMm: createLengths(5, 5000), widthMm: fc.constantFrom(0, 90) }),
      { maxLength: 3 },
    ),
    openings: fc.array(openings, { minLength: 1, maxLength: 3 }),
  })
  .map(({ straightWall, riseMm, ...rest }) => ({
    ...straightWall,
    ...rest,
    endHeightMm: straightWall.startHeightMm + riseMm,
  }))
  .filter((inputs) => calculateWall(inputs).ok);

function getEdgeHeight(from, to, xMm) {
  return from.yMm + ((to.yMm - from.yMm) * (xMm - from.xMm)) / (to.xMm - from.xMm);
}

/** Outlines have vertical sides, so it is enough to compare the ends of their shared extent. */
function hasOverlap(first, second) {
  const sharedEnds = [Math.max(first[0].xMm, second[0].xMm), Math.min(first[1].xMm, second[1].xMm)];
  if (sharedEnds[1] - sharedEnds[0] < TOLERANCE_MM) return false;
  const isBelow = (lower, upper) =>
    sharedEnds.every(
      (xMm) => getEdgeHeight(lower[3], lower[2], xMm) < getEdgeHeight(upper[0], upper[1], xMm) + TOLERANCE_MM,
    );
  return !isBelow(first, second) && !isBelow(second, first);
}

it('never overlaps two members', () => {
  assertProperty(walls, (inputs) => {
    const { members } = getValue(calculateWall(inputs));
    const overlapping = members.filter((member, index) =>
      members.slice(0, index).some((other) => hasOverlap(member.outline, other.outline)),
    );
    expect(overlapping).toEqual([]);
  });
});

it('keeps every opening clear above the bottom plate', () => {
  assertProperty(walls, (inputs) => {
    const members = getValue(calculateWall(inputs)).members.filter(({ role }) => role !== 'bottom_plate');
    for (const { positionMm, widthMm, heightMm, headHeightMm } of inputs.openings) {
      const [rightMm, bottomMm] = [positionMm + widthMm, headHeightMm - heightMm];
      const outline = [
        [positionMm, bottomMm],
        [rightMm, bottomMm],
        [rightMm, headHeightMm],
        [positionMm, headHeightMm],
      ].map(([xMm, yMm]) => ({ xMm, yMm }));
      expect(members.filter((member) => hasOverlap(member.outline, outline))).toEqual([]);
    }
  });
});

it('gives every opening both jacks', () => {
  assertProperty(walls, (inputs) => {
    const jacks = getValue(calculateWall(inputs)).members.filter(({ role }) => role === 'jack_stud');
    expect(jacks).toHaveLength(2 * inputs.openings.length);
  });
});

it('marks a stud flush with each end', () => {
  assertProperty(walls, (inputs) => {
    const { marks } = getValue(calculateWall(inputs));
    expect([marks[0].markMm, marks.at(-1).markMm + inputs.timberThicknessMm]).toEqual(
      approximate([0, inputs.lengthMm]),
    );
  });
});

it('lists every member in the cut list once, at its own length', () => {
  assertProperty(
    walls,
    (inputs) => {
      const { members, cutList } = getValue(calculateWall(inputs));
      const listedCuts = cutList
        .flatMap(({ memberIndices, lengthMm }) => memberIndices.map((index) => [index, lengthMm]))
        .sort(([first], [second]) => first - second);
      expect(listedCuts).toEqual(approximate(members.map(({ lengthMm }, index) => [index, lengthMm])));
    },
    100,
  );
});

it('mirrors a straight wall when the layout direction reverses', () => {
  assertProperty(straightWalls, (inputs) => {
    const listStudOutlines = (layoutDirection) =>
      getValue(calculateWall({ ...inputs, layoutDirection }))
        .members.filter(({ studIndex }) => studIndex !== undefined)
        .map(({ outline }) => outline);
    const mirroredEdgesMm = listStudOutlines('right').map((outline) => inputs.lengthMm - outline[1].xMm);
    expect(listStudOutlines('left').map((outline) => outline[0].xMm)).toEqual(approximate(mirroredEdgesMm));
  });
});
