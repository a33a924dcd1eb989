import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../scripts/environment';
import { enlargeText } from './text-scale';

const MANUAL_DIRECTORY = path.join(ROOT_DIRECTORY, 'docs/screenshots');
const REVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, '.local/screenshots');
const SMALL_VIEWPORT = { width: 360, height: 640 };
const ANIMATION_DURATION_MS = 600;

async function saveScreenshot(page: Page, directory: string, fileName: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await expect(page.locator('[data-testid=base-map][aria-busy=true]:visible')).toHaveCount(0);
  await page.screenshot({ path: path.join(directory, `${fileName}.png`) });
}

async function expectNoSeriousAccessibilityFault(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(faults, `accessibility of ${name}`).toEqual([]);
}

/** Switches the language without a reload, through the function that the browser entry point exposes. */
async function setLanguage(page: Page, language: 'de' | 'fr' | 'system') {
  await page.evaluate((value) => window.setPreviewLanguage(value), language);
}

/**
 * Saves the current screen in light and dark, and audits its accessibility. Then saves it on a small phone: in French,
 * in German, and in German and dark with text at 130%.
 * Screens of the manual go to docs/screenshots. Everything else goes to .local/screenshots, which git ignores.
 */
export async function captureScreen(page: Page, name: string, { isInManual = false } = {}) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, isInManual ? MANUAL_DIRECTORY : REVIEW_DIRECTORY, `${name}-${colorScheme}`);
    await expectNoSeriousAccessibilityFault(page, `${name}-${colorScheme}`);
  }
  const viewport = page.viewportSize() ?? SMALL_VIEWPORT;
  await page.setViewportSize(SMALL_VIEWPORT);
  for (const language of ['fr', 'de'] as const) {
    await setLanguage(page, language);
    await saveScreenshot(page, REVIEW_DIRECTORY, `${name}-small-${language}`);
  }
  await page.emulateMedia({ colorScheme: 'dark' });
  const restoreText = await enlargeText(page);
  await saveScreenshot(page, REVIEW_DIRECTORY, `${name}-small-de-large-text`);
  await restoreText();
  await page.emulateMedia({ colorScheme: 'light' });
  await setLanguage(page, 'system');
  await page.setViewportSize(viewport);
}
