import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { ICON_SIZES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export function IconTile({ icon: Icon, tone = 'accent' }: { icon: LucideIcon; tone?: Tone }) {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`h-9 w-9 items-center justify-center rounded-field bg-${tone}/12`}>
      <Icon size={ICON_SIZES.medium} color={colors[tone]} />
    </View>
  );
}
