import { z } from 'zod';

import { getValidated } from '@/features/legality/services/validated-request';
import type { DroneModelList } from '@/services/api-schema.gen';

export const droneModelListSchema: z.ZodType<DroneModelList> = z.object({
  cursor: z.string(),
  items: z.array(
    z.object({
      id: z.string(),
      maker: z.string(),
      name: z.string(),
      weightG: z.number(),
      class: z.string().nullable(),
      weightBasis: z.enum(['takeoff', 'dry']),
      hasCamera: z.boolean(),
      updatedAt: z.string(),
    }),
  ),
});

/** Lists the models that changed after the cursor `since`, or all models without it. */
export function listDroneModels(since?: string): Promise<DroneModelList> {
  return getValidated('/drone-models', droneModelListSchema, { since });
}
