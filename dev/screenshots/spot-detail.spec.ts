import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { openApp } from '../e2e/support/app';
import { createGallerySpot, findSpotId, getPin, INTERLAKEN, revisitInterlakenOffline } from '../e2e/support/discovery';
import { failRequests, holdRequests } from '../e2e/support/network';
import { test } from '../e2e/support/review-fixtures';
import { signIn } from '../e2e/support/session';
import { createPendingSpot } from '../e2e/support/submissions';
import { captureScreen } from './capture';

const LONG_REJECT_REASON = 'The photos show another place, and the pin is on a private airstrip. Please move it. ';

async function openCatalogueSpot(page: Page, name: string) {
  await openApp(page, { path: `/spots/${await findSpotId(name)}`, position: INTERLAKEN });
  await expect(page.getByText(/^Near /)).toBeVisible();
}

test('allowed spot', async ({ page }) => {
  await openCatalogueSpot(page, 'Schynige Platte');
  await captureScreen(page, 'spot-detail', { isInManual: true });
});

test('restricted spot', async ({ page }) => {
  await openCatalogueSpot(page, 'Grosser Mythen');
  await captureScreen(page, 'spot-detail-restricted');
});

test('end of the spot detail', async ({ page }) => {
  await openCatalogueSpot(page, 'Grosser Mythen');
  await page.getByRole('button', { name: 'Report a problem' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'spot-detail-scrolled');
});

test('spot with photos and a long name', async ({ page, pilot }) => {
  const spot = await createGallerySpot(pilot, { lat: -23.2, lng: 125.2 });
  await openApp(page, { path: `/spots/${spot.id}` });
  await expect(page.getByText('1 / 2')).toBeVisible();
  await captureScreen(page, 'spot-gallery');
});

test('full-screen photo', async ({ page, pilot }) => {
  const spot = await createGallerySpot(pilot, { lat: -23.2, lng: 125.7 });
  await openApp(page, { path: `/spots/${spot.id}` });
  await page.getByRole('button', { name: 'Photo 2 of 2' }).click();
  await captureScreen(page, 'spot-photos');
});

test('spot whose photos fail to load', async ({ page, pilot }) => {
  const spot = await createGallerySpot(pilot, { lat: -23.2, lng: 126.2 });
  await page.route('**/media/**', (route) => route.abort());
  await openApp(page, { path: `/spots/${spot.id}` });
  await expect(page.getByText('1 / 2')).toBeVisible();
  await captureScreen(page, 'spot-gallery-error');
});

test('own rejected spot', async ({ page, pilot, reviewer }) => {
  const { id, version } = await createPendingSpot(pilot, { lat: -23.2, lng: 126.7 });
  await reviewer.api.post(`/review/spots/${id}/reject`, { version, reason: LONG_REJECT_REASON.repeat(2) });
  await signIn(page, pilot);
  await openApp(page, { path: `/spots/${id}` });
  await expect(page.getByText('Rejected')).toBeVisible();
  await captureScreen(page, 'spot-detail-rejected');
});

test('spot while loading', async ({ page }) => {
  const path = `/spots/${randomUUID()}`;
  await holdRequests(page, path);
  await openApp(page, { path });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'spot-detail-loading');
});

test('spot after a server failure', async ({ page }) => {
  const path = `/spots/${randomUUID()}`;
  await failRequests(page, path);
  await openApp(page, { path });
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen(page, 'spot-detail-error');
});

test('spot offline', async ({ page }) => {
  await revisitInterlakenOffline(page);
  await getPin(page, 'Niederhorn').click();
  await page.getByTestId('spot-row').click();
  await expect(page.getByRole('button', { name: 'Retry', exact: true })).toBeHidden();
  await captureScreen(page, 'spot-detail-offline');
});

test('removed spot', async ({ page }) => {
  await openApp(page, { path: `/spots/${randomUUID()}` });
  await expect(page.getByText('This spot is no longer available')).toBeVisible();
  await captureScreen(page, 'spot-not-found');
});
