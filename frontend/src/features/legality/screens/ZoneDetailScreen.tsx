import ArrowDownToLineIcon from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLineIcon from 'lucide-react-native/icons/arrow-up-to-line';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CircleDashedIcon from 'lucide-react-native/icons/circle-dashed';
import ClockIcon from 'lucide-react-native/icons/clock';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { EditZoneButton } from '@/features/review/components/EditZoneButton';
import { useZoneSources } from '@/features/rules/hooks/use-zone-sources';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/navigation/route-params';
import type { ZoneSummary } from '@/services/api-schema.gen';

import { LinkRow } from '../components/LinkRow';
import { SourceRow } from '../components/SourceRow';
import { useSourceTranslation } from '../hooks/use-source-translation';
import { getZoneIcon } from '../icons';
import { getZoneStatus } from '../verdict';

function ZoneLimits({ zone, timeZone }: { zone: ZoneSummary; timeZone?: string }) {
  const { t } = useTranslation();
  const { formatAltitude, formatDateTime } = useFormatter();
  const { floor, maxAltitudeM, validFrom, validTo } = zone;
  const validity = [
    validFrom && t('legality.zone.from', { date: formatDateTime(validFrom, timeZone) }),
    validTo && t('legality.zone.until', { date: formatDateTime(validTo, timeZone) }),
  ].filter(Boolean);
  const floorText =
    floor && t(`legality.zone.floorAt.${floor.reference}`, { altitude: formatAltitude(floor.altitudeM) });
  return (
    <ListSection title={t('legality.zone.limits')} footer={zone.schedule ? t('legality.zone.scheduleNote') : undefined}>
      {zone.type !== 'prohibited' && maxAltitudeM !== null && (
        <ListRow
          icon={ArrowUpToLineIcon}
          title={t('legality.zoneLimit')}
          subtitle={t('legality.zone.limitDetail', { altitude: formatAltitude(maxAltitudeM) })}
        />
      )}
      <ListRow
        icon={ArrowDownToLineIcon}
        title={t('legality.zone.floor')}
        subtitle={floorText ?? t('legality.zone.floorAtSurface')}
      />
      <ListRow
        icon={CalendarIcon}
        title={t('legality.zone.validity')}
        subtitle={validity.join('\n') || t('legality.zone.permanent')}
      />
      {zone.schedule ? <ListRow icon={ClockIcon} title={t('legality.zone.schedule')} subtitle={zone.schedule} /> : null}
    </ListSection>
  );
}

function TextSection({ title, text }: { title: string; text: string }) {
  const { tw } = useTheme();
  if (!text) return null;
  return (
    <ListSection title={title}>
      <Text selectable style={tw`p-3.5`}>
        {text}
      </Text>
    </ListSection>
  );
}

export function ZoneDetailScreen({ route }: RootScreenProps<'ZoneDetail'>) {
  const { zone, timeZone } = route.params;
  const { tw } = useTheme();
  const { t } = useTranslation();
  const source = useZoneSources().find(({ id }) => id === zone.sourceId);
  const { translateZone, translateSource } = useSourceTranslation();
  const { name, authority, notes } = translateZone(zone);
  return (
    <StackScreen title={t('legality.zone.title')} action={<EditZoneButton zoneId={zone.id} />}>
      <ScreenScrollView>
        <View style={tw`gap-2`}>
          <Badge label={t(`legality.zoneType.${zone.type}`)} tone={getZoneStatus(zone.type)} icon={getZoneIcon(zone)} />
          <Text role="heading" variant="title" selectable>
            {name}
          </Text>
          <Text color="textMuted">{t(`legality.zoneMeaning.${zone.type}`)}</Text>
        </View>
        {source?.kind === 'estimated' && (
          <Banner icon={CircleDashedIcon} tone="restricted" message={t('legality.zone.approximateNote')} />
        )}
        <ZoneLimits zone={zone} timeZone={timeZone} />
        <TextSection title={t('legality.zone.notes')} text={notes} />
        <TextSection title={t('legality.zone.conditions')} text={zone.conditions} />
        {authority || zone.authorityUrl ? (
          <ListSection title={t('rules.authority')}>
            <LinkRow icon={LandmarkIcon} title={authority || t('rules.authority')} url={zone.authorityUrl} />
          </ListSection>
        ) : null}
        {source && (
          <ListSection title={t('legality.zone.source')} footer={translateSource(source).attribution}>
            <SourceRow source={source} />
          </ListSection>
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}
