import {
  capitalise,
  DAY,
  type Direction,
  type EventReport,
  eventReport,
  type IncidentType,
  looseId,
  parseDirection,
  parseRoad,
  type Reading,
  readRows,
  type Report,
  tidy,
} from '@roads/core';
import { z } from 'zod';
import type { Poll, Site } from '../provider';
import { incidentTypeIn } from '../shared/condition-words';
import { startOf, stampOf } from './event-times';
import { eventWords } from './event-words';
import { iowaText, pointGeometry } from './fields';

const label = iowaText.transform((text) => tidy(text).toLowerCase());
const identified = z.object({ properties: z.object({ ID: looseId }) });
const eventFeature = z.object({
  geometry: pointGeometry,
  properties: z
    .object({
      STYLE: label,
      phrase: iowaText.transform(tidy),
      Route: iowaText,
      headline: iowaText.transform(tidy),
      cause: iowaText,
      Restrict_: iowaText,
      msg0: iowaText,
      msg1: iowaText,
      Desc0: iowaText,
      Desc1: iowaText,
      IssueDate: iowaText,
      IssueTime: iowaText,
      ExpireDate: iowaText,
      ExpireTime: iowaText,
      StartTime: iowaText.transform(tidy),
      EndTime: label,
    })
    .refine(({ phrase, msg0 }) => phrase !== '' || msg0 !== '', 'has no phrase or message'),
});
type EventRow = z.infer<typeof eventFeature>['properties'];

const FUTURE = 'future_event';
const PART_OF_ROAD = /\b(?:lanes?|shoulders?|ramps?|exit|entrance|rest area|intermittent(?:ly)?)\b/i;
/** Limits and crashes carry a made-up expiry, years away. */
const LONGEST_BELIEVED = 366 * DAY;

/** A future event has no closure style until it starts, so the phrase has to say. */
function shutsRoad({ STYLE, phrase }: EventRow): boolean {
  if (PART_OF_ROAD.test(phrase)) return false;
  return /^(?:priority_)?closure$/.test(STYLE) || /^(?:road |bridge )?closed$/i.test(phrase);
}

function typeOf(row: EventRow, isTimed: boolean, poll: Poll): IncidentType {
  const [named, caused] = [incidentTypeIn(row.phrase), incidentTypeIn(row.cause)];
  if (named && named !== 'closure') return named;
  if (shutsRoad(row)) return caused && caused !== 'construction' ? caused : 'closure';
  if (caused && caused !== 'closure') return caused;
  if (/\blimit\b|reopened/i.test(row.phrase) || row.STYLE === 'restriction') return 'advisory';
  if (row.STYLE === 'roadwork' || (named && isTimed)) return 'construction';
  if (named) return 'advisory';
  poll.unknown('phrase', row.phrase);
  return 'other';
}

type Timing = Pick<EventReport, 'type' | 'startAt' | 'plannedEndAt' | 'confirmedAt' | 'schedule' | 'inPlace'>;

/**
 * Work keeps its schedule when its style turns from future to current, or starting would read as an edit.
 * "Working hours" are only the clock times of the first start and the last end, so there is one window.
 */
function timingOf(row: EventRow, zone: string, poll: Poll): Timing {
  const confirmedAt = stampOf(row.IssueDate, row.IssueTime, zone);
  const startAt = startOf(row.headline, row.StartTime, confirmedAt, zone);
  // With no end time, the expiry is just how long the report lives, and it moves whenever that is renewed.
  const end = row.EndTime === '' ? null : stampOf(row.ExpireDate, row.ExpireTime, zone);
  const isTimed = startAt !== null && end !== null;
  const type = typeOf(row, isTimed, poll);
  const isFuture = row.STYLE === FUTURE;
  if (isFuture || (isTimed && ['construction', 'closure', 'advisory'].includes(type))) {
    const schedule: EventReport['schedule'] = startAt
      ? { kind: 'windows', windows: [{ start: startAt, end }] }
      : { kind: 'prose', text: 'The start date was not given.' };
    return { type, startAt, plannedEndAt: end, confirmedAt, schedule, inPlace: !isFuture };
  }
  const isBelievable = Date.parse(end ?? '') - Date.parse(confirmedAt ?? '') < LONGEST_BELIEVED;
  return {
    type,
    startAt,
    plannedEndAt: isBelievable ? end : null,
    confirmedAt,
    schedule: null,
    inPlace: null,
  };
}

function eventOf(id: string, feature: unknown, site: Site, poll: Poll): Report {
  const { geometry, properties: row } = eventFeature.parse(feature);
  const road = parseRoad(row.Route, site.naming);
  const inId: Direction = parseDirection(/(?:[NSEW]B|BOTH)$/i.exec(id)?.[0]);
  const lanes = /\b(?:lanes?|shoulders?)\b/i.test(row.phrase) ? row.phrase.toLowerCase() : '';
  return eventReport({
    ...road,
    ...geometry,
    ...eventWords(row),
    ...timingOf(row, site.timeZone, poll),
    id,
    direction: road.direction === 'unknown' ? inId : road.direction,
    lanesAffected: capitalise(lanes),
    isFullClosure: shutsRoad(row),
    endReason: /^(?:road )?reopened\b/i.test(row.phrase) ? 'reopened' : null,
  });
}

/** Nearly every event is listed twice. Both rows give the same report, so either can come and go unnoticed. */
export function readEvents(features: unknown[], site: Site, poll: Poll): Reading {
  const idOf = (feature: unknown): string => `${site.id}:${identified.parse(feature).properties.ID}`;
  return readRows(features, { idOf, read: (feature) => eventOf(idOf(feature), feature, site, poll) });
}
