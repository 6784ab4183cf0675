import { optimizeCutList, packFirstFitDecreasing } from '.';

const SHELF = { name: 'Shelf', widthMm: 600, heightMm: 300, quantity: 2, canRotate: true };
const INPUT = { sheet: { widthMm: 2400, heightMm: 1200 }, kerfMm: 3, parts: [SHELF] };

function getError(overrides) {
  return packFirstFitDecreasing({ ...INPUT, ...overrides }).error;
}

it('acceptance check 6: a 600 mm part on a 500 × 500 sheet gives an error naming the part', async () => {
  const parts = [{ ...SHELF, name: 'Cleat', widthMm: 400 }, SHELF];
  const result = await optimizeCutList(
    { ...INPUT, sheet: { widthMm: 500, heightMm: 500 }, parts },
    { timeBudgetMs: 1000 },
  );
  expect(result.error).toEqual({
    code: 'part_too_large',
    field: 'parts.1',
    partIndex: 1,
    partName: 'Shelf',
    fitsIfRotated: false,
    fitsWithLessTrim: false,
  });
});

it('says when rotation would make a part fit', () => {
  const error = getError({ parts: [{ ...SHELF, heightMm: 2000, canRotate: false }] });
  expect(error).toMatchObject({ fitsIfRotated: true, fitsWithLessTrim: false });
});

it('says when less trim would make a part fit', () => {
  const error = getError({ trimMm: 10, parts: [{ ...SHELF, widthMm: 2390 }] });
  expect(error).toMatchObject({ fitsIfRotated: false, fitsWithLessTrim: true });
});

it('accepts a part as large as the sheet, since an edge needs no kerf', () => {
  expect(getError({ parts: [{ ...SHELF, ...INPUT.sheet }] })).toBeUndefined();
});

it.each([
  ['sheet.heightMm', { sheet: { widthMm: 2400, heightMm: NaN } }],
  ['kerfMm', { kerfMm: -1 }],
  ['trimMm', { trimMm: 601 }],
  ['parts.1.widthMm', { parts: [SHELF, { ...SHELF, widthMm: 0 }] }],
  ['parts.0.quantity', { parts: [{ ...SHELF, quantity: 1.5 }] }],
])('reports %s as out of range', (field, overrides) => {
  expect(getError(overrides)).toMatchObject({ code: 'out_of_range', field });
});

it('reports an empty part list', () => {
  expect(getError({ parts: [] })).toEqual({ code: 'no_parts', field: 'parts' });
});

it('accepts 2,000 pieces', () => {
  expect(getError({ parts: [{ ...SHELF, quantity: 2000 }] })).toBeUndefined();
});

it('refuses 2,001 pieces across parts', () => {
  const error = getError({ parts: [{ ...SHELF, quantity: 1999 }, SHELF] });
  expect(error).toMatchObject({ code: 'too_many_items', field: 'parts' });
});
