import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { inAlertHours, inQuietHours, MINUTE } from '../index';

const zone = fc.constantFrom(
  'America/Denver',
  'America/St_Johns',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Europe/London',
  'UTC',
);
const CLOCK_CHANGES = [
  '2026-03-08T09:00Z',
  '2026-11-01T08:00Z',
  '2026-03-29T01:00Z',
  '2026-04-04T15:00Z',
  '2026-07-01T00:00Z',
];
const instant = fc
  .tuple(fc.constantFrom(...CLOCK_CHANGES), fc.integer({ min: -2000, max: 2000 }))
  .map(([change, minutes]) => Date.parse(change) + minutes * MINUTE);
const minute = fc.integer({ min: 0, max: 1439 });
const hhmm = (minutes) => DateTime.fromMillis(minutes * MINUTE, { zone: 'UTC' }).toFormat('HH:mm');
const minutesPast = (start, wall) => (wall.hour * 60 + wall.minute - start + 1440) % 1440;

test('quiet hours follow the wall clock across midnight, zones and clock changes', () => {
  fc.assert(
    fc.property(instant, zone, minute, minute, (now, name, start, end) => {
      const quiet =
        minutesPast(start, DateTime.fromMillis(now, { zone: name })) < (end - start + 1440) % 1440;
      expect(inQuietHours(hhmm(start), hhmm(end), now, name)).toBe(quiet);
    }),
    { numRuns: 2000 },
  );
});

test('quiet hours include their start and not their end, and half set is off', () => {
  const at = (time) => Date.parse(`2026-01-13T${time}:00-07:00`);
  const quiet = ['21:59', '22:00', '05:59', '06:00'].map((time) =>
    inQuietHours('22:00', '06:00', at(time), 'America/Denver'),
  );
  expect(quiet).toEqual([false, true, true, false]);
  expect(inQuietHours('22:00', null, at('23:00'), 'America/Denver')).toBe(false);
});

test('alert hours belong to the day on which they start', () => {
  fc.assert(
    fc.property(
      instant,
      zone,
      minute,
      minute,
      fc.subarray([1, 2, 3, 4, 5, 6, 7]),
      (now, name, start, end, days) => {
        const wall = DateTime.fromMillis(now, { zone: name }).setZone('UTC', { keepLocalTime: true });
        const past = minutesPast(start, wall);
        const wanted =
          start === end
            ? days.includes(wall.weekday)
            : past < (end - start + 1440) % 1440 && days.includes(wall.minus({ minutes: past }).weekday);
        expect(inAlertHours({ days, start: hhmm(start), end: hhmm(end) }, now, name)).toBe(wanted);
      },
    ),
    { numRuns: 2000 },
  );
});
