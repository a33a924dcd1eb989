import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';

import type { DroneList, SpotList, User } from '@/services/api-schema.gen';

import { API_URL, createAccount, PASSWORD, type Account } from './support/api';
import { openApp, openTab } from './support/app';
import { waitForResetCode } from './support/mail';
import { signIn, submitSignInForm } from './support/session';

const NEW_PASSWORD = 'a new password';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const getDialogButton = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

async function createDrone({ api }: Account, nickname: string, id = randomUUID()) {
  await api.put(`/drones/${id}`, { nickname, weightG: 249, updatedAt: new Date().toISOString() });
  return id;
}

async function listNicknames({ api }: Account) {
  return (await api.get<DroneList>('/drones')).data.items.map((drone) => drone.nickname);
}

async function openSignedIn(page: Page, account: Account, tab: 'Fleet' | 'Profile') {
  await signIn(page, account);
  await openApp(page);
  await openTab(page, tab);
}

async function renameDroneOffline(page: Page, nickname: string, newNickname: string) {
  await page.getByText(nickname).click();
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Nickname' }).fill(newNickname);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
}

test('acceptance 12: a new account on the email of a deleted one has no drones, licences or favourites', async ({
  page,
}) => {
  const account = await createAccount();
  const [spot] = (await account.api.get<SpotList>('/spots?bbox=-25,63,-13,67')).data.items;
  const licence = { type: 'competency', authority: 'FOCA', number: 'CHE-RP-1', issuedOn: '2025-01-01' };
  await createDrone(account, 'Travel Mini');
  await account.api.put(`/licences/${randomUUID()}`, { ...licence, updatedAt: new Date().toISOString() });
  await account.api.put(`/favourites/${spot?.id}`);
  await openSignedIn(page, account, 'Fleet');
  await expect(page.getByText('Travel Mini')).toBeVisible();

  await openTab(page, 'Profile');
  await getButton(page, 'Delete account').click();
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Create account').click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Returning pilot');
  await submitSignInForm(page, account);

  await expect(page.getByText('Returning pilot')).toBeVisible();
  await openTab(page, 'Fleet');
  await expect(page.getByText('No drones yet.')).toBeVisible();
  await openTab(page, 'Licences');
  await expect(page.getByText('No licences yet.')).toBeVisible();
  await openTab(page, 'Profile');
  await getButton(page, 'Favourites').click();
  await expect(page.getByText('No favourites yet.')).toBeVisible();
});

test('a guest who adds a drone signs in, and the action continues', async ({ page }) => {
  const { email } = await createAccount();
  await openApp(page);
  await openTab(page, 'Fleet');
  await getButton(page, 'Add drone').click();
  await submitSignInForm(page, { email: ` ${email.toUpperCase()} ` });
  await expect(page.getByRole('heading', { name: 'Choose a model' })).toBeVisible();
});

test('a mailed code sets a new password and signs in', async ({ page, request }) => {
  const { email } = await createAccount('Forgetful pilot');
  await openApp(page);
  await openTab(page, 'Profile');
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Forgot password?').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Send code').click();
  await page.getByRole('textbox', { name: 'Code' }).fill(await waitForResetCode(email));
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await getButton(page, 'Set new password').click();

  await expect(page.getByText('Forgetful pilot')).toBeVisible();
  await expect(await request.post(`${API_URL}/auth/login`, { data: { email, password: NEW_PASSWORD } })).toBeOK();
});

test('a 401 returns to guest mode, and the queue syncs after a restart and a new sign-in', async ({ page }) => {
  const account = await createAccount();
  await createDrone(account, 'Travel Mini');
  await openSignedIn(page, account, 'Fleet');
  await renameDroneOffline(page, 'Travel Mini', 'Renamed offline');

  // A password change on another device revokes every other session.
  const login = await account.api.post('/auth/login', { email: account.email, password: PASSWORD });
  account.api.defaults.headers.Authorization = `Bearer ${login.data.token}`;
  await account.api.post('/me/password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });
  await page.context().setOffline(false);
  await expect(page.getByText('No drones yet.')).toBeVisible();

  await openApp(page);
  await openTab(page, 'Profile');
  await expect(page.getByRole('heading', { name: 'You’ve been signed out' })).toBeVisible();
  await getButton(page, 'Sign in').click();
  await submitSignInForm(page, account, NEW_PASSWORD);
  await expect.poll(() => listNicknames(account)).toEqual(['Renamed offline']);
});

test('an offline edit that a later one superseded can still be applied', async ({ page }) => {
  const account = await createAccount();
  const droneId = await createDrone(account, 'Travel Mini');
  await openSignedIn(page, account, 'Fleet');
  await renameDroneOffline(page, 'Travel Mini', 'Renamed offline');
  await createDrone(account, 'Renamed elsewhere', droneId);
  await page.context().setOffline(false);

  await expect(page.getByText('Renamed elsewhere')).toBeVisible();
  await getButton(page, 'Use mine').click();
  await expect.poll(() => listNicknames(account)).toEqual(['Renamed offline']);
});

test('an offline edit of a drone that was deleted elsewhere is saved as new', async ({ page }) => {
  const account = await createAccount();
  const droneId = await createDrone(account, 'Travel Mini');
  await openSignedIn(page, account, 'Fleet');
  await renameDroneOffline(page, 'Travel Mini', 'Renamed offline');
  await account.api.delete(`/drones/${droneId}`);
  await page.context().setOffline(false);

  await getButton(page, 'Save as new').click();
  await expect.poll(() => listNicknames(account)).toEqual(['Renamed offline']);
});

test('the next user of the phone sees nothing of the previous one', async ({ page }) => {
  const [firstAccount, secondAccount] = await Promise.all([createAccount(), createAccount('Second pilot')]);
  await createDrone(firstAccount, 'Travel Mini');
  await openSignedIn(page, firstAccount, 'Fleet');
  await expect(page.getByText('Travel Mini')).toBeVisible();
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await getDialogButton(page, 'Sign out').click();
  await getButton(page, 'Sign in').click();
  await submitSignInForm(page, secondAccount);

  await expect(page.getByText('Second pilot')).toBeVisible();
  await openTab(page, 'Fleet');
  await expect(page.getByText('No drones yet.')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(firstAccount.user.id);
});

test('another user who signs in over the form of an expired session gets none of its input', async ({ page }) => {
  const [firstAccount, secondAccount] = await Promise.all([createAccount(), createAccount('Second pilot')]);
  await createDrone(firstAccount, 'Travel Mini');
  await openSignedIn(page, firstAccount, 'Fleet');
  await page.getByText('Travel Mini').click();
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Private input');
  await firstAccount.api.post('/auth/logout');
  // A change of language refreshes the profile, which gets the 401.
  await page.evaluate(() => window.setPreviewLanguage('fr'));
  await expect(page.getByText('Votre session a expiré.')).toBeVisible();
  await page.evaluate(() => window.setPreviewLanguage('system'));
  await getButton(page, 'Save').click();
  await submitSignInForm(page, secondAccount);

  await openTab(page, 'Profile');
  await expect(page.getByText('Second pilot')).toBeVisible();
  await expect(page.getByLabel('Nickname')).toHaveCount(0);
  expect(await listNicknames(secondAccount)).toEqual([]);
});

test('a purchase at the free limit grants Plus, and the action continues', async ({ page }) => {
  const account = await createAccount();
  await Promise.all([createDrone(account, 'First'), createDrone(account, 'Second')]);
  await openSignedIn(page, account, 'Fleet');
  await expect(page.getByText('2 of 2 free drones used')).toBeVisible();
  await getButton(page, 'Add drone').click();
  await getButton(page, 'Get Plus').click();
  await getDialogButton(page, 'Pay').click();

  await expect(page.getByRole('heading', { name: 'Choose a model' })).toBeVisible();
  expect((await account.api.get<User>('/me')).data.plus).toBe(true);
});

test('a declined payment is shown and grants nothing', async ({ page }) => {
  const account = await createAccount();
  await openSignedIn(page, account, 'Profile');
  await getButton(page, 'Upgrade').click();
  await getButton(page, 'Get Plus').click();
  await getDialogButton(page, 'Decline the payment').click();

  await expect(page.getByText('The store couldn’t complete that.')).toBeVisible();
  expect((await account.api.get<User>('/me')).data.plus).toBe(false);
});

test('a new display name is saved on the server', async ({ page }) => {
  const account = await createAccount();
  await openSignedIn(page, account, 'Profile');
  await getButton(page, 'Display name').click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ridge runner');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /Ridge runner/)).toBeVisible();
  expect((await account.api.get<User>('/me')).data.displayName).toBe('Ridge runner');
});

test('the export contains the records of the user', async ({ page }) => {
  const account = await createAccount();
  await createDrone(account, 'Travel Mini');
  await openSignedIn(page, account, 'Profile');
  const download = page.waitForEvent('download');
  await getButton(page, /Export my data/).click();

  const accountExport = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(accountExport).toMatchObject({ user: { email: account.email }, drones: [{ nickname: 'Travel Mini' }] });
});
