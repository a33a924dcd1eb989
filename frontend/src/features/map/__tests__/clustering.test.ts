import fc from 'fast-check';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { computeViewport, MAX_ZOOM, MIN_ZOOM } from '@/adapters/map/map-camera';

import { createClusterIndex, listMarkerGroups, MAX_MARKER_COUNT } from '../clustering';

const TABLET_FRAME = { width: 1024, height: 1366, padding: { top: 0, right: 0, bottom: 0, left: 0 } };
const CENTER = { lat: 46, lng: 8 };

function listGroups(points: MapPoint[], center: MapPoint, zoom: number) {
  return listMarkerGroups(createClusterIndex(points), computeViewport({ center, zoom }, TABLET_FRAME, false));
}

function createGrid(spacingDegrees: number): MapPoint[] {
  return Array.from({ length: 2500 }, (_, index) => ({
    lat: CENTER.lat + (Math.floor(index / 50) - 25) * spacingDegrees,
    lng: CENTER.lng + ((index % 50) - 25) * spacingDegrees,
  }));
}

it.each([1, 0.1, 0.005, 0.0001])(
  'lists at most 150 markers at any zoom for 2,500 spots %d degrees apart',
  (spacing) => {
    const index = createClusterIndex(createGrid(spacing));

    fc.assert(
      fc.property(fc.double({ min: MIN_ZOOM, max: MAX_ZOOM, noNaN: true }), (zoom) => {
        const viewport = computeViewport({ center: CENTER, zoom }, TABLET_FRAME, false);
        expect(listMarkerGroups(index, viewport).length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
      }),
      { seed: 1, examples: Array.from({ length: MAX_ZOOM }, (_, zoom): [number] => [zoom + 1]) },
    );
  },
);

it('keeps 200 spots at one point in one cluster at the closest zoom', () => {
  const groups = listGroups(Array<MapPoint>(200).fill(CENTER), CENTER, MAX_ZOOM);

  expect(groups).toEqual([expect.objectContaining({ type: 'cluster', count: 200 })]);
});

it('lists the pins on both sides of the antimeridian', () => {
  const points = [179.8, -179.8].map((lng) => ({ lat: -17, lng }));

  expect(listGroups(points, { lat: -17, lng: 180 }, 10)).toHaveLength(2);
});
