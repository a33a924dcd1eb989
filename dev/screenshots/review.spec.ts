import { expect, type Page } from '@playwright/test';

import type { Account } from '../e2e/support/api';
import { pickValue } from '../e2e/support/date-picker';
import { test } from '../e2e/support/review-fixtures';
import {
  createUniqueName,
  openProfileRow,
  pressButton,
  tapPickerMap,
  typeCoordinates,
} from '../e2e/support/submissions';
import { captureScreen } from './capture';

test('review queue', async ({ page, reviewer }) => {
  await openProfileRow(page, reviewer, 'Review queue');
  await expect(page.getByTestId('spot-row').first()).toBeVisible();
  await captureScreen(page, 'review-queue');
  await pressButton(page, /^Lac des Fées/);
  await expect(page.getByRole('button', { name: 'Approve' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Photo 1/ }).locator('img')).toBeVisible();
  await captureScreen(page, 'review-spot', { isInManual: true });
  await page.getByRole('heading', { name: 'Nearby spots' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-spot-map');
});

test('reports', async ({ page, reviewer }) => {
  await openProfileRow(page, reviewer, 'Reports');
  await captureScreen(page, 'review-reports');
  await pressButton(page, /Helicopters land here/);
  await captureScreen(page, 'review-report');
});

async function openZoneEditor(page: Page, reviewer: Account) {
  await openProfileRow(page, reviewer, 'Zones');
  await pressButton(page, 'Draw a zone');
  await typeCoordinates(page, { lat: 46.7125, lng: 7.9605 });
}

test('zone outline', async ({ page, reviewer }) => {
  await openZoneEditor(page, reviewer);
  await tapPickerMap(page, [
    [-120, -60],
    [20, -120],
    [125, -30],
    [70, 100],
    [-80, 90],
  ]);
  await captureScreen(page, 'review-zone-outline', { isInManual: true });
  await tapPickerMap(page, [[140, -110]]);
  await captureScreen(page, 'review-zone-invalid');
});

test('zone details', async ({ page, reviewer }) => {
  const name = createUniqueName('Air show');
  await openZoneEditor(page, reviewer);
  await page.getByRole('radio', { name: 'Circle' }).click();
  await pressButton(page, 'Centre here');
  await captureScreen(page, 'review-zone-circle');

  await pressButton(page, 'Next');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Authority' }).fill('Federal Office of Civil Aviation');
  await captureScreen(page, 'review-zone-details');
  await pickValue(page, 'Starts', '2040-06-12');
  await pickValue(page, 'Ends', '2040-06-14');
  await pressButton(page, 'Save zone');
  await expect(page.getByRole('button', { name })).toBeVisible();
  await captureScreen(page, 'review-zones');

  await page.getByRole('button', { name }).click();
  await pressButton(page, 'Next');
  await page.getByText('Drawn by').scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-zone-history');
  await pressButton(page, 'Delete zone');
  await pressButton(page, 'Delete');
  await expect(page.getByText('Zone deleted.')).toBeVisible();
});

test('country rules', async ({ page, reviewer }) => {
  await openProfileRow(page, reviewer, 'Manage country rules');
  await captureScreen(page, 'review-rules');
  await page.getByRole('searchbox', { name: 'Search countries' }).fill('Switz');
  await pressButton(page, /^Switzerland/);
  await captureScreen(page, 'review-rule');
  await page.getByRole('textbox', { name: 'Summary' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-rule-fields');
});
