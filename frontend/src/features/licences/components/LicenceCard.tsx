import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { LICENCE_GRADIENTS, ON_LICENCE_GRADIENT } from '@/constants/theme';
import type { RecordEntry } from '@/features/offline/apply-pending-edits';
import { SyncBadge } from '@/features/offline/components/SyncBadge';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { Licence } from '@/services/api-schema.gen';

import { useLicenceStatus } from '../hooks/use-licence-status';
import { LICENCE_ICONS } from '../licence-types';
import { ViewScanRow } from './ViewScanRow';

const TYPE_ICON_SIZE = 28;
const TEXT_STYLE = { color: ON_LICENCE_GRADIENT };

function LicenceFace({ licence }: { licence: Licence }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const Icon = LICENCE_ICONS[licence.type];
  return (
    <LinearGradient colors={LICENCE_GRADIENTS[licence.type]} start={[0, 0]} end={[1, 1]} style={tw`gap-3 p-4`}>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1`}>
          <Text variant="heading" style={TEXT_STYLE}>
            {t(`licences.types.${licence.type}`)}
          </Text>
          <Text variant="secondary" style={TEXT_STYLE}>
            {licence.authority}
          </Text>
        </View>
        <Icon size={TYPE_ICON_SIZE} color={ON_LICENCE_GRADIENT} strokeWidth={1.6} />
      </View>
      <Text variant="bodyLarge" style={[TEXT_STYLE, { letterSpacing: 0.8 }]}>
        {licence.number}
      </Text>
    </LinearGradient>
  );
}

interface LicenceCardProps {
  entry: RecordEntry<'licences'>;
  today: string;
  onPress: () => void;
}

export function LicenceCard({ entry, today, onPress }: LicenceCardProps) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatter();
  const licence = entry.record;
  const { status, ...badge } = useLicenceStatus(licence, today);
  const startText = t('licences.validFrom', { date: formatCalendarDate(licence.issuedOn) });
  const endText = licence.expiresOn ? formatCalendarDate(licence.expiresOn) : t('licences.noExpiry');
  return (
    <Card testID="licence-card">
      <Touchable accessibilityHint={t('licences.edit')} onPress={onPress}>
        <LicenceFace licence={licence} />
        <View style={tw`flex-row flex-wrap items-center gap-1.5 px-4 py-2.5`}>
          <Badge {...badge} />
          <SyncBadge entry={entry} />
          <Text variant="secondary" color="textMuted" style={tw`ml-auto`}>
            {status === 'notYetValid' ? startText : endText}
          </Text>
        </View>
      </Touchable>
      <ViewScanRow licence={licence} />
    </Card>
  );
}
