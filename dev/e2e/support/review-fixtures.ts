import { test as baseTest, type Page } from '@playwright/test';

import type { Zone } from '@/services/api-schema.gen';

import { createAccount, getDemoAccount, type Account } from './api';
import { createUniqueName, deleteOwnSpots, getOutbackPoint } from './submissions';
import { createZone, deleteZone } from './zones';

/** No test places a spot at this point. */
const ZONE_POINT_INDEX = 23;

interface ReviewFixtures {
  /** A new account. Its spots are deleted after the test. */
  pilot: Account;
  reviewer: Account;
  /** Stores a zone in the outback, which is deleted after the test. */
  addZone: (fields?: { name?: string; vertexCount?: number }) => Promise<Zone>;
  /** A second phone, with its own storage. */
  otherPage: Page;
}

export const test = baseTest.extend<ReviewFixtures>({
  pilot: async ({ page: _page }, provide) => {
    const pilot = await createAccount();
    await provide(pilot);
    await deleteOwnSpots(pilot);
  },
  reviewer: async ({ page: _page }, provide) => provide(await getDemoAccount('reviewer')),
  addZone: async ({ reviewer }, provide) => {
    const zones: Zone[] = [];
    await provide(async ({ name = 'Test range', vertexCount } = {}) => {
      const zone = await createZone(reviewer, getOutbackPoint(ZONE_POINT_INDEX), createUniqueName(name), vertexCount);
      zones.push(zone);
      return zone;
    });
    for (const { id } of zones) await deleteZone(reviewer, id);
  },
  otherPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});
