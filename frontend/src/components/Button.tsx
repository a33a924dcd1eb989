import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { ICON_SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'bg-accent', color: 'onAccent' },
  secondary: { background: 'bg-surfaceRaised border border-border', color: 'text' },
  destructive: { background: 'bg-prohibited/12', color: 'prohibited' },
  plain: { background: '', color: 'accent' },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  isCompact,
  isLoading,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { tw, colors } = useTheme();
  const { background, color } = VARIANTS[variant];
  const size = isCompact ? 'min-h-11 px-4' : 'min-h-13 px-6';
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[tw`flex-row items-center justify-center gap-2 rounded-full py-2 ${size} ${background}`, style]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        Icon && <Icon size={ICON_SIZES.medium} color={colors[color]} />
      )}
      <Text variant="bodyStrong" color={color} style={tw`shrink text-center`}>
        {label}
      </Text>
    </Touchable>
  );
}
