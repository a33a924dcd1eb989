import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ICON_SIZES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  title?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  accessory?: ReactNode;
}

/** An inline notice. It is opaque, so it also reads over the map. */
export function Banner({ icon: Icon, message, title, tone = 'unknown', action, accessory }: BannerProps) {
  const { tw, colors } = useTheme();
  return (
    <View role="alert" style={tw`rounded-card bg-surface`}>
      <View style={tw`flex-row items-center gap-3 rounded-card border border-${tone}/30 bg-${tone}/8 px-3.5 py-2.5`}>
        <Icon size={ICON_SIZES.medium} color={colors[tone]} style={tw`shrink-0`} />
        <View style={tw`flex-1`}>
          {title ? <Text variant="label">{title}</Text> : null}
          <Text variant="secondary">{message}</Text>
          {action && (
            <Touchable onPress={action.onPress} style={tw`-mb-2.5 -mt-1.5 min-h-11 min-w-11 justify-center self-start`}>
              <Text variant="label" color="accent">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
        {accessory}
      </View>
    </View>
  );
}
