export { checkInput, countPieces } from './check-input';
export {
  createFirstFitTask,
  isFewestPossible,
  optimizeCutList,
  type OptimizeOptions,
  packFirstFitDecreasing,
  type SearchProgress,
} from './optimize';
export { type Cut, type CutPlan, planCuts } from './plan-cuts';
export type * from './types';
