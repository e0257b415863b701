import { createTaskQueue } from '@/lib/async/create-task-queue';
import {
  parsePreference,
  PREFERENCE_KEYS,
  type PreferenceKey,
  type Preferences,
} from '@/lib/preferences/preference-schemas';
import type { KeyValueStorage, PreferenceStore } from '@/services/interfaces/preferences';

function getStorageKey(key: PreferenceKey): string {
  return `switchback.${key}`;
}

function assertValidChanges(key: PreferenceKey, changes: object): void {
  const parsedFields: Record<string, unknown> = parsePreference(key, JSON.stringify(changes));
  for (const [field, value] of Object.entries(changes)) {
    if (parsedFields[field] !== value) {
      throw new RangeError(`${key}.${field} does not match its schema, received ${String(value)}`);
    }
  }
}

export function createPreferenceStore(storage: KeyValueStorage): PreferenceStore {
  // An update reads before it writes, so overlapping updates would lose fields.
  const enqueueTask = createTaskQueue();

  async function readValue<Key extends PreferenceKey>(key: Key): Promise<Preferences[Key]> {
    return parsePreference(key, await storage.getItem(getStorageKey(key)));
  }

  async function readAllValues(): Promise<Preferences> {
    const entries = PREFERENCE_KEYS.map(async (key) => [key, await readValue(key)]);
    return Object.fromEntries(await Promise.all(entries)) as Preferences;
  }

  return {
    read: (key) => enqueueTask(() => readValue(key)),
    readAll: () => enqueueTask(readAllValues),
    update: (key, changes) =>
      enqueueTask(async () => {
        assertValidChanges(key, changes);
        const value = { ...(await readValue(key)), ...changes };
        await storage.setItem(getStorageKey(key), JSON.stringify(value));
      }),
    clear: () => enqueueTask(() => storage.multiRemove(PREFERENCE_KEYS.map(getStorageKey))),
  };
}
