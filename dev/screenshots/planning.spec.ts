import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createAccount, getDemoAccount } from '../e2e/support/api';
import { checkDevicePosition, expectVerdict, openLinkedCheck, planDate, test } from '../e2e/support/legality';
import { signIn } from '../e2e/support/session';
import { captureScreen } from './capture';
import { ALLOWED_POINT, expandSheet, RESTRICTED_POINT, scrollSheetTo } from './check-sheet';

const NEXT_YEAR = new Date().getFullYear() + 1;

/** Creates a pilot with a drone of the longest nickname, an expired insurance and a future certificate. */
async function createPilotWithInvalidPapers() {
  const account = await createAccount();
  const updatedAt = new Date().toISOString();
  const nickname = 'Langstreckenkameradrohne für Hochgebirge';
  await account.api.put(`/drones/${randomUUID()}`, { nickname, weightG: 1250, updatedAt });
  for (const fields of [
    { type: 'insurance', issuedOn: '2024-01-01', expiresOn: '2024-12-31' },
    { type: 'competency', issuedOn: `${NEXT_YEAR}-12-01` },
  ]) {
    await account.api.put(`/licences/${randomUUID()}`, { authority: 'Authority', number: '1', updatedAt, ...fields });
  }
  return account;
}

test('room to fly and allowed spots', async ({ page }) => {
  await checkDevicePosition(page, RESTRICTED_POINT);
  await expectVerdict(page, 'Restricted');
  await scrollSheetTo(page, 'Room to fly');
  await captureScreen(page, 'check-room-to-fly');
});

test('planned time', async ({ page }) => {
  await openLinkedCheck(page, ALLOWED_POINT);
  await planDate(page, `${NEXT_YEAR}-06-12`);
  await captureScreen(page, 'check-planned-time');
});

test('announcement', async ({ page, createZone }) => {
  const point = { lat: 46.61, lng: 9.63 };
  const validFrom = new Date(Date.now() + 40 * 60_000).toISOString();
  await createZone(point, { name: 'Rescue exercise', type: 'prohibited', validFrom });
  await openLinkedCheck(page, point);
  await expectVerdict(page, 'Allowed');
  await captureScreen(page, 'check-announcement');
});

test('polar night', async ({ page }) => {
  const sheet = await openLinkedCheck(page, { lat: 69.4, lng: 19.6 });
  await planDate(page, `${NEXT_YEAR}-12-21`);
  await sheet
    .getByRole('button', { name: /21 Dec/ })
    .first()
    .click();
  await expandSheet(page);
  await captureScreen(page, 'check-polar-night');
});

test('valid papers', async ({ page }) => {
  await signIn(page, await getDemoAccount('plus'));
  await openLinkedCheck(page, ALLOWED_POINT);
  await scrollSheetTo(page, /^Your papers/);
  await captureScreen(page, 'check-papers', { isInManual: true });
});

test('invalid papers', async ({ page }) => {
  await signIn(page, await createPilotWithInvalidPapers());
  await openLinkedCheck(page, ALLOWED_POINT);
  await scrollSheetTo(page, /^Your papers/);
  await captureScreen(page, 'check-papers-invalid');
});

test('drone with a long nickname', async ({ page }) => {
  await signIn(page, await createPilotWithInvalidPapers());
  const sheet = await openLinkedCheck(page, ALLOWED_POINT);
  await expect(sheet.getByText(/^Registration needed for/)).toBeVisible();
  await expandSheet(page);
  await captureScreen(page, 'check-long-drone');
});

test('choice of a drone', async ({ page }) => {
  await signIn(page, await getDemoAccount('plus'));
  const sheet = await openLinkedCheck(page, ALLOWED_POINT);
  await sheet.getByRole('button', { name: /registration/i }).click();
  await captureScreen(page, 'my-drone');
});

test('invalid weight of a guest', async ({ page }) => {
  const sheet = await openLinkedCheck(page, ALLOWED_POINT);
  await sheet.getByRole('button', { name: 'My drone' }).click();
  await page.getByRole('textbox', { name: 'Take-off weight in grams' }).fill('90000');
  await page.getByRole('button', { name: 'Use this weight' }).click();
  await captureScreen(page, 'my-drone-error');
});
