import type { ParseKeys, TFunction } from 'i18next';

/**
 * Returns a reference to a translation, in the nesting syntax of i18next. A form keeps each error as a string, and a
 * translated string would stay in the language in which validation ran.
 */
export function deferText(key: ParseKeys, values: Record<string, number> = {}): string {
  return `$t(${key}, ${JSON.stringify(values)})`;
}

/** Translates a result of `deferText`. Any other `text` is returned unchanged. */
export function resolveText(text: string, t: TFunction): string {
  return t(text, { defaultValue: text });
}
