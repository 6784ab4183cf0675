export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Lists `count` evenly spaced marks. Each is computed from its index, so no error accumulates. */
export function listMarks(count: number, firstMarkMm: number, stepMm: number): number[] {
  return Array.from({ length: count }, (_, index) => firstMarkMm + index * stepMm);
}

/** A pitch of "x in 12" as an angle. */
export function convertPitchToDegrees(risePer12: number): number {
  return convertToDegrees(Math.atan(risePer12 / 12));
}

/** An angle as the x of a pitch of "x in 12". */
export function convertDegreesToPitch(angleDegrees: number): number {
  return 12 * Math.tan(convertToRadians(angleDegrees));
}
