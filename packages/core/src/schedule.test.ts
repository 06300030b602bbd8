import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';
import { nextShift, scheduledNow, shiftsFrom } from './schedule';
import type { WeeklyRule } from './schemas/events';
import {
  inWindows,
  onPhoneIn,
  phoneZones,
  roadZones,
  testingTimes,
  weekly,
  weeklyRules,
} from './testing/schedules';
import { DAY, HOUR, iso, MINUTE } from './time';

const DENVER = 'America/Denver';

/** Reads the wall clock and asks each rule, with no arithmetic on instants. */
function onTheWall(rules: WeeklyRule[], except: string[], ms: number, zone: string) {
  const wall = DateTime.fromMillis(ms, { zone });
  const time = wall.toFormat('HH:mm');
  return rules.some(({ days, start, end }) => {
    const starts = (date: DateTime) => days.includes(date.weekday) && !except.includes(date.toISODate()!);
    if (start < end) return starts(wall) && time >= start && time < end;
    return (starts(wall) && time >= start) || (starts(wall.minus({ days: 1 })) && time < end);
  });
}

const jobs = fc.record({
  rules: fc.array(weeklyRules, { minLength: 1, maxLength: 3 }),
  opens: testingTimes,
  days: fc.integer({ min: 1, max: 12 }),
  skipped: fc.array(fc.nat(12), { maxLength: 3 }),
  zone: roadZones,
  phone: phoneZones,
});

describe('a weekly schedule', () => {
  it('covers exactly the half hours that the wall clock says, across midnight and clock changes', () => {
    fc.assert(
      fc.property(jobs, ({ rules, opens, days, skipped, zone, phone }) => {
        const except = skipped.map((day) => iso(opens + day * DAY).slice(0, 10));
        const event = weekly(rules, opens, days, except);
        const shifts = onPhoneIn(phone, () => [...shiftsFrom(event, opens - DAY, zone)]);
        for (let ms = opens - HOUR; ms <= opens + days * DAY + HOUR; ms += 30 * MINUTE) {
          const expected = ms >= opens && ms < opens + days * DAY && onTheWall(rules, except, ms, zone);
          expect(shifts.some(({ start, end }) => start <= ms && ms < end)).toBe(expected);
          expect(scheduledNow(event, ms, zone)).toBe(expected);
        }
      }),
      { numRuns: 40 },
    );
  });

  it('gives as the next shift the earliest that has not ended', () => {
    fc.assert(
      fc.property(jobs, fc.nat(14 * 48), ({ rules, opens, days, zone, phone }, halfHours) => {
        const event = weekly(rules, opens, days);
        const now = opens - DAY + halfHours * 30 * MINUTE;
        const left = [...shiftsFrom(event, opens - DAY, zone)].filter(({ end }) => end > now);
        const next = onPhoneIn(phone, () => nextShift(event, now, zone));
        expect(next?.start ?? Infinity).toBe(Math.min(...left.map(({ start }) => start)));
      }),
    );
  });

  it.each([
    ['2026-03-07T12:00:00Z', 7],
    ['2026-10-31T12:00:00Z', 9],
  ])('keeps its wall times on the night after %s, which lasts %i hours', (noon, hours) => {
    const event = weekly([{ days: [6], start: '21:00', end: '05:00' }], Date.parse(noon), null);
    const shift = nextShift(event, Date.parse(noon), DENVER)!;
    expect((shift.end - shift.start) / HOUR).toBe(hours);
  });

  it('starts once the clocks have changed when its start time is skipped', () => {
    const opens = Date.parse('2026-03-08T00:00:00Z');
    const shift = nextShift(weekly([{ days: [7], start: '02:30', end: '06:00' }], opens, 1), opens, DENVER)!;
    expect([iso(shift.start), iso(shift.end)]).toEqual([
      '2026-03-08T09:30:00.000Z',
      '2026-03-08T12:00:00.000Z',
    ]);
  });

  it('has no shift when no day is named', () => {
    expect(nextShift(weekly([{ days: [], start: '07:00', end: '17:00' }], 0, null), DAY, DENVER)).toBeNull();
  });
});

describe('a list of windows', () => {
  it('is under way exactly inside one, in whatever order they are listed', () => {
    const spells = fc.array(fc.tuple(fc.nat(100), fc.option(fc.integer({ min: 1, max: 30 }))), {
      maxLength: 6,
    });
    fc.assert(
      fc.property(spells, fc.nat(130), (listed, now) => {
        const event = inWindows(
          listed.map(([at, hours]) => ({
            start: iso(at * HOUR),
            end: hours === null ? null : iso((at + hours) * HOUR),
          })),
        );
        const left = listed.filter(([at, hours]) => at + (hours ?? Infinity) > now);
        expect(scheduledNow(event, now * HOUR, DENVER)).toBe(left.some(([at]) => at <= now));
        expect(nextShift(event, now * HOUR, DENVER)?.start ?? Infinity).toBe(
          Math.min(...left.map(([at]) => at * HOUR)),
        );
      }),
    );
  });
});

it('claims no shift for a schedule given only in words', () => {
  const event = {
    schedule: { kind: 'prose', text: 'Some nights' },
    startAt: iso(0),
    plannedEndAt: null,
  } as const;
  expect(scheduledNow(event, DAY, DENVER)).toBe(false);
});
