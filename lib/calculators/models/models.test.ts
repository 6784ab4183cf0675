import { getError, getValue } from '@/test/calculator-assertions';

import { concreteModel } from './concrete';
import { deckModel } from './deck';
import { flooringModel } from './flooring';
import { rafterModel } from './rafter';
import { runningModel } from './running';
import { spacingModel } from './spacing';
import { stairsModel } from './stairs';
import { timberModel } from './timber';
import { setGivenValue, triangleModel } from './triangle';
import { listWallPieces, wallModel } from './wall';
import SAVED_ROWS from '../fixtures/saved-calculations.json';

const MODELS = [
  stairsModel,
  wallModel,
  concreteModel,
  deckModel,
  flooringModel,
  triangleModel,
  runningModel,
  rafterModel,
  spacingModel,
  timberModel,
];

function readInputs(model) {
  return model.inputsSchema.parse(SAVED_ROWS[model.kind].inputs);
}

function listNumberPaths(value, path = []) {
  if (typeof value === 'number') return [path];
  if (typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) => listNumberPaths(child, [...path, key]));
}

describe.each(MODELS)('the $kind model', (model) => {
  it.each([NaN, -1])('names each field that holds %d', (invalidNumber) => {
    const paths = listNumberPaths(readInputs(model));
    const fields = paths.map((path) => {
      const inputs = readInputs(model);
      path.slice(0, -1).reduce((parent, key) => parent[key], inputs)[path.at(-1)] = invalidNumber;
      return getError(model.calculate(inputs)).field;
    });
    expect(fields).toEqual(paths.map((path) => path.join('.')));
  });
});

it('ignores a board count left in a deck that is set by gap', () => {
  const inputs = { ...readInputs(deckModel), mode: 'gap', targetGapMm: 15 };
  expect(getValue(deckModel.calculate(inputs)).boardCount).toBe(10);
});

it('leaves the lintel out of a wall’s timber pieces', () => {
  const pieces = listWallPieces(getValue(wallModel.calculate(readInputs(wallModel))));
  expect(pieces.map(({ name }) => name)).toEqual([
    'Bottom plate / Top plate',
    'Stud',
    'Jack stud',
    'Sill',
    'Lower cripple',
    'Upper cripple',
  ]);
});

it.each([
  ['riseMm', ['angleDegrees', 'riseMm']],
  ['runMm', ['angleDegrees', 'runMm']],
  ['angleDegrees', ['runMm', 'angleDegrees']],
])('after an edit of %s, solves a triangle from %j', (name, givenNames) => {
  expect(setGivenValue(readInputs(triangleModel), name, 30).given.map((given) => given.name)).toEqual(
    givenNames,
  );
});
