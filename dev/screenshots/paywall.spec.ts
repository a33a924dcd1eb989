import { expect, test, type Page } from '@playwright/test';

import { createAccount, createPlusAccount } from '../e2e/support/api';
import { getButton, pressButton, pressDialogButton } from '../e2e/support/buttons';
import { failRequests } from '../e2e/support/network';
import { openSignedInTab } from '../e2e/support/wallet';
import { captureScreen } from './capture';
import { createPilotWithRecords } from './wallet-fixtures';

async function openPaywall(page: Page) {
  await openSignedInTab(page, await createAccount(), 'Profile');
  await pressButton(page, 'Upgrade');
}

test('offer and declined payment', async ({ page }) => {
  await openPaywall(page);
  await expect(page.getByText('€3.99')).toBeVisible();
  await captureScreen(page, 'account-paywall', { isInManual: true });
  await pressButton(page, 'Get Plus');
  await pressDialogButton(page, 'Decline the payment');
  await expect(page.getByText('The store couldn’t complete that.')).toBeVisible();
  await captureScreen(page, 'paywall-declined');
});

test('payment that the server has not confirmed', async ({ page }) => {
  await failRequests(page, '/subscription');
  await openPaywall(page);
  await pressButton(page, 'Get Plus');
  await pressDialogButton(page, 'Pay');
  await expect(getButton(page, 'Confirm purchase')).toBeVisible();
  await captureScreen(page, 'paywall-unconfirmed');
});

for (const outcome of ['timeout', 'failure', 'unavailable']) {
  test(`offer with the outcome ${outcome}`, async ({ page }) => {
    await page.addInitScript((value) => localStorage.setItem('preview.offer-outcome', value), outcome);
    await openPaywall(page);
    await expect(page.getByRole(outcome === 'timeout' ? 'progressbar' : 'alert')).toBeVisible();
    await captureScreen(page, `paywall-offer-${outcome}`);
  });
}

test('free limit', async ({ page }) => {
  await openSignedInTab(page, await createPilotWithRecords(), 'Fleet');
  await expect(page.getByTestId('drone-card')).toHaveCount(2);
  await pressButton(page, 'Add drone');
  await expect(page.getByText('€3.99')).toBeVisible();
  await captureScreen(page, 'paywall-limit');
});

test('active subscription', async ({ page }) => {
  await openSignedInTab(page, await createPlusAccount(), 'Profile');
  await pressButton(page, /^Subscription/);
  await captureScreen(page, 'paywall-active');
});
