import { expect, test, type Page } from '@playwright/test';

import { PASSWORD } from '../e2e/support/api';
import { pressButton } from '../e2e/support/buttons';
import { holdRequests } from '../e2e/support/network';
import { submitSignInForm } from '../e2e/support/session';
import { openAppOnTab } from '../e2e/support/wallet';
import { captureScreen } from './capture';

async function openForm(page: Page, name: 'Sign in' | 'Create account') {
  await openAppOnTab(page, 'Profile');
  await pressButton(page, name);
}

test('sign-in', async ({ page }) => {
  await openForm(page, 'Sign in');
  await captureScreen(page, 'account-sign-in', { isInManual: true });
  await submitSignInForm(page, { email: 'nobody@example.com' });
  await expect(page.getByText('The email or password is wrong.')).toBeVisible();
  await captureScreen(page, 'account-sign-in-refused');
  await page.context().setOffline(true);
  await submitSignInForm(page, { email: 'nobody@example.com' });
  await expect(page.getByText('Hoverspot can’t be reached.')).toBeVisible();
  await captureScreen(page, 'account-sign-in-offline');
});

test('sign-in that is being sent', async ({ page }) => {
  await holdRequests(page, '/auth/login');
  await openForm(page, 'Sign in');
  await submitSignInForm(page, { email: 'pilot@example.com' });
  await captureScreen(page, 'account-sign-in-loading');
});

test('sign-up', async ({ page }) => {
  await openForm(page, 'Create account');
  await submitSignInForm(page, { email: 'pilot' }, 'short');
  await captureScreen(page, 'account-sign-up');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ridge runner');
  await submitSignInForm(page, { email: 'pilot@example.com' });
  await expect(page.getByText('There is already an account')).toBeVisible();
  await captureScreen(page, 'account-sign-up-email-taken');
});

test('password reset', async ({ page }) => {
  await openForm(page, 'Sign in');
  await page.getByRole('textbox', { name: 'Email' }).fill('nobody@example.com');
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'account-reset-request');
  await pressButton(page, 'Send code');
  await page.getByRole('textbox', { name: 'Code' }).fill('12345678');
  await page.getByLabel('New password').fill(PASSWORD);
  await pressButton(page, 'Set new password');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await captureScreen(page, 'account-reset-refused');
});
