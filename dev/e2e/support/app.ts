import { expect, type Page } from '@playwright/test';

export interface Position {
  lat: number;
  lng: number;
}

/** Opens the app at `path`. Location permission is granted only when `position` is given. */
export async function openApp(page: Page, { path = '/', position }: { path?: string; position?: Position } = {}) {
  if (position) {
    await page.context().grantPermissions(['geolocation']);
    await page.context().setGeolocation({ latitude: position.lat, longitude: position.lng, accuracy: 6 });
  }
  await page.goto(path);
  await expect(page.getByRole('button').first()).toBeVisible({ timeout: 90_000 });
}

const TAB_NAMES = ['Map', 'Spots', 'Fleet', 'Licences', 'Profile'] as const;

/** Selects the tab by position, so it works in every language. */
export async function openTab(page: Page, name: (typeof TAB_NAMES)[number]) {
  await page.getByRole('tab').nth(TAB_NAMES.indexOf(name)).click();
}
