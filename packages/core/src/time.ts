import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { DateTime, IANAZone } from 'luxon';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function iso(ms: number): string {
  return new Date(ms).toISOString();
}

export function isTimeZone(name: string): boolean {
  return IANAZone.isValidZone(name);
}

const FIRST_INSTANT = Date.UTC(1971, 0);
const LAST_INSTANT = Date.UTC(9999, 0);

function parseTime(text: string, zone: string): number {
  for (const parse of [DateTime.fromISO, DateTime.fromSQL, DateTime.fromRFC2822]) {
    const time = parse(text, { zone });
    if (time.isValid) return time.toMillis();
  }
  return NaN;
}

/**
 * Epoch milliseconds, or a date in ISO, SQL or RFC 2822 form, as our instant; null for anything else.
 * Text with no offset is read in `zone`.
 */
export function toInstant(value: number | string | null | undefined, zone = 'UTC'): string | null {
  if (typeof value === 'string' && !/\d{4}-\d\d-\d\d|\d \w{3} \d{4}/.test(value)) return null;
  const ms = typeof value === 'string' ? parseTime(value.trim(), zone) : (value ?? NaN);
  return ms >= FIRST_INSTANT && ms < LAST_INSTANT ? iso(ms) : null;
}

const QUARTER_HOUR = 15 * MINUTE;
const offsets = new Map<string, number>();

/** Asking Intl takes microseconds, and zones change their offset only on a quarter hour. */
function offsetAt(ms: number, zone: string): number {
  const key = `${zone} ${Math.floor(ms / QUARTER_HOUR)}`;
  let offset = offsets.get(key);
  if (offset === undefined) {
    if (offsets.size > 20_000) offsets.clear();
    offset = IANAZone.create(zone).offset(ms) * MINUTE;
    offsets.set(key, offset);
  }
  return offset;
}

/** A date whose fields read as the clock on the wall in `zone`, whatever zone this device is in. */
export function wallClock(ms: number, zone: string): UTCDate {
  return new UTCDate(ms + offsetAt(ms, zone));
}

/** Whole days since 1970 on the wall calendar of `zone`. */
export function dayNumber(ms: number, zone: string): number {
  return Math.floor((ms + offsetAt(ms, zone)) / DAY);
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(day: number): number {
  return ((day + 3) % 7) + 1;
}

export function minutesOf(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

/** The instant at which the wall clock in `zone` shows `clockTime` on a numbered day. */
export function instantOn(day: number, clockTime: string, zone: string): number {
  const wall = day * DAY + minutesOf(clockTime) * MINUTE;
  const offset = offsetAt(wall - DAY, zone);
  if (offset === offsetAt(wall + DAY, zone)) return wall - offset;
  return DateTime.fromMillis(wall, { zone: 'UTC' }).setZone(zone, { keepLocalTime: true }).toMillis();
}

/** Who is reading a time: the road's zone, the reader's, and the present moment. */
export interface TimeView {
  zone: string;
  readerZone: string;
  now: number;
}

export function zonesDiffer(ms: number, zone: string, readerZone: string): boolean {
  return offsetAt(ms, zone) !== offsetAt(ms, readerZone);
}

/** " MST" when the reader's clock differs from the road's, else nothing. */
export function zoneSuffix(ms: number, { zone, readerZone }: TimeView): string {
  if (!zonesDiffer(ms, zone, readerZone)) return '';
  return ` ${IANAZone.create(zone).offsetName(ms, { format: 'short', locale: 'en-US' }) ?? zone}`;
}

/** "Nov 20", with the year when it isn't this one. */
export function formatDay(instant: string, { zone, now }: TimeView): string {
  const wall = wallClock(Date.parse(instant), zone);
  return format(wall, wall.getFullYear() === wallClock(now, zone).getFullYear() ? 'MMM d' : 'MMM d, yyyy');
}

/** "8:00 AM" today, else "Nov 20, 8:00 AM"; in the road's zone, labelled when the reader's differs. */
export function formatTime(instant: string, view: TimeView): string {
  const ms = Date.parse(instant);
  const today = dayNumber(ms, view.zone) === dayNumber(view.now, view.zone);
  const day = today ? '' : `${formatDay(instant, view)}, `;
  return `${day}${format(wallClock(ms, view.zone), 'h:mm a')}${zoneSuffix(ms, view)}`;
}

/** "just now" or "5 minutes ago": never a negative age. */
export function formatAge(instant: string, now: number): string {
  const ms = Date.parse(instant);
  if (now - ms < MINUTE) return 'just now';
  return formatDistanceStrict(ms, now, { addSuffix: true, roundingMethod: 'floor' });
}
