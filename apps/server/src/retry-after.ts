import { HOUR } from '@roads/core';

/** A `Retry-After` header in milliseconds. A wild value is cut short, so that it can't silence us for days. */
export function retryAfterOf(header: string): number | undefined {
  const wait = /^\s*\d+\s*$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return wait >= 0 ? Math.min(wait, HOUR) : undefined;
}
