import { expect, type Page } from '@playwright/test';

import { API_URL, getDemoAccount } from '../e2e/support/api';
import { openApp, openTab } from '../e2e/support/app';
import { pickValue } from '../e2e/support/date-picker';
import { checkDevicePosition, expectVerdict, getSheet, openLinkedCheck, test } from '../e2e/support/legality';
import { signIn } from '../e2e/support/session';
import { captureScreen } from './capture';

const ALLOWED_POINT = { lat: 46.8, lng: 8.162 };
/** In the controlled zone of Zurich airport, near its runways. */
const RESTRICTED_POINT = { lat: 47.452, lng: 8.6 };
const HEADING_MARGIN = 32;
const PARIS_POINT = { lat: 48.8584, lng: 2.2945 };

/** Drags the sheet to its full height, and scrolls the section `title` to the top. */
async function scrollSheetTo(page: Page, title: string | RegExp) {
  const box = await getSheet(page).boundingBox();
  if (!box) throw new Error('legality sheet has no bounding box');
  await page.mouse.move(box.width / 2, box.y - 10);
  await page.mouse.down();
  await page.mouse.move(box.width / 2, 0, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await getSheet(page).boundingBox())?.y).toBeLessThan(30);
  const headingBox = await getSheet(page).getByRole('heading', { name: title }).boundingBox();
  const offset = (headingBox?.y ?? 0) - HEADING_MARGIN;
  await getSheet(page).evaluate((sheet, distance) => (sheet.scrollTop += distance), offset);
}

test('restricted check', async ({ page }) => {
  await signIn(page, await getDemoAccount('plus'));
  await checkDevicePosition(page, RESTRICTED_POINT);
  await expectVerdict(page, 'Restricted');
  await captureScreen(page, 'check-restricted', { isInManual: true });
  await scrollSheetTo(page, 'Room to fly');
  await captureScreen(page, 'check-room-to-fly');
  await scrollSheetTo(page, /^Your papers/);
  await captureScreen(page, 'check-papers', { isInManual: true });
});

test('zone detail', async ({ page }) => {
  const sheet = await openLinkedCheck(page, RESTRICTED_POINT);
  await sheet
    .getByRole('button', { name: /Controlled/ })
    .first()
    .click();
  await captureScreen(page, 'zone-detail');
});

test('allowed check, planned time and drone', async ({ page }) => {
  await signIn(page, await getDemoAccount('plus'));
  const sheet = await openLinkedCheck(page, ALLOWED_POINT);
  await expectVerdict(page, 'Allowed');
  await captureScreen(page, 'check-allowed', { isInManual: true });
  await sheet.getByRole('button', { name: 'Now', exact: true }).click();
  await pickValue(page, 'Date', `${new Date().getFullYear() + 1}-06-12`);
  await captureScreen(page, 'check-planned-time');
  await sheet.getByRole('button', { name: /registration/i }).click();
  await captureScreen(page, 'my-drone');
});

test('prohibited check', async ({ page }) => {
  await openLinkedCheck(page, PARIS_POINT);
  await expectVerdict(page, 'Prohibited');
  await captureScreen(page, 'check-prohibited');
});

test('announcement', async ({ page, createZone }) => {
  const point = { lat: 46.6, lng: 9.6 };
  await createZone(point, {
    name: 'Rescue exercise',
    type: 'prohibited',
    validFrom: new Date(Date.now() + 2_400_000).toISOString(),
  });
  await openLinkedCheck(page, point);
  await expectVerdict(page, 'Allowed');
  await captureScreen(page, 'check-announcement');
});

test('offline checks', async ({ page }) => {
  await openLinkedCheck(page, ALLOWED_POINT);
  await expectVerdict(page, 'Allowed');
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await openLinkedCheck(page, { lat: 46.2, lng: 9.9 });
  await expectVerdict(page, 'Unknown');
  await captureScreen(page, 'check-unknown');
  await openLinkedCheck(page, ALLOWED_POINT);
  await expectVerdict(page, 'Allowed');
  await page.context().setOffline(true);
  await captureScreen(page, 'check-offline');
});

test('country rules', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Rules by country' }).click();
  const row = page.getByRole('button', { name: /^Austria/ });
  await expect(row).toBeVisible();
  await captureScreen(page, 'country-rules');
  await row.click();
  await captureScreen(page, 'country-rule', { isInManual: true });
});
