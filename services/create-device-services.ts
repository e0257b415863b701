import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createDeviceAudio } from './device/audio';
import { createDeviceDisplay } from './device/display';
import { deviceFiles } from './device/files';
import { deviceHaptics } from './device/haptics';
import { deviceImageCapture } from './device/image-capture';
import { deviceLifecycle } from './device/lifecycle';
import { deviceLinks } from './device/links';
import { deviceLocale } from './device/locale';
import { createDeviceNotifications } from './device/notifications';
import { devicePhotos } from './device/photos';
import { deviceSharing } from './device/sharing';
import { createSqliteDriver } from './device/sqlite-driver';
import { unavailableBilling } from './device/unavailable-billing';
import { deviceWallpaperFiles } from './device/wallpaper-files';
import { createDatabase } from './storage/create-database';
import { createPreferenceStore } from './storage/create-preference-store';
import type { Services } from './types';

/** The services of a phone. Only the entry points call this. */
export function createDeviceServices(): Services {
  return {
    audio: createDeviceAudio(),
    billing: unavailableBilling,
    clock: { now: Date.now },
    createId: randomUUID,
    database: createDatabase(createSqliteDriver()),
    display: createDeviceDisplay(),
    files: deviceFiles,
    haptics: deviceHaptics,
    imageCapture: deviceImageCapture,
    lifecycle: deviceLifecycle,
    links: deviceLinks,
    locale: deviceLocale,
    notifications: createDeviceNotifications(),
    photos: devicePhotos,
    preferences: createPreferenceStore(AsyncStorage),
    sharing: deviceSharing,
    wallpaperFiles: deviceWallpaperFiles,
  };
}
