import type { ZoneSource } from '@/services/api-schema.gen';

const PLACEHOLDER = '{}';

/** Returns the part of `text` that the placeholder of `key` matches, or null when `key` does not match. */
function matchPlaceholder(key: string, text: string): string | null {
  const index = key.indexOf(PLACEHOLDER);
  if (index === -1) return null;
  const prefix = key.slice(0, index);
  const suffix = key.slice(index + PLACEHOLDER.length);
  const isMatch = text.length > prefix.length + suffix.length && text.startsWith(prefix) && text.endsWith(suffix);
  return isMatch ? text.slice(prefix.length, text.length - suffix.length) : null;
}

/**
 * Translates a text of a source or of one of its zones. An exact key wins, and then the longest key with a placeholder.
 * A text without an entry is returned unchanged.
 */
export function translateSourceText(text: string, translations: ZoneSource['translations'], language: string): string {
  let best = { keyLength: 0, translation: text };
  for (const [key, value] of Object.entries(translations?.[language] ?? {})) {
    if (key === text) return value;
    const variablePart = key.length > best.keyLength ? matchPlaceholder(key, text) : null;
    // A replacement string would expand patterns such as "$&" in `variablePart`.
    if (variablePart !== null)
      best = { keyLength: key.length, translation: value.replace(PLACEHOLDER, () => variablePart) };
  }
  return best.translation;
}
