import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/use-theme';

import { Text } from './Text';

/** The frame of a tab: a large title with an optional action. The children bring their own list or ScreenScrollView. */
export function TabScreen({ title, action, children }: { title: string; action?: ReactNode; children: ReactNode }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[tw`flex-1 bg-background`, { paddingTop: insets.top }]}>
      <View style={tw`min-h-16 flex-row items-center gap-3 px-4 pb-1 pt-3`}>
        <Text role="heading" variant="display" style={tw`flex-1`}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
