import type { RoadEvent, Schedule } from './schemas/events';
import { dayNumber, DAY, instantOn, iso, weekdayOf } from './time';

export type Timing = Pick<RoadEvent, 'schedule' | 'startAt' | 'plannedEndAt'>;

/** One unbroken spell of a planned event, in epoch milliseconds. An open end is Infinity. */
export interface Shift {
  start: number;
  end: number;
}

const endOf = (instant: string | null): number => (instant === null ? Infinity : Date.parse(instant));

/** Far enough to pass any run of exception dates, and a bound on a schedule that never fires. */
const SEARCH_DAYS = 400;

function* weeklyShifts(
  { rules, except }: Extract<Schedule, { kind: 'weekly' }>,
  { startAt, plannedEndAt }: Timing,
  from: number,
  zone: string,
): Generator<Shift> {
  const [opens, closes] = [Date.parse(startAt), endOf(plannedEndAt)];
  const byStart = [...rules].sort((a, b) => Number(a.start > b.start) - Number(a.start < b.start));
  const firstDay = dayNumber(Math.max(from, opens), zone) - 1;
  for (let day = firstDay; day < firstDay + SEARCH_DAYS && (day - 1) * DAY < closes; day++) {
    if (except.length > 0 && except.includes(iso(day * DAY).slice(0, 10))) continue;
    for (const rule of byStart) {
      if (!rule.days.includes(weekdayOf(day))) continue;
      const start = Math.max(opens, instantOn(day, rule.start, zone));
      const end = Math.min(closes, instantOn(rule.end <= rule.start ? day + 1 : day, rule.end, zone));
      if (end > start && end > from) yield { start, end };
    }
  }
}

/** The shifts that haven't ended at `from`, earliest first. A prose schedule has none that we can claim. */
export function shiftsFrom(event: Timing, from: number, zone: string): Iterable<Shift> {
  const { schedule } = event;
  if (schedule?.kind === 'weekly') return weeklyShifts(schedule, event, from, zone);
  if (schedule?.kind !== 'windows') return [];
  return schedule.windows
    .map(({ start, end }) => ({ start: Date.parse(start), end: endOf(end) }))
    .filter(({ end }) => end > from)
    .sort((a, b) => a.start - b.start);
}

/** The shift under way at `now`, or else the next. */
export function nextShift(event: Timing, now: number, zone: string): Shift | null {
  for (const shift of shiftsFrom(event, now, zone)) return shift;
  return null;
}

export function scheduledNow(event: Timing, now: number, zone: string): boolean {
  return (nextShift(event, now, zone)?.start ?? Infinity) <= now;
}

/** When the road should be free of it: the end of the shift under way, not of the job's last night. */
export function expectedEnd(event: Timing, now: number, zone: string): string | null {
  const shift = nextShift(event, now, zone);
  if (!shift || shift.start > now) return event.plannedEndAt;
  let { end } = shift;
  for (const next of shiftsFrom(event, now, zone)) {
    if (next.start > end) return iso(end);
    end = Math.max(end, next.end);
  }
  return event.plannedEndAt;
}
