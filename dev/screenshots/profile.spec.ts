import { expect, test } from '@playwright/test';

import { createAccount, createPlusAccount, getDemoAccount, PASSWORD } from '../e2e/support/api';
import { openTab } from '../e2e/support/app';
import { getButton, pressButton } from '../e2e/support/buttons';
import { failRequests, holdRequests } from '../e2e/support/network';
import { openAppOnTab, openSignedInTab } from '../e2e/support/wallet';
import { captureScreen } from './capture';
import { waitForToastToClose } from './wallet-fixtures';

test('guest and settings', async ({ page }) => {
  await openAppOnTab(page, 'Profile');
  await captureScreen(page, 'account-guest');
  for (const title of ['Language', 'Units', 'Theme', 'About']) {
    await pressButton(page, new RegExp(`^${title}`));
    await captureScreen(page, `account-${title.toLowerCase()}`);
    await pressButton(page, 'Back');
  }
});

test('free pilot', async ({ page }) => {
  await openSignedInTab(page, await getDemoAccount('pilot'), 'Profile');
  await expect(getButton(page, /^Favourites \d/)).toBeVisible();
  await captureScreen(page, 'account-free');
});

test('Plus pilot', async ({ page }) => {
  await openSignedInTab(page, await getDemoAccount('plus'), 'Profile');
  await expect(getButton(page, /^Favourites \d/)).toBeVisible();
  await captureScreen(page, 'account-plus', { isInManual: true });
  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-rows');
});

test('reviewer', async ({ page }) => {
  await openSignedInTab(page, await getDemoAccount('reviewer'), 'Profile');
  await captureScreen(page, 'account-reviewer');
});

test('longest name, offline', async ({ page }) => {
  await openSignedInTab(page, await createAccount('A display name that fills all 40 letters'), 'Profile');
  await page.context().setOffline(true);
  await expect(page.getByText('Showing what is saved on this phone.')).toBeVisible();
  await captureScreen(page, 'account-offline');
});

test('expired session', async ({ page }) => {
  const account = await createAccount();
  await account.api.post('/auth/logout');
  await openSignedInTab(page, account, 'Profile');
  await expect(page.getByRole('heading', { name: 'You’ve been signed out' })).toBeVisible();
  await waitForToastToClose(page);
  await captureScreen(page, 'account-expired');
  await openTab(page, 'Licences');
  await captureScreen(page, 'licences-expired-session');
});

test('display name', async ({ page }) => {
  await openSignedInTab(page, await createAccount(), 'Profile');
  await pressButton(page, 'Display name');
  await captureScreen(page, 'account-display-name');
  await failRequests(page, '/me');
  await pressButton(page, 'Save');
  await expect(page.getByText('Something went wrong on our side.')).toBeVisible();
  await captureScreen(page, 'account-display-name-error');
});

test('password change', async ({ page }) => {
  await openSignedInTab(page, await createAccount(), 'Profile');
  await pressButton(page, 'Change password');
  await page.getByLabel('Current password').fill('wrong password');
  await page.getByLabel('New password').fill(PASSWORD);
  await pressButton(page, 'Save');
  await expect(page.getByText('That isn’t your password.')).toBeVisible();
  await captureScreen(page, 'account-password-refused');
});

test('export', async ({ page }) => {
  await holdRequests(page, '/me/export');
  await openSignedInTab(page, await createAccount(), 'Profile');
  await pressButton(page, /^Export my data/);
  await captureScreen(page, 'account-export-loading');
});

test('account deletion', async ({ page }) => {
  await openSignedInTab(page, await createPlusAccount(), 'Profile');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'account-deletion');
});
