import { useNavigation } from '@react-navigation/native';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import ClockIcon from 'lucide-react-native/icons/clock';
import DownloadIcon from 'lucide-react-native/icons/download';
import HeartIcon from 'lucide-react-native/icons/heart';
import MapPinPlusIcon from 'lucide-react-native/icons/map-pin-plus';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { requireSignIn } from '@/features/auth/sign-in-gate';
import { useRecords } from '@/features/offline/hooks/use-records';
import { useRegionText } from '@/features/regions/hooks/use-region-text';
import { useRegionStore } from '@/features/regions/store';

export function FlyingSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const favouriteCount = useRecords('favourites').entries.length;
  const pendingCount = useRecords('spots').entries.filter(({ record }) => record.status === 'pending').length;
  const { getRegionName } = useRegionText();
  const regionNames = useRegionStore((state) => state.regions).map(getRegionName);

  return (
    <ListSection title={t('profile.sections.flying')}>
      <ListRow
        icon={HeartIcon}
        title={t('profile.favourites')}
        value={favouriteCount > 0 ? String(favouriteCount) : undefined}
        onPress={() => requireSignIn(() => navigation.navigate('Favourites'))}
      />
      <ListRow
        icon={MapPinPlusIcon}
        title={t('profile.submissions')}
        badge={
          pendingCount > 0 && (
            <Badge tone="restricted" icon={ClockIcon} label={t('profile.pendingCount', { number: pendingCount })} />
          )
        }
        onPress={() => requireSignIn(() => navigation.navigate('MySubmissions'))}
      />
      <ListRow
        icon={DownloadIcon}
        title={t('profile.regions')}
        value={regionNames.join(', ')}
        onPress={() => navigation.navigate('OfflineRegions')}
      />
      <ListRow icon={BookOpenIcon} title={t('profile.rules')} onPress={() => navigation.navigate('CountryRules')} />
    </ListSection>
  );
}
