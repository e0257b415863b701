import type { Audio } from './interfaces/audio';
import type { Billing } from './interfaces/billing';
import type { Database } from './interfaces/database';
import type { Display, ImageCapture } from './interfaces/display';
import type { Files, Sharing } from './interfaces/files';
import type { Notifications } from './interfaces/notifications';
import type { PreferenceStore } from './interfaces/preferences';
import type { Photos, WallpaperFiles } from './interfaces/wallpapers';

export type Clock = {
  /** Milliseconds since the epoch. The app reads the time nowhere else. */
  now: () => number;
};

export type Lifecycle = {
  isForeground: () => boolean;
  /** Calls `listener` when the app moves to the foreground (true) or the background (false). */
  subscribe: (listener: (isForeground: boolean) => void) => () => void;
};

/** 0 is Sunday, as in `Date.getDay`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export type Locale = {
  getFirstWeekday: () => Weekday;
  uses24HourClock: () => boolean;
};

export type HapticKind = 'selection' | 'impact' | 'success' | 'warning';

export type Haptics = { play: (kind: HapticKind) => void };

export type Links = {
  openSettings: () => Promise<void>;
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
};

/** Everything that the app needs from its environment. An entry point provides it. */
export type Services = {
  audio: Audio;
  billing: Billing;
  clock: Clock;
  createId: () => string;
  database: Database;
  display: Display;
  files: Files;
  haptics: Haptics;
  imageCapture: ImageCapture;
  lifecycle: Lifecycle;
  links: Links;
  locale: Locale;
  notifications: Notifications;
  photos: Photos;
  preferences: PreferenceStore;
  sharing: Sharing;
  wallpaperFiles: WallpaperFiles;
};
