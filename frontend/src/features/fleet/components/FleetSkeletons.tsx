import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { useTheme } from '@/hooks/use-theme';

export function DroneListSkeleton() {
  const { tw } = useTheme();
  return (
    <SkeletonGroup style={tw`gap-3`}>
      {Array.from({ length: 2 }, (_, index) => (
        <Card key={index} style={tw`gap-4 p-4`}>
          <View style={tw`flex-row items-center gap-3`}>
            <Skeleton style={tw`h-17 w-17 rounded-card`} />
            <View style={tw`flex-1 gap-2`}>
              <Skeleton style={tw`h-4 w-3/5`} />
              <Skeleton style={tw`h-3 w-2/5`} />
            </View>
          </View>
          <Skeleton style={tw`h-11`} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function DroneModelListSkeleton() {
  const { tw } = useTheme();
  return (
    <SkeletonGroup>
      {Array.from({ length: 6 }, (_, index) => (
        <View key={index} style={tw`gap-2 border-b border-border p-3.5`}>
          <Skeleton style={tw`h-4 w-3/5`} />
          <Skeleton style={tw`h-3 w-1/5`} />
        </View>
      ))}
    </SkeletonGroup>
  );
}
