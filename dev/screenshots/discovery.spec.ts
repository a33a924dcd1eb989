import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { API_URL } from '../e2e/support/api';
import { openApp, openTab } from '../e2e/support/app';
import {
  createGallerySpot,
  findSpotId,
  getMarkers,
  getPin,
  INTERLAKEN,
  setClientAddress,
  SWISS_IP_ADDRESS,
  typeSearch,
  visitInterlaken,
} from '../e2e/support/discovery';
import { test } from '../e2e/support/review-fixtures';
import { captureScreen } from './capture';

test('map, list and detail', async ({ page }) => {
  await openApp(page, { position: INTERLAKEN });
  await getPin(page, 'Schynige Platte').click();
  await expect(page.getByTestId('spot-row')).toBeVisible();
  await captureScreen(page, 'map', { isInManual: true });

  await openTab(page, 'Spots');
  await captureScreen(page, 'spots', { isInManual: true });

  await page.getByRole('button', { name: /^Schynige Platte .*km/ }).click();
  await expect(page.getByText(/^Near /)).toBeVisible();
  await captureScreen(page, 'spot-detail', { isInManual: true });
});

test('map without a position, and the legend', async ({ page }) => {
  await setClientAddress(page, SWISS_IP_ADDRESS);
  await openApp(page);
  await expect(getMarkers(page, 'cluster-').first()).toBeVisible();
  await captureScreen(page, 'map-location-denied');

  await page.getByRole('button', { name: 'Layers and legend' }).click();
  await expect(page.getByRole('heading', { name: 'Layers and legend' })).toBeInViewport();
  await captureScreen(page, 'map-legend');
});

test('search', async ({ page }) => {
  await openApp(page, { position: INTERLAKEN });
  await typeSearch(page, 'brien');
  await expect(page.getByText('Brienzer Rothorn')).toBeVisible();
  await captureScreen(page, 'search-results');

  await typeSearch(page, `46°41'24"N 7°43'12"E`);
  await captureScreen(page, 'search-coordinates');

  await typeSearch(page, 'qqqq');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await captureScreen(page, 'search-empty');
});

test('restricted spot', async ({ page }) => {
  await openApp(page, { path: `/spots/${await findSpotId('Grosser Mythen')}` });
  await expect(page.getByText(/^Near /)).toBeVisible();
  await captureScreen(page, 'spot-detail-restricted');

  await page.getByRole('button', { name: 'Report a problem' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'spot-detail-scrolled');
});

test('gallery', async ({ page, pilot }) => {
  const spot = await createGallerySpot(pilot, { lat: -23.2, lng: 125.2 });
  await openApp(page, { path: `/spots/${spot.id}` });
  await expect(page.getByText('1 / 2')).toBeVisible();
  await captureScreen(page, 'spot-gallery');

  await page.getByRole('button', { name: 'Photo 2 of 2' }).click();
  await captureScreen(page, 'spot-photos');
});

test('empty list', async ({ page }) => {
  await openApp(page, { position: { lat: -45, lng: -120 } });
  await openTab(page, 'Spots');
  await expect(page.getByText('No spots in this area – zoom out or add one.')).toBeVisible();
  await captureScreen(page, 'spots-empty');
});

test('offline map and list', async ({ page }) => {
  await visitInterlaken(page);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(/^Offline – data from/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeHidden();
  await captureScreen(page, 'map-offline');

  await openTab(page, 'Spots');
  await captureScreen(page, 'spots-offline');
});

test('link to a removed spot', async ({ page }) => {
  await openApp(page, { path: `/spots/${randomUUID()}` });
  await expect(page.getByText('This spot is no longer available')).toBeVisible();
  await captureScreen(page, 'spot-not-found');
});
