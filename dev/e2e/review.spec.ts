import { expect, type Page } from '@playwright/test';

import type { Spot } from '@/services/api-schema.gen';

import { type Account } from './support/api';
import { openApp, openTab } from './support/app';
import { pressButton } from './support/buttons';
import { getPin } from './support/discovery';
import { test } from './support/review-fixtures';
import { signIn } from './support/session';
import { openCard, openPendingSpot, openProfileRow } from './support/submission-actions';
import {
  createApprovedSpot,
  createPendingSpot,
  createUniqueName,
  editSpot,
  getOutbackPoint,
  listOwnSpots,
} from './support/submissions';

test('acceptance 6: an approved spot appears on the open map of a guest', async ({
  page,
  otherPage,
  pilot,
  reviewer,
}) => {
  const point = getOutbackPoint(10);
  const spot = await createPendingSpot(pilot, point);
  const spotsResponse = otherPage.waitForResponse(/\/spots\?/, { timeout: 0 });
  await openApp(otherPage, { position: point });
  await spotsResponse;
  await expect(getPin(otherPage, spot.name)).toHaveCount(0);
  await openPendingSpot(page, reviewer, spot.name);

  await pressButton(page, 'Approve');

  await expect(page.getByRole('heading', { name: 'Review queue' })).toBeVisible();
  await expect(getPin(otherPage, spot.name)).toBeVisible();
});

test('acceptance 7: Reject stays disabled until a reason is entered', async ({ page, pilot, reviewer }) => {
  const spot = await createPendingSpot(pilot, getOutbackPoint(11));
  await openPendingSpot(page, reviewer, spot.name);
  const rejectButton = page.getByRole('button', { name: 'Reject', exact: true });
  const reasonField = page.getByRole('textbox', { name: 'Reason' });

  await expect(rejectButton).toBeDisabled();
  await reasonField.fill('   ');
  await expect(rejectButton).toBeDisabled();
  await reasonField.fill('The photo shows another place.');
  await rejectButton.click();

  await expect(page.getByRole('heading', { name: 'Review queue' })).toBeVisible();
  expect(await listOwnSpots(pilot)).toMatchObject([
    { status: 'rejected', rejectReason: 'The photo shows another place.' },
  ]);
});

test('with the socket down, an approval of a spot that its owner has edited is refused', async ({
  page,
  pilot,
  reviewer,
}) => {
  const spot = await createPendingSpot(pilot, getOutbackPoint(12));
  await page.routeWebSocket(/\/live$/, () => undefined);
  await openPendingSpot(page, reviewer, spot.name);
  await expect(page.getByText(spot.description)).toBeVisible();
  await editSpot(pilot, spot, 'A later text.');

  await pressButton(page, 'Approve');
  await pressButton(page, 'Show the latest version');

  await expect(page.getByText('A later text.')).toBeVisible();
  expect(await listOwnSpots(pilot)).toMatchObject([{ status: 'pending' }]);
});

async function sendReport(page: Page, author: Account, spot: Spot, text: string) {
  await signIn(page, author);
  await openApp(page, { path: `/spots/${spot.id}` });
  await pressButton(page, 'Report a problem');
  await page.getByRole('textbox', { name: 'What’s wrong?' }).fill(text);
  await pressButton(page, 'Send report');
  await pressButton(page, 'Back');
}

async function resolveReport(page: Page, reviewer: Account, text: string) {
  await openProfileRow(page, reviewer, 'Reports');
  await openCard(page, text);
  await pressButton(page, 'Mark as resolved');
}

test('a report of a spot reaches the reviewer', async ({ page, otherPage, pilot, reviewer }) => {
  const spot = await createApprovedSpot(pilot, getOutbackPoint(14));
  const text = createUniqueName('The gate is locked');
  await sendReport(otherPage, pilot, spot, text);

  await resolveReport(page, reviewer, text);

  await expect(page.getByRole('heading', { name: 'Reports' })).toBeVisible();
  await expect(page.getByText(text)).toHaveCount(0);
});

test('the author of a report sees it resolved', async ({ page, otherPage, pilot, reviewer }) => {
  const spot = await createApprovedSpot(pilot, getOutbackPoint(16));
  const text = createUniqueName('The track is closed');
  await sendReport(otherPage, pilot, spot, text);

  await resolveReport(page, reviewer, text);

  await openTab(otherPage, 'Profile');
  await pressButton(otherPage, /^My submissions/);
  await otherPage.getByRole('radio', { name: 'Reports' }).click();
  await expect(otherPage.getByText('Resolved', { exact: true })).toBeVisible();
});

test('a reviewer unpublishes a spot from its detail', async ({ page, pilot, reviewer }) => {
  const spot = await createApprovedSpot(pilot, getOutbackPoint(15));
  await signIn(page, reviewer);
  await openApp(page, { path: `/spots/${spot.id}` });

  await pressButton(page, 'Unpublish spot');
  await page.getByRole('textbox', { name: 'Reason' }).fill('The land is private now.');
  await pressButton(page, 'Unpublish');

  await expect(page.getByRole('button', { name: 'Check here' })).toBeVisible();
  expect(await listOwnSpots(pilot)).toMatchObject([{ status: 'rejected', rejectReason: 'The land is private now.' }]);
});

test('an unpublished spot leaves the open map of a guest', async ({ page, pilot, reviewer }) => {
  const point = getOutbackPoint(17);
  const { id, name, version } = await createApprovedSpot(pilot, point);
  await openApp(page, { position: point });
  await expect(getPin(page, name)).toBeVisible();

  await reviewer.api.post(`/review/spots/${id}/unpublish`, { version, reason: 'The land is private now.' });

  await expect(getPin(page, name)).toHaveCount(0);
});
