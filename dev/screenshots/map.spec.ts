import { expect, type Page } from '@playwright/test';

import type { SpotList } from '@/services/api-schema.gen';

import { openApp } from '../e2e/support/app';
import {
  getMarkers,
  getPin,
  INTERLAKEN,
  LONG_SPOT_NAME,
  OPEN_SEA,
  revisitInterlakenOffline,
  setClientAddress,
  SWISS_IP_ADDRESS,
} from '../e2e/support/discovery';
import { failRequests, holdRequests, rewriteResponse } from '../e2e/support/network';
import { test } from '../e2e/support/review-fixtures';
import { signIn } from '../e2e/support/session';
import { createPendingSpot } from '../e2e/support/submissions';
import { captureScreen } from './capture';

async function captureLoadedMap(page: Page, name: string, options?: { isInManual: boolean }) {
  await page.waitForLoadState('networkidle');
  await expect(page.getByText('Loading zones…')).toBeHidden();
  await captureScreen(page, name, options);
}

test('map with a card', async ({ page }) => {
  await openApp(page, { position: INTERLAKEN });
  await getPin(page, 'Schynige Platte').click();
  await expect(page.getByTestId('spot-row')).toBeVisible();
  await captureLoadedMap(page, 'map', { isInManual: true });
});

test('map with the card of an own pending spot with a long name', async ({ page, pilot }) => {
  const point = { lat: -22.2, lng: 124.2 };
  await createPendingSpot(pilot, point, { name: LONG_SPOT_NAME, styles: ['fpv', 'cinematic', 'miniquad', 'fun'] });
  await signIn(page, pilot);
  await openApp(page, { position: { ...point, lat: -22.26 } });
  await getPin(page, LONG_SPOT_NAME).click();
  await captureLoadedMap(page, 'map-own-spot');
});

test('map with location denied', async ({ page }) => {
  await setClientAddress(page, SWISS_IP_ADDRESS);
  await openApp(page);
  await expect(getMarkers(page, 'cluster-').first()).toBeVisible();
  await captureScreen(page, 'map-location-denied');
});

test('map with location denied, a card and missing data', async ({ page }) => {
  await failRequests(page, '/zones');
  await openApp(page, { path: '/check?lat=46.69&lng=7.9' });
  await getPin(page, 'Schynige Platte').dispatchEvent('click');
  await expect(page.getByText('Zones may be missing here')).toBeVisible();
  await captureScreen(page, 'map-crowded');
});

test('map with an approximate position', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: INTERLAKEN.lat, longitude: INTERLAKEN.lng, accuracy: 3_000 });
  await openApp(page);
  await expect(page.getByText('Your position is approximate')).toBeVisible();
  await captureLoadedMap(page, 'map-location-approximate');
});

test('map of the world after a position timeout', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await openApp(page);
  await expect(page.getByText('Your position wasn’t found')).toBeVisible();
  await expect(getMarkers(page, 'cluster-').first()).toBeVisible();
  await captureScreen(page, 'map-location-timeout');
});

test('map before the first camera', async ({ page }) => {
  await page.addInitScript(() => (navigator.permissions.query = () => new Promise(() => {})));
  await openApp(page);
  await expect(page.getByText('Finding your position…')).toBeVisible();
  await captureScreen(page, 'map-locating');
});

test('map legend', async ({ page }) => {
  await openApp(page, { position: INTERLAKEN });
  await page.getByRole('button', { name: 'Layers and legend' }).click();
  await expect(page.getByRole('heading', { name: 'Layers and legend' })).toBeInViewport();
  await captureScreen(page, 'map-legend');
});

test('map while loading', async ({ page }) => {
  await holdRequests(page, '/spots', '/zones');
  await openApp(page, { position: INTERLAKEN });
  await expect(page.getByText('Loading zones…')).toBeVisible();
  await captureScreen(page, 'map-loading');
});

test('map after a server failure', async ({ page }) => {
  await failRequests(page, '/spots', '/zones');
  await openApp(page, { position: INTERLAKEN });
  await expect(page.getByText('Spots didn’t load')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry', exact: true })).toBeHidden();
  await captureScreen(page, 'map-error');
});

test('map without spots', async ({ page }) => {
  await openApp(page, { position: OPEN_SEA });
  await expect(page.getByText('No spots in this area')).toBeVisible();
  await captureLoadedMap(page, 'map-empty');
});

test('map whose filters hide every spot', async ({ page }) => {
  await rewriteResponse<SpotList>(page, '/spots', (list) => ({ ...list, publishedCountryCodes: [] }));
  await openApp(page, { position: INTERLAKEN });
  await page.getByRole('checkbox', { name: 'Allowed only' }).click();
  await expect(page.getByText('No matching spots')).toBeVisible();
  await captureLoadedMap(page, 'map-filtered');
});

test('map with a truncated response', async ({ page }) => {
  await rewriteResponse<SpotList>(page, '/spots', (list) => ({ ...list, truncated: true }));
  await openApp(page, { position: INTERLAKEN });
  await expect(page.getByText('Zoom in to see every spot')).toBeVisible();
  await captureLoadedMap(page, 'map-truncated');
});

test('map offline', async ({ page }) => {
  await revisitInterlakenOffline(page);
  await expect(page.getByText(/^Offline – data from/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry', exact: true })).toBeHidden();
  await captureScreen(page, 'map-offline');
});
