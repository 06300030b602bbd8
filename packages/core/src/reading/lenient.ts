import { z } from 'zod';
import { toInstant } from '../time';

/** Schemas for values as agencies really write them: numbers as text, any letter case, blanks for null. */

const isBlank = (value: unknown): boolean =>
  value == null || (typeof value === 'string' && /^(?:n\/a)?$/i.test(value.trim()));

/** Null for an absent or blank value, or "N/A". */
export function orNull<T extends z.ZodType>(schema: T): z.ZodType<z.output<T> | null> {
  return z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable());
}

export const looseText = z.union([z.string(), z.number().transform(String)], 'must be text');

export const looseId = looseText.pipe(
  z.string().trim().min(1, 'is empty').max(200, 'is over 200 characters'),
);

export const looseNumber = z.union(
  [z.number(), z.string().trim().min(1).transform(Number).pipe(z.number())],
  'must be a number',
);

export const looseBoolean = z.union(
  [z.boolean(), looseText.transform((text) => text.trim()).pipe(z.stringbool())],
  'must be true or false',
);

/** Epoch seconds are told from milliseconds by size: the year 5138 or 1973. */
const MILLISECONDS_FROM = 1e11;

/** Epoch seconds or milliseconds, or a date that `toInstant` reads. Text with no offset is in `zone`. */
export function looseInstant(zone: string): z.ZodType<string> {
  return z.union([z.string(), z.number()], 'must be a time').transform((value, context) => {
    const epoch = typeof value === 'number' || /^\s*\d{9,}(\.\d+)?\s*$/.test(value) ? Number(value) : null;
    const instant = toInstant(
      epoch === null ? value : Math.round(epoch < MILLISECONDS_FROM ? epoch * 1000 : epoch),
      zone,
    );
    if (instant !== null) return instant;
    context.addIssue(
      `"${String(value).slice(0, 40)}" is not an unambiguous time; write it as 2025-01-05T08:00:00Z`,
    );
    return z.NEVER;
  });
}

/** One of `values`, in any case and spacing ("Chain Control"); anything else is `fallback`. */
export function looseEnum<T extends string>(values: readonly T[], fallback: T): z.ZodType<T> {
  const squeeze = (text: string): string => text.toLowerCase().replace(/[^a-z]/g, '');
  const byWord = new Map(values.map((value) => [squeeze(value), value]));
  return z
    .unknown()
    .optional()
    .transform((value) => (typeof value === 'string' ? byWord.get(squeeze(value)) : undefined) ?? fallback);
}
