import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { offsetPoint } from '../../frontend/test/airspace-fixtures';
import { createAccount } from './support/api';
import { pickValue } from './support/date-picker';
import { checkDevicePosition, expectVerdict, getSheet, openLinkedCheck, planDate, test } from './support/legality';
import { signIn } from './support/session';

const NEXT_YEAR = new Date().getFullYear() + 1;
const HOKKAIDO_POINT = { lat: 44.375, lng: 142.625 };
const AIRPORT_POINT = { lat: 47.4582, lng: 8.5481 };
const ARCTIC_POINT = { lat: 69.4, lng: 19.6 };

test('checks a planned time in the time zone of the place', async ({ page, createZone }) => {
  const point = { lat: 44.125, lng: 142.875 };
  const window = { validFrom: `${NEXT_YEAR}-06-01T09:00:00+09:00`, validTo: `${NEXT_YEAR}-06-01T11:00:00+09:00` };
  await createZone(point, { name: 'Air show', type: 'prohibited', ...window });
  const sheet = await openLinkedCheck(page, point);
  await expectVerdict(page, 'Allowed');
  await planDate(page, `${NEXT_YEAR}-06-01`);
  await pickValue(page, 'Time', '10:00');
  await expectVerdict(page, 'Prohibited');
  await expect(sheet.getByText('Opens 1 h later')).toBeVisible();
});

test('announces a zone that starts soon', async ({ page, createZone }) => {
  const point = { lat: 65.625, lng: 18.375 };
  const validFrom = new Date(Date.now() + 40 * 60_000).toISOString();
  await createZone(point, { name: 'Rescue exercise', type: 'prohibited', validFrom });
  const sheet = await openLinkedCheck(page, point);
  await expectVerdict(page, 'Allowed');
  await expect(sheet.getByText(/^Closes in (3\d|40) min$/)).toBeVisible();
});

test.describe('1.35 km west of a prohibited zone', () => {
  // Each worker has its own point, because the tests run in parallel.
  test.beforeEach(async ({ page, createZone }, { parallelIndex }) => {
    const point = offsetPoint({ lat: 65.125, lng: 19.875 }, 0, -3_000 * parallelIndex);
    await createZone(offsetPoint(point, 1850), { name: 'Power station', type: 'prohibited' });
    await checkDevicePosition(page, point);
  });

  test('gives the distance and direction to the zone, with the GPS accuracy', async ({ page }) => {
    await expect(getSheet(page)).toContainText(/No-fly zone\s*1\.3 km E/);
    await expect(getSheet(page).getByText('Your position may be off by 6 m.')).toBeVisible();
  });

  test('draws the line to the zone', async ({ page }) => {
    await expect(page.locator('.leaflet-overlay-pane path[stroke-dasharray]')).toHaveCount(1);
  });
});

test('offers the nearest Allowed spots at an airport', async ({ page }) => {
  const sheet = await openLinkedCheck(page, AIRPORT_POINT);
  await expectVerdict(page, 'Prohibited');
  await expect(sheet.getByTestId('spot-row')).toHaveText([/Allowed/, /Allowed/, /Allowed/]);
});

test('opens an offered spot', async ({ page }) => {
  const sheet = await openLinkedCheck(page, AIRPORT_POINT);
  await sheet.getByTestId('spot-row').first().click();
  await expect(page.getByText('Allowed up to 120 m')).toBeVisible();
});

test('tells a guest whether a weight needs registration', async ({ page }) => {
  const sheet = await openLinkedCheck(page, HOKKAIDO_POINT);
  await sheet.getByRole('button', { name: 'My drone' }).click();
  await page.getByRole('textbox', { name: 'Take-off weight in grams' }).fill('99');
  await page.getByRole('button', { name: 'Use this weight' }).click();
  await expect(sheet.getByText('No registration needed for 99 g')).toBeVisible();
});

test('tells a pilot whether the drone of the fleet needs registration', async ({ page }) => {
  const account = await createAccount();
  const drone = { nickname: 'Mini', weightG: 249, updatedAt: new Date().toISOString() };
  await account.api.put(`/drones/${randomUUID()}`, drone);
  await signIn(page, account);
  const sheet = await openLinkedCheck(page, HOKKAIDO_POINT);
  await expect(sheet.getByText('Registration needed for Mini')).toBeVisible();
});

test('checks the wallet on the planned date', async ({ page }) => {
  const account = await createAccount();
  await account.api.put(`/licences/${randomUUID()}`, {
    type: 'insurance',
    authority: 'Insurer',
    number: '1',
    issuedOn: '2024-01-01',
    expiresOn: `${NEXT_YEAR}-05-31`,
    updatedAt: new Date().toISOString(),
  });
  await signIn(page, account);
  const sheet = await openLinkedCheck(page, HOKKAIDO_POINT);
  await expect(sheet).toContainText(/Insurance\s*In wallet/);
  await planDate(page, `${NEXT_YEAR}-06-01`);
  await expect(sheet).toContainText(/Insurance\s*Expired/);
});

test('shows the light of the planned day', async ({ page }) => {
  const sheet = await openLinkedCheck(page, ARCTIC_POINT);
  await planDate(page, `${NEXT_YEAR}-03-20`);
  await expect(sheet).toContainText(/Sunrise\s*05:\d\d\s*Golden hour\s*16:\d\d\s*Sunset\s*1[78]:\d\d/);
});

test('says that the sun does not set in polar day', async ({ page }) => {
  const sheet = await openLinkedCheck(page, ARCTIC_POINT);
  await planDate(page, `${NEXT_YEAR}-06-21`);
  await expect(sheet.getByText(/^The sun doesn’t set on this day/)).toBeVisible();
});
