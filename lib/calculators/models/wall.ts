import { z } from 'zod';

import { createFailure, type Result } from '@/lib/result';
import { formatLength } from '@/lib/units/format-length';
import { formatAngle, formatCount } from '@/lib/units/format-number';

import type { CalculatorModel, Material } from '../calculator-model';
import type { TimberPiece } from '../timber-order';
import { checkLength } from '../validation';
import {
  calculateWall,
  DOUBLE_STUD_MODES,
  LAYOUT_DIRECTIONS,
  type WallError,
  type WallFrameInputs,
  type WallValue,
} from '../wall';
import { createCutList } from '../wall-framing/cut-list';
import { isPlate, splitPlates } from '../wall-framing/plate-joints';

const commonSchema = z.object({
  lengthMm: z.number(),
  studSpacingMm: z.number(),
  layoutDirection: z.enum(LAYOUT_DIRECTIONS),
  timberThicknessMm: z.number(),
  /** The section's other side, such as 90. It only labels the order. */
  timberDepthMm: z.number().optional(),
  topPlateCount: z.number(),
  doubleStuds: z.enum(DOUBLE_STUD_MODES),
  intersections: z.array(z.object({ positionMm: z.number(), widthMm: z.number() })),
  openings: z.array(
    z.object({
      positionMm: z.number(),
      widthMm: z.number(),
      heightMm: z.number(),
      headHeightMm: z.number(),
      lintelDepthMm: z.number(),
      /** Names the opening. The form keeps a door's `heightMm` equal to its `headHeightMm`. */
      isDoor: z.boolean().optional(),
    }),
  ),
  noggingRowCount: z.number(),
});

const inputsSchema = z.discriminatedUnion('wallType', [
  commonSchema.extend({ wallType: z.literal('straight'), heightMm: z.number() }),
  commonSchema.extend({
    wallType: z.literal('raked'),
    startHeightMm: z.number(),
    endHeightMm: z.number(),
  }),
]);

export type WallInputs = z.infer<typeof inputsSchema>;
export type OpeningInputs = WallInputs['openings'][number];

/** Gives a straight wall its two equal heights. */
export function convertToFrameInputs(inputs: WallInputs): WallFrameInputs {
  if (inputs.wallType === 'raked') return inputs;
  return { ...inputs, startHeightMm: inputs.heightMm, endHeightMm: inputs.heightMm };
}

function calculateFromForm(inputs: WallInputs): Result<WallValue, WallError> {
  const result = calculateWall(convertToFrameInputs(inputs));
  if (result.ok) {
    const { timberDepthMm } = inputs;
    const depthError = timberDepthMm !== undefined && checkLength('timberDepthMm', timberDepthMm);
    return depthError ? createFailure(depthError) : result;
  }
  if (inputs.wallType === 'straight' && result.error.field === 'startHeightMm') {
    return createFailure({ ...result.error, field: 'heightMm' });
  }
  return result;
}

/**
 * The cut list as pieces for a timber order. Plates longer than `maxLengthMm` are joined over studs.
 * Lintels are another section, and are left out.
 */
export function listWallPieces({ members, cutList }: WallValue, maxLengthMm = Infinity): TimberPiece[] {
  const hasLongPlate = members.some((member) => isPlate(member) && member.blankLengthMm > maxLengthMm);
  const entries = hasLongPlate ? createCutList(members.filter((member) => !isPlate(member))) : cutList;
  return [
    ...(hasLongPlate ? splitPlates(members, maxLengthMm) : []),
    ...entries
      .filter(({ lintelDepthMm }) => lintelDepthMm === undefined)
      .map(({ name, blankLengthMm, quantity }) => ({ name, lengthMm: blankLengthMm, quantity })),
  ];
}

function listWallMaterials(inputs: WallInputs, wall: WallValue): Material[] {
  const framingSection = { thicknessMm: inputs.timberThicknessMm, widthMm: inputs.timberDepthMm };
  return wall.cutList.map(({ name, blankLengthMm, lintelDepthMm, quantity }) => ({
    type: 'timber',
    ...(lintelDepthMm === undefined ? framingSection : { widthMm: lintelDepthMm }),
    lengthMm: blankLengthMm,
    quantity,
    use: name,
  }));
}

export const wallModel: CalculatorModel<WallInputs, WallValue, WallError> = {
  kind: 'wall',
  schemaVersion: 1,
  inputsSchema,
  calculate: calculateFromForm,
  formatSummary: (inputs, wall, units) => {
    const summary = `${formatLength(inputs.lengthMm, units)} wall, ${formatCount(wall.studs.length, 'stud')}`;
    if (wall.rakeAngleDegrees === 0) return summary;
    return `${summary}, raked ${formatAngle(wall.rakeAngleDegrees)}`;
  },
  listMaterials: listWallMaterials,
};
