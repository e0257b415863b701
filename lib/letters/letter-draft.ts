import * as v from 'valibot';

import { isLocalDate } from '@/lib/time/local-date';

export const LETTER_DRAFT_SCHEMA = v.object({
  title: v.fallback(v.string(), ''),
  body: v.fallback(v.string(), ''),
  deliveryDate: v.fallback(v.nullable(v.pipe(v.string(), v.check(isLocalDate))), null),
});
