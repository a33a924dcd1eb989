import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { useTheme } from '@/hooks/use-theme';

export function LicenceListSkeleton({ cardCount }: { cardCount: number }) {
  const { tw } = useTheme();
  return (
    <SkeletonGroup style={tw`gap-3`}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Skeleton style={tw`h-26 rounded-none`} />
          <View style={tw`flex-row items-center justify-between px-4 py-2.5`}>
            <Skeleton style={tw`h-6 w-18`} />
            <Skeleton style={tw`h-3 w-20`} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
