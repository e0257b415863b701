import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Display } from '@/services/interfaces/display';

const KEEP_AWAKE_TAG = 'switchback';

/** Holds the splash screen from this call until `hideSplash`. */
export function createDeviceDisplay(): Display {
  preventAutoHideAsync().catch(console.error);

  return {
    hideSplash,
    applyTheme: async (colorScheme, backgroundColor) => {
      Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
      await setBackgroundColorAsync(backgroundColor);
    },
    setKeepAwake: (isEnabled) =>
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    // app.json sets portrait from launch. A Stack `orientation` option would override this lock.
    setRotationAllowed: (isAllowed) =>
      lockAsync(isAllowed ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP),
  };
}
