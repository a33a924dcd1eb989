import { expect, test, type Page } from '@playwright/test';

import { API_URL, createAccount } from '../e2e/support/api';
import { openTab } from '../e2e/support/app';
import { getButton, pressButton } from '../e2e/support/buttons';
import { failRequests, holdRequests } from '../e2e/support/network';
import {
  attachFile,
  createDrone,
  createLicence,
  openSignedInTab,
  PDF_FILE,
  renameDroneOffline,
} from '../e2e/support/wallet';
import { captureScreen } from './capture';
import { waitForToastToClose } from './wallet-fixtures';

/** Leaves the app offline, with one unsynced edit of a drone. */
async function queueDroneEdit(page: Page) {
  const account = await createAccount();
  const drone = await createDrone(account);
  await openSignedInTab(page, account, 'Fleet');
  await renameDroneOffline(page, 'Renamed offline');
  return { account, drone };
}

async function saveLicenceWithScan(page: Page) {
  const account = await createAccount();
  await createLicence(account);
  await openSignedInTab(page, account, 'Licences');
  await page.getByTestId('licence-card').click();
  await attachFile(page, 'Add a photo or PDF', PDF_FILE);
  await pressButton(page, 'Save');
}

async function captureWithText(page: Page, text: string, name: string) {
  await expect(page.getByText(text)).toBeVisible();
  await waitForToastToClose(page);
  await captureScreen(page, name);
}

test('pending and superseded edit', async ({ page }) => {
  const { account, drone } = await queueDroneEdit(page);
  await captureWithText(page, 'Offline. 1 change will sync', 'sync-offline');
  await createDrone(account, { nickname: 'Renamed elsewhere' }, drone.id);
  await page.context().setOffline(false);
  await captureWithText(page, 'Use mine', 'sync-superseded');
});

test('edit of a deleted record', async ({ page }) => {
  const { account, drone } = await queueDroneEdit(page);
  await account.api.delete(`/drones/${drone.id}`);
  await page.context().setOffline(false);
  await captureWithText(page, 'Save as new', 'sync-deleted');
});

test('new record over the free limit', async ({ page }) => {
  const account = await createAccount();
  await openSignedInTab(page, account, 'Fleet');
  await pressButton(page, 'Add drone');
  await pressButton(page, /^Autel EVO II Pro/);
  await page.getByLabel('Nickname').fill('Third drone');
  await createDrone(account);
  await createDrone(account, { nickname: 'Five inch' });
  await pressButton(page, 'Save');
  await expect(page.getByTestId('drone-card')).toHaveCount(3);
  await getButton(page, 'Discard').scrollIntoViewIfNeeded();
  await captureWithText(page, 'Get Plus', 'sync-limit');
});

test('sign-out with an unsynced edit', async ({ page }) => {
  await queueDroneEdit(page);
  await openTab(page, 'Profile');
  // A dialog keeps the language in which it opened, and the German text is the longest.
  await page.evaluate(() => window.setPreviewLanguage('de'));
  await pressButton(page, 'Abmelden');
  await waitForToastToClose(page);
  await captureScreen(page, 'sync-sign-out-warning');
});

test('upload in progress', async ({ page }) => {
  await holdRequests(page, '/media');
  await saveLicenceWithScan(page);
  await captureWithText(page, 'Uploading', 'sync-uploading');
});

test('failed upload', async ({ page }) => {
  await failRequests(page, '/media');
  await saveLicenceWithScan(page);
  await captureWithText(page, 'Sync now', 'sync-upload-failed');
});

test('refused upload', async ({ page }) => {
  await page.route(`${API_URL}/media`, (route) => route.fulfill({ status: 413 }));
  await saveLicenceWithScan(page);
  await captureWithText(page, 'Not synced', 'sync-upload-refused');
});
