import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { runInBackground } from '@/services/logger';

import type { AppDependencies } from './dependencies';
import { startServices } from './start-services';

/** Returns true once fonts and saved state are loaded. A failure is reported and the app still opens. */
export function useStartup(dependencies: AppDependencies): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const tasks = [
      startServices(dependencies),
      loadAsync({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Sora_600SemiBold }),
    ];
    tasks.forEach((task) => runInBackground('start app', task));
    void Promise.allSettled(tasks).then(() => setIsReady(true));
  }, [dependencies]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady;
}
