import { looseInstant } from '@roads/core';
import { z } from 'zod';
import { ifReadable, maybeText } from '../shared/fields';
import { plainText } from '../shared/prose';

const PLACEHOLDER = /^(?:no data|none|aucun|unknown|n\/a|null)$/i;

/** Plain text, and empty for the words that stand in for null. */
export const words = maybeText.transform((value) => {
  const text = plainText(value);
  return PLACEHOLDER.test(text) ? '' : text;
});

/** One text or a list of them, as a list. */
export const wordList = z
  .preprocess((value) => [value].flat(), z.array(words))
  .transform((texts) => texts.filter(Boolean));

export const time = ifReadable(looseInstant('UTC'));

/** Sites write one key as "ID", "Id" or "Overall Status", so `shape` names each in small letters with no spaces. */
export function rowSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  return z.preprocess((row) => {
    if (typeof row !== 'object' || row === null) return row;
    return Object.fromEntries(
      Object.entries(row).map(([key, value]) => [key.replaceAll(' ', '').toLowerCase(), value]),
    );
  }, z.object(shape));
}
