import { expect, type Page, test } from '@playwright/test';

import { openApp, openTab } from './support/app';
import {
  findSpotId,
  getMarkers,
  getPin,
  revisitInterlakenOffline,
  setClientAddress,
  SWISS_IP_ADDRESS,
  visitInterlaken,
} from './support/discovery';
import { expectVerdict, getSheet } from './support/legality';
import { failRequests } from './support/network';

async function dragMap(page: Page, deltaX: number) {
  const startX = deltaX > 0 ? 20 : 370;
  await page.mouse.move(startX, 250);
  await page.mouse.down();
  await page.mouse.move(startX + deltaX, 250, { steps: 4 });
  await page.mouse.up();
}

test('acceptance 1: with location granted the map is centred on the device, and Fleet and Licences are empty', async ({
  page,
}) => {
  await visitInterlaken(page);

  const marker = await getMarkers(page, 'user-position').boundingBox();
  expect(marker && marker.x + marker.width / 2).toBeCloseTo(195, -1);
  expect(marker && marker.y + marker.height / 2).toBeCloseTo(416, -1);
  await openTab(page, 'Fleet');
  await expect(page.getByText('No drones yet.')).toBeVisible();
  await openTab(page, 'Licences');
  await expect(page.getByText('No licences yet.')).toBeVisible();
});

test('acceptance 2: with location denied the map is centred on the IP country and the banner is visible', async ({
  page,
}) => {
  await setClientAddress(page, SWISS_IP_ADDRESS);
  await openApp(page);

  await expect(page.getByText('Location access is off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(page.getByTestId('crosshair')).toBeVisible();
  await page.getByRole('button', { name: 'Check here' }).click();
  await expect(getSheet(page).getByText(/^Map centre/)).toBeVisible();
  await expect(getSheet(page).getByText('Rules in Switzerland')).toBeAttached();
});

test('the world view has clusters and at most 150 markers', async ({ page }) => {
  await openApp(page);

  await expect(getMarkers(page, 'cluster-').first()).toBeVisible();
  expect(await getMarkers(page, '').count()).toBeLessThanOrEqual(150);
});

test('the world view says that it draws no zones', async ({ page }) => {
  await openApp(page);

  await expect(page.getByText('Zoom in to see zones')).toBeVisible();
});

test('a pin opens its card, and the card opens the spot detail', async ({ page }) => {
  await visitInterlaken(page);

  await getPin(page, 'Niederhorn').click();
  await page.getByTestId('spot-row').click();

  await expect(page.getByRole('heading', { name: 'Niederhorn' })).toBeVisible();
  await expect(page.getByText(/^Near .+, Switzerland/)).toBeVisible();
});

test('a long press checks the pressed point', async ({ page }) => {
  await visitInterlaken(page);

  await page.mouse.click(150, 620, { button: 'right' });

  await expect(getSheet(page).getByText(/^Chosen point/)).toBeVisible();
});

test('the position button checks the device position after a pan', async ({ page }) => {
  await visitInterlaken(page);
  await dragMap(page, 300);
  await expect(page.getByTestId('crosshair')).toBeVisible();

  await page.getByRole('button', { name: 'Check my position' }).click();

  await expect(getSheet(page).getByText(/^Your position/)).toBeVisible();
});

test('an open check of the position follows the device into a no-fly zone', async ({ page, context }) => {
  await openApp(page, { position: { lat: 46.711, lng: 7.774 } });
  await page.getByRole('button', { name: 'Check my position' }).click();
  await expectVerdict(page, 'Allowed');

  await context.setGeolocation({ latitude: 47.4582, longitude: 8.5555, accuracy: 6 });

  await expectVerdict(page, 'Prohibited');
});

test('a pan back over a loaded area sends no request', async ({ page }) => {
  // A live update, such as that of a parallel test, fetches the visible area again.
  await page.routeWebSocket(/.*/, (socket) => socket.close());
  const dataUrls: string[] = [];
  page.on('request', (request) => /\/(spots|zones)\?/.test(request.url()) && dataUrls.push(request.url()));
  await visitInterlaken(page);
  await dragMap(page, -340);
  await expect(getPin(page, 'Susten Pass')).toBeInViewport();

  await dragMap(page, 340);

  await expect(getPin(page, 'Niederhorn')).toBeInViewport();
  expect(dataUrls).toEqual([...new Set(dataUrls)]);
});

test('"Allowed only" hides the other spots on the map and in the list', async ({ page }) => {
  await visitInterlaken(page);
  await expect(getMarkers(page, 'pin-restricted').first()).toBeAttached();

  await page.getByRole('checkbox', { name: 'Allowed only' }).click();

  await expect(getMarkers(page, 'pin-restricted')).toHaveCount(0);
  await openTab(page, 'Spots');
  await expect(page.getByTestId('spot-row').first()).toBeVisible();
  await expect(page.getByTestId('spot-row').filter({ hasNotText: 'Allowed' })).toHaveCount(0);
});

test('a style chip keeps the spots of that style', async ({ page }) => {
  await visitInterlaken(page);

  await page.getByRole('checkbox', { name: 'Fun' }).click();

  await expect(getPin(page, 'Niederhorn')).toHaveCount(0);
  await expect(getPin(page, 'Lake Thun')).toBeVisible();
});

test('the map shows the spots across the antimeridian', async ({ page }) => {
  await openApp(page, { position: { lat: -16.85, lng: 179.98 } });

  await expect(getPin(page, 'Lavena Coast')).toBeInViewport();
});

test('visited spots open after a restart without a connection', async ({ page }) => {
  await revisitInterlakenOffline(page);

  await openTab(page, 'Spots');
  await page.getByTestId('spot-row').filter({ hasText: 'Harder Kulm' }).click();

  await expect(page.getByRole('button', { name: /^Allowed up to 120 m/ })).toBeVisible();
  await expect(page.getByText(/Offline – data from/).last()).toBeVisible();
});

test('the check of a spot agrees with its detail when the zones around it are unavailable', async ({ page }) => {
  await failRequests(page, '/zones');
  await openApp(page, { path: `/spots/${await findSpotId('Niederhorn')}` });

  await page.getByRole('button', { name: /^Allowed up to 120 m/ }).click();

  await expectVerdict(page, 'Allowed');
});
