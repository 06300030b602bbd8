import { type Direction, looseNumber, looseText, orNull } from '@roads/core';
import type { z } from 'zod';
import { imageUrl } from './images';

/** Null when absent, blank or unreadable: one bad optional field shouldn't cost a traveller the whole report. */
export function ifReadable<T extends z.ZodType>(schema: T): z.ZodType<z.output<T> | null> {
  return orNull(schema).catch(null);
}

export const maybeText = ifReadable(looseText);
export const maybeNumber = ifReadable(looseNumber);
export const imageAddress = ifReadable(imageUrl);

/** The first of several hints that names a direction. */
export function firstDirection(...hints: Direction[]): Direction {
  return hints.find((direction) => direction !== 'unknown') ?? 'unknown';
}
