import type { DroneModel } from '@/services/api-schema.gen';
import { i18n } from '@/services/i18n';

import { getModelName } from './drone-catalogue';

/** `model` is null for a custom build, and for a `modelId` whose catalogue entry has not loaded. */
export function getModelLabel(modelId: string | null, model: DroneModel | null): string {
  if (model) return getModelName(model);
  return i18n.t(modelId === null ? 'fleet.customBuild' : 'fleet.catalogueModel');
}
