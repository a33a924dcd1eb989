import DownloadIcon from 'lucide-react-native/icons/download';
import ZoomInIcon from 'lucide-react-native/icons/zoom-in';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { useDependencies } from '@/hooks/use-dependencies';
import type { RootScreenProps } from '@/navigation/route-params';
import { hasErrorCode } from '@/services/api-error';
import { getErrorMessage } from '@/services/error-message';
import { showErrorToast } from '@/services/toast';

import { RegionPlanSkeleton, RegionPlanSummary } from '../components/RegionPlanSummary';
import { useRegionPlan } from '../hooks/use-region-plan';
import { useRegionText } from '../hooks/use-region-text';
import { addRegion, downloadRegion } from '../region-actions';

export function RegionPreviewScreen({ navigation, route }: RootScreenProps<'RegionPreview'>) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { getRegionName } = useRegionText();
  const { data: plan, error, refetch } = useRegionPlan(route.params.area);

  async function startDownload() {
    const regionId = await addRegion(dependencies.createId, route.params);
    navigation.popTo('OfflineRegions');
    await downloadRegion(dependencies, regionId);
  }

  function renderContent() {
    if (plan) return <RegionPlanSummary area={route.params.area} plan={plan} />;
    if (!error) return <RegionPlanSkeleton />;
    if (!hasErrorCode(error, 'region_too_large')) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <EmptyState icon={ZoomInIcon} title={t('regions.tooLarge')} message={getErrorMessage(error)}>
        <Button label={t('map.openMap')} onPress={() => navigation.popTo('Tabs', { screen: 'Map' })} />
      </EmptyState>
    );
  }

  const downloadButton = plan && (
    <Button label={t('regions.download')} icon={DownloadIcon} onPress={() => startDownload().catch(showErrorToast)} />
  );
  return (
    <StackScreen title={getRegionName(route.params)} footer={downloadButton}>
      <ScreenScrollView>{renderContent()}</ScreenScrollView>
    </StackScreen>
  );
}
