import { expect, test } from '@playwright/test';

import { API_URL, createAccount } from './support/api';
import { openTab } from './support/app';
import { findSpotId, getMarkers, typeSearch } from './support/discovery';
import { expectVerdict, getSheet } from './support/legality';
import {
  finishDownload,
  openRegions,
  openRegionsAsPlusPilot,
  previewCountry,
  restartOffline,
  startDownload,
} from './support/regions';
import { signIn } from './support/session';

/** Far from Iceland, so that nothing there is cached from a visit. */
const HOME = { lat: -42.1, lng: 146.9 };
const KLEIFARVATN = { lat: 63.93, lng: -21.98 };

test('a free pilot gets the Paywall instead of a download', async ({ page }) => {
  await signIn(page, await createAccount());
  await openRegions(page);

  await page.getByRole('button', { name: 'Download with Plus' }).click();

  await expect(page.getByRole('button', { name: 'Get Plus' })).toBeVisible();
});

test('the visible map area downloads under the name of its town', async ({ page }) => {
  await openRegionsAsPlusPilot(page, { lat: 46.755, lng: 8.04 });
  await page.getByRole('button', { name: 'Add a region' }).click();
  await page.getByRole('button', { name: /Area shown on the map.*Brienz/ }).click();

  await finishDownload(page);

  await expect(page.getByText('Around Brienz').last()).toBeVisible();
});

test('an interrupted download resumes after a restart', async ({ page }) => {
  await openRegionsAsPlusPilot(page, HOME);
  await previewCountry(page, 'Switzerland');
  await page.route(`${API_URL}/regions/tile?west=9*`, (route) => route.abort());
  await startDownload(page);
  await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
  await page.unrouteAll();
  await openRegions(page);

  await page.getByRole('button', { name: 'Resume' }).click();

  await expect(page.getByRole('button', { name: 'Update' })).toBeVisible();
});

test.describe('with Iceland downloaded and no network after a restart', () => {
  test.beforeEach(async ({ page }) => {
    await openRegionsAsPlusPilot(page, HOME);
    await previewCountry(page, 'Iceland');
    await finishDownload(page);
  });

  test('the map shows pins', async ({ page }) => {
    await restartOffline(page, { position: KLEIFARVATN });

    await expect(getMarkers(page, 'pin-allowed').first()).toBeVisible();
  });

  test('the list shows spots', async ({ page }) => {
    await restartOffline(page, { position: KLEIFARVATN });

    await openTab(page, 'Spots');

    await expect(page.getByRole('button', { name: /Kleifarvatn.*Allowed/ }).last()).toBeVisible();
  });

  test('search finds a town', async ({ page }) => {
    await restartOffline(page, { position: KLEIFARVATN });

    await typeSearch(page, 'akureyri');

    await expect(page.getByRole('button', { name: /^Akureyri/ }).first()).toBeVisible();
  });

  test('the spot detail opens with its verdict', async ({ page }) => {
    await restartOffline(page, { path: `/spots/${await findSpotId('Kleifarvatn')}` });

    await expect(page.getByText(/Allowed up to 120\sm/)).toBeVisible();
  });

  test('the check lists the zone of an airport', async ({ page }) => {
    await restartOffline(page, { path: '/check?lat=63.985&lng=-22.6056' });

    await expectVerdict(page, 'Prohibited');
    await expect(
      getSheet(page)
        .getByText(/Keflav/)
        .first(),
    ).toBeVisible();
  });

  test('the check is Allowed in open country, with the date of its data', async ({ page }) => {
    await restartOffline(page, { path: `/check?lat=${KLEIFARVATN.lat}&lng=${KLEIFARVATN.lng}` });

    await expectVerdict(page, 'Allowed');
    await expect(getSheet(page).getByText(/Offline – data from/)).toBeVisible();
  });

  test('the check is Unknown outside the region', async ({ page }) => {
    await restartOffline(page, { path: '/check?lat=61.9&lng=11.2' });

    await expectVerdict(page, 'Unknown');
  });
});
