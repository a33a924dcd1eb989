import { View } from 'react-native';

import { Text } from '@/components/Text';
import { RefusedEditNotice } from '@/features/offline/components/RefusedEditNotice';
import { useLocalEntries } from '@/features/offline/hooks/use-records';
import { useTheme } from '@/hooks/use-theme';

/** Reports have no list of their own, so a refused one is shown here with its text. */
export function RefusedReports() {
  const { tw } = useTheme();
  const refusedEntries = useLocalEntries('reports').filter((entry) => entry.syncState === 'refused');
  return refusedEntries.map((entry) => (
    <View key={entry.id} style={tw`gap-2`}>
      <RefusedEditNotice entry={entry} />
      <Text selectable variant="secondary" color="textMuted" style={tw`px-1`}>
        {entry.record.text}
      </Text>
    </View>
  ));
}
