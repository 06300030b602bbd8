import { toInstant } from '@roads/core';
import { DateTime } from 'luxon';

/** "20261028" and "135612", which can lose its leading zero. */
export function stampOf(date: string, time: string, zone: string): string | null {
  const [, year, month, day] = /^(\d{4})(\d\d)(\d\d)$/.exec(date.trim()) ?? [];
  return year ? toInstant(`${year}-${month}-${day}T${time.trim().padStart(6, '0')}`, zone) : null;
}

const STARTS = /\bStarts ([a-z]+day),? ([a-z]+) (\d{1,2})\b/i;
const START_FORMAT = DateTime.buildFormatParser('MMMM d yyyy h:mm a', { locale: 'en-US' });
/** Likeliest first. A date falls on the same weekday only every five years or more. */
const YEARS_FROM_ISSUE = [0, 1, -1, -2, -3, 2, -4, -5, -6];

/** The start is given only in the headline, as "Starts Monday November 02", and its weekday fixes the year. */
export function startOf(
  headline: string,
  clock: string,
  issuedAt: string | null,
  zone: string,
): string | null {
  const [, weekday, month, day] = STARTS.exec(headline) ?? [];
  if (!weekday || !issuedAt) return null;
  const time = /\d{1,2}:\d\d [AP]M/i.exec(clock)?.[0] ?? '12:00 AM';
  for (const years of YEARS_FROM_ISSUE) {
    const text = `${month} ${day} ${Number(issuedAt.slice(0, 4)) + years} ${time}`;
    const wall = DateTime.fromFormatParser(text, START_FORMAT, { zone: 'UTC', locale: 'en-US' });
    if (wall.weekdayLong?.toLowerCase() === weekday.toLowerCase())
      return toInstant(wall.toISO({ includeOffset: false }), zone);
  }
  return null;
}
