import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { KeyboardAvoidingView } from 'react-native';

import type { MapViewProps } from '@/adapters/map/map-adapter';
import type { SearchResult } from '@/services/api-schema.gen';
import { SWISS_POINT } from '@test/airspace-fixtures';
import { apiMock } from '@test/api-mock';
import { countRequests, mockSpotApi, panMap } from '@test/discovery';
import { fakeMapAdapter, fakeMapHandle } from '@test/fake-map-adapter';
import { getLastCamera, QUARRY, renderMap, RIDGE } from '@test/map-screen';
import { pressButton } from '@test/press-button';
import { openScreen, setOnline } from '@test/render-app';

function buildPlace(name: string): SearchResult {
  return { type: 'place', id: name, name, region: 'Bern', countryCode: 'CH', lat: 46.95, lng: 7.45 };
}

function typeSearch(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

beforeEach(() => {
  fakeMapHandle.animateToCamera.mockClear();
  mockSpotApi([RIDGE, QUARRY]);
});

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

it('avoids the keyboard from the measured top of the panel', async () => {
  await renderMap();
  await openScreen('Tabs', { screen: 'Spots' });
  const panel = screen.getByTestId('search-panel');
  fireEvent(panel, 'layout', { nativeEvent: { layout: { x: 0, y: 131, width: 390, height: 600 } } });

  typeSearch('46.5, 8.25');

  expect(within(panel).UNSAFE_getByType(KeyboardAvoidingView).props.keyboardVerticalOffset).toBe(131);
});

it('answers from the files while the device is offline', async () => {
  apiMock.onGet('/search').reply(() => new Promise(() => {}));
  await renderMap();
  await setOnline(false);

  typeSearch('quar');

  expect(await screen.findByText('Offline – showing what is saved on this phone')).toBeOnTheScreen();
});
