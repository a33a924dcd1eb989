import { expect, type Page } from '@playwright/test';

import type { CountryRule, CountryRuleList, Zone, ZoneList } from '@/services/api-schema.gen';

import { buildSquare, buildZone, offsetPoint } from '../../frontend/test/airspace-fixtures';
import { getDemoAccount } from '../e2e/support/api';
import {
  checkDevicePosition,
  expectVerdict,
  getSheet,
  openLinkedCheck,
  quitAndAdvanceClock,
  test,
  waitForSheet,
} from '../e2e/support/legality';
import { failRequests, holdRequests, rewriteResponse } from '../e2e/support/network';
import { restartOffline } from '../e2e/support/regions';
import { signIn } from '../e2e/support/session';
import { captureScreen } from './capture';
import { ALLOWED_POINT, expandSheet, RESTRICTED_POINT, scrollSheetTo } from './check-sheet';

const DAY_MS = 86_400_000;
const PARIS_POINT = { lat: 48.8584, lng: 2.2945 };
const BASEL_POINT = { lat: 47.5835, lng: 7.593 };

const LONG_ZONE: Partial<Zone> = {
  name: 'Eidgenössisches Jagdbanngebiet Hutstock und Wasser- und Zugvogelreservat Lungerersee',
  type: 'nature',
  maxAltitudeM: 50,
  authority: 'Bau- und Raumentwicklungsdepartement des Kantons Obwalden, Abteilung Wald und Natur',
  authorityUrl: 'https://www.naturschutzgebiete.example.com/bewilligungen',
  notes: 'Flights disturb nesting golden eagles and wintering chamois. '.repeat(4),
  conditions: 'Apply at least ten working days before the flight.',
  schedule: 'Mon–Fri 07:30–17:00, Sat sunrise–sunset',
  floor: { altitudeM: 900, reference: 'sea_level' },
  validFrom: '2026-01-01T00:00:00Z',
  validTo: '2099-07-31T22:00:00Z',
};

/** Adds a zone around ALLOWED_POINT to every zone response. */
function addZone(page: Page, fields: Partial<Zone>) {
  const zone = buildZone({ geometry: buildSquare(ALLOWED_POINT, 900), ...fields });
  return rewriteResponse<ZoneList>(page, '/zones', (list) => ({ ...list, items: [...list.items, zone] }));
}

function rewriteRules(page: Page, fields: Partial<CountryRule>) {
  return rewriteResponse<CountryRuleList>(page, '/country-rules', ({ items }) => ({
    items: items.map((rule) => ({ ...rule, ...fields })),
  }));
}

/** The page must load before the network is cut, so its first requests fail with a toast that a phone would not show. */
async function openOfflineCheck(page: Page) {
  await restartOffline(page, { path: `/check?lat=${ALLOWED_POINT.lat}&lng=${ALLOWED_POINT.lng}` });
  await waitForSheet(page);
  await expect(page.getByText(/^Hoverspot can’t be reached/)).toBeHidden();
}

async function captureUnknown(page: Page, title: string, name: string) {
  await expectVerdict(page, 'Unknown');
  await expect(getSheet(page).getByText(title, { exact: true })).toBeVisible();
  await expandSheet(page);
  await captureScreen(page, `check-unknown-${name}`);
}

test.describe('verdict', () => {
  test('allowed', async ({ page }) => {
    await signIn(page, await getDemoAccount('plus'));
    await openLinkedCheck(page, ALLOWED_POINT);
    await expectVerdict(page, 'Allowed');
    await captureScreen(page, 'check-allowed', { isInManual: true });
  });

  test('restricted', async ({ page }) => {
    await signIn(page, await getDemoAccount('plus'));
    await checkDevicePosition(page, RESTRICTED_POINT);
    await expectVerdict(page, 'Restricted');
    await captureScreen(page, 'check-restricted', { isInManual: true });
  });

  test('prohibited', async ({ page }) => {
    await openLinkedCheck(page, PARIS_POINT);
    await expectVerdict(page, 'Prohibited');
    await captureScreen(page, 'check-prohibited');
  });

  test('loading', async ({ page }) => {
    await holdRequests(page, '/zones');
    const sheet = await openLinkedCheck(page, ALLOWED_POINT);
    await expect(sheet.getByText('Checking the airspace…')).toBeVisible();
    await captureScreen(page, 'check-loading');
  });

  test('near a border', async ({ page }) => {
    const sheet = await openLinkedCheck(page, BASEL_POINT);
    await expect(sheet.getByText(/^France is within/)).toBeVisible();
    await expandSheet(page);
    await captureScreen(page, 'check-border');
  });

  test('zone with long text', async ({ page }) => {
    await addZone(page, LONG_ZONE);
    await openLinkedCheck(page, ALLOWED_POINT);
    await expectVerdict(page, 'Restricted');
    await expandSheet(page);
    await captureScreen(page, 'check-long-text');
  });

  test('altitude of a zone within the accuracy radius', async ({ page }) => {
    await addZone(page, {
      type: 'advisory',
      maxAltitudeM: 30,
      geometry: buildSquare(offsetPoint(ALLOWED_POINT, 403), 400),
    });
    const sheet = await checkDevicePosition(page, ALLOWED_POINT);
    await expect(sheet.getByText('30 m', { exact: true })).toBeVisible();
    await captureScreen(page, 'check-adjacent-limit');
  });

  test('sources and actions', async ({ page }) => {
    await openLinkedCheck(page, ALLOWED_POINT);
    await expectVerdict(page, 'Allowed');
    await scrollSheetTo(page, 'Sources');
    await captureScreen(page, 'check-sources');
  });
});

test.describe('unknown', () => {
  test('offline without zone data', async ({ page }) => {
    await openOfflineCheck(page);
    await captureUnknown(page, 'No zone data for this place', 'offline');
  });

  test('zones fail to load', async ({ page }) => {
    await failRequests(page, '/zones');
    await openLinkedCheck(page, ALLOWED_POINT);
    await captureUnknown(page, 'No zone data for this place', 'zone-error');
  });

  test('rules fail to load', async ({ page }) => {
    await failRequests(page, '/country-rules');
    await openLinkedCheck(page, ALLOWED_POINT);
    await captureUnknown(page, 'We lack this country’s rules', 'rule-error');
  });

  test('no country', async ({ page }) => {
    await openLinkedCheck(page, { lat: -30, lng: -20 });
    await captureUnknown(page, 'Outside any country', 'no-country');
  });

  test('no rule', async ({ page }) => {
    await openLinkedCheck(page, { lat: 46.5, lng: 103.5 });
    await captureUnknown(page, 'We lack this country’s rules', 'no-rule');
  });

  test('unpublished rule', async ({ page }) => {
    await rewriteRules(page, { published: false });
    await openLinkedCheck(page, ALLOWED_POINT);
    await captureUnknown(page, 'We lack this country’s official zones', 'unpublished');
  });

  test('expired official zones', async ({ page }) => {
    await rewriteRules(page, { publishedUntil: '2026-01-01T00:00:00Z' });
    await openLinkedCheck(page, ALLOWED_POINT);
    await captureUnknown(page, 'The official zones don’t cover this date', 'expired');
  });

  test('inaccurate position', async ({ page }) => {
    await addZone(page, { geometry: buildSquare(offsetPoint(ALLOWED_POINT, 403), 400) });
    await checkDevicePosition(page, ALLOWED_POINT);
    await captureUnknown(page, 'Your position is not precise enough', 'inaccurate');
  });
});

test.describe('saved data', () => {
  test.beforeEach(async ({ page }) => {
    await openLinkedCheck(page, ALLOWED_POINT);
    await expectVerdict(page, 'Allowed');
  });

  async function reopenOffline(page: Page, elapsedMs: number) {
    await quitAndAdvanceClock(page, elapsedMs);
    await openOfflineCheck(page);
  }

  test('offline', async ({ page }) => {
    await reopenOffline(page, 0);
    await expectVerdict(page, 'Allowed');
    await captureScreen(page, 'check-offline');
  });

  test('offline for three days', async ({ page }) => {
    await reopenOffline(page, 3 * DAY_MS);
    await expectVerdict(page, 'Allowed');
    await captureScreen(page, 'check-offline-stale');
  });

  test('outdated', async ({ page }) => {
    await reopenOffline(page, 29 * DAY_MS);
    await captureUnknown(page, 'The saved zones are out of date', 'outdated');
  });

  test('failed update', async ({ page }) => {
    await failRequests(page, '/zones');
    const sheet = await openLinkedCheck(page, ALLOWED_POINT);
    await expect(sheet.getByText(/^Couldn’t update/)).toBeVisible();
    await captureScreen(page, 'check-update-failed');
  });

  test('slow update', async ({ page }) => {
    await holdRequests(page, '/zones', '/spots', '/country-rules', '/zone-sources', '/geocode/reverse', '/geo/ip');
    await quitAndAdvanceClock(page, DAY_MS / 2);
    const sheet = await openLinkedCheck(page, ALLOWED_POINT);
    await expect(sheet.getByText(/^Updating/)).toBeVisible();
    await captureScreen(page, 'check-updating');
  });
});

test.describe('zone detail', () => {
  test('estimated zone', async ({ page }) => {
    const sheet = await openLinkedCheck(page, RESTRICTED_POINT);
    await sheet
      .getByRole('button', { name: /Controlled/ })
      .first()
      .click();
    await captureScreen(page, 'zone-detail');
  });

  test('long text', async ({ page }) => {
    await addZone(page, LONG_ZONE);
    const sheet = await openLinkedCheck(page, ALLOWED_POINT);
    await sheet.getByRole('button', { name: /^Eidgenössisches/ }).click();
    await captureScreen(page, 'zone-detail-long-text');
    await page.getByRole('heading', { name: 'Notes' }).evaluate((heading) => heading.scrollIntoView());
    await captureScreen(page, 'zone-detail-notes');
  });
});
