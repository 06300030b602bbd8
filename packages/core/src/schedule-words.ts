import { type Shift, shiftsFrom, type Timing } from './schedule';
import type { Schedule } from './schemas/events';
import { capitalise } from './text';
import {
  DAY,
  dayNumber,
  formatDay,
  formatTime,
  instantOn,
  iso,
  minutesOf,
  type TimeView,
  wallClock,
  weekdayOf,
  zoneSuffix,
} from './time';

const DAY_NAMES = ['', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const WEEKDAYS = [1, 2, 3, 4, 5];
const DAY_MINUTES = 24 * 60;
const EVENING = 17 * 60;
/** More dates than this are counted, not named. */
const NAMED_DATES = 3;
/** Further off than this, a date's weekday is no help. */
const NEAR = 14 * DAY;

/** Minutes after the midnight that starts a shift's first day, so an overnight `to` is past 1440. */
interface Hours {
  from: number;
  to: number;
}

const isNight = ({ from, to }: Hours): boolean =>
  from >= EVENING && to > DAY_MINUTES && to - from < DAY_MINUTES;
const isAllDay = ({ from, to }: Hours): boolean => from === 0 && to >= DAY_MINUTES - 1;
const shortDay = (weekday: number): string => DAY_NAMES[weekday]?.slice(0, 3) ?? '';
const joined = (parts: string[]): string =>
  [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
const dateWords = (day: number, view: TimeView): string =>
  formatDay(iso(instantOn(day, '12:00', view.zone)), view);

function clockWords(minutes: number): string {
  const [hour, minute] = [Math.floor(minutes / 60) % 24, minutes % 60];
  if (minute === 0 && hour % 12 === 0) return hour === 0 ? 'midnight' : 'noon';
  return `${hour % 12 || 12}${minute ? `:${String(minute).padStart(2, '0')}` : ''} ${hour < 12 ? 'AM' : 'PM'}`;
}

function hoursWords(hours: Hours, at: number, view: TimeView): string {
  const label = zoneSuffix(at, view);
  if (isAllDay(hours)) return `all day${label}`;
  const nextDay = hours.to > DAY_MINUTES && !isNight(hours) ? ' the next day' : '';
  return `${clockWords(hours.from)} to ${clockWords(hours.to)}${label}${nextDay}`;
}

/** "Weeknights", "Sun to Thu nights", "Tuesdays": the days on which shifts start. */
function daysWords(weekdays: number[], night: boolean): string {
  const days = EVERY_DAY.filter((day) => weekdays.includes(day));
  const key = days.join('');
  if (days.length === 7) return night ? 'Nightly' : 'Daily';
  if (key === '12345') return night ? 'Weeknights' : 'Weekdays';
  if (key === '67' && !night) return 'Weekends';
  if (days.length === 1) return `${DAY_NAMES[Number(key)]}${night ? ' nights' : 's'}`;
  const [first, another] = days.filter((day) => !days.includes(((day + 5) % 7) + 1));
  const isRun = first !== undefined && another === undefined && days.length > 2;
  const names = isRun
    ? `${shortDay(first)} to ${shortDay(((first + days.length - 2) % 7) + 1)}`
    : joined(days.map(shortDay));
  return night ? `${names} nights` : names;
}

function exceptWords(days: number[], view: TimeView): string {
  const names = days.slice(0, NAMED_DATES).map((day) => dateWords(day, view));
  if (days.length > NAMED_DATES) names.push(`${days.length - NAMED_DATES} more`);
  return names.length === 0 ? '' : `, except ${joined(names)}`;
}

/** An end at midnight belongs to the day before. */
function rangeWords(start: number, end: number, view: TimeView): string {
  const hasBegun = dayNumber(start, view.zone) <= dayNumber(view.now, view.zone);
  const from = hasBegun ? '' : ` from ${formatDay(iso(start), view)}`;
  const until = end === Infinity ? '' : ` until ${formatDay(iso(end - 1), view)}`;
  return from || until ? `,${from}${until}` : '';
}

function hoursOf({ start, end }: Shift, zone: string): Hours {
  const midnight = dayNumber(start, zone) * DAY_MINUTES;
  const minutes = (ms: number): number => Math.floor(wallClock(ms, zone).getTime() / 60_000) - midnight;
  return { from: minutes(start), to: end === Infinity ? end : minutes(end) };
}

/** Says a day by its name where a person would: "today", "tonight", "Tue, Nov 12". */
function dayWords(ms: number, night: boolean, view: TimeView): string {
  const day = dayNumber(ms, view.zone);
  const names = night ? ['last night', 'tonight', 'tomorrow night'] : ['yesterday', 'today', 'tomorrow'];
  const name = names[day - dayNumber(view.now, view.zone) + 1];
  const weekday = Math.abs(ms - view.now) <= NEAR ? `${shortDay(weekdayOf(day))}, ` : '';
  return name ?? `${weekday}${dateWords(day, view)},`;
}

function momentWords(ms: number, view: TimeView): string {
  const { from } = hoursOf({ start: ms, end: ms }, view.zone);
  return `${dayWords(ms, false, view)} ${from === 0 ? '12 AM' : clockWords(from)}${zoneSuffix(ms, view)}`;
}

function shiftWords(shift: Shift, view: TimeView): string {
  const { start, end } = shift;
  const hours = hoursOf(shift, view.zone);
  const isShort = hours.to > hours.from && hours.to - hours.from <= DAY_MINUTES;
  if (isShort && zoneSuffix(start, view) === zoneSuffix(end, view))
    return capitalise(`${dayWords(start, isNight(hours), view)} ${hoursWords(hours, start, view)}`);
  if (end === Infinity)
    return `${start <= view.now ? 'Since' : 'From'} ${momentWords(start, view)}, with no end given`;
  const until = momentWords(end, view);
  return start <= view.now ? `Until ${until}` : `From ${momentWords(start, view)} until ${until}`;
}

/** Shifts that all keep the same hours, as a pattern or a short list of dates; null when they make neither. */
function patternWords(first: Shift, shifts: Shift[], view: TimeView): string | null {
  if (shifts.length === 1) return shiftWords(first, view);
  const hours = hoursOf(first, view.zone);
  if (hours.to - hours.from > DAY_MINUTES) return null;
  const days = new Set(shifts.map(({ start }) => dayNumber(start, view.zone)));
  const [firstDay, last] = [dayNumber(first.start, view.zone), shifts.at(-1) ?? first];
  const between = Array.from(
    { length: dayNumber(last.start, view.zone) - firstDay + 1 },
    (_, n) => firstDay + n,
  );
  const worked = [...new Set([...days].map(weekdayOf))];
  const gaps = (weekdays: number[]): number[] =>
    between.filter((day) => weekdays.includes(weekdayOf(day)) && !days.has(day));
  const usual = [EVERY_DAY, WEEKDAYS].find(
    (weekdays) => worked.every((day) => weekdays.includes(day)) && gaps(weekdays).length === 0,
  );
  const times = hoursWords(hours, first.start, view);
  if (days.size === 2 || (!usual && days.size <= NAMED_DATES))
    return `${joined([...days].map((day) => dateWords(day, view)))}, ${times}`;
  const skipped = usual ? [] : gaps(worked);
  if (skipped.length > NAMED_DATES) return null;
  const range = rangeWords(first.start, last.end, view);
  return `${daysWords(usual ?? worked, isNight(hours))} ${times}${range}${exceptWords(skipped, view)}`;
}

/** A job lists the same night once for each direction, and a long spell as days laid end to end. */
function merged(shifts: Shift[]): Shift[] {
  const spells: Shift[] = [];
  for (const { start, end } of shifts.sort((a, b) => a.start - b.start)) {
    const last = spells.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else spells.push({ start, end });
  }
  return spells;
}

function windowsWords(shifts: Shift[], view: TimeView): string[] {
  const [first] = shifts;
  if (!first) return [];
  const byHours = new Map<string, [Shift, ...Shift[]]>();
  for (const shift of shifts) {
    const key = Object.values(hoursOf(shift, view.zone)).join();
    if (!byHours.get(key)?.push(shift)) byHours.set(key, [shift]);
  }
  const parts =
    byHours.size > 2 ? [null] : [...byHours.values()].map((same) => patternWords(same[0], same, view));
  if (parts.every((part) => part !== null)) return parts;
  const more = `${shifts.length - 1} more ${shifts.length === 2 ? 'time' : 'times'}`;
  return [
    `${shiftWords(first, view)}, then ${more}${rangeWords(view.now, shifts.at(-1)?.end ?? first.end, view)}`,
  ];
}

function weeklyWords(
  event: Timing,
  schedule: Extract<Schedule, { kind: 'weekly' }>,
  view: TimeView,
): string[] {
  const [next, after] = shiftsFrom(event, view.now, view.zone);
  if (!next || !after) return next ? [shiftWords(next, view)] : [];
  const byHours = new Map<string, { hours: Hours; days: number[] }>();
  const inUse = schedule.rules.filter(({ days }) => days.length > 0);
  for (const { days, start, end } of inUse.sort((a, b) => Math.min(...a.days) - Math.min(...b.days))) {
    const hours = { from: minutesOf(start), to: minutesOf(end) + (end <= start ? DAY_MINUTES : 0) };
    byHours.set(start + end, { hours, days: [...(byHours.get(start + end)?.days ?? []), ...days] });
  }
  const rules = [...byHours.values()].map(({ hours, days }) =>
    new Set(days).size === 7 && hours.to - hours.from >= DAY_MINUTES - 1
      ? 'Around the clock'
      : `${daysWords(days, isNight(hours))} ${hoursWords(hours, next.start, view)}`,
  );
  const closes = event.plannedEndAt === null ? Infinity : Date.parse(event.plannedEndAt);
  const skipped = [...new Set(schedule.except)]
    .map((date) => dayNumber(Date.parse(date), 'UTC'))
    .filter((day) => day >= dayNumber(view.now, view.zone) && instantOn(day, '00:00', view.zone) < closes)
    .sort((a, b) => a - b);
  const opens = Date.parse(event.startAt) <= view.now ? view.now : next.start;
  return [`${rules.join('; ')}${rangeWords(opens, closes, view)}${exceptWords(skipped, view)}`];
}

function spentWords(repeats: readonly Timing[], view: TimeView): string {
  const ends = repeats.map(({ plannedEndAt }) =>
    plannedEndAt === null ? Infinity : Date.parse(plannedEndAt),
  );
  const end = ends.reduce((a, b) => Math.max(a, b));
  return end <= view.now
    ? `Past its planned end of ${formatTime(iso(end), view)}`
    : 'No more dates are listed';
}

/**
 * What is left of a planned event's schedule, as a person would say it: "Weeknights 9 PM to 5 AM, until
 * Nov 20". Pass every event of a job to word them as one. Prose is repeated as the agency wrote it, and an
 * unplanned incident has no words.
 */
export function scheduleWords(repeats: readonly Timing[], view: TimeView): string {
  const planned = repeats.filter(({ schedule }) => schedule !== null);
  if (planned.length === 0) return '';
  const windows = planned.flatMap((event) =>
    event.schedule?.kind === 'windows' ? [...shiftsFrom(event, view.now, view.zone)] : [],
  );
  const others = planned.flatMap((event) => {
    if (event.schedule?.kind === 'weekly') return weeklyWords(event, event.schedule, view);
    return event.schedule?.kind === 'prose' ? [event.schedule.text] : [];
  });
  return (
    [...new Set([...windowsWords(merged(windows), view), ...others])].join('; ') || spentWords(planned, view)
  );
}
