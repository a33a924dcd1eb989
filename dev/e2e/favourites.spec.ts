import { expect, type Page, test } from '@playwright/test';

import type { FavouriteList, User } from '@/services/api-schema.gen';

import { createAccount, createPlusAccount, type Account } from './support/api';
import { openApp } from './support/app';
import { signIn, submitSignInForm } from './support/session';
import { listAlpineSpots, openSignedInTab } from './support/wallet';

async function listFavouriteIds({ api }: Account): Promise<string[]> {
  return (await api.get<FavouriteList>('/favourites')).data.items.map((favourite) => favourite.spotId);
}

async function openListWithFavourite(page: Page) {
  const account = await createAccount();
  const [spot] = await listAlpineSpots(account);
  await account.api.put(`/favourites/${spot.id}`);
  await openSignedInTab(page, account, 'Profile');
  await page.getByRole('button', { name: /^Favourites/ }).click();
  return { account, spot };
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

test('a favourite is listed in Profile', async ({ page }) => {
  const { spot } = await openListWithFavourite(page);

  await expect(page.getByTestId('spot-row')).toContainText(spot.name);
});

test('a favourite is removed in its list', async ({ page }) => {
  const { account } = await openListWithFavourite(page);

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

test('a Plus user saves a sixth favourite', async ({ page }) => {
  const account = await createPlusAccount();
  const [spot, ...otherSpots] = await listAlpineSpots(account);
  for (const { id } of otherSpots.slice(0, 5)) await account.api.put(`/favourites/${id}`);
  await signIn(page, { ...account, user: (await account.api.get<User>('/me')).data });
  await openApp(page, { path: `/spots/${spot.id}` });

  await page.getByRole('button', { name: 'Save to favourites' }).click();

  await expect.poll(() => listFavouriteIds(account)).toHaveLength(6);
});
