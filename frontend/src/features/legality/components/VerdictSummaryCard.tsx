import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { ICON_SIZES } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTheme } from '@/hooks/use-theme';

import { useAgeText } from '../hooks/use-age-text';
import { VERDICT_ICONS } from '../icons';
import type { Verdict } from '../verdict';

function useSummaryTexts({ status, zones, maxAltitudeM, unknownReason, fetchedAtMs }: Verdict) {
  const { t } = useTranslation();
  const { formatAltitude, formatDate } = useFormatter();
  const getAgeText = useAgeText();
  const isOnline = useIsOnline();

  const zoneText = zones.length > 0 ? t('legality.zoneCount', { count: zones.length }) : t('legality.noZones');
  const details = [unknownReason ? t(`legality.unknown.${unknownReason}.title`) : zoneText];
  if (fetchedAtMs !== null && !isOnline) details.push(t('legality.offline', { date: formatDate(fetchedAtMs) }));
  if (fetchedAtMs !== null && isOnline) details.push(t('legality.checkedAgo', { age: getAgeText(fetchedAtMs) }));
  const title =
    status === 'allowed' && maxAltitudeM !== null
      ? t('legality.allowedUpTo', { altitude: formatAltitude(maxAltitudeM) })
      : t(`legality.status.${status}`);
  return { title, detail: details.join(' · ') };
}

export function VerdictSummaryCard({ verdict, onPress }: { verdict: Verdict; onPress?: () => void }) {
  const { tw, colors } = useTheme();
  const { title, detail } = useSummaryTexts(verdict);
  const { status } = verdict;
  const Icon = VERDICT_ICONS[status];
  return (
    <Card onPress={onPress} style={tw`flex-row items-center gap-3 border-${status}/40 bg-${status}/8 px-3.5 py-3`}>
      <Icon size={ICON_SIZES.large} color={colors[status]} />
      <View style={tw`flex-1`}>
        <Text variant="heading" color={status}>
          {title}
        </Text>
        <Text variant="secondary" color="textMuted">
          {detail}
        </Text>
      </View>
      {onPress && <ChevronRightIcon size={ICON_SIZES.medium} color={colors.textMuted} />}
    </Card>
  );
}
