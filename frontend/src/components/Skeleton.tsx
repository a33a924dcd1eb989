import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { MOTION_DURATIONS_MS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Card } from './Card';

/** A pulsing block in the shape that `style` gives it. Reanimated omits the pulse under reduced motion. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }) {
  const { tw } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: MOTION_DURATIONS_MS.pulse }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[tw`rounded-field bg-border`, style, pulseStyle]} />;
}

/** Presents the skeletons inside it to a screen reader as one loading indicator. */
export function SkeletonGroup(props: ViewProps) {
  const { t } = useTranslation();
  return <View accessible role="progressbar" aria-label={t('common.loading')} {...props} />;
}

/** The loading state of a list of cards. */
export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  const { tw } = useTheme();
  return (
    <SkeletonGroup style={tw`gap-3`}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={tw`flex-row items-center gap-3 p-2.5`}>
          <Skeleton style={tw`h-19 w-22`} />
          <View style={tw`flex-1 gap-2`}>
            <Skeleton style={tw`h-4 w-3/5`} />
            <Skeleton style={tw`h-3 w-4/5`} />
            <Skeleton style={tw`h-5 w-20`} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
