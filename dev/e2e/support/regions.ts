import { expect, type Page } from '@playwright/test';

import { API_URL, createPlusAccount } from './api';
import { openApp, openTab, type Position } from './app';
import { signIn } from './session';

export async function openRegions(page: Page, position?: Position) {
  await openApp(page, { position });
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Offline regions' }).click();
}

export async function openRegionsAsPlusPilot(page: Page, position?: Position) {
  await signIn(page, await createPlusAccount());
  await openRegions(page, position);
}

export async function previewCountry(page: Page, countryName: string) {
  await page.getByRole('button', { name: 'Add a region' }).click();
  await page.getByRole('searchbox').last().fill(countryName);
  await page.getByRole('button', { name: countryName, exact: true }).click();
}

export async function startDownload(page: Page) {
  await page.getByRole('button', { name: 'Download', exact: true }).click();
}

export async function finishDownload(page: Page) {
  await startDownload(page);
  await expect(page.getByRole('button', { name: 'Update' })).toBeVisible({ timeout: 90_000 });
}

/** A browser cannot load the page while it is offline, so the API is cut off first and the network after the load. */
export async function restartOffline(page: Page, options: Parameters<typeof openApp>[1]) {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await openApp(page, options);
  await page.context().setOffline(true);
}
