import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { Touchable } from './Touchable';

/** An outlined surface without padding. It is a button when it has `onPress`. */
export function Card({ onPress, style, ...props }: ViewProps & { onPress?: () => void }) {
  const { tw } = useTheme();
  const cardStyle = [tw`overflow-hidden rounded-card border border-border bg-surface`, style];
  return onPress ? <Touchable onPress={onPress} style={cardStyle} {...props} /> : <View style={cardStyle} {...props} />;
}
