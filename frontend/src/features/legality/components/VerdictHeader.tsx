import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { ON_VERDICT_FILL, VERDICT_FILLS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { playOutcomeHaptic } from '@/services/haptics';

import { VERDICT_ICONS } from '../icons';
import type { PointCheck } from '../point-check';

const ICON_SIZE = 30;
const HAPTIC_OUTCOMES = { allowed: 'success', restricted: 'warning', prohibited: 'error', unknown: 'warning' } as const;

function getMeaningKey({ verdict: { status, unknownReason }, verdictInput }: PointCheck) {
  if (unknownReason) return `legality.unknown.${unknownReason}.title` as const;
  const isPlanned = verdictInput.evaluatedAtMs > verdictInput.nowMs;
  return status === 'allowed' && isPlanned
    ? 'legality.meaning.allowedAsPlanned'
    : (`legality.meaning.${status}` as const);
}

/** Shows the verdict, and signals it by haptics and to screen readers when it appears or changes. */
export function VerdictHeader({ check }: { check: PointCheck }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { status } = check.verdict;
  const Icon = VERDICT_ICONS[status];
  const label = t(`legality.status.${status}`);

  useEffect(() => {
    playOutcomeHaptic(HAPTIC_OUTCOMES[status]);
    AccessibilityInfo.announceForAccessibility(label);
  }, [status, label]);

  return (
    <View style={tw`flex-1 flex-row items-center gap-3`}>
      <View
        style={[tw`h-14 w-14 items-center justify-center rounded-card`, { backgroundColor: VERDICT_FILLS[status] }]}
      >
        <Icon size={ICON_SIZE} color={ON_VERDICT_FILL} strokeWidth={2.2} />
      </View>
      <View style={tw`flex-1`}>
        <Text role="heading" variant="display" color={status} numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
        <Text variant="control" color="textMuted">
          {t(getMeaningKey(check))}
        </Text>
      </View>
    </View>
  );
}

export function VerdictHeaderSkeleton() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <SkeletonGroup aria-label={t('legality.checking')} style={tw`flex-1 flex-row items-center gap-3`}>
      <Skeleton style={tw`h-14 w-14 rounded-card`} />
      <View style={tw`flex-1 gap-1`}>
        <Skeleton style={tw`my-1 h-7 w-3/5`} />
        <Text variant="control" color="textMuted">
          {t('legality.checking')}
        </Text>
      </View>
    </SkeletonGroup>
  );
}
