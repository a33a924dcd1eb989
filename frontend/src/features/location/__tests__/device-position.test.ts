import { buildFix, locationMock, mockDeviceLocation } from '@test/device-location';

import { discardStalePosition, refreshPosition, requestFreshPosition, watchPosition } from '../device-position';
import { useLocationStore } from '../store';

const POINT = { lat: 46.5, lng: 8.5 };
const getStatus = () => useLocationStore.getState().status;

beforeEach(() => {
  jest.useFakeTimers();
  mockDeviceLocation(POINT);
});
afterEach(() => jest.useRealTimers());

it('stores a precise position as granted', async () => {
  await requestFreshPosition();

  expect(useLocationStore.getState()).toMatchObject({ status: 'granted', position: { point: POINT, accuracyM: 6 } });
});

it('widens the accuracy radius of a reduced permission', async () => {
  mockDeviceLocation(POINT, { isReduced: true });

  await requestFreshPosition();

  expect(useLocationStore.getState()).toMatchObject({ status: 'approximate', position: { accuracyM: 500 } });
});

it('reports switched-off services without requesting a fix', async () => {
  locationMock.hasServicesEnabledAsync.mockResolvedValue(false);

  await requestFreshPosition();

  expect(getStatus()).toBe('switchedOff');
  expect(locationMock.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('clears the position when the permission is withdrawn', async () => {
  await requestFreshPosition();
  mockDeviceLocation(null);

  await refreshPosition({ shouldPrompt: false });

  expect(useLocationStore.getState()).toEqual({ status: 'denied', position: null });
});

it('times out after 10 s without a fix', async () => {
  locationMock.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const request = requestFreshPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  await expect(request).resolves.toBeNull();
  expect(getStatus()).toBe('timedOut');
});

it('shares one request between concurrent callers', async () => {
  await Promise.all([requestFreshPosition(), requestFreshPosition()]);

  expect(locationMock.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
});

it.each([
  [60_000, 1],
  [60_001, 2],
])('after %d ms has requested %d fixes', async (elapsedMs, expectedFixCount) => {
  await requestFreshPosition();
  jest.advanceTimersByTime(elapsedMs);

  await requestFreshPosition();

  expect(locationMock.getCurrentPositionAsync).toHaveBeenCalledTimes(expectedFixCount);
});

it('stores each watched fix', async () => {
  await watchPosition();

  locationMock.watchPositionAsync.mock.lastCall?.[1](buildFix({ lat: 47, lng: 9 }));

  expect(useLocationStore.getState().position?.point).toEqual({ lat: 47, lng: 9 });
});

it('ignores a watched fix that is older than 60 s', async () => {
  await watchPosition();

  locationMock.watchPositionAsync.mock.lastCall?.[1]({ ...buildFix(POINT), timestamp: Date.now() - 60_001 });

  expect(useLocationStore.getState().position).toBeNull();
});

it('assumes an accuracy of 100 m for a fix without one', async () => {
  const fix = buildFix(POINT);
  locationMock.getCurrentPositionAsync.mockResolvedValue({ ...fix, coords: { ...fix.coords, accuracy: null } });

  expect((await requestFreshPosition())?.accuracyM).toBe(100);
});

it('discards a position that is older than 60 s', async () => {
  await requestFreshPosition();
  jest.advanceTimersByTime(60_001);

  discardStalePosition();

  expect(useLocationStore.getState()).toEqual({ status: 'pending', position: null });
});
