import type { LucideIcon } from 'lucide-react-native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ICON_SIZES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<TouchableProps, 'onPress' | 'role' | 'aria-checked' | 'aria-label' | 'disabled'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Muted text before the trailing icon. */
  value?: string;
  /** Rendered next to the text, or below it when both do not fit. */
  badge?: ReactNode;
  /** A control or a short badge before the trailing icon. */
  accessory?: ReactNode;
  /** Defaults to a chevron on a row with `onPress`. */
  trailingIcon?: LucideIcon | null;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  badge,
  accessory,
  trailingIcon,
  ...touchableProps
}: ListRowProps) {
  const { tw, colors } = useTheme();
  const defaultTrailingIcon = touchableProps.onPress ? ChevronRightIcon : null;
  const TrailingIcon = trailingIcon === undefined ? defaultTrailingIcon : trailingIcon;
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <Container style={tw`min-h-14 flex-row items-center gap-3 px-3.5 py-2.5`} {...touchableProps}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1`}>
        <View style={tw`max-w-full`}>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle ? (
            <Text variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {badge}
      </View>
      {value ? (
        <Text variant="secondary" color="textMuted" numberOfLines={2} style={tw`max-w-2/5 text-right`}>
          {value}
        </Text>
      ) : null}
      {accessory}
      {TrailingIcon && <TrailingIcon size={ICON_SIZES.medium} color={colors.textMuted} />}
    </Container>
  );
}
