import { z } from 'zod';

import { isZoneActive, ZONE_TYPES_BY_SEVERITY } from '@/features/legality/verdict';
import type { ZoneSummary } from '@/services/api-schema.gen';
import { deferText } from '@/services/deferred-text';
import { createTextSchema } from '@/services/text-schema';

import { createIntegerSchema } from './integer-schema';

export const MAX_NOTES_LENGTH = 2000;

export const zoneFormSchema = z
  .object({
    name: createTextSchema({ min: 1, max: 120 }),
    type: z.enum(ZONE_TYPES_BY_SEVERITY),
    maxAltitudeM: createIntegerSchema('m', { max: 1000 }),
    authority: createTextSchema({ min: 1, max: 120 }),
    notes: createTextSchema({ max: MAX_NOTES_LENGTH }),
    validFrom: z.string().nullable(),
    validTo: z.string().nullable(),
  })
  .refine(({ validFrom, validTo }) => !validFrom || !validTo || Date.parse(validFrom) < Date.parse(validTo), {
    path: ['validTo'],
    error: deferText('review.zone.endBeforeStart'),
  });

export function getZoneValues(zone?: ZoneSummary): z.input<typeof zoneFormSchema> {
  return {
    name: zone?.name ?? '',
    type: zone?.type ?? 'restricted',
    maxAltitudeM: String(zone?.maxAltitudeM ?? ''),
    authority: zone?.authority ?? '',
    notes: zone?.notes ?? '',
    validFrom: zone?.validFrom ?? null,
    validTo: zone?.validTo ?? null,
  };
}

type ZoneEffect = Pick<ZoneSummary, 'type' | 'validFrom' | 'validTo'>;

/** True when `stored` rules out Allowed at `nowMs` and `edited` does not. */
export function isRestrictionLifted(stored: ZoneEffect, edited: ZoneEffect, nowMs: number): boolean {
  const isRestricting = (zone: ZoneEffect) => zone.type !== 'advisory' && isZoneActive(zone, nowMs);
  return isRestricting(stored) && !isRestricting(edited);
}
