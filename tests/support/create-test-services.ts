import { createFakeBilling } from '@/dev/billing.fake';
import { createFakeNotifications } from '@/dev/notifications.fake';
import type { SqlDriver } from '@/services/interfaces/database';
import type { KeyValueStorage } from '@/services/interfaces/preferences';
import { createDatabase } from '@/services/storage/create-database';
import { createPreferenceStore } from '@/services/storage/create-preference-store';
import type { Services } from '@/services/types';

import { createFakeAudio } from './fake-audio';
import { createFakeFiles } from './fake-files';
import { createFakePhotos, createFakeWallpaperFiles } from './fake-wallpapers';
import { createSqlJsDriver } from './sql-js-driver';

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

type TestServiceOptions = {
  /** Local time, such as `2027-02-01T10:00`. */
  now?: string;
  isOnboarded?: boolean;
  /** The contents of an existing database file. */
  databaseBytes?: Uint8Array;
};

function createFakeClock(initialTime: string) {
  let time = new Date(initialTime).getTime();
  return {
    now: () => time,
    /** Takes a timestamp or a local time such as `2027-02-01T10:00`. Fires no timers. */
    setTime: (newTime: number | string) => {
      time = new Date(newTime).getTime();
    },
  };
}

function createFakeLifecycle() {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: (listener: (isForeground: boolean) => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground: (newValue: boolean) => {
      isForeground = newValue;
      for (const listener of [...listeners]) listener(isForeground);
    },
  };
}

function createMemoryStorage(): KeyValueStorage & { values: Map<string, string> } {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** Real storage code on in-memory SQLite, with fakes for the rest. Use `jest.spyOn` to observe. */
export async function createTestServices({
  now = '2027-02-01T10:00',
  isOnboarded = true,
  databaseBytes,
}: TestServiceOptions = {}) {
  const { driver, sqlite } = await createSqlJsDriver(databaseBytes);
  // Every statement passes through `sql.run`, so a spy on it can count, delay or fail them.
  const sql: { run: SqlDriver } = { run: driver };
  const keyValueStorage = createMemoryStorage();
  const clock = createFakeClock(now);
  let idCount = 0;

  const fakes = {
    audio: createFakeAudio(),
    billing: createFakeBilling(clock),
    clock,
    files: createFakeFiles(),
    lifecycle: createFakeLifecycle(),
    notifications: createFakeNotifications(),
    wallpaperFiles: createFakeWallpaperFiles(),
  };
  const services: Services = {
    ...fakes,
    createId: () => `id-${String((idCount += 1)).padStart(6, '0')}`,
    database: createDatabase((statement, parameters) => sql.run(statement, parameters)),
    display: {
      hideSplash: () => undefined,
      applyTheme: async () => undefined,
      setKeepAwake: async () => undefined,
      setRotationAllowed: async () => undefined,
    },
    haptics: { play: () => undefined },
    imageCapture: { captureView: async () => 'file:///cache/capture.png' },
    links: { openSettings: async () => undefined, openUrl: async () => undefined },
    locale: { getFirstWeekday: () => 1, uses24HourClock: () => true },
    photos: createFakePhotos(),
    preferences: createPreferenceStore(keyValueStorage),
    sharing: { shareFile: async () => undefined },
  };

  await services.database.open();
  if (isOnboarded) await services.preferences.update('app', { onboarded: true });
  return { ...services, ...fakes, sql, sqlite, keyValueStorage };
}
