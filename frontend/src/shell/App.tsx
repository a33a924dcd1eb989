import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { ColorScheme } from '@/constants/theme';
import { AccountSync } from '@/features/auth/components/AccountSync';
import { useSessionStore } from '@/features/auth/session-store';
import { ReminderSync } from '@/features/licences/components/ReminderSync';
import { LiveUpdates } from '@/features/live/components/LiveUpdates';
import { DependenciesContext } from '@/hooks/use-dependencies';
import { RootNavigator } from '@/navigation/RootNavigator';
import { getDeviceLanguage, i18n } from '@/services/i18n';
import { runInBackground } from '@/services/logger';
import { usePreferencesStore } from '@/services/preferences';
import { queryClient } from '@/services/query-client';

import { AppFrame } from './AppFrame';
import type { AppDependencies } from './dependencies';
import { ThemeProvider } from './ThemeProvider';
import { useStartup } from './use-startup';

function usePreferredScheme(): ColorScheme {
  const preference = usePreferencesStore((preferences) => preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return preference === 'system' ? systemScheme : preference;
}

function usePreferredLanguage(): void {
  const preference = usePreferencesStore((preferences) => preferences.language);
  useEffect(() => {
    runInBackground('change language', i18n.changeLanguage(preference === 'system' ? getDeviceLanguage() : preference));
  }, [preference]);
}

export function App({ dependencies }: { dependencies: AppDependencies }) {
  const isReady = useStartup(dependencies);
  const scheme = usePreferredScheme();
  const navigatorKey = useSessionStore((session) => session.navigatorKey);
  usePreferredLanguage();

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <SafeAreaProvider>
        <DependenciesContext value={dependencies}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider scheme={scheme}>
              <AppFrame>
                <RootNavigator key={navigatorKey} />
                <AccountSync />
                <ReminderSync />
                <LiveUpdates />
              </AppFrame>
            </ThemeProvider>
          </QueryClientProvider>
        </DependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
