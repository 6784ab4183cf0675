import type { CalculationError, CalculatorModel } from '@/lib/calculators/calculator-model';
import type { Drawing } from '@/lib/diagram/drawing';
import type { GatedAction } from '@/lib/entitlement/gates';
import type { LabelledValue, Report } from '@/lib/reports/report';
import type { UnitPreferences, UnitSystem } from '@/lib/units/unit-preferences';

/** Valid inputs and the one result that they gave. */
export interface Solution<Inputs, Value> {
  inputs: Inputs;
  value: Value;
}

export interface ErrorText {
  /** Replaces "No result" above the title. */
  caption?: string;
  /** Stands in for the headline, such as "Boards don't fit". */
  title: string;
  /** How to fix it. It also appears under the error's field. */
  message: string;
}

/** Builds one drawing on demand. `highlightId` is the active field or the selected row. */
export type DrawingBuilder = (highlightId?: string) => Drawing;

/** How one calculator reads on a screen and on paper. It holds no React, so benchmarks can call it. */
export interface CalculatorDefinition<Inputs, Value, Failure extends CalculationError = CalculationError> {
  model: CalculatorModel<Inputs, Value, Failure>;
  /** Inputs in round numbers of `unitSystem`, for a first visit and for Reset, which passes `currentInputs`. */
  createExample(unitSystem: UnitSystem, currentInputs?: Inputs): Inputs;
  buildReport(solution: Solution<Inputs, Value>, units: UnitPreferences): Report;
  /** The inputs as a shared cut sheet lists them. */
  listInputs(inputs: Inputs, units: UnitPreferences): LabelledValue[];
  listDrawings(solution: Solution<Inputs, Value>, units: UnitPreferences): DrawingBuilder[];
  /** The drawing to turn to for a field, a row or a tab. Undefined stays on the current one. */
  findDrawingIndex?(focusId: string, solution: Solution<Inputs, Value>): number | undefined;
  /** Names the drawings, as in "Sheet 2 of 3", and adds buttons to page through them. */
  drawingPageName?: string;
  /** Undefined leaves `out_of_range` and `too_many_items` to the frame's wording. */
  describeError?(error: Failure, inputs: Inputs, units: UnitPreferences): ErrorText | undefined;
  /** An answer that the valid inputs already give while others are missing. */
  formatPartialHeadline?(inputs: Inputs, units: UnitPreferences): string | undefined;
  /** The Pro action that `inputs` rely on. A tier without it gets no result. */
  findGatedAction?(inputs: Inputs): GatedAction | undefined;
}
