import { act, screen, waitFor } from '@testing-library/react-native';

import { JPEG_TYPE, type MediaFile } from '@/features/media/media-file';
import { pickMediaFiles } from '@/features/media/pick-media';
import { navigationRef } from '@/navigation/stack';
import { queryClient } from '@/services/query-client';
import { apiMock, buildErrorBody } from '@test/api-mock';
import { pressButton } from '@test/press-button';
import { openScreen, settleTimers } from '@test/render-app';
import { typeText, waitUntilClosed } from '@test/screen-actions';
import { renderSignedInApp } from '@test/signed-in-app';
import { buildSpot } from '@test/spot-fixtures';
import { fillDetails, openNewSpotForm, pickPhotos } from '@test/spot-form';

import { getDraftPath } from '../services/draft-storage';
import { FORM_STEPS } from '../spot-draft';

jest.mock('@/features/media/pick-media');

beforeEach(() => jest.mocked(pickMediaFiles).mockReset().mockResolvedValue([]));

async function closeFilledForm(choice: string) {
  const app = await openNewSpotForm();
  await fillDetails();
  await pickPhotos(['a']);
  await pressButton('Close');
  await pressButton(choice);
  await waitUntilClosed();
  return app;
}

async function pressBackThroughAllSteps() {
  for (let index = 0; index < FORM_STEPS.length; index++) await act(async () => navigationRef.goBack());
}

async function keepEditDraft() {
  const spot = buildSpot({ status: 'pending', photoIds: ['a'] });
  const app = await renderSignedInApp({ records: { spots: [spot] } });
  await openScreen('SpotForm', { spotId: spot.id });
  await pressButton('Next: details');
  await typeText('Name', 'Crow Ridge');
  await pressButton('Close');
  await pressButton('Keep draft');
  return { ...app, spot };
}

it('a draft is read back from disk at its step', async () => {
  await closeFilledForm('Keep draft');
  queryClient.removeQueries({ queryKey: ['spot-draft'] });
  await openScreen('SpotForm');
  await pressButton('Continue draft');
  expect(await screen.findByText('1 of 6 photos')).toBeOnTheScreen();
});

it('a draft is gone after it is discarded', async () => {
  await closeFilledForm('Discard');
  queryClient.removeQueries({ queryKey: ['spot-draft'] });
  await openScreen('SpotForm');
  expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
});

it('a draft is still offered after its spot has changed on the server', async () => {
  const { spot, server } = await keepEditDraft();
  server.store('spots', { ...spot, version: 2, description: 'A later text.' });
  await act(() => queryClient.refetchQueries({ queryKey: ['records', 'spots'] }));
  await openScreen('SpotForm', { spotId: spot.id });
  expect(await screen.findByText(/“Crow Ridge” is saved/)).toBeOnTheScreen();
});

it('a draft is not offered to another account on the phone', async () => {
  const { files } = (await closeFilledForm('Keep draft')).dependencies;
  screen.unmount();
  await renderSignedInApp({ user: { id: 'other-user' }, dependencies: { files } });
  await openScreen('SpotForm');
  expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
});

it('the form stays open when its draft cannot be written', async () => {
  const { dependencies } = await openNewSpotForm();
  jest.spyOn(dependencies.files, 'writeText').mockRejectedValue(new Error('disk is full'));
  await fillDetails();
  await pressButton('Close');
  await pressButton('Keep draft');
  await screen.findByText(/^The draft couldn’t be saved/);
  expect(navigationRef.getCurrentRoute()?.name).toBe('SpotForm');
});

it('the draft of an edit continues from its card in My submissions', async () => {
  await keepEditDraft();
  await openScreen('MySubmissions');
  await pressButton('Continue draft');
  expect(await screen.findByDisplayValue('Crow Ridge')).toBeOnTheScreen();
});

it('the draft of an edit is deleted with its spot', async () => {
  const { spot, user, dependencies } = await keepEditDraft();
  await openScreen('MySubmissions');
  await pressButton('Delete Raven Ridge');
  await pressButton('Delete');
  await screen.findByText('No spots submitted yet');
  expect(await dependencies.files.readText(getDraftPath(user.id, spot.id))).toBeNull();
});

it.each([
  ['Close', () => pressButton('Close')],
  ['Android back', pressBackThroughAllSteps],
])('the form stays open on %s while photos are being encoded', async (_name, closeForm) => {
  await openNewSpotForm();
  await fillDetails();
  jest.mocked(pickMediaFiles).mockImplementationOnce((_dependencies, { onProcessingStart }) => {
    onProcessingStart?.();
    return new Promise(jest.fn());
  });
  await pressButton('Choose from library');
  await closeForm();
  expect(screen.getByText('One moment, your photos are being added.')).toBeOnTheScreen();
  expect(screen.queryByText('Keep this as a draft?')).toBeNull();
});

it('a kept draft has the photo that arrived while the close dialog was open', async () => {
  const { user, dependencies } = await openNewSpotForm();
  await fillDetails();
  let deliverPhotos: (files: MediaFile[]) => void;
  jest.mocked(pickMediaFiles).mockReturnValueOnce(new Promise((resolve) => (deliverPhotos = resolve)));
  await pressButton('Choose from library');
  await pressButton('Close');
  await act(async () => deliverPhotos([{ id: 'late-photo', purpose: 'spot_photo', contentType: JPEG_TYPE }]));
  await pressButton('Keep draft');
  await waitUntilClosed();
  expect(await dependencies.files.readText(getDraftPath(user.id))).toContain('late-photo');
});

it('a draft stays on disk after the session expires', async () => {
  const { user, dependencies } = await openNewSpotForm();
  await fillDetails();
  apiMock.onGet('/me/spots').reply(401, buildErrorBody('unauthenticated'));
  await act(() => queryClient.refetchQueries({ queryKey: ['records', 'spots'] }));
  await screen.findByText(/Your drafts are kept/);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await settleTimers();
  expect(await dependencies.files.readText(getDraftPath(user.id))).toContain('Old Quarry');
});
