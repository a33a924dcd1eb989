import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { VerdictSummaryCard } from '@/features/legality/components/VerdictSummaryCard';
import { ZoneList } from '@/features/legality/components/ZoneList';
import { useSpotVerdict } from '@/features/legality/hooks/use-spot-verdicts';
import type { SpotWithCoverage } from '@/features/legality/spot-verdict';
import { LightCard } from '@/features/planning/components/LightCard';
import { getTimeZone } from '@/features/planning/time-zone';
import { UnpublishSpotButton } from '@/features/review/components/UnpublishSpotButton';
import { openEditSpot } from '@/features/submissions/open-spot-form';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTheme } from '@/hooks/use-theme';
import type { Spot } from '@/services/api-schema.gen';

import { OfflineSpotsBanner } from './OfflineSpotsBanner';
import { SpotActions } from './SpotActions';
import { SpotTitle } from './SpotTitle';

interface SpotDetailBodyProps {
  spot: Spot & SpotWithCoverage;
  isOffline: boolean;
  onOpenCheck: () => void;
}

export function SpotDetailBody({ spot, isOffline, onOpenCheck }: SpotDetailBodyProps) {
  const { tw } = useTheme();
  const { t, i18n } = useTranslation();
  const description = spot.descriptionTranslations?.[i18n.language] || spot.description;
  const verdict = useSpotVerdict(spot);
  // Without a connection the verdict card has the label. The banner is for a server that does not answer.
  const isServerUnreachable = useIsOnline() && isOffline;
  return (
    <View style={tw`-mt-6 gap-3.5 rounded-t-sheet bg-background px-4 pb-6 pt-5`}>
      <SpotTitle spot={spot} />
      {spot.status !== 'approved' && (
        <Banner
          icon={EyeOffIcon}
          tone={spot.status === 'rejected' ? 'prohibited' : 'unknown'}
          title={t(`submissions.status.${spot.status}`)}
          message={spot.rejectReason ?? t('spots.unpublishedNote')}
          action={{ label: t('common.edit'), onPress: () => openEditSpot(spot.id) }}
        />
      )}
      {isServerUnreachable && spot.coverage && <OfflineSpotsBanner fetchedAtMs={spot.coverage.fetchedAtMs} />}
      <VerdictSummaryCard verdict={verdict} onPress={onOpenCheck} />
      {description !== '' && <Text selectable>{description}</Text>}
      <View style={tw`flex-row flex-wrap gap-2`}>
        {spot.styles.map((style) => (
          <Chip key={style} label={t(`spots.styles.${style}`)} />
        ))}
      </View>
      <ZoneList verdict={verdict} timeZone={getTimeZone(spot)} />
      <LightCard point={spot} />
      <SpotActions spot={spot} />
      <UnpublishSpotButton spot={spot} />
    </View>
  );
}
