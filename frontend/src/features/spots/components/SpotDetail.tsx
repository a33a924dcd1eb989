import NavigationIcon from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { PullToRefresh } from '@/components/ScreenScrollView';
import type { CheckedPoint } from '@/features/legality/checked-point';
import { LegalitySheet } from '@/features/legality/components/LegalitySheet';
import type { SpotWithCoverage } from '@/features/legality/spot-verdict';
import { convertSpotToCheckedPoint } from '@/features/map/check-target';
import { useTheme } from '@/hooks/use-theme';
import type { Spot } from '@/services/api-schema.gen';

import { useSpotWithLaterZones } from '../hooks/use-later-zones';
import { openDirections } from '../sharing';
import { refetchSpots } from '../spot-queries';
import { SpotDetailBody } from './SpotDetailBody';
import { SpotDetailHeader } from './SpotDetailHeader';
import { SpotGallery } from './SpotGallery';

const GALLERY_HEIGHT_FRACTION = 0.36;
/** The height of the header, and of the gallery's edge that the body covers. */
const HEADER_OVERLAP = 88;

interface SpotDetailProps {
  spot: Spot & SpotWithCoverage;
  isOffline: boolean;
}

export function SpotDetail({ spot: fetchedSpot, isOffline }: SpotDetailProps) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const spot = useSpotWithLaterZones(fetchedSpot);
  const insets = useSafeAreaInsets();
  const galleryHeight = Math.round(useWindowDimensions().height * GALLERY_HEIGHT_FRACTION);
  const [isGalleryHidden, setIsGalleryHidden] = useState(false);
  const [checkedPoint, setCheckedPoint] = useState<CheckedPoint | null>(null);

  return (
    <View style={tw`flex-1 overflow-hidden bg-background`}>
      <View collapsable={false} style={[tw`flex-1`, { paddingBottom: insets.bottom }]}>
        <SpotDetailHeader spot={spot} isOpaque={isGalleryHidden} />
        <ScrollView
          refreshControl={<PullToRefresh onRefresh={refetchSpots} progressViewOffset={insets.top} />}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setIsGalleryHidden(nativeEvent.contentOffset.y > galleryHeight - insets.top - HEADER_OVERLAP)
          }
        >
          <View style={{ height: galleryHeight }}>
            <SpotGallery spot={spot} />
          </View>
          <SpotDetailBody
            spot={spot}
            isOffline={isOffline}
            onOpenCheck={() => setCheckedPoint(convertSpotToCheckedPoint(spot))}
          />
        </ScrollView>
        <View style={tw`border-t border-border px-4 py-3`}>
          <Button label={t('spots.directions')} icon={NavigationIcon} onPress={() => openDirections(spot)} />
        </View>
      </View>
      {checkedPoint && <LegalitySheet point={checkedPoint} onClose={() => setCheckedPoint(null)} />}
    </View>
  );
}
