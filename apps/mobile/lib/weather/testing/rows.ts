import { DAY, HOUR, iso } from '@roads/core';

export const NOW = Date.parse('2026-01-05T16:00:00Z');

export const HOSTILE = '</p><script>alert(1)</script><img src=x onerror="throw 1"> gusts < 50 & rising';

export function alertRow(event: string, changes = {}) {
  return {
    id: `sample:${event}`,
    event,
    headline: 'Heavy snow at the passes',
    severity: 'severe' as const,
    areaDesc: 'Donner Summit',
    onset: iso(NOW - HOUR),
    expires: iso(NOW + DAY),
    text: '* WHAT...Two feet of snow.',
    ...changes,
  };
}
