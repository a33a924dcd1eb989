import { act, screen } from '@testing-library/react-native';

import { invalidateEventData } from '@/features/live/invalidation';
import { pickMediaFiles } from '@/features/media/pick-media';
import { navigationRef } from '@/navigation/stack';
import type { Spot } from '@/services/api-schema.gen';
import { SWISS_POINT } from '@test/airspace-fixtures';
import { pressButton } from '@test/press-button';
import { openScreen, renderApp } from '@test/render-app';
import { typeText } from '@test/screen-actions';
import { renderSignedInApp } from '@test/signed-in-app';
import { buildSpot } from '@test/spot-fixtures';
import { fillDetails, openNewSpotForm, pickPhotos } from '@test/spot-form';

jest.mock('@/features/media/pick-media');

beforeEach(() => jest.mocked(pickMediaFiles).mockReset().mockResolvedValue([]));

it('shows the errors of the details beside their fields', async () => {
  await openNewSpotForm();
  await pressButton('Next: details');
  await typeText('Name', 'Qu');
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
  await act(async () => navigationRef.goBack());
  expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
});

async function openStoredSpot(spot: Spot) {
  const app = await renderSignedInApp({ records: { spots: [spot] } });
  await openScreen('SpotForm', { spotId: spot.id });
  await pressButton('Next: details');
  return app;
}

it('shows the reason of the rejection beside the fields', async () => {
  await openStoredSpot(buildSpot({ status: 'rejected', rejectReason: 'Say where to park.', photoIds: ['a'] }));
  expect(screen.getByText('Say where to park.')).toBeOnTheScreen();
});

it('warns that submitting hides a spot that was approved while the form was open', async () => {
  const spot = buildSpot({ status: 'pending', photoIds: ['a'] });
  const { server } = await openStoredSpot(spot);
  await typeText('Name', 'Crow Ridge');
  await pressButton('Next: photos');
  server.store('spots', { ...spot, status: 'approved', version: 2 });
  await act(async () => invalidateEventData({ type: 'submissions' }));
  expect(await screen.findByText(/^This spot is published. Submitting hides it/)).toBeOnTheScreen();
});

it('asks a guest to sign in', async () => {
  await renderApp();
  await openScreen('SpotForm');
  expect(screen.getByText('Sign in to add spots and follow their review.')).toBeOnTheScreen();
});
