import * as v from 'valibot';

import { countCharacters } from '@/lib/text/count-characters';
import { isLocalDate } from '@/lib/time/local-date';

const MAX_ID_LENGTH = 128;
const MAX_TIMESTAMP = Date.UTC(9999, 0);

export function createRangeSchema(min: number, max: number): v.GenericSchema<number> {
  return v.custom<number>(
    (value) => typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max,
  );
}

export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.custom<string>(
    (value) =>
      typeof value === 'string' &&
      value !== '' &&
      !value.includes('\0') &&
      (value.length <= maxLength || countCharacters(value) <= maxLength),
  );
}

export const ID_SCHEMA = createTextSchema(MAX_ID_LENGTH);
export const TIMESTAMP_SCHEMA = createRangeSchema(-MAX_TIMESTAMP, MAX_TIMESTAMP);
export const COUNT_SCHEMA = createRangeSchema(0, Number.MAX_SAFE_INTEGER);
export const FLAG_SCHEMA = v.picklist([0, 1]);
export const LOCAL_DATE_SCHEMA = v.pipe(v.string(), v.check(isLocalDate));
