import type { UnitPreferences } from '@/lib/units/unit-preferences';

import type { CalculationKind, CalculatorModel } from './calculator-model';
import { cutListModel } from './cut-list/model';
import { concreteModel } from './models/concrete';
import { deckModel } from './models/deck';
import { flooringModel } from './models/flooring';
import { rafterModel } from './models/rafter';
import { runningModel } from './models/running';
import { spacingModel } from './models/spacing';
import { stairsModel } from './models/stairs';
import { timberModel } from './models/timber';
import { triangleModel } from './models/triangle';
import { wallModel } from './models/wall';
import { readSavedCalculation, type SavedCalculationData } from './saved-calculation';

/** `kind` is any string, because a newer app version can sync kinds that this one lacks. */
export interface SavedCalculationRow extends SavedCalculationData {
  kind: string;
}

const NEWER_VERSION_SUMMARY = 'Update Storypole to open this';
const INVALID_SUMMARY = 'This calculation can’t be opened';

const MODELS: CalculatorModel<unknown, unknown>[] = [
  stairsModel,
  wallModel,
  concreteModel,
  cutListModel,
  deckModel,
  flooringModel,
  triangleModel,
  runningModel,
  rafterModel,
  spacingModel,
  timberModel,
];

export function findModel(kind: string): CalculatorModel<unknown, unknown> | undefined {
  return MODELS.find((model) => model.kind === kind);
}

export function isCalculationKind(kind: string): kind is CalculationKind {
  return findModel(kind) !== undefined;
}

/** One line for a list. A row that cannot be read gets a line that says why. */
export function summarizeCalculation(row: SavedCalculationRow, units: UnitPreferences): string {
  const model = findModel(row.kind);
  if (!model) return NEWER_VERSION_SUMMARY;
  const saved = readSavedCalculation(model, row);
  if (saved.ok) return model.formatSummary(saved.value.inputs, saved.value.value, units);
  return saved.error.code === 'newer_version' ? NEWER_VERSION_SUMMARY : INVALID_SUMMARY;
}
