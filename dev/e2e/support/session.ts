import type { Page } from '@playwright/test';

import { PASSWORD, type Account } from './api';

/** Makes the next `openApp` start signed in as `account`. A later reload keeps whatever session the app has by then. */
export async function signIn(page: Page, { token, user }: Account) {
  await page.addInitScript(
    (session) => {
      const markerKey = `test.installed-session.${session.token}`;
      if (location.protocol === 'about:' || localStorage.getItem(markerKey)) return;
      localStorage.setItem(markerKey, 'true');
      localStorage.setItem('hoverspot.token', session.token);
      localStorage.setItem('hoverspot.profile', JSON.stringify({ user: session.user, expiredAccount: null }));
    },
    { token, user },
  );
}

/** Fills and submits the sign-in screen, which must be open. */
export async function submitSignInForm(page: Page, { email }: { email: string }, password = PASSWORD) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByLabel('Password', { exact: true }).press('Enter');
}
