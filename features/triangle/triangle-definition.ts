import type { CalculatorDefinition, Solution } from '@/features/calculator/calculator-definition';
import { triangleModel, type TriangleInputs, type TriangleValue } from '@/lib/calculators/models/triangle';
import type { TriangleError } from '@/lib/calculators/triangle';
import type { LabelledValue } from '@/lib/reports/report';
import { formatEnteredLength } from '@/lib/units/format-entered-length';
import { formatLength } from '@/lib/units/format-length';
import { formatDecimal } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { drawSquare } from './draw-square';
import { drawTriangle } from './draw-triangle';
import { buildSquareReport } from './square-report';
import { SQUARE_LABELS, TRIANGLE_LABELS } from './triangle-labels';
import { TRIANGLE_PRESETS } from './triangle-presets';
import { buildTriangleReport } from './triangle-report';

type ModeSolution = {
  [Mode in TriangleInputs['mode']]: { mode: Mode } & Solution<
    Extract<TriangleInputs, { mode: Mode }>,
    Extract<TriangleValue, { mode: Mode }>
  >;
}[TriangleInputs['mode']];

/** Narrows `inputs` and `value` together, which their separate unions cannot do. */
function narrowSolution({ inputs, value }: Solution<TriangleInputs, TriangleValue>): ModeSolution {
  if (inputs.mode === 'solve' && value.mode === 'solve') return { mode: 'solve', inputs, value };
  if (inputs.mode === 'square' && value.mode === 'square') return { mode: 'square', inputs, value };
  throw new Error(`inputs.mode "${inputs.mode}" differs from value.mode "${value.mode}"`);
}

function listTriangleInputs(inputs: TriangleInputs, units: UnitPreferences): LabelledValue[] {
  if (inputs.mode === 'solve') {
    return inputs.given.map(({ name, value }) => ({
      label: TRIANGLE_LABELS[name],
      value: name === 'angleDegrees' ? `${formatDecimal(value, 2)}°` : formatEnteredLength(value, units),
    }));
  }
  return (['sideAMm', 'sideBMm', 'measuredDiagonalMm'] as const).flatMap((key) => {
    const lengthMm = inputs[key];
    return lengthMm === undefined
      ? []
      : { label: SQUARE_LABELS[key], value: formatEnteredLength(lengthMm, units) };
  });
}

function describeFix(inputs: TriangleInputs, units: UnitPreferences): string {
  if (inputs.mode === 'square') {
    const diagonal = formatLength(Math.hypot(inputs.sideAMm, inputs.sideBMm), units);
    return `Measure again: these sides are square at ${diagonal}.`;
  }
  const leg = inputs.given.find(({ name }) => name !== 'diagonalMm');
  if (!leg || inputs.given.some(({ name }) => name === 'angleDegrees')) {
    return 'Use an angle over 0° and under 90°.';
  }
  const legName = TRIANGLE_LABELS[leg.name].toLowerCase();
  return `The diagonal must be longer than the ${legName}, ${formatEnteredLength(leg.value, units)}.`;
}

export const triangleDefinition: CalculatorDefinition<TriangleInputs, TriangleValue, TriangleError> = {
  model: triangleModel,
  createExample: (unitSystem, currentInputs) =>
    TRIANGLE_PRESETS[unitSystem].examples[currentInputs?.mode ?? 'solve'],
  buildReport: (solution, units) => {
    const { mode, inputs, value } = narrowSolution(solution);
    return mode === 'solve'
      ? buildTriangleReport(inputs, value, units)
      : buildSquareReport(inputs, value, units);
  },
  listInputs: listTriangleInputs,
  listDrawings: (solution, units) => {
    const { mode, inputs, value } = narrowSolution(solution);
    return [() => (mode === 'solve' ? drawTriangle(inputs, value, units) : drawSquare(inputs, value, units))];
  },
  describeError: (error, inputs, units) =>
    error.code === 'invalid_triangle'
      ? { title: 'No triangle is possible', message: describeFix(inputs, units) }
      : undefined,
};
