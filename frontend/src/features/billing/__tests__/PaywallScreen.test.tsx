import { randomUUID } from 'node:crypto';

import { buildDrone, buildDroneInput, buildUser } from '@test/account-builders';
import { apiMock, buildErrorBody } from '@test/api-mock';
import { pressButton } from '@test/press-button';
import { openScreen } from '@test/render-app';
import { renderSignedInApp } from '@test/signed-in-app';
import { buildSpot } from '@test/spot-fixtures';
import { act, screen, waitFor } from '@testing-library/react-native';

import { removeAccountFromPhone, startSession } from '@/features/auth/session';
import { invalidateAllLiveData } from '@/features/live/invalidation';
import { saveRecord } from '@/features/offline/records';
import { navigationRef } from '@/navigation/stack';
import { queryClient } from '@/services/query-client';

import type { Billing } from '../billing';
import { requireCapacity } from '../plan-gate';

function createBilling(overrides: Partial<Billing> = {}): Billing {
  return {
    getOffer: async () => ({ formattedPrice: '€3.99' }),
    purchase: jest.fn(async () => 'receipt'),
    restore: async () => null,
    entitlement: async () => null,
    ...overrides,
  };
}

async function pressGetPlus() {
  await screen.findByText('€3.99');
  await pressButton('Get Plus');
}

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
  await pressGetPlus();
  await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
});

it('says that purchases are unavailable with the production billing', async () => {
  await openPaywall();
  expect(await screen.findByText(/Purchases are unavailable/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get Plus' })).toBeDisabled();
});

it('sends no receipt after a cancelled purchase', async () => {
  await openPaywall(createBilling({ purchase: async () => null }));
  await pressGetPlus();
  expect(apiMock.history.post).toEqual([]);
});

it('confirms a paid receipt again without a second payment', async () => {
  const billing = createBilling();
  const { user } = await openPaywall(billing);
  apiMock.onPost('/subscription').networkErrorOnce();
  apiMock.onPost('/subscription').replyOnce(200, { ...user, plus: true });
  await pressGetPlus();
  await pressButton('Confirm purchase');
  expect(await screen.findByText('Welcome to Plus.')).toBeOnTheScreen();
  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

it('sends an edit that the free limit refused once Plus is active', async () => {
  const { user, server } = await openPaywall(createBilling());
  apiMock.onPost('/subscription').reply(200, { ...user, plus: true });
  server.refuseNext(403, 'plan_limit_reached');
  await act(() => saveRecord('drones', randomUUID(), buildDroneInput()));
  await screen.findByText(/Your drone change didn’t sync\. You have reached the limit/);
  await pressGetPlus();
  await waitFor(() => expect(server.list('drones')).toHaveLength(1));
});

it('names the free limit that opened it', async () => {
  await renderSignedInApp({ records: { drones: [buildDrone(), buildDrone()] } });
  await act(async () => requireCapacity('drones', jest.fn()));
  expect(await screen.findByText(/^The free plan holds 2 drones/)).toBeOnTheScreen();
});

it('confirms a payment of an earlier visit without a second payment', async () => {
  const billing = createBilling({ entitlement: async () => 'earlier receipt' });
  const { user } = await openPaywall(billing);
  apiMock.onPost('/subscription', { receipt: 'earlier receipt' }).reply(200, { ...user, plus: true });
  await pressGetPlus();
  expect(await screen.findByText('Welcome to Plus.')).toBeOnTheScreen();
  expect(billing.purchase).not.toHaveBeenCalled();
});

it('never sends the receipt of a slow payment for the next user', async () => {
  let finishPayment: (receipt: string) => void;
  const payment = new Promise<string>((resolve) => (finishPayment = resolve));
  const { user, dependencies } = await openPaywall(createBilling({ purchase: () => payment }));
  await pressGetPlus();
  await pressButton('Close');
  await act(() => removeAccountFromPhone(dependencies, user.id));
  await act(() => startSession(dependencies, { token: 'second-token', user: buildUser() }));
  await act(async () => finishPayment('receipt'));
  expect(apiMock.history.post.map(({ url }) => url)).not.toContain('/subscription');
});

describe('with the receipt of another user on the phone', () => {
  const billing = createBilling({ entitlement: async () => 'foreign receipt' });

  beforeEach(() => {
    apiMock.onPost('/subscription', { receipt: 'foreign receipt' }).reply(403, buildErrorBody('receipt_refused'));
  });

  it('starts a purchase', async () => {
    const { user } = await openPaywall(billing);
    apiMock.onPost('/subscription', { receipt: 'receipt' }).reply(200, { ...user, plus: true });
    await pressGetPlus();
    expect(await screen.findByText('Welcome to Plus.')).toBeOnTheScreen();
  });

  it('still sends the language of a user whose Plus has ended', async () => {
    const user = { language: 'fr', plusUntil: '2020-01-01T00:00:00Z' } as const;
    await renderSignedInApp({ user, dependencies: { billing } });
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(apiMock.history.patch.map(({ url }) => url)).toContain('/me');
  });
});

it('opens at the free limit when a live update arrives during the count', async () => {
  const { dependencies } = await renderSignedInApp();
  const items = Array.from({ length: 5 }, () => buildSpot()).map((spot) => ({ spotId: spot.id, spot }));
  let sendResponse: () => void;
  const response = new Promise<[number, object]>((resolve) => (sendResponse = () => resolve([200, { items }])));
  apiMock.onGet('/favourites').reply(() => response);
  await act(() => startSession(dependencies, { token: 'second-token', user: buildUser() }));
  await act(async () => requireCapacity('favourites', jest.fn()));
  await act(async () => invalidateAllLiveData());
  await act(async () => sendResponse());
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Paywall'));
});
