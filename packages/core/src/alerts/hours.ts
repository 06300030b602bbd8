import type { AlertHours } from '../schemas/device';
import { dayNumber, minutesOf, wallClock, weekdayOf } from '../time';

function minuteOfDay(now: number, zone: string): number {
  const wall = wallClock(now, zone);
  return wall.getHours() * 60 + wall.getMinutes();
}

/** Start inclusive, and it may cross midnight. Equal or half-set times mean off. */
export function inQuietHours(start: string | null, end: string | null, now: number, zone: string): boolean {
  if (start === null || end === null || start === end) return false;
  const minute = minuteOfDay(now, zone);
  const [began, notOver] = [minute >= minutesOf(start), minute < minutesOf(end)];
  return start < end ? began && notOver : began || notOver;
}

/** Hours that cross midnight belong to the day on which they start. None set means always. */
export function inAlertHours(hours: AlertHours | null | undefined, now: number, zone: string): boolean {
  if (!hours) return true;
  const { days, start, end } = hours;
  const today = dayNumber(now, zone);
  if (start === end) return days.includes(weekdayOf(today));
  const startedYesterday = minuteOfDay(now, zone) < minutesOf(start);
  return (
    inQuietHours(start, end, now, zone) && days.includes(weekdayOf(startedYesterday ? today - 1 : today))
  );
}
