import { STAIR_REGIONS, type StairRegion } from '@/lib/calculators/stair-regions';
import {
  MAX_STEP_FORMULA_MM,
  MIN_STEP_FORMULA_MM,
  MIN_THROAT_MM,
  type StairsInputs,
  type StairsValue,
  type StairsWarning,
} from '@/lib/calculators/stairs';
import type { ReportNotice } from '@/lib/reports/report';
import { formatLength, formatLengthValue } from '@/lib/units/format-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

function describeRegionWarning(
  warning: StairsWarning,
  region: StairRegion,
  units: UnitPreferences,
): string | undefined {
  const format = (lengthMm = 0): string => formatLength(lengthMm, units);
  switch (warning) {
    case 'riser_too_low':
      return `risers of at least ${format(region.minRiserMm)}. Raise the max riser.`;
    case 'riser_too_high':
      return `risers of at most ${format(region.maxRiserMm)}. Lower the max riser.`;
    case 'going_too_short':
      return `a going of at least ${format(region.minGoingMm)}. Allow more run.`;
    case 'going_too_long':
      return `a going of at most ${format(region.maxGoingMm)}. Shorten the run.`;
    case 'pitch_too_steep':
      return `a pitch of at most ${region.maxPitchDegrees}°. Allow more run.`;
    case 'flight_too_high':
      return `at most ${format(region.maxFlightRiseMm)} of rise in one flight. Add a landing.`;
    case 'too_many_risers':
      return `at most ${region.maxFlightRiserCount} risers in one flight. Add a landing.`;
    default:
      return undefined;
  }
}

function listRegionNotices(stairs: StairsValue, region: StairRegion, units: UnitPreferences): ReportNotice[] {
  const messages = stairs.warnings.flatMap((warning) => describeRegionWarning(warning, region, units) ?? []);
  if (messages.length === 0) return [{ tone: 'success', message: `Within ${region.name} guidance` }];
  return messages.map((message) => ({ tone: 'warning', message: `${region.name} guidance: ${message}` }));
}

function createStepFormulaNotice(stairs: StairsValue, units: UnitPreferences): ReportNotice {
  const format = (lengthMm: number): string =>
    formatLengthValue(lengthMm, { ...units, isInchesOnly: true, precision: 'fine' });
  const formula = `2R + G is ${format(stairs.stepFormulaMm)}`;
  const range = `${format(MIN_STEP_FORMULA_MM)}–${format(MAX_STEP_FORMULA_MM)}`;
  if (!stairs.warnings.includes('step_formula_out_of_range')) {
    return { tone: 'success', message: `${formula}, within ${range}` };
  }
  const advice = stairs.stepFormulaMm < MIN_STEP_FORMULA_MM ? 'Allow more run.' : 'Shorten the run.';
  return { tone: 'warning', message: `${formula}, outside ${range}. ${advice}` };
}

export function listStairsNotices(
  inputs: StairsInputs,
  stairs: StairsValue,
  units: UnitPreferences,
): ReportNotice[] {
  const notices = [createStepFormulaNotice(stairs, units)];
  if (stairs.warnings.includes('throat_too_small')) {
    const throat = formatLength(stairs.throatMm, { ...units, precision: 'fine' });
    const minimum = formatLength(MIN_THROAT_MM, units);
    notices.push({
      tone: 'warning',
      message: `The throat is ${throat}, under ${minimum}. Use a wider stringer.`,
    });
  }
  return inputs.region
    ? [...notices, ...listRegionNotices(stairs, STAIR_REGIONS[inputs.region], units)]
    : notices;
}
