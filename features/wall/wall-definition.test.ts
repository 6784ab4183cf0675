import * as fc from 'fast-check';

import { assertProperty } from '@/test/calculator-assertions';
import { getOutcome, IMPERIAL, METRIC } from '@/test/calculator-outcome';
import { listDrawingFaults } from '@/test/diagram/label-faults';

import { findFreePosition } from './form/find-free-position';
import { wallDefinition } from './wall-definition';
import { WALL_PRESETS } from './wall-presets';

const { example } = WALL_PRESETS.metric;
const RAKED = { wallType: 'raked', lengthMm: 3600, startHeightMm: 2400, endHeightMm: 3600 };
const WINDOW = { ...WALL_PRESETS.metric.window, positionMm: 1500 };
const DOOR = { ...WALL_PRESETS.metric.door, positionMm: 300 };

function getWallOutcome(changes, units = METRIC) {
  const inputs = { ...wallDefinition.createExample(units.unitSystem), ...changes };
  return getOutcome(wallDefinition, inputs, units);
}

function getTable(changes, title, units = METRIC) {
  return getWallOutcome(changes, units).report.tables.find((table) => table.title === title);
}

describe('the report', () => {
  it('gives a straight wall’s stud length, plate length and diagonal', () => {
    const { stats } = getWallOutcome({ lengthMm: 3200 }).report;
    expect(stats.map(({ value }) => value)).toEqual(['2310', '3200', '4000']);
  });

  it('gives precut studs and 15 1/4″ as the first mark in the imperial example', () => {
    expect(getTable({}, 'Studs', IMPERIAL).listRows()[1].cells).toEqual(['2', '1′ 3 1/4″', '7′ 8 5/8″']);
  });

  it('gives the short and long points of a raked stud', () => {
    expect(getTable(RAKED, 'Studs').listRows()[2].cells).toEqual(['3', '1178', '2700', '2715']);
  });

  it('puts the short point on a second line in imperial', () => {
    const changes = { ...RAKED, timberThicknessMm: 45, topPlateCount: 1, studSpacingMm: 600 };
    expect(getTable(changes, 'Studs', IMPERIAL).listRows()[2]).toMatchObject({
      cells: ['3', '3′ 10 3/8″', '8′ 10 7/8″'],
      detail: 'Short point 8′ 10 5/16″',
    });
  });

  it('says which end the tape hooks on, and which side the stud goes', () => {
    const { origin, marks } = getTable({ layoutDirection: 'right' }, 'Studs').listMarks();
    expect(origin).toBe('from the bottom plate’s right end');
    expect(marks[1]).toEqual({ positionMm: 577.5, label: 'Stud, left of the mark' });
  });

  it('measures top-plate marks along the rake', () => {
    expect(getTable(RAKED, 'Top plate').listRows()[2].cells).toEqual(['3', '1241']);
  });

  it('leaves jack studs out of the top-plate marks', () => {
    const { marks } = getTable({ ...RAKED, openings: [WINDOW] }, 'Top plate').listMarks();
    expect(new Set(marks.map(({ label }) => label.split(',')[0]))).toEqual(
      new Set(['End stud', 'Stud', 'King stud', 'Cripple']),
    );
  });

  it('says how much to pack where a king stud does not fit', () => {
    expect(getWallOutcome({ openings: [{ ...DOOR, positionMm: 110 }] }).report.notices).toEqual([
      { tone: 'warning', message: 'Door 1 has no room for a king stud. Pack 20 mm beside its jack.' },
    ]);
  });

  it('lists a window’s members in the cut list', () => {
    const rows = getTable({ openings: [WINDOW] }, 'Cut list').listRows();
    expect(rows.map(({ cells }) => cells.join(': '))).toEqual([
      'Bottom plate / Top plate: 2 × 4200 mm',
      'Stud: 8 × 2310 mm',
      'Jack stud: 2 × 2055 mm',
      'Lintel: 1 × 1290 mm',
      'Sill: 1 × 1200 mm',
      'Lower cripple: 2 × 1010 mm',
      'Upper cripple: 2 × 65 mm',
    ]);
  });
});

it.each([
  [{}, undefined],
  [{ intersections: [{ positionMm: 2000, widthMm: 90 }], doubleStuds: 'all' }, undefined],
  [RAKED, 'useRakedWall'],
  [{ openings: [WINDOW] }, 'addWallOpening'],
  [{ noggingRowCount: 1 }, 'addNoggings'],
])('gates %j behind %s', (changes, expected) => {
  expect(wallDefinition.findGatedAction({ ...example, ...changes })?.type).toBe(expected);
});

describe('errors', () => {
  it.each([
    [{ openings: [DOOR, { ...WINDOW, positionMm: 900 }] }, 'Window 1 hits Door 1'],
    [{ openings: [WINDOW, { ...WINDOW, positionMm: 4000 }] }, 'Window 2 doesn’t fit there'],
    [{ openings: [{ ...DOOR, widthMm: 5000 }] }, 'Door 1 is too wide'],
    [{ openings: [{ ...WINDOW, headHeightMm: 2300 }] }, 'Window 1 is too high'],
    [{ openings: [{ ...WINDOW, heightMm: 2200 }] }, 'Window 1 goes below the floor'],
    [{ openings: [{ ...WINDOW, heightMm: 2030 }] }, 'Window 1 is too low'],
    [{ openings: [{ ...WINDOW, widthMm: NaN }] }, 'Check Window 1'],
    [
      { openings: [WINDOW], intersections: [{ positionMm: 2000, widthMm: 90 }] },
      'Window 1 hits Joining wall 1',
    ],
    [{ intersections: [{ positionMm: 5000, widthMm: 90 }] }, 'Joining wall 1 misses the wall'],
  ])('names the item at fault in case %#', (changes, expected) => {
    expect(getWallOutcome(changes).title).toBe(expected);
  });

  it('marks the head height of a door whose height is empty', () => {
    const door = { ...DOOR, heightMm: NaN, headHeightMm: NaN };
    expect(getWallOutcome({ openings: [door] }).field).toBe('openings.0.headHeightMm');
  });

  it.each([
    [{ openings: [{ ...DOOR, positionMm: NaN }] }, 'Fill in the missing measurement.'],
    [{ openings: [{ ...DOOR, widthMm: 0 }] }, 'Use a length over 0 and under 100 m.'],
    [{ openings: [DOOR], lengthMm: 150 }, 'This wall is too short for an opening. Check its length.'],
  ])('says how to fix case %#', (changes, expected) => {
    expect(getWallOutcome(changes).message).toBe(expected);
  });

  it('rounds a maximum down, so that typing it is accepted', () => {
    // The underside of the plate is at 2837.57 over the lintel's low end.
    const { message } = getWallOutcome({ ...RAKED, openings: [{ ...WINDOW, headHeightMm: 3000 }] });
    expect(message).toContain('2647 mm');
  });
});

describe('findFreePosition', () => {
  it('clears an existing opening and its studs', () => {
    expect(findFreePosition({ ...example, openings: [DOOR] }, 1200, 300)).toBe(1500);
  });

  it('gives NaN when the wall is full', () => {
    expect(findFreePosition({ ...example, openings: [WINDOW] }, 2000, 300)).toBeNaN();
  });
});

describe('the drawing', () => {
  const FULL_WALL = { ...RAKED, openings: [DOOR, WINDOW], noggingRowCount: 2 };

  it('shows every member', () => {
    const { solution, drawings } = getWallOutcome(FULL_WALL);
    expect(drawings[0]().shapes.filter(({ id }) => id)).toHaveLength(solution.value.members.length);
  });

  it('calls out the lengths of the selected stud', () => {
    expect(getWallOutcome(RAKED).drawings[0]('mark-2').callouts).toMatchObject([
      { text: 'LP 2715 · SP 2700' },
    ]);
  });

  it('highlights every piece of a cut-list line', () => {
    const { shapes } = getWallOutcome({}).drawings[0]('cut-1');
    expect(shapes.filter(({ id }) => id === 'cut-1')).toHaveLength(8);
  });

  it('has no overlapping, clipped or missing labels', () => {
    const samples = fc.record({
      units: fc.constantFrom(METRIC, IMPERIAL),
      highlightId: fc.constantFrom(undefined, 'mark-1', 'cut-0', 'studSpacingMm', 'openings.0.positionMm'),
      changes: fc.record({
        wallType: fc.constantFrom('straight', 'raked'),
        lengthMm: fc.oneof(fc.integer({ min: 200, max: 8000 }), fc.integer({ min: 8000, max: 90_000 })),
        heightMm: fc.integer({ min: 300, max: 7000 }),
        startHeightMm: fc.integer({ min: 300, max: 7000 }),
        endHeightMm: fc.integer({ min: 300, max: 7000 }),
        openings: fc.constantFrom([], [DOOR], [DOOR, WINDOW]),
      }),
    });
    assertProperty(
      samples,
      ({ units, highlightId, changes }) => {
        const outcome = getWallOutcome(changes, units);
        fc.pre(outcome.status === 'solved');
        expect(listDrawingFaults(outcome.drawings[0](highlightId), highlightId)).toEqual([]);
      },
      80,
    );
  });
});
