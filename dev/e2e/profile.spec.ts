import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import type { User } from '@/services/api-schema.gen';

import { createAccount, PASSWORD } from './support/api';
import { openTab } from './support/app';
import { getButton, pressButton } from './support/buttons';
import { submitSignInForm } from './support/session';
import { createDrone, createLicence, listAlpineSpots, openSignedInTab } from './support/wallet';

test('acceptance 12: a new account on the email of a deleted one has no drones, licences or favourites', async ({
  page,
}) => {
  const account = await createAccount();
  const [spot] = await listAlpineSpots(account);
  await createDrone(account);
  await createLicence(account);
  await account.api.put(`/favourites/${spot.id}`);
  await openSignedInTab(page, account, 'Fleet');
  await expect(page.getByText('Travel Mini')).toBeVisible();

  await openTab(page, 'Profile');
  await pressButton(page, 'Delete account');
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Create account');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Returning pilot');
  await submitSignInForm(page, account);

  await expect(page.getByText('Returning pilot')).toBeVisible();
  await openTab(page, 'Fleet');
  await expect(page.getByText('No drones yet.')).toBeVisible();
  await openTab(page, 'Licences');
  await expect(page.getByText('No licences yet.')).toBeVisible();
  await openTab(page, 'Profile');
  await pressButton(page, 'Favourites');
  await expect(page.getByText('No favourites yet.')).toBeVisible();
});

test('a new display name is saved on the server', async ({ page }) => {
  const account = await createAccount();
  await openSignedInTab(page, account, 'Profile');
  await pressButton(page, 'Display name');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ridge runner');
  await pressButton(page, 'Save');

  await expect(getButton(page, /Ridge runner/)).toBeVisible();
  expect((await account.api.get<User>('/me')).data.displayName).toBe('Ridge runner');
});

test('the export contains the records of the user', async ({ page }) => {
  const account = await createAccount();
  await createDrone(account);
  await openSignedInTab(page, account, 'Profile');
  const download = page.waitForEvent('download');
  await pressButton(page, /Export my data/);

  const accountExport = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(accountExport).toMatchObject({ user: { email: account.email }, drones: [{ nickname: 'Travel Mini' }] });
});
