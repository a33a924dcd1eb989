import { expect } from '@playwright/test';

import { API_URL } from './support/api';
import {
  checkDevicePosition,
  expectVerdict,
  getSheet,
  openCountryRules,
  openLinkedCheck,
  test,
} from './support/legality';

// The points lie in the forests of northern Sweden, away from airfields and from the zones of other tests.
const OPEN_POINT = { lat: 64.875, lng: 18.125 };
const ZONES_URL = `${API_URL}/zones?*`;

test('acceptance 3: a point in a prohibited and a restricted zone is Prohibited and lists both', async ({
  page,
  createZone,
}) => {
  const point = { lat: 65.375, lng: 19.625 };
  await createZone(point, { name: 'Firing range', type: 'prohibited' });
  await createZone(point, { name: 'Range buffer', type: 'restricted', halfWidthM: 1500 });
  const sheet = await checkDevicePosition(page, point);
  await expectVerdict(page, 'Prohibited');
  await expect(sheet.getByRole('button', { name: /^Firing range/ })).toBeVisible();
  await expect(sheet.getByRole('button', { name: /^Range buffer/ })).toBeVisible();
});

test('acceptance 4: a point outside all zones is Allowed with the default altitude of its country', async ({
  page,
}) => {
  const sheet = await checkDevicePosition(page, OPEN_POINT);
  await expectVerdict(page, 'Allowed');
  await expect(sheet).toContainText(/Max altitude\s*120 m/);
  await expect(sheet.getByRole('heading', { name: 'Rules in Sweden' })).toBeVisible();
  await expect(sheet.getByText('Demo coverage, not for real flights')).toBeVisible();
});

test('checks a visited cell after a restart with no network, and gives the date of its data', async ({ page }) => {
  await checkDevicePosition(page, OPEN_POINT);
  await expectVerdict(page, 'Allowed');
  await page.route(`${API_URL}/**`, (route) => route.abort());
  const sheet = await openLinkedCheck(page, OPEN_POINT);
  await page.context().setOffline(true);
  await expectVerdict(page, 'Allowed');
  await expect(sheet.getByText(/^Offline – data from \d+ \w+ \d{4}$/)).toBeVisible();
});

test.describe('after a zone response that is an HTML page', () => {
  test.beforeEach(async ({ page }) => {
    const headers = { 'Access-Control-Allow-Origin': '*' };
    await page.route(ZONES_URL, (route) =>
      route.fulfill({ headers, contentType: 'text/html', body: '<h1>Hotel</h1>' }),
    );
    await openLinkedCheck(page, OPEN_POINT);
    await expectVerdict(page, 'Unknown');
  });

  test('says that the zone data is missing', async ({ page }) => {
    await expect(getSheet(page).getByText('No zone data for this place')).toBeVisible();
  });

  test('recovers with Retry', async ({ page }) => {
    await page.unroute(ZONES_URL);
    await getSheet(page).getByRole('button', { name: 'Retry' }).click();
    await expectVerdict(page, 'Allowed');
  });
});

test('is Unknown on the open sea', async ({ page }) => {
  const sheet = await openLinkedCheck(page, { lat: -30, lng: -20 });
  await expectVerdict(page, 'Unknown');
  await expect(sheet.getByText('Outside any country')).toBeVisible();
});

test('says that the boundary of an estimated airport zone is approximate', async ({ page }) => {
  const sheet = await openLinkedCheck(page, { lat: 47.4582, lng: 8.5481 });
  await expectVerdict(page, 'Prohibited');
  await sheet
    .getByRole('button', { name: /approximate boundary/ })
    .first()
    .click();
  await expect(page.getByText(/^This boundary is approximate/)).toBeVisible();
});

test('shows the name and the authority of an estimated zone in German', async ({ page }) => {
  const sheet = await openLinkedCheck(page, { lat: 47.4582, lng: 8.5481 });
  await page.evaluate(() => window.setPreviewLanguage('de'));
  await expect(sheet.getByRole('button', { name: /^Zürich Airport, Pisten.*Flugsicherung/ })).toBeVisible();
});

test('names the neighbouring country within 2 km', async ({ page }) => {
  const sheet = await openLinkedCheck(page, { lat: 48.573, lng: 7.815 });
  await expect(sheet.getByText(/^France is within 2 km/)).toBeVisible();
});

test('copies the coordinates', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openLinkedCheck(page, OPEN_POINT);
  await getSheet(page)
    .getByRole('button', { name: /^Copy coordinates/ })
    .click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('64.87500, 18.12500');
});

test('finds the rules of a country before a trip', async ({ page }) => {
  await openCountryRules(page);
  await page.getByRole('searchbox', { name: 'Search countries' }).fill('jap');
  await page.getByRole('button', { name: /^Japan/ }).click();
  await expect(page.getByText('Needed for 100 g or more.')).toBeVisible();
});
