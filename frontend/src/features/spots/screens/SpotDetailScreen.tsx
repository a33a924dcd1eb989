import MapPinXIcon from 'lucide-react-native/icons/map-pin-x';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { useTheme } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/navigation/route-params';

import { SpotDetail } from '../components/SpotDetail';
import { useSpot } from '../hooks/use-spot';
import { refetchSpots } from '../spot-queries';

function SpotDetailSkeleton() {
  const { tw } = useTheme();
  return (
    <SkeletonGroup style={tw`gap-3.5`}>
      <Skeleton style={tw`h-52 rounded-card`} />
      <Skeleton style={tw`h-7 w-3/5`} />
      <Skeleton style={tw`h-4 w-4/5`} />
      <Skeleton style={tw`h-17 rounded-card`} />
      <Skeleton style={tw`h-24 rounded-card`} />
    </SkeletonGroup>
  );
}

export function SpotDetailScreen({ route, navigation }: RootScreenProps<'SpotDetail'>) {
  const { t } = useTranslation();
  const state = useSpot(route.params.spotId);
  if (state.type === 'ready') return <SpotDetail spot={state.spot} isOffline={state.isOffline} />;
  return (
    <StackScreen title={t('spots.detailTitle')}>
      <ScreenScrollView>
        {state.type === 'loading' && <SpotDetailSkeleton />}
        {state.type === 'error' && <ErrorState error={state.error} onRetry={refetchSpots} />}
        {state.type === 'notFound' && (
          <EmptyState
            icon={MapPinXIcon}
            tone="unknown"
            title={t('spots.notFoundTitle')}
            message={t('spots.notFoundMessage')}
          >
            <Button label={t('map.openMap')} onPress={() => navigation.popTo('Tabs', { screen: 'Map' })} />
          </EmptyState>
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}
