import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const { tw } = useTheme();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={tw`h-1.5 overflow-hidden rounded-full bg-border`}
    >
      <View style={[tw`h-full rounded-full bg-accent`, { width: `${percentage}%` }]} />
    </View>
  );
}
