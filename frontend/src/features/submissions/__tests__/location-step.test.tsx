import { act, screen } from '@testing-library/react-native';

import { useMapStore } from '@/features/map/store';
import { pickMediaFiles } from '@/features/media/pick-media';
import { formatCoordinates } from '@/features/search/coordinates';
import { buildCountryRule, buildZone, buildZoneList, offsetPoint, SWISS_POINT } from '@test/airspace-fixtures';
import { apiMock } from '@test/api-mock';
import { openScreen } from '@test/render-app';
import { getButton, typeText, emitEvent } from '@test/screen-actions';
import { renderSignedInApp } from '@test/signed-in-app';
import { buildSpot, buildSpotList } from '@test/spot-fixtures';
import { openNewSpotForm } from '@test/spot-form';

jest.mock('@/features/media/pick-media');

beforeEach(() => jest.mocked(pickMediaFiles).mockReset().mockResolvedValue([]));

const BOUNDS = { west: 8.1, south: 46.85, east: 8.15, north: 46.9 };

async function typeCoordinates(text: string) {
  await typeText('Coordinates or map link', text);
  await emitEvent(screen.getByLabelText('Coordinates or map link'), 'submitEditing');
}

it('shows the verdict of the pin after the map is dragged', async () => {
  apiMock.onGet('/country-rules').reply(200, { items: [buildCountryRule()] });
  apiMock.onGet('/zones').reply(200, buildZoneList([buildZone({ type: 'prohibited' })]));
  await openNewSpotForm();
  await screen.findByText('Prohibited');
  const viewport = { center: offsetPoint(SWISS_POINT, 2_000), zoom: 15, bounds: BOUNDS, isGesture: true };
  await emitEvent(screen.getByTestId('location-picker'), 'viewportChange', viewport);
  expect(await screen.findByText('Allowed up to 120 m')).toBeOnTheScreen();
});

it('warns of an approved spot within 50 m only', async () => {
  const spots = [buildSpot({ ...offsetPoint(SWISS_POINT, 0, 49.5), name: 'Near Field' })];
  apiMock.onGet('/spots').reply(200, buildSpotList(spots));
  await openNewSpotForm();
  await screen.findByText(/^Near Field is 49 m away/);
  const { lat, lng } = offsetPoint(SWISS_POINT, 0, -1);
  await typeCoordinates(`${lat.toFixed(6)}, ${lng}`);
  expect(screen.queryByText(/^Near Field/)).toBeNull();
});

it.each([
  { offsetM: 1, expectedOffsetM: 0 },
  { offsetM: 300, expectedOffsetM: 300 },
])('moves the pin $expectedOffsetM m when the map moves $offsetM m without a gesture', async (testCase) => {
  await openNewSpotForm();
  const viewport = { center: offsetPoint(SWISS_POINT, testCase.offsetM), zoom: 15, bounds: BOUNDS, isGesture: false };
  await emitEvent(screen.getByTestId('location-picker'), 'viewportChange', viewport);
  const expectedText = formatCoordinates(offsetPoint(SWISS_POINT, testCase.expectedOffsetM));
  expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
});

it('explains text that is not a pair of coordinates', async () => {
  await openNewSpotForm();
  await typeCoordinates('by the lake');
  expect(screen.getByText(/^Type latitude and longitude/)).toBeOnTheScreen();
});

it('requires zooming in from a view of a whole country', async () => {
  await renderSignedInApp();
  await act(async () =>
    useMapStore.setState({ viewport: { center: SWISS_POINT, zoom: 6, bounds: BOUNDS, isGesture: false } }),
  );
  await openScreen('SpotForm');
  await screen.findByText('Zoom in to set the pin precisely.');
  expect(getButton('Next: details')).toBeDisabled();
});
