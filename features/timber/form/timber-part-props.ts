import type { CalculatorPartProps } from '@/features/calculator/calculator-props';
import type { TimberInputs, TimberValue } from '@/lib/calculators/timber-order';

export type TimberPartProps = CalculatorPartProps<TimberInputs, TimberValue>;
