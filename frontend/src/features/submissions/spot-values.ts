import { z } from 'zod';

import { SPOT_STYLES } from '@/features/spots/spot-styles';
import type { Spot } from '@/services/api-schema.gen';
import { deferText } from '@/services/deferred-text';
import { createTextSchema } from '@/services/text-schema';

export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_PHOTO_COUNT = 6;

const pointSchema = z.object({ lat: z.number(), lng: z.number() });
const stylesSchema = z.array(z.enum(SPOT_STYLES));
const photoIdsSchema = z.array(z.string());

/** The input of the form in any state of completion. `point` is null until the first step is confirmed. */
export const spotValuesSchema = z.object({
  point: pointSchema.nullable(),
  name: z.string(),
  description: z.string(),
  styles: stylesSchema,
  photoIds: photoIdsSchema,
});

export type SpotValues = z.infer<typeof spotValuesSchema>;

/** The rules of a submission. Its output is the input of the queued record. */
export const submissionSchema = z
  .object({
    point: pointSchema.nullable().pipe(pointSchema),
    name: createTextSchema({ min: 3, max: 60 }),
    description: createTextSchema({ max: MAX_DESCRIPTION_LENGTH }),
    styles: stylesSchema.min(1, { error: deferText('submissions.details.styleRequired') }),
    photoIds: photoIdsSchema.min(1, { error: deferText('submissions.photos.required') }).max(MAX_PHOTO_COUNT),
  })
  .transform(({ point, ...fields }) => ({ ...point, ...fields }));

export type Submission = z.output<typeof submissionSchema>;

export const EMPTY_SPOT_VALUES: SpotValues = { point: null, name: '', description: '', styles: [], photoIds: [] };

export function getSpotValues({ lat, lng, name, description, styles, photoIds }: Spot): SpotValues {
  return { point: { lat, lng }, name, description, styles, photoIds };
}

/** Ignores what the server ignores: surrounding spaces and the order of the styles. */
export function areSpotValuesEqual(first: SpotValues, second: SpotValues): boolean {
  const serializeValues = ({ point, name, description, styles, photoIds }: SpotValues) =>
    JSON.stringify([point?.lat, point?.lng, name.trim(), description.trim(), [...styles].sort(), photoIds]);
  return serializeValues(first) === serializeValues(second);
}

/** Returns `photoIds` with `photoId` at `newIndex`. */
export function movePhoto(photoIds: string[], photoId: string, newIndex: number): string[] {
  const otherIds = photoIds.filter((id) => id !== photoId);
  return [...otherIds.slice(0, newIndex), photoId, ...otherIds.slice(newIndex)];
}
