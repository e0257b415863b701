import * as v from 'valibot';

import { createIntegerSchema } from '@/lib/preferences/create-integer-schema';

export const HOUR_RANGE = { min: 0, max: 23 };

export const REMINDER_PREFERENCE_SCHEMA = v.object({
  isEnabled: v.fallback(v.boolean(), false),
  hour: createIntegerSchema(HOUR_RANGE, 18),
  minute: createIntegerSchema({ min: 0, max: 59 }, 0),
});

export type ReminderPreference = v.InferOutput<typeof REMINDER_PREFERENCE_SCHEMA>;
export type ReminderTime = Pick<ReminderPreference, 'hour' | 'minute'>;
