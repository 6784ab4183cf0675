import { planCuts, type CutPlan, type SheetLayout, type SheetSettings } from '@/lib/calculators/cut-list';

const EMPTY_PLAN: CutPlan = { cuts: [], offcuts: [], stageCount: 0 };
const plansBySheet = new WeakMap<SheetLayout, CutPlan>();

/** Plans a sheet's cuts once, for the report, the drawing and the steps. A layout belongs to one `settings`. */
export function getCutPlan(settings: SheetSettings, sheet: SheetLayout): CutPlan {
  const plan = plansBySheet.get(sheet) ?? planCuts(settings, sheet.placements) ?? EMPTY_PLAN;
  plansBySheet.set(sheet, plan);
  return plan;
}
