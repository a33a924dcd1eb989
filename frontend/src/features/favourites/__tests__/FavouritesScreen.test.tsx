import { act, screen, waitFor } from '@testing-library/react-native';

import { getCellAt } from '@/features/legality/grid';
import { saveCell } from '@/features/legality/services/cell-storage';
import { navigationRef } from '@/navigation/stack';
import type { Favourite, Spot } from '@/services/api-schema.gen';
import { queryClient } from '@/services/query-client';
import { buildCountryRule, buildSquare, buildZone } from '@test/airspace-fixtures';
import { wrapAnimationFramesInAct } from '@test/animation-frames';
import { apiMock } from '@test/api-mock';
import { createMemoryFileStore } from '@test/memory-file-store';
import { pressButton } from '@test/press-button';
import { openScreen, renderApp, setOnline } from '@test/render-app';
import { renderSignedInApp } from '@test/signed-in-app';
import { buildSpot } from '@test/spot-fixtures';

const SPOT = buildSpot();

function buildFavourite(spot: Spot | null = buildSpot()): Favourite {
  return { spotId: (spot ?? buildSpot()).id, spot, createdAt: SPOT.createdAt };
}

async function waitForQueries() {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

async function openSpotDetail() {
  apiMock.onGet(`/spots/${SPOT.id}`).reply(200, { ...SPOT, publishedCountryCodes: ['CH'] });
  // The detail requests its zones after the spot has arrived, which is later than `openScreen` waits.
  act(() => navigationRef.navigate('SpotDetail', { spotId: SPOT.id }));
  await screen.findByText(SPOT.description);
  await waitForQueries();
}

async function openFavourites(favourites: Favourite[]) {
  const app = await renderSignedInApp({ records: { favourites } });
  await openScreen('Favourites');
  return app;
}

beforeAll(wrapAnimationFramesInAct);

it('shows the empty state', async () => {
  await openFavourites([]);
  expect(await screen.findByText('No favourites yet.')).toBeOnTheScreen();
});

it('removes a favourite whose spot is hidden', async () => {
  const { server } = await openFavourites([buildFavourite(null)]);
  expect(await screen.findByText('Spot not available')).toBeOnTheScreen();
  await pressButton('Remove from favourites');
  await waitFor(() => expect(server.list('favourites')).toEqual([]));
});

it('restores a removed favourite with Undo', async () => {
  await openFavourites([buildFavourite(SPOT)]);
  await setOnline(false);
  await pressButton('Remove from favourites');
  expect(await screen.findByText('No favourites yet.')).toBeOnTheScreen();
  await pressButton('Undo');
  expect(await screen.findByText(SPOT.name)).toBeOnTheScreen();
});

it('lists a favourite that was saved offline, without calling it allowed', async () => {
  await renderSignedInApp({ publishedCountryCodes: ['CH'] });
  await openSpotDetail();
  await setOnline(false);
  await pressButton('Save to favourites');
  await openScreen('Favourites');
  expect(await screen.findByTestId('spot-row')).toHaveTextContent(/Raven Ridge.*Unknown.*Waiting to sync/);
});

it('dates the verdicts while offline', async () => {
  await openFavourites([buildFavourite(SPOT)]);
  await screen.findByText(SPOT.name);
  expect(screen.queryByText(/^Restrictions as of/)).toBeNull();
  await setOnline(false);
  expect(screen.getByText(/^Restrictions as of/)).toBeOnTheScreen();
});

it('asks a guest to sign in', async () => {
  await renderApp();
  await openSpotDetail();
  await pressButton('Save to favourites');
  expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn');
});

it('opens the Paywall for the sixth favourite', async () => {
  await renderSignedInApp({ records: { favourites: Array.from({ length: 5 }, () => buildFavourite()) } });
  await openSpotDetail();
  await pressButton('Save to favourites');
  expect(navigationRef.getCurrentRoute()?.name).toBe('Paywall');
  await waitForQueries();
});

it('opens a favourite with the verdict of its row when the request for the spot fails', async () => {
  apiMock.onGet('/country-rules').reply(200, { items: [buildCountryRule()] });
  apiMock.onGet(`/spots/${SPOT.id}`).networkError();
  await renderSignedInApp({ records: { favourites: [buildFavourite(SPOT)] }, publishedCountryCodes: ['CH'] });
  await openScreen('Favourites');
  await screen.findByText('Allowed');
  await pressButton(/Raven Ridge/);
  await waitForQueries();
  expect(await screen.findByText('Allowed up to 120 m')).toBeOnTheScreen();
});

it('downloads no zones for its rows', async () => {
  await renderSignedInApp({ records: { favourites: [buildFavourite(SPOT)] } });
  await waitForQueries();
  apiMock.resetHistory();
  await openScreen('Favourites');
  await screen.findByText(SPOT.name);
  await waitForQueries();
  expect(apiMock.history.get.map(({ url }) => url)).not.toContain('/zones');
});

it('applies a zone of a later saved cell to a row', async () => {
  const files = createMemoryFileStore();
  const zones = [buildZone({ type: 'prohibited', geometry: buildSquare(SPOT, 500) })];
  await saveCell(files, getCellAt(SPOT), { zones, publishedCountryCodes: ['CH'], fetchedAtMs: Date.now() + 600_000 });
  await renderSignedInApp({ records: { favourites: [buildFavourite(SPOT)] }, dependencies: { files } });
  await openScreen('Favourites');
  expect(await screen.findByText('Prohibited')).toBeOnTheScreen();
});
