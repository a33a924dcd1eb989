import { expect, type Page } from '@playwright/test';

import type { CountryRuleList } from '@/services/api-schema.gen';

import { type Account } from '../e2e/support/api';
import { getButton, pressButton } from '../e2e/support/buttons';
import { rewriteResponse } from '../e2e/support/network';
import { test } from '../e2e/support/review-fixtures';
import { openProfileRow } from '../e2e/support/submission-actions';
import { captureScreen } from './capture';

async function openRule(page: Page, reviewer: Account, country: string) {
  await openProfileRow(page, reviewer, 'Manage country rules');
  await page.getByRole('searchbox', { name: 'Search countries' }).fill(country);
  await pressButton(page, new RegExp(`^${country}`));
}

function rewriteRules(page: Page, fields: { published?: boolean; version?: number }) {
  return rewriteResponse<CountryRuleList>(page, '/country-rules', ({ items }) => ({
    items: items.map((rule) => ({ ...rule, ...fields })),
  }));
}

test('published rule', async ({ page, reviewer }) => {
  await openRule(page, reviewer, 'Switzerland');
  await captureScreen(page, 'review-rule');
  await page.getByRole('textbox', { name: 'Altitude limit' }).clear();
  await pressButton(page, 'Save');
  await page.getByRole('textbox', { name: 'Summary' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-rule-fields');
});

test('country that bans drones', async ({ page, reviewer }) => {
  await openRule(page, reviewer, 'Algeria');
  await captureScreen(page, 'review-rule-banned');
});

test('publication without official zones', async ({ page, reviewer }) => {
  await rewriteRules(page, { published: false });
  await openRule(page, reviewer, 'Argentina');
  await pressButton(page, 'Publish rule');
  await captureScreen(page, 'review-rule-publish');
});

test('changed by another reviewer', async ({ page, context, reviewer }) => {
  await openRule(page, reviewer, 'Switzerland');
  await rewriteRules(page, { version: 1000 });
  // The live connection fetches the rules again when it reopens.
  await context.setOffline(true);
  await expect(page.getByText('This needs a connection.')).toBeVisible();
  await context.setOffline(false);
  await expect(getButton(page, 'Show the latest version')).toBeVisible();
  await captureScreen(page, 'review-rule-conflict');
});
