import SAVED_ROWS from './fixtures/saved-calculations.json';
import { findModel, summarizeCalculation } from './registry';
import { readSavedCalculation } from './saved-calculation';

const METRIC = { unitSystem: 'metric', fractionDenominator: 16 };

function listFixtureMaterials(kind) {
  const model = findModel(kind);
  const { inputs, value } = readSavedCalculation(model, SAVED_ROWS[kind]).value;
  return model.listMaterials(inputs, value);
}

// The fixtures stand for rows on users' phones: when one stops opening, migrate it, never edit it.
it.each([
  ['stairs', '15 risers at 180 mm'],
  ['wall', '3600 mm wall, 9 studs'],
  ['concrete', '2.41 m³ of concrete'],
  ['cutlist', '2 parts on 1 sheet, 50% waste'],
  ['deck', '11 boards, 5.4 mm gap'],
  ['flooring', '28 rows, last row 71 mm'],
  ['triangle', '3247 mm diagonal at 22.5°'],
  ['running', '1650 mm in 2 segments'],
  ['rafter', '2600 mm rafter at 5 in 12'],
  ['spacing', '10 pieces, 100 mm gap'],
  ['timber', '4 pieces from 2 lengths'],
])('opens a saved %s calculation as "%s"', (kind, summary) => {
  expect(summarizeCalculation(SAVED_ROWS[kind], METRIC)).toBe(summary);
});

it('summarizes in the current units', () => {
  expect(summarizeCalculation(SAVED_ROWS.stairs, { ...METRIC, unitSystem: 'imperial' })).toBe(
    '15 risers at 7 1/16″',
  );
});

it.each([
  [
    'stairs',
    [
      { use: 'Stringers', widthMm: 290, quantity: 2 },
      { use: 'Treads', widthMm: 275, quantity: 14 },
      { use: 'Risers', widthMm: 180, quantity: 14 },
    ],
  ],
  ['concrete', [{ type: 'concrete', volumeM3: expect.closeTo(2.4138) }]],
  ['deck', [{ type: 'board', widthMm: 86, quantity: 11 }]],
  ['flooring', [{ type: 'board', widthMm: 130, quantity: 28 }]],
  ['rafter', [{ type: 'timber', widthMm: 180, lengthMm: expect.closeTo(2675), quantity: 2 }]],
  ['spacing', [{ type: 'board', widthMm: 40, quantity: 10 }]],
  ['timber', [{ type: 'timber', thicknessMm: 45, widthMm: 90, lengthMm: 3600, quantity: 2 }]],
  ['triangle', []],
])('lists the materials of a saved %s calculation', (kind, materials) => {
  expect(listFixtureMaterials(kind)).toMatchObject(materials);
});

it('lists a lintel apart from the framing section', () => {
  expect(listFixtureMaterials('wall')).toEqual(
    expect.arrayContaining([
      { type: 'timber', thicknessMm: 45, widthMm: 90, lengthMm: 2310, quantity: 9, use: 'Stud' },
      { type: 'timber', widthMm: 190, lengthMm: 1290, quantity: 1, use: 'Lintel' },
    ]),
  );
});

describe.each([
  ['an unknown kind', { ...SAVED_ROWS.deck, kind: 'constructor' }, 'Update Storypole to open this'],
  ['a newer version', { ...SAVED_ROWS.deck, inputs: { schemaVersion: 2 } }, 'Update Storypole to open this'],
  ['damaged inputs', { ...SAVED_ROWS.deck, inputs: null }, 'This calculation can’t be opened'],
])('a row with %s', (_name, row, summary) => {
  it('says why it cannot be opened', () => {
    expect(summarizeCalculation(row, METRIC)).toBe(summary);
  });
});
