import { randomUUID } from 'node:crypto';

import { buildDroneInput, buildUser } from '@test/account-builders';
import { apiMock, buildErrorBody } from '@test/api-mock';
import { FakeRecordServer } from '@test/fake-record-server';
import { pressButton } from '@test/press-button';
import { openScreen, renderApp } from '@test/render-app';
import { typeText } from '@test/screen-actions';
import { renderSignedInApp } from '@test/signed-in-app';
import { act, screen, waitFor } from '@testing-library/react-native';

import { saveRecord } from '@/features/offline/records';
import { apiClient } from '@/services/api-client';
import { i18n } from '@/services/i18n';
import { usePreferencesStore } from '@/services/preferences';

import { getCurrentUser } from '../session-store';
import { requireSignIn } from '../sign-in-gate';

async function submitSignIn() {
  await typeText('Email', 'pilot@example.com');
  await typeText('Password', 'long enough');
  await pressButton('Sign in');
}

async function submitWrongPassword() {
  apiMock.onPost('/auth/login').reply(403, buildErrorBody('invalid_credentials'));
  await renderApp();
  await openScreen('SignIn');
  await submitSignIn();
}

async function renderAppWithExpiredSession() {
  const app = await renderSignedInApp();
  apiMock.onGet('/me/export').reply(401, buildErrorBody('unauthenticated'));
  await act(() => expect(apiClient.get('/me/export')).rejects.toThrow());
  await waitFor(() => expect(getCurrentUser()).toBeNull());
  return app;
}

describe('the sign-in gate', () => {
  it('resumes its action once after sign-in, also after a double tap', async () => {
    const action = jest.fn();
    apiMock.onPost('/auth/login').reply(200, { token: 'token', user: buildUser() });
    new FakeRecordServer().attach(apiMock);
    await renderApp();
    await act(async () => [action, action].forEach(requireSignIn));
    await submitSignIn();
    await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
  });

  it('drops its action when the screen is closed', async () => {
    const action = jest.fn();
    await renderApp();
    await act(async () => requireSignIn(action));
    await pressButton('Close');
    expect(action).not.toHaveBeenCalled();
  });
});

describe('an expired session', () => {
  it('continues an interrupted save after sign-in', async () => {
    const { user, server } = await renderAppWithExpiredSession();
    apiMock.onPost('/auth/login').reply(200, { token: 'new-token', user });
    await act(async () => void saveRecord('drones', randomUUID(), buildDroneInput()));
    await submitSignIn();
    await waitFor(() => expect(server.list('drones')).toHaveLength(1));
  });

  it('explains why the fleet is empty', async () => {
    await renderAppWithExpiredSession();
    await openScreen('Tabs', { screen: 'Fleet' });
    expect(screen.getByText(/^Your session has ended/)).toBeOnTheScreen();
  });
});

describe('the form', () => {
  const selectGerman = () => act(async () => usePreferencesStore.setState({ language: 'de' }));

  afterEach(() => act(() => i18n.changeLanguage('en')));

  it('shows a refusal and keeps the input', async () => {
    await submitWrongPassword();
    expect(await screen.findByText('The email or password is wrong.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('pilot@example.com');
  });

  it('translates a refusal after a change of language', async () => {
    await submitWrongPassword();
    await selectGerman();
    expect(await screen.findByText(i18n.t('errors.invalid_credentials', { lng: 'de' }))).toBeOnTheScreen();
  });

  it('translates a field error after a change of language', async () => {
    await renderApp();
    await openScreen('SignIn');
    await typeText('Email', 'pilot');
    await pressButton('Sign in');
    await selectGerman();
    expect(await screen.findByText(i18n.t('auth.errors.invalidEmail', { lng: 'de' }))).toBeOnTheScreen();
  });
});
