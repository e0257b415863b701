import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';

/** Keeps the display awake and lets it rotate while the screen is focused. */
export function useClockDisplay(): void {
  const { display } = useServices();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;

    function setClockMode(isEnabled: boolean): void {
      display.setKeepAwake(isEnabled).catch(console.error);
      display.setRotationAllowed(isEnabled).catch(console.error);
    }

    setClockMode(true);
    return () => setClockMode(false);
  }, [display, isFocused]);
}
