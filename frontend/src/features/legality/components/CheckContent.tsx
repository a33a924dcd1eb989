import XIcon from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapLine } from '@/adapters/map/map-adapter';
import { IconButton } from '@/components/IconButton';
import { Skeleton } from '@/components/Skeleton';
import { LightCard } from '@/features/planning/components/LightCard';
import { NearestAllowedSpots } from '@/features/planning/components/NearestAllowedSpots';
import { PlanningControls } from '@/features/planning/components/PlanningControls';
import { RoomToFly } from '@/features/planning/components/RoomToFly';
import { WalletSection } from '@/features/planning/components/WalletSection';
import { ZoneAnnouncements } from '@/features/planning/components/ZoneAnnouncements';
import { useNearestZoneLine } from '@/features/planning/hooks/use-nearest-zone-line';
import { usePlannedTimeStore } from '@/features/planning/store';
import { getTimeZone } from '@/features/planning/time-zone';
import { useTheme } from '@/hooks/use-theme';

import type { CheckedPoint } from '../checked-point';
import { usePointCheck } from '../hooks/use-point-check';
import { BorderNotices } from './BorderNotices';
import { CheckActions } from './CheckActions';
import { CheckStats } from './CheckStats';
import { CountryRuleSection } from './CountryRuleSection';
import { DataSources } from './DataSources';
import { PointLabel } from './PointLabel';
import { SavedDataNotice } from './SavedDataNotice';
import { UnknownExplanation } from './UnknownExplanation';
import { VerdictHeader, VerdictHeaderSkeleton } from './VerdictHeader';
import { ZoneList } from './ZoneList';

interface CheckContentProps {
  point: CheckedPoint;
  onClose: () => void;
  onLinesChange?: (lines: MapLine[]) => void;
}

/** The check, ordered by urgency: the verdict, its reasons, and then what helps to plan the flight. */
export function CheckContent({ point, onClose, onLinesChange }: CheckContentProps) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const plannedAtMs = usePlannedTimeStore((state) => state.plannedAtMs);
  const { check, error, isFetching } = usePointCheck(point, plannedAtMs);
  const timeZone = useMemo(() => getTimeZone(point), [point]);
  useNearestZoneLine(point, check, onLinesChange);

  return (
    <>
      <View>
        <View style={tw`flex-row items-start`}>
          {check ? <VerdictHeader check={check} /> : <VerdictHeaderSkeleton />}
          <IconButton icon={XIcon} color="textMuted" label={t('common.close')} onPress={onClose} style={tw`-mr-2`} />
        </View>
        <PointLabel point={point} />
        <PlanningControls timeZone={timeZone} />
      </View>
      {check ? (
        <>
          <SavedDataNotice check={check} error={error} isFetching={isFetching} />
          <ZoneAnnouncements check={check} timeZone={timeZone} />
          {check.verdict.status === 'allowed' && <BorderNotices point={point} />}
          <UnknownExplanation check={check} error={error} />
          <CheckStats point={point} check={check} timeZone={timeZone} />
          <ZoneList verdict={check.verdict} title={t('legality.why')} timeZone={timeZone} showsNotes={false} />
          {check.verdict.status !== 'allowed' && <BorderNotices point={point} />}
          <RoomToFly check={check} accuracyM={point.accuracyM} timeZone={timeZone} />
          {check.verdict.status !== 'allowed' && (
            <NearestAllowedSpots point={point} atMs={check.verdictInput.evaluatedAtMs} />
          )}
          {check.rule && <CountryRuleSection rule={check.rule} />}
          <WalletSection atMs={check.verdictInput.evaluatedAtMs} timeZone={timeZone} />
          <LightCard point={point} atMs={check.verdictInput.evaluatedAtMs} title={t('planning.light.title')} />
          <DataSources check={check} />
          <CheckActions point={point} />
        </>
      ) : (
        <>
          <Skeleton style={tw`h-18 rounded-card`} />
          <Skeleton style={tw`h-32 rounded-card`} />
        </>
      )}
    </>
  );
}
