import { buildSquare, buildZone, offsetPoint, SWISS_POINT } from '@test/airspace-fixtures';

import type { MapPoint } from '@/adapters/map/map-adapter';
import type { Polygon } from '@/services/api-schema.gen';

import { listContainingZones } from '../containment';
import { getBoundsAround } from '../geodesy';
import { drawZones, MAX_POLYGON_COUNT, MAX_VERTEX_COUNT } from '../zone-drawing';

const VIEWPORT = { bounds: getBoundsAround(SWISS_POINT, 3000), zoom: 13 };

/** A circle whose every second vertex is 100 m further out, so that simplification cannot remove it. */
function buildJaggedCircle(center: MapPoint, radiusM: number, vertexCount: number): Polygon {
  const ring = Array.from({ length: vertexCount + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % vertexCount)) / vertexCount;
    const distanceM = radiusM + (index % 2) * 100;
    const { lat, lng } = offsetPoint(center, distanceM * Math.cos(angle), distanceM * Math.sin(angle));
    return [lng, lat];
  });
  return { type: 'Polygon', coordinates: [ring] };
}

it('draws the strictest zone last, above the others', () => {
  const zones = [buildZone({ id: 'top', type: 'prohibited' }), buildZone({ id: 'bottom', type: 'advisory' })];
  expect(drawZones(zones, VIEWPORT).polygons.map(({ id }) => id)).toEqual(['bottom', 'top']);
});

it('keeps holes', () => {
  const coordinates = [900, 300].flatMap((halfWidthM) => buildSquare(SWISS_POINT, halfWidthM).coordinates);
  const { polygons } = drawZones([buildZone({ geometry: { type: 'Polygon', coordinates } })], VIEWPORT);
  expect(polygons[0]?.rings).toEqual(coordinates);
});

it('keeps the prohibited zone when it omits zones of a dense area', () => {
  const zones = [...Array.from({ length: 1000 }, () => buildZone()), buildZone({ id: 'kept', type: 'prohibited' })];
  const { polygons, hasOmittedZones } = drawZones(zones, VIEWPORT);
  expect([polygons.length, polygons.at(-1)?.id, hasOmittedZones]).toEqual([MAX_POLYGON_COUNT, 'kept', true]);
});

it('stays within the vertex limit', () => {
  const geometry = buildJaggedCircle(SWISS_POINT, 2000, 400);
  const { polygons } = drawZones(
    Array.from({ length: 50 }, () => buildZone({ geometry })),
    VIEWPORT,
  );
  const vertexCount = polygons.flatMap(({ rings }) => rings.flat()).length;
  expect(vertexCount).toBeGreaterThan(MAX_VERTEX_COUNT / 2);
  expect(vertexCount).toBeLessThanOrEqual(MAX_VERTEX_COUNT);
});

it('covers the viewport with a large zone whose boundary is out of sight', () => {
  const zone = buildZone({ geometry: buildJaggedCircle(SWISS_POINT, 50_000, 10_000) });
  const coordinates = drawZones([zone], VIEWPORT).polygons[0]?.rings ?? [];
  const corner = { lat: VIEWPORT.bounds.north, lng: VIEWPORT.bounds.east };
  expect(listContainingZones([{ geometry: { type: 'Polygon', coordinates } }], corner)).toHaveLength(1);
});
