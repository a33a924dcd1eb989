import { randomUUID } from 'node:crypto';

import { getCellAt } from '@/features/legality/grid';
import { DAY_MS } from '@/features/legality/time-units';
import { WORLD_BOUNDS } from '@/features/map/geometry';
import { getSpotThumbnailPath } from '@/features/media/media-file';
import type { RegionTile } from '@/services/api-schema.gen';
import { useServerClockStore } from '@/services/server-clock';
import type { AppDependencies } from '@/shell/dependencies';
import { startServices } from '@/shell/start-services';
import { buildCountryRule, buildSquare, buildZone, SWISS_POINT } from '@test/airspace-fixtures';
import { apiMock } from '@test/api-mock';
import { createMemoryFileStore } from '@test/memory-file-store';
import { buildSpot } from '@test/spot-fixtures';
import { createTestDependencies } from '@test/test-dependencies';

import { addRegion, cancelDownload, deleteRegion, downloadRegion, pauseDownload } from '../region-actions';
import { listRegionPlaces, listRegionSpotAreas, readRegionCell } from '../region-reader';
import { findRegion, useTransferStore, type RegionArea } from '../store';

const BRIENZ = { name: 'Brienz', region: 'Bern', countryCode: 'CH', lat: 46.75, lng: 8.04, population: 3000 };
const EMPTY_TILE = { zones: [], spots: [], places: [], publishedCountryCodes: ['CH'] };
const PLAN = {
  bounds: { west: 8, south: 46, east: 10, north: 47 },
  tiles: [8, 9].map((west) => ({ west, south: 46, sizeBytes: 1000 })),
  zoneCount: 1,
  spotCount: 1,
};
const SWISS_CELL = getCellAt(SWISS_POINT);

let files: ReturnType<typeof createMemoryFileStore>;
let dependencies: AppDependencies;
/** The status and the body for a tile, by its western longitude. */
let tileReplies: Record<number, () => [number, unknown?]>;

function serveWestTile(content: Partial<RegionTile>) {
  tileReplies[8] = () => [200, { ...EMPTY_TILE, ...content }];
}

async function downloadArea(area: RegionArea = { countryCode: 'CH' }) {
  const regionId = await addRegion(randomUUID, { area, townName: null });
  await downloadRegion(dependencies, regionId);
  return regionId;
}

const listSpotNames = async () =>
  (await listRegionSpotAreas(files, WORLD_BOUNDS)).flatMap(({ spots }) => spots.map(({ name }) => name));
const countTileRequests = (west: number) => apiMock.history.get.filter(({ params }) => params?.west === west).length;
const listRegionPaths = () => [...files.contents.keys()].filter((path) => /^(regions|thumbnails)\//.test(path));

beforeEach(() => {
  files = createMemoryFileStore();
  dependencies = createTestDependencies({ files });
  tileReplies = { 8: () => [200, EMPTY_TILE], 9: () => [200, EMPTY_TILE] };
  apiMock.onGet('/regions/plan').reply(200, PLAN);
  apiMock.onGet('/regions/tile').reply(({ params }) => tileReplies[params.west]?.() ?? [404]);
  apiMock.onGet('/country-rules').reply(200, { items: [buildCountryRule()] });
  apiMock.onGet('/zone-sources').reply(200, { items: [] });
});

it('supplies only the zones of the requested cell', async () => {
  const distantZone = buildZone({ geometry: buildSquare({ lat: 46.1, lng: 8.9 }, 500) });
  serveWestTile({ zones: [buildZone({ id: 'near' }), distantZone] });

  await downloadArea();

  expect((await readRegionCell(files, SWISS_CELL))?.zones.map(({ id }) => id)).toEqual(['near']);
});

it('supplies no cell just outside the region', async () => {
  await downloadArea();

  expect(await readRegionCell(files, getCellAt({ lat: 46.5, lng: 7.999 }))).toBeNull();
});

it('supplies no cell from an unfinished download', async () => {
  tileReplies[9] = () => [503];

  await downloadArea();

  expect(await readRegionCell(files, SWISS_CELL)).toBeNull();
});

it('fails the download when a tile has no zone list', async () => {
  serveWestTile({ zones: undefined });

  const regionId = await downloadArea();

  expect(useTransferStore.getState()[regionId]?.error).toMatchObject({ code: 'malformed_response' });
});

it('resumes with the missing tiles only', async () => {
  tileReplies[9] = () => [503];
  const regionId = await downloadArea();
  tileReplies[9] = () => [200, EMPTY_TILE];

  await downloadRegion(dependencies, regionId);

  expect([countTileRequests(8), countTileRequests(9)]).toEqual([1, 2]);
  expect(findRegion(regionId)?.partial).toBeNull();
});

it('downloads every tile again when it resumes after more than 7 days', async () => {
  tileReplies[9] = () => [503];
  const regionId = await downloadArea();
  useServerClockStore.setState({ offsetMs: 8 * DAY_MS });

  await downloadRegion(dependencies, regionId);

  expect(countTileRequests(8)).toBe(2);
});

it('supplies the last fetched tile of two regions, whichever started first', async () => {
  tileReplies[8] = () => [503];
  const resumedRegionId = await downloadArea();
  useServerClockStore.setState({ offsetMs: DAY_MS });
  serveWestTile({ zones: [] });
  await downloadArea({ bounds: PLAN.bounds });
  useServerClockStore.setState({ offsetMs: 2 * DAY_MS });
  serveWestTile({ zones: [buildZone()] });

  await downloadRegion(dependencies, resumedRegionId);

  expect((await readRegionCell(files, SWISS_CELL))?.zones).toHaveLength(1);
});

it('leaves a paused download unfinished and without an error', async () => {
  const regionId = await addRegion(randomUUID, { area: { countryCode: 'CH' }, townName: null });
  tileReplies[9] = () => {
    pauseDownload(regionId);
    return [200, EMPTY_TILE];
  };

  await downloadRegion(dependencies, regionId);

  expect(findRegion(regionId)?.current).toBeNull();
  expect(useTransferStore.getState()[regionId]).toBeUndefined();
});

it('carries deletions in an update', async () => {
  serveWestTile({ spots: [buildSpot({ name: 'Removed spot' })] });
  const regionId = await downloadArea();
  serveWestTile({ spots: [buildSpot({ name: 'New spot' })] });

  await downloadRegion(dependencies, regionId);

  expect(await listSpotNames()).toEqual(['New spot']);
});

it('keeps the previous copy whole when an update fails midway', async () => {
  serveWestTile({ spots: [buildSpot({ name: 'Old spot' })] });
  const regionId = await downloadArea();
  serveWestTile({ spots: [buildSpot({ name: 'New spot' })] });
  tileReplies[9] = () => [503];

  await downloadRegion(dependencies, regionId);

  expect(await listSpotNames()).toEqual(['Old spot']);
});

it('deletes only the files of the update when it is cancelled', async () => {
  const regionId = await downloadArea();
  const expectedPaths = listRegionPaths();
  tileReplies[9] = () => [503];
  await downloadRegion(dependencies, regionId);

  await cancelDownload(files, regionId);

  expect(listRegionPaths()).toEqual(expectedPaths);
});

it('deletes the files and thumbnails of a deleted region', async () => {
  serveWestTile({ spots: [buildSpot({ photoIds: ['photo-1'] })] });
  const regionId = await downloadArea();

  await deleteRegion(files, regionId);

  expect(listRegionPaths()).toEqual([]);
});

it('completes a download whose thumbnail is missing on the server', async () => {
  serveWestTile({ spots: [buildSpot({ photoIds: ['photo-1'] })] });
  files.download.mockRejectedValue(new Error('response has status 404'));

  await downloadArea();

  expect(await readRegionCell(files, SWISS_CELL)).not.toBeNull();
});

it('keeps a thumbnail that another region uses', async () => {
  serveWestTile({ spots: [buildSpot({ photoIds: ['photo-1'] })] });
  const regionId = await downloadArea();
  await downloadArea({ bounds: PLAN.bounds });

  await deleteRegion(files, regionId);

  expect(listRegionPaths()).toContain(getSpotThumbnailPath('photo-1'));
});

it('lists a town of two overlapping regions once', async () => {
  serveWestTile({ places: [BRIENZ] });
  await downloadArea();
  await downloadArea({ bounds: PLAN.bounds });

  expect(await listRegionPlaces(files, WORLD_BOUNDS)).toEqual([BRIENZ]);
});

it('reads no region file when the app starts', async () => {
  await downloadArea();
  const readText = jest.spyOn(files, 'readText');

  await startServices(dependencies);

  expect(readText.mock.calls.filter(([path]) => path.startsWith('regions/'))).toEqual([]);
});
