import { expect, test } from '@playwright/test';

import type { User } from '@/services/api-schema.gen';

import { createAccount } from './support/api';
import { pressButton, pressDialogButton } from './support/buttons';
import { createDrone, openSignedInTab } from './support/wallet';

test('a purchase at the free limit grants Plus, and the action continues', async ({ page }) => {
  const account = await createAccount();
  await Promise.all([createDrone(account, { nickname: 'First' }), createDrone(account, { nickname: 'Second' })]);
  await openSignedInTab(page, account, 'Fleet');
  await expect(page.getByText('2 of 2 free drones used')).toBeVisible();
  await pressButton(page, 'Add drone');
  await pressButton(page, 'Get Plus');
  await pressDialogButton(page, 'Pay');

  await expect(page.getByRole('heading', { name: 'Choose a model' })).toBeVisible();
  expect((await account.api.get<User>('/me')).data.plus).toBe(true);
});

test('a declined payment is shown and grants nothing', async ({ page }) => {
  const account = await createAccount();
  await openSignedInTab(page, account, 'Profile');
  await pressButton(page, 'Upgrade');
  await pressButton(page, 'Get Plus');
  await pressDialogButton(page, 'Decline the payment');

  await expect(page.getByText('The store couldn’t complete that.')).toBeVisible();
  expect((await account.api.get<User>('/me')).data.plus).toBe(false);
});
