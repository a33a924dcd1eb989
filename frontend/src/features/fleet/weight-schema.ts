import { z } from 'zod';

import { i18n } from '@/services/i18n';

const MIN_WEIGHT_G = 1;
const MAX_WEIGHT_G = 25_000;

/** Whole grams, with optional thousands separators and unit. */
const WEIGHT_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[.,'’\s]\d{3})+)\s*g?$/i;

/** Returns null unless `text` is a whole number of grams from 1 to 25,000. */
export function parseWeightG(text: string): number | null {
  const digits = WEIGHT_PATTERN.exec(text.normalize('NFKC').trim())?.[1]?.replace(/\D/g, '');
  const weightG = Number(digits);
  return weightG >= MIN_WEIGHT_G && weightG <= MAX_WEIGHT_G ? weightG : null;
}

/** Converts the text of a weight field to grams. */
export const weightSchema = z
  .string()
  .transform(parseWeightG)
  .pipe(z.number({ error: () => i18n.t('fleet.form.weightInvalid') }));
