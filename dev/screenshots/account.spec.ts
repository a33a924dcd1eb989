import { randomUUID } from 'node:crypto';

import { expect, test, type Page } from '@playwright/test';

import { createAccount, getDemoAccount, type Account } from '../e2e/support/api';
import { openApp, openTab } from '../e2e/support/app';
import { signIn, submitSignInForm } from '../e2e/support/session';
import { captureScreen } from './capture';

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();

async function openProfile(page: Page, account?: Account) {
  if (account) await signIn(page, account);
  await openApp(page);
  await openTab(page, 'Profile');
}

test('guest and sign-in', async ({ page }) => {
  await openProfile(page);
  await captureScreen(page, 'account-guest');
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'account-sign-in', { isInManual: true });
  await submitSignInForm(page, { email: 'nobody@example.com' });
  await expect(page.getByText('The email or password is wrong.')).toBeVisible();
  await captureScreen(page, 'account-sign-in-refused');
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await captureScreen(page, 'account-reset');
});

test('sign-up with invalid input', async ({ page }) => {
  await openProfile(page);
  await pressButton(page, 'Create account');
  await submitSignInForm(page, { email: 'pilot' }, 'short');
  await captureScreen(page, 'account-sign-up');
});

test('free pilot and Paywall', async ({ page }) => {
  await openProfile(page, await getDemoAccount('pilot'));
  await captureScreen(page, 'account-free');
  await pressButton(page, 'Upgrade');
  await expect(page.getByText('€3.99')).toBeVisible();
  await captureScreen(page, 'account-paywall', { isInManual: true });
});

test('Plus pilot and settings', async ({ page }) => {
  await openProfile(page, await getDemoAccount('plus'));
  await captureScreen(page, 'account-plus', { isInManual: true });
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-rows');
  for (const [row, name] of [
    [/^Subscription/, 'subscription'],
    [/^Theme/, 'theme'],
    [/^About/, 'about'],
    [/^Change password/, 'password'],
    [/^Delete account/, 'deletion'],
  ] as const) {
    await pressButton(page, row);
    await captureScreen(page, `account-${name}`);
    await pressButton(page, /^(Back|Close)$/);
  }
});

test('reviewer', async ({ page }) => {
  await openProfile(page, await getDemoAccount('reviewer'));
  await captureScreen(page, 'account-reviewer');
});

test('long name, offline, and an expired session', async ({ page }) => {
  const account = await createAccount('A display name that fills all 40 letters');
  await openProfile(page, account);
  await page.context().setOffline(true);
  await expect(page.getByText('Showing what is saved on this phone.')).toBeVisible();
  await captureScreen(page, 'account-offline');
  await account.api.post('/auth/logout');
  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: 'You’ve been signed out' })).toBeVisible();
  await captureScreen(page, 'account-expired');
});

test('unsynced and superseded edit', async ({ page }) => {
  const account = await createAccount();
  const dronePath = `/drones/${randomUUID()}`;
  const putDrone = (nickname: string) =>
    account.api.put(dronePath, { nickname, weightG: 249, updatedAt: new Date().toISOString() });
  await putDrone('Travel Mini');
  await openProfile(page, account);
  await openTab(page, 'Fleet');
  await page.getByText('Travel Mini').click();
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Renamed offline');
  await pressButton(page, 'Save');
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'account-sign-out-warning');
  await pressButton(page, 'Cancel');
  await openTab(page, 'Fleet');
  await putDrone('Renamed elsewhere');
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: 'Use mine' })).toBeVisible();
  await captureScreen(page, 'account-superseded');
});
