/** Digits with optional thousands separators and unit. "1.5" does not match, so it is never read as 15. */
const INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[.,'’\s]\d{3})+)\s*([a-z]*)$/;

/** Parses a whole number as users type it. Returns NaN for any other text, and for a unit that is not in `units`. */
export function parseInteger(text: string, units: string[]): number {
  const [, digits, unit] = INTEGER_PATTERN.exec(text.normalize('NFKC').trim().toLowerCase()) ?? [];
  return unit && !units.includes(unit) ? NaN : Number(digits?.replace(/\D/g, ''));
}
