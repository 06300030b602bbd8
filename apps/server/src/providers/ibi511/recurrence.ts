import { DAY, iso, minutesOf, type Schedule, type Shift, shiftsFrom, type WeeklyRule } from '@roads/core';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { maybeText } from '../shared/fields';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const MIDNIGHT = '00:00';

/**
 * "20:59:59-03:00:00" is 21:00 on the wall. The offset is the one in force on the day of the request, whatever
 * the date of the work, so it is left unread here and in the dates.
 */
const clockTime = z
  .string()
  .trim()
  .regex(/^([01]?\d|2[0-3]):[0-5]\d/)
  .transform((text) => {
    const [hour = 0, minute = 0, second = 0] = text.split(/\D/, 3).map(Number);
    return iso((hour * 60 + minute + (second === 59 ? 1 : 0)) * 60_000).slice(11, 16);
  });

const weekday = z
  .string()
  .transform((name) => WEEKDAYS.indexOf(name.trim().slice(0, 3).toLowerCase()) + 1)
  .pipe(z.number().min(1));

const wallDate = maybeText.transform((text) => text?.trim().replace(/[+-]\d\d(?::\d\d){1,2}$/, '') ?? null);

export const recurrencesSchema = z
  .array(
    z.object({
      StartDate: wallDate,
      EndDate: wallDate,
      Times: z.array(z.object({ StartTime: clockTime, EndTime: clockTime })).min(1),
      DaysOfWeek: z.array(weekday).min(1),
    }),
  )
  .catch([]);
type Recurrence = z.infer<typeof recurrencesSchema>[number];

/** The platform cuts a night's work in two at midnight. This puts each night back together. */
function weeklyRules(recurrences: Recurrence[]): WeeklyRule[] {
  const spells = recurrences.flatMap(({ DaysOfWeek, Times }) =>
    DaysOfWeek.flatMap((day) => Times.map(({ StartTime: start, EndTime: end }) => ({ day, start, end }))),
  );
  const mornings = new Map(
    spells
      .filter(({ start, end }) => start === MIDNIGHT && end !== MIDNIGHT)
      .map((spell) => [spell.day, spell]),
  );
  const joined = new Set<unknown>();
  for (const evening of spells) {
    const morning = mornings.get((evening.day % 7) + 1);
    if (evening.end !== MIDNIGHT || !morning || minutesOf(morning.end) > minutesOf(evening.start)) continue;
    evening.end = morning.end;
    joined.add(morning);
  }
  const rules = new Map<string, WeeklyRule>();
  for (const { day, start, end } of spells.filter((spell) => !joined.has(spell))) {
    const days = new Set(rules.get(start + end)?.days).add(day);
    rules.set(start + end, { days: [...days].sort(), start, end });
  }
  return [...rules.values()].sort((a, b) => (a.start + a.end).localeCompare(b.start + b.end));
}

/** Shifts that touch are one. */
function merged(shifts: Shift[]): Shift[] {
  const spells: Shift[] = [];
  for (const shift of [...shifts].sort((a, b) => a.start - b.start)) {
    const last = spells.at(-1);
    if (last && shift.start <= last.end) last.end = Math.max(last.end, shift.end);
    else spells.push({ ...shift });
  }
  return spells;
}

function shiftsOf(recurrences: Recurrence[], { start, end }: Shift, zone: string): Shift[] {
  const schedule: Schedule = { kind: 'weekly', rules: weeklyRules(recurrences), except: [] };
  return [...shiftsFrom({ schedule, startAt: iso(start), plannedEndAt: iso(end) }, start, zone)];
}

function asWindows(shifts: Shift[]): Schedule {
  const windows = shifts.map(({ start, end }) => ({
    start: iso(start),
    end: end === Infinity ? null : iso(end),
  }));
  return { kind: 'windows', windows };
}

/** Work in phases, each with dates of its own, as its single shifts. Null when a phase has no readable dates. */
function phased(recurrences: Recurrence[], zone: string): Schedule | null {
  const instant = (text: string | null): number =>
    DateTime.fromFormat(text ?? '', 'M/d/yyyy h:mm:ss a', { zone, locale: 'en-US' }).toMillis();
  const shifts: Shift[] = [];
  for (const phase of recurrences) {
    const span = { start: instant(phase.StartDate), end: instant(phase.EndDate) };
    if (!(span.end > span.start)) return null;
    shifts.push(...shiftsOf([phase], span, zone));
  }
  return asWindows(merged(shifts));
}

/** Long enough to see every weekday of a pattern, and the start of its second round. */
const PATTERN_SPAN = 9 * DAY;

/** `span` is the event's own start and end. `prose` is the recurrence in words, for when its fields fail us. */
export function scheduleOf(recurrences: Recurrence[], prose: string, span: Shift, zone: string): Schedule {
  const fallback: Schedule = prose ? { kind: 'prose', text: prose } : asWindows([span]);
  if (recurrences.length === 0) return fallback;
  if (new Set(recurrences.map(({ StartDate, EndDate }) => `${StartDate} ${EndDate}`)).size > 1) {
    return phased(recurrences, zone) ?? fallback;
  }
  const horizon = Math.min(span.end, span.start + PATTERN_SPAN);
  const [only, another] = merged(shiftsOf(recurrences, { start: span.start, end: horizon }, zone));
  // Most "recurrences" are all day, every day, or one night.
  if (only && !another && horizon === span.end) return asWindows([only]);
  if (only?.start === span.start && only.end === horizon) return asWindows([span]);
  return { kind: 'weekly', rules: weeklyRules(recurrences), except: [] };
}
