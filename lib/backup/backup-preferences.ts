import * as v from 'valibot';

import { PREFERENCE_SCHEMAS, type Preferences } from '@/lib/preferences/preference-schemas';

import { decodeEntry } from './backup-error';
import { PREFERENCES_ENTRY_NAME } from './backup-format';

// `notifications` records this phone's permission prompts, and `backup` follows from the manifest.
const { notifications: _notifications, backup: _backup, ...PORTABLE_SCHEMAS } = PREFERENCE_SCHEMAS;
const PORTABLE_PREFERENCES_SCHEMA = v.object(PORTABLE_SCHEMAS);

/** The preferences that a backup holds. */
export function selectPortablePreferences(preferences: Preferences): Partial<Preferences> {
  return v.parse(PORTABLE_PREFERENCES_SCHEMA, preferences);
}

/** The preferences to store on restore. A missing or invalid field takes its default. */
export function parseBackupPreferences(json: unknown, exportedAt: number): Partial<Preferences> {
  const preferences = decodeEntry(PREFERENCES_ENTRY_NAME, () => {
    const groups = v.parse(v.record(v.string(), v.unknown()), json);
    const entries = Object.keys(PORTABLE_SCHEMAS).map((key) => [key, groups[key] ?? {}]);
    return v.parse(PORTABLE_PREFERENCES_SCHEMA, Object.fromEntries(entries));
  });
  return {
    ...preferences,
    app: { ...preferences.app, onboarded: true },
    backup: { lastExportedAt: exportedAt },
  };
}
