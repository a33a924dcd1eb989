import { z } from 'zod';

import { deferText } from '@/services/deferred-text';
import { parseInteger } from '@/services/integer-text';

/** Creates the schema of a text field that holds a whole number of `unit`. Blank text is null. */
export function createIntegerSchema(unit: 'm' | 'g', { min = 0, max }: { min?: number; max: number }) {
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : parseInteger(text, [unit])))
    .refine((value) => value === null || (value >= min && value <= max), {
      error: deferText('review.integerRange', { min, max }),
    });
}
