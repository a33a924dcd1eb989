import { z } from 'zod';

import { i18n } from '@/services/i18n';

/** Digits with optional thousands separators and unit. "1.5" does not match, so it is never read as 15. */
const INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[.,'’\s]\d{3})+)\s*[mg]?$/i;

/** Creates the schema of a text field that holds a whole number. Blank text is null. */
export function createIntegerSchema({ min = 0, max }: { min?: number; max: number }) {
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : Number(INTEGER_PATTERN.exec(text)?.[1]?.replace(/\D/g, ''))))
    .refine((value) => value === null || (value >= min && value <= max), {
      error: () => i18n.t('review.integerRange', { min, max }),
    });
}
