import { expect, type Page } from '@playwright/test';

import { getSheet, waitForSheet } from '../e2e/support/legality';

export const ALLOWED_POINT = { lat: 46.803, lng: 8.185 };
/** In the controlled zone of Zurich airport, near its runways. */
export const RESTRICTED_POINT = { lat: 47.452, lng: 8.6 };
const HEADING_MARGIN = 32;

/** Drags the sheet to its full height. */
export async function expandSheet(page: Page) {
  await waitForSheet(page);
  const box = await getSheet(page).boundingBox();
  if (!box) throw new Error('legality sheet has no bounding box');
  await page.mouse.move(box.width / 2, box.y - 10);
  await page.mouse.down();
  await page.mouse.move(box.width / 2, 0, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await getSheet(page).boundingBox())?.y).toBeLessThan(30);
}

/** Expands the sheet and scrolls the section `title` to the top. */
export async function scrollSheetTo(page: Page, title: string | RegExp) {
  await expandSheet(page);
  const headingBox = await getSheet(page).getByRole('heading', { name: title }).boundingBox();
  const offset = (headingBox?.y ?? 0) - HEADING_MARGIN;
  await getSheet(page).evaluate((sheet, distance) => (sheet.scrollTop += distance), offset);
}
