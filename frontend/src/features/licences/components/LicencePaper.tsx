import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { ICON_SIZES } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { Licence } from '@/services/api-schema.gen';

import { useLicenceStatus } from '../hooks/use-licence-status';
import { Identifier } from './Identifier';
import { ViewScanRow } from './ViewScanRow';

export function LicencePaper({ licence, today }: { licence: Licence; today: string }) {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatter();
  const { label, tone, icon: Icon } = useLicenceStatus(licence, today);
  const start = formatCalendarDate(licence.issuedOn);
  const period = licence.expiresOn
    ? `${start} – ${formatCalendarDate(licence.expiresOn)}`
    : t('licences.validFrom', { date: start });
  return (
    <Card>
      <View style={tw`gap-0.5 px-4 py-3`}>
        <Identifier variant={licence.type === 'registration' ? 'display' : 'title'}>{licence.number}</Identifier>
        <Text variant="bodyLarge">{licence.authority}</Text>
      </View>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3 bg-${tone}/8 px-4 py-2.5`}>
        <View style={tw`shrink flex-row items-center gap-1.5`}>
          <Icon size={ICON_SIZES.medium} color={colors[tone]} strokeWidth={2.4} />
          <Text variant="heading" color={tone} style={tw`shrink`}>
            {label}
          </Text>
        </View>
        <Text>{period}</Text>
      </View>
      <ViewScanRow licence={licence} />
    </Card>
  );
}
