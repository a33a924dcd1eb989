import { expect, test, type Page } from '@playwright/test';

import { createAccount } from '../e2e/support/api';
import { getButton, pressButton } from '../e2e/support/buttons';
import { failRequests, holdRequests } from '../e2e/support/network';
import { createDrone, openAppOnTab, openSignedInTab } from '../e2e/support/wallet';
import { captureScreen } from './capture';
import { createPilotWithRecords, LONGEST_IDENTIFIER, waitForToastToClose } from './wallet-fixtures';

async function openModelList(page: Page) {
  await openSignedInTab(page, await createAccount(), 'Fleet');
  await pressButton(page, 'Add drone');
}

test('guest', async ({ page }) => {
  await openAppOnTab(page, 'Fleet');
  await captureScreen(page, 'fleet-empty');
});

test('list and form', async ({ page }) => {
  await openSignedInTab(page, await createPilotWithRecords(), 'Fleet');
  await expect(page.getByText('DJI Mini 4 Pro')).toBeVisible();
  await captureScreen(page, 'fleet', { isInManual: true });
  await pressButton(page, /Five inch/);
  await captureScreen(page, 'fleet-edit');
  await pressButton(page, 'Delete drone');
  await captureScreen(page, 'fleet-deletion');
});

test('list that is loading', async ({ page }) => {
  await holdRequests(page, '/drones');
  await openSignedInTab(page, await createAccount(), 'Fleet');
  await captureScreen(page, 'fleet-loading');
});

test('list that failed to load', async ({ page }) => {
  await failRequests(page, '/drones');
  await openSignedInTab(page, await createAccount(), 'Fleet');
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await waitForToastToClose(page);
  await captureScreen(page, 'fleet-error');
});

test('longest text', async ({ page }) => {
  const account = await createAccount();
  const nickname = 'Long-range survey octocopter, prototype';
  await createDrone(account, { nickname, weightG: 25_000, registrationNo: LONGEST_IDENTIFIER });
  await openSignedInTab(page, account, 'Fleet');
  await expect(page.getByTestId('drone-card')).toBeVisible();
  await captureScreen(page, 'fleet-long');
});

test('new drone', async ({ page }) => {
  await openModelList(page);
  await expect(page.getByText('Autel EVO II Pro')).toBeVisible();
  await captureScreen(page, 'fleet-models');
  await page.getByRole('searchbox').fill('zeppelin');
  await captureScreen(page, 'fleet-models-no-match');
  await page.getByRole('searchbox').fill('iflight');
  await getButton(page, /without battery/)
    .first()
    .click();
  await pressButton(page, 'Save');
  await captureScreen(page, 'fleet-form');
});

test('models that are loading', async ({ page }) => {
  await holdRequests(page, '/drone-models');
  await openModelList(page);
  await captureScreen(page, 'fleet-models-loading');
});

test('models that failed to load', async ({ page }) => {
  await failRequests(page, '/drone-models');
  await openModelList(page);
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen(page, 'fleet-models-error');
});
