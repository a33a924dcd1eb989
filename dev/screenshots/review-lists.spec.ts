import { expect } from '@playwright/test';

import { pressButton } from '../e2e/support/buttons';
import { failRequests, holdRequests, rewriteResponse } from '../e2e/support/network';
import { test } from '../e2e/support/review-fixtures';
import { openProfileRow } from '../e2e/support/submission-actions';
import { captureScreen } from './capture';

const LISTS = [
  { name: 'queue', title: 'Review queue', path: '/review/spots' },
  { name: 'reports', title: 'Reports', path: '/review/reports' },
  { name: 'zones', title: 'Zones', path: '/review/zones' },
  { name: 'rules', title: 'Manage country rules', path: '/country-rules' },
];

for (const { name, title, path } of LISTS) {
  test(`${name} loading`, async ({ page, reviewer }) => {
    await holdRequests(page, path);
    await openProfileRow(page, reviewer, title);
    await captureScreen(page, `review-${name}-loading`);
  });

  test(`${name} error`, async ({ page, reviewer }) => {
    await failRequests(page, path);
    await openProfileRow(page, reviewer, title);
    await expect(page.getByRole('heading', { name: 'That didn’t load' })).toBeVisible();
    await captureScreen(page, `review-${name}-error`);
  });

  test(`${name} empty`, async ({ page, reviewer }) => {
    await rewriteResponse<object>(page, path, (body) => ({ ...body, items: [] }));
    await openProfileRow(page, reviewer, title);
    await captureScreen(page, `review-${name}-empty`);
  });
}

test('queue', async ({ page, reviewer }) => {
  await openProfileRow(page, reviewer, 'Review queue');
  await expect(page.getByTestId('spot-row').first()).toBeVisible();
  await captureScreen(page, 'review-queue');
});

test('queue offline', async ({ page, context, reviewer }) => {
  await openProfileRow(page, reviewer, 'Review queue');
  await expect(page.getByTestId('spot-row').first()).toBeVisible();
  await pressButton(page, 'Back');
  await context.setOffline(true);
  await pressButton(page, /^Review queue/);
  await captureScreen(page, 'review-queue-offline');
});

test('queue after the session has expired', async ({ page, reviewer }) => {
  await openProfileRow(page, reviewer, 'Review queue');
  await expect(page.getByTestId('spot-row').first()).toBeVisible();
  await reviewer.api.post('/auth/logout');
  await pressButton(page, /^Lac des Fées/);
  await expect(page.getByRole('button', { name: /^Sign in/ })).toBeVisible();
  await captureScreen(page, 'review-signed-out');
});

test('reports', async ({ page, reviewer }) => {
  await openProfileRow(page, reviewer, 'Reports');
  await captureScreen(page, 'review-reports');
  await pressButton(page, /Helicopters land here/);
  await captureScreen(page, 'review-report');
});

test('zones', async ({ page, reviewer, addZone }) => {
  await addZone({ name: 'Flugbeschränkungsgebiet Weltwirtschaftsforum Davos und Prättigau' });
  await addZone({ name: 'Air show' });
  await openProfileRow(page, reviewer, 'Zones');
  await captureScreen(page, 'review-zones');
});

test('rules', async ({ page, reviewer }) => {
  await openProfileRow(page, reviewer, 'Manage country rules');
  await captureScreen(page, 'review-rules');
});
