import { randomUUID } from 'node:crypto';

import { buildDroneInput } from '@test/account-builders';
import { apiMock, buildErrorBody } from '@test/api-mock';
import { pressButton } from '@test/press-button';
import { openScreen, setOnline } from '@test/render-app';
import { typeText } from '@test/screen-actions';
import { renderSignedInApp, TEST_TOKEN } from '@test/signed-in-app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getCurrentUser } from '@/features/auth/session-store';
import { saveRecord } from '@/features/offline/records';

const LOGOUT_REQUEST = { url: '/auth/logout', headers: { Authorization: `Bearer ${TEST_TOKEN}` } };

const openProfile = () => openScreen('Tabs', { screen: 'Profile' });
const saveDrone = () => saveRecord('drones', randomUUID(), buildDroneInput());

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Sign out');
  await screen.findByText('Keep your flying in one place');
}

it('warns about an unsynced change before sign-out', async () => {
  await renderSignedInApp();
  await openProfile();
  await setOnline(false);
  await act(saveDrone);
  await pressButton('Sign out');
  expect(screen.getByText('1 change hasn’t synced')).toBeOnTheScreen();
});

it('revokes the token on sign-out', async () => {
  await renderSignedInApp();
  await openProfile();
  await signOut();
  await waitFor(() => expect(apiMock.history.post).toMatchObject([LOGOUT_REQUEST]));
});

it('revokes the token of an offline sign-out on reconnection', async () => {
  await renderSignedInApp();
  await openProfile();
  await setOnline(false);
  apiMock.onPost('/auth/logout').networkErrorOnce();
  await signOut();
  await waitFor(() => expect(apiMock.history.post).toHaveLength(1));
  await setOnline(true);
  await waitFor(() => expect(apiMock.history.post).toMatchObject([LOGOUT_REQUEST, LOGOUT_REQUEST]));
});

it('offers Retry when the server fails to store an edit', async () => {
  const { server } = await renderSignedInApp();
  await openProfile();
  server.refuseNext(503, 'unavailable');
  await act(saveDrone);
  await pressButton('Retry');
  await waitFor(() => expect(server.list('drones')).toHaveLength(1));
});

it('shares the export as a JSON file', async () => {
  const { user, dependencies } = await renderSignedInApp();
  apiMock.onGet('/me/export').reply(200, { user });
  await openProfile();
  await pressButton(/Export my data/);
  const expectedPath = `accounts/${user.id}/hoverspot-data.json`;
  await waitFor(() => expect(dependencies.files.share).toHaveBeenCalledWith(expectedPath, 'application/json'));
});

it('keeps deletion disabled until the word is typed', async () => {
  await renderSignedInApp();
  await openScreen('DeleteAccount');
  await typeText('Password', 'long enough');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await typeText('Type DELETE to confirm', 'delete ');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
});

it('keeps the session when the current password is wrong', async () => {
  const { user } = await renderSignedInApp();
  apiMock.onPost('/me/password').reply(403, buildErrorBody('invalid_credentials'));
  await openScreen('ChangePassword');
  await typeText('Current password', 'wrong password');
  await typeText('New password', 'long enough');
  await pressButton('Save');
  expect(await screen.findByText('That isn’t your password.')).toBeOnTheScreen();
  expect(getCurrentUser()).toEqual(user);
});

it('changes the language of the app and of mail', async () => {
  await renderSignedInApp();
  await openScreen('Preference', { name: 'language' });
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' })));
  expect(await screen.findByRole('heading', { name: 'Sprache' })).toBeOnTheScreen();
  await waitFor(() => expect(apiMock.history.patch).toMatchObject([{ data: '{"language":"de"}' }]));
});
