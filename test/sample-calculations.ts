import { createRequestedInputs } from '@/features/timber/create-requested-inputs';
import type { CalculationKind } from '@/lib/calculators/calculator-model';
import SAVED_CALCULATIONS from '@/lib/calculators/fixtures/saved-calculations.json';
import { listWallPieces, wallModel } from '@/lib/calculators/models/wall';
import { readSavedCalculation } from '@/lib/calculators/saved-calculation';

import { METRIC } from './calculator-outcome';
import { SAMPLE_CALCULATION } from './database/sample-values';

/** The values of a readable saved calculation, with `inputChanges` applied to its kind's fixture. */
export function createCalculation(kind: CalculationKind, title: string, inputChanges: object = {}) {
  const { inputs, results } = SAVED_CALCULATIONS[kind];
  return {
    ...SAMPLE_CALCULATION,
    kind: kind as string,
    title,
    results,
    inputs: { ...inputs, ...inputChanges },
  };
}

/** The timber order that "Work out the timber order" makes from `wallRow` while `units` are displayed. */
export function createWallOrder(
  wallRow: ReturnType<typeof createCalculation>,
  title: string,
  units = METRIC,
) {
  const wall = readSavedCalculation(wallModel, wallRow);
  if (!wall.ok) throw new Error(`wallRow is unreadable: ${wall.error.code}`);
  const { inputs, value } = wall.value;
  const request = {
    thicknessMm: inputs.timberThicknessMm,
    widthMm: inputs.timberDepthMm,
    listPieces: (longestStockMm: number) => listWallPieces(value, longestStockMm),
  };
  return createCalculation('timber', title, createRequestedInputs(request, undefined, units));
}

/** Gives each row its title as its id. */
export function assignIds<Row extends { title: string }>(...rows: Row[]) {
  return rows.map((row) => ({ ...row, id: row.title }));
}

export const NEWER_CALCULATION = { ...createCalculation('deck', 'Entry arch'), kind: 'arch' };
