import { expect, type Page } from '@playwright/test';

import { API_URL, getDemoAccount, type Account } from '../e2e/support/api';
import { pressButton } from '../e2e/support/buttons';
import { failRequests, holdRequests } from '../e2e/support/network';
import { test } from '../e2e/support/review-fixtures';
import { fillSpotForm, openProfileRow } from '../e2e/support/submission-actions';
import { createPendingSpot, getOutbackPoint, rejectSpot } from '../e2e/support/submissions';
import { captureScreen } from './capture';

const LONG_NAME = 'Aussichtsplattform Oberaargletscherzunge am Grimselstausee';

async function fillNewSpot(page: Page, pilot: Account) {
  await openProfileRow(page, pilot, 'My submissions');
  await fillSpotForm(page, getOutbackPoint(27), 'Quarry north wall');
}

test('every status', async ({ page }) => {
  await openProfileRow(page, await getDemoAccount('plus'), 'My submissions');
  await expect(page.getByTestId('submission').locator('img').nth(3)).toBeVisible();
  await captureScreen(page, 'submission-list', { isInManual: true });
});

test('empty', async ({ page, pilot }) => {
  await openProfileRow(page, pilot, 'My submissions');
  await captureScreen(page, 'submission-empty');
});

test('loading', async ({ page, pilot }) => {
  await holdRequests(page, '/me/spots');
  await openProfileRow(page, pilot, 'My submissions');
  await captureScreen(page, 'submission-loading');
});

test('error', async ({ page, pilot }) => {
  await failRequests(page, '/me/spots');
  await openProfileRow(page, pilot, 'My submissions');
  await captureScreen(page, 'submission-error');
});

test('long text with the draft of an edit', async ({ page, pilot }) => {
  const spot = await createPendingSpot(pilot, getOutbackPoint(28), { name: LONG_NAME });
  await rejectSpot(spot, 'The photos show the dam, where flying is forbidden. '.repeat(3));
  await openProfileRow(page, pilot, 'My submissions');
  await pressButton(page, 'Edit and resubmit');
  await pressButton(page, 'Next: details');
  await page.getByRole('checkbox', { name: 'Fun' }).click();
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep draft');
  await captureScreen(page, 'submission-long-text');
  await pressButton(page, `Delete ${LONG_NAME}`);
  await captureScreen(page, 'submission-delete');
});

test('offline', async ({ page, context, pilot }) => {
  await fillNewSpot(page, pilot);
  await context.setOffline(true);
  await pressButton(page, 'Submit for review');
  await captureScreen(page, 'submission-queued');
});

test('uploading', async ({ page, pilot }) => {
  await holdRequests(page, '/media');
  await fillNewSpot(page, pilot);
  await pressButton(page, 'Submit for review');
  await captureScreen(page, 'submission-uploading');
});

test('upload failed', async ({ page, pilot }) => {
  await failRequests(page, '/media');
  await fillNewSpot(page, pilot);
  await pressButton(page, 'Submit for review');
  await expect(page.getByRole('alert').getByText('1 change is safe on this phone')).toBeVisible();
  await captureScreen(page, 'submission-upload-failed');
});

test('upload refused', async ({ page, pilot }) => {
  await page.route(`${API_URL}/media`, (route) => route.fulfill({ status: 413 }));
  await fillNewSpot(page, pilot);
  await pressButton(page, 'Submit for review');
  await expect(page.getByText('Not synced')).toBeVisible();
  await captureScreen(page, 'submission-upload-refused');
});
