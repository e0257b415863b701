import * as v from '@badrap/valita';

import { CLOCK_PREFERENCE_SCHEMA } from '@/lib/clock/clock-preference';
import { LETTER_DRAFT_SCHEMA } from '@/lib/letters/letter-draft';
import { REMINDER_PREFERENCE_SCHEMA } from '@/lib/reminder/reminder-preference';
import { SOUND_PREFERENCE_SCHEMA } from '@/lib/sounds/sound-preference';
import { NOTIFICATION_PREFERENCE_SCHEMA, TIMER_SETTINGS_SCHEMA } from '@/lib/timer/timer-settings';
import { addFallback, createEnumSchema } from '@/lib/validation/schemas';

/** Every field has a fallback, so one invalid value does not reset the fields beside it. */
export const PREFERENCE_SCHEMAS = {
  app: v.object({
    colorScheme: addFallback(createEnumSchema(['light', 'dark', 'system']), 'system'),
    onboarded: addFallback(v.boolean(), false),
  }),
  timer: TIMER_SETTINGS_SCHEMA,
  notifications: NOTIFICATION_PREFERENCE_SCHEMA,
  clock: CLOCK_PREFERENCE_SCHEMA,
  sound: SOUND_PREFERENCE_SCHEMA,
  reminder: REMINDER_PREFERENCE_SCHEMA,
  letterDraft: LETTER_DRAFT_SCHEMA,
  backup: v.object({ lastExportedAt: addFallback(v.number().nullable(), null) }),
};

export type PreferenceKey = keyof typeof PREFERENCE_SCHEMAS;
export type Preferences = {
  [Key in PreferenceKey]: v.Infer<(typeof PREFERENCE_SCHEMAS)[Key]>;
};
export type ColorSchemePreference = Preferences['app']['colorScheme'];

export const PREFERENCE_KEYS = Object.keys(PREFERENCE_SCHEMAS) as PreferenceKey[];

const JSON_SCHEMA = v.string().chain((json) => {
  try {
    return v.ok<unknown>(JSON.parse(json));
  } catch (error) {
    return v.err(String(error));
  }
});

/** Validates stored JSON. Missing or invalid values become their defaults. */
export function parsePreference<Key extends PreferenceKey>(
  key: Key,
  json: string | null,
): Preferences[Key] {
  const schema: v.Type = PREFERENCE_SCHEMAS[key];
  const result = JSON_SCHEMA.chain(schema).try(json, { mode: 'strip' });
  return (result.ok ? result.value : schema.parse({})) as Preferences[Key];
}
