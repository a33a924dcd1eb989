/** Digits with optional thousands separators and unit. "1.5" does not match, so it is never read as 15. */
const WHOLE_NUMBER_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[.,'’\s]\d{3})+)\s*([a-z]*)$/i;

/** Reads a typed whole number, which may end with `unit`. Returns NaN for any other text. */
export function parseWholeNumber(text: string, unit: 'm' | 'g'): number {
  const [, digits, typedUnit] = WHOLE_NUMBER_PATTERN.exec(text.normalize('NFKC').trim()) ?? [];
  return digits && (!typedUnit || typedUnit.toLowerCase() === unit) ? Number(digits.replace(/\D/g, '')) : NaN;
}
