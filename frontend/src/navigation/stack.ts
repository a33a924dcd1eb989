import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootParamList } from './route-params';

export const Stack = createNativeStackNavigator<RootParamList>();

/** For navigation from outside a screen. */
export const navigationRef = createNavigationContainerRef<RootParamList>();

/** Screen options for a task that slides up. A native modal would cover the dialog and toast hosts on iOS. */
export const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' } as const;
