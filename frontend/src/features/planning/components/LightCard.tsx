import { useId, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { ListSection } from '@/components/ListSection';
import { StatRow } from '@/components/StatRow';
import { Text } from '@/components/Text';
import { useCurrentTimeMs } from '@/features/legality/hooks/use-current-time';
import { useTheme } from '@/hooks/use-theme';

import { useLightStats } from '../hooks/use-light-stats';
import type { DayLight, LightPhase } from '../light';
import { formatUtcOffset, getTimeZone } from '../time-zone';

const BAR_HEIGHT = 8;
/** The colours of the sky, which are the same in both schemes. */
const PHASE_COLORS: Record<LightPhase, string> = {
  night: '#2A3A5E',
  twilight: '#8A6FB0',
  golden: '#FFB020',
  day: '#8FD3FF',
};

function LightBar({ light }: { light: DayLight }) {
  const { tw } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={tw`h-4 justify-center`}>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            {light.phases.map((phase, index) => (
              <Stop key={index} offset={index / (light.phases.length - 1)} stopColor={PHASE_COLORS[phase]} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={`url(#${gradientId})`} />
      </Svg>
      <View
        style={[
          tw`absolute -ml-2 h-4 w-4 rounded-full border-2 border-surface bg-text`,
          { left: `${light.dayFraction * 100}%` },
        ]}
      />
    </View>
  );
}

/** Sunrise, golden hour and sunset at `point` in its time zone, for today or for the day of `atMs`. */
export function LightCard({ point: { lat, lng }, atMs, title }: { point: MapPoint; atMs?: number; title?: string }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const nowMs = useCurrentTimeMs();
  const timeMs = atMs ?? nowMs;
  const timeZone = useMemo(() => getTimeZone({ lat, lng }), [lat, lng]);
  const { light, stats } = useLightStats({ lat, lng }, timeMs, timeZone);
  const notes = [
    light.polarState && t(`planning.light.${light.polarState}Note`),
    t('planning.time.localTime', { offset: formatUtcOffset(timeMs, timeZone) }),
  ];
  return (
    <ListSection title={title}>
      <View style={tw`gap-2 px-3.5 py-3`}>
        <StatRow stats={stats} />
        <LightBar light={light} />
        <Text variant="secondary" color="textMuted">
          {notes.filter(Boolean).join(' ')}
        </Text>
      </View>
    </ListSection>
  );
}
