import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

interface PhotoPagerProps {
  photoIds: string[];
  index: number;
  onIndexChange: (index: number) => void;
  renderPhoto: (photoId: string, index: number) => ReactNode;
}

/** Swipes through a spot's photos, which are at most 6. It fills its parent. */
export function PhotoPager({ photoIds, index, onIndexChange, renderPhoto }: PhotoPagerProps) {
  const { tw } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  return (
    <View
      style={tw`flex-1`}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      <ScrollView
        ref={scrollRef}
        testID="photo-pager"
        tabIndex={0}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onContentSizeChange={() => scrollRef.current?.scrollTo({ x: index * size.width, animated: false })}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
          const pageIndex = Math.round(contentOffset.x / Math.max(1, layoutMeasurement.width));
          onIndexChange(Math.min(Math.max(pageIndex, 0), photoIds.length - 1));
        }}
      >
        {photoIds.map((photoId, photoIndex) => (
          <View key={photoId} style={size}>
            {renderPhoto(photoId, photoIndex)}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
