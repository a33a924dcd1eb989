import { expect, type Page } from '@playwright/test';

/** Opens the DateField or TimeField with `label` and confirms `value`, which is YYYY-MM-DD or HH:mm. */
export async function pickValue(page: Page, label: string, value: string) {
  await page.getByRole('button', { name: new RegExp(`^${label},`) }).click();
  await page.getByTestId('date-picker').fill(value);
  await page.getByRole('dialog', { name: label }).getByRole('button', { name: 'Done' }).click();
  await expect(page.getByTestId('date-picker')).toBeHidden();
}
