import { expect, test } from '@playwright/test';

import { openApp, openTab } from '../e2e/support/app';
import { INTERLAKEN, revisitInterlakenOffline, typeSearch } from '../e2e/support/discovery';
import { failRequests, holdRequests } from '../e2e/support/network';
import { captureScreen } from './capture';

const STATES = [
  { name: 'search-blank', text: '', expectedText: 'Where do you want to fly?' },
  { name: 'search-results', text: 'brien', expectedText: 'Brienzer Rothorn' },
  { name: 'search-coordinates', text: `46°41'24"N 7°43'12"E`, expectedText: 'Check this point' },
  { name: 'search-empty', text: 'qqqq', expectedText: 'Nothing found' },
  { name: 'search-short-link', text: 'https://maps.example/abc123', expectedText: 'This link has no coordinates' },
];

for (const { name, text, expectedText } of STATES) {
  test(name, async ({ page }) => {
    await openApp(page, { position: INTERLAKEN });
    await typeSearch(page, text);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, name);
  });
}

test('search in the Spots tab, with long names', async ({ page }) => {
  await openApp(page, { position: INTERLAKEN });
  await openTab(page, 'Spots');
  await typeSearch(page, 'llanfair');
  await expect(page.getByText(/^Llanfairpwll/).first()).toBeVisible();
  await captureScreen(page, 'search-long-text');
});

test('search while loading', async ({ page }) => {
  await holdRequests(page, '/search');
  await openApp(page, { position: INTERLAKEN });
  await typeSearch(page, 'lisbon');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'search-loading');
});

test('search after a server failure', async ({ page }) => {
  await failRequests(page, '/search');
  await openApp(page, { position: INTERLAKEN });
  await typeSearch(page, 'lisbon');
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen(page, 'search-error');
});

test('search offline', async ({ page }) => {
  await revisitInterlakenOffline(page);
  await typeSearch(page, 'lake');
  await expect(page.getByText('Offline – showing what is saved on this phone')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry', exact: true })).toBeHidden();
  await captureScreen(page, 'search-offline');
});

test('invalid link', async ({ page }) => {
  await openApp(page, { path: '/check?lat=95&lng=' });
  await expect(page.getByText('This link doesn’t work')).toBeVisible();
  await captureScreen(page, 'link-invalid');
});
