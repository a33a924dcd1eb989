import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';

import { useIsReviewer } from '@/features/review/hooks/use-is-reviewer';
import { useTheme } from '@/hooks/use-theme';

import { linking } from './linking';
import { accountRoutes } from './routes/account-routes';
import { discoveryRoutes } from './routes/discovery-routes';
import { legalityRoutes } from './routes/legality-routes';
import { walletRoutes } from './routes/wallet-routes';
import { regionRoutes } from './routes/region-routes';
import { reviewRoutes } from './routes/review-routes';
import { submissionRoutes } from './routes/submission-routes';
import { navigationRef, Stack } from './stack';
import { TabNavigator } from './TabNavigator';

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  const { accent, background, surface, text, border, prohibited } = colors;
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: { primary: accent, background, card: surface, text, border, notification: prohibited },
  };
}

export function RootNavigator() {
  const navigationTheme = useNavigationTheme();
  const isReviewer = useIsReviewer();
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {discoveryRoutes}
        {legalityRoutes}
        {walletRoutes}
        {accountRoutes}
        {submissionRoutes}
        {regionRoutes}
        {isReviewer && reviewRoutes}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
