import { z } from 'zod';

import type { Zone } from '@/services/api-schema.gen';

import { isValidPoint } from './containment';
import { ZONE_TYPES_BY_SEVERITY, type ZoneCoverage } from './verdict';

/** Every zone that intersects a grid cell. */
export interface CellData extends ZoneCoverage {
  zones: Zone[];
}

function isPosition(value: unknown): value is [number, number] {
  if (!Array.isArray(value)) return false;
  const [lng, lat]: unknown[] = value;
  return typeof lng === 'number' && typeof lat === 'number' && isValidPoint({ lat, lng });
}

/** turf gives wrong results for an open ring. A schema for each vertex would be too slow on Hermes. */
function isClosedRing(value: unknown): boolean {
  if (!Array.isArray(value) || value.length < 4 || !value.every(isPosition)) return false;
  return String(value[0]) === String(value.at(-1));
}

export const timestampSchema = z.iso.datetime({ offset: true });

const zoneSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  sourceId: z.string(),
  name: z.string(),
  type: z.enum(ZONE_TYPES_BY_SEVERITY),
  // The category never affects the verdict, so one that a later server adds must not invalidate the cell.
  category: z
    .enum([
      'airport',
      'airfield',
      'heliport',
      'country',
      'park',
      'city',
      'government',
      'heritage',
      'military',
      'nuclear',
      'other',
    ])
    .catch('other'),
  maxAltitudeM: z.number().nullable(),
  authority: z.string(),
  authorityUrl: z.string().nullable(),
  notes: z.string(),
  conditions: z.string(),
  schedule: z.string(),
  floor: z.object({ altitudeM: z.number(), reference: z.enum(['ground', 'sea_level', 'unknown']) }).nullable(),
  validFrom: timestampSchema.nullable(),
  validTo: timestampSchema.nullable(),
  version: z.number(),
  updatedAt: z.string(),
  geometry: z.object({ type: z.literal('Polygon'), coordinates: z.array(z.custom<number[][]>(isClosedRing)).min(1) }),
});

export const zoneListSchema = z.object({
  items: z.array(zoneSchema),
  complete: z.literal(true),
  publishedCountryCodes: z.array(z.string()),
});

export const cellDataSchema: z.ZodType<CellData> = z.object({
  zones: z.array(zoneSchema),
  publishedCountryCodes: z.array(z.string()),
  fetchedAtMs: z.number(),
});
