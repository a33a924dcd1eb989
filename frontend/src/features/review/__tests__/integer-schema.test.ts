import { resolveText } from '@/services/deferred-text';
import { i18n } from '@/services/i18n';

import { createIntegerSchema } from '../integer-schema';

const schema = createIntegerSchema('m', { max: 25_000 });

it.each([
  ['', null],
  ['0', 0],
  [' 120 m', 120],
  ['1 500', 1500],
  ['25,000m', 25_000],
])('reads "%s" as %s', (text, expectedValue) => {
  expect(schema.parse(text)).toBe(expectedValue);
});

it.each(['1.5', '-1', '25001', '1e3', '400 ft', 'high'])('refuses "%s" and names the range', (text) => {
  const message = schema.safeParse(text).error?.issues[0]?.message ?? '';
  expect(resolveText(message, i18n.t)).toBe('Enter a whole number from 0 to 25000.');
});
