import { expect, type Page, test } from '@playwright/test';

import type { SpotList } from '@/services/api-schema.gen';

import { openApp, openTab, type Position } from '../e2e/support/app';
import { INTERLAKEN, LONG_SPOT_NAME, OPEN_SEA, revisitInterlakenOffline } from '../e2e/support/discovery';
import { failRequests, holdRequests, rewriteResponse } from '../e2e/support/network';
import { captureScreen } from './capture';

async function openSpotList(page: Page, position: Position = INTERLAKEN) {
  await openApp(page, { position });
  await openTab(page, 'Spots');
}

test('spot list', async ({ page }) => {
  await openSpotList(page);
  await expect(page.getByTestId('spot-row').first()).toContainText('Allowed');
  await captureScreen(page, 'spots', { isInManual: true });
});

test('spot list while loading', async ({ page }) => {
  await holdRequests(page, '/spots');
  await openSpotList(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'spots-loading');
});

test('spot list after a server failure', async ({ page }) => {
  await failRequests(page, '/spots');
  await openSpotList(page);
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry', exact: true })).toHaveCount(1);
  await captureScreen(page, 'spots-error');
});

test('empty spot list', async ({ page }) => {
  await openSpotList(page, OPEN_SEA);
  await expect(page.getByText('No spots in this area – zoom out or add one.')).toBeVisible();
  await captureScreen(page, 'spots-empty');
});

test('spot list whose filters hide every spot', async ({ page }) => {
  await rewriteResponse<SpotList>(page, '/spots', (list) => ({ ...list, publishedCountryCodes: [] }));
  await openSpotList(page);
  await page.getByRole('checkbox', { name: 'Allowed only' }).click();
  await expect(page.getByText('No spots here match your filters')).toBeVisible();
  await captureScreen(page, 'spots-filtered');
});

test('truncated spot list with long names and no position', async ({ page }) => {
  await rewriteResponse<SpotList>(page, '/spots', (list) => ({
    ...list,
    truncated: true,
    items: list.items.map((spot) => ({ ...spot, name: LONG_SPOT_NAME, styles: ['fpv', 'cinematic', 'miniquad'] })),
  }));
  await openApp(page);
  await openTab(page, 'Spots');
  await expect(page.getByTestId('spot-row').first()).toBeVisible();
  await captureScreen(page, 'spots-truncated');
});

test('spot list offline', async ({ page }) => {
  await revisitInterlakenOffline(page);
  await openTab(page, 'Spots');
  await expect(page.getByRole('button', { name: 'Retry', exact: true })).toBeHidden();
  await captureScreen(page, 'spots-offline');
});
