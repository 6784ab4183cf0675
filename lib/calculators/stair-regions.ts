import { LENGTH_TOLERANCE_MM } from './validation';

export const STAIR_REGION_IDS = ['us', 'australia', 'england', 'new_zealand', 'canada'] as const;

export type StairRegionId = (typeof STAIR_REGION_IDS)[number];

/** Limits for private stairs. They come from secondary sources, so screens label them guidance. */
export interface StairRegion {
  name: string;
  minRiserMm?: number;
  maxRiserMm: number;
  minGoingMm: number;
  maxGoingMm?: number;
  maxPitchDegrees?: number;
  maxFlightRiseMm?: number;
  maxFlightRiserCount?: number;
  maxBalusterGapMm: number;
}

export const STAIR_REGIONS: Record<StairRegionId, StairRegion> = {
  us: {
    name: 'US IRC',
    maxRiserMm: 196.85,
    minGoingMm: 254,
    maxFlightRiseMm: 3835.4,
    maxBalusterGapMm: 101.6,
  },
  australia: {
    name: 'Australia',
    minRiserMm: 115,
    maxRiserMm: 190,
    minGoingMm: 240,
    maxGoingMm: 355,
    maxFlightRiserCount: 18,
    maxBalusterGapMm: 125,
  },
  england: {
    name: 'England',
    minRiserMm: 150,
    maxRiserMm: 220,
    minGoingMm: 220,
    maxGoingMm: 300,
    maxPitchDegrees: 42,
    maxBalusterGapMm: 100,
  },
  new_zealand: {
    name: 'New Zealand',
    maxRiserMm: 190,
    minGoingMm: 280,
    maxPitchDegrees: 37,
    maxFlightRiseMm: 4000,
    maxBalusterGapMm: 100,
  },
  canada: {
    name: 'Canada',
    minRiserMm: 125,
    maxRiserMm: 200,
    minGoingMm: 255,
    maxGoingMm: 355,
    maxFlightRiseMm: 3700,
    maxBalusterGapMm: 100,
  },
};

export type StairRegionWarning =
  | 'riser_too_low'
  | 'riser_too_high'
  | 'going_too_short'
  | 'going_too_long'
  | 'pitch_too_steep'
  | 'flight_too_high'
  | 'too_many_risers';

interface Flight {
  finishedRiseMm: number;
  riserCount: number;
  riserHeightMm: number;
  goingMm: number;
  angleDegrees: number;
}

function isBelow(value: number, minimum = -Infinity): boolean {
  return value < minimum - LENGTH_TOLERANCE_MM;
}

function isAbove(value: number, maximum = Infinity): boolean {
  return value > maximum + LENGTH_TOLERANCE_MM;
}

export function listRegionWarnings(flight: Flight, regionId: StairRegionId): StairRegionWarning[] {
  const region = STAIR_REGIONS[regionId];
  const warnings: StairRegionWarning[] = [];
  if (isBelow(flight.riserHeightMm, region.minRiserMm)) warnings.push('riser_too_low');
  if (isAbove(flight.riserHeightMm, region.maxRiserMm)) warnings.push('riser_too_high');
  if (isBelow(flight.goingMm, region.minGoingMm)) warnings.push('going_too_short');
  if (isAbove(flight.goingMm, region.maxGoingMm)) warnings.push('going_too_long');
  if (isAbove(flight.angleDegrees, region.maxPitchDegrees)) warnings.push('pitch_too_steep');
  if (isAbove(flight.finishedRiseMm, region.maxFlightRiseMm)) warnings.push('flight_too_high');
  if (isAbove(flight.riserCount, region.maxFlightRiserCount)) warnings.push('too_many_risers');
  return warnings;
}
