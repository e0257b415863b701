import { type ErrorBoundaryProps, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { FailurePage } from '@/components/shell/FailurePage';
import { useStackOptions } from '@/components/shell/use-stack-options';
import { ConfirmationProvider } from '@/components/ui/ConfirmationProvider';
import { SheetProvider } from '@/components/ui/SheetProvider';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { useDataRefresh } from '@/hooks/use-data-refresh';
import { usePreference } from '@/hooks/use-preference';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <FailurePage
      title="Something went wrong"
      message="Switchback hit a problem on this screen. Everything you had saved is safe."
      onRetry={retry}
    />
  );
}

export default function RootLayout(): ReactNode {
  const { onboarded } = usePreference('app');
  const getStackOptions = useStackOptions();
  useDataRefresh();

  return (
    <ConfirmationProvider>
      <ToastProvider>
        <SheetProvider>
          <Stack screenOptions={getStackOptions}>
            <Stack.Protected guard={onboarded}>
              <Stack.Screen name="(main)" />
            </Stack.Protected>
            <Stack.Protected guard={!onboarded}>
              <Stack.Screen name="onboarding" />
            </Stack.Protected>
          </Stack>
        </SheetProvider>
      </ToastProvider>
    </ConfirmationProvider>
  );
}
