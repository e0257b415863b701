import * as v from '@badrap/valita';

import { addFallback, createIntegerSchema } from '@/lib/validation/schemas';

export const HOUR_RANGE = { min: 0, max: 23 };

export const REMINDER_PREFERENCE_SCHEMA = v.object({
  isEnabled: addFallback(v.boolean(), false),
  hour: createIntegerSchema(HOUR_RANGE, 18),
  minute: createIntegerSchema({ min: 0, max: 59 }, 0),
});

export type ReminderPreference = v.Infer<typeof REMINDER_PREFERENCE_SCHEMA>;
export type ReminderTime = Pick<ReminderPreference, 'hour' | 'minute'>;
