import { IMPERIAL } from '@/test/calculator-outcome';
import { assignIds, createCalculation, createWallOrder, NEWER_CALCULATION } from '@/test/sample-calculations';

import { listPossiblyOrderedWalls, readJobMaterials } from './material-source';

const WALL = createCalculation('wall', 'Wall');
const ORDER = createWallOrder(WALL, 'Order');

function listOrderTitles(rows, excludedIds: string[] = []) {
  const { sources } = readJobMaterials(assignIds(...rows), excludedIds);
  return sources.filter(({ row }) => row.kind === 'wall').map(({ timberOrder }) => timberOrder?.title);
}

describe('a wall and a timber order', () => {
  test('the wall contributes only its lintel when the order holds its framing', () => {
    const { sources } = readJobMaterials(assignIds(WALL, ORDER), []);

    expect(sources[0]?.materials).toEqual([
      { type: 'timber', use: 'Lintel', widthMm: 190, lengthMm: 1290, quantity: 1 },
    ]);
  });

  test.each([2, 4, 8, 16] as const)(
    'match when the order was rounded to 1/%i inch',
    (fractionDenominator) => {
      const order = createWallOrder(WALL, 'Order', { ...IMPERIAL, fractionDenominator });

      expect(listOrderTitles([WALL, order])).toEqual(['Order']);
    },
  );

  test('match when a raked wall’s plates were joined to fit the stock', () => {
    const changes = {
      wallType: 'raked',
      lengthMm: 11000,
      startHeightMm: 2400,
      endHeightMm: 3300,
      noggingRowCount: 1,
    };
    const wall = createCalculation('wall', 'Wall', changes);

    expect(listOrderTitles([wall, createWallOrder(wall, 'Order')])).toEqual(['Order']);
  });

  test('one order covers only one of two identical walls', () => {
    expect(listOrderTitles([WALL, { ...WALL, title: 'Second wall' }, ORDER])).toEqual(['Order', undefined]);
  });

  test('do not match when the wall is another size of timber', () => {
    expect(listOrderTitles([createCalculation('wall', 'Wall', { timberDepthMm: 140 }), ORDER])).toEqual([
      undefined,
    ]);
  });

  test('do not match when the order is excluded', () => {
    expect(listOrderTitles([WALL, ORDER], ['Order'])).toEqual([undefined]);
  });

  test('a wall is reported as possibly ordered when the order lacks one of its pieces', () => {
    const order = createCalculation('timber', 'Order', {
      ...ORDER.inputs,
      pieces: ORDER.inputs['pieces'].slice(1),
    });
    const { sources } = readJobMaterials(assignIds(WALL, order), []);

    expect(listPossiblyOrderedWalls(sources).map(({ title }) => title)).toEqual(['Wall']);
  });

  test('a second wall is not reported when the order matches the first', () => {
    const secondWall = createCalculation('wall', 'Second wall', { heightMm: 2700 });
    const { sources } = readJobMaterials(assignIds(WALL, secondWall, ORDER), []);

    expect(listPossiblyOrderedWalls(sources)).toEqual([]);
  });
});

test('a calculation without materials is neither a source nor unreadable', () => {
  const rows = assignIds(createCalculation('triangle', 'Corner'));

  expect(readJobMaterials(rows, [])).toEqual({ sources: [], unreadableRows: [] });
});

test.each([
  ['an unknown kind', NEWER_CALCULATION, 'newer_version'],
  ['a newer schema', createCalculation('deck', 'Deck', { schemaVersion: 99 }), 'newer_version'],
  ['invalid inputs', createCalculation('deck', 'Deck', { spanMm: 'long' }), 'invalid'],
])('a row with %s is reported as unreadable', (_name, row, code) => {
  expect(readJobMaterials(assignIds(row), []).unreadableRows).toMatchObject([
    { code, row: { title: row.title } },
  ]);
});
