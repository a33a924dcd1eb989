import { readFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';

import { createAccount, createPlusAccount } from './support/api';
import { openTab } from './support/app';
import { pickValue } from './support/date-picker';
import {
  attachFile,
  createDocumentPhoto,
  createDrone,
  createLicence,
  listLicences,
  openSignedInTab,
  PDF_FILE,
  restartOffline,
} from './support/wallet';

async function fillNewLicence(page: Page, issuedOn: string, expiresOn: string) {
  await page.getByRole('button', { name: 'Add licence' }).click();
  await page.getByRole('radio', { name: 'Insurance' }).click();
  await page.getByLabel('Issuing authority').fill('Alpine Mutual');
  await page.getByLabel('Number').fill('LI-77 203 118');
  await pickValue(page, 'Issue date', issuedOn);
  await pickValue(page, 'Expiry date', expiresOn);
}

test('acceptance 10: an expiry date before the issue date shows an error and saves nothing', async ({ page }) => {
  const account = await createAccount();
  await openSignedInTab(page, account, 'Licences');
  await fillNewLicence(page, '2026-03-01', '2026-02-28');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('The expiry date can’t be before the issue date.')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('No licences yet.')).toBeVisible();
  expect(await listLicences(account)).toEqual([]);
});

for (const timezoneId of ['Asia/Tokyo', 'America/Los_Angeles']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the dates of a licence reach the server and the card unchanged', async ({ page }) => {
      const account = await createAccount();
      await openSignedInTab(page, account, 'Licences');
      await fillNewLicence(page, '2025-03-01', '2090-03-01');
      await page.getByRole('button', { name: 'Save' }).click();

      await expect(page.getByTestId('licence-card')).toContainText('1 Mar 2090');
      await expect
        .poll(() => listLicences(account))
        .toMatchObject([{ issuedOn: '2025-03-01', expiresOn: '2090-03-01' }]);
    });
  });
}

test('a PDF scan is uploaded, and opens offline after a restart', async ({ page }) => {
  const account = await createAccount();
  await openSignedInTab(page, account, 'Licences');
  await fillNewLicence(page, '2025-03-01', '2090-03-01');
  await attachFile(page, 'Add a photo or PDF', PDF_FILE);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(() => listLicences(account)).toMatchObject([{ fileContentType: 'application/pdf' }]);

  await restartOffline(page);
  await openTab(page, 'Licences');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /View scan/ }).click();

  expect(await readFile(await (await download).path())).toEqual(PDF_FILE.buffer);
});

test('a photo scan that is added offline can be viewed, and is uploaded on reconnection', async ({ page, context }) => {
  const account = await createAccount();
  await createLicence(account);
  await openSignedInTab(page, account, 'Licences');
  await page.getByTestId('licence-card').click();
  const photo = await createDocumentPhoto(page);
  await context.setOffline(true);
  await attachFile(page, 'Add a photo or PDF', photo);
  await page.getByRole('button', { name: 'Save' }).click();
  await page
    .getByTestId('licence-card')
    .getByRole('button', { name: /View scan/ })
    .click();
  await expect(page.getByRole('img', { name: 'Scan' })).toHaveJSProperty('naturalWidth', 856);

  await context.setOffline(false);

  await expect.poll(() => listLicences(account)).toMatchObject([{ fileContentType: 'image/jpeg' }]);
});

test('the papers open offline after a restart', async ({ page }) => {
  const account = await createAccount('Sample pilot');
  await createLicence(account);
  await createLicence(account, { type: 'competency', number: 'GBR-RP-5678' });
  await createLicence(account, { type: 'insurance', number: 'LI-77', expiresOn: '2025-12-31' });
  await createDrone(account, { modelId: 'autel-evo-nano', serial: 'SN-42' });
  await openSignedInTab(page, account, 'Licences');
  await page.getByRole('button', { name: 'Show my papers' }).click();
  await expect(page.getByText(/Autel EVO Nano/)).toBeVisible();

  await restartOffline(page);
  await openTab(page, 'Licences');
  await page.getByRole('button', { name: 'Show my papers' }).click();

  for (const text of [
    'Sample pilot',
    'GBR-OP-0000 1234',
    'GBR-RP-5678',
    'LI-77',
    'Expired',
    'Autel EVO Nano',
    'SN-42',
  ]) {
    await expect(page.getByText(text).filter({ visible: true })).toHaveCount(1);
  }
});

test('a Plus user gets a reminder 30 days before expiry', async ({ page }) => {
  await openSignedInTab(page, await createPlusAccount(), 'Licences');
  await fillNewLicence(page, '2025-03-01', '2090-01-31');
  await page.getByRole('button', { name: 'Save' }).click();

  const readSchedule = () =>
    page.evaluate(() => JSON.parse(localStorage.getItem('preview.scheduled-notifications') ?? '[]'));
  await expect.poll(readSchedule).toMatchObject([{ triggerAtMs: Date.parse('2090-01-01T09:00:00+01:00') }]);
});
