import { expect } from '@playwright/test';

import { getDemoAccount } from '../e2e/support/api';
import { openApp } from '../e2e/support/app';
import { findSpotId } from '../e2e/support/discovery';
import { test } from '../e2e/support/review-fixtures';
import { signIn } from '../e2e/support/session';
import {
  addPhotos,
  createApprovedSpot,
  openProfileRow,
  pressButton,
  typeCoordinates,
} from '../e2e/support/submissions';
import { captureScreen } from './capture';

const QUARRY = { lat: 45.6412, lng: 6.5621 };

test('add spot', async ({ page, context, pilot }) => {
  // It captures six screens of one form.
  test.slow();
  await createApprovedSpot(pilot, { ...QUARRY, lat: 45.64149 }, { name: 'Old Quarry' });
  await openProfileRow(page, pilot, 'My submissions');
  await pressButton(page, 'Add spot');
  await typeCoordinates(page, QUARRY);
  await expect(page.getByText('Old Quarry is 32 m away')).toBeVisible();
  await captureScreen(page, 'submission-location', { isInManual: true });

  await pressButton(page, 'Next: details');
  await page.getByRole('textbox', { name: 'Name' }).fill('Qu');
  await page
    .getByRole('textbox', { name: 'Description' })
    .fill('Wide gravel floor, tall walls to dive. Park by the gate.');
  await page.getByRole('checkbox', { name: 'FPV' }).click();
  await captureScreen(page, 'submission-details');

  await page.getByRole('textbox', { name: 'Name' }).fill('Quarry north wall');
  await pressButton(page, 'Next: photos');
  await addPhotos(page, 3);
  await captureScreen(page, 'submission-photos', { isInManual: true });

  await pressButton(page, 'Close');
  await pressButton(page, 'Keep draft');
  await captureScreen(page, 'submission-draft');
  await pressButton(page, 'Add spot');
  await captureScreen(page, 'submission-resume');

  await pressButton(page, 'Continue draft');
  await context.setOffline(true);
  await pressButton(page, 'Submit for review');
  await captureScreen(page, 'submission-queued');
});

test('my submissions', async ({ page }) => {
  await openProfileRow(page, await getDemoAccount('plus'), 'My submissions');
  await expect(page.getByTestId('submission').first()).toBeVisible();
  await captureScreen(page, 'submission-list', { isInManual: true });
  await page.getByRole('radio', { name: 'Reports' }).click();
  await captureScreen(page, 'submission-reports');
});

test('no submissions', async ({ page, pilot }) => {
  await openProfileRow(page, pilot, 'My submissions');
  await captureScreen(page, 'submission-empty');
});

test('report', async ({ page, pilot }) => {
  await signIn(page, pilot);
  await openApp(page, { path: `/spots/${await findSpotId('Furka Pass')}` });
  await pressButton(page, 'Report a problem');
  await captureScreen(page, 'submission-report-form');
});
