import fc from 'fast-check';

import { computeViewport } from '@/adapters/map/map-camera';
import { isPointInBounds, WORLD_BOUNDS } from '@/features/map/geometry';
import { queryClient } from '@/services/query-client';
import { apiMock } from '@test/api-mock';
import { createMemoryFileStore } from '@test/memory-file-store';
import { buildSpot, buildSpotList } from '@test/spot-fixtures';

import { fetchSpotArea } from '../services/spots.api';
import { findSpotInAreas, mergeSpotAreas, type SpotArea } from '../spot-area';
import { createTileQuery } from '../spot-queries';
import { listSpotTiles } from '../spot-tiles';
import { listVisitedAreas, MAX_CACHED_AREA_COUNT, saveVisitedArea } from '../visited-spot-cache';

const TILE = { west: 8, south: 46, east: 9, north: 47 };
const FRAME = { width: 390, height: 844, padding: { top: 0, right: 0, bottom: 0, left: 0 } };

function buildArea(overrides: Partial<SpotArea> = {}): SpotArea {
  return { bounds: TILE, spots: [], isComplete: true, publishedCountryCodes: ['CH'], fetchedAtMs: 1, ...overrides };
}

describe('listSpotTiles', () => {
  it('covers every corner of any viewport with at most 4 tiles', () => {
    const createNumber = (min: number, max: number) => fc.integer({ min: min * 10, max: max * 10 }).map((n) => n / 10);
    fc.assert(
      fc.property(createNumber(-84, 84), createNumber(-180, 180), createNumber(1, 19), (lat, lng, zoom) => {
        const { bounds } = computeViewport({ center: { lat, lng }, zoom }, FRAME, false);
        const corners = [bounds.south, bounds.north].flatMap((cornerLat) =>
          [bounds.west, bounds.east].map((cornerLng) => ({ lat: cornerLat, lng: cornerLng })),
        );
        const tiles = listSpotTiles(bounds);

        expect(tiles.length).toBeLessThanOrEqual(4);
        expect(corners.filter((corner) => !tiles.some((tile) => isPointInBounds(corner, tile)))).toEqual([]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('splits bounds at the antimeridian', () => {
    expect(listSpotTiles({ west: 179.8, south: -16.9, east: -179.8, north: -16.5 })).toEqual([
      { west: 179, south: -17, east: 180, north: -16 },
      { west: -180, south: -17, east: -179, north: -16 },
    ]);
  });
});

describe('mergeSpotAreas', () => {
  const spot = buildSpot();
  const earlierArea = buildArea({ bounds: WORLD_BOUNDS, spots: [spot] });

  it('keeps the latest version of a spot with the coverage of its own response', () => {
    const laterArea = buildArea({ spots: [{ ...spot, version: 2 }], publishedCountryCodes: [], fetchedAtMs: 2 });

    expect(mergeSpotAreas([earlierArea, laterArea])).toMatchObject([
      { version: 2, coverage: { publishedCountryCodes: [], fetchedAtMs: 2 } },
    ]);
  });

  it('drops a spot that a later complete area omits', () => {
    expect(findSpotInAreas([earlierArea, buildArea({ fetchedAtMs: 2 })], spot.id)).toBeUndefined();
  });

  it('keeps a spot that a later truncated area omits', () => {
    expect(mergeSpotAreas([earlierArea, buildArea({ fetchedAtMs: 2, isComplete: false })])).toHaveLength(1);
  });
});

describe('visited spot cache', () => {
  it('replaces the area with the same bounds', async () => {
    const files = createMemoryFileStore();
    await saveVisitedArea(files, buildArea());

    await saveVisitedArea(files, buildArea({ fetchedAtMs: 2 }));

    expect(await listVisitedAreas(files, TILE)).toEqual([buildArea({ fetchedAtMs: 2 })]);
  });

  it('evicts the oldest area beyond the limit', async () => {
    const files = createMemoryFileStore();

    for (let index = 0; index <= MAX_CACHED_AREA_COUNT; index++) {
      await saveVisitedArea(
        files,
        buildArea({ bounds: { ...TILE, west: -index - 1, east: -index }, fetchedAtMs: index }),
      );
    }

    const times = (await listVisitedAreas(files, WORLD_BOUNDS)).map(({ fetchedAtMs }) => fetchedAtMs);
    expect(times).toHaveLength(MAX_CACHED_AREA_COUNT);
    expect(times).not.toContain(0);
  });

  it('does not save the response to a cancelled request', async () => {
    const files = createMemoryFileStore();
    const query = createTileQuery(files, TILE);
    apiMock.onGet('/spots').reply(async () => {
      await queryClient.cancelQueries({ queryKey: query.queryKey });
      return [200, buildSpotList([buildSpot()])];
    });

    await queryClient.prefetchQuery(query);
    await new Promise((resolve) => setImmediate(resolve));

    expect(await listVisitedAreas(files, TILE)).toEqual([]);
  });

  it('skips a corrupt file', async () => {
    const files = createMemoryFileStore();
    await saveVisitedArea(files, buildArea());
    await files.writeText('visited-spots/5_-180_-90_180_90.json', '{"spots": [');

    expect(await listVisitedAreas(files, TILE)).toEqual([buildArea()]);
  });
});

it.each([
  ['an HTML page', '<html>Sign in to Wi-Fi</html>'],
  ['an object without items', {}],
  ['a spot without zones', { ...buildSpotList([]), items: [{ ...buildSpot(), zones: undefined }] }],
])('rejects %s as a spot list', async (_name, body) => {
  apiMock.onGet('/spots').reply(200, body);

  await expect(fetchSpotArea(TILE)).rejects.toMatchObject({ code: 'malformed_response' });
});
