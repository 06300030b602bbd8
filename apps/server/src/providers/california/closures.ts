import { setImmediate } from 'node:timers/promises';
import { DAY, eventReport, grouped, iso, type Reading, readRows, type Report, type Skip } from '@roads/core';
import type { Answer, Poll, Site } from '../provider';
import { xmlRows } from '../shared/xml';
import { jobOfRow, type Night, readNight } from './closure-nights';
import { CALTRANS_ENCODING } from './fields';

/** What a lane closure file holds, whatever the time is. */
export interface ClosureJobs extends Pick<Reading, 'rowCount' | 'broken'> {
  /** Each job's nights, earliest first. */
  jobs: Night[][];
}

const ROWS_A_TURN = 50;
const NEVER = '9999';

const orderOf = ({ start, end, report }: Night): string =>
  `${start} ${end} ${report.lanesAffected} ${report.description}`;
const byStart = (a: Night, b: Night): number =>
  Number(orderOf(a) > orderOf(b)) - Number(orderOf(a) < orderOf(b));

export async function readClosureJobs(
  answer: Answer,
  district: number,
  site: Site,
  poll: Poll,
): Promise<ClosureJobs> {
  const rows = await xmlRows(answer, { root: 'data', row: 'lcs', encoding: CALTRANS_ENCODING });
  const nights: Night[] = [];
  const broken: Reading['broken'] = [];
  for (let from = 0; from < rows.length; from += ROWS_A_TURN) {
    const turn = readRows(rows.slice(from, from + ROWS_A_TURN), {
      idOf: (row) => jobOfRow(row, district, site),
      read(row) {
        nights.push(readNight(row, district, site, poll));
        return [];
      },
    });
    broken.push(...turn.broken);
    await setImmediate();
  }
  const jobs = [...grouped(nights, ({ report }) => report.id).values()].map((job) => job.sort(byStart));
  return { rowCount: rows.length, broken, jobs };
}

/**
 * A night that is taken down early stays in the schedule, since that happens on most nights and is no news.
 * A closure of many days that is taken down has really changed the schedule.
 */
function isScheduled({ state, start, end }: Night): boolean {
  if (state !== 'taken down') return state !== 'cancelled';
  return end !== null && Date.parse(end) - Date.parse(start) <= DAY;
}

/** Crews forget to report a night taken down. Setting up a later one shows that it was. */
function nightInPlace(nights: Night[]): Night | undefined {
  const lastSetUp = nights.findLast(({ state }) => state === 'in place' || state === 'taken down');
  return nights.find(({ state, end }) => state === 'in place' && (end ?? NEVER) > (lastSetUp?.start ?? ''));
}

function latestWord(nights: Night[]): Night {
  return nights.reduce((latest, night) =>
    (night.report.confirmedAt ?? '') >= (latest.report.confirmedAt ?? '') ? night : latest,
  );
}

function jobReport(nights: Night[], now: string): Report | Skip {
  const inPlace = nightInPlace(nights);
  const current = inPlace ?? nights.find(({ state, end }) => state === 'planned' && (end ?? NEVER) > now);
  const latest = latestWord(nights);
  const endReason = current ? null : latest.state === 'cancelled' ? 'cancelled' : 'cleared';
  if (!current && latest.state !== 'cancelled' && latest.state !== 'taken down')
    return { skip: 'past its last night' };

  const shown = current ? nights.filter(isScheduled) : nights;
  const windows = [...new Map(shown.map(({ start, end }) => [`${start} ${end}`, { start, end }])).values()];
  const lastEnd = windows
    .map(({ end }) => end ?? NEVER)
    .sort()
    .at(-1);
  return eventReport({
    ...(current ?? latest).report,
    schedule: { kind: 'windows', windows },
    startAt: windows[0]?.start,
    plannedEndAt: lastEnd === NEVER ? null : lastEnd,
    inPlace: inPlace !== undefined,
    endReason,
    confirmedAt: latest.report.confirmedAt,
  });
}

/** One event for each job, worded for the night that is in place or else the next. */
export function closuresAt({ jobs, ...counts }: ClosureJobs, now: number): Reading {
  const time = iso(now);
  return { ...readRows(jobs, { idOf: () => null, read: (nights) => jobReport(nights, time) }), ...counts };
}
