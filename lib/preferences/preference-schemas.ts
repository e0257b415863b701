import * as v from 'valibot';

import { CLOCK_PREFERENCE_SCHEMA } from '@/lib/clock/clock-preference';
import { LETTER_DRAFT_SCHEMA } from '@/lib/letters/letter-draft';
import { REMINDER_PREFERENCE_SCHEMA } from '@/lib/reminder/reminder-preference';
import { SOUND_PREFERENCE_SCHEMA } from '@/lib/sounds/sound-preference';
import { NOTIFICATION_PREFERENCE_SCHEMA, TIMER_SETTINGS_SCHEMA } from '@/lib/timer/timer-settings';

/** Every field has a fallback, so one invalid value does not reset the fields beside it. */
export const PREFERENCE_SCHEMAS = {
  app: v.object({
    colorScheme: v.fallback(v.picklist(['light', 'dark', 'system']), 'system'),
    onboarded: v.fallback(v.boolean(), false),
  }),
  timer: TIMER_SETTINGS_SCHEMA,
  notifications: NOTIFICATION_PREFERENCE_SCHEMA,
  clock: CLOCK_PREFERENCE_SCHEMA,
  sound: SOUND_PREFERENCE_SCHEMA,
  reminder: REMINDER_PREFERENCE_SCHEMA,
  letterDraft: LETTER_DRAFT_SCHEMA,
  backup: v.object({ lastExportedAt: v.fallback(v.nullable(v.number()), null) }),
};

export type PreferenceKey = keyof typeof PREFERENCE_SCHEMAS;
export type Preferences = {
  [Key in PreferenceKey]: v.InferOutput<(typeof PREFERENCE_SCHEMAS)[Key]>;
};
export type ColorSchemePreference = Preferences['app']['colorScheme'];

export const PREFERENCE_KEYS = Object.keys(PREFERENCE_SCHEMAS) as PreferenceKey[];

/** Validates stored JSON. Missing or invalid values become their defaults. */
export function parsePreference<Key extends PreferenceKey>(
  key: Key,
  json: string | null,
): Preferences[Key] {
  const schema: v.GenericSchema = PREFERENCE_SCHEMAS[key];
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return (result.success ? result.output : v.parse(schema, {})) as Preferences[Key];
}
