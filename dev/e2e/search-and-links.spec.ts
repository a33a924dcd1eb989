import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { openApp, openTab } from './support/app';
import { findSpotId, getMarkers, getPin, INTERLAKEN, OPEN_SEA, typeSearch } from './support/discovery';

test('a spot that is found by name opens its card', async ({ page }) => {
  await openApp(page, { position: INTERLAKEN });

  await typeSearch(page, 'moleson');
  await page.getByRole('button', { name: /^Moléson Spot/ }).click();

  await expect(page.getByTestId('spot-row')).toContainText('Moléson');
});

test('a place that is chosen in the Spots tab moves the list and the map', async ({ page }) => {
  await openApp(page, { position: OPEN_SEA });
  await openTab(page, 'Spots');
  await expect(page.getByText('No spots in this area – zoom out or add one.')).toBeVisible();

  await typeSearch(page, 'Interlaken');
  await page.getByRole('button', { name: /^Interlaken Bern/ }).click();

  await expect(page.getByTestId('spot-row').first()).toContainText('Harder Kulm');
  await openTab(page, 'Map');
  await expect(getPin(page, 'Niederhorn')).toBeInViewport();
});

for (const text of [`46°41'24"N 7°43'12"E`, 'https://www.google.com/maps/@46.69,7.72,14z']) {
  test(`pasting ${text} opens the check of that point`, async ({ page }) => {
    await openApp(page);

    await typeSearch(page, text);
    await page.getByRole('button', { name: /^46.69000, 7.72000/ }).click();

    await expect(
      page.getByTestId('legality-sheet').getByRole('heading', { name: 'Allowed', exact: true }),
    ).toBeVisible();
  });
}

test('a spot link opens the detail, and Back leads to the map', async ({ page }) => {
  await openApp(page, { path: `/spots/${await findSpotId('Niesen')}` });
  await expect(page.getByRole('heading', { name: 'Niesen' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Check here' })).toBeVisible();
});

test('a check link opens the check of its point instead of the device position', async ({ page }) => {
  await openApp(page, { path: '/check?lat=47.4582&lng=8.5555', position: INTERLAKEN });

  await expect(page.getByTestId('legality-sheet').getByRole('heading', { name: 'Prohibited' })).toBeVisible();
  await expect(getMarkers(page, 'checked-point')).toBeInViewport();
});

test('a link to a removed spot says so', async ({ page }) => {
  await openApp(page, { path: `/spots/${randomUUID()}` });

  await expect(page.getByText('This spot is no longer available')).toBeVisible();
});

test('a link with invalid coordinates says so', async ({ page }) => {
  await openApp(page, { path: '/check?lat=95&lng=' });

  await expect(page.getByText('This link doesn’t work')).toBeVisible();
});

test('the coordinates of a spot are copied', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, { path: `/spots/${await findSpotId('Niesen')}` });

  await page.getByRole('button', { name: /^Copy coordinates/ }).click();

  await expect(page.getByText('Coordinates copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^46\.\d{5}, 7\.\d{5}$/);
});

test('a shared spot opens when its text is pasted into search', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, { path: `/spots/${await findSpotId('Niesen')}` });
  // Desktop Chromium has no share sheet, so the app copies the text.
  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByText('Link copied')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await typeSearch(page, (await page.evaluate(() => navigator.clipboard.readText())).replaceAll('\n', ' '));
  await page.getByRole('button', { name: 'Open the shared spot' }).click();

  await expect(page.getByRole('heading', { name: 'Niesen' })).toBeVisible();
});
