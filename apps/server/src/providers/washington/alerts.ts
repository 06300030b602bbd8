import {
  asSentence,
  capitalise,
  eventReport,
  HOUR,
  type IncidentType,
  looseId,
  looseText,
  parseDirection,
  position,
  type Reading,
  readRows,
  type Report,
  type Schedule,
  segmentReport,
  type Skip,
  tidy,
} from '@roads/core';
import { z } from 'zod';
import type { Poll, Site } from '../provider';
import { maybeNumber, maybeText } from '../shared/fields';
import { jobIdOf } from '../shared/jobs';
import { plainText } from '../shared/prose';
import { NOT_ABOUT_ROADS, ROAD_REPORT, typeOf } from './categories';
import { roadOf, time } from './fields';
import { placeOf } from './place';
import { chainRuleIn } from './traction';
import { announcesAhead, lanesIn, saysClosed, sentencesOf, stockStart, surfaceIn, timesIn } from './wording';

const locationRow = z.object({
  RoadName: maybeText,
  Direction: maybeText,
  MilePost: maybeNumber,
  Latitude: maybeNumber,
  Longitude: maybeNumber,
  Description: maybeText,
});
const identified = z.object({ AlertID: looseId });
const alertRow = identified.extend({
  HeadlineDescription: looseText,
  ExtendedDescription: maybeText,
  EventCategory: maybeText.transform(tidy),
  EventStatus: maybeText.transform(tidy),
  StartTime: time,
  EndTime: time,
  LastUpdatedTime: time,
  StartRoadwayLocation: locationRow,
  EndRoadwayLocation: locationRow.nullable().catch(null),
});
type AlertRow = z.infer<typeof alertRow>;

/** "Update 9:32 AM :" moves with every restamp. */
const UPDATE_STAMP = /^updated? (?:at )?\d\d?:\d\d ?[ap]m ?[:-] ?/i;

function descriptionOf(row: AlertRow): string {
  const headline = plainText(row.HeadlineDescription).replace(UPDATE_STAMP, '');
  const more = sentencesOf(plainText(row.ExtendedDescription)).filter((part) => !headline.includes(part));
  return [asSentence(headline), ...more].join(' ');
}

interface Plan {
  schedule: Schedule;
  startAt: string | null;
}

/** `StartTime` can be the time of posting, so it counts only where the text gives no other dates. */
function planOf(
  row: AlertRow,
  type: IncidentType,
  words: string,
  isClosed: boolean,
  zone: string,
): Plan | null {
  const isWork = type === 'construction' || /special event/i.test(row.EventCategory);
  const start = stockStart(words, zone);
  const times = start ? null : timesIn(words);
  if (times && !isClosed && (isWork || (['closure', 'advisory'].includes(type) && announcesAhead(words))))
    return { schedule: { kind: 'prose', text: times }, startAt: row.StartTime };

  const startAt = start ?? row.StartTime;
  if (startAt === null) return null;
  const isAhead = Date.parse(startAt) - Date.parse(row.LastUpdatedTime ?? startAt) > HOUR;
  // A road that is shut now stays an incident for as long as it is listed: alerts outlive their end times.
  if (!isAhead && (isClosed || !isWork)) return null;
  return {
    schedule: { kind: 'windows', windows: [{ start: startAt, end: endAfter(row, startAt) }] },
    startAt,
  };
}

/** Some open-ended closures repeat their start as their end. */
function endAfter({ EndTime }: AlertRow, start: string | null): string | null {
  return EndTime !== null && EndTime > (start ?? '') ? EndTime : null;
}

/** "US195 from Pullman to Rosalia: bare and wet, with ice in places." */
const SURFACE_REPORT =
  /^(.{1,80}?) ?(?::| -|\.) ((?:mainly |mostly )?(?:bare|compact|snow|slush|ice|icy|frost|wet|dry)\b.*)$/i;
const STRETCH = /^(?:I|US|SR)[ -]?\d+ (?:from )?(.+?)(?: \(.*\))? (?:to|and) (?:the )?(.+)$/i;

function readAlert(row: AlertRow, site: Site, poll: Poll): Report | Skip {
  const { EventCategory: category, StartRoadwayLocation: start } = row;
  if (NOT_ABOUT_ROADS.test(category)) return { skip: 'not about the road' };
  const far = row.EndRoadwayLocation;
  const end = position(far?.Latitude, far?.Longitude).lat === null ? null : far;
  const road = roadOf(start.RoadName, site.naming);
  const miles = {
    startMile: road.routeId ? start.MilePost : null,
    endMile: road.routeId ? (end?.MilePost ?? null) : null,
  };
  const common = {
    ...road,
    ...miles,
    id: `${site.id}:${row.AlertID}`,
    direction: parseDirection(start.Direction),
    confirmedAt: row.LastUpdatedTime,
  };
  const description = descriptionOf(row);
  const location = placeOf({ text: description, landmark: start.Description, ...miles });
  const isFullClosure = saysClosed(description, road);
  const chainRule = chainRuleIn(description);

  const [, stretch = '', surface] = SURFACE_REPORT.exec(description) ?? [];
  if (surface && ROAD_REPORT.test(category) && !isFullClosure && !chainRule) {
    if (/^pass/i.test(category)) return { skip: 'repeats a mountain pass report' };
    const [, from, to] = STRETCH.exec(stretch) ?? [];
    return segmentReport({
      ...common,
      name: capitalise(from ? `between ${from} and ${to}` : location),
      reported: surfaceIn(surface),
      agencyText: capitalise(surface),
      polyline: [start, end].map((point) => [point?.Latitude ?? 0, point?.Longitude ?? 0]),
    });
  }

  const stated = typeOf(category, description, poll);
  const plan = planOf(row, stated, description, isFullClosure, site.timeZone);
  const hasChains = chainRule !== null && !plan;
  const startAt = plan?.startAt ?? row.StartTime;
  const ended = /^closed$/i.test(row.EventStatus) ? 'cleared' : null;
  return eventReport({
    ...common,
    type: hasChains && !isFullClosure ? 'chain_control' : stated,
    location,
    description,
    lat: start.Latitude,
    lon: start.Longitude,
    endLat: end?.Latitude,
    endLon: end?.Longitude,
    startAt,
    plannedEndAt: endAfter(row, startAt),
    lanesAffected: capitalise(lanesIn(description) ?? ''),
    isFullClosure,
    chainRule: hasChains ? chainRule : null,
    endReason: /^road reopened$/i.test(category) && !isFullClosure ? 'reopened' : ended,
    schedule: plan?.schedule,
    // The same work is sometimes entered twice.
    jobId: jobIdOf(site.id, [road.roadway, common.direction, description]),
  });
}

/** Sorts WSDOT's alerts into incidents, planned events and, for its reports on a road's surface, conditions. */
export function readAlerts(rows: unknown[], site: Site, poll: Poll): Reading {
  return readRows(rows, {
    idOf: (row) => `${site.id}:${identified.parse(row).AlertID}`,
    read: (row) => readAlert(alertRow.parse(row), site, poll),
  });
}
