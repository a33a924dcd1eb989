import { expect, type Locator, type Page } from '@playwright/test';
import axios from 'axios';

import type { Media, SearchResultList } from '@/services/api-schema.gen';

import { type Account, API_URL } from './api';
import { openApp, type Position } from './app';
import { createApprovedSpot, createPhoto } from './submissions';

/** On the shore of Lake Brienz, with allowed and restricted catalogue spots around it. */
export const INTERLAKEN = { lat: 46.69, lng: 7.9 };
/** In the South Pacific, far from every spot. */
export const OPEN_SEA = { lat: -45, lng: -120 };
/** An address in a Swiss network. It is only sent as a header value, to the test server. */
export const SWISS_IP_ADDRESS = '130.59.0.1';
/** A name of the maximum length. */
export const LONG_SPOT_NAME = 'The long red dunes behind the old stock route and salt lakes';

export async function findSpotId(name: string): Promise<string> {
  const { items } = (await axios.get<SearchResultList>(`${API_URL}/search`, { params: { q: name } })).data;
  const spot = items.find((item) => item.type === 'spot' && item.name === name);
  if (!spot) throw new Error(`the catalogue has no spot with name=${name}`);
  return spot.id;
}

/** Publishes a spot with two photos and LONG_SPOT_NAME. */
export async function createGallerySpot(owner: Account, point: Position) {
  const uploads = [0, 1].map(async (index) => {
    const form = new FormData();
    form.append('purpose', 'spot_photo');
    form.append('file', new Blob([new Uint8Array(createPhoto(index).buffer)], { type: 'image/png' }), 'photo.png');
    return (await owner.api.post<Media>('/media', form)).data.id;
  });
  return createApprovedSpot(owner, point, { name: LONG_SPOT_NAME, photoIds: await Promise.all(uploads) });
}

/** The test server trusts X-Forwarded-For from loopback. */
export async function setClientAddress(page: Page, address: string) {
  await page.route(`${API_URL}/geo/ip`, async (route) => {
    const headers = { ...route.request().headers(), 'X-Forwarded-For': address };
    await route.fulfill({ response: await route.fetch({ headers }) });
  });
}

/** Lists the markers whose image name starts with `prefix`, such as `pin-allowed`. */
export function getMarkers(page: Page, prefix: string): Locator {
  return page.locator(`[data-image^="${prefix}"]`);
}

export function getPin(page: Page, spotName: string): Locator {
  return getMarkers(page, 'pin-').and(page.getByRole('button', { name: `${spotName}, ` }));
}

export async function typeSearch(page: Page, text: string) {
  await page.getByRole('searchbox').fill(text);
}

/** Lists the paths in the preview's file store, which is the default database of idb-keyval. */
function listSavedPaths(page: Page): Promise<IDBValidKey[]> {
  return page.evaluate(
    () =>
      new Promise<IDBValidKey[]>((resolve) => {
        const opening = indexedDB.open('keyval-store');
        opening.onsuccess = () => {
          const listing = opening.result.transaction('keyval').objectStore('keyval').getAllKeys();
          listing.onsuccess = () => resolve(listing.result);
        };
      }),
  );
}

/** Opens the map at INTERLAKEN, and waits for the background writes that an immediate reload would cancel. */
export async function visitInterlaken(page: Page) {
  await openApp(page, { position: INTERLAKEN });
  await expect(getPin(page, 'Niederhorn')).toHaveAttribute('data-image', 'pin-allowed');
  const patterns = [/country-rules/, /^visited-spots\/\d+_7_46_/, /^zone-cells\/31_186/];
  await expect
    .poll(() => listSavedPaths(page))
    .toEqual(expect.arrayContaining(patterns.map((pattern) => expect.stringMatching(pattern))));
}

/** Visits INTERLAKEN, and starts the app again with a server that does not answer. */
export async function revisitInterlakenOffline(page: Page) {
  await visitInterlaken(page);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await expect(getPin(page, 'Niederhorn')).toBeVisible();
  await page.context().setOffline(true);
}
