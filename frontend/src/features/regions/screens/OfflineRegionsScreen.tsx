import DownloadIcon from 'lucide-react-native/icons/download';
import InfoIcon from 'lucide-react-native/icons/info';
import PlusIcon from 'lucide-react-native/icons/plus';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { useHasPlus } from '@/features/billing/plan';
import { requirePlus } from '@/features/billing/plan-gate';
import type { RootScreenProps } from '@/navigation/route-params';

import { RegionCard } from '../components/RegionCard';
import { useRegionStore } from '../store';

export function OfflineRegionsScreen({ navigation }: RootScreenProps<'OfflineRegions'>) {
  const { t } = useTranslation();
  const regions = useRegionStore((state) => state.regions);
  const hasPlus = useHasPlus();
  const addButton = (
    <Button
      label={t(hasPlus ? 'regions.add' : 'regions.addWithPlus')}
      icon={hasPlus ? PlusIcon : SparklesIcon}
      onPress={() => requirePlus(() => navigation.navigate('RegionPicker'))}
    />
  );

  return (
    <StackScreen title={t('regions.title')} footer={regions.length > 0 && addButton}>
      <ScreenScrollView>
        {regions.length === 0 ? (
          <EmptyState icon={DownloadIcon} title={t('regions.emptyTitle')} message={t('regions.emptyMessage')}>
            {addButton}
          </EmptyState>
        ) : (
          <>
            {!hasPlus && <Banner icon={SparklesIcon} tone="accent" message={t('regions.withoutPlus')} />}
            {regions.map((region) => (
              <RegionCard key={region.id} region={region} />
            ))}
            <Banner icon={InfoIcon} message={t('regions.baseMapNote')} />
          </>
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}
