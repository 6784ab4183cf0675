import type { CalculatorPartProps } from '@/features/calculator/calculator-props';
import type { WallInputs } from '@/lib/calculators/models/wall';
import type { WallValue } from '@/lib/calculators/wall';

export type WallPartProps = CalculatorPartProps<WallInputs, WallValue>;
