import { z } from 'zod';

import { deferText } from '@/services/deferred-text';
import { parseInteger } from '@/services/integer-text';

const MIN_WEIGHT_G = 1;
const MAX_WEIGHT_G = 25_000;

/** Returns null unless `text` is a whole number of grams from 1 to 25,000. */
export function parseWeightG(text: string): number | null {
  const weightG = parseInteger(text, ['g']);
  return weightG >= MIN_WEIGHT_G && weightG <= MAX_WEIGHT_G ? weightG : null;
}

/** Converts the text of a weight field to grams. */
export const weightSchema = z
  .string()
  .transform(parseWeightG)
  .pipe(z.number({ error: deferText('fleet.form.weightInvalid') }));
