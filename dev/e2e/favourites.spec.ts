import { expect, test } from '@playwright/test';

import type { FavouriteList } from '@/services/api-schema.gen';

import { createAccount, type Account } from './support/api';
import { openApp } from './support/app';
import { signIn, submitSignInForm } from './support/session';
import { listAlpineSpots, openSignedInTab } from './support/wallet';

async function listFavouriteIds({ api }: Account): Promise<string[]> {
  return (await api.get<FavouriteList>('/favourites')).data.items.map((favourite) => favourite.spotId);
}

test('a guest saves a favourite from the spot detail by signing in', async ({ page }) => {
  const account = await createAccount();
  const [spot] = await listAlpineSpots(account);
  await openApp(page, { path: `/spots/${spot.id}` });

  await page.getByRole('button', { name: 'Save to favourites' }).click();
  await submitSignInForm(page, account);

  await expect(page.getByRole('button', { name: 'Remove from favourites' })).toBeVisible();
  await expect.poll(() => listFavouriteIds(account)).toEqual([spot.id]);
});

test('a favourite is listed in Profile and removed there', async ({ page }) => {
  const account = await createAccount();
  const [spot] = await listAlpineSpots(account);
  await account.api.put(`/favourites/${spot.id}`);
  await openSignedInTab(page, account, 'Profile');
  await page.getByRole('button', { name: /^Favourites/ }).click();
  await expect(page.getByTestId('spot-row')).toContainText(spot.name);

  await page.getByRole('button', { name: 'Remove from favourites' }).click();

  await expect(page.getByText('No favourites yet.')).toBeVisible();
  await expect.poll(() => listFavouriteIds(account)).toEqual([]);
});

test('the sixth favourite of a free user opens the Paywall', async ({ page }) => {
  const account = await createAccount();
  const [spot, ...otherSpots] = await listAlpineSpots(account);
  for (const { id } of otherSpots.slice(0, 5)) await account.api.put(`/favourites/${id}`);
  await signIn(page, account);
  await openApp(page, { path: `/spots/${spot.id}` });

  await page.getByRole('button', { name: 'Save to favourites' }).click();

  await expect(page.getByRole('heading', { name: 'Hoverspot Plus' })).toBeVisible();
  expect(await listFavouriteIds(account)).toHaveLength(5);
});
