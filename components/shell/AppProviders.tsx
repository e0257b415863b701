import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '@/context/ServicesContext';
import { createQueryClient } from '@/hooks/query-client';
import type { Services } from '@/services/types';

import { AppThemeProvider } from './AppThemeProvider';
import { LaunchGate } from './LaunchGate';

type Props = { services: Services; children: ReactNode };

export function AppProviders({ services, children }: Props): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <AppThemeProvider>
                <LaunchGate>{children}</LaunchGate>
              </AppThemeProvider>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
