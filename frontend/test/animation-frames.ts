import { act } from '@testing-library/react-native';

/** FlashList sets state in an animation frame after it mounts, which can be after the test's `act` scope has ended. */
export function wrapAnimationFramesInAct(): void {
  const requestFrame = globalThis.requestAnimationFrame;
  globalThis.requestAnimationFrame = (callback) => requestFrame((timeMs) => act(() => callback(timeMs)));
}
