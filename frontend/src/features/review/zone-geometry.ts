import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { kinks } from '@turf/kinks';

import { convertToPoint, createRuler, type Position } from '@/features/legality/geodesy';

import { closeRing } from './outline';

const CIRCLE_VERTEX_COUNT = 64;
/** The smallest radius of curvature of the WGS 84 ellipsoid, so that no direction falls short of the radius. */
const MIN_EARTH_RADIUS_M = 6_335_439;
/** Covers the rounding of the vertices and the curvature of an edge that is straight in degrees. */
const CIRCLE_MARGIN = 1.001;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MIN_AREA_M2 = 1;
/** The search for crossings is quadratic, so larger outlines are checked by the server only. */
const MAX_CHECKED_VERTEX_COUNT = 300;

export interface GeometryProblem {
  cause: 'tooFewVertices' | 'crossesAntimeridian' | 'selfIntersects' | 'noArea' | 'holeOutside' | 'invalid';
  /** Where the edges cross. */
  position?: Position;
}

/** Rounds to about 1 cm. */
export function roundPosition([lng, lat]: Position): Position {
  return [Number(lng.toFixed(7)), Number(lat.toFixed(7))];
}

/** Returns a counterclockwise polygon that circumscribes the circle, so no point within `radiusM` is outside it. */
export function buildCircleVertices([lng, lat]: Position, radiusM: number): Position[] {
  const step = (2 * Math.PI) / CIRCLE_VERTEX_COUNT;
  const arc = (radiusM * CIRCLE_MARGIN) / Math.cos(step / 2) / MIN_EARTH_RADIUS_M;
  const [sinLat, cosLat] = [Math.sin(lat * RADIANS_PER_DEGREE), Math.cos(lat * RADIANS_PER_DEGREE)];
  return Array.from({ length: CIRCLE_VERTEX_COUNT }, (_value, index) => {
    const azimuth = -index * step;
    const sinVertexLat = sinLat * Math.cos(arc) + cosLat * Math.sin(arc) * Math.cos(azimuth);
    const lngOffset = Math.atan2(Math.sin(azimuth) * Math.sin(arc) * cosLat, Math.cos(arc) - sinLat * sinVertexLat);
    const vertex = convertToPoint([lng + lngOffset / RADIANS_PER_DEGREE, Math.asin(sinVertexLat) / RADIANS_PER_DEGREE]);
    return roundPosition([vertex.lng, vertex.lat]);
  });
}

/** Returns the first reason for which the server would refuse the polygon of `vertices` with `holes`, or null. */
export function findGeometryProblem(vertices: Position[], holes: Position[][]): GeometryProblem | null {
  const [firstVertex] = vertices;
  if (!firstVertex || vertices.length < 3) return { cause: 'tooFewVertices' };
  const ring = closeRing(vertices);
  if (ring.some(([lng], index) => Math.abs(lng - (ring[index + 1]?.[0] ?? lng)) > 180)) {
    return { cause: 'crossesAntimeridian' };
  }
  if (vertices.length > MAX_CHECKED_VERTEX_COUNT) return null;
  const polygon = { type: 'Polygon' as const, coordinates: [ring] };
  const crossing = kinks(polygon).features[0];
  if (crossing) return { cause: 'selfIntersects', position: crossing.geometry.coordinates as Position };
  if (createRuler(convertToPoint(firstVertex)).area([ring]) < MIN_AREA_M2) return { cause: 'noArea' };
  return holes.flat().every((position) => booleanPointInPolygon(position, polygon)) ? null : { cause: 'holeOutside' };
}

/** Classifies the server's English cause of `invalid_geometry`, such as "Self-intersection[2.5 48.5]" from PostGIS. */
export function parseGeometryRefusal(cause: string): GeometryProblem {
  const [, lng, lat] = /self-intersection\[(\S+) (\S+)\]/i.exec(cause) ?? [];
  if (lng && lat) return { cause: 'selfIntersects', position: [Number(lng), Number(lat)] };
  return { cause: cause.startsWith('Hole lies outside shell') ? 'holeOutside' : 'invalid' };
}
