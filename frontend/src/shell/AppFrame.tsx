import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DialogHost } from '@/components/DialogHost';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/ToastHost';
import { useTheme } from '@/hooks/use-theme';
import { useDialogStore } from '@/services/dialog';

/** The background, the error boundary and the overlays around every screen. */
export function AppFrame({ children }: { children: ReactNode }) {
  const { tw, scheme } = useTheme();
  const isDialogOpen = useDialogStore((state) => state.dialog !== null);
  return (
    <View style={tw`flex-1 bg-background`}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View aria-hidden={isDialogOpen} collapsable={false} style={tw`flex-1`}>
        <ErrorBoundary>{children}</ErrorBoundary>
      </View>
      <DialogHost />
      <ToastHost />
    </View>
  );
}
