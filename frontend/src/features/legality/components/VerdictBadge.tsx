import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';

import { VERDICT_ICONS } from '../icons';
import type { Verdict } from '../verdict';

interface VerdictBadgeProps {
  verdict: Pick<Verdict, 'status' | 'maxAltitudeM'>;
  /** Adds the altitude limit, but only to an allowed verdict: beside another one it would read as a permission. */
  showsAltitude?: boolean;
}

export function VerdictBadge({ verdict: { status, maxAltitudeM }, showsAltitude }: VerdictBadgeProps) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatAltitude } = useFormatter();
  return (
    <View style={tw`shrink flex-row flex-wrap items-center gap-x-2`}>
      <Badge label={t(`legality.status.${status}`)} tone={status} icon={VERDICT_ICONS[status]} />
      {showsAltitude && status === 'allowed' && maxAltitudeM !== null && (
        <Text variant="secondary" color="textMuted">
          {t('legality.upTo', { altitude: formatAltitude(maxAltitudeM) })}
        </Text>
      )}
    </View>
  );
}
