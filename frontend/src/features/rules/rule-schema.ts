import { z } from 'zod';

import { timestampSchema } from '@/features/legality/zone-schema';
import type { CountryRule, ZoneSource } from '@/services/api-schema.gen';

export const countryRulesSchema: z.ZodType<CountryRule[]> = z.array(
  z.object({
    countryCode: z.string(),
    published: z.boolean(),
    publishedUntil: timestampSchema.nullable(),
    regime: z.enum(['open', 'permit', 'visitors_barred', 'banned']),
    defaultMaxAltitudeM: z.number().nullable(),
    registration: z.enum(['by_weight', 'always', 'none', 'unknown']),
    registrationAboveG: z.number().nullable(),
    registrationIncludesThreshold: z.boolean(),
    registrationIfCamera: z.boolean(),
    cameraRuleMinWeightG: z.number().nullable(),
    summary: z.string(),
    summaryTranslations: z.record(z.string(), z.string()),
    authority: z.string(),
    authorityUrl: z.string().nullable(),
    officialMapUrl: z.string().nullable(),
    reviewedOn: z.iso.date(),
    version: z.number(),
    updatedAt: z.string(),
  }),
);

export const zoneSourcesSchema: z.ZodType<ZoneSource[]> = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    kind: z.enum(['official', 'estimated', 'reviewer']),
    countryCodes: z.array(z.string()),
    partial: z.boolean(),
    expired: z.boolean(),
    dataDate: timestampSchema,
    attribution: z.string(),
    translations: z.record(z.string(), z.record(z.string(), z.string())).optional(),
  }),
);
