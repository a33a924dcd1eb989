import { View } from 'react-native';

import { ListSection } from '@/components/ListSection';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { useTheme } from '@/hooks/use-theme';

const TITLE_WIDTHS = ['w-3/5', 'w-2/5', 'w-4/5', 'w-1/2'];

export function SearchSkeleton() {
  const { tw } = useTheme();
  return (
    <SkeletonGroup>
      <ListSection>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={tw`flex-row items-center gap-3 px-3.5 py-3`}>
            <Skeleton style={tw`h-9 w-9`} />
            <View style={tw`flex-1 gap-2`}>
              <Skeleton style={tw`h-3.5 ${width}`} />
              <Skeleton style={tw`h-3 w-1/3`} />
            </View>
          </View>
        ))}
      </ListSection>
    </SkeletonGroup>
  );
}
