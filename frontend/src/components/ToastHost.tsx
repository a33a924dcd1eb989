import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, ICON_SIZES, MOTION_DURATIONS_MS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { hideToast, useToastStore } from '@/services/toast';

import { Button } from './Button';
import { Text } from './Text';

const TOAST_DURATION_MS = 3_500;
const ACTION_TOAST_DURATION_MS = 8_000;

/** Shows the toast below the header, where it covers neither the back button nor the main action. */
export function ToastHost() {
  const { tw, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  const Icon = isError ? CircleAlertIcon : CircleCheckIcon;
  return (
    <Animated.View
      entering={FadeInUp.duration(MOTION_DURATIONS_MS.long)}
      style={[tw`absolute inset-x-4 mt-16`, { top: insets.top, pointerEvents: action ? 'auto' : 'none' }]}
    >
      <View
        role="status"
        style={[
          tw`min-h-13 flex-row items-center gap-3 rounded-card border border-border bg-surfaceRaised py-1 pl-4 pr-2`,
          FLOATING_SHADOW,
        ]}
      >
        <Icon size={ICON_SIZES.medium} color={isError ? colors.prohibited : colors.accent} style={tw`shrink-0`} />
        <Text variant="control" style={tw`flex-1 py-2`}>
          {message}
        </Text>
        {action && (
          <Button
            variant="plain"
            isCompact
            label={action.label}
            style={tw`max-w-2/5 px-2`}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}
