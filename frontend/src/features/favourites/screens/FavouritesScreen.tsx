import HeartIcon from 'lucide-react-native/icons/heart';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { StackScreen } from '@/components/StackScreen';
import { PlanUsageRow } from '@/features/billing/components/PlanUsageRow';
import { RecordList } from '@/features/offline/components/RecordList';
import { useRecords } from '@/features/offline/hooks/use-records';
import type { RootScreenProps } from '@/navigation/route-params';

import { FavouriteRow } from '../components/FavouriteRow';
import { FavouritesAgeBanner } from '../components/FavouritesAgeBanner';

export function FavouritesScreen({ navigation }: RootScreenProps<'Favourites'>) {
  const { t } = useTranslation();
  const records = useRecords('favourites');
  return (
    <StackScreen title={t('favourites.title')}>
      <RecordList
        records={records}
        renderEntry={(entry) => <FavouriteRow entry={entry} fetchedAtMs={records.fetchedAtMs} />}
        header={records.fetchedAtMs !== null && <FavouritesAgeBanner fetchedAtMs={records.fetchedAtMs} />}
        footer={<PlanUsageRow collection="favourites" />}
        emptyState={
          <EmptyState icon={HeartIcon} title={t('favourites.emptyTitle')} message={t('favourites.emptyMessage')}>
            <Button
              label={t('favourites.browse')}
              icon={MapIcon}
              onPress={() => navigation.popTo('Tabs', { screen: 'Map' })}
            />
          </EmptyState>
        }
      />
    </StackScreen>
  );
}
