import { DAY, iso, shiftsFrom } from '@roads/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { recurrencesSchema, scheduleOf } from './recurrence';

const ZONE = 'America/Denver';
const DAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const MONDAY = Date.parse('2025-03-03T00:00:00-07:00');
const entry = (DaysOfWeek: unknown[], from: string, to: string, dates = {}, offset = '-07:00:00') => ({
  StartDate: `3/3/2025 12:00:00 AM${offset}`,
  DaysOfWeek,
  Times: [{ StartTime: from + offset, EndTime: to + offset }],
  ...dates,
});
const schedule = (entries: unknown, end = Infinity, prose = '') =>
  scheduleOf(recurrencesSchema.parse(entries), prose, { start: MONDAY, end }, ZONE);

it('joins the halves of each night, on any days and whichever offset they are stamped with', () => {
  const nights = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
  fc.assert(
    fc.property(
      nights,
      fc.integer({ min: 17, max: 23 }),
      fc.constantFrom('-07:00:00', '-06:00:00'),
      (days, hour, offset) => {
        const halves = [
          entry(
            days.map((day) => DAYS[day % 7]),
            '00:00:00',
            '04:59:59',
            {},
            offset,
          ),
          entry(
            days.map((day) => DAYS[day - 1]),
            `${hour}:00:00`,
            '23:59:59',
            {},
            offset,
          ),
        ];
        expect(schedule(halves)).toEqual({
          kind: 'weekly',
          rules: [{ days, start: `${hour}:00`, end: '05:00' }],
          except: [],
        });
      },
    ),
  );
});

it('reads all day, every day, as one spell across a clock change', () => {
  const always = [entry(DAYS, '00:00:00', '23:59:59')];
  expect(schedule(always)).toEqual({ kind: 'windows', windows: [{ start: iso(MONDAY), end: null }] });
  expect(schedule(always, MONDAY + 8 * DAY)).toEqual({
    kind: 'windows',
    windows: [{ start: iso(MONDAY), end: iso(MONDAY + 8 * DAY) }],
  });
});

it('keeps each phase within its own dates', () => {
  const phase = (day: number) =>
    entry(DAYS, '09:00:00', '14:59:59', {
      StartDate: `3/${day}/2025 9:00:00 AM-07:00:00`,
      EndDate: `3/${day}/2025 3:00:00 PM-07:00:00`,
    });
  const shifts = shiftsFrom(
    { schedule: schedule([phase(4), phase(11)]), startAt: iso(MONDAY), plannedEndAt: null },
    MONDAY,
    ZONE,
  );
  expect([...shifts].map(({ start }) => iso(start))).toEqual([
    '2025-03-04T16:00:00.000Z',
    '2025-03-11T15:00:00.000Z',
  ]);
});

it('claims no times when only the words can be read', () => {
  expect(schedule([entry(['Lundi'], '09:00:00', '14:59:59')], Infinity, 'Mon: 9 AM')).toEqual({
    kind: 'prose',
    text: 'Mon: 9 AM',
  });
});
