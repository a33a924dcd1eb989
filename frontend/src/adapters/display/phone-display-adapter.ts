import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { runInBackground } from '@/services/logger';
import { createSerialExecutor } from '@/services/serial-executor';

import type { DisplayAdapter } from './display-adapter';

const KEEP_AWAKE_TAG = 'presentation';

// A start that overlaps the previous restore would record full brightness as the original value.
const runExclusively = createSerialExecutor();

/** Returns the brightness before the change. */
async function raiseBrightness(): Promise<number> {
  const originalBrightness = await getBrightnessAsync();
  await setBrightnessAsync(1);
  return originalBrightness;
}

/** Android overrides the brightness of the window only. iOS changes the system value, which outlives the app. */
function restoreBrightness(originalBrightness: number): Promise<void> {
  return Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(originalBrightness);
}

export const phoneDisplayAdapter: DisplayAdapter = {
  startPresentation() {
    const originalBrightness = runExclusively(raiseBrightness);
    runInBackground('raise brightness', originalBrightness);
    runInBackground('keep display awake', activateKeepAwakeAsync(KEEP_AWAKE_TAG));
    return function stopPresentation() {
      const restoration = runExclusively(async () => restoreBrightness(await originalBrightness));
      runInBackground('restore brightness', restoration);
      runInBackground('allow display sleep', deactivateKeepAwake(KEEP_AWAKE_TAG));
    };
  },
};
