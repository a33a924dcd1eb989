import { expect, test } from '@playwright/test';

import { API_URL, createAccount, PASSWORD } from './support/api';
import { openTab } from './support/app';
import { getButton, pressButton, pressDialogButton } from './support/buttons';
import { waitForResetCode } from './support/mail';
import { submitSignInForm } from './support/session';
import { createDrone, listNicknames, openAppOnTab, openSignedInTab, renameDroneOffline } from './support/wallet';

const NEW_PASSWORD = 'a new password';

test('a guest who adds a drone signs in, and the action continues', async ({ page }) => {
  const { email } = await createAccount();
  await openAppOnTab(page, 'Fleet');
  await pressButton(page, 'Add drone');
  await submitSignInForm(page, { email: ` ${email.toUpperCase()} ` });
  await expect(page.getByRole('heading', { name: 'Choose a model' })).toBeVisible();
});

test('a mailed code sets a new password and signs in', async ({ page, request }) => {
  const { email } = await createAccount('Forgetful pilot');
  await openAppOnTab(page, 'Profile');
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Forgot password?');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send code');
  await page.getByRole('textbox', { name: 'Code' }).fill(await waitForResetCode(email));
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Set new password');

  await expect(page.getByText('Forgetful pilot')).toBeVisible();
  await expect(await request.post(`${API_URL}/auth/login`, { data: { email, password: NEW_PASSWORD } })).toBeOK();
});

test('a 401 returns to guest mode, and the queue syncs after a restart and a new sign-in', async ({ page }) => {
  const account = await createAccount();
  await createDrone(account);
  await openSignedInTab(page, account, 'Fleet');
  await renameDroneOffline(page, 'Renamed offline');

  // A password change on another device revokes every other session.
  const login = await account.api.post('/auth/login', { email: account.email, password: PASSWORD });
  account.api.defaults.headers.Authorization = `Bearer ${login.data.token}`;
  await account.api.post('/me/password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });
  await page.context().setOffline(false);
  await expect(page.getByText('No drones yet.')).toBeVisible();

  await openAppOnTab(page, 'Profile');
  await expect(page.getByRole('heading', { name: 'You’ve been signed out' })).toBeVisible();
  await pressButton(page, 'Sign in');
  await submitSignInForm(page, account, NEW_PASSWORD);
  await expect.poll(() => listNicknames(account)).toEqual(['Renamed offline']);
});

test('the next user of the phone sees nothing of the previous one', async ({ page }) => {
  const [firstAccount, secondAccount] = await Promise.all([createAccount(), createAccount('Second pilot')]);
  await createDrone(firstAccount);
  await openSignedInTab(page, firstAccount, 'Fleet');
  await expect(page.getByText('Travel Mini')).toBeVisible();
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await pressDialogButton(page, 'Sign out');
  await pressButton(page, 'Sign in');
  await submitSignInForm(page, secondAccount);

  await expect(page.getByText('Second pilot')).toBeVisible();
  await openTab(page, 'Fleet');
  await expect(page.getByText('No drones yet.')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(firstAccount.user.id);
});

test('another user who signs in over the form of an expired session gets none of its input', async ({ page }) => {
  const [firstAccount, secondAccount] = await Promise.all([createAccount(), createAccount('Second pilot')]);
  await createDrone(firstAccount);
  await openSignedInTab(page, firstAccount, 'Fleet');
  await page.getByText('Travel Mini').click();
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Private input');
  await firstAccount.api.post('/auth/logout');
  // A change of language refreshes the profile, which gets the 401.
  await page.evaluate(() => window.setPreviewLanguage('fr'));
  await expect(page.getByText('Votre session a expiré.')).toBeVisible();
  await page.evaluate(() => window.setPreviewLanguage('system'));
  await pressButton(page, 'Save');
  await submitSignInForm(page, secondAccount);

  await openTab(page, 'Profile');
  await expect(page.getByText('Second pilot')).toBeVisible();
  await expect(page.getByLabel('Nickname')).toHaveCount(0);
  expect(await listNicknames(secondAccount)).toEqual([]);
});

test('a sign-out with no signal revokes the token on reconnection', async ({ page, context }) => {
  const account = await createAccount();
  await openSignedInTab(page, account, 'Profile');
  await context.setOffline(true);
  await pressButton(page, 'Sign out');
  await pressDialogButton(page, 'Sign out');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  const getProfileStatus = async () => (await account.api.get('/me', { validateStatus: null })).status;
  expect(await getProfileStatus()).toBe(200);

  await context.setOffline(false);

  await expect.poll(getProfileStatus).toBe(401);
});
