import * as v from 'valibot';

import { createIntegerSchema } from '@/lib/preferences/create-integer-schema';

export const REMINDER_PREFERENCE_SCHEMA = v.object({
  isEnabled: v.fallback(v.boolean(), false),
  hour: createIntegerSchema({ min: 0, max: 23 }, 18),
  minute: createIntegerSchema({ min: 0, max: 59 }, 0),
});
