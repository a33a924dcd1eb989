import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { JPEG_TYPE } from '@/features/media/media-file';
import { pickMediaFiles } from '@/features/media/pick-media';
import { useMapStore } from '@/features/map/store';
import { formatCoordinates } from '@/features/search/coordinates';
import { navigationRef } from '@/navigation/stack';
import { queryClient } from '@/services/query-client';
import { buildCountryRule, buildZone, buildZoneList, offsetPoint, SWISS_POINT } from '@test/airspace-fixtures';
import { apiMock } from '@test/api-mock';
import { openScreen } from '@test/render-app';
import { renderSignedInApp } from '@test/signed-in-app';
import { buildSpot, buildSpotList } from '@test/spot-fixtures';

jest.mock('@/features/media/pick-media');

const BOUNDS = { west: 8.1, south: 46.85, east: 8.15, north: 46.9 };

const getButton = (name: string) => screen.getByRole('button', { name });
const pressButton = async (name: string | RegExp) => void fireEvent.press(await screen.findByRole('button', { name }));
const typeText = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);

async function openNewSpotForm(options?: Parameters<typeof renderSignedInApp>[0]) {
  const app = await renderSignedInApp(options);
  await openScreen('SpotForm', { point: SWISS_POINT });
  await screen.findByTestId('location-picker');
  return app;
}

async function fillDetails() {
  await pressButton('Next: details');
  typeText('Name', ' Old Quarry ');
  fireEvent.press(screen.getByRole('checkbox', { name: 'FPV' }));
  await pressButton('Next: photos');
}

async function pickPhotos(photoIds: string[]) {
  const files = photoIds.map((id) => ({ id, purpose: 'spot_photo' as const, contentType: JPEG_TYPE }));
  jest.mocked(pickMediaFiles).mockResolvedValueOnce(files);
  await pressButton('Choose from library');
  await screen.findByText(`${photoIds.length} of 6 photos`);
}

function typeCoordinates(text: string) {
  typeText('Coordinates or map link', text);
  fireEvent(screen.getByLabelText('Coordinates or map link'), 'submitEditing');
}

beforeEach(() => jest.mocked(pickMediaFiles).mockReset().mockResolvedValue([]));

describe('the location step', () => {
  it('shows the verdict of the pin after the map is dragged', async () => {
    apiMock.onGet('/country-rules').reply(200, { items: [buildCountryRule()] });
    apiMock.onGet('/zones').reply(200, buildZoneList([buildZone({ type: 'prohibited' })]));
    await openNewSpotForm();
    await screen.findByText('Prohibited');
    const viewport = { center: offsetPoint(SWISS_POINT, 2_000), zoom: 15, bounds: BOUNDS, isGesture: true };
    fireEvent(screen.getByTestId('location-picker'), 'viewportChange', viewport);
    expect(await screen.findByText('Allowed up to 120 m')).toBeOnTheScreen();
  });

  it('warns of an approved spot within 50 m only', async () => {
    const spots = [buildSpot({ ...offsetPoint(SWISS_POINT, 0, 49.5), name: 'Near Field' })];
    apiMock.onGet('/spots').reply(200, buildSpotList(spots));
    await openNewSpotForm();
    await screen.findByText(/^Near Field is 49 m away/);
    const { lat, lng } = offsetPoint(SWISS_POINT, 0, -1);
    typeCoordinates(`${lat.toFixed(6)}, ${lng}`);
    expect(screen.queryByText(/^Near Field/)).toBeNull();
  });

  it.each([
    { offsetM: 1, expectedOffsetM: 0 },
    { offsetM: 300, expectedOffsetM: 300 },
  ])('moves the pin $expectedOffsetM m when the map moves $offsetM m without a gesture', async (testCase) => {
    await openNewSpotForm();
    const viewport = { center: offsetPoint(SWISS_POINT, testCase.offsetM), zoom: 15, bounds: BOUNDS, isGesture: false };
    fireEvent(screen.getByTestId('location-picker'), 'viewportChange', viewport);
    const expectedText = formatCoordinates(offsetPoint(SWISS_POINT, testCase.expectedOffsetM));
    expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
  });

  it('explains text that is not a pair of coordinates', async () => {
    await openNewSpotForm();
    typeCoordinates('by the lake');
    expect(screen.getByText(/^Type latitude and longitude/)).toBeOnTheScreen();
  });

  it('requires zooming in from a view of a whole country', async () => {
    await renderSignedInApp();
    act(() => useMapStore.setState({ viewport: { center: SWISS_POINT, zoom: 6, bounds: BOUNDS, isGesture: false } }));
    await openScreen('SpotForm');
    await screen.findByText('Zoom in to set the pin precisely.');
    expect(getButton('Next: details')).toBeDisabled();
  });
});

describe('the form', () => {
  it('shows the errors of the details beside their fields', async () => {
    await openNewSpotForm();
    await pressButton('Next: details');
    typeText('Name', 'Qu');
    await pressButton('Next: photos');
    expect(await screen.findByText('Use at least 3 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one style.')).toBeOnTheScreen();
  });

  it('requires a photo', async () => {
    await openNewSpotForm();
    await fillDetails();
    await pressButton('Submit for review');
    expect(await screen.findByText('Add at least one photo.')).toBeOnTheScreen();
  });

  it('offers no seventh photo', async () => {
    await openNewSpotForm();
    await fillDetails();
    await pickPhotos(['a', 'b', 'c', 'd', 'e', 'f']);
    expect(screen.queryByText('Choose from library')).toBeNull();
  });

  it('submits the remaining photos in their new order', async () => {
    const { server } = await openNewSpotForm();
    await fillDetails();
    await pickPhotos(['a', 'b', 'c']);
    await pressButton('Move photo 3 earlier');
    await pressButton('Remove photo 1');
    await pressButton('Submit for review');
    await screen.findByText('Pending');
    expect(server.list('spots')).toMatchObject([
      { ...SWISS_POINT, name: 'Old Quarry', styles: ['fpv'], photoIds: ['c', 'b'] },
    ]);
  });

  it('returns to the previous step on the system back action', async () => {
    await openNewSpotForm();
    await pressButton('Next: details');
    act(() => navigationRef.goBack());
    expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  async function closeFilledForm(choice: string) {
    const app = await openNewSpotForm();
    await fillDetails();
    await pickPhotos(['a']);
    await pressButton('Close');
    await pressButton(choice);
    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Map'));
    return app;
  }

  it('is read back from disk at its step', async () => {
    await closeFilledForm('Keep draft');
    queryClient.removeQueries({ queryKey: ['spot-draft'] });
    await openScreen('SpotForm');
    await pressButton('Continue draft');
    expect(await screen.findByText('1 of 6 photos')).toBeOnTheScreen();
  });

  it('is gone after it is discarded', async () => {
    await closeFilledForm('Discard');
    queryClient.removeQueries({ queryKey: ['spot-draft'] });
    await openScreen('SpotForm');
    expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
  });

  it('is still offered after its spot has changed on the server', async () => {
    const spot = buildSpot({ status: 'pending', photoIds: ['a'] });
    const { server } = await renderSignedInApp({ records: { spots: [spot] } });
    await openScreen('SpotForm', { spotId: spot.id });
    await pressButton('Next: details');
    typeText('Name', 'Crow Ridge');
    await pressButton('Close');
    await pressButton('Keep draft');
    server.store('spots', { ...spot, version: 2, description: 'A later text.' });
    await act(() => queryClient.refetchQueries({ queryKey: ['records', 'spots'] }));
    await openScreen('SpotForm', { spotId: spot.id });
    expect(await screen.findByText(/“Crow Ridge” is saved/)).toBeOnTheScreen();
  });

  it('is not offered to another account on the phone', async () => {
    const { files } = (await closeFilledForm('Keep draft')).dependencies;
    screen.unmount();
    await renderSignedInApp({ user: { id: 'other-user' }, dependencies: { files } });
    await openScreen('SpotForm');
    expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
  });
});

describe('My submissions', () => {
  async function openSubmission(fields: Parameters<typeof buildSpot>[0]) {
    const app = await renderSignedInApp({ records: { spots: [buildSpot({ photoIds: ['a'], ...fields })] } });
    await openScreen('MySubmissions');
    await screen.findByText('Raven Ridge');
    return app;
  }

  it('shows the reason of a rejection', async () => {
    await openSubmission({ status: 'rejected', rejectReason: 'The pin is in a garden.' });
    expect(screen.getByText('The pin is in a garden.')).toBeOnTheScreen();
  });

  it('deletes a pending spot after a confirmation', async () => {
    const { server } = await openSubmission({ status: 'pending' });
    await pressButton('Delete Raven Ridge');
    await pressButton('Delete');
    await waitFor(() => expect(server.list('spots')).toEqual([]));
  });

  it('offers no deletion of an approved spot', async () => {
    await openSubmission({ status: 'approved' });
    expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
  });

  it('warns before an approved spot is edited', async () => {
    await openSubmission({ status: 'approved' });
    await pressButton('Edit');
    expect(await screen.findByText(/hidden from other pilots until/)).toBeOnTheScreen();
  });

  it('does not submit an unchanged spot', async () => {
    await openSubmission({ status: 'pending' });
    await pressButton('Edit');
    await pressButton('Next: details');
    await pressButton('Next: photos');
    expect(await screen.findByRole('button', { name: 'Submit for review' })).toBeDisabled();
  });
});

describe('a report', () => {
  it('of a zone is sent with its point', async () => {
    const { server } = await renderSignedInApp();
    await openScreen('Report', SWISS_POINT);
    typeText('What’s wrong?', 'A heliport is missing.');
    await pressButton('Send report');
    await waitFor(() =>
      expect(server.list('reports')).toMatchObject([{ ...SWISS_POINT, text: 'A heliport is missing.' }]),
    );
  });

  it('requires a text', async () => {
    await renderSignedInApp();
    await openScreen('Report', { ...SWISS_POINT, spotId: 'spot-1', spotName: 'Raven Ridge' });
    await pressButton('Send report');
    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  });
});
