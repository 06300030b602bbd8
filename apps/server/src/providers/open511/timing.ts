import {
  clockTimeSchema,
  DAY,
  instantOn,
  iso,
  looseNumber,
  orNull,
  type Schedule,
  toInstant,
  weekdaysSchema,
} from '@roads/core';
import { DateTime } from 'luxon';
import { z } from 'zod';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

const recurringRow = z.object({
  start_date: z.iso.date(),
  end_date: orNull(z.iso.date()),
  daily_start_time: orNull(clockTimeSchema).transform((time) => time ?? '00:00'),
  daily_end_time: orNull(clockTimeSchema).transform((time) => time ?? '00:00'),
  days: orNull(z.array(looseNumber).pipe(weekdaysSchema)),
});

/** DriveBC's intervals have no offset but are UTC, while its daily times are local. */
const intervalRow = z
  .string()
  .transform((interval) => interval.split('/'))
  .transform(([start, end]) => ({ start: toInstant(start), end: toInstant(end) }))
  .pipe(z.object({ start: z.string(), end: z.string().nullable() }));

export const scheduleRow = z.object({
  intervals: z.array(intervalRow).nullish(),
  recurring_schedules: z.array(recurringRow).nullish(),
  exceptions: z.array(z.string()).nullish(),
});

export interface Timing {
  schedule: Schedule;
  startAt: string;
  plannedEndAt: string | null;
}

function spanning(schedule: Schedule, spans: { start: string; end: string | null }[]): Timing {
  const ends = spans.map(({ end }) => (end === null ? Infinity : Date.parse(end)));
  const lastEnd = Math.max(...ends);
  return {
    schedule,
    startAt: iso(Math.min(...spans.map(({ start }) => Date.parse(start)))),
    plannedEndAt: lastEnd === Infinity ? null : iso(lastEnd),
  };
}

/** Null when the schedule holds no dates. */
export function timingOf(row: z.infer<typeof scheduleRow> | null | undefined, zone: string): Timing | null {
  if (row?.intervals?.length) return spanning({ kind: 'windows', windows: row.intervals }, row.intervals);
  if (!row?.recurring_schedules?.length) return null;
  const on = (date: string, time: string, daysLater = 0): string =>
    iso(instantOn(Date.parse(date) / DAY + daysLater, time, zone));
  const rules = row.recurring_schedules.map(({ days, daily_start_time, daily_end_time }) => ({
    days: days ?? EVERY_DAY,
    start: daily_start_time,
    end: daily_end_time,
  }));
  const spans = row.recurring_schedules.map(
    ({ start_date, end_date, daily_start_time: start, daily_end_time: end }) => ({
      start: on(start_date, start),
      end: end_date && on(end_date, end, end <= start ? 1 : 0),
    }),
  );
  // An exception with times after its date is still a working day.
  const except = (row.exceptions ?? []).filter((date) => z.iso.date().safeParse(date).success);
  return spanning({ kind: 'weekly', rules, except }, spans);
}

const HOURS = /\bFrom (\d\d?:\d\d [AP]M) to (\d\d?:\d\d [AP]M) P[SD]T (daily|on [^.]+)/g;
const DAY_WORDS = [
  'mon|weekday',
  'tue|weekday',
  'wed|weekday',
  'thu|weekday',
  'fri|weekday',
  'sat|weekend',
  'sun|weekend',
];

const clockOf = (time = ''): string =>
  DateTime.fromFormat(time, 'h:mm a', { zone: 'UTC', locale: 'en-US' }).toFormat('HH:mm');

/** Newer events give night work as one long interval, with its hours only in a stock sentence. */
export function withHoursIn(text: string, timing: Timing): Timing {
  if (timing.schedule.kind !== 'windows' || timing.schedule.windows.length > 1) return timing;
  const rules = [...text.matchAll(HOURS)]
    .map(([, start, end, named = '']) => ({
      days: EVERY_DAY.filter((day) => new RegExp(`daily|${DAY_WORDS[day - 1]}`, 'i').test(named)),
      start: clockOf(start),
      end: clockOf(end),
    }))
    .filter(
      ({ days, start, end }) =>
        days.length > 0 && [start, end].every((time) => clockTimeSchema.safeParse(time).success),
    );
  return rules.length > 0 ? { ...timing, schedule: { kind: 'weekly', rules, except: [] } } : timing;
}

const REOPENING = /time of re-?opening \w{3} (\w{3} \d\d?)(?:, \d{4})? at (\d\d?:\d\d [AP]M) ([PM][SD]T)/i;
const MOUNTAIN_ZONES: Record<string, string> = { MST: 'UTC-7', MDT: 'UTC-6' };

/** The estimate is only in the text and has no year, so it is the first such date from a month before `updated`. */
export function reopeningIn(text: string, updated: string | null, zone: string): string | null {
  const [, day, time, label = ''] = REOPENING.exec(text) ?? [];
  if (!day || !updated) return null;
  const earliest = DateTime.fromISO(updated).minus({ months: 1 });
  const estimate = DateTime.fromFormat(`${earliest.year} ${day} ${time}`, 'yyyy MMM d h:mm a', {
    zone: MOUNTAIN_ZONES[label.toUpperCase()] ?? zone,
    locale: 'en-US',
  });
  return toInstant(estimate.plus({ years: estimate < earliest ? 1 : 0 }).toMillis());
}
