import * as v from '@badrap/valita';

import { isLocalDate } from '@/lib/time/local-date';

export type IntegerRange = { min: number; max: number };

export const LOCAL_DATE_SCHEMA = v.string().assert(isLocalDate);

export function createRangeSchema(min: number, max: number): v.Type<number> {
  return v.number().assert((value) => Number.isInteger(value) && value >= min && value <= max);
}

export function createEnumSchema<const Value extends string | number>(
  values: readonly Value[],
): v.Type<Value> {
  return v.union(...values.map((value) => v.literal(value)));
}

/** A missing or invalid value reads as `fallback`. */
export function addFallback<Value>(schema: v.Type<Value>, fallback: NoInfer<Value>): v.Type<Value> {
  const lenientSchema = v.unknown().map((value) => {
    const result = schema.try(value);
    return result.ok ? result.value : fallback;
  });
  return lenientSchema.optional(() => fallback) as v.Type<Value>;
}

/** An integer within `range`; any other value reads as `fallback`. */
export function createIntegerSchema({ min, max }: IntegerRange, fallback: number): v.Type<number> {
  return addFallback(createRangeSchema(min, max), fallback);
}
