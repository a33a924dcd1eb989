import { waitFor } from '@testing-library/react-native';

import { MAX_VERTEX_COUNT } from '@/features/legality/zone-drawing';
import type { Polygon } from '@/services/api-schema.gen';
import { buildZone, buildZoneList, offsetPoint, SWISS_POINT } from '@test/airspace-fixtures';
import { apiMock } from '@test/api-mock';
import { getMapProps, mockSpotApi, panMap } from '@test/discovery';
import { renderApp } from '@test/render-app';
import { buildSpot } from '@test/spot-fixtures';

import { MAX_MARKER_COUNT } from '../clustering';

const ZOOMS = [2, 6, 10, 12, 14, 16, 19];

/** `angle` is in radians around SWISS_POINT. */
function getPolarPoint(angle: number, radiusM: number) {
  return offsetPoint(SWISS_POINT, radiusM * Math.cos(angle), radiusM * Math.sin(angle));
}

/** Every second vertex is near the centre, so neither simplification nor clipping removes many. */
function buildStar(vertexCount: number): Polygon {
  const ring = Array.from({ length: vertexCount }, (_, index) => {
    const { lat, lng } = getPolarPoint((2 * Math.PI * index) / vertexCount, index % 2 === 0 ? 20 : 5_000);
    return [lng, lat];
  });
  return { type: 'Polygon', coordinates: [[...ring, ...ring.slice(0, 1)]] };
}

it('passes at most 150 markers to the map at any zoom, for 1,000 spots', async () => {
  mockSpotApi(Array.from({ length: 1_000 }, (_, index) => buildSpot(getPolarPoint(index, index * 5))));
  await renderApp();

  for (const zoom of ZOOMS) {
    await panMap(SWISS_POINT, zoom);
    await waitFor(() => expect(getMapProps().markers?.length).toBeGreaterThan(0));
    expect(getMapProps().markers?.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
  }
});

it('passes a bounded number of vertices to the map at any zoom, for zones with 16,000', async () => {
  const zones = Array.from({ length: 40 }, () => buildZone({ geometry: buildStar(400) }));
  mockSpotApi([]);
  apiMock.onGet('/zones').reply(({ params }) => [200, buildZoneList(params.bbox === '8,46.75,8.25,47' ? zones : [])]);
  await renderApp();
  await panMap(SWISS_POINT, 12);
  await waitFor(() => expect(getMapProps().polygons?.length).toBeGreaterThan(0));

  for (const zoom of ZOOMS) {
    await panMap(SWISS_POINT, zoom);
    const vertices = getMapProps().polygons?.flatMap(({ rings }) => rings.flat());
    expect(vertices?.length).toBeLessThanOrEqual(MAX_VERTEX_COUNT);
  }
});
