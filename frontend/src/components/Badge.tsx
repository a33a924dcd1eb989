import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { ICON_SIZES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './Text';

export function Badge({ label, tone, icon: Icon }: { label: string; tone: Tone; icon?: LucideIcon }) {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`shrink flex-row`}>
      <View style={tw`shrink flex-row items-center gap-1 rounded-full bg-${tone}/12 px-2 py-1`}>
        {Icon && <Icon size={ICON_SIZES.badge} color={colors[tone]} strokeWidth={2.4} />}
        <Text variant="badge" color={tone} style={tw`shrink`}>
          {label}
        </Text>
      </View>
    </View>
  );
}
