import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Connects react-query's onlineManager and focusManager, which the rest of the app subscribes to. */
export function watchConnectivity(apiUrl: string): void {
  // `configure` removes listeners, so it runs first. The default probe on iOS polls a Google host.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/ping`, reachabilityMethod: 'GET' });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) => setFocused(status === 'active'));
    return () => subscription.remove();
  });
}
