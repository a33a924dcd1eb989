import { useTranslation } from 'react-i18next';

import { useCountryName } from '@/features/legality/hooks/use-country-name';
import { useFormatter } from '@/hooks/use-formatter';

import type { Region } from '../store';

const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_DISPLAYED_MEGABYTES = 0.1;

export function useRegionText() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const getCountryName = useCountryName();

  function getRegionName({ area, townName }: Pick<Region, 'area' | 'townName'>): string {
    if ('countryCode' in area) return getCountryName(area.countryCode);
    return townName ? t('regions.aroundTown', { town: townName }) : t('regions.mapArea');
  }

  function formatSize(sizeBytes: number): string {
    const megabytes = Math.max(sizeBytes / BYTES_PER_MEGABYTE, MIN_DISPLAYED_MEGABYTES);
    return t('regions.megabytes', { size: formatNumber(megabytes) });
  }

  return { getRegionName, formatSize };
}
