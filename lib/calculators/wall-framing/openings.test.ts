import { approximate, getError, getValue } from '@/test/calculator-assertions';
import { DOOR, STRAIGHT_WALL, WINDOW } from '@/test/sample-wall';

import { calculateWall } from '../wall';

function frameWall(overrides) {
  return getValue(calculateWall({ ...STRAIGHT_WALL, ...overrides }));
}

function listLengths(wall, role) {
  return wall.members.filter((member) => member.role === role).map(({ lengthMm }) => lengthMm);
}

describe('a window', () => {
  const wall = frameWall({ openings: [WINDOW] });

  it.each([
    ['king_stud', [2310, 2310]],
    ['jack_stud', [2055, 2055]],
    ['lintel', [1290]],
    ['sill', [1200]],
    ['lower_cripple', [1010, 1010]],
    ['upper_cripple', [65, 65]],
  ])('has %s members of %j', (role, lengthsMm) => {
    expect(listLengths(wall, role)).toEqual(lengthsMm);
  });

  it('keeps its cripples on the common spacing', () => {
    expect(wall.marks.slice(2, 8).map(({ role, markMm }) => [role, markMm])).toEqual([
      ['king_stud', 910],
      ['jack_stud', 955],
      ['cripple', 1177.5],
      ['cripple', 1777.5],
      ['jack_stud', 2200],
      ['king_stud', 2245],
    ]);
  });

  it('stays in position when the tape hooks on the right', () => {
    const findSill = ({ members }) => members.find(({ role }) => role === 'sill');
    expect(findSill(frameWall({ openings: [WINDOW], layoutDirection: 'right' }))).toEqual(findSill(wall));
  });

  it('has bevelled upper cripples in a raked wall', () => {
    const { members } = frameWall({ openings: [WINDOW], endHeightMm: 3600 });
    expect(members.find(({ role }) => role === 'upper_cripple')).toMatchObject(
      approximate({ shortPointMm: 455.0658, lengthMm: 470.0658 }),
    );
  });

  it('has no upper cripples when the lintel touches the top plate', () => {
    expect(
      listLengths(frameWall({ openings: [{ ...WINDOW, lintelDepthMm: 255 }] }), 'upper_cripple'),
    ).toEqual([]);
  });
});

it.each(['sill', 'lower_cripple'])('gives a door no %s', (role) => {
  expect(listLengths(frameWall({ openings: [DOOR] }), role)).toEqual([]);
});

it('lets two close openings share a king stud', () => {
  const wall = frameWall({ openings: [WINDOW, { ...DOOR, positionMm: 2335 }] });
  expect(listLengths(wall, 'king_stud')).toHaveLength(3);
});

it('warns of the gap where the end stud serves as a king stud', () => {
  expect(frameWall({ openings: [{ ...DOOR, positionMm: 110 }] }).warnings).toEqual([
    { code: 'opening_needs_packing', openingIndex: 0, gapMm: 20 },
  ]);
});

it.each([
  [{ positionMm: 0 }, { code: 'opening_outside_wall', minimumPositionMm: 90 }],
  [{ positionMm: 2700 }, { code: 'opening_outside_wall', maximumPositionMm: 2650 }],
  [{ widthMm: 3500 }, { code: 'opening_too_wide', maximumWidthMm: 3420 }],
  [{ positionMm: 2300 }, { code: 'opening_overlaps_opening', otherOpeningIndex: 0 }],
  [{ headHeightMm: 2300 }, { code: 'opening_too_tall', maximumHeadHeightMm: 2215 }],
  [{ heightMm: 2200 }, { code: 'opening_below_floor' }],
  [{ heightMm: 2040 }, { code: 'opening_sill_too_low', minimumSillHeightMm: 90 }],
])('refuses a second opening with %j', (overrides, error) => {
  const result = calculateWall({ ...STRAIGHT_WALL, openings: [WINDOW, { ...DOOR, ...overrides }] });
  expect(getError(result)).toMatchObject({ ...error, openingIndex: 1 });
});

it('refuses an opening across a joining wall', () => {
  const result = calculateWall({
    ...STRAIGHT_WALL,
    openings: [WINDOW],
    intersections: [{ positionMm: 1500, widthMm: 0 }],
  });
  expect(getError(result)).toMatchObject({
    code: 'opening_overlaps_intersection',
    openingIndex: 0,
    intersectionIndex: 0,
  });
});

it('refuses a lintel that meets a raked plate at its low end', () => {
  const result = calculateWall({
    ...STRAIGHT_WALL,
    startHeightMm: 3000,
    endHeightMm: 1800,
    openings: [WINDOW],
  });
  expect(getError(result)).toMatchObject({ code: 'opening_too_tall', field: 'openings.0.headHeightMm' });
});

describe('noggings', () => {
  it('fill the clear distance between studs', () => {
    expect(listLengths(frameWall({ noggingRowCount: 1 }), 'nogging')).toEqual([
      532.5, 555, 555, 555, 555, 532.5,
    ]);
  });

  it('divide the studs equally', () => {
    expect(frameWall({ noggingRowCount: 2 }).noggingHeightsMm).toEqual([815, 1585]);
  });

  it('do not cross an opening', () => {
    expect(listLengths(frameWall({ noggingRowCount: 1, openings: [WINDOW] }), 'nogging')).toEqual([
      532.5, 287.5, 87.5, 555, 532.5,
    ]);
  });

  it('run between the cripples below a high sill', () => {
    const wall = frameWall({ noggingRowCount: 1, openings: [{ ...WINDOW, heightMm: 500 }] });
    expect(listLengths(wall, 'nogging')).toEqual([532.5, 287.5, 177.5, 555, 377.5, 87.5, 555, 532.5]);
  });

  it('stop where a rake comes below the row', () => {
    expect(listLengths(frameWall({ noggingRowCount: 1, startHeightMm: 300 }), 'nogging')).toEqual([
      555, 555, 532.5,
    ]);
  });
});
