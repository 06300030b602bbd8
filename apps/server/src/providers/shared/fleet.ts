import { HOUR, iso, type Reading, type Report } from '@roads/core';

/** Each plow at its newest position, without those that have been silent for an hour. */
export function recentPlows(reading: Reading, now: number): Reading {
  const since = iso(now - HOUR);
  const newest = new Map<string, Report<'plow'>>();
  for (const report of reading.reports) {
    if (report.kind !== 'plow') continue;
    const { id, updatedAt } = report.value;
    if (updatedAt > (newest.get(id)?.value.updatedAt ?? since)) newest.set(id, report);
  }
  const old = reading.reports.length - newest.size;
  return {
    ...reading,
    reports: [...newest.values()],
    skipped: old > 0 ? { ...reading.skipped, 'old position': old } : reading.skipped,
  };
}
