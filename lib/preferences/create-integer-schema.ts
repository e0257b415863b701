import * as v from 'valibot';

export type IntegerRange = { min: number; max: number };

/** An integer within `range`; any other value reads as `defaultValue`. */
export function createIntegerSchema(
  range: IntegerRange,
  defaultValue: number,
): v.SchemaWithFallback<v.GenericSchema<number>, number> {
  const schema = v.pipe(v.number(), v.integer(), v.minValue(range.min), v.maxValue(range.max));
  return v.fallback(schema, defaultValue);
}
