import { test as baseTest, type Page } from '@playwright/test';

import { createAccount, getDemoAccount, type Account } from './api';
import { deleteOwnSpots } from './submissions';

interface ReviewFixtures {
  /** A new account. Its spots are deleted after the test. */
  pilot: Account;
  reviewer: Account;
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
  otherPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});
