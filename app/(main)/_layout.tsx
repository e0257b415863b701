import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useStackOptions } from '@/components/shell/use-stack-options';
import { TimerEffects } from '@/components/timer/TimerEffects';
import { useEntitlementRefresh } from '@/hooks/premium/use-entitlement-refresh';
import { useSoundFallback } from '@/hooks/sounds/use-sound-fallback';

// A deep link opens its screen above the tabs, so Back always has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactNode {
  useEntitlementRefresh();
  useSoundFallback();
  return (
    <>
      <Stack screenOptions={useStackOptions()} />
      <TimerEffects />
    </>
  );
}
