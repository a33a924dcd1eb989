import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES, type ColorRole, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
