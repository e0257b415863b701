import type { Clock, Lifecycle } from '@/services/types';
import AsyncStorage from '@react-native-async-storage/async-storage';

export type DevClock = Clock & {
  /** Reports each move as a return to the foreground, which is how a phone's clock changes. */
  lifecycle: Lifecycle;
  getOffsetMs: () => number;
  setOffsetMs: (offsetMs: number) => Promise<void>;
};

const OFFSET_STORAGE_KEY = 'dev.clockOffsetMs';

export async function createDevClock(platformLifecycle: Lifecycle): Promise<DevClock> {
  const listeners = new Set<(isForeground: boolean) => void>();
  let offsetMs = Number(await AsyncStorage.getItem(OFFSET_STORAGE_KEY));

  function notifyListeners(isForeground: boolean): void {
    for (const listener of [...listeners]) listener(isForeground);
  }

  platformLifecycle.subscribe(notifyListeners);

  return {
    now: () => Date.now() + offsetMs,
    lifecycle: {
      isForeground: platformLifecycle.isForeground,
      subscribe: (listener) => {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    getOffsetMs: () => offsetMs,
    setOffsetMs: async (newOffsetMs) => {
      offsetMs = newOffsetMs;
      notifyListeners(true);
      await AsyncStorage.setItem(OFFSET_STORAGE_KEY, String(offsetMs));
    },
  };
}
