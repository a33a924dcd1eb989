import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

export function pressDialogButton(page: Page, name: string): Promise<void> {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
