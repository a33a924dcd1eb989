import { expect, type Page } from '@playwright/test';

import type { Spot } from '@/services/api-schema.gen';

import { type Account } from '../e2e/support/api';
import { openApp } from '../e2e/support/app';
import { getButton, pressButton } from '../e2e/support/buttons';
import { failRequests, holdRequests } from '../e2e/support/network';
import { test } from '../e2e/support/review-fixtures';
import { signIn } from '../e2e/support/session';
import { openPendingSpot } from '../e2e/support/submission-actions';
import { createApprovedSpot, createPendingSpot, editSpot, getOutbackPoint } from '../e2e/support/submissions';
import { captureScreen } from './capture';

const REASON = 'The pin is on private farmland next to houses. Please move it to a place that pilots may enter.';

async function openUnpublishForm(page: Page, reviewer: Account, spot: Spot) {
  await signIn(page, reviewer);
  await openApp(page, { path: `/spots/${spot.id}` });
  await pressButton(page, 'Unpublish spot');
}

test('pending spot', async ({ page, reviewer }) => {
  await openPendingSpot(page, reviewer, 'Lac des Fées');
  await expect(page.getByRole('button', { name: /^Photo 1/ }).locator('img')).toBeVisible();
  await captureScreen(page, 'review-spot', { isInManual: true });
});

test('long text beside a duplicate, with a reason', async ({ page, pilot, reviewer }) => {
  const point = getOutbackPoint(29);
  const name = 'Aussichtsplattform Oberaargletscherzunge am Grimselstausee';
  await createApprovedSpot(pilot, { ...point, lat: point.lat + 0.0003 }, { name: 'Old Quarry' });
  await createPendingSpot(pilot, point, { name, description: 'Park at the dam and walk up. '.repeat(8) });
  await openPendingSpot(page, reviewer, name);
  await captureScreen(page, 'review-spot-long-text');
  await page.getByRole('textbox', { name: 'Reason' }).fill(REASON);
  await page
    .getByRole('button', { name: /^Old Quarry/ })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-spot-reject');
});

test('loading', async ({ page, pilot, reviewer }) => {
  const spot = await createPendingSpot(pilot, getOutbackPoint(30));
  await holdRequests(page, `/review/spots/${spot.id}`);
  await openPendingSpot(page, reviewer, spot.name);
  await captureScreen(page, 'review-spot-loading');
});

test('error', async ({ page, pilot, reviewer }) => {
  const spot = await createPendingSpot(pilot, getOutbackPoint(31));
  await failRequests(page, `/review/spots/${spot.id}`);
  await openPendingSpot(page, reviewer, spot.name);
  await captureScreen(page, 'review-spot-error');
});

test('decision offline', async ({ page, context, reviewer }) => {
  await openPendingSpot(page, reviewer, 'Lac des Fées');
  await expect(page.getByText(/^Allowed up to/)).toBeVisible();
  await context.setOffline(true);
  await pressButton(page, 'Approve');
  await captureScreen(page, 'review-spot-offline');
});

test('edited, then deleted by its owner', async ({ page, pilot, reviewer }) => {
  const spot = await createPendingSpot(pilot, getOutbackPoint(32));
  await openPendingSpot(page, reviewer, spot.name);
  await expect(page.getByText(spot.description)).toBeVisible();
  await editSpot(pilot, spot, 'A later text.');
  await expect(getButton(page, 'Show the latest version')).toBeVisible();
  await captureScreen(page, 'review-spot-conflict');
  await pilot.api.delete(`/spots/${spot.id}`);
  await expect(getButton(page, 'Back to the queue')).toBeVisible();
  await captureScreen(page, 'review-spot-gone');
});

test('unpublish', async ({ page, pilot, reviewer }) => {
  const spot = await createApprovedSpot(pilot, getOutbackPoint(33));
  await openUnpublishForm(page, reviewer, spot);
  await page.getByRole('textbox', { name: 'Reason' }).fill(REASON);
  await captureScreen(page, 'review-unpublish');
  await editSpot(pilot, spot, 'A later text.');
  await pressButton(page, 'Unpublish');
  await expect(getButton(page, 'Show the latest version')).toBeVisible();
  await captureScreen(page, 'review-unpublish-conflict');
});
