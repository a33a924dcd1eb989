import { expect, type Page } from '@playwright/test';

import { createAccount, type Account } from '../e2e/support/api';
import { pressButton } from '../e2e/support/buttons';
import { holdRequests } from '../e2e/support/network';
import { test } from '../e2e/support/review-fixtures';
import { addPhotos, fillSpotForm, openProfileRow, typeCoordinates } from '../e2e/support/submission-actions';
import { createApprovedSpot, createPendingSpot, getOutbackPoint, rejectSpot } from '../e2e/support/submissions';
import { captureScreen } from './capture';

const QUARRY = { lat: 46.7125, lng: 8.1811 };

async function openSpotForm(page: Page, pilot: Account) {
  await openProfileRow(page, pilot, 'My submissions');
  await pressButton(page, 'Add spot');
}

async function openPhotosStep(page: Page, pilot: Account) {
  await openSpotForm(page, pilot);
  await pressButton(page, 'Next: details');
  await page.getByRole('textbox', { name: 'Name' }).fill('Quarry north wall');
  await page.getByRole('checkbox', { name: 'FPV' }).click();
  await pressButton(page, 'Next: photos');
}

test('location with a duplicate', async ({ page, pilot }) => {
  await createApprovedSpot(pilot, { ...QUARRY, lat: 46.71279 }, { name: 'Old Quarry' });
  await openSpotForm(page, pilot);
  await typeCoordinates(page, QUARRY);
  await expect(page.getByText('Old Quarry is 32 m away')).toBeVisible();
  await captureScreen(page, 'submission-location', { isInManual: true });
});

test('location while its verdict loads, with invalid coordinates', async ({ page, pilot }) => {
  await holdRequests(page, '/zones');
  await openSpotForm(page, pilot);
  await page.getByRole('searchbox', { name: 'Coordinates or map link' }).fill('by the lake');
  await page.keyboard.press('Enter');
  await captureScreen(page, 'submission-location-invalid');
});

test('location offline', async ({ page, context, pilot }) => {
  await openSpotForm(page, pilot);
  await context.setOffline(true);
  await typeCoordinates(page, QUARRY);
  await expect(page.getByText('Unknown', { exact: true })).toBeVisible();
  await captureScreen(page, 'submission-location-offline');
});

test('details with errors', async ({ page, pilot }) => {
  await openSpotForm(page, pilot);
  await pressButton(page, 'Next: details');
  await page.getByRole('textbox', { name: 'Name' }).fill('Qu');
  await page.getByRole('textbox', { name: 'Description' }).fill('Wide gravel floor, tall walls. Park by the gate.');
  await pressButton(page, 'Next: photos');
  await captureScreen(page, 'submission-details');
});

test('photos', async ({ page, pilot }) => {
  await openPhotosStep(page, pilot);
  await pressButton(page, 'Submit for review');
  await captureScreen(page, 'submission-photos-empty');
  await addPhotos(page, 3);
  await captureScreen(page, 'submission-photos', { isInManual: true });
});

test('draft', async ({ page, pilot }) => {
  await openPhotosStep(page, pilot);
  await pressButton(page, 'Close');
  await captureScreen(page, 'submission-close');
  await pressButton(page, 'Keep draft');
  await captureScreen(page, 'submission-draft');
  await pressButton(page, 'Add spot');
  await captureScreen(page, 'submission-resume');
});

test('edit of a rejected spot', async ({ page, pilot }) => {
  await rejectSpot(await createPendingSpot(pilot, getOutbackPoint(24)), 'Please say where to park and take off.');
  await openProfileRow(page, pilot, 'My submissions');
  await pressButton(page, 'Edit and resubmit');
  await pressButton(page, 'Next: details');
  await captureScreen(page, 'submission-edit-rejected');
});

test('edit of a published spot', async ({ page, pilot }) => {
  await createApprovedSpot(pilot, getOutbackPoint(25));
  await openProfileRow(page, pilot, 'My submissions');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'submission-edit-warning');
  await pressButton(page, 'Edit anyway');
  await pressButton(page, 'Next: details');
  await page.getByRole('checkbox', { name: 'Fun' }).click();
  await pressButton(page, 'Next: photos');
  await captureScreen(page, 'submission-edit-published');
});

test('submission after the session has expired', async ({ page }) => {
  const pilot = await createAccount();
  await openProfileRow(page, pilot, 'My submissions');
  await expect(page.getByText('No spots submitted yet')).toBeVisible();
  await fillSpotForm(page, getOutbackPoint(26), 'Quarry north wall');
  await pilot.api.post('/auth/logout');
  await pressButton(page, 'Submit for review');
  await expect(page.getByRole('heading', { name: 'Share your spots' })).toBeVisible();
  await captureScreen(page, 'submission-signed-out');
});
