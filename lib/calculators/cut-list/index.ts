export { countPieces } from './check-input';
export {
  isFewestPossible,
  optimizeCutList,
  type OptimizeOptions,
  packFirstFitDecreasing,
  type SearchProgress,
} from './optimize';
export { type Cut, type CutPlan, planCuts } from './plan-cuts';
export type * from './types';
