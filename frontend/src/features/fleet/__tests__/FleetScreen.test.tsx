import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pickMediaFiles } from '@/features/media/pick-media';
import { getAccountRecords } from '@/features/offline/store';
import { navigationRef } from '@/navigation/stack';
import type { Drone } from '@/services/api-schema.gen';
import { useToastStore } from '@/services/toast';
import { buildDrone } from '@test/account-builders';
import { apiMock, buildErrorBody } from '@test/api-mock';
import { createMemoryFileStore } from '@test/memory-file-store';
import { pressButton } from '@test/press-button';
import { openScreen, renderApp, setOnline, settleTimers } from '@test/render-app';
import { typeText } from '@test/screen-actions';
import { renderSignedInApp } from '@test/signed-in-app';
import { buildDroneModel } from '@test/wallet-builders';

jest.mock('@/features/media/pick-media');

const CURSOR = '2026-01-01T00:00:00Z';
const MINI = buildDroneModel();
const NAZGUL = buildDroneModel({
  id: 'iflight-nazgul',
  maker: 'iFlight',
  name: 'Nazgul',
  weightG: 435,
  class: null,
  weightBasis: 'dry',
});

async function openFleet(drones: Drone[] = [], options: Parameters<typeof renderSignedInApp>[0] = {}) {
  const app = await renderSignedInApp({ records: { drones }, ...options });
  await openScreen('Tabs', { screen: 'Fleet' });
  return app;
}

async function openModelList() {
  await pressButton('Add drone');
  await settleTimers();
}

async function openNewDroneForm(modelName: RegExp) {
  await openModelList();
  await pressButton(modelName);
}

async function createFilesWithCatalogue() {
  const files = createMemoryFileStore();
  await files.writeText('drone-models.json', JSON.stringify({ items: [MINI], cursor: CURSOR }));
  return files;
}

beforeEach(() => {
  apiMock.onGet('/drone-models').reply(200, { items: [MINI, NAZGUL], cursor: CURSOR });
});

describe('the list', () => {
  it('shows a guest the empty state', async () => {
    await renderApp();
    await openScreen('Tabs', { screen: 'Fleet' });
    expect(screen.getByText('No drones yet.')).toBeOnTheScreen();
  });

  it('asks a guest to sign in on Add drone', async () => {
    await renderApp();
    await openScreen('Tabs', { screen: 'Fleet' });
    await pressButton('Add drone');
    expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn');
  });

  it('shows the model, the class and the registration of a drone', async () => {
    await openFleet([buildDrone({ modelId: MINI.id, registrationNo: 'CHE-4821' })]);
    expect(await screen.findByText('DJI Mini 4 Pro')).toBeOnTheScreen();
    expect(screen.getByTestId('drone-card')).toHaveTextContent(/249 g.*C0.*CHE-4821/);
  });

  it('labels a weight that still excludes the battery', async () => {
    await openFleet([buildDrone({ modelId: NAZGUL.id, weightG: NAZGUL.weightG })]);
    expect(await screen.findByText('Dry weight')).toBeOnTheScreen();
  });

  it('opens the Paywall at the free limit', async () => {
    await openFleet([buildDrone(), buildDrone()]);
    expect(await screen.findByText('2 of 2 free drones used')).toBeOnTheScreen();
    await pressButton('Add drone');
    expect(navigationRef.getCurrentRoute()?.name).toBe('Paywall');
  });
});

describe('the catalogue', () => {
  it('requests only the changes since the saved cursor, and saves them', async () => {
    const files = await createFilesWithCatalogue();
    apiMock.onGet('/drone-models').reply(200, { items: [NAZGUL], cursor: 'next' });
    await openFleet([], { dependencies: { files } });
    await openModelList();
    expect(await screen.findByText('iFlight Nazgul')).toBeOnTheScreen();
    expect(apiMock.history.get.find(({ url }) => url === '/drone-models')?.params).toEqual({ since: CURSOR });
    expect(JSON.parse(files.contents.get('drone-models.json') ?? '')).toEqual({
      items: [MINI, NAZGUL],
      cursor: 'next',
    });
  });

  it('lists the saved models when the request fails', async () => {
    apiMock.onGet('/drone-models').networkError();
    await openFleet([], { dependencies: { files: await createFilesWithCatalogue() } });
    await openModelList();
    expect(await screen.findByText('DJI Mini 4 Pro')).toBeOnTheScreen();
  });

  it('offers Retry and Custom when it has never loaded', async () => {
    apiMock.onGet('/drone-models').reply(500, buildErrorBody('internal_error'));
    await openFleet();
    await openModelList();
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Custom/ })).toBeOnTheScreen();
  });
});

describe('the form', () => {
  it('saves an edited weight and the camera switch', async () => {
    const { server } = await openFleet();
    await openNewDroneForm(/Mini 4 Pro/);
    await typeText('Nickname', 'Scout');
    expect(screen.getByLabelText('Weight in grams')).toHaveDisplayValue('249');
    await typeText('Weight in grams', '262');
    fireEvent(screen.getByLabelText('Has a camera'), 'valueChange', false);
    await pressButton('Save');
    const expectedDrone = { nickname: 'Scout', modelId: MINI.id, weightG: 262, hasCamera: false };
    await waitFor(() => expect(server.list('drones')).toMatchObject([expectedDrone]));
  });

  it('explains a dry weight', async () => {
    await openFleet();
    await openNewDroneForm(/Nazgul/);
    expect(screen.getByText(/435 g is without a battery/)).toBeOnTheScreen();
  });

  it('shows each error and saves nothing', async () => {
    const { server } = await openFleet();
    await openNewDroneForm(/^Custom/);
    await pressButton('Save');
    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
    expect(screen.getByText('Enter whole grams, from 1 to 25,000.')).toBeOnTheScreen();
    expect(server.list('drones')).toEqual([]);
  });

  it('changes the model of a saved drone and keeps the typed text', async () => {
    const drone = buildDrone();
    const { server } = await openFleet([drone]);
    await pressButton(/Travel Mini/);
    await typeText('Nickname', 'Racer');
    await pressButton(/^Model,/);
    await settleTimers();
    await pressButton(/Nazgul/);
    await pressButton('Save');
    const expectedDrone = { id: drone.id, nickname: 'Racer', modelId: NAZGUL.id, weightG: 435 };
    await waitFor(() => expect(server.list('drones')).toMatchObject([expectedDrone]));
  });

  it('offers Save, and no Retry of outdated values, after a failed write', async () => {
    await openFleet([buildDrone()]);
    await pressButton(/Travel Mini/);
    await typeText('Nickname', 'Racer');
    jest.spyOn(getAccountRecords().editor, 'write').mockRejectedValueOnce(new Error('disk is full'));
    await pressButton('Save');
    await waitFor(() => expect(useToastStore.getState().toast?.isError).toBe(true));
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('asks before discarding typed text', async () => {
    await openFleet([buildDrone()]);
    await pressButton(/Travel Mini/);
    await typeText('Nickname', 'Racer');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('marks an edit that was saved offline', async () => {
    await openFleet([buildDrone()]);
    await setOnline(false);
    await pressButton(/Travel Mini/);
    await typeText('Nickname', 'Racer');
    await pressButton('Save');
    expect(await screen.findByTestId('drone-card')).toHaveTextContent(/Racer.*Waiting to sync/);
  });

  it('deletes a drone after confirmation', async () => {
    const { server } = await openFleet([buildDrone()]);
    await pressButton(/Travel Mini/);
    await pressButton('Delete drone');
    await pressButton('Delete');
    expect(await screen.findByText('No drones yet.')).toBeOnTheScreen();
    await waitFor(() => expect(server.list('drones')).toEqual([]));
  });

  it('restores the typed text and the photo after the app was destroyed behind the camera', async () => {
    const files = createMemoryFileStore();
    const options = { user: { id: 'user-1' }, dependencies: { files } };
    jest.mocked(pickMediaFiles).mockReturnValueOnce(new Promise(() => undefined));
    await openFleet([], options);
    await openNewDroneForm(/^Custom/);
    await typeText('Nickname', 'Scout');
    await pressButton('Add a photo');
    await pressButton('Take a photo');
    screen.unmount();

    jest
      .mocked(pickMediaFiles)
      .mockResolvedValueOnce([{ id: 'photo-1', purpose: 'drone_photo', contentType: 'image/jpeg' }]);
    await openFleet([], options);
    await openNewDroneForm(/^Custom/);
    expect(await screen.findByRole('button', { name: 'View photo' })).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Scout')).toBeOnTheScreen();
  });
});
