import type { Page } from '@playwright/test';

const FONT_SCALE = 1.3;

/**
 * Scales every text as a system font size of 130% does on a phone, and returns the function that undoes it.
 * react-native-web has no font scale, so this adds a style sheet with one rule for each font size and line height in use.
 */
export async function enlargeText(page: Page): Promise<() => Promise<void>> {
  const styleElement = await page.evaluateHandle((scale) => {
    const rules = new Set<string>();
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')) {
      // The tab bar turns font scaling off.
      if (element.closest('[role=tab]')) continue;
      const { fontSize, lineHeight } = getComputedStyle(element);
      const metrics = `${fontSize}/${lineHeight}`;
      const scaledLineHeight = lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`;
      element.dataset.fontMetrics = metrics;
      rules.add(
        `[data-font-metrics="${metrics}"] {
          font-size: calc(${fontSize} * ${scale}) !important;
          line-height: ${scaledLineHeight} !important;
        }`,
      );
    }
    return document.head.appendChild(
      Object.assign(document.createElement('style'), { textContent: [...rules].join('\n') }),
    );
  }, FONT_SCALE);
  return () => styleElement.evaluate((element) => element.remove());
}
