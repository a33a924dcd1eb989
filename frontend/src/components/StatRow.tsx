import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { Text } from './Text';

/** Labelled figures in three columns. A column widens for its text and wraps whole, so large text splits no word. */
export function StatRow({ stats }: { stats: { label: string; value: string }[] }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-x-2.5 gap-y-2`}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible style={tw`min-w-[29%] max-w-full gap-0.5`}>
          <Text variant="secondary" color="textMuted">
            {label}
          </Text>
          <Text variant="heading">{value}</Text>
        </View>
      ))}
    </View>
  );
}
