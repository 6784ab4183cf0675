import type { CalculationKind, CalculatorModel } from '@/lib/calculators/calculator-model';
import { cutListModel } from '@/lib/calculators/cut-list/model';
import { concreteModel } from '@/lib/calculators/models/concrete';
import { deckModel } from '@/lib/calculators/models/deck';
import { flooringModel } from '@/lib/calculators/models/flooring';
import { rafterModel } from '@/lib/calculators/models/rafter';
import { runningModel } from '@/lib/calculators/models/running';
import { spacingModel } from '@/lib/calculators/models/spacing';
import { stairsModel } from '@/lib/calculators/models/stairs';
import { timberModel } from '@/lib/calculators/models/timber';
import { triangleModel } from '@/lib/calculators/models/triangle';
import { wallModel } from '@/lib/calculators/models/wall';
import { isCalculationKind } from '@/lib/calculators/registry';

const MODELS_BY_KIND: Record<CalculationKind, CalculatorModel<unknown, unknown>> = {
  stairs: stairsModel,
  wall: wallModel,
  concrete: concreteModel,
  cutlist: cutListModel,
  deck: deckModel,
  flooring: flooringModel,
  triangle: triangleModel,
  running: runningModel,
  rafter: rafterModel,
  spacing: spacingModel,
  timber: timberModel,
};

export function findModel(kind: string): CalculatorModel<unknown, unknown> | undefined {
  return isCalculationKind(kind) ? MODELS_BY_KIND[kind] : undefined;
}
