import type { CalculatorDefinition } from '@/features/calculator/calculator-definition';
import { wallModel, type WallInputs } from '@/lib/calculators/models/wall';
import type { WallError, WallValue } from '@/lib/calculators/wall';
import type { GatedAction } from '@/lib/entitlement/gates';

import { describeWallError } from './describe-wall-error';
import { drawWall } from './drawings/draw-wall';
import { listWallInputs } from './report/list-wall-inputs';
import { buildWallReport } from './report/wall-report';
import { WALL_PRESETS } from './wall-presets';

function findGatedAction({ wallType, openings, noggingRowCount }: WallInputs): GatedAction | undefined {
  if (wallType === 'raked') return { type: 'useRakedWall' };
  if (openings.length > 0) return { type: 'addWallOpening' };
  return noggingRowCount === 0 ? undefined : { type: 'addNoggings' };
}

export const wallDefinition: CalculatorDefinition<WallInputs, WallValue, WallError> = {
  model: wallModel,
  createExample: (unitSystem) => WALL_PRESETS[unitSystem].example,
  buildReport: buildWallReport,
  listInputs: listWallInputs,
  listDrawings: ({ inputs, value }, units) => [(highlightId) => drawWall(inputs, value, units, highlightId)],
  describeError: describeWallError,
  findGatedAction,
};
