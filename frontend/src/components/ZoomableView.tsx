import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATIONS_MS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Fills its parent, and zooms its children by pinch or double tap. ScrollView zooms on iOS only. */
export function ZoomableView({ children }: { children: ReactNode }) {
  const { tw } = useTheme();
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .withTestId('zoom-pinch')
    .onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)));
  const pan = Gesture.Pan()
    .withTestId('zoom-pan')
    // Without a zoom, a drag belongs to an enclosing pager.
    .manualActivation(true)
    .onTouchesMove((_event, state) => {
      if (scale.get() > 1) state.activate();
    })
    .onChange((event) => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, size.get().width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, size.get().height, scale.get()));
    });
  const doubleTap = Gesture.Tap()
    .withTestId('zoom-double-tap')
    .numberOfTaps(2)
    .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, { duration: MOTION_DURATIONS_MS.long })));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), size.get().width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), size.get().height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        testID="zoom-frame"
        collapsable={false}
        onLayout={(event) => size.set(event.nativeEvent.layout)}
        style={tw`flex-1 overflow-hidden`}
      >
        <Animated.View testID="zoom-content" style={[tw`flex-1`, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
