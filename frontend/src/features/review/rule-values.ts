import { z } from 'zod';

import type { CountryRule, ZoneSource } from '@/services/api-schema.gen';
import { deferText } from '@/services/deferred-text';
import { createTextSchema } from '@/services/text-schema';

import { createIntegerSchema } from './integer-schema';

export const MAX_SUMMARY_LENGTH = 2000;
export const REGISTRATION_REQUIREMENTS = ['by_weight', 'always', 'none', 'unknown'] as const;

export const ruleFormSchema = z
  .object({
    defaultMaxAltitudeM: createIntegerSchema('m', { max: 1000 }),
    registration: z.enum(REGISTRATION_REQUIREMENTS),
    registrationAboveG: createIntegerSchema('g', { max: 25_000 }),
    registrationIncludesThreshold: z.boolean(),
    registrationIfCamera: z.boolean(),
    summary: createTextSchema({ min: 1, max: MAX_SUMMARY_LENGTH }),
    authority: createTextSchema({ min: 1, max: 120 }),
    officialMapUrl: createTextSchema({ max: 500 })
      .refine((url) => /^(https?:\/\/\S+)?$/.test(url), { error: deferText('review.rule.invalidUrl') })
      .transform((url) => url || null),
  })
  .refine((rule) => rule.registration !== 'by_weight' || rule.registrationAboveG !== null, {
    path: ['registrationAboveG'],
    error: deferText('common.required'),
  });

export type RuleValues = z.input<typeof ruleFormSchema>;

export function getRuleValues(rule: CountryRule): RuleValues {
  return {
    defaultMaxAltitudeM: String(rule.defaultMaxAltitudeM ?? ''),
    registration: rule.registration,
    registrationAboveG: String(rule.registrationAboveG ?? ''),
    registrationIncludesThreshold: rule.registrationIncludesThreshold,
    registrationIfCamera: rule.registrationIfCamera,
    summary: rule.summary,
    authority: rule.authority,
    officialMapUrl: rule.officialMapUrl ?? '',
  };
}

/** Lists the sources of `countryCode`, then the worldwide ones. */
export function listCountrySources(sources: ZoneSource[], countryCode: string): ZoneSource[] {
  return [
    ...sources.filter(({ countryCodes }) => countryCodes.includes(countryCode)),
    ...sources.filter(({ countryCodes }) => countryCodes.length === 0),
  ];
}

/** True when a source holds all current official zones. Without one, a published rule can give a wrong Allowed. */
export function hasOfficialCoverage(sources: ZoneSource[]): boolean {
  return sources.some(({ kind, partial, expired }) => kind === 'official' && !partial && !expired);
}
