import { expect, type Page, test } from '@playwright/test';

import type { FavouriteList } from '@/services/api-schema.gen';

import { type Account, createAccount } from '../e2e/support/api';
import { LONG_SPOT_NAME } from '../e2e/support/discovery';
import { failRequests, holdRequests, rewriteResponse } from '../e2e/support/network';
import { listAlpineSpots, openSignedInTab } from '../e2e/support/wallet';
import { captureScreen } from './capture';

async function openFavourites(page: Page, account: Account) {
  await openSignedInTab(page, account, 'Profile');
  await page.getByRole('button', { name: /^Favourites/ }).click();
}

/** The second favourite has a long name, and the spot of the third is no longer published. */
async function openFullFavourites(page: Page) {
  const account = await createAccount();
  for (const { id } of (await listAlpineSpots(account)).slice(0, 4)) await account.api.put(`/favourites/${id}`);
  await rewriteResponse<FavouriteList>(page, '/favourites', (list) => {
    const [, second, third] = list.items;
    if (second?.spot) second.spot.name = LONG_SPOT_NAME;
    if (third) third.spot = null;
    return list;
  });
  await openFavourites(page, account);
  await expect(page.getByText('Spot not available')).toBeVisible();
}

test('favourites', async ({ page }) => {
  await openFullFavourites(page);
  await captureScreen(page, 'favourites');
});

test('favourites offline', async ({ page, context }) => {
  await openFullFavourites(page);
  await context.setOffline(true);
  await expect(page.getByText('Restrictions as of')).toBeVisible();
  await captureScreen(page, 'favourites-offline');
});

test('no favourites', async ({ page }) => {
  await openFavourites(page, await createAccount());
  await expect(page.getByText('No favourites yet.')).toBeVisible();
  await captureScreen(page, 'favourites-empty');
});

test('favourites while loading', async ({ page }) => {
  await holdRequests(page, '/favourites');
  await openFavourites(page, await createAccount());
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'favourites-loading');
});

test('favourites after a server failure', async ({ page }) => {
  await failRequests(page, '/favourites');
  await openFavourites(page, await createAccount());
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry', exact: true })).toHaveCount(1);
  await captureScreen(page, 'favourites-error');
});
