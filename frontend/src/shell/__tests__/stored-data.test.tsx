import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { getEntries } from '@/features/offline/records';
import { usePreferencesStore } from '@/services/preferences';
import { SWISS_POINT } from '@test/airspace-fixtures';
import { apiMock } from '@test/api-mock';
import { createMemoryFileStore } from '@test/memory-file-store';
import { createMemorySecureStore } from '@test/memory-secure-store';
import { openScreen, renderApp } from '@test/render-app';

// What release 1.0 stored on a phone. Never edit it: a release that changes a format adds a file and a migration.
import storedData from './stored-data-1.0.json';

/** Starts the app on the stored data, with no server. */
async function renderUpgradedApp() {
  const files = createMemoryFileStore();
  const secureStore = createMemorySecureStore();
  await AsyncStorage.multiSet(Object.entries(storedData.asyncStorage));
  for (const [path, text] of Object.entries(storedData.files)) await files.writeText(path, text);
  for (const [key, value] of Object.entries(storedData.secureStore)) await secureStore.setItem(key, value);
  apiMock.onAny().networkError();
  await renderApp({ files, secureStore });
  return files;
}

it('keeps the preferences', async () => {
  await renderUpgradedApp();

  expect(usePreferencesStore.getState()).toMatchObject({ units: 'imperial', theme: 'dark' });
});

it('keeps the synced licences', async () => {
  await renderUpgradedApp();

  await openScreen('Papers');

  expect((await screen.findAllByText('GBR-OP-1234'))[0]).toBeOnTheScreen();
});

it('keeps a queued edit', async () => {
  await renderUpgradedApp();

  expect(getEntries('drones')).toMatchObject([{ syncState: 'pending', record: { nickname: 'Renamed offline' } }]);
});

it('keeps the scan of a queued licence', async () => {
  const files = await renderUpgradedApp();

  expect([...files.contents.values()]).toContain('%PDF scan');
});

it('keeps a spot draft', async () => {
  await renderUpgradedApp();

  await openScreen('SpotForm');

  expect(await screen.findByText('“Old Quarry” is saved as you left it.')).toBeOnTheScreen();
});

it('checks a point from a downloaded region', async () => {
  await renderUpgradedApp();

  await openScreen('Tabs', { screen: 'Map', params: SWISS_POINT });

  expect(await screen.findByText('Lakeside control zone')).toBeOnTheScreen();
});
