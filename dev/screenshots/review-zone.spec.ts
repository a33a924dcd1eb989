import { expect, type Page } from '@playwright/test';

import { type Account } from '../e2e/support/api';
import { getButton, pressButton } from '../e2e/support/buttons';
import { pickValue } from '../e2e/support/date-picker';
import { test } from '../e2e/support/review-fixtures';
import { openCard, openProfileRow, tapPickerMap, typeCoordinates } from '../e2e/support/submission-actions';
import { deleteZone, renameZone } from '../e2e/support/zones';
import { captureScreen } from './capture';

async function openNewZone(page: Page, reviewer: Account) {
  await openProfileRow(page, reviewer, 'Zones');
  await pressButton(page, 'Draw a zone');
  await typeCoordinates(page, { lat: 46.7125, lng: 7.9605 });
}

async function openStoredZone(page: Page, reviewer: Account, name: string) {
  await openProfileRow(page, reviewer, 'Zones');
  await openCard(page, name);
  await expect(getButton(page, 'Next')).toBeVisible();
}

test('polygon', async ({ page, reviewer }) => {
  await openNewZone(page, reviewer);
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

test('circle', async ({ page, reviewer }) => {
  await openNewZone(page, reviewer);
  await page.getByRole('radio', { name: 'Circle' }).click();
  await pressButton(page, 'Centre here');
  await captureScreen(page, 'review-zone-circle');
  await page.getByRole('textbox', { name: 'Radius' }).fill('5');
  await captureScreen(page, 'review-zone-radius-invalid');
});

test('details with errors', async ({ page, reviewer, addZone }) => {
  await openStoredZone(page, reviewer, (await addZone({ name: 'Air show' })).name);
  await pressButton(page, 'Next');
  await page.getByRole('textbox', { name: 'Authority' }).clear();
  await pressButton(page, 'Save zone');
  await captureScreen(page, 'review-zone-details');
});

test('window and history', async ({ page, reviewer, addZone }) => {
  await openStoredZone(page, reviewer, (await addZone()).name);
  await pressButton(page, 'Next');
  await pickValue(page, 'Starts', '2040-06-12');
  await pickValue(page, 'Ends', '2040-06-14');
  await page.getByText('Drawn by').scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-zone-history');
  await pressButton(page, 'Save zone');
  await captureScreen(page, 'review-zone-lift');
});

test('changed, then deleted by another reviewer', async ({ page, reviewer, addZone }) => {
  const zone = await addZone({ name: 'Flugbeschränkungsgebiet Weltwirtschaftsforum Davos und Prättigau' });
  await openStoredZone(page, reviewer, zone.name);
  await renameZone(reviewer, zone, 'Davos');
  await expect(getButton(page, 'Show the latest version')).toBeVisible();
  await captureScreen(page, 'review-zone-conflict');
  await pressButton(page, 'Next');
  await deleteZone(reviewer, zone.id);
  await expect(page.getByText('This zone has been deleted.')).toBeVisible();
  await captureScreen(page, 'review-zone-deleted');
});
