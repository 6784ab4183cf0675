import { getStepFormat } from '@/lib/calculators/models/stairs';
import { STAIR_REGIONS, type StairRegion } from '@/lib/calculators/stair-regions';
import {
  MAX_STEP_FORMULA_MM,
  MIN_STEP_FORMULA_MM,
  MIN_THROAT_MM,
  type StairsInputs,
  type StairsValue,
  type StairsWarning,
} from '@/lib/calculators/stairs';
import { listDriftNotices } from '@/lib/reports/drift-notices';
import type { ReportNotice } from '@/lib/reports/report';
import type { LengthFormat } from '@/lib/units/format-length';
import { formatComparedLengths } from '@/lib/units/format-limit';
import { formatAngle, formatDecimal } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

/** A pitch that would round to the region's limit gets a second decimal, rounded up. */
function formatSteepPitch(angleDegrees: number, { maxPitchDegrees }: StairRegion): string {
  const pitch = formatAngle(angleDegrees);
  return pitch === `${maxPitchDegrees}°`
    ? `${formatDecimal(Math.ceil(angleDegrees * 100) / 100, 2)}°`
    : pitch;
}

function describeRegionWarning(
  warning: StairsWarning,
  stairs: StairsValue,
  region: StairRegion,
  format: LengthFormat,
): string | undefined {
  const formatLimitAndLength = (lengthMm: number, limitMm = NaN): string => {
    const [length, limit] = formatComparedLengths(lengthMm, [limitMm], format);
    return `${limit}, not ${length}`;
  };
  switch (warning) {
    case 'riser_too_low':
      return `risers of at least ${formatLimitAndLength(stairs.riserHeightMm, region.minRiserMm)}. Raise the max riser.`;
    case 'riser_too_high':
      return `risers of at most ${formatLimitAndLength(stairs.riserHeightMm, region.maxRiserMm)}. Lower the max riser.`;
    case 'going_too_short':
      return `a going of at least ${formatLimitAndLength(stairs.goingMm, region.minGoingMm)}. Allow more run.`;
    case 'going_too_long':
      return `a going of at most ${formatLimitAndLength(stairs.goingMm, region.maxGoingMm)}. Shorten the run.`;
    case 'pitch_too_steep':
      return `a pitch of at most ${region.maxPitchDegrees}°, not ${formatSteepPitch(stairs.angleDegrees, region)}. Allow more run.`;
    case 'flight_too_high':
      return `a rise in one flight of at most ${formatLimitAndLength(stairs.finishedRiseMm, region.maxFlightRiseMm)}. Add a landing.`;
    case 'too_many_risers':
      return `at most ${region.maxFlightRiserCount} risers in one flight. Add a landing.`;
    default:
      return undefined;
  }
}

function listRegionNotices(stairs: StairsValue, region: StairRegion, format: LengthFormat): ReportNotice[] {
  const messages = stairs.warnings.flatMap(
    (warning) => describeRegionWarning(warning, stairs, region, format) ?? [],
  );
  if (messages.length === 0) return [{ tone: 'success', message: `Within ${region.name} guidance` }];
  return messages.map((message) => ({ tone: 'warning', message: `${region.name} guidance: ${message}` }));
}

function createStepFormulaNotice(stairs: StairsValue, format: LengthFormat): ReportNotice {
  const [sum, ...limits] = formatComparedLengths(
    stairs.stepFormulaMm,
    [MIN_STEP_FORMULA_MM, MAX_STEP_FORMULA_MM],
    { ...format, isInchesOnly: true },
  ).map((text) => text.replace(' mm', ''));
  const range = limits.join('–');
  if (!stairs.warnings.includes('step_formula_out_of_range')) {
    // The range in fractional inches takes a second line on a small phone.
    return {
      tone: 'success',
      message: `2R + G is ${sum}, within ${format.unitSystem === 'metric' ? range : 'range'}`,
    };
  }
  const advice = stairs.stepFormulaMm < MIN_STEP_FORMULA_MM ? 'Allow more run.' : 'Shorten the run.';
  return { tone: 'warning', message: `2R + G is ${sum}, outside ${range}. ${advice}` };
}

function listThroatNotices(stairs: StairsValue, format: LengthFormat): ReportNotice[] {
  if (!stairs.warnings.includes('throat_too_small')) return [];
  const [throat, minimum] = formatComparedLengths(stairs.throatMm, [MIN_THROAT_MM], format);
  return [{ tone: 'warning', message: `The throat is ${throat}, under ${minimum}. Use a wider stringer.` }];
}

/** The checks that passed are listed only while none has failed. */
export function listStairsNotices(
  inputs: StairsInputs,
  stairs: StairsValue,
  units: UnitPreferences,
): ReportNotice[] {
  const format = getStepFormat(inputs, stairs, units);
  const risers = {
    name: 'riser',
    gaugeName: 'steps',
    lengthMm: stairs.riserHeightMm,
    repeatCount: stairs.riserCount,
  };
  const checks = [
    createStepFormulaNotice(stairs, format),
    ...listThroatNotices(stairs, format),
    ...(inputs.region ? listRegionNotices(stairs, STAIR_REGIONS[inputs.region], format) : []),
  ];
  const warnings = checks.filter(({ tone }) => tone === 'warning');
  return [
    ...(warnings.length > 0 ? warnings : checks),
    // A metric riser is shown to 0.1 mm, which does not drift.
    ...(units.unitSystem === 'imperial' ? listDriftNotices(risers, format) : []),
  ];
}
