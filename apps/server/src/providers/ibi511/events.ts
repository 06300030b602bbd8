import {
  asSentence,
  capitalise,
  DAY,
  eventReport,
  type IncidentType,
  looseBoolean,
  looseId,
  MINUTE,
  parseDirection,
  type Reading,
  readRows,
  type Report,
  sameWords,
  type Schedule,
  type Skip,
} from '@roads/core';
import type { z } from 'zod';
import type { Poll, Site } from '../provider';
import { incidentTypeIn } from '../shared/condition-words';
import { firstDirection, ifReadable, maybeNumber } from '../shared/fields';
import { jobIdOf } from '../shared/jobs';
import { unshout } from '../shared/prose';
import { chainsBind } from './chain-words';
import { readDescription, type Told } from './description';
import { eventIds } from './event-ids';
import { recurrencesSchema, scheduleOf } from './recurrence';
import { roadIn } from './road-names';
import { rowSchema, time, words } from './values';

const eventSchema = rowSchema({
  id: looseId,
  roadwayname: words,
  directionoftravel: words,
  description: words,
  details: words,
  comment: words,
  location: words,
  lanesaffected: words,
  eventtype: words.transform((type) => type.replace(/\W/g, '').toLowerCase()),
  eventsubtype: words,
  isfullclosure: ifReadable(looseBoolean),
  startdate: time,
  plannedenddate: time,
  lastupdated: time,
  latitude: maybeNumber,
  longitude: maybeNumber,
  latitudesecondary: maybeNumber,
  longitudesecondary: maybeNumber,
  mpstart: maybeNumber,
  mpend: maybeNumber,
  recurrence: words,
  recurrenceschedules: recurrencesSchema,
}).refine((row) => row.roadwayname || row.description, 'names no road and has no description');
type Row = z.infer<typeof eventSchema>;

/** `EventType` is a map layer and not a cause (a crash that shuts the road is under closures), so it comes last. */
const LAYER_TYPES = new Map<string, IncidentType>([
  ['roadwork', 'construction'],
  ['closures', 'closure'],
  ['accidentsandincidents', 'other'],
  ['specialevents', 'advisory'],
  ['restrictionclass', 'advisory'],
  ['generalinfo', 'advisory'],
]);

function typeOf({ eventtype, eventsubtype, description }: Row, { what }: Told, poll: Poll): IncidentType {
  const layer = LAYER_TYPES.get(eventtype) ?? incidentTypeIn(eventtype);
  if (!layer) poll.unknown('event type', eventtype);
  const cause = incidentTypeIn(what || eventsubtype);
  // "Left lane closed" doesn't make roadwork a closure.
  if (cause && !(cause === 'closure' && layer === 'construction')) return cause;
  if (layer && layer !== 'other') return layer;
  if (what === '' && incidentTypeIn(description) === 'collision') return 'collision';
  if (layer) poll.unknown('incident', what || eventsubtype);
  return 'other';
}

/** Some systems write "no end" as a date centuries away. */
const LONGEST_PLAN = 50 * 365 * DAY;
/** A start this far after the last edit was entered ahead of time. The clock can't say, or it would change its mind. */
const ENTERED_AHEAD = 15 * MINUTE;

function timingOf(
  row: Row,
  type: IncidentType,
  zone: string,
): { plannedEndAt: string | null; schedule: Schedule | null } {
  const [start, end, edited] = [row.startdate, row.plannedenddate, row.lastupdated].map((at) =>
    Date.parse(at ?? ''),
  ) as [number, number, number];
  const plannedEndAt = end - (start || edited) > LONGEST_PLAN ? null : row.plannedenddate;
  const isPlanned =
    type === 'construction' ||
    row.eventtype === 'specialevents' ||
    row.recurrenceschedules.length > 0 ||
    start - edited > ENTERED_AHEAD;
  if (!isPlanned || row.startdate === null) return { plannedEndAt, schedule: null };
  const span = { start, end: plannedEndAt === null ? Infinity : end };
  return { plannedEndAt, schedule: scheduleOf(row.recurrenceschedules, row.recurrence, span, zone) };
}

/** `IsFullClosure` is also set when a whole ramp or carpool lane is shut, and can be missing when the road is. */
function closureOf(row: Row, { what, onRamp }: Told): { isFullClosure: boolean; lanesAffected: string } {
  const lanes = capitalise(row.lanesaffected.toLowerCase()).replace(/\bhov\b/gi, 'HOV');
  const isSaidShut = row.isfullclosure === true || /^(?:road|freeway|highway) closed/i.test(what);
  if (isSaidShut && onRamp) return { isFullClosure: false, lanesAffected: 'Ramp closed' };
  return { isFullClosure: isSaidShut && !/^all (?:ramps|HOV|shoulders)/i.test(lanes), lanesAffected: lanes };
}

/** Each sentence once. The notes often repeat the description, which itself repeats the lanes. */
function descriptionOf(row: Row, told: Told, { naming }: Site): string {
  const notes = [row.details, row.comment].map((note) =>
    told.what && note.startsWith(told.what) ? readDescription(note, row.roadwayname, naming).text : note,
  );
  const sentences = [told.text, ...notes].flatMap((text) => asSentence(text).split(/(?<=\.) /));
  const lanes = asSentence(row.lanesaffected);
  return [...new Set(sentences)]
    .filter((sentence, index) => index === 0 || !sameWords(sentence, lanes))
    .join(' ');
}

function readEvent(id: string, row: Row, site: Site, poll: Poll): Report | Skip {
  if (row.eventtype === 'transitmode') return { skip: 'transit notice' };
  const road = roadIn(row.roadwayname, site.naming);
  const told = readDescription(row.description, row.roadwayname, site.naming);
  const description = descriptionOf(row, told, site);
  const named = typeOf(row, told, poll);
  const vehicles = named === 'chain_control' ? chainsBind(description) : null;
  const type = named === 'chain_control' && !vehicles ? 'advisory' : named;
  const stated = parseDirection(row.directionoftravel);
  const direction = stated === 'both' ? stated : firstDirection(road.direction, stated);
  const closure = closureOf(row, told);
  const timing = timingOf(row, type, site.timeZone);
  // Some agencies enter each night of a job as an event of its own.
  const job = [row.eventsubtype, road.roadway, direction, closure.isFullClosure, row.latitude, row.longitude];
  return eventReport({
    id,
    type,
    ...road,
    direction,
    ...closure,
    ...timing,
    location: told.location || unshout(row.location),
    description,
    lat: row.latitude,
    lon: row.longitude,
    endLat: row.latitudesecondary,
    endLon: row.longitudesecondary,
    startMile: row.mpstart ?? told.miles[0],
    endMile: row.mpend || told.miles[1],
    startAt: row.startdate,
    chainRule: vehicles && { level: 'Chain control', vehicles, requirement: asSentence(told.text) },
    confirmedAt: row.lastupdated,
    jobId: timing.schedule && row.latitude ? jobIdOf(site.id, job) : null,
  });
}

export function readEvents(rows: unknown[], site: Site, poll: Poll): Reading {
  const ids = eventIds(rows, site, poll);
  return readRows(rows, {
    idOf: (row) => ids.get(row) ?? null,
    read: (row) => readEvent(ids.get(row) ?? '', eventSchema.parse(row), site, poll),
  });
}
