import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { FLOATING_SHADOW, ICON_SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface MapNoticeProps {
  /** Without it the notice shows an activity indicator. */
  icon?: LucideIcon;
  message: string;
  action?: { label: string; onPress: () => unknown };
}

/** A short status that floats over the map. With `action`, the whole notice is the button. */
export function MapNotice({ icon: Icon, message, action }: MapNoticeProps) {
  const { tw, colors } = useTheme();
  const pill = (
    <View
      role="status"
      style={[
        tw`max-w-full flex-row items-center gap-1.5 rounded-card border border-border bg-surfaceRaised px-3 py-1.5`,
        FLOATING_SHADOW,
      ]}
    >
      {Icon ? (
        <Icon size={ICON_SIZES.small} color={colors.textMuted} style={tw`shrink-0`} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.accent} />
      )}
      <Text variant="secondary" style={tw`shrink`}>
        {message}
      </Text>
      {action && (
        <Text variant="label" color="accent" style={tw`ml-1 max-w-1/2 shrink-0`}>
          {action.label}
        </Text>
      )}
    </View>
  );
  if (!action) return pill;
  return (
    <Touchable onPress={() => action.onPress()} style={tw`-my-1.5 min-h-11 max-w-full justify-center py-1.5`}>
      {pill}
    </Touchable>
  );
}
