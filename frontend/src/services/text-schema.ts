import { z } from 'zod';

import { deferText } from './deferred-text';

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Creates the schema of a trimmed text field. */
export function createTextSchema({ min = 0, max }: { min?: number; max: number }) {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) >= min, {
      error: min === 1 ? deferText('common.required') : deferText('common.tooShort', { min }),
    })
    .refine((text) => countCharacters(text) <= max, { error: deferText('common.tooLong', { max }) });
}
