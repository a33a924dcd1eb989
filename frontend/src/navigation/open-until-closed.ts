import { CommonActions } from '@react-navigation/native';

import type { RootParamList } from './route-params';
import { navigationRef } from './stack';

type GateRouteName = 'SignIn' | 'Paywall';

function isRouteOpen(name: GateRouteName): boolean {
  return navigationRef.getRootState()?.routes.some((route) => route.name === name) ?? false;
}

/**
 * Opens the screen `name` and resolves with true when it has closed.
 * Resolves with false when it is open already, so that a double tap resumes only one action.
 */
export async function openUntilClosed<Name extends GateRouteName>(
  name: Name,
  params?: RootParamList[Name],
): Promise<boolean> {
  if (isRouteOpen(name)) return false;
  navigationRef.dispatch(CommonActions.navigate(name, params));
  return new Promise((resolve) => {
    const unsubscribe = navigationRef.addListener('state', () => {
      if (isRouteOpen(name)) return;
      unsubscribe();
      resolve(true);
    });
  });
}
