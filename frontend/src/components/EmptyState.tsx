import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ICON_SIZES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './Text';

/** Below this window height, the full-size illustration pushes the action out of view. */
const MIN_FULL_SIZE_HEIGHT = 700;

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
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
  const [outerSize, innerSize] = isCompact ? ['h-28 w-28', 'h-20 w-20'] : ['mb-3 h-40 w-40', 'h-28 w-28'];
  return (
    <View style={tw`grow items-center justify-center gap-2 ${isCompact ? 'px-3 py-2' : 'px-6 py-8'}`}>
      <View style={tw`${outerSize} items-center justify-center rounded-full bg-${tone}/8`}>
        <View style={tw`${innerSize} items-center justify-center rounded-full bg-${tone}/12`}>
          <Icon size={ICON_SIZES.hero * (isCompact ? 0.75 : 1)} color={colors[tone]} strokeWidth={1.6} />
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
