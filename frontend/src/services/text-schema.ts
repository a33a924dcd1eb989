import { z } from 'zod';

import { i18n } from './i18n';

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Creates the schema of a trimmed text field. Its messages are translated when validation runs. */
export function createTextSchema({ min = 0, max }: { min?: number; max: number }) {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) >= min, {
      error: () => (min === 1 ? i18n.t('common.required') : i18n.t('common.tooShort', { min })),
    })
    .refine((text) => countCharacters(text) <= max, { error: () => i18n.t('common.tooLong', { max }) });
}
