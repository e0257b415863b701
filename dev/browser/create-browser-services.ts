import { createDeviceAudio } from '@/services/device/audio';
import { deviceLifecycle } from '@/services/device/lifecycle';
import { deviceLocale } from '@/services/device/locale';
import { createSqliteDriver } from '@/services/device/sqlite-driver';
import { unavailableBilling } from '@/services/device/unavailable-billing';
import { createDatabase } from '@/services/storage/create-database';
import { createPreferenceStore } from '@/services/storage/create-preference-store';
import type { Services } from '@/services/types';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createFakeNotifications } from '@/dev/notifications.fake';

import { browserFiles, browserSharing } from './files';
import { browserImageCapture } from './image-capture';
import { browserPhotos, browserWallpaperFiles } from './wallpapers';

/** The device adapters that run in a browser, and stand-ins for the rest. */
export function createBrowserServices(): Services {
  return {
    audio: createDeviceAudio(),
    billing: unavailableBilling,
    clock: { now: () => Date.now() },
    createId: randomUUID,
    database: createDatabase(createSqliteDriver()),
    display: {
      hideSplash: () => undefined,
      applyTheme: async (_, backgroundColor) => {
        document.body.style.backgroundColor = backgroundColor;
      },
      setKeepAwake: async () => undefined,
      setRotationAllowed: async () => undefined,
    },
    files: browserFiles,
    haptics: { play: () => undefined },
    imageCapture: browserImageCapture,
    lifecycle: deviceLifecycle,
    links: {
      openSettings: async () => console.info('On a phone, this opens the system settings.'),
      openUrl: (url) => Promise.reject(new Error(`The browser preview does not open ${url}`)),
    },
    locale: deviceLocale,
    notifications: createFakeNotifications(),
    photos: browserPhotos,
    preferences: createPreferenceStore(AsyncStorage),
    sharing: browserSharing,
    wallpaperFiles: browserWallpaperFiles,
  };
}
