import simplify from 'simplify-js';

import type { MapPolygon, MapViewport } from '@/adapters/map/map-adapter';
import { VERDICT_FILLS } from '@/constants/theme';
import type { Bounds, Zone } from '@/services/api-schema.gen';

import { getRingBounds, type Position } from './geodesy';
import { getZoneStatus, ZONE_TYPES_BY_SEVERITY } from './verdict';

export const MAX_POLYGON_COUNT = 150;
export const MAX_VERTEX_COUNT = 8_000;
const MAX_VERTEX_COUNT_PER_ZONE = 1_000;
const MIN_ZONE_SIZE_POINTS = 6;
const TOLERANCE_POINTS = 0.4;
/** Fills add up where zones overlap, so a dense view gets lighter ones. */
const DENSE_POLYGON_COUNT = 12;
const FILL_ALPHAS = { sparse: '26', dense: '12' };

export interface ZoneDrawing {
  /** Simplified outlines. They are not zones, so no verdict can be computed from them. */
  polygons: MapPolygon[];
  hasOmittedZones: boolean;
}

/** Returns a bit for each side of `bounds` that `position` lies beyond. */
function getOutcode([lng, lat]: Position, { west, south, east, north }: Bounds): number {
  const horizontalBits = west > east ? 0 : (lng < west ? 1 : 0) | (lng > east ? 2 : 0);
  return horizontalBits | (lat < south ? 4 : 0) | (lat > north ? 8 : 0);
}

/** Removes the vertices whose edges lie beyond one side of `bounds`, which leaves the shape inside unchanged. */
function removeHiddenVertices(ring: Position[], bounds: Bounds): Position[] {
  const keptPositions: Position[] = [];
  ring.forEach((position, index) => {
    const previous = keptPositions.at(-1);
    const next = ring[index + 1];
    const isHidden =
      previous && next && getOutcode(previous, bounds) & getOutcode(position, bounds) & getOutcode(next, bounds);
    if (!isHidden) keptPositions.push(position);
  });
  return keptPositions;
}

function countVertices(rings: number[][][]): number {
  return rings.reduce((count, ring) => count + ring.length, 0);
}

/** Doubles `tolerance` until the rings fit MAX_VERTEX_COUNT_PER_ZONE. Returns no ring when the outer one collapses. */
function simplifyRings(rings: Position[][], tolerance: number): Position[][] {
  const simplified = rings.map((ring) => {
    const points = ring.map(([x, y]) => ({ x, y }));
    return simplify(points, tolerance).map(({ x, y }): Position => [x, y]);
  });
  if ((simplified[0]?.length ?? 0) < 4) return [];
  const drawable = simplified.filter((ring) => ring.length >= 4);
  return countVertices(drawable) > MAX_VERTEX_COUNT_PER_ZONE ? simplifyRings(drawable, tolerance * 2) : drawable;
}

function outlineZone(zone: Zone, bounds: Bounds, tolerance: number): Position[][] {
  const rings = zone.geometry.coordinates as Position[][];
  const isLarge = countVertices(rings) > MAX_VERTEX_COUNT_PER_ZONE;
  return simplifyRings(isLarge ? rings.map((ring) => removeHiddenVertices(ring, bounds)) : rings, tolerance);
}

/** Orders the zones that are large enough to see by severity, then by size. */
function rankZones(zones: readonly Zone[], minSizeDegrees: number): Zone[] {
  return zones
    .map((zone) => {
      const { west, south, east, north } = getRingBounds(zone.geometry.coordinates[0] ?? []);
      return { zone, size: Math.max(east - west, north - south), rank: ZONE_TYPES_BY_SEVERITY.indexOf(zone.type) };
    })
    .filter(({ size }) => size >= minSizeDegrees)
    .sort((first, second) => first.rank - second.rank || second.size - first.size)
    .map(({ zone }) => zone);
}

/** Converts zones to at most MAX_POLYGON_COUNT polygons with MAX_VERTEX_COUNT vertices. The strictest come last. */
export function drawZones(zones: readonly Zone[], { bounds, zoom }: Pick<MapViewport, 'bounds' | 'zoom'>): ZoneDrawing {
  // A whole zoom level keeps the outlines identical while the map moves, so the native map need not redraw them.
  const degreesPerPoint = 360 / (256 * 2 ** Math.ceil(zoom));
  const rankedZones = rankZones(zones, MIN_ZONE_SIZE_POINTS * degreesPerPoint);
  const fillAlpha = rankedZones.length > DENSE_POLYGON_COUNT ? FILL_ALPHAS.dense : FILL_ALPHAS.sparse;
  const polygons: MapPolygon[] = [];
  let vertexCount = 0;
  for (const zone of rankedZones.slice(0, MAX_POLYGON_COUNT)) {
    const rings = outlineZone(zone, bounds, TOLERANCE_POINTS * degreesPerPoint);
    vertexCount += countVertices(rings);
    if (vertexCount > MAX_VERTEX_COUNT) break;
    const color = VERDICT_FILLS[getZoneStatus(zone.type)];
    if (rings.length > 0) polygons.unshift({ id: zone.id, rings, strokeColor: color, fillColor: color + fillAlpha });
  }
  return { polygons, hasOmittedZones: rankedZones.length > MAX_POLYGON_COUNT || vertexCount > MAX_VERTEX_COUNT };
}
