import { z } from 'zod';

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function partsOf(schema: z.ZodType, value: unknown, fallback: unknown): unknown {
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    return value
      .map((item) => salvage(schema.element as z.ZodType, item))
      .filter((item) => item !== undefined);
  }
  if (schema instanceof z.ZodRecord && isRecord(value)) {
    const entries = Object.entries(value).map(([key, item]) => [
      key,
      salvage(schema.valueType as z.ZodType, item),
    ]);
    return Object.fromEntries(entries.filter(([, item]) => item !== undefined));
  }
  if (schema instanceof z.ZodObject && isRecord(value)) {
    const defaults = isRecord(fallback) ? fallback : {};
    const fields = Object.entries<z.ZodType>(schema.shape);
    return Object.fromEntries(fields.map(([key, field]) => [key, salvage(field, value[key], defaults[key])]));
  }
  return fallback ?? null;
}

/** As much of `value` as fits `schema`: a bad list item is left out, and a bad field takes its fallback or null. */
export function salvage<T>(schema: z.ZodType<T>, value: unknown, fallback?: T): T | undefined {
  const whole = schema.safeParse(value);
  if (whole.success) return whole.data;
  const mended = schema.safeParse(partsOf(schema, value, fallback));
  return mended.success ? mended.data : fallback;
}
