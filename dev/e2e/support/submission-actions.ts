import { expect, type Page } from '@playwright/test';

import type { Account } from './api';
import { openApp, openTab, type Position } from './app';
import { pressButton } from './buttons';
import { signIn } from './session';
import { createPhoto, getOutbackPoint } from './submissions';

/** Starts the app as `account` and opens the row of the Profile tab that starts with `title`. */
export async function openProfileRow(page: Page, account: Account, title: string) {
  await signIn(page, account);
  await openApp(page, { position: getOutbackPoint(0) });
  await openTab(page, 'Profile');
  await pressButton(page, new RegExp(`^${title}`));
}

export async function typeCoordinates(page: Page, { lat, lng }: Position) {
  const field = page.getByRole('searchbox', { name: 'Coordinates or map link' });
  await field.fill(`${lat}, ${lng}`);
  await field.press('Enter');
}

export async function addPhotos(page: Page, photoCount: number) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles(Array.from({ length: photoCount }, (_value, index) => createPhoto(index)));
  await expect(page.getByRole('img', { name: `Photo ${photoCount}` })).toBeVisible();
}

/** Opens the form from My submissions and fills its three steps, with 2 photos. */
export async function fillSpotForm(page: Page, point: Position, name: string) {
  await pressButton(page, 'Add spot');
  await typeCoordinates(page, point);
  await pressButton(page, 'Next: details');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('checkbox', { name: 'Cinematic' }).click();
  await pressButton(page, 'Next: photos');
  await addPhotos(page, 2);
}

/** Taps the map of a location picker at offsets in pixels from its centre. */
export async function tapPickerMap(page: Page, offsets: [x: number, y: number][]) {
  const box = await page.getByTestId('location-picker').boundingBox();
  if (!box) throw new Error('the location picker is not visible');
  for (const [x, y] of offsets) await page.mouse.click(box.x + box.width / 2 + x, box.y + box.height / 2 + y);
}

/** Scrolls to the end of a virtualized list until the card with `text` is rendered, and opens it. */
export async function openCard(page: Page, text: string) {
  const card = page.getByRole('button').filter({ hasText: text });
  await expect(async () => {
    await page.mouse.move(195, 400);
    await page.mouse.wheel(0, 400);
    await expect(card).toBeVisible({ timeout: 1_000 });
  }).toPass();
  await card.click();
}

export async function openPendingSpot(page: Page, reviewer: Account, name: string) {
  await openProfileRow(page, reviewer, 'Review queue');
  await openCard(page, name);
}
