import {
  type Direction,
  type EndReason,
  eventReport,
  type IncidentType,
  looseBoolean,
  looseId,
  looseInstant,
  parseDirection,
  parseRoad,
  type Report,
  type Road,
  type RowReader,
  type Schedule,
  sameWords,
  tidy,
} from '@roads/core';
import { z } from 'zod';
import type { Poll, Site } from '../provider';
import { incidentTypeIn } from '../shared/condition-words';
import { firstDirection, ifReadable, maybeNumber, maybeText } from '../shared/fields';
import { jobIdOf } from '../shared/jobs';
import { unshout } from '../shared/prose';
import { chainRuleOf } from './chain-laws';
import { featureId, pointsSchema } from './feature';
import { directionOf, laneWords, sideSchema } from './lanes';
import { type Message, readMessage } from './message';

const words = maybeText.transform(tidy);
const time = ifReadable(looseInstant('UTC'));

/** Only these are read: the rest holds staff names, addresses and phone numbers. */
const featureSchema = z.object({
  geometry: pointsSchema,
  properties: z
    .object({
      id: looseId,
      type: words,
      category: words,
      status: words,
      name: words,
      routeName: words,
      direction: words,
      travelerInformationMessage: maybeText,
      startTime: time,
      clearTime: time,
      estimatedClearTime: time,
      lastUpdated: time,
      marker: maybeNumber,
      startMarker: maybeNumber,
      endMarker: maybeNumber,
      laneImpacts: z.array(sideSchema).catch([]),
      additionalImpacts: z.array(z.string()).catch([]),
      isOversizedLoadsProhibited: ifReadable(looseBoolean),
      schedule: z.array(z.object({ startTime: time, endTime: time })).catch([]),
    })
    .refine((row) => row.routeName || row.travelerInformationMessage, 'names no road and has no message'),
});
type Row = z.infer<typeof featureSchema>['properties'];

function typeOf({ type, category, isOversizedLoadsProhibited }: Row, poll: Poll): IncidentType {
  const named = incidentTypeIn(type);
  if (!named && !sameWords(type, 'Other')) poll.unknown('type', type);
  return (
    named ??
    incidentTypeIn(category.replace(/^its work$/i, 'roadwork')) ??
    (isOversizedLoadsProhibited ? 'advisory' : 'other')
  );
}

function endReasonOf({ status, type }: Row, { summary }: Message, poll: Poll): EndReason | null {
  if (/cancel/i.test(status)) return 'cancelled';
  if (/cleared/i.test(status) || /lifted$/i.test(type))
    return /\breopened\b/i.test(summary) ? 'reopened' : 'cleared';
  if (status !== '' && !sameWords(status, 'confirmed report')) poll.unknown('status', status);
  return null;
}

interface Impact {
  direction: Direction;
  isFullClosure: boolean;
  lanesAffected: string;
}

/** COtrip has no flag for a full closure, and its `direction` names one side even when both are affected. */
function impactOf(row: Row, road: Road, type: IncidentType, { summary }: Message): Impact {
  const notes = row.additionalImpacts.join();
  const sides = row.laneImpacts.filter(({ everyLane, parts }) => everyLane || parts.length > 0);
  const stated = /both directions/i.test(notes)
    ? 'both'
    : firstDirection(parseDirection(row.direction), road.direction);
  const direction = directionOf(sides) === 'both' ? 'both' : stated;
  const isSaidShut = /^road closed/i.test(summary);
  // Every lane of one side is also marked closed where traffic takes turns on the other, and on a ramp.
  if (!isSaidShut && /alternating/i.test(`${notes} ${summary}`))
    return { direction, isFullClosure: false, lanesAffected: 'Alternating traffic' };
  if (/^(?:\w+ )?ramp (?:is )?closed/i.test(summary))
    return { direction, isFullClosure: false, lanesAffected: 'Ramp closed' };

  const shut = sides.filter(({ everyLane }) => everyLane);
  if (shut.length > 0) {
    const heading = firstDirection(directionOf(shut), stated);
    return { direction: heading, isFullClosure: true, lanesAffected: laneWords(sides, heading) };
  }
  if (sides.length === 0 && (isSaidShut || (type === 'closure' && !/reopened/i.test(summary)))) {
    // With no lanes to go by, nothing says that the other side is open.
    const isBoth = stated === 'both' || /season/i.test(row.type);
    return { direction: isBoth ? 'both' : 'unknown', isFullClosure: true, lanesAffected: '' };
  }
  return { direction, isFullClosure: false, lanesAffected: laneWords(sides, direction) };
}

/** The dates of `project` are left alone: they say nothing of whether this day's work is on. */
function timingOf(
  row: Row,
  { dates }: Message,
): { schedule: Schedule; startAt: string | null; plannedEndAt: string | null } {
  const listed = row.schedule.some(({ startTime }) => startTime)
    ? row.schedule
    : [{ startTime: row.startTime, endTime: row.clearTime }];
  const windows = listed
    .flatMap(({ startTime, endTime }) =>
      startTime ? [{ start: startTime, end: endTime ?? row.clearTime }] : [],
    )
    .sort((a, b) => a.start.localeCompare(b.start));
  return {
    schedule:
      windows.length > 0 ? { kind: 'windows', windows } : { kind: 'prose', text: dates || 'No dates given' },
    startAt: row.startTime ?? windows[0]?.start ?? null,
    plannedEndAt: row.clearTime ?? windows.at(-1)?.end ?? null,
  };
}

function roadOf({ routeName }: Row, site: Site): Road {
  // A ramp is filed under its interchange: "(B) - MEAD".
  const interchange = /^\(\w\) ?- ?(.+)$/.exec(routeName)?.[1];
  return parseRoad(
    interchange
      ? `${unshout(interchange)} interchange`
      : unshout(routeName).replace(/ (?:in|out)bound$/i, ''),
    site.naming,
  );
}

export function eventReader(kind: 'incident' | 'planned', site: Site, poll: Poll): RowReader<unknown> {
  function read(feature: unknown): Report {
    const { geometry, properties: row } = featureSchema.parse(feature);
    const [[lat, lon] = [], [endLat, endLon] = []] = [geometry[0], geometry.slice(1).at(-1)];
    const [startMile, endMile] = [row.startMarker ?? row.marker, row.endMarker];
    const miles = startMile === null || endMile === null ? 0 : Math.abs(endMile - startMile);
    const message = readMessage(row.travelerInformationMessage, miles);
    const road = roadOf(row, site);
    const type = typeOf(row, poll);
    const impact = impactOf(row, road, type, message);
    // Each day of a job has its own id, and the job's name with a serial number. A closure is a job apart.
    const job = [
      tidy(row.name.replace(/-\d+$/, '')),
      road.roadway,
      impact.direction,
      impact.isFullClosure,
      startMile,
      endMile,
    ];
    return eventReport({
      id: `${site.id}:${row.id}`,
      type,
      ...road,
      ...impact,
      location: message.location,
      description: message.description || row.type,
      lat,
      lon,
      endLat,
      endLon,
      startMile,
      endMile,
      chainRule: type === 'chain_control' ? chainRuleOf(row.type, message.summary, poll) : null,
      endReason: endReasonOf(row, message, poll),
      confirmedAt: row.lastUpdated,
      ...(kind === 'planned'
        ? { ...timingOf(row, message), jobId: row.name ? jobIdOf(site.id, job) : null }
        : { startAt: row.startTime, plannedEndAt: row.estimatedClearTime }),
    });
  }
  return { idOf: (feature) => featureId(site, feature), read };
}
