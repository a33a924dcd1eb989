import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { phoneDisplayAdapter } from '../phone-display-adapter';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const SYSTEM_BRIGHTNESS = 0.4;
const native = jest.mocked(Brightness);
let brightness: number;

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => {
  jest.clearAllMocks();
  brightness = SYSTEM_BRIGHTNESS;
  native.getBrightnessAsync.mockImplementation(async () => brightness);
  native.setBrightnessAsync.mockImplementation(async (value) => void (brightness = value));
  native.restoreSystemBrightnessAsync.mockImplementation(async () => void (brightness = SYSTEM_BRIGHTNESS));
});

it('sets full brightness and keeps the display awake', async () => {
  phoneDisplayAdapter.startPresentation();
  await flushPromises();
  expect(brightness).toBe(1);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

it('restores the brightness and allows sleep when it stops', async () => {
  phoneDisplayAdapter.startPresentation()();
  await flushPromises();
  expect(brightness).toBe(SYSTEM_BRIGHTNESS);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it('returns to automatic brightness on Android only', async () => {
  phoneDisplayAdapter.startPresentation()();
  await flushPromises();
  expect(native.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('restores the original brightness after a stop and an immediate restart', async () => {
  const stopFirst = phoneDisplayAdapter.startPresentation();
  await flushPromises();
  stopFirst();
  phoneDisplayAdapter.startPresentation()();
  await flushPromises();
  expect(brightness).toBe(SYSTEM_BRIGHTNESS);
});
