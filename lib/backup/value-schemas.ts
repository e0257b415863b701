import * as v from '@badrap/valita';

import { countCharacters } from '@/lib/text/count-characters';
import { createEnumSchema, createRangeSchema } from '@/lib/validation/schemas';

const MAX_ID_LENGTH = 128;
const MAX_TIMESTAMP = Date.UTC(9999, 0);

export function createTextSchema(maxLength: number): v.Type<string> {
  return v
    .string()
    .assert(
      (value) =>
        value !== '' &&
        !value.includes('\0') &&
        (value.length <= maxLength || countCharacters(value) <= maxLength),
    );
}

export const ID_SCHEMA = createTextSchema(MAX_ID_LENGTH);
export const TIMESTAMP_SCHEMA = createRangeSchema(-MAX_TIMESTAMP, MAX_TIMESTAMP);
export const COUNT_SCHEMA = createRangeSchema(0, Number.MAX_SAFE_INTEGER);
export const FLAG_SCHEMA = createEnumSchema([0, 1]);
