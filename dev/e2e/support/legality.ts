import { randomUUID } from 'node:crypto';

import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

import type { Zone, ZoneInput } from '@/services/api-schema.gen';

import { buildSquare } from '../../../frontend/test/airspace-fixtures';
import { getDemoAccount } from './api';
import { openApp, openTab, type Position } from './app';
import { pickValue } from './date-picker';

type ZoneFields = Omit<ZoneInput, 'geometry' | 'authority'> & { authority?: string; halfWidthM?: number };

/** `createZone` adds a square zone as the demo reviewer, and deletes it after the test. */
export const test = baseTest.extend<{ createZone: (center: Position, fields: ZoneFields) => Promise<void> }>({
  createZone: async ({ page: _page }, provide) => {
    const { api } = await getDemoAccount('reviewer');
    const zones: Zone[] = [];
    await provide(async (center, { halfWidthM = 500, ...fields }) => {
      const input = { authority: 'Aviation authority', geometry: buildSquare(center, halfWidthM), ...fields };
      zones.push((await api.put<Zone>(`/review/zones/${randomUUID()}`, input)).data);
    });
    for (const { id, version } of zones) await api.delete(`/review/zones/${id}`, { params: { version } });
  },
});

export const getSheet = (page: Page): Locator => page.getByTestId('legality-sheet');

export async function expectVerdict(page: Page, verdict: 'Allowed' | 'Restricted' | 'Prohibited' | 'Unknown') {
  await expect(getSheet(page).getByRole('heading', { name: verdict, exact: true })).toBeVisible();
}

/** Opens the check of `point` through its link. */
export async function openLinkedCheck(page: Page, { lat, lng }: Position): Promise<Locator> {
  await openApp(page, { path: `/check?lat=${lat}&lng=${lng}` });
  return getSheet(page);
}

/** Starts the app at `position`, waits until the map has moved there, and presses "Check here". */
export async function checkDevicePosition(page: Page, position: Position): Promise<Locator> {
  const cellResponse = page.waitForResponse(/\/zones\?/);
  await openApp(page, { position });
  await cellResponse;
  await page.getByRole('button', { name: 'Check here' }).click();
  await expect(getSheet(page).getByText(/^Your position · /)).toBeVisible();
  return getSheet(page);
}

/** Resolves when the sheet has stopped moving. A click before that scrolls the whole screen to reach its target. */
export async function waitForSheet(page: Page) {
  const halfHeight = (page.viewportSize()?.height ?? 0) / 2;
  await expect.poll(async () => (await getSheet(page).boundingBox())?.y).toBeLessThan(halfHeight);
  await (await getSheet(page).elementHandle())?.waitForElementState('stable');
}

/** Plans the open check for `date`, which is YYYY-MM-DD. */
export async function planDate(page: Page, date: string) {
  await waitForSheet(page);
  await getSheet(page).getByRole('button', { name: 'Now', exact: true }).click();
  await pickValue(page, 'Date', date);
}

export async function openCountryRules(page: Page) {
  await openApp(page);
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Rules by country' }).click();
}

/** Closes the app and sets the device clock ahead. A running app would correct the change from its next response. */
export async function quitAndAdvanceClock(page: Page, elapsedMs: number) {
  await page.goto('about:blank');
  await page.clock.setSystemTime(Date.now() + elapsedMs);
}
