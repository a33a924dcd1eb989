import { expect, test } from '@playwright/test';

import { API_URL } from '../e2e/support/api';
import { finishDownload, openRegionsAsPlusPilot, previewCountry } from '../e2e/support/regions';
import { captureScreen } from './capture';

const BRIENZ = { lat: 46.755, lng: 8.04 };

test('empty list and picker', async ({ page }) => {
  await openRegionsAsPlusPilot(page, BRIENZ);
  await captureScreen(page, 'regions-empty');
  await page.getByRole('button', { name: 'Add a region' }).click();
  await captureScreen(page, 'regions-picker');
});

test('preview and downloads', async ({ page }) => {
  test.slow();
  await openRegionsAsPlusPilot(page, BRIENZ);
  await previewCountry(page, 'Iceland');
  await expect(page.getByText('Size')).toBeVisible();
  await captureScreen(page, 'regions-preview');
  await finishDownload(page);

  await page.route(`${API_URL}/regions/tile?west=*&south=49`, (route) => route.abort());
  await previewCountry(page, 'Luxembourg');
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await page.route(`${API_URL}/regions/tile?west=9&*`, () => undefined);
  await previewCountry(page, 'Switzerland');
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await expect(page.getByText(/Downloading · [1-9]/)).toBeVisible();
  await captureScreen(page, 'regions', { isInManual: true });
});

test('area that is too large', async ({ page }) => {
  await openRegionsAsPlusPilot(page, BRIENZ);
  await previewCountry(page, 'Antarctica');
  await expect(page.getByText('Too large to download')).toBeVisible();
  await captureScreen(page, 'regions-too-large');
});
