import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';
import { shiftsFrom, type Timing } from './schedule';
import { scheduleWords } from './schedule-words';
import {
  inWindows,
  onPhoneIn,
  phoneZones,
  roadZones,
  testingTimes,
  weekly,
  weeklyRules,
} from './testing/schedules';
import { DAY, iso } from './time';

const zone = 'America/Denver';
const at = (time: string) => DateTime.fromISO(`2026-${time}`, { zone }).toMillis();
/** A Monday. */
const now = at('11-09T08:00');
const say = (repeats: Timing[], readerZone = zone) => scheduleWords(repeats, { zone, readerZone, now });
const span = (start: string, end: string | null) => ({ start: iso(at(start)), end: end && iso(at(end)) });
const two = (day: number) => String(day).padStart(2, '0');
const daytime = (...days: number[]) =>
  days.map((day) => span(`11-${two(day)}T07:00`, `11-${two(day)}T17:00`));
const nights = (...days: number[]) =>
  days.map((day) => span(`11-${two(day)}T21:00`, `11-${two(day + 1)}T05:00`));

describe('weekly rules', () => {
  it.each([
    [[1, 2, 3, 4, 5], '21:00', '05:00', 'Weeknights 9 PM to 5 AM'],
    [[7, 1, 2, 3, 4], '21:00', '05:00', 'Sun to Thu nights 9 PM to 5 AM'],
    [[1, 2, 3, 4, 5], '07:30', '12:00', 'Weekdays 7:30 AM to noon'],
    [[6, 7], '00:00', '00:00', 'Weekends all day'],
    [[1, 3, 5], '18:00', '00:00', 'Mon, Wed and Fri 6 PM to midnight'],
    [[2], '07:00', '03:00', 'Tuesdays 7 AM to 3 AM the next day'],
    [[1, 2, 3, 4, 5, 6, 7], '00:00', '23:59', 'Around the clock'],
  ])('days %j from %s to %s read "%s"', (days, start, end, words) => {
    expect(say([weekly([{ days, start, end }], at('11-01T00:00'), 20)])).toBe(`${words}, until Nov 20`);
  });

  it('name a start still to come, other hours and the dates skipped', () => {
    const rules = [
      { days: [5], start: '07:00', end: '12:00' },
      { days: [1, 2], start: '07:00', end: '17:00' },
      { days: [3, 4], start: '07:00', end: '17:00' },
    ];
    expect(say([weekly(rules, at('11-14T00:00'), null, ['2027-01-01', '2026-07-04'])])).toBe(
      'Mon to Thu 7 AM to 5 PM; Fridays 7 AM to noon, from Nov 16, except Jan 1, 2027',
    );
  });
});

describe('windows', () => {
  it.each([
    [daytime(9), 'Today 7 AM to 5 PM'],
    [nights(9), 'Tonight 9 PM to 5 AM'],
    [daytime(10), 'Tomorrow 7 AM to 5 PM'],
    [daytime(2, 12), 'Thu, Nov 12, 7 AM to 5 PM'],
    [daytime(12, 17), 'Nov 12 and Nov 17, 7 AM to 5 PM'],
    [daytime(10, 11, 12), 'Daily 7 AM to 5 PM, from Nov 10 until Nov 12'],
    [nights(9, 10, 11, 12, 13, 16, 17, 18, 19), 'Weeknights 9 PM to 5 AM, until Nov 20'],
    [daytime(9, 10, 12, 13, 16, 17, 18), 'Weekdays 7 AM to 5 PM, until Nov 18, except Nov 11'],
    [
      [...daytime(10, 11, 12), ...nights(14)],
      'Daily 7 AM to 5 PM, from Nov 10 until Nov 12; Sat, Nov 14, 9 PM to 5 AM',
    ],
    [
      [...daytime(10), ...nights(12), span('11-15T09:00', '11-15T10:00')],
      'Tomorrow 7 AM to 5 PM, then 2 more times, until Nov 15',
    ],
    [[span('10-01T07:00', '11-20T17:00')], 'Until Fri, Nov 20, 5 PM'],
    [[span('11-13T21:00', '11-16T05:00')], 'From Fri, Nov 13, 9 PM until Mon, Nov 16, 5 AM'],
    [[span('11-08T21:00', null)], 'Since yesterday 9 PM, with no end given'],
    [[span('10-01T07:00', '12-20T17:00')], 'Until Dec 20, 5 PM'],
    [daytime(6), 'Past its planned end of Nov 6, 5:00 PM'],
  ])('list %# reads as a person would say it', (windows, words) => {
    expect(say([inWindows(windows)])).toBe(words);
  });

  it('labels each end of a night on which the clocks change, for a phone elsewhere', () => {
    const view = { zone, readerZone: 'America/New_York', now: at('10-31T08:00') };
    expect(scheduleWords([inWindows([span('10-31T21:00', '11-01T05:00')])], view)).toBe(
      'From today 9 PM MDT until tomorrow 5 AM MST',
    );
  });
});

it('repeats prose as it is, even past its end, and has no words for an unplanned incident', () => {
  const dates = { startAt: iso(now - 9 * DAY), plannedEndAt: iso(now - DAY) };
  expect(say([{ ...dates, schedule: { kind: 'prose', text: 'Some nights, weather permitting' } }])).toBe(
    'Some nights, weather permitting',
  );
  expect(say([{ ...dates, schedule: null }])).toBe('');
});

describe('across midnight and clock changes, with the phone in another zone', () => {
  const jobs = fc
    .record({ rule: weeklyRules, now: testingTimes, zone: roadZones, readerZone: phoneZones })
    .filter(({ rule }) => rule.start !== rule.end)
    .map(({ rule, ...view }) => {
      const event = weekly([rule], view.now - 3 * DAY, null);
      const [...shifts] = shiftsFrom(event, view.now, view.zone);
      const windows = shifts.slice(0, 12).map(({ start, end }) => ({ start: iso(start), end: iso(end) }));
      return { rule, view, event, windows };
    });
  const spoken = (time: string) =>
    ({ '00:00': 'midnight', '12:00': 'noon' })[time] ??
    DateTime.fromISO(time, { zone: 'UTC', locale: 'en-US' }).toFormat(time.endsWith('00') ? 'h a' : 'h:mm a');
  const LABEL = / [A-Z][SD]T\b/g;

  it("gives the road's hours, labelled only when the phone's clock differs", () => {
    fc.assert(
      fc.property(jobs, fc.boolean(), ({ rule, view, event, windows }, asWindows) => {
        const repeats = [asWindows ? inWindows(windows) : event];
        const words = onPhoneIn(view.readerZone, () => scheduleWords(repeats, view));
        const first = DateTime.fromISO(windows[0]!.start, { zone: view.zone, locale: 'en-US' });
        const differs = first.offset !== first.setZone(view.readerZone).offset;
        expect(words).toContain(`${spoken(rule.start)} to ${spoken(rule.end)}`);
        expect(words.match(LABEL)).toEqual(differs ? [` ${first.offsetNameShort}`] : null);
        expect(words.replace(LABEL, '')).toBe(scheduleWords(repeats, { ...view, readerZone: view.zone }));
      }),
      { numRuns: 100 },
    );
  });

  it('finds the weekly rule behind a list of windows', () => {
    fc.assert(
      fc.property(jobs, ({ view, event, windows }) => {
        const [rule] = scheduleWords([event], view).split(', until');
        expect(scheduleWords([inWindows(windows)], view).replace(/,( from| until).*/, '')).toBe(rule);
      }),
      { numRuns: 100 },
    );
  });

  it('words a job the same as one event or as an id a day, in any order and for both directions', () => {
    fc.assert(
      fc.property(
        jobs,
        fc.subarray([0, 1, 2, 3, 4, 5, 6, 7, 8], { minLength: 1 }),
        ({ view, windows }, kept) => {
          const some = kept.map((index) => windows[index]!);
          const repeats = [...some, ...some].reverse().map((window) => inWindows([window]));
          expect(scheduleWords(repeats, view)).toBe(scheduleWords([inWindows(some)], view));
        },
      ),
      { numRuns: 100 },
    );
  });
});
