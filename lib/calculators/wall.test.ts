import { approximate, getError, getValue } from '@/test/calculator-assertions';
import { STRAIGHT_WALL } from '@/test/sample-wall';

import { calculateWall } from './wall';

function calculateWith(overrides) {
  return calculateWall({ ...STRAIGHT_WALL, ...overrides });
}

function listStudRows(wall) {
  return wall.studs.map((stud) => [stud.markMm, stud.shortPointMm, stud.longPointMm]);
}

describe('a straight wall', () => {
  const COMMON_MARKS = [577.5, 1177.5, 1777.5, 2377.5, 2977.5];

  it.each([
    ['centres common studs on the spacing', {}, [0, ...COMMON_MARKS, 3555]],
    ['slides a common stud against the end stud', { lengthMm: 3660 }, [0, ...COMMON_MARKS, 3570, 3615]],
    ['drops a common stud centred inside the end stud', { lengthMm: 3630 }, [0, ...COMMON_MARKS, 3585]],
    ['doubles the end studs', { doubleStuds: 'ends' }, [0, 45, ...COMMON_MARKS, 3510, 3555]],
    [
      'doubles every stud',
      { doubleStuds: 'all' },
      [0, 45, 555, 600, 1155, 1200, 1755, 1800, 2355, 2400, 2955, 3000, 3510, 3555],
    ],
    [
      'frames a corner with one intersection stud',
      { intersections: [{ positionMm: 45, widthMm: 90 }] },
      [0, 90, ...COMMON_MARKS, 3555],
    ],
  ])('%s', (_name, overrides, marksMm) => {
    expect(listStudRows(getValue(calculateWith(overrides)))).toEqual(
      marksMm.map((markMm) => [markMm, 2310, 2310]),
    );
  });

  it('has a level top plate', () => {
    expect(getValue(calculateWith({}))).toMatchObject({ rakeAngleDegrees: 0, topPlateLengthMm: 3600 });
  });

  it('groups the cut list by length, plates included', () => {
    expect(getValue(calculateWith({ topPlateCount: 2 })).cutList).toMatchObject([
      { name: 'Bottom plate / Top plate', lengthMm: 3600, quantity: 3 },
      { name: 'Stud', lengthMm: 2265, quantity: 7 },
    ]);
  });
});

describe('a raked wall', () => {
  it('gives long and short points, with an intersection', () => {
    const wall = getValue(
      calculateWith({ endHeightMm: 3600, intersections: [{ positionMm: 2100, widthMm: 0 }] }),
    );
    expect(wall).toMatchObject(approximate({ rakeAngleDegrees: 18.434949, topPlateLengthMm: 3794.733192 }));
    expect(listStudRows(wall)).toEqual(
      approximate([
        [0, 2307.5658, 2322.5658],
        [577.5, 2500.0658, 2515.0658],
        [1177.5, 2700.0658, 2715.0658],
        [1777.5, 2900.0658, 2915.0658],
        [2055, 2992.5658, 3007.5658],
        [2100, 3007.5658, 3022.5658],
        [2377.5, 3100.0658, 3115.0658],
        [2977.5, 3300.0658, 3315.0658],
        [3555, 3492.5658, 3507.5658],
      ]),
    );
  });

  it('sets out a falling rake from the right', () => {
    const wall = getValue(
      calculateWith({
        lengthMm: 4000,
        startHeightMm: 3300,
        layoutDirection: 'right',
        topPlateCount: 2,
        intersections: [{ positionMm: 1300, widthMm: 90 }],
      }),
    );
    expect(wall).toMatchObject(approximate({ rakeAngleDegrees: 12.680383, topPlateLengthMm: 4100 }));
    expect(listStudRows(wall)).toEqual(
      approximate([
        [0, 2262.75, 2272.875],
        [577.5, 2392.6875, 2402.8125],
        [1177.5, 2527.6875, 2537.8125],
        [1777.5, 2662.6875, 2672.8125],
        [2377.5, 2797.6875, 2807.8125],
        [2610, 2850, 2860.125],
        [2745, 2880.375, 2890.5],
        [2977.5, 2932.6875, 2942.8125],
        [3577.5, 3067.6875, 3077.8125],
        [3955, 3152.625, 3162.75],
      ]),
    );
  });

  describe('at 5 in 12', () => {
    const wall = getValue(calculateWith({ lengthMm: 4699, endHeightMm: 2400 + (4699 * 5) / 12 }));

    it('has a top plate 13/12 of its length', () => {
      expect(wall.topPlateLengthMm).toBeCloseTo(5090.583);
    });

    it('scales the top-plate marks likewise', () => {
      expect(wall.studs[1].topPlateMarkMm).toBeCloseTo(625.625);
    });

    it('allows timber for the plumb cut of the top plate', () => {
      expect(wall.cutList[0]).toMatchObject(approximate({ name: 'Top plate', blankLengthMm: 5109.3333 }));
    });
  });
});

it.each([
  [
    { intersections: [{ positionMm: 3700, widthMm: 0 }] },
    'intersection_outside_wall',
    'intersections.0.positionMm',
  ],
  [
    { intersections: [{ positionMm: 20, widthMm: 90 }] },
    'intersection_outside_wall',
    'intersections.0.positionMm',
  ],
  [{ endHeightMm: 90 }, 'insufficient_wall_height', 'endHeightMm'],
  [{ lengthMm: 80 }, 'out_of_range', 'lengthMm'],
  [{ topPlateCount: 3 }, 'out_of_range', 'topPlateCount'],
  [{ studSpacingMm: 45 }, 'spacing_too_small', 'studSpacingMm'],
  [{ studSpacingMm: 80, doubleStuds: 'all' }, 'spacing_too_small', 'studSpacingMm'],
  [{ lengthMm: 99_000, studSpacingMm: 46 }, 'too_many_items', 'studSpacingMm'],
  [{ lengthMm: 99_000, studSpacingMm: 300, noggingRowCount: 10 }, 'too_many_items', 'noggingRowCount'],
  [{ startHeightMm: 200, endHeightMm: 200, noggingRowCount: 2 }, 'out_of_range', 'noggingRowCount'],
])('refuses %j with %s on %s', (overrides, code, field) => {
  expect(getError(calculateWith(overrides))).toMatchObject({ code, field });
});

it('gives the most nogging rows that a low wall takes', () => {
  const error = getError(calculateWith({ startHeightMm: 200, endHeightMm: 200, noggingRowCount: 5 }));
  expect(error).toMatchObject({ field: 'noggingRowCount', maximum: 1 });
});
