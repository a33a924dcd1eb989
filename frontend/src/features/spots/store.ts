import { create } from 'zustand';

import type { VerdictStatus } from '@/features/legality/verdict';
import type { SpotStyle } from '@/services/api-schema.gen';

export interface SpotFilters {
  /** A spot matches when it has any of these. Empty matches every spot. */
  styles: SpotStyle[];
  isAllowedOnly: boolean;
}

const NO_FILTERS: SpotFilters = { styles: [], isAllowedOnly: false };

/** The Map tab and the Spots tab share these filters. */
export const useSpotFilterStore = create<SpotFilters>()(() => NO_FILTERS);

export function toggleStyleFilter(style: SpotStyle): void {
  useSpotFilterStore.setState(({ styles }) => ({
    styles: styles.includes(style) ? styles.filter((selected) => selected !== style) : [...styles, style],
  }));
}

export function toggleAllowedOnlyFilter(): void {
  useSpotFilterStore.setState(({ isAllowedOnly }) => ({ isAllowedOnly: !isAllowedOnly }));
}

export function clearFilters(): void {
  useSpotFilterStore.setState(NO_FILTERS);
}

export function matchesFilters(
  spot: { styles: SpotStyle[]; verdict: { status: VerdictStatus } },
  filters: SpotFilters,
) {
  if (filters.isAllowedOnly && spot.verdict.status !== 'allowed') return false;
  return filters.styles.length === 0 || spot.styles.some((style) => filters.styles.includes(style));
}
