import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { Text } from './Text';

/** Labelled figures in equal columns. */
export function StatRow({ stats }: { stats: { label: string; value: string }[] }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row gap-3`}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible style={tw`flex-1 justify-between gap-0.5`}>
          <Text variant="secondary" color="textMuted">
            {label}
          </Text>
          <Text variant="heading">{value}</Text>
        </View>
      ))}
    </View>
  );
}
