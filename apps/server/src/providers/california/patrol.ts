import {
  asSentence,
  capitalise,
  eventReport,
  type IncidentType,
  looseId,
  type Position,
  type Reading,
  readRows,
  type Report,
  type Skip,
  tidy,
  toInstant,
} from '@roads/core';
import { DateTime } from 'luxon';
import type { Answer, Poll, Site } from '../provider';
import { incidentTypeIn } from '../shared/condition-words';
import { type XmlRow, xmlRows } from '../shared/xml';
import { patrolPlace } from './patrol-places';

type Meaning = [type: IncidentType, words: string];

/** By the code that starts a `LogType`. */
const LOG_TYPES = new Map<string, Meaning>(
  Object.entries<Meaning>({
    1013: ['weather_advisory', 'Road or weather conditions reported'],
    1125: ['hazard', 'Traffic hazard'],
    '1125A': ['hazard', 'Animal on the road'],
    1166: ['hazard', 'Traffic signals not working'],
    1179: ['collision', 'Collision, ambulance on the way'],
    1181: ['collision', 'Collision with minor injuries'],
    1182: ['collision', 'Collision with no injuries'],
    1183: ['collision', 'Collision, injuries unknown'],
    1184: ['advisory', 'Officers are directing traffic'],
    20002: ['collision', 'Hit and run with no injuries'],
    BREAK: ['advisory', 'Officers are briefly holding traffic'],
    CFIRE: ['hazard', 'Vehicle fire'],
    CLOSURE: ['closure', 'Closure reported'],
    CZP: ['construction', 'Construction work, with officers on site'],
    ESCORT: ['advisory', 'Officers are escorting traffic'],
    FIRE: ['hazard', 'Fire reported'],
    MZP: ['construction', 'Maintenance work, with officers on site'],
    TADV: ['advisory', 'Traffic advisory'],
    WIND: ['wind_advisory', 'Wind advisory'],
  }),
);

/** Off the highways, these are logged at the yard or office where the officers meet. */
const ASSIGNMENTS = ['CZP', 'MZP', 'ESCORT'];
const PRESS_LOG = /^media(?: log)?$|traffic advisories$/i;
/** A dispatch center's own code, where other logs have the name of a patrol area. */
const DESK = /^[A-Z]{2}$/;

const unquote = (value = ''): string => tidy(value.replace(/^"|"$/g, ''));

function meaningOf(code: string, logType: string, poll: Poll): Meaning {
  const known = LOG_TYPES.get(code);
  if (known) return known;
  poll.unknown('LogType', logType);
  const words = capitalise(
    logType
      .replace(/^[A-Z\d]+-/, '')
      .toLowerCase()
      .replace(/\btrfc\b/, 'traffic')
      .replace(/\binj\b/, 'injuries')
      .replace(/(?<=[a-z])-/g, ', '),
  );
  return [incidentTypeIn(words) ?? (/hit and run/i.test(words) ? 'collision' : 'other'), words];
}

const LOG_TIME = DateTime.buildFormatParser('MMM d yyyy h:mma', { locale: 'en-US' });

/** The latest of a log's times, each like "Jul  7 2026  3:54PM". */
function latestOf(times: string, zone: string): string | null {
  const walls = [...new Set(times.split('\n'))].map((time) =>
    DateTime.fromFormatParser(unquote(time), LOG_TIME, { zone: 'UTC', locale: 'en-US' }),
  );
  const latest = DateTime.max(...walls.filter(({ isValid }) => isValid));
  return toInstant(latest?.toISO({ includeOffset: false }), zone);
}

/** Millionths of a degree, with the longitude's minus sign left out. */
function positionOf(latLon: string): Position {
  const [lat = 0, lon = 0] = latLon.split(':').map((part) => Number(part) / 1e6);
  return { lat, lon: -Math.abs(lon) };
}

function readLog(log: XmlRow, id: string, site: Site, poll: Poll): Report | Skip {
  // A tow truck's copy of a log appears after it and can outlast it, so it would be announced as new.
  if (/FSP\d+$/i.test(id)) return { skip: 'service patrol copy' };
  const [logType = '', where = '', note = '', area = ''] = [
    log.LogType,
    log.Location,
    log.LocationDesc,
    log.Area,
  ].map(unquote);
  if (logType === '') throw new Error('LogType: is empty');
  if (PRESS_LOG.test(where)) return { skip: 'press log' };

  const code = logType.toUpperCase().split(/[- ]/, 1)[0] ?? '';
  const [type, words] = meaningOf(code, logType, poll);
  const { namesRamp, ...place } = patrolPlace(where, note, site.naming);
  const atDesk = DESK.test(area);
  if (
    place.routeId === null &&
    (ASSIGNMENTS.includes(code) || (atDesk && (code === 'CLOSURE' || code === '1013')))
  ) {
    return { skip: 'logged at an office or yard' };
  }
  return eventReport({
    ...place,
    ...positionOf(unquote(log.LATLON)),
    id,
    type,
    description: `${asSentence(words)} ${area && !atDesk ? `CHP ${area} area.` : ''}`,
    startAt: latestOf(log.LogTime ?? '', site.timeZone),
    confirmedAt: latestOf(`${log.LogTime}\n${log.DetailTime}`, site.timeZone),
    isFullClosure: code === 'CLOSURE' && !namesRamp && !/\b(?:lanes?|lns?|shoulder)\b|#\d/i.test(note),
  });
}

/** Dispatchers' notes hold plates, names and medical remarks, so no word of them is passed on. */
export async function readPatrolLogs(answer: Answer, site: Site, poll: Poll): Promise<Reading> {
  const idOf = (log: XmlRow): string => `${site.id}:${looseId.parse(log.ID)}`;
  return readRows(await xmlRows(answer, { root: 'State', row: 'Log' }), {
    idOf,
    read: (log) => readLog(log, idOf(log), site, poll),
  });
}
