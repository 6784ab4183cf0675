import type { CalculatorPartProps } from '@/features/calculator/calculator-props';
import type { CutListInput, CutListValue } from '@/lib/calculators/cut-list';

export type CutListPartProps = CalculatorPartProps<CutListInput, CutListValue>;
