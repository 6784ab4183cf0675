import type { WallFrameInputs, WallOpening } from '@/lib/calculators/wall';

export const STRAIGHT_WALL: WallFrameInputs = {
  lengthMm: 3600,
  startHeightMm: 2400,
  endHeightMm: 2400,
  studSpacingMm: 600,
  layoutDirection: 'left',
  timberThicknessMm: 45,
  topPlateCount: 1,
  doubleStuds: 'none',
  intersections: [],
};

export const WINDOW: WallOpening = {
  positionMm: 1000,
  widthMm: 1200,
  heightMm: 1000,
  headHeightMm: 2100,
  lintelDepthMm: 190,
};

export const DOOR: WallOpening = {
  positionMm: 2500,
  widthMm: 860,
  heightMm: 2100,
  headHeightMm: 2100,
  lintelDepthMm: 140,
};
