import { randomUUID } from 'node:crypto';

import { buildDrone, buildDroneInput, buildUser } from '@test/account-builders';
import { apiMock, buildErrorBody } from '@test/api-mock';
import { FakeRecordServer } from '@test/fake-record-server';
import { openScreen, renderApp, setOnline } from '@test/render-app';
import { renderSignedInApp } from '@test/signed-in-app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getCurrentUser } from '@/features/auth/session-store';
import { requireSignIn } from '@/features/auth/sign-in-gate';
import type { Billing } from '@/features/billing/billing';
import { requireCapacity } from '@/features/billing/plan-gate';
import { saveRecord } from '@/features/offline/records';
import { apiClient } from '@/services/api-client';

const openProfile = () => openScreen('Tabs', { screen: 'Profile' });
const saveDrone = () => saveRecord('drones', randomUUID(), buildDroneInput());
const typeInto = async (label: string, text: string) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  // fireEvent returns the promise of the handler, which stays pending while a dialog is open.
  await act(async () => void fireEvent.press(button));
}

async function submitSignIn() {
  await typeInto('Email', 'pilot@example.com');
  await typeInto('Password', 'long enough');
  await pressButton('Sign in');
}

function createBilling(overrides: Partial<Billing> = {}): Billing {
  return {
    getOffer: async () => ({ formattedPrice: '€3.99' }),
    purchase: jest.fn(async () => 'receipt'),
    restore: async () => null,
    entitlement: async () => null,
    ...overrides,
  };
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

  it('shows a refusal and keeps the input', async () => {
    apiMock.onPost('/auth/login').reply(403, buildErrorBody('invalid_credentials'));
    await renderApp();
    await openScreen('SignIn');
    await submitSignIn();
    expect(await screen.findByText('The email or password is wrong.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('pilot@example.com');
  });

  it('continues a save that an expired session interrupted', async () => {
    const { user, server } = await renderSignedInApp();
    apiMock.onGet('/me/export').reply(401, buildErrorBody('unauthenticated'));
    apiMock.onPost('/auth/login').reply(200, { token: 'new-token', user });
    await act(() => expect(apiClient.get('/me/export')).rejects.toThrow());
    await waitFor(() => expect(getCurrentUser()).toBeNull());
    await act(async () => void saveDrone());
    await submitSignIn();
    await waitFor(() => expect(server.list('drones')).toHaveLength(1));
  });
});

describe('the Paywall', () => {
  async function openPaywall(billing?: Billing) {
    const app = await renderSignedInApp({ dependencies: billing && { billing } });
    await openScreen('Paywall');
    return app;
  }

  it('opens at the free limit and resumes the action after a purchase', async () => {
    const action = jest.fn();
    const records = { drones: [buildDrone(), buildDrone()] };
    const { user } = await renderSignedInApp({ records, dependencies: { billing: createBilling() } });
    apiMock.onPost('/subscription', { receipt: 'receipt' }).reply(200, { ...user, plus: true });
    await act(async () => requireCapacity('drones', action));
    await pressButton('Get Plus');
    await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
  });

  it('says that purchases are unavailable with the production billing', async () => {
    await openPaywall();
    expect(await screen.findByText(/Purchases are unavailable/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Get Plus' })).toBeDisabled();
  });

  it('sends no receipt after a cancelled purchase', async () => {
    await openPaywall(createBilling({ purchase: async () => null }));
    await pressButton('Get Plus');
    expect(apiMock.history.post).toEqual([]);
  });

  it('confirms a paid receipt again without a second payment', async () => {
    const billing = createBilling();
    const { user } = await openPaywall(billing);
    apiMock.onPost('/subscription').networkErrorOnce();
    apiMock.onPost('/subscription').replyOnce(200, { ...user, plus: true });
    await pressButton('Get Plus');
    await pressButton('Confirm purchase');
    expect(await screen.findByText('Welcome to Plus.')).toBeOnTheScreen();
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('sends an edit that the free limit refused once Plus is active', async () => {
    const { user, server } = await openPaywall(createBilling());
    apiMock.onPost('/subscription').reply(200, { ...user, plus: true });
    server.refuseNext(403, 'plan_limit_reached');
    await act(saveDrone);
    await screen.findByText(/Your drone change didn’t sync\. You have reached the limit/);
    await pressButton('Get Plus');
    await waitFor(() => expect(server.list('drones')).toHaveLength(1));
  });
});

describe('the Profile tab', () => {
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
    await pressButton('Sign out');
    await pressButton('Sign out');
    await screen.findByText('Keep your flying in one place');
    await waitFor(() =>
      expect(apiMock.history.post).toMatchObject([
        { url: '/auth/logout', headers: { Authorization: 'Bearer test-token' } },
      ]),
    );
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
    await typeInto('Password', 'long enough');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
    await typeInto('Type DELETE to confirm', 'delete ');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
  });

  it('keeps the session when the current password is wrong', async () => {
    const { user } = await renderSignedInApp();
    apiMock.onPost('/me/password').reply(403, buildErrorBody('invalid_credentials'));
    await openScreen('ChangePassword');
    await typeInto('Current password', 'wrong password');
    await typeInto('New password', 'long enough');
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
});
