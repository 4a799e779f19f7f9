import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/theme';
import type { PlatformServices } from '@/services/interfaces';

import { AppLockProvider } from './AppLockProvider';
import { ServicesProvider } from './ServicesProvider';
import { SigningRequestProvider } from './SigningRequestProvider';
import { StartupProvider } from './StartupProvider';
import { ToastProvider } from './ToastProvider';

/** Queries read local storage only, so they neither retry nor wait for a network. */
function createQueryClient() {
  const options = { retry: false, networkMode: 'always', gcTime: Infinity } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...options, staleTime: Infinity }, mutations: options },
  });
}

interface AppProvidersProps {
  services: PlatformServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps) {
  const [queryClient] = useState(createQueryClient);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.background }}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <ServicesProvider platform={services}>
          <QueryClientProvider client={queryClient}>
            <StartupProvider>
              <AppLockProvider>
                <ToastProvider>
                  <SigningRequestProvider>{children}</SigningRequestProvider>
                </ToastProvider>
              </AppLockProvider>
            </StartupProvider>
          </QueryClientProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
