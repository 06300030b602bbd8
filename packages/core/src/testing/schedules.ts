import fc from 'fast-check';
import type { Timing } from '../schedule';
import type { ScheduleWindow, WeeklyRule } from '../schemas/events';
import { DAY, iso, MINUTE } from '../time';

export const roadZones = fc.constantFrom(
  'America/Denver',
  'America/Los_Angeles',
  'America/Phoenix',
  'America/Moncton',
);
export const phoneZones = fc.constantFrom(
  'America/Phoenix',
  'America/St_Johns',
  'Asia/Kolkata',
  'Pacific/Auckland',
);

/** Within ten days of a clock change, or of New Year. */
export const testingTimes = fc
  .tuple(
    fc.constantFrom(Date.UTC(2026, 2, 8), Date.UTC(2026, 10, 1), Date.UTC(2027, 0, 1)),
    fc.integer({ min: -10 * 48, max: 10 * 48 }),
  )
  .map(([change, halfHours]) => change + halfHours * 30 * MINUTE);

/** On the half hour, and never from 1 to 3 AM, which a clock change skips or repeats. */
const clockTimes = fc
  .integer({ min: 0, max: 47 })
  .filter((half) => half < 2 || half > 5)
  .map((half) => iso(half * 30 * MINUTE).slice(11, 16));

export const weeklyRules = fc.record({
  days: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  start: clockTimes,
  end: clockTimes,
});

export function weekly(
  rules: WeeklyRule[],
  opens: number,
  days: number | null,
  except: string[] = [],
): Timing {
  return {
    schedule: { kind: 'weekly', rules, except },
    startAt: iso(opens),
    plannedEndAt: days === null ? null : iso(opens + days * DAY),
  };
}

export function inWindows(windows: ScheduleWindow[]): Timing {
  return {
    schedule: { kind: 'windows', windows },
    startAt: windows[0]?.start ?? iso(0),
    plannedEndAt: windows.at(-1)?.end ?? null,
  };
}

/** Runs with this process's own clock set to the phone's zone. */
export function onPhoneIn<T>(zone: string, run: () => T): T {
  const own = process.env.TZ;
  process.env.TZ = zone;
  try {
    return run();
  } finally {
    if (own === undefined) delete process.env.TZ;
    else process.env.TZ = own;
  }
}
