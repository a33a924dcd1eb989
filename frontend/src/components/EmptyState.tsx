import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ICON_SIZES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** The one action, usually a Button. */
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, tone = 'accent', children }: EmptyStateProps) {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`grow items-center justify-center gap-2 px-6 py-8`}>
      <View style={tw`mb-3 h-40 w-40 items-center justify-center rounded-full bg-${tone}/8`}>
        <View style={tw`h-28 w-28 items-center justify-center rounded-full bg-${tone}/12`}>
          <Icon size={ICON_SIZES.hero} color={colors[tone]} strokeWidth={1.6} />
        </View>
      </View>
      <Text role="heading" variant="title" style={tw`text-center`}>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" style={tw`text-center`}>
          {message}
        </Text>
      ) : null}
      {children && <View style={tw`mt-3 gap-2`}>{children}</View>}
    </View>
  );
}
