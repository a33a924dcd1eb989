import type { LucideIcon } from 'lucide-react-native';

import { FLOATING_SHADOW, ICON_SIZES, type ColorRole } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Touchable, type TouchableProps } from './Touchable';

const BACKGROUNDS = { plain: '', primary: 'bg-accent', floating: 'bg-surface border border-border' };

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  variant?: keyof typeof BACKGROUNDS;
  color?: ColorRole;
  isFilled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'plain',
  color,
  isFilled,
  style,
  ...props
}: IconButtonProps) {
  const { tw, colors } = useTheme();
  const iconColor = colors[color ?? (variant === 'primary' ? 'onAccent' : 'text')];
  return (
    <Touchable
      aria-label={label}
      style={[
        tw`h-11 w-11 items-center justify-center rounded-full ${BACKGROUNDS[variant]}`,
        variant === 'floating' && FLOATING_SHADOW,
        style,
      ]}
      {...props}
    >
      <Icon
        size={variant === 'floating' ? ICON_SIZES.medium : ICON_SIZES.large}
        color={iconColor}
        fill={isFilled ? iconColor : 'none'}
      />
    </Touchable>
  );
}
