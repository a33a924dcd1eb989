import { expect, test } from '@playwright/test';

import { createAccount, createPlusAccount } from './support/api';
import { openTab } from './support/app';
import {
  attachFile,
  createDocumentPhoto,
  createDrone,
  listDrones,
  openSignedInTab,
  restartOffline,
} from './support/wallet';

test('acceptance 8: a free user with 2 drones gets the Paywall on Add drone', async ({ page }) => {
  const account = await createAccount();
  await createDrone(account);
  await createDrone(account, { nickname: 'Five inch' });
  await openSignedInTab(page, account, 'Fleet');
  await expect(page.getByText('2 of 2 free drones used')).toBeVisible();

  await page.getByRole('button', { name: 'Add drone' }).click();

  await expect(page.getByRole('heading', { name: 'Hoverspot Plus' })).toBeVisible();
});

test('acceptance 9: a Plus user adds a third drone with the weight of its model', async ({ page }) => {
  const account = await createPlusAccount();
  await createDrone(account);
  await createDrone(account, { nickname: 'Five inch' });
  await openSignedInTab(page, account, 'Fleet');
  await expect(page.getByTestId('drone-card')).toHaveCount(2);

  await page.getByRole('button', { name: 'Add drone' }).click();
  await page.getByRole('searchbox', { name: 'Search maker or model' }).fill('evo ii pro');
  await page.getByRole('button', { name: /Autel EVO II Pro/ }).click();
  await expect(page.getByLabel('Weight in grams')).toHaveValue('1191');
  await page.getByLabel('Nickname').fill('Big one');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /Big one.*Autel EVO II Pro.*1,191 g/ })).toBeVisible();
  await expect.poll(() => listDrones(account)).toMatchObject([{}, {}, { modelId: 'autel-evo-ii-pro', weightG: 1191 }]);
});

test('acceptance 11: a nickname edited offline survives a restart and syncs on reconnection', async ({
  page,
  context,
}) => {
  const account = await createAccount();
  await createDrone(account);
  await openSignedInTab(page, account, 'Fleet');
  await page.getByTestId('drone-card').click();

  await context.setOffline(true);
  await page.getByLabel('Nickname').fill('Alpine Mini');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('drone-card')).toContainText(/Alpine Mini.*Waiting to sync/);
  await expect(page.getByText('Offline. 1 change will sync')).toBeVisible();
  await restartOffline(page);
  await openTab(page, 'Fleet');
  await expect(page.getByTestId('drone-card')).toContainText(/Alpine Mini.*Waiting to sync/);
  expect(await listDrones(account)).toMatchObject([{ nickname: 'Travel Mini' }]);

  await context.setOffline(false);
  await expect(page.getByText('Waiting to sync')).toBeHidden();
  expect(await listDrones(account)).toMatchObject([{ nickname: 'Alpine Mini' }]);
});

test('deleting a drone deletes its uploaded photo', async ({ page }) => {
  const account = await createAccount();
  await createDrone(account);
  await openSignedInTab(page, account, 'Fleet');
  await page.getByTestId('drone-card').click();
  await attachFile(page, 'Add a photo', await createDocumentPhoto(page));
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(() => listDrones(account)).toMatchObject([{ photoUrl: expect.any(String) }]);
  const photoUrl = (await listDrones(account))[0]?.photoUrl ?? '';
  const getPhotoStatus = async () => (await account.api.get(photoUrl, { validateStatus: null })).status;
  expect(await getPhotoStatus()).toBe(200);

  await page.getByTestId('drone-card').click();
  await page.getByRole('button', { name: 'Delete drone' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No drones yet.')).toBeVisible();
  await expect.poll(getPhotoStatus).toBe(404);
});
