import type { ErrorText } from '@/features/calculator/calculator-definition';
import { describeCommonError } from '@/features/calculator/describe-error';
import type { WallInputs } from '@/lib/calculators/models/wall';
import type { OutOfRangeError } from '@/lib/calculators/validation';
import type { OpeningError, WallError } from '@/lib/calculators/wall';
import { formatMaximumLength, formatMinimumLength } from '@/lib/units/format-limit';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { getIntersectionName, getOpeningName } from './wall-names';

function describeOpeningError(error: OpeningError, inputs: WallInputs, units: UnitPreferences): ErrorText {
  const name = getOpeningName(inputs.openings, error.openingIndex);
  switch (error.code) {
    case 'opening_outside_wall':
      return {
        title: `${name} doesn’t fit there`,
        message: `Put it between ${formatMinimumLength(error.minimumPositionMm, units)} and ${formatMaximumLength(error.maximumPositionMm, units)} from the left end.`,
      };
    case 'opening_too_wide':
      return {
        title: `${name} is too wide`,
        message:
          error.maximumWidthMm > 0
            ? `This wall takes an opening up to ${formatMaximumLength(error.maximumWidthMm, units)} wide.`
            : 'This wall is too short for an opening. Check its length.',
      };
    case 'opening_too_tall':
      return {
        title: `${name} is too high`,
        message:
          error.maximumHeadHeightMm > inputs.timberThicknessMm
            ? `Its lintel hits the top plate. Keep the head to ${formatMaximumLength(error.maximumHeadHeightMm, units)}, or use a shallower lintel.`
            : 'Its lintel is deeper than the wall allows. Check the lintel depth and the wall height.',
      };
    case 'opening_below_floor':
      return { title: `${name} goes below the floor`, message: 'Make it less tall, or raise its head.' };
    case 'opening_sill_too_low':
      return {
        title: `${name} is too low`,
        message: `Its sill hits the bottom plate. Leave ${formatMinimumLength(error.minimumSillHeightMm, units)} under the opening.`,
      };
    case 'opening_overlaps_opening': {
      const otherName = getOpeningName(inputs.openings, error.otherOpeningIndex);
      return {
        title: `${name} hits ${otherName}`,
        message: `Keep it ${formatMinimumLength(3 * inputs.timberThicknessMm, units)} clear of ${otherName}.`,
      };
    }
    case 'opening_overlaps_intersection': {
      const otherName = getIntersectionName(error.intersectionIndex);
      return {
        title: `${name} hits ${otherName}`,
        message: `Keep it ${formatMinimumLength(inputs.timberThicknessMm, units)} clear of ${otherName}.`,
      };
    }
  }
}

function describeOutsideIntersection(index: number, inputs: WallInputs, units: UnitPreferences): ErrorText {
  const halfWidthMm = (inputs.intersections[index]?.widthMm ?? 0) / 2;
  return {
    title: `${getIntersectionName(index)} misses the wall`,
    message:
      2 * halfWidthMm > inputs.lengthMm
        ? 'It is thicker than this wall is long. Check its thickness.'
        : `Put its centre between ${formatMinimumLength(halfWidthMm, units)} and ${formatMaximumLength(inputs.lengthMm - halfWidthMm, units)} from the left end.`,
  };
}

/** Names the opening or joining wall that a field such as `openings.1.widthMm` belongs to. */
function describeItemRangeError(
  error: OutOfRangeError,
  inputs: WallInputs,
  units: UnitPreferences,
): ErrorText | undefined {
  const [listName, indexText] = error.field.split('.');
  if (listName !== 'openings' && listName !== 'intersections') return undefined;
  const index = Number(indexText);
  const name = listName === 'openings' ? getOpeningName(inputs.openings, index) : getIntersectionName(index);
  const isFieldEmpty = Object.entries(inputs[listName][index] ?? {}).some(
    ([key, value]) => error.field.endsWith(`.${key}`) && Number.isNaN(value),
  );
  return {
    title: `Check ${name}`,
    message: isFieldEmpty ? 'Fill in the missing measurement.' : describeCommonError(error, units).message,
  };
}

export function describeWallError(
  error: WallError,
  inputs: WallInputs,
  units: UnitPreferences,
): ErrorText | undefined {
  switch (error.code) {
    case 'too_many_items':
      return undefined;
    case 'out_of_range':
      return describeItemRangeError(error, inputs, units);
    case 'insufficient_wall_height':
      return {
        title: 'The wall is too low',
        message: 'The plates leave no room for a stud. Make it higher.',
      };
    case 'spacing_too_small': {
      const minimumMm = (inputs.doubleStuds === 'all' ? 2 : 1) * inputs.timberThicknessMm;
      return {
        title: 'The studs would touch',
        message: `Use a spacing over ${formatMinimumLength(minimumMm, units)}.`,
      };
    }
    case 'intersection_outside_wall':
      return describeOutsideIntersection(error.intersectionIndex, inputs, units);
    default:
      return describeOpeningError(error, inputs, units);
  }
}
