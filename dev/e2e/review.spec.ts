import { expect, type Page } from '@playwright/test';

import type { ZonePage } from '@/services/api-schema.gen';

import type { Account } from './support/api';
import { openApp, openTab } from './support/app';
import { getPin } from './support/discovery';
import { test } from './support/review-fixtures';
import { signIn } from './support/session';
import {
  createApprovedSpot,
  createPendingSpot,
  createUniqueName,
  getOutbackPoint,
  listOwnSpots,
  openProfileRow,
  pressButton,
  tapPickerMap,
  typeCoordinates,
} from './support/submissions';

/** Scrolls to the end of a virtualized list until the card with `text` is rendered, and opens it. */
async function openCard(page: Page, text: string) {
  const card = page.getByRole('button').filter({ hasText: text });
  await expect(async () => {
    await page.mouse.move(195, 400);
    await page.mouse.wheel(0, 400);
    await expect(card).toBeVisible({ timeout: 1_000 });
  }).toPass();
  await card.click();
}

async function openPendingSpot(page: Page, reviewer: Account, name: string) {
  await openProfileRow(page, reviewer, 'Review queue');
  await openCard(page, name);
}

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
  const { name, lat, lng, styles, photoIds, version: baseVersion } = spot;
  const edit = { name, lat, lng, styles, photoIds, baseVersion, description: 'A later text.' };
  await pilot.api.put(`/spots/${spot.id}`, { ...edit, updatedAt: new Date().toISOString() });

  await pressButton(page, 'Approve');
  await pressButton(page, 'Show the latest version');

  await expect(page.getByText('A later text.')).toBeVisible();
  expect(await listOwnSpots(pilot)).toMatchObject([{ status: 'pending' }]);
});

test('a zone drawn over a green spot turns its pin red on another open map', async ({
  page,
  otherPage,
  pilot,
  reviewer,
}) => {
  const point = getOutbackPoint(13);
  const spot = await createApprovedSpot(pilot, point);
  const zoneName = createUniqueName('Test range');
  await openApp(otherPage, { position: point });
  await expect(getPin(otherPage, spot.name)).toHaveAttribute('data-image', 'pin-allowed');
  await openProfileRow(page, reviewer, 'Zones');

  await pressButton(page, 'Draw a zone');
  await typeCoordinates(page, point);
  await tapPickerMap(page, [
    [-90, 70],
    [90, 70],
    [0, -90],
  ]);
  await pressButton(page, 'Next');
  await page.getByRole('textbox', { name: 'Name' }).fill(zoneName);
  await page.getByRole('radio', { name: 'Prohibited' }).click();
  await page.getByRole('textbox', { name: 'Authority' }).fill('Range control');
  await pressButton(page, 'Save zone');

  await expect(getPin(otherPage, spot.name)).toHaveAttribute('data-image', 'pin-prohibited');
  await pressButton(otherPage, 'Check here');
  await expect(otherPage.getByTestId('legality-sheet').getByText(zoneName)).toBeVisible();
  const zone = (await reviewer.api.get<ZonePage>('/review/zones')).data.items.find(({ name }) => name === zoneName);
  await reviewer.api.delete(`/review/zones/${zone?.id}`, { params: { version: zone?.version } });
});

test('a report reaches the reviewer, and its author sees it resolved', async ({ page, otherPage, pilot, reviewer }) => {
  const spot = await createApprovedSpot(pilot, getOutbackPoint(14));
  const text = createUniqueName('The gate is locked');
  await signIn(otherPage, pilot);
  await openApp(otherPage, { path: `/spots/${spot.id}` });
  await pressButton(otherPage, 'Report a problem');
  await otherPage.getByRole('textbox', { name: 'What’s wrong?' }).fill(text);
  await pressButton(otherPage, 'Send report');
  await pressButton(otherPage, 'Back');

  await openProfileRow(page, reviewer, 'Reports');
  await openCard(page, text);
  await pressButton(page, 'Mark as resolved');

  await expect(page.getByRole('heading', { name: 'Reports' })).toBeVisible();
  await expect(page.getByText(text)).toHaveCount(0);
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
