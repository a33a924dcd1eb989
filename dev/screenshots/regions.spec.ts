import { expect, test, type Page } from '@playwright/test';

import { API_URL } from '../e2e/support/api';
import { quitAndAdvanceClock } from '../e2e/support/legality';
import { failRequests, holdRequests } from '../e2e/support/network';
import {
  finishDownload,
  openRegions,
  openRegionsAsPlusPilot,
  previewCountry,
  startDownload,
} from '../e2e/support/regions';
import { captureScreen } from './capture';

const BRIENZ = { lat: 46.755, lng: 8.04 };
const DAY_MS = 86_400_000;

/** Starts a download of Switzerland that never receives its eastern tiles. */
async function startUnfinishedDownload(page: Page) {
  await page.route(`${API_URL}/regions/tile?west=9&*`, () => undefined);
  await previewCountry(page, 'Switzerland');
  await startDownload(page);
  await expect(page.getByText(/Downloading · [1-9]/)).toBeVisible();
}

test.describe('list', () => {
  test('signed out', async ({ page }) => {
    await openRegions(page);
    await captureScreen(page, 'regions-signed-out');
  });

  test('empty', async ({ page }) => {
    await openRegionsAsPlusPilot(page);
    await captureScreen(page, 'regions-empty');
  });

  test('finished and running downloads', async ({ page }) => {
    test.slow();
    await openRegionsAsPlusPilot(page);
    await previewCountry(page, 'Iceland');
    await finishDownload(page);
    await startUnfinishedDownload(page);
    await captureScreen(page, 'regions', { isInManual: true });
  });

  test('failed and paused downloads', async ({ page }) => {
    await openRegionsAsPlusPilot(page);
    await page.route(`${API_URL}/regions/tile?west=*&south=43`, (route) => route.abort());
    await previewCountry(page, 'Bosnia and Herzegovina');
    await startDownload(page);
    await startUnfinishedDownload(page);
    await page.getByRole('button', { name: 'Pause' }).click();
    await captureScreen(page, 'regions-stopped');
  });

  test('outdated region after Plus has lapsed', async ({ page }) => {
    await openRegionsAsPlusPilot(page);
    await previewCountry(page, 'Luxembourg');
    await finishDownload(page);
    await page.route(`${API_URL}/**`, (route) => route.abort());
    await quitAndAdvanceClock(page, 60 * DAY_MS);
    await openRegions(page);
    await expect(page.getByText(/^Your downloaded regions keep working/)).toBeVisible();
    await expect(page.getByText(/^Hoverspot can’t be reached/)).toBeHidden();
    await captureScreen(page, 'regions-lapsed');
  });

  test('deletion', async ({ page }) => {
    await openRegionsAsPlusPilot(page);
    await previewCountry(page, 'Luxembourg');
    await finishDownload(page);
    await page.getByRole('button', { name: 'Delete' }).click();
    await captureScreen(page, 'regions-delete');
  });
});

test.describe('picker', () => {
  test.beforeEach(async ({ page }) => {
    await openRegionsAsPlusPilot(page, BRIENZ);
    await page.getByRole('button', { name: 'Add a region' }).click();
  });

  test('all countries', async ({ page }) => {
    await captureScreen(page, 'regions-picker');
  });

  test('no match', async ({ page }) => {
    await page.getByRole('searchbox').last().fill('Atlantis');
    await captureScreen(page, 'regions-picker-no-match');
  });
});

test.describe('preview', () => {
  test('loaded', async ({ page }) => {
    await openRegionsAsPlusPilot(page);
    await previewCountry(page, 'Iceland');
    await expect(page.getByText('Size')).toBeVisible();
    await captureScreen(page, 'regions-preview');
  });

  test('country without official zones', async ({ page }) => {
    await openRegionsAsPlusPilot(page);
    await previewCountry(page, 'Peru');
    await expect(page.getByText(/never says Allowed/)).toBeVisible();
    await captureScreen(page, 'regions-preview-unpublished');
  });

  test('loading', async ({ page }) => {
    await holdRequests(page, '/regions/plan');
    await openRegionsAsPlusPilot(page);
    await previewCountry(page, 'Saint Vincent and the Grenadines');
    await captureScreen(page, 'regions-preview-loading');
  });

  test('error', async ({ page }) => {
    await failRequests(page, '/regions/plan');
    await openRegionsAsPlusPilot(page);
    await previewCountry(page, 'Iceland');
    await expect(page.getByText('That didn’t load')).toBeVisible();
    await captureScreen(page, 'regions-preview-error');
  });

  test('too large', async ({ page }) => {
    await openRegionsAsPlusPilot(page);
    await previewCountry(page, 'Antarctica');
    await expect(page.getByText('Too large to download')).toBeVisible();
    await captureScreen(page, 'regions-too-large');
  });
});
