import type { SnowfallReport } from '@roads/core';

export function deepestFirst(reports: readonly SnowfallReport[]): SnowfallReport[] {
  return reports
    .filter(({ inches }) => inches > 0)
    .sort((a, b) => b.inches - a.inches || a.periodHours - b.periodHours || (a.id < b.id ? -1 : 1));
}
