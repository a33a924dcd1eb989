import { expect, test, type Page } from '@playwright/test';

import { addCalendarDays, toCalendarDate } from '@/services/calendar-date';

import { API_URL, createAccount, createPlusAccount, type Account } from '../e2e/support/api';
import { openApp, openTab } from '../e2e/support/app';
import { pickValue } from '../e2e/support/date-picker';
import {
  attachFile,
  createDocumentPhoto,
  createDrone,
  createLicence,
  listAlpineSpots,
  openSignedInTab,
} from '../e2e/support/wallet';
import { captureScreen } from './capture';

const getDateFromToday = (dayCount: number) => addCalendarDays(toCalendarDate(new Date()), dayCount);
const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();

async function createPilotWithRecords(): Promise<Account> {
  const account = await createAccount('Sample pilot');
  const registrationNo = 'CHE87astrdge12k8';
  await createDrone(account, { modelId: 'dji-mini-4-pro', registrationNo, serial: '1581F6Z9C0000042' });
  await createDrone(account, { nickname: 'Five inch', weightG: 680 });
  await createLicence(account, {
    type: 'competency',
    authority: 'FOCA',
    number: 'CHE-RP-0000 4821',
    expiresOn: getDateFromToday(1150),
  });
  await createLicence(account, {
    type: 'insurance',
    authority: 'Alpine Mutual',
    number: 'LI-77 203 118',
    expiresOn: getDateFromToday(23),
  });
  await createLicence(account, { authority: 'FOCA', number: registrationNo });
  return account;
}

test('empty wallet', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Fleet');
  await captureScreen(page, 'fleet-empty');
  await openTab(page, 'Licences');
  await captureScreen(page, 'licences-empty');
});

test('fleet', async ({ page, context }) => {
  await openSignedInTab(page, await createPilotWithRecords(), 'Fleet');
  await expect(page.getByText('DJI Mini 4 Pro')).toBeVisible();
  await captureScreen(page, 'fleet', { isInManual: true });
  await pressButton(page, /Five inch/);
  await attachFile(page, 'Add a photo', await createDocumentPhoto(page));
  await context.setOffline(true);
  await captureScreen(page, 'fleet-edit');
  await pressButton(page, 'Save');
  await expect(page.getByText('Offline. 1 change will sync')).toBeVisible();
  await expect(page.getByText('Drone saved')).toBeHidden();
  await captureScreen(page, 'fleet-offline');
});

test('new drone', async ({ page }) => {
  await openSignedInTab(page, await createAccount(), 'Fleet');
  await pressButton(page, 'Add drone');
  await expect(page.getByText('Autel EVO II Pro')).toBeVisible();
  await captureScreen(page, 'fleet-models');
  const searchField = page.getByRole('searchbox', { name: 'Search maker or model' });
  await searchField.fill('zeppelin');
  await captureScreen(page, 'fleet-models-no-match');
  await searchField.fill('iflight');
  await page
    .getByRole('button', { name: /without battery/ })
    .first()
    .click();
  await pressButton(page, 'Save');
  await captureScreen(page, 'fleet-form');
});

test('fleet that failed to load', async ({ page }) => {
  await page.route(`${API_URL}/drones`, (route) => route.abort());
  await openSignedInTab(page, await createAccount(), 'Fleet');
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen(page, 'fleet-error');
});

test('licences and papers', async ({ page }) => {
  await openSignedInTab(page, await createPilotWithRecords(), 'Licences');
  await expect(page.getByTestId('licence-card')).toHaveCount(3);
  await captureScreen(page, 'licences', { isInManual: true });
  await pressButton(page, 'Show my papers');
  await captureScreen(page, 'papers', { isInManual: true });
  await page.getByText('Hoverspot does not verify').scrollIntoViewIfNeeded();
  await captureScreen(page, 'papers-drones');
});

test('licence form and scan', async ({ page }) => {
  await openSignedInTab(page, await createAccount(), 'Licences');
  await pressButton(page, 'Add licence');
  await page.getByLabel('Issuing authority').fill('FOCA');
  await pickValue(page, 'Issue date', '2026-03-01');
  await pickValue(page, 'Expiry date', '2026-02-28');
  await pressButton(page, 'Save');
  await captureScreen(page, 'licences-form');
  await pressButton(page, /^Expiry date,/);
  await captureScreen(page, 'licences-date-picker');
  await pressButton(page, 'Cancel');
  await attachFile(page, 'Add a photo or PDF', await createDocumentPhoto(page));
  await pressButton(page, 'View scan');
  await captureScreen(page, 'licences-scan');
});

test('longest text', async ({ page }) => {
  const account = await createPlusAccount();
  const identifier = 'W0123456789'.repeat(6).slice(0, 60);
  const authority = 'Bundesamt für Zivilluftfahrt, Abteilung Sicherheit und unbemannte Luftfahrzeuge';
  await createDrone(account, {
    nickname: 'Long-range survey octocopter, prototype',
    weightG: 25_000,
    registrationNo: identifier,
    serial: identifier,
  });
  await createLicence(account, { authority, number: identifier, expiresOn: getDateFromToday(-1) });
  await createLicence(account, { type: 'other', number: 'STS-01', expiresOn: getDateFromToday(12) });
  await openSignedInTab(page, account, 'Fleet');
  await expect(page.getByTestId('drone-card')).toBeVisible();
  await captureScreen(page, 'fleet-long');
  await openTab(page, 'Licences');
  await captureScreen(page, 'licences-long');
  await pressButton(page, 'Show my papers');
  await captureScreen(page, 'papers-long');
});

test('favourites', async ({ page }) => {
  const account = await createAccount();
  for (const { id } of (await listAlpineSpots(account)).slice(0, 4)) await account.api.put(`/favourites/${id}`);
  await page.route(`${API_URL}/favourites`, async (route) => {
    const response = await route.fetch();
    const list = await response.json();
    list.items[3].spot = null;
    await route.fulfill({ response, json: list });
  });
  await openSignedInTab(page, account, 'Profile');
  await pressButton(page, /^Favourites/);
  await expect(page.getByText('Spot not available')).toBeVisible();
  await captureScreen(page, 'favourites');
  await page.context().setOffline(true);
  await expect(page.getByText('Restrictions as of')).toBeVisible();
  await captureScreen(page, 'favourites-offline');
});
