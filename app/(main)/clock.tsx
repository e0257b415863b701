import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { FlipClock } from '@/components/clock/FlipClock';
import { useClockDisplay } from '@/hooks/clock/use-clock-display';

const FULLSCREEN_OPTIONS = { autoHideHomeIndicator: true, navigationBarHidden: true };

export default function ClockRoute(): ReactNode {
  const isFocused = useIsFocused();
  useClockDisplay();
  return (
    <>
      <Stack.Screen options={FULLSCREEN_OPTIONS} />
      {isFocused && <StatusBar hidden />}
      <FlipClock />
    </>
  );
}
