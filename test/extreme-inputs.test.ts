import * as fc from 'fast-check';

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
import SAVED_ROWS from '@/lib/calculators/fixtures/saved-calculations.json';
import { layoutDrawing } from '@/lib/diagram/layout-drawing';
import { FRACTION_DENOMINATORS, UNIT_SYSTEMS } from '@/lib/units/unit-preferences';

import { assertProperty } from './calculator-assertions';
import { getOutcome } from './calculator-outcome';

const DEFINITIONS = [
  concreteDefinition,
  cutListDefinition,
  deckDefinition,
  flooringDefinition,
  rafterDefinition,
  runningDefinition,
  spacingDefinition,
  stairsDefinition,
  timberDefinition,
  triangleDefinition,
  wallDefinition,
];
const EXTREME_VALUES = [NaN, -1, 0, 1e-9, 0.02, 0.4, 1, 2, 89.9999999, 2000, 2001, 99_999, 1e30];
const VIEWPORT = { width: 288, height: 160 };

/** Replaces about one number in six, at any depth, with an extreme value. */
function mutateNumbers(value): fc.Arbitrary<unknown> {
  if (Array.isArray(value)) return fc.tuple(...value.map(mutateNumbers));
  if (typeof value === 'object') {
    return fc.record(
      Object.fromEntries(Object.entries(value).map(([key, item]) => [key, mutateNumbers(item)])),
    );
  }
  if (typeof value !== 'number') return fc.constant(value);
  return fc.oneof({ weight: 5, arbitrary: fc.constant(value) }, fc.constantFrom(...EXTREME_VALUES));
}

function listDisplayedValues(outcome) {
  if (outcome.status === 'invalid') return [outcome.title, outcome.message];
  const { report, drawings } = outcome;
  const geometry = drawings.slice(0, 3).map((buildDrawing) => layoutDrawing(buildDrawing(), VIEWPORT));
  return [report, report.tables.map((table) => table.listRows()), geometry];
}

it.each(DEFINITIONS.map((definition) => [definition.model.kind, definition]))(
  'a %s calculation gives finite results or an error for extreme inputs',
  (kind, definition) => {
    const samples = [
      SAVED_ROWS[kind].inputs,
      ...UNIT_SYSTEMS.map((system) => definition.createExample(system)),
    ];
    const preferences = fc.record({
      unitSystem: fc.constantFrom(...UNIT_SYSTEMS),
      fractionDenominator: fc.constantFrom(...FRACTION_DENOMINATORS),
    });
    assertProperty(
      fc.tuple(fc.oneof(...samples.map(mutateNumbers)), preferences),
      ([inputs, units]) => {
        const text = JSON.stringify(
          listDisplayedValues(getOutcome(definition, inputs, units)),
          (_key, item) => (typeof item === 'number' && !Number.isFinite(item) ? `${item}` : item),
        );
        expect(/.{0,60}(NaN|Infinity|undefined|\de\+\d|"–"|– mm)/.exec(text)?.[0]).toBeUndefined();
      },
      60,
    );
  },
);
