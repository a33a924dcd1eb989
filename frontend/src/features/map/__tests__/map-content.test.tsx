import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/services/query-client';
import { buildSquare, buildZone, buildZoneList, SWISS_POINT } from '@test/airspace-fixtures';
import { apiMock, buildErrorBody } from '@test/api-mock';
import { mockDeviceLocation } from '@test/device-location';
import { countRequests, getMapProps, listMarkerLabels, mockSpotApi, panMap, quitAndDisconnect } from '@test/discovery';
import { ALL_PIN_LABELS, QUARRY, renderMap, RIDGE } from '@test/map-screen';
import { createMemoryFileStore } from '@test/memory-file-store';
import { pressButton } from '@test/press-button';
import { renderApp } from '@test/render-app';
import { renderSignedInApp } from '@test/signed-in-app';
import { buildSpot, buildSpotList } from '@test/spot-fixtures';

beforeEach(() => mockSpotApi([RIDGE, QUARRY]));

describe('pins', () => {
  it.each([
    ['Allowed only', 'Raven Ridge, Allowed'],
    ['FPV', 'Old Quarry, Prohibited'],
  ])('are filtered by "%s"', async (name, expectedLabel) => {
    await renderMap();

    await userEvent.press(screen.getByRole('checkbox', { name }));

    expect(listMarkerLabels()).toEqual([expectedLabel]);
  });

  it('open a card that leads to the spot detail', async () => {
    await renderMap();
    const { markers = [], onMarkerPress } = getMapProps();

    await act(async () => markers.filter(({ id }) => id === RIDGE.id).forEach((pin) => onMarkerPress?.(pin)));
    await pressButton(/Raven Ridge/);

    expect(await screen.findByText(RIDGE.description)).toBeOnTheScreen();
  });

  it('are unknown when the country was not published at the time of the response', async () => {
    apiMock.onGet('/spots').reply(200, buildSpotList([RIDGE], { publishedCountryCodes: [] }));
    await renderApp();

    await waitFor(() => expect(listMarkerLabels()).toEqual(['Raven Ridge, Unknown']));
  });

  it('include the own pending spot, marked', async () => {
    const ownSpot = buildSpot({ name: 'Home Field', status: 'pending', lat: -40, lng: 100, countryCode: null });
    await renderSignedInApp({ records: { spots: [ownSpot] } });

    await panMap(ownSpot, 10);

    expect(getMapProps().markers).toMatchObject([{ id: ownSpot.id, isUnpublished: true }]);
  });

  it.each([[['/spots']], [['/spots', '/country-rules']]])('load after Retry when %j failed', async (urls) => {
    for (const url of urls) apiMock.onGet(url).reply(500, buildErrorBody('internal_error'));
    mockDeviceLocation(SWISS_POINT);
    await renderApp();
    await screen.findByText('Spots didn’t load');
    mockSpotApi([RIDGE, QUARRY]);

    await pressButton(/Spots didn’t load/);

    await waitFor(() => expect(listMarkerLabels()).toEqual(ALL_PIN_LABELS));
  });

  it('take a zone from a cell that was fetched after them', async () => {
    await renderMap();
    const zone = buildZone({ type: 'prohibited', geometry: buildSquare(RIDGE, 500) });
    apiMock.onGet('/zones').reply(200, buildZoneList([zone]));

    await act(() => queryClient.invalidateQueries({ queryKey: ['zone-cell'] }));

    await waitFor(() => expect(listMarkerLabels()).toContain('Raven Ridge, Prohibited'));
  });

  it('stay while a failed request is repeated', async () => {
    const files = createMemoryFileStore();
    await renderMap({ files });
    quitAndDisconnect();
    await renderMap({ files });
    apiMock.onAny().reply(() => new Promise(() => {}));

    await act(async () => void queryClient.refetchQueries({ queryKey: ['spots', 'tile'] }));
    await panMap(SWISS_POINT, 10);

    expect(listMarkerLabels()).toEqual(ALL_PIN_LABELS);
  });
});

describe('notices', () => {
  it.each([
    ['Loading zones…', '/zones'],
    ['Loading spots…', '/spots'],
  ])('say "%s" while %s is unanswered', async (message, url) => {
    apiMock.onGet(url).reply(() => new Promise(() => {}));
    mockDeviceLocation(SWISS_POINT);

    await renderApp();

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('offer Retry for zones that failed to load', async () => {
    apiMock.onGet('/zones').networkError();
    await renderMap();
    await screen.findByText('Zones may be missing here');
    apiMock.onGet('/zones').reply(200, buildZoneList([buildZone()]));

    await pressButton(/Zones may be missing here/);

    await waitFor(() => expect(getMapProps().polygons).toHaveLength(1));
  });
});

describe('requests', () => {
  it('for spots are not sent for a pan back to a loaded area', async () => {
    await renderMap();
    await panMap({ lat: 40, lng: -3 }, 11);
    apiMock.resetHistory();

    await panMap(SWISS_POINT, 11);

    expect(listMarkerLabels()).toEqual(ALL_PIN_LABELS);
    expect(countRequests('/spots')).toBe(0);
  });

  it.each([
    [false, 0],
    [true, 1],
  ])('for a zoom into an area with truncated=%s are %d', async (truncated, expectedCount) => {
    apiMock.onGet('/spots').reply(200, buildSpotList([RIDGE], { truncated }));
    await renderApp();
    await waitFor(() => expect(listMarkerLabels()).toHaveLength(1));
    apiMock.resetHistory();

    await panMap(RIDGE, 14);

    expect(countRequests('/spots')).toBe(expectedCount);
  });

  it('for zones are not sent for a pan back to a loaded area', async () => {
    await renderMap();
    await panMap({ lat: 40, lng: -3 }, 11);
    apiMock.resetHistory();

    await panMap(SWISS_POINT, 11);

    expect(countRequests('/zones')).toBe(0);
  });
});

describe('layers', () => {
  it('switch to satellite', async () => {
    await renderMap();
    await pressButton('Layers and legend');

    await userEvent.press(screen.getByRole('radio', { name: 'Satellite' }));

    expect(getMapProps().layer).toBe('satellite');
  });

  it('do not open again after a check that replaced them', async () => {
    await renderMap();
    await pressButton('Layers and legend');
    await act(async () => getMapProps().onLongPress?.(SWISS_POINT));

    await pressButton('Close');

    expect(screen.queryByRole('radio', { name: 'Satellite' })).toBeNull();
  });
});
