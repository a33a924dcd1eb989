import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import CrosshairIcon from 'lucide-react-native/icons/crosshair';
import DroneIcon from 'lucide-react-native/icons/drone';
import GlobeIcon from 'lucide-react-native/icons/globe';
import LinkIcon from 'lucide-react-native/icons/link-2-off';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import SearchIcon from 'lucide-react-native/icons/search';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { measureDistanceM } from '@/features/legality/geodesy';
import { useCountryName } from '@/features/legality/hooks/use-country-name';
import { useDevicePosition } from '@/features/location/store';
import { useFormatter } from '@/hooks/use-formatter';
import type { SearchResult } from '@/services/api-schema.gen';

import { formatCoordinates } from '../coordinates';
import type { SearchState } from '../hooks/use-search';
import { SearchSkeleton } from './SearchSkeleton';

const RESULT_ICONS = { spot: DroneIcon, place: MapPinIcon, country: GlobeIcon };

function SearchResultRow({ result, onPress }: { result: SearchResult; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const getCountryName = useCountryName();
  const position = useDevicePosition();
  const isCountry = result.type === 'country';
  const countryName = result.countryCode && getCountryName(result.countryCode);
  const location = isCountry ? '' : [result.region, countryName].filter(Boolean).join(', ');
  return (
    <ListRow
      icon={RESULT_ICONS[result.type]}
      tone={result.type === 'spot' ? 'accent' : 'unknown'}
      title={(isCountry && countryName) || result.name}
      subtitle={[result.type !== 'place' && t(`map.search.${result.type}`), location].filter(Boolean).join(' · ')}
      value={position && !isCountry ? formatDistance(measureDistanceM(position.point, result)) : undefined}
      trailingIcon={null}
      onPress={onPress}
    />
  );
}

interface SearchResultsProps {
  state: SearchState;
  onSelectResult: (result: SearchResult) => void;
  /** Opens the point or the spot link that was pasted. */
  onSubmit: () => void;
}

export function SearchResults({ state, onSelectResult, onSubmit }: SearchResultsProps) {
  const { t } = useTranslation();
  switch (state.type) {
    case 'blank':
      return <EmptyState icon={SearchIcon} title={t('map.search.hintTitle')} message={t('map.search.hintMessage')} />;
    case 'loading':
      return <SearchSkeleton />;
    case 'error':
      return <ErrorState error={state.error} onRetry={state.retry} />;
    case 'unreadableLink':
      return <EmptyState icon={LinkIcon} title={t('map.search.linkTitle')} message={t('map.search.linkMessage')} />;
    case 'spotLink':
      return (
        <ListSection>
          <ListRow icon={DroneIcon} title={t('map.search.openSpot')} onPress={onSubmit} />
        </ListSection>
      );
    case 'point':
      return (
        <ListSection>
          <ListRow
            icon={CrosshairIcon}
            title={formatCoordinates(state.point)}
            subtitle={t('map.search.checkPoint')}
            onPress={onSubmit}
          />
        </ListSection>
      );
    case 'results':
      if (state.results.length === 0) {
        return (
          <EmptyState icon={SearchXIcon} title={t('map.search.emptyTitle')} message={t('map.search.emptyMessage')} />
        );
      }
      return (
        <>
          {state.isOffline && <Banner icon={CloudOffIcon} message={t('map.search.offline')} />}
          <ListSection>
            {state.results.map((result) => (
              <SearchResultRow
                key={`${result.type}-${result.id}`}
                result={result}
                onPress={() => onSelectResult(result)}
              />
            ))}
          </ListSection>
        </>
      );
  }
}
