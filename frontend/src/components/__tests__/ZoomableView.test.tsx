import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State, type PanGesture, type PinchGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { ZoomableView } from '../ZoomableView';

function finishAnimations() {
  act(() => jest.advanceTimersByTime(1_000));
}

function firePinch(scale: number) {
  const events = [{ state: State.BEGAN }, { state: State.ACTIVE, scale: 1 }, { scale }, { state: State.END }];
  fireGestureHandler<PinchGesture>(getByGestureTestId('zoom-pinch'), events);
  finishAnimations();
}

function firePan(translationX: number) {
  const events = [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: 0 },
    { translationX },
    { state: State.END },
  ];
  fireGestureHandler<PanGesture>(getByGestureTestId('zoom-pan'), events);
  finishAnimations();
}

function fireDoubleTap() {
  fireGestureHandler(getByGestureTestId('zoom-double-tap'));
  finishAnimations();
}

function expectTransform(translateX: number, scale: number) {
  const { transform } = getAnimatedStyle(screen.getByTestId('zoom-content'));
  expect(transform).toEqual([{ translateX }, { translateY: 0 }, { scale }]);
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<ZoomableView>{null}</ZoomableView>, { wrapper: GestureHandlerRootView });
  fireEvent(screen.getByTestId('zoom-frame'), 'layout', { nativeEvent: { layout: { width: 400, height: 600 } } });
});

afterEach(() => jest.useRealTimers());

it.each([
  [2, 2],
  [10, 6],
  [0.5, 1],
])('answers a pinch by %d with the scale %d', (pinchScale, expectedScale) => {
  firePinch(pinchScale);
  expectTransform(0, expectedScale);
});

it('zooms in on a double tap', () => {
  fireDoubleTap();
  expectTransform(0, 2.5);
});

it('stops a drag at the edge of the zoomed content', () => {
  firePinch(2);
  firePan(500);
  expectTransform(200, 2);
});

it('returns to the centred original size on a double tap while zoomed', () => {
  firePinch(2);
  firePan(100);
  fireDoubleTap();
  expectTransform(0, 1);
});
