import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { runInBackground } from '@/services/logger';

import { App } from './App';
import type { AppDependencies } from './dependencies';

export function registerApp(dependencies: AppDependencies): void {
  runInBackground('keep splash screen', preventAutoHideAsync());
  registerRootComponent(() => <App dependencies={dependencies} />);
}
