import type { PreferenceKey, Preferences } from '@/lib/preferences/preference-schemas';

/** The subset of AsyncStorage that the preference store uses. */
export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
};

export type PreferenceStore = {
  read: <Key extends PreferenceKey>(key: Key) => Promise<Preferences[Key]>;
  readAll: () => Promise<Preferences>;
  /** Merges `changes` into the stored value. Rejects, storing nothing, if a field is invalid. */
  update: <Key extends PreferenceKey>(
    key: Key,
    changes: Partial<Preferences[Key]>,
  ) => Promise<void>;
  clear: () => Promise<void>;
};
