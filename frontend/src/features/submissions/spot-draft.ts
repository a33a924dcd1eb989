import { z } from 'zod';

import { areSpotValuesEqual, spotValuesSchema, type SpotValues } from './spot-values';

export const FORM_STEPS = ['location', 'details', 'photos'] as const;
export type FormStep = (typeof FORM_STEPS)[number];

export const spotDraftSchema = z.object({
  /** The id of the record, so that a draft that outlives its submission cannot create a second spot. */
  recordId: z.string(),
  step: z.enum(FORM_STEPS),
  values: spotValuesSchema,
  /** The values of the stored spot, or the empty values of a new one. */
  baseValues: spotValuesSchema,
});

export type SpotDraft = z.infer<typeof spotDraftSchema>;

/** True when `draft` exists and differs from `storedValues`. */
export function hasDraftChanges(draft: SpotDraft | null | undefined, storedValues: SpotValues): draft is SpotDraft {
  return !!draft && !areSpotValuesEqual(draft.values, storedValues);
}
