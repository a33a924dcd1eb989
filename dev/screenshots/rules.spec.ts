import { expect, test, type Page } from '@playwright/test';

import type { CountryRuleList } from '@/services/api-schema.gen';

import { openCountryRules, openLinkedCheck } from '../e2e/support/legality';
import { failRequests, holdRequests, rewriteResponse } from '../e2e/support/network';
import { captureScreen } from './capture';

async function openRule(page: Page, countryName: string) {
  await openCountryRules(page);
  await page.getByRole('searchbox', { name: 'Search countries' }).fill(countryName);
  await page.getByRole('button', { name: new RegExp(`^${countryName}`) }).click();
}

/** The border notice is the only way to a rule screen without a loaded rule. */
async function openRuleOfNeighbour(page: Page) {
  const sheet = await openLinkedCheck(page, { lat: 47.5835, lng: 7.593 });
  await sheet.getByRole('button', { name: 'Rules in France' }).click();
}

test.describe('list', () => {
  test('loaded', async ({ page }) => {
    await openCountryRules(page);
    await expect(page.getByRole('button', { name: /^Austria/ })).toBeVisible();
    await captureScreen(page, 'country-rules');
  });

  test('no match', async ({ page }) => {
    await openCountryRules(page);
    await page.getByRole('searchbox', { name: 'Search countries' }).fill('Atlantis');
    await captureScreen(page, 'country-rules-no-match');
  });

  test('loading', async ({ page }) => {
    await holdRequests(page, '/country-rules');
    await openCountryRules(page);
    await captureScreen(page, 'country-rules-loading');
  });

  test('error', async ({ page }) => {
    await failRequests(page, '/country-rules');
    await openCountryRules(page);
    await expect(page.getByText('That didn’t load')).toBeVisible();
    await captureScreen(page, 'country-rules-error');
  });
});

test.describe('country', () => {
  test('open', async ({ page }) => {
    await openRule(page, 'Austria');
    await captureScreen(page, 'country-rule', { isInManual: true });
  });

  test('without official zones', async ({ page }) => {
    await openRule(page, 'Peru');
    await captureScreen(page, 'country-rule-unpublished');
  });

  test('banned', async ({ page }) => {
    await openRule(page, 'United Arab Emirates');
    await captureScreen(page, 'country-rule-banned');
  });

  test('without a rule', async ({ page }) => {
    await rewriteResponse<CountryRuleList>(page, '/country-rules', () => ({ items: [] }));
    await openRuleOfNeighbour(page);
    await captureScreen(page, 'country-rule-missing');
  });

  test('loading', async ({ page }) => {
    await holdRequests(page, '/country-rules');
    await openRuleOfNeighbour(page);
    await captureScreen(page, 'country-rule-loading');
  });

  test('offline', async ({ page }) => {
    await page.route(/\/country-rules$/, (route) => route.abort());
    await openRuleOfNeighbour(page);
    await page.context().setOffline(true);
    await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
    await captureScreen(page, 'country-rule-offline');
  });
});
