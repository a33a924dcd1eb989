import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { Drone, DroneInput, Licence, LicenceInput, Spot, SpotList } from '@/services/api-schema.gen';

import { API_URL, type Account } from './api';
import { openApp, openTab } from './app';
import { pressButton } from './buttons';
import { signIn } from './session';

/** Without a position the app starts on the world map, which loads every spot. */
const EMPTY_AREA = { lat: 23.5, lng: -3.5 };

export const PDF_FILE = {
  name: 'policy.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n'),
};

/** Creates a drone, or replaces the one with `id` as another device would. */
export async function createDrone(
  { api }: Account,
  fields: Partial<DroneInput> = {},
  id: string = randomUUID(),
): Promise<Drone> {
  const input = { nickname: 'Travel Mini', weightG: 249, updatedAt: new Date().toISOString(), ...fields };
  return (await api.put<Drone>(`/drones/${id}`, input)).data;
}

export async function createLicence({ api }: Account, fields: Partial<LicenceInput> = {}): Promise<Licence> {
  const defaults = { type: 'registration', authority: 'CAA', number: 'GBR-OP-0000 1234', issuedOn: '2025-01-01' };
  const input = { ...defaults, updatedAt: new Date().toISOString(), ...fields };
  return (await api.put<Licence>(`/licences/${randomUUID()}`, input)).data;
}

export async function listDrones({ api }: Account): Promise<Drone[]> {
  return (await api.get('/drones')).data.items;
}

export async function listLicences({ api }: Account): Promise<Licence[]> {
  return (await api.get('/licences')).data.items;
}

export async function listNicknames(account: Account): Promise<string[]> {
  return (await listDrones(account)).map((drone) => drone.nickname);
}

/** Lists the catalogue spots of Switzerland and its borders. */
export async function listAlpineSpots({ api }: Account): Promise<[Spot, ...Spot[]]> {
  const { items } = (await api.get<SpotList>('/spots', { params: { bbox: '6,45.8,10.5,47.8' } })).data;
  const [firstSpot, ...otherSpots] = items.filter((spot) => spot.origin === 'catalogue');
  if (!firstSpot) throw new Error('the seed has no catalogue spot in bbox 6,45.8,10.5,47.8');
  return [firstSpot, ...otherSpots];
}

export async function openAppOnTab(page: Page, tab: Parameters<typeof openTab>[1]) {
  await openApp(page, { position: EMPTY_AREA });
  await openTab(page, tab);
}

export async function openSignedInTab(page: Page, account: Account, tab: Parameters<typeof openTab>[1]) {
  await signIn(page, account);
  await openAppOnTab(page, tab);
}

/** Goes offline and renames the only drone of the Fleet tab, which must be open. */
export async function renameDroneOffline(page: Page, nickname: string) {
  await page.getByTestId('drone-card').click();
  await page.context().setOffline(true);
  await page.getByLabel('Nickname').fill(nickname);
  await pressButton(page, 'Save');
  await expect(page.getByText('Waiting to sync')).toBeVisible();
}

/** A browser cannot load the app while it is offline, so the API is blocked for the reload. */
export async function restartOffline(page: Page) {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.context().setOffline(false);
  await openApp(page, { position: EMPTY_AREA });
  await page.context().setOffline(true);
  await page.unroute(`${API_URL}/**`);
}

/** Renders a sample document in another tab and returns it as a file for a picker. */
export async function createDocumentPhoto(page: Page) {
  const canvasPage = await page.context().newPage();
  await canvasPage.setViewportSize({ width: 856, height: 540 });
  await canvasPage.setContent(`
    <body style="margin: 0; font: 34px sans-serif; background: #e8f0fa; color: #14305c">
      <h2 style="margin: 0; padding: 48px; background: #14305c; color: white">Sample document</h2>
      <p style="margin: 48px; line-height: 1.9">Remote pilot certificate<br>A1/A3 open category<br>Not valid for flight</p>
    </body>`);
  const buffer = await canvasPage.screenshot();
  await canvasPage.close();
  return { name: 'document.png', mimeType: 'image/png', buffer };
}

/** Presses the button `label` of an attachment field and answers the file dialog with `file`. */
export async function attachFile(page: Page, label: string, file: typeof PDF_FILE) {
  await page.getByRole('button', { name: label, exact: true }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: file === PDF_FILE ? 'Choose a PDF' : 'Choose from library' }).click();
  await (await fileChooser).setFiles(file);
  await expect(page.getByRole('button', { name: 'Replace' })).toBeEnabled();
}
