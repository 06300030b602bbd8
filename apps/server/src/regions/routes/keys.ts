import type { RouteSystem } from '@roads/core';

/** `{ I: '25 70', US: '6' }` is I-25, I-70 and US-6. */
export function routeKeys(numbers: Partial<Record<RouteSystem, string>>): string[] {
  return Object.entries(numbers).flatMap(([system, list]) =>
    list
      .trim()
      .split(/\s+/)
      .map((number) => `${system}-${number}`),
  );
}
