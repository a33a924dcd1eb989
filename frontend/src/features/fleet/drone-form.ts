import { z } from 'zod';

import type { Drone, DroneModel } from '@/services/api-schema.gen';
import { createTextSchema } from '@/services/text-schema';

import { weightSchema } from './weight-schema';

const optionalIdentifierSchema = createTextSchema({ max: 60 }).transform((text) => text || null);

export const droneFormSchema = z.object({
  modelId: z.string().nullable(),
  nickname: createTextSchema({ min: 1, max: 40 }),
  weightG: weightSchema,
  hasCamera: z.boolean(),
  serial: optionalIdentifierSchema,
  registrationNo: optionalIdentifierSchema,
});

export type DroneFormValues = z.input<typeof droneFormSchema>;
export type DroneFormOutput = z.output<typeof droneFormSchema>;

export function buildDroneFormValues(drone?: Drone): DroneFormValues {
  return {
    modelId: drone?.modelId ?? null,
    nickname: drone?.nickname ?? '',
    weightG: drone ? String(drone.weightG) : '',
    hasCamera: drone?.hasCamera ?? true,
    serial: drone?.serial ?? '',
    registrationNo: drone?.registrationNo ?? '',
  };
}

/** Prefills the figures of `model`, unless it is the current one. Null is a custom build, which keeps the figures. */
export function applyModel(values: DroneFormValues, model: DroneModel | null): DroneFormValues {
  if (!model) return { ...values, modelId: null };
  if (model.id === values.modelId) return values;
  return { ...values, modelId: model.id, weightG: String(model.weightG), hasCamera: model.hasCamera };
}
