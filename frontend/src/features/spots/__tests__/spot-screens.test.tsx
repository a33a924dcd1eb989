import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform, Share } from 'react-native';

import { queryClient } from '@/services/query-client';
import { buildZone, offsetPoint, SWISS_POINT } from '@test/airspace-fixtures';
import { apiMock, buildErrorBody } from '@test/api-mock';
import { mockDeviceLocation } from '@test/device-location';
import { mockSpotApi, panMap, pressButton } from '@test/discovery';
import { createMemoryFileStore } from '@test/memory-file-store';
import { openScreen, renderApp } from '@test/render-app';
import { buildSpot } from '@test/spot-fixtures';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

// Jest has no layout, and FlashList mounts every row when each one measures 0 points.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createMeasurer = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createMeasurer(500),
    measureFirstChildLayout: createMeasurer(500),
    measureItemLayout: createMeasurer(110),
  };
});

const RIDGE = buildSpot({ name: 'Raven Ridge', lat: 46.9, lng: 8.2 });
const QUARRY = buildSpot({
  name: 'Old Quarry',
  ...offsetPoint(SWISS_POINT, -2_050),
  styles: ['fpv'],
  origin: 'pilot',
  photoIds: ['photo-1', 'photo-2'],
  zones: [buildZone({ name: 'Lakeside control zone', type: 'controlled' })],
});

async function openList(overrides?: Parameters<typeof renderApp>[0]) {
  await renderApp(overrides);
  await openScreen('Tabs', { screen: 'Spots' });
}

async function openDetail(spotId: string, overrides?: Parameters<typeof renderApp>[0]) {
  await renderApp(overrides);
  await openScreen('SpotDetail', { spotId });
}

async function listRowNames(): Promise<string[]> {
  const rows = await screen.findAllByTestId('spot-row');
  return rows.map((row) => within(row).getByText(/Ridge|Quarry/).props.children);
}

/** Visits the area with a connection, then quits the app and makes every request fail. Returns the saved files. */
async function visitAndDisconnect() {
  const files = createMemoryFileStore();
  await openList({ files });
  await listRowNames();
  screen.unmount();
  queryClient.clear();
  apiMock.reset();
  apiMock.onAny().networkError();
  return files;
}

beforeEach(() => {
  mockDeviceLocation(SWISS_POINT);
  mockSpotApi([RIDGE, QUARRY]);
});

describe('Spots tab', () => {
  it('sorts by the distance from the device', async () => {
    await openList();

    expect(await listRowNames()).toEqual(['Old Quarry', 'Raven Ridge']);
    expect(screen.getByText('2 spots in this area · nearest to you first')).toBeOnTheScreen();
  });

  it('sorts by the distance from the map centre without a position', async () => {
    mockDeviceLocation(null);
    await renderApp();
    await panMap(RIDGE, 10);

    await openScreen('Tabs', { screen: 'Spots' });

    expect(await listRowNames()).toEqual(['Raven Ridge', 'Old Quarry']);
    expect(screen.getByText(/nearest to the map centre first/)).toBeOnTheScreen();
  });

  it('mounts only a part of 100 rows', async () => {
    mockSpotApi(Array.from({ length: 100 }, () => buildSpot(SWISS_POINT)));

    await openList();

    expect(await screen.findByText(/^100 spots/)).toBeOnTheScreen();
    expect((await listRowNames()).length).toBeLessThan(20);
  });

  it('applies the filter that was chosen on the map', async () => {
    await renderApp();
    await userEvent.press(screen.getByRole('checkbox', { name: 'Allowed only' }));

    await openScreen('Tabs', { screen: 'Spots' });

    expect(await listRowNames()).toEqual(['Raven Ridge']);
  });

  it('offers to clear filters that hide every spot', async () => {
    await openList();
    await userEvent.press(screen.getByRole('checkbox', { name: 'Fun' }));

    await pressButton('Clear filters');

    expect(await listRowNames()).toHaveLength(2);
  });

  it('zooms out from the empty state', async () => {
    mockDeviceLocation({ lat: 46, lng: 7.2 });
    await openList();
    await screen.findByText('No spots in this area – zoom out or add one.');

    await pressButton('Zoom out');

    expect(await listRowNames()).toHaveLength(2);
  });

  it('shows a failure instead of the empty state', async () => {
    apiMock.onGet('/spots').networkError();

    await openList();

    expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
  });

  it('lists the visited spots after a restart without a connection', async () => {
    const files = await visitAndDisconnect();

    await openList({ files });

    expect(await listRowNames()).toHaveLength(2);
    expect(screen.getByText(/^Offline – data from/)).toBeOnTheScreen();
  });
});

describe('spot detail', () => {
  it('shows the address', async () => {
    const place = { name: 'Brienz', region: 'Bern', countryCode: 'CH', ...SWISS_POINT, population: 3000 };
    apiMock.onGet('/geocode/reverse').reply(200, { countryCode: 'CH', place, distanceM: 900 });

    await openDetail(RIDGE.id);

    expect(await screen.findByText(/^Near Brienz, Bern, Switzerland · [\d.]+ km$/)).toBeOnTheScreen();
  });

  it('shows the verdict and the restrictions', async () => {
    await openDetail(QUARRY.id);

    expect(await screen.findByText('Restricted')).toBeOnTheScreen();
    expect(screen.getByText('Lakeside control zone')).toBeOnTheScreen();
  });

  it('labels the picture of a spot without photos as an illustration', async () => {
    await openDetail(RIDGE.id);

    expect(await screen.findByText('Illustration')).toBeOnTheScreen();
  });

  it('counts the photos during a swipe', async () => {
    await openDetail(QUARRY.id);

    fireEvent.scroll(await screen.findByTestId('photo-pager'), {
      nativeEvent: { contentOffset: { x: 390, y: 0 }, layoutMeasurement: { width: 390 } },
    });

    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  });

  it('opens the pressed photo full screen', async () => {
    await openDetail(QUARRY.id);

    await pressButton('Photo 2 of 2');

    expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
  });

  it('copies the coordinates', async () => {
    await openDetail(RIDGE.id);

    await pressButton(/^Copy coordinates/);

    expect(setStringAsync).toHaveBeenCalledWith('46.90000, 8.20000');
  });

  it('shares a link without a verdict', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openDetail(RIDGE.id);

    await pressButton('Share');

    expect(share).toHaveBeenCalledWith({
      message: `Raven Ridge on Hoverspot\n46.90000, 8.20000\nhoverspot://spots/${RIDGE.id}`,
    });
  });

  it('opens directions in the system maps app', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openDetail(RIDGE.id);

    await pressButton('Directions');

    expect(openUrl).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=46.900000,8.200000',
        android: 'geo:46.900000,8.200000?q=46.900000,8.200000',
      }),
    );
  });

  it('does not show the cached copy of an unpublished spot', async () => {
    apiMock.onGet(`/spots/${RIDGE.id}`).reply(404, buildErrorBody('not_found'));

    await openDetail(RIDGE.id);

    expect(await screen.findByText('This spot is no longer available')).toBeOnTheScreen();
  });

  it('prefers a later tile to the response of an earlier visit', async () => {
    await openDetail(RIDGE.id);
    await screen.findByText('Allowed up to 120 m');
    await pressButton('Back');
    mockSpotApi([{ ...RIDGE, zones: [buildZone({ type: 'prohibited' })] }]);
    apiMock.onGet(`/spots/${RIDGE.id}`).networkError();
    await act(() => queryClient.invalidateQueries({ queryKey: ['spots'] }));

    await openScreen('SpotDetail', { spotId: RIDGE.id });

    expect(await screen.findByText('Prohibited')).toBeOnTheScreen();
  });

  it('opens a visited spot after a restart without a connection', async () => {
    const files = await visitAndDisconnect();

    await openDetail(RIDGE.id, { files });

    expect(await screen.findByText(RIDGE.description)).toBeOnTheScreen();
    expect(screen.getByText(/Offline – data from/)).toBeOnTheScreen();
  });
});
