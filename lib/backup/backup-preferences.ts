import * as v from '@badrap/valita';

import { PREFERENCE_SCHEMAS, type Preferences } from '@/lib/preferences/preference-schemas';

import { decodeEntry } from './backup-error';
import { PREFERENCES_ENTRY_NAME } from './backup-format';

// `notifications` records this phone's permission prompts, and `backup` follows from the manifest.
const { notifications: _notifications, backup: _backup, ...PORTABLE_SCHEMAS } = PREFERENCE_SCHEMAS;
const PORTABLE_PREFERENCES_SCHEMA = v.object(PORTABLE_SCHEMAS);

/** The preferences that a backup holds. */
export function selectPortablePreferences(preferences: Preferences): Partial<Preferences> {
  return PORTABLE_PREFERENCES_SCHEMA.parse(preferences, { mode: 'strip' });
}

/** The preferences to store on restore. A missing or invalid field takes its default. */
export function parseBackupPreferences(json: unknown, exportedAt: number): Partial<Preferences> {
  const preferences = decodeEntry(PREFERENCES_ENTRY_NAME, () => {
    const groups = v.record().parse(json);
    const entries = Object.keys(PORTABLE_SCHEMAS).map((key) => [key, groups[key] ?? {}]);
    return PORTABLE_PREFERENCES_SCHEMA.parse(Object.fromEntries(entries), { mode: 'strip' });
  });
  return {
    ...preferences,
    app: { ...preferences.app, onboarded: true },
    backup: { lastExportedAt: exportedAt },
  };
}
