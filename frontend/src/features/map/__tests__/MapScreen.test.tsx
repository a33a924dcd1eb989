import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { MapViewProps } from '@/adapters/map/map-adapter';
import type { SearchResult } from '@/services/api-schema.gen';
import { buildZone, offsetPoint, SWISS_POINT } from '@test/airspace-fixtures';
import { apiMock, buildErrorBody } from '@test/api-mock';
import { locationMock, mockDeviceLocation } from '@test/device-location';
import { countRequests, getMapProps, listMarkerLabels, mockSpotApi, panMap, pressButton } from '@test/discovery';
import { fakeMapAdapter, fakeMapHandle } from '@test/fake-map-adapter';
import { openScreen, renderApp } from '@test/render-app';
import { renderSignedInApp } from '@test/signed-in-app';
import { buildSpot, buildSpotList } from '@test/spot-fixtures';

import { WORLD_CAMERA } from '../camera';
import { useMapStore } from '../store';

const RIDGE = buildSpot({ name: 'Raven Ridge', ...offsetPoint(SWISS_POINT, 6_000) });
const QUARRY = buildSpot({
  name: 'Old Quarry',
  ...offsetPoint(SWISS_POINT, -6_000),
  styles: ['fpv'],
  zones: [buildZone({ type: 'prohibited' })],
});
const ALL_LABELS = ['Old Quarry, Prohibited', 'Raven Ridge, Allowed'];

const getCheckedPoint = () => useMapStore.getState().checkedPoint;
const getLastCamera = () => fakeMapHandle.animateToCamera.mock.lastCall?.[0];

function buildPlace(name: string): SearchResult {
  return { type: 'place', id: name, name, region: 'Bern', countryCode: 'CH', lat: 46.95, lng: 7.45 };
}

async function renderMap(overrides?: Parameters<typeof renderApp>[0]) {
  mockDeviceLocation(SWISS_POINT);
  await renderApp(overrides);
  await waitFor(() => expect(listMarkerLabels()).toEqual(ALL_LABELS));
}

function typeSearch(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

beforeEach(() => {
  fakeMapHandle.animateToCamera.mockClear();
  mockSpotApi([RIDGE, QUARRY]);
});

describe('first camera', () => {
  it('is centred on the device', async () => {
    await renderMap();

    expect(getLastCamera()).toEqual({ center: SWISS_POINT, zoom: 10 });
  });

  it('shows the IP country when the permission is denied', async () => {
    apiMock.onGet('/geo/ip').reply(200, { countryCode: 'CH', bounds: { west: 6, south: 46, east: 10, north: 48 } });

    await renderApp();

    await waitFor(() => expect(getLastCamera()?.center).toEqual({ lat: expect.closeTo(47, 1), lng: 8 }));
  });

  it('shows the world when the IP country is unknown too', async () => {
    await renderApp();

    await waitFor(() => expect(getLastCamera()).toEqual(WORLD_CAMERA));
    expect(screen.getByText('Zoom in to see zones')).toBeOnTheScreen();
  });
});

describe('location banner', () => {
  it('links to the settings when the permission is denied', async () => {
    const { openSystemSettings } = await renderApp();

    await pressButton('Open settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['Location services are off', () => locationMock.hasServicesEnabledAsync.mockResolvedValue(false)],
    ['Your position is approximate', () => mockDeviceLocation(SWISS_POINT, { accuracyM: 2_000 })],
    ['Your position wasn’t found', () => locationMock.getCurrentPositionAsync.mockRejectedValue(new Error('no fix'))],
  ])('says "%s"', async (title, arrange) => {
    mockDeviceLocation(SWISS_POINT);
    arrange();

    await renderApp();

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('returns after a dismissal when the position button fails', async () => {
    await renderApp();
    await pressButton('Dismiss');

    await pressButton('Check my position');

    expect(await screen.findByText('Location access is off')).toBeOnTheScreen();
    expect(getCheckedPoint()).toBeNull();
  });
});

describe('checked point', () => {
  it('is the device position while the map is centred on it', async () => {
    await renderMap();

    await pressButton('Check here');

    expect(getCheckedPoint()).toEqual({ ...SWISS_POINT, origin: 'position', accuracyM: 6 });
  });

  it('is the map centre after a pan', async () => {
    await renderMap();
    await panMap({ lat: 46, lng: 7 }, 12);

    await pressButton('Check here');

    expect(getCheckedPoint()).toEqual({ lat: 46, lng: 7, origin: 'mapCentre' });
  });

  it('is the point of a long press', async () => {
    await renderMap();

    await act(async () => getMapProps().onLongPress?.({ lat: 46, lng: 7 }));

    expect(getCheckedPoint()).toEqual({ lat: 46, lng: 7, origin: 'chosenPoint' });
  });

  it('is the point of a link that is opened a second time', async () => {
    await renderMap();
    await openScreen('Tabs', { screen: 'Map', params: { lat: 46, lng: 7 } });
    await pressButton('Close');

    await openScreen('Tabs', { screen: 'Map', params: { lat: 46, lng: 7 } });

    expect(getCheckedPoint()).toMatchObject({ lat: 46, lng: 7 });
  });

  it('is available without a map API key', async () => {
    mockDeviceLocation(SWISS_POINT);
    await renderApp({ map: { isAvailable: false, MapView: () => null } });

    await pressButton('Check here');

    expect(screen.getByText('The map isn’t available')).toBeOnTheScreen();
    expect(getCheckedPoint()).toMatchObject(SWISS_POINT);
  });
});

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

  it('load after Retry when the server has failed', async () => {
    apiMock.onGet('/spots').reply(500, buildErrorBody('internal_error'));
    mockDeviceLocation(SWISS_POINT);
    await renderApp();
    await screen.findByText('Spots didn’t load');
    mockSpotApi([RIDGE, QUARRY]);

    await pressButton(/Spots didn’t load/);

    await waitFor(() => expect(listMarkerLabels()).toEqual(ALL_LABELS));
  });
});

describe('requests', () => {
  it('are not sent for a pan back to a loaded area', async () => {
    await renderMap();
    await panMap({ lat: 40, lng: -3 }, 11);
    apiMock.resetHistory();

    await panMap(SWISS_POINT, 11);

    expect(listMarkerLabels()).toEqual(ALL_LABELS);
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
});

describe('search', () => {
  it('does not render the map while the user types', async () => {
    apiMock.onGet('/search').reply(200, { items: [buildPlace('Bern')] });
    const MapView = jest.fn((props: MapViewProps) => <fakeMapAdapter.MapView {...props} />);
    await renderMap({ map: { isAvailable: true, MapView } });
    await panMap(SWISS_POINT, 10);
    MapView.mockClear();

    await userEvent.type(screen.getByRole('searchbox'), 'Bern');
    await screen.findByRole('button', { name: /Bern/ });

    expect(MapView).toHaveBeenCalledTimes(0);
  });

  it('discards an outdated response', async () => {
    let sendOutdatedResponse = () => {};
    const outdatedResponse = new Promise<[number, unknown]>((resolve) => {
      sendOutdatedResponse = () => resolve([200, { items: [buildPlace('Basel')] }]);
    });
    apiMock
      .onGet('/search')
      .reply(({ params }) => (params.q === 'B' ? outdatedResponse : [200, { items: [buildPlace('Brienz')] }]));
    await renderMap();
    typeSearch('B');
    await waitFor(() => expect(countRequests('/search')).toBe(1));
    typeSearch('Br');
    await screen.findByText('Brienz');

    await act(async () => sendOutdatedResponse());

    expect(screen.queryByText('Basel')).toBeNull();
    expect(apiMock.history.get.find(({ params }) => params?.q === 'B')?.signal?.aborted).toBe(true);
  });

  it('moves the map to the chosen place', async () => {
    apiMock.onGet('/search').reply(200, { items: [buildPlace('Bern')] });
    await renderMap();
    typeSearch('Bern');

    await pressButton(/Bern/);

    expect(getLastCamera()).toEqual({ center: { lat: 46.95, lng: 7.45 }, zoom: 10 });
  });

  it('finds a visited spot without a connection', async () => {
    apiMock.onGet('/search').networkError();
    await renderMap();

    typeSearch('quar');

    expect(await screen.findByText('Old Quarry')).toBeOnTheScreen();
  });

  it.each([
    ['Nothing found', 'xyz'],
    ['This link has no coordinates', 'https://maps.app.goo.gl/abc123'],
    ['46.50000, 8.25000', '46,5 8,25'],
  ])('shows "%s" for %s', async (expectedText, text) => {
    apiMock.onGet('/search').reply(200, { items: [] });
    await renderMap();

    typeSearch(text);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

it('switches to the satellite layer', async () => {
  await renderMap();
  await pressButton('Layers and legend');

  await userEvent.press(screen.getByRole('radio', { name: 'Satellite' }));

  expect(getMapProps().layer).toBe('satellite');
});
