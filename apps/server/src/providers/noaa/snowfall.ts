import {
  DAY,
  inBounds,
  iso,
  joinReadings,
  looseId,
  looseNumber,
  position,
  type Reading,
  readRows,
  type Report,
  type Skip,
  type SnowfallReport,
  tidy,
} from '@roads/core';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { type Answer, type Poll, type Site, textOf, UpstreamError } from '../provider';
import { unshout } from '../shared/prose';
import { stateOf } from './stations';

/** Files come every six hours, and the newest can hold only its header. */
const FILES_TO_MERGE = 5;
const RECENT = 2 * DAY;
/** Readings are provisional, and a slipped decimal point would top the list. */
const MOST_INCHES_A_DAY = 80;

/** UTC with no zone mark, as "2016-12-21 16:00" or "2022-11-01 00". */
const reportTime = z
  .string()
  .regex(/^\d{4}-\d\d-\d\d \d\d(?::\d\d)?$/, 'must be a time')
  .transform((time) => iso(Date.parse(`${time.replace(' ', 'T').padEnd(16, ':00')}Z`)));

const stationRow = z.object({
  Station_Id: looseId,
  Name: z.string(),
  Latitude: looseNumber,
  Longitude: looseNumber,
  Zip_Code: z.string().default(''),
});
const readingRow = z.object({
  'DateTime_Report(UTC)': reportTime,
  Amount: looseNumber,
  Amount_Units: z.string().regex(/^in/i, 'must be inches'),
  Duration: looseNumber,
});

function rowsOf(answer: Answer): unknown[] {
  const text = textOf(answer);
  if (!/^Station_Id\|.*\|Duration\|/m.test(text)) throw new Error('the snowfall file has no header');
  return parse(text, {
    delimiter: '|',
    columns: true,
    comment: '!',
    comment_no_infix: true,
    quote: false,
    relax_column_count: true,
    skip_empty_lines: true,
  });
}

/** "SILVERTHORNE 2.1 NW,CO" as "Silverthorne 2.1 NW, CO". */
function nameOf(name: string, state: string | null): string {
  const place = tidy(name).replace(/, ?[A-Z]{2}$/, '');
  const written = unshout(place).replace(/(?<=\d )[NSEW][nsew]{2}\b/g, (bearing) => bearing.toUpperCase());
  return state ? `${written}, ${state}` : written;
}

function readRow(raw: unknown, site: Site, wanted: string | null): Report | Skip {
  const { Station_Id: id, Name: name, Latitude: lat, Longitude: lon, Zip_Code: zip } = stationRow.parse(raw);
  const state = stateOf({ id, name, zip, lat, lon });
  if (state === 'foreign') return { skip: 'outside the US' };
  const isInState = state === null ? inBounds([lat, lon], site.bounds) : state === wanted;
  if (wanted && !isInState) return { skip: 'in another state' };
  const row = readingRow.parse(raw);
  const periodHours = Math.round(row.Duration);
  if (row.Amount > MOST_INCHES_A_DAY * Math.max(1, periodHours / 24)) return { skip: 'beyond belief' };
  return {
    kind: 'snowfall',
    value: {
      id: `${site.id}:${id}/${periodHours}`,
      stationName: nameOf(name, state),
      ...position(lat, lon),
      inches: row.Amount,
      periodHours,
      observedAt: row['DateTime_Report(UTC)'],
    },
  };
}

/** A month's files, newest first. Its folder doesn't exist until its first file does. */
async function filesOf(poll: Poll, base: string, month: string): Promise<string[]> {
  const folder = `${base.replace(/\/$/, '')}/${month}/`;
  try {
    const names = await poll.load(folder, (answer) => textOf(answer).match(/snowfall_\d{10}_e\.txt/g) ?? []);
    return [...new Set(names)]
      .sort()
      .reverse()
      .map((name) => folder + name);
  } catch (error) {
    if (error instanceof UpstreamError && error.status === 404) return [];
    throw error;
  }
}

/** "2027010612" */
const hourCode = (ms: number): string => iso(ms).replace(/\D/g, '').slice(0, 10);

async function recentReadings(
  poll: Poll,
  base: string,
  read: (answer: Answer) => Reading,
): Promise<Reading[]> {
  const [newest, oldest] = [hourCode(poll.now), hourCode(poll.now - RECENT)];
  const readings: Reading[] = [];
  for (const month of new Set([newest.slice(0, 6), oldest.slice(0, 6)])) {
    for (const url of await filesOf(poll, base, month)) {
      if (url.slice(-16, -6) < oldest) break;
      const reading = await poll.load(url, read);
      if (reading.rowCount > 0) readings.push(reading);
      if (readings.length === FILES_TO_MERGE) return readings;
    }
  }
  if (readings.length === 0) throw new Error('no snowfall file of the last two days has any rows');
  return readings;
}

/** The latest report of each station and period, for one state or the nation. A later zero replaces snow. */
export async function readSnowfall(
  poll: Poll,
  base: string,
  site: Site,
  state: string | null,
): Promise<Reading> {
  const all = joinReadings(
    await recentReadings(poll, base, (answer) =>
      readRows(rowsOf(answer), { idOf: () => null, read: (row) => readRow(row, site, state) }),
    ),
  );
  const latest = new Map<string, SnowfallReport>();
  for (const { kind, value } of all.reports) {
    if (kind === 'snowfall' && value.observedAt > (latest.get(value.id)?.observedAt ?? ''))
      latest.set(value.id, value);
  }
  const snowy = [...latest.values()].filter(({ inches }) => inches > 0);
  return {
    ...all,
    reports: snowy.map((value) => ({ kind: 'snowfall', value })),
    skipped: { ...all.skipped, 'no snow, or reported again since': all.reports.length - snowy.length },
  };
}
