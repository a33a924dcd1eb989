import { expect, test, type Page } from '@playwright/test';

import { API_URL, createAccount, createPlusAccount } from '../e2e/support/api';
import { getButton, pressButton } from '../e2e/support/buttons';
import { pickValue } from '../e2e/support/date-picker';
import { failRequests, holdRequests, rewriteResponse } from '../e2e/support/network';
import { attachFile, createDocumentPhoto, createLicence, openAppOnTab, openSignedInTab } from '../e2e/support/wallet';
import { captureScreen } from './capture';
import { createPilotWithRecords, getDateFromToday, LONGEST_IDENTIFIER, waitForToastToClose } from './wallet-fixtures';

/** Opens the scan of a licence that another device saved. */
async function openRemoteScan(page: Page, answerRequests: typeof holdRequests) {
  const account = await createAccount();
  const licence = await createLicence(account);
  const items = [{ ...licence, fileId: licence.id, fileContentType: 'image/jpeg' }];
  await rewriteResponse(page, '/licences', () => ({ items }));
  await answerRequests(page, `/media/${licence.id}`);
  await openSignedInTab(page, account, 'Licences');
  await pressButton(page, /^View scan/);
}

test('guest', async ({ page }) => {
  await openAppOnTab(page, 'Licences');
  await captureScreen(page, 'licences-empty');
});

test('list and papers', async ({ page }) => {
  await openSignedInTab(page, await createPilotWithRecords(), 'Licences');
  await expect(page.getByTestId('licence-card')).toHaveCount(3);
  await captureScreen(page, 'licences', { isInManual: true });
  await pressButton(page, 'Show my papers');
  await captureScreen(page, 'papers', { isInManual: true });
  await page.getByText('Hoverspot does not verify').scrollIntoViewIfNeeded();
  await captureScreen(page, 'papers-drones');
});

test('list and papers that are loading', async ({ page }) => {
  await holdRequests(page, '/licences');
  await openSignedInTab(page, await createPilotWithRecords(), 'Licences');
  await captureScreen(page, 'licences-loading');
  await pressButton(page, 'Show my papers');
  await captureScreen(page, 'papers-loading');
});

test('list and papers that never loaded, offline', async ({ page }) => {
  await page.route(`${API_URL}/licences`, (route) => route.abort());
  await openSignedInTab(page, await createPilotWithRecords(), 'Licences');
  await expect(getButton(page, 'Show my papers')).toBeVisible();
  await page.context().setOffline(true);
  await waitForToastToClose(page);
  await captureScreen(page, 'licences-error');
  await pressButton(page, 'Show my papers');
  await captureScreen(page, 'papers-error');
});

test('longest text', async ({ page }) => {
  const account = await createPlusAccount();
  const authority = 'Bundesamt für Zivilluftfahrt, Abteilung Sicherheit und unbemannte Luftfahrzeuge';
  await createLicence(account, { authority, number: LONGEST_IDENTIFIER, expiresOn: getDateFromToday(-1) });
  await createLicence(account, { type: 'other', number: 'STS-01', expiresOn: getDateFromToday(12) });
  await openSignedInTab(page, account, 'Licences');
  await expect(page.getByTestId('licence-card')).toHaveCount(2);
  await captureScreen(page, 'licences-long');
  await pressButton(page, 'Show my papers');
  await captureScreen(page, 'papers-long');
});

test('blocked reminders', async ({ page }) => {
  const account = await createPlusAccount();
  await createLicence(account, { issuedOn: getDateFromToday(10), expiresOn: getDateFromToday(375) });
  await page.addInitScript(() => localStorage.setItem('preview.notification-permission', 'blocked'));
  await openSignedInTab(page, account, 'Licences');
  await expect(page.getByText('Notifications are off.')).toBeVisible();
  await captureScreen(page, 'licences-reminders-blocked');
});

test('form with errors', async ({ page }) => {
  await openSignedInTab(page, await createAccount(), 'Licences');
  await pressButton(page, 'Add licence');
  await page.getByLabel('Issuing authority').fill('FOCA');
  await pickValue(page, 'Issue date', '2026-03-01');
  await pickValue(page, 'Expiry date', '2026-02-28');
  await pressButton(page, 'Save');
  await captureScreen(page, 'licences-form');
  await pressButton(page, /^Expiry date,/);
  await captureScreen(page, 'licences-date-picker');
});

test('scan', async ({ page }) => {
  await openSignedInTab(page, await createAccount(), 'Licences');
  await pressButton(page, 'Add licence');
  await pressButton(page, 'Add a photo or PDF');
  await captureScreen(page, 'licences-scan-source');
  await pressButton(page, 'Cancel');
  await attachFile(page, 'Add a photo or PDF', await createDocumentPhoto(page));
  await page.getByText('Only you can see it.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'licences-form-scan');
  await pressButton(page, 'View scan');
  await captureScreen(page, 'licences-scan');
});

test('scan that is downloading', async ({ page }) => {
  await openRemoteScan(page, holdRequests);
  await captureScreen(page, 'licences-scan-loading');
});

test('scan that failed to download', async ({ page }) => {
  await openRemoteScan(page, failRequests);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'licences-scan-error');
});
