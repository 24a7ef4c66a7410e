import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { StartupGate } from '@/components/startup/StartupGate';
import { RuntimeContext } from '@/contexts/RuntimeContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import type { Services } from '@/services/services';
import { createAppRuntime } from '@/stores/appRuntime';

/** Provides the runtime and the theme, and renders `children` once the databases are ready. */
export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  const [runtime] = useState(() => createAppRuntime(services));
  const language = useStore(runtime.settingsStore, (state) => state.settings.activeLang);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <ThemeProvider language={language}>
          <GestureHandlerRootView>
            <StatusBar style="auto" />
            <StartupGate>{children}</StartupGate>
          </GestureHandlerRootView>
        </ThemeProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
