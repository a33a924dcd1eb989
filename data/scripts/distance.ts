export type Position = { lat: number; lng: number };

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the equirectangular distance, which is accurate for the few kilometres that the scripts compare. */
export function estimateDistanceM(from: Position, to: Position): number {
  const eastDegrees = (to.lng - from.lng) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return Math.hypot(eastDegrees, to.lat - from.lat) * RADIANS_PER_DEGREE * EARTH_RADIUS_M;
}
