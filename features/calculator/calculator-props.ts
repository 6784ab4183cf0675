import type { ComponentType } from 'react';

import type { CalculationError } from '@/lib/calculators/calculator-model';

import type { CalculatorDefinition, Solution } from './calculator-definition';

/** What the frame gives a calculator's own components. */
export interface CalculatorPartProps<Inputs, Value> {
  inputs: Inputs;
  /** The function form is for a change that lands later, such as an undo. */
  setInputs: (update: Inputs | ((inputs: Inputs) => Inputs)) => void;
  /** Undefined while the inputs are invalid or locked. */
  value: Value | undefined;
  /** Shows a better result than `model.calculate` gave, for as long as its `inputs` are current. */
  replaceSolution: (solution: Solution<Inputs, Value>) => void;
  isReadOnly: boolean;
  /** The row or shape that was last tapped. */
  selectedId: string | undefined;
  select: (id: string | undefined) => void;
}

export type CalculatorPart<Inputs, Value> = ComponentType<CalculatorPartProps<Inputs, Value>>;

export interface CalculatorProps<Inputs, Value, Failure extends CalculationError> {
  definition: CalculatorDefinition<Inputs, Value, Failure>;
  /** The input tabs, which come before the report's tables. A form's title is its tab id. */
  forms: readonly [CalculatorForm<Inputs, Value>, ...CalculatorForm<Inputs, Value>[]];
  /** Shown under the result, and mounted for as long as the screen is. */
  Status?: CalculatorPart<Inputs, Value>;
  /** Each is shown above its table. */
  tableActions?: readonly { tableId: string; Action: CalculatorPart<Inputs, Value> }[];
}

export interface CalculatorForm<Inputs, Value> {
  title: string;
  Form: CalculatorPart<Inputs, Value>;
}
