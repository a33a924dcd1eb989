import { buildZone, buildZoneList, SWISS_POINT } from '@test/airspace-fixtures';
import { apiMock, buildErrorBody } from '@test/api-mock';
import { createMemoryFileStore } from '@test/memory-file-store';
import { QueryObserver } from '@tanstack/react-query';

import { queryClient } from '@/services/query-client';

import { getCellAt } from '../grid';
import {
  MAX_SAVED_CELL_COUNT,
  MAX_SAVED_CHARACTER_COUNT,
  readSavedCell,
  saveCell,
  setRegionCellReader,
  useSavedCellStore,
} from '../services/cell-storage';
import { invalidateZoneCells, zoneCellQuery } from '../services/zone-cell-query';

const CELL = getCellAt(SWISS_POINT);
const ZONE = buildZone();
const SAVED_CELL = { zones: [ZONE], publishedCountryCodes: ['CH'], fetchedAtMs: 1_000 };

let files: ReturnType<typeof createMemoryFileStore>;

beforeEach(() => {
  files = createMemoryFileStore();
  setRegionCellReader(async () => null);
});

async function loadCell(cell = CELL) {
  const query = zoneCellQuery(files, cell);
  await queryClient.prefetchQuery(query);
  return queryClient.getQueryState(query.queryKey);
}

const buildListWithRing = (ring: unknown) =>
  buildZoneList([buildZone({ geometry: { type: 'Polygon', coordinates: [ring as number[][]] } })]);
const RING = ZONE.geometry.coordinates[0] ?? [];

const BAD_RESPONSES: [string, number, unknown][] = [
  ['an HTML page with status 200', 200, '<html>Sign in to this network</html>'],
  ['an empty object', 200, {}],
  ['a server error', 500, buildErrorBody('internal_error')],
  ['an incomplete list', 200, buildZoneList([], { complete: false })],
  ['a list without the published countries', 200, { items: [], complete: true }],
  ['a zone of an unknown type', 200, buildZoneList([buildZone({ type: 'danger' as never })])],
  ['a zone with an unreadable date', 200, buildZoneList([buildZone({ validTo: 'tomorrow' })])],
  ['an open ring', 200, buildListWithRing(RING.slice(0, -1))],
  ['an unwrapped longitude', 200, buildListWithRing(RING.map(([, lat]) => [190, lat]))],
  ['a null coordinate', 200, buildListWithRing(RING.map(([lng]) => [lng, null]))],
];

it('requests the bounds of the cell and saves the response', async () => {
  apiMock.onGet('/zones', { params: { bbox: '8,46.75,8.25,47' } }).reply(200, buildZoneList([ZONE]));
  await loadCell();
  expect(await readSavedCell(files, CELL)).toMatchObject({ zones: [ZONE], publishedCountryCodes: ['CH'] });
});

it('gives the downloaded cell when it cannot be saved', async () => {
  files.writeText = () => Promise.reject(new Error('disk full'));
  apiMock.onGet('/zones').reply(200, buildZoneList([ZONE]));
  expect(await loadCell()).toMatchObject({ status: 'success', data: { zones: [ZONE] } });
});

it('drops a saved zone that the server no longer has', async () => {
  await saveCell(files, CELL, SAVED_CELL);
  apiMock.onGet('/zones').reply(200, buildZoneList([]));
  expect((await loadCell())?.data?.zones).toEqual([]);
});

it.each(BAD_RESPONSES)('gives no cell for %s', async (_name, status, body) => {
  apiMock.onGet('/zones').reply(status, body);
  expect(await loadCell()).toMatchObject({ status: 'error', data: undefined });
});

it.each(BAD_RESPONSES)('keeps the saved cell after %s', async (_name, status, body) => {
  await saveCell(files, CELL, SAVED_CELL);
  apiMock.onGet('/zones').reply(status, body);
  expect(await loadCell()).toMatchObject({ status: 'error', data: SAVED_CELL });
  expect(await readSavedCell(files, CELL)).toEqual(SAVED_CELL);
});

it('treats a truncated file as a missing cell', async () => {
  await saveCell(files, CELL, SAVED_CELL);
  files.contents.forEach((text, path) => files.contents.set(path, text.slice(0, 100)));
  expect(await readSavedCell(files, CELL)).toBeNull();
});

it.each([
  ['count', MAX_SAVED_CELL_COUNT - 1, 1],
  ['size', 1, MAX_SAVED_CHARACTER_COUNT - 1_000],
])('evicts the least recently fetched cell beyond the %s limit', async (_name, entryCount, characterCount) => {
  await saveCell(files, CELL, SAVED_CELL);
  const laterEntries = Array.from({ length: entryCount }, (_, index) => ({ key: `${index}_0`, characterCount }));
  useSavedCellStore.setState(({ entries }) => ({ entries: [...laterEntries, ...entries] }));
  const nextCell = { column: 1, row: 1 };
  await saveCell(files, nextCell, SAVED_CELL);
  expect([await readSavedCell(files, CELL), await readSavedCell(files, nextCell)]).toEqual([null, SAVED_CELL]);
});

it.each([
  [2_000, 2_000],
  [500, 1_000],
])('prefers the later of a region from %d and a visited cell from 1000', async (fetchedAtMs, expectedFetchedAtMs) => {
  await saveCell(files, CELL, SAVED_CELL);
  setRegionCellReader(async () => ({ ...SAVED_CELL, fetchedAtMs }));
  expect((await readSavedCell(files, CELL))?.fetchedAtMs).toBe(expectedFetchedAtMs);
});

it('invalidates only the cells that intersect the bounds', async () => {
  apiMock.onGet('/zones').reply(200, buildZoneList([]));
  const cells = [CELL, { column: 0, row: 0 }];
  await Promise.all(cells.map(loadCell));
  await invalidateZoneCells({ west: 8.1, south: 46.8, east: 8.2, north: 46.9 });
  const states = cells.map((cell) => queryClient.getQueryState(zoneCellQuery(files, cell).queryKey));
  expect(states.map((state) => state?.isInvalidated)).toEqual([true, false]);
});

describe('a first response that predates an invalidation', () => {
  const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

  beforeEach(async () => {
    const sendResponse = jest.fn();
    apiMock.onGet('/zones').replyOnce(() => new Promise((resolve) => sendResponse.mockImplementation(resolve)));
    apiMock.onGet('/zones').replyOnce(200, buildZoneList([ZONE]));
    const unsubscribe = new QueryObserver(queryClient, zoneCellQuery(files, CELL)).subscribe(jest.fn());
    await flushPromises();

    const invalidation = invalidateZoneCells();
    await flushPromises();
    sendResponse([200, buildZoneList([])]);
    await invalidation;
    await flushPromises();
    unsubscribe();
  });

  it('is not shown', () => {
    expect(queryClient.getQueryData(zoneCellQuery(files, CELL).queryKey)?.zones).toEqual([ZONE]);
  });

  it('is not saved', async () => {
    expect((await readSavedCell(files, CELL))?.zones).toEqual([ZONE]);
  });
});
