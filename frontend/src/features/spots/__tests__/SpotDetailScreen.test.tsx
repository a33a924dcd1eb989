import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform, Share } from 'react-native';

import { i18n } from '@/services/i18n';
import { queryClient } from '@/services/query-client';
import { buildSquare, buildZone, buildZoneList, offsetPoint, SWISS_POINT } from '@test/airspace-fixtures';
import { apiMock, buildErrorBody } from '@test/api-mock';
import { mockDeviceLocation } from '@test/device-location';
import { listMarkerLabels, mockSpotApi, quitAndDisconnect } from '@test/discovery';
import { createMemoryFileStore } from '@test/memory-file-store';
import { pressButton } from '@test/press-button';
import { openScreen, renderApp } from '@test/render-app';
import { buildSpot } from '@test/spot-fixtures';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const RIDGE = buildSpot({
  name: 'Raven Ridge',
  lat: 46.9,
  lng: 8.2,
  descriptionTranslations: { de: 'Ein langer Grasgrat über dem See.' },
});
const QUARRY = buildSpot({
  name: 'Old Quarry',
  ...offsetPoint(SWISS_POINT, -2_050),
  styles: ['fpv'],
  origin: 'pilot',
  photoIds: ['photo-1', 'photo-2'],
  zones: [buildZone({ name: 'Lakeside control zone', type: 'controlled' })],
});

async function openDetail(spotId: string, overrides?: Parameters<typeof renderApp>[0]) {
  await renderApp(overrides);
  await openScreen('SpotDetail', { spotId });
}

/** Loads the map's spots with a connection, then quits the app and makes every request fail. Returns its files. */
async function visitAndDisconnect() {
  const files = createMemoryFileStore();
  await renderApp({ files });
  await waitFor(() => expect(listMarkerLabels()).toContain('Raven Ridge, Allowed'));
  quitAndDisconnect();
  return files;
}

async function changeLanguage(language: string) {
  await act(() => i18n.changeLanguage(language));
}

beforeEach(() => {
  mockDeviceLocation(SWISS_POINT);
  mockSpotApi([RIDGE, QUARRY]);
});

afterEach(() => changeLanguage('en'));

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

it('stays open while its failed request is repeated', async () => {
  await openDetail(RIDGE.id, { files: await visitAndDisconnect() });
  await screen.findByText(RIDGE.description);
  apiMock.onAny().reply(() => new Promise(() => {}));

  await act(async () => void queryClient.refetchQueries({ queryKey: ['spots', 'detail'] }));
  await openScreen('SpotDetail', { spotId: RIDGE.id });

  expect(screen.getByText(RIDGE.description)).toBeOnTheScreen();
});

describe('verdict', () => {
  it('takes a zone from a cell that was fetched after the spot', async () => {
    await openDetail(RIDGE.id);
    await screen.findByText('Allowed up to 120 m');
    apiMock.onGet('/zones').reply(200, buildZoneList([buildZone({ geometry: buildSquare(RIDGE, 500) })]));

    await act(() => queryClient.invalidateQueries({ queryKey: ['zone-cell'] }));

    expect(await screen.findByText('Restricted')).toBeOnTheScreen();
  });

  it.each([
    ['Allowed', RIDGE],
    ['Restricted', QUARRY],
  ])('is %s in the check too when the cell of the spot is unavailable', async (status, spot) => {
    apiMock.onGet('/zones').networkError();
    await openDetail(spot.id);

    await pressButton(new RegExp(`^${status}`));

    const sheet = within(await screen.findByTestId('legality-sheet'));
    expect(await sheet.findByRole('heading', { name: status })).toBeOnTheScreen();
  });
});

describe('description', () => {
  it.each([
    ['de', 'Ein langer Grasgrat über dem See.'],
    ['fr', RIDGE.description],
  ])('in %s is "%s"', async (language, expectedText) => {
    await openDetail(RIDGE.id);

    await changeLanguage(language);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('is the original for a spot without translations', async () => {
    await openDetail(QUARRY.id);

    await changeLanguage('de');

    expect(await screen.findByText(QUARRY.description)).toBeOnTheScreen();
  });

  it('is translated after a restart without a connection', async () => {
    await openDetail(RIDGE.id, { files: await visitAndDisconnect() });

    await changeLanguage('de');

    expect(await screen.findByText('Ein langer Grasgrat über dem See.')).toBeOnTheScreen();
  });
});
