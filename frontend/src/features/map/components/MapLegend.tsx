import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListSection } from '@/components/ListSection';
import { Text } from '@/components/Text';
import { ICON_SIZES, ON_VERDICT_FILL, VERDICT_FILLS } from '@/constants/theme';
import { VERDICT_ICONS } from '@/features/legality/icons';
import { getZoneStatus, type VerdictStatus } from '@/features/legality/verdict';
import { useTheme } from '@/hooks/use-theme';

const PIN_STATUSES: VerdictStatus[] = ['allowed', 'restricted', 'prohibited', 'unknown'];
/** One type for each colour. */
const ZONE_TYPES = ['prohibited', 'restricted', 'advisory'] as const;

function LegendRow({ symbol, title, description }: { symbol: ReactNode; title: string; description?: string }) {
  const { tw } = useTheme();
  return (
    <View accessible style={tw`flex-row items-center gap-3 px-3.5 py-2`}>
      {symbol}
      <View style={tw`flex-1`}>
        <Text variant="control">{title}</Text>
        {description ? (
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

function PinSymbol({ status }: { status: VerdictStatus }) {
  const { tw } = useTheme();
  const Icon = VERDICT_ICONS[status];
  return (
    <View style={[tw`h-7 w-7 items-center justify-center rounded-full`, { backgroundColor: VERDICT_FILLS[status] }]}>
      <Icon size={ICON_SIZES.small} color={ON_VERDICT_FILL} strokeWidth={2.4} />
    </View>
  );
}

function ZoneSymbol({ color }: { color: string }) {
  const { tw } = useTheme();
  return <View style={[tw`h-5 w-7 rounded-md border-2`, { borderColor: color, backgroundColor: `${color}33` }]} />;
}

export function MapLegend() {
  const { t } = useTranslation();
  return (
    <>
      <ListSection title={t('map.legend.pins')} footer={t('map.legend.unpublished')}>
        {PIN_STATUSES.map((status) => (
          <LegendRow
            key={status}
            symbol={<PinSymbol status={status} />}
            title={t(`legality.status.${status}`)}
            description={t(`map.legend.${status}`)}
          />
        ))}
      </ListSection>
      <ListSection title={t('map.legend.zones')} footer={t('map.legend.hint')}>
        {ZONE_TYPES.map((type) => (
          <LegendRow
            key={type}
            symbol={<ZoneSymbol color={VERDICT_FILLS[getZoneStatus(type)]} />}
            title={t(`map.legend.${type}Zone`)}
          />
        ))}
      </ListSection>
    </>
  );
}
