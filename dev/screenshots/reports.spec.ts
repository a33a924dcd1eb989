import { expect, type Page, test } from '@playwright/test';

import { createAccount, getDemoAccount } from '../e2e/support/api';
import { openApp } from '../e2e/support/app';
import { findSpotId } from '../e2e/support/discovery';
import { signIn } from '../e2e/support/session';
import { openProfileRow } from '../e2e/support/submission-actions';
import { captureScreen } from './capture';

async function openSpotReport(page: Page) {
  await signIn(page, await createAccount());
  await openApp(page, { path: `/spots/${await findSpotId('Furka Pass')}` });
  await page.getByRole('button', { name: 'Report a problem' }).click();
}

test('spot report', async ({ page }) => {
  await openSpotReport(page);
  await captureScreen(page, 'report-spot');
});

test('spot report that is too long, offline', async ({ page, context }) => {
  await openSpotReport(page);
  await context.setOffline(true);
  await page.getByRole('textbox').fill('The car park is closed, and the track is private. '.repeat(11));
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Use at most 500 characters.')).toBeVisible();
  await captureScreen(page, 'report-invalid');
});

test('zone report', async ({ page }) => {
  await signIn(page, await createAccount());
  await openApp(page, { path: '/check?lat=46.69&lng=7.9' });
  await page.getByRole('button', { name: /^Report a/ }).click();
  await expect(page.getByRole('heading', { name: 'Report a zone' })).toBeVisible();
  await captureScreen(page, 'report-zone');
});

test('own reports', async ({ page }) => {
  await openProfileRow(page, await getDemoAccount('pilot'), 'My submissions');
  await page.getByRole('radio', { name: 'Reports' }).click();
  await captureScreen(page, 'report-list');
});

test('no reports', async ({ page }) => {
  await openProfileRow(page, await createAccount(), 'My submissions');
  await page.getByRole('radio', { name: 'Reports' }).click();
  await expect(page.getByText('No reports')).toBeVisible();
  await captureScreen(page, 'report-list-empty');
});
