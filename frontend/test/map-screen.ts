import { waitFor } from '@testing-library/react-native';

import type { AppDependencies } from '@/shell/dependencies';

import { buildZone, offsetPoint, SWISS_POINT } from './airspace-fixtures';
import { mockDeviceLocation } from './device-location';
import { listMarkerLabels } from './discovery';
import { fakeMapHandle } from './fake-map-adapter';
import { renderApp } from './render-app';
import { buildSpot } from './spot-fixtures';

export const RIDGE = buildSpot({ name: 'Raven Ridge', ...offsetPoint(SWISS_POINT, 6_000) });
export const QUARRY = buildSpot({
  name: 'Old Quarry',
  ...offsetPoint(SWISS_POINT, -6_000),
  styles: ['fpv'],
  zones: [buildZone({ type: 'prohibited' })],
});
export const ALL_PIN_LABELS = ['Old Quarry, Prohibited', 'Raven Ridge, Allowed'];

export const getLastCamera = () => fakeMapHandle.animateToCamera.mock.lastCall?.[0];

/** Starts the app at SWISS_POINT and waits for the pins of RIDGE and QUARRY, which the API mock must serve. */
export async function renderMap(overrides?: Partial<AppDependencies>): Promise<void> {
  mockDeviceLocation(SWISS_POINT);
  await renderApp(overrides);
  await waitFor(() => expect(listMarkerLabels()).toEqual(ALL_PIN_LABELS));
}
