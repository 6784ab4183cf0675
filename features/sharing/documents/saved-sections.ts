import { concreteDefinition } from '@/features/concrete/concrete-definition';
import { cutListDefinition } from '@/features/cut-list/cut-list-definition';
import { deckDefinition } from '@/features/deck/deck-definition';
import { flooringDefinition } from '@/features/flooring/flooring-definition';
import { rafterDefinition } from '@/features/rafter/rafter-definition';
import { runningDefinition } from '@/features/running/running-definition';
import { spacingDefinition } from '@/features/spacing/spacing-definition';
import { stairsDefinition } from '@/features/stairs/stairs-definition';
import { timberDefinition } from '@/features/timber/timber-definition';
import { triangleDefinition } from '@/features/triangle/triangle-definition';
import { wallDefinition } from '@/features/wall/wall-definition';
import type { CalculationKind } from '@/lib/calculators/calculator-model';
import { isCalculationKind } from '@/lib/calculators/registry';
import { readSavedCalculation } from '@/lib/calculators/saved-calculation';
import type { SavedRow } from '@/lib/materials/saved-row';
import type { DocumentSection } from '@/lib/sharing/document';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { createCalculationSection, type PrintableDefinition } from './calculation-document';

/** No calculator's screen may import this module, or the imports form a cycle. */
const DEFINITIONS: Record<CalculationKind, PrintableDefinition<unknown, unknown>> = {
  stairs: stairsDefinition,
  wall: wallDefinition,
  concrete: concreteDefinition,
  cutlist: cutListDefinition,
  deck: deckDefinition,
  flooring: flooringDefinition,
  triangle: triangleDefinition,
  running: runningDefinition,
  rafter: rafterDefinition,
  spacing: spacingDefinition,
  timber: timberDefinition,
};

/** Undefined if this app version cannot read `row`. */
export function createSavedSection(row: SavedRow, units: UnitPreferences): DocumentSection | undefined {
  if (!isCalculationKind(row.kind)) return undefined;
  const definition = DEFINITIONS[row.kind];
  const saved = readSavedCalculation(definition.model, row);
  return saved.ok
    ? { ...createCalculationSection(definition, saved.value, units), title: row.title }
    : undefined;
}
