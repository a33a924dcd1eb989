import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { ICON_SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  /** Without it the chip is a static tag. */
  onPress?: () => void;
  role?: 'checkbox' | 'radio' | 'button';
}

export function Chip({ label, icon: Icon, isSelected = false, onPress, role = 'checkbox' }: ChipProps) {
  const { tw, colors } = useTheme();
  const color = isSelected ? 'onAccent' : 'text';
  const background = isSelected ? 'border-accent bg-accent' : 'border-border bg-surface';
  const pill = (
    <View style={tw`min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5 ${background}`}>
      {Icon && <Icon size={ICON_SIZES.small} color={colors[color]} style={tw`shrink-0`} />}
      <Text variant="control" color={color} numberOfLines={1} style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={tw`min-h-11 max-w-full justify-center`}
    >
      {pill}
    </Touchable>
  );
}
