import { screen, userEvent, within } from '@testing-library/react-native';

import { buildZone, offsetPoint, SWISS_POINT } from '@test/airspace-fixtures';
import { wrapAnimationFramesInAct } from '@test/animation-frames';
import { apiMock } from '@test/api-mock';
import { mockDeviceLocation } from '@test/device-location';
import { mockSpotApi, panMap, quitAndDisconnect } from '@test/discovery';
import { createMemoryFileStore } from '@test/memory-file-store';
import { pressButton } from '@test/press-button';
import { openScreen, renderApp } from '@test/render-app';
import { buildSpot } from '@test/spot-fixtures';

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
  zones: [buildZone({ name: 'Lakeside control zone', type: 'controlled' })],
});

async function openList(overrides?: Parameters<typeof renderApp>[0]) {
  await renderApp(overrides);
  await openScreen('Tabs', { screen: 'Spots' });
}

async function listRowNames(): Promise<string[]> {
  const rows = await screen.findAllByTestId('spot-row');
  return rows.map((row) => within(row).getByText(/Ridge|Quarry/).props.children);
}

beforeAll(wrapAnimationFramesInAct);

beforeEach(() => {
  mockDeviceLocation(SWISS_POINT);
  mockSpotApi([RIDGE, QUARRY]);
});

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
  const files = createMemoryFileStore();
  await openList({ files });
  await listRowNames();
  quitAndDisconnect();

  await openList({ files });

  expect(await listRowNames()).toHaveLength(2);
  expect(screen.getByText(/^Offline – data from/)).toBeOnTheScreen();
});

it('shows the empty state, not a failure, for a visited area without spots while offline', async () => {
  mockSpotApi([]);
  const files = createMemoryFileStore();
  await openList({ files });
  await screen.findByText(/^No spots in this area –/);
  quitAndDisconnect();

  await openList({ files });

  expect(await screen.findByText(/^No spots in this area –/)).toBeOnTheScreen();
  expect(screen.getByText(/^Offline – data from/)).toBeOnTheScreen();
});
