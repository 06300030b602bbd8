import {
  capitalise,
  type ChainRule,
  type Condition,
  eventReport,
  type IncidentType,
  MINUTE,
  parseDirection,
  parseRoad,
  type Reading,
  readRows,
  type Report,
  type Road,
  segmentReport,
  type Skip,
} from '@roads/core';
import type { Poll, Site } from '../provider';
import { conditionsIn, incidentTypeIn } from '../shared/condition-words';
import { unshout } from '../shared/prose';
import { describe, type Description } from './description';
import { type EventRow, eventRow, identified } from './row';
import { reopeningIn, type Timing, timingOf, withHoursIn } from './timing';

const PLANNED_TYPES: Record<string, IncidentType> = {
  CONSTRUCTION: 'construction',
  SPECIAL_EVENT: 'advisory',
};
const CONDITION_TYPES = ['ROAD_CONDITION', 'WEATHER_CONDITION'];

/** The headline and subtype say nothing (a crash is a HAZARD), so the type comes from DriveBC's stock phrases. */
const CAUSES: [RegExp, IncidentType][] = [
  [/vehicle incident/i, 'collision'],
  [/vehicle recovery|\brocks?\b|\btrees?\b|signal|livestock|power lines?/i, 'hazard'],
  [/road cleared|ferry|departure|crewing|rest area|industrial traffic/i, 'advisory'],
];

const COMMERCIAL_CHAINS: ChainRule = {
  level: 'Commercial chain-up',
  vehicles: 'commercial',
  requirement: 'Commercial vehicles must put on chains.',
};
const CHAIN_UP = /commercial chain[ -]?up/i;

const CLOSED_NOW = /(?:^|\. )(?:road|highway|bridge) (?:is )?closed(?: for the season)?(?:\.|$)/i;
const CLOSURE_TO_COME = /road closure planned/i;
const NOT_THE_ROAD = /(?:ramp|exit|rest area) (?:is |will be )?(?:closed|closure)|closed intermittently/i;
/** DriveBC drops these words when the work begins. */
const NOT_BEGUN = /\bplanned\. Starting |\. Starting .{1,200}\bplanned\./;
const LANES =
  /(?:^|\. )((?:single lane alternating|[a-z ]{0,24}\blanes? (?:is |are |will be )?(?:closed|blocked|closure))[^.,-]{0,40})/i;

function roadOf({ roads: [stated] }: EventRow, words: Description, { naming }: Site): Road {
  const numbered = /\((Highway \w+)\)/.exec(words.road)?.[1];
  const named = !stated?.name || /^other roads/i.test(stated.name.trim()) ? words.road : stated.name;
  // The letter in "Highway 52 N" names an arm of the route, not a direction of travel.
  return { ...parseRoad(unshout(numbered ?? named), naming), direction: parseDirection(stated?.direction) };
}

/** `state` can be missing on a closed road, and is CLOSED for a ramp and for next week's closure too. */
function isClosed({ roads }: EventRow, { facts }: Description): boolean {
  if (CLOSED_NOW.test(facts)) return true;
  return roads[0]?.state === 'CLOSED' && !CLOSURE_TO_COME.test(facts) && !NOT_THE_ROAD.test(facts);
}

function surfaceIn(text: string): Condition[] {
  const plain = text.replace(/ice fog/gi, 'fog').replace(/water pooling|muddy/gi, 'wet');
  return conditionsIn(plain).filter((condition) => condition !== 'closed');
}

/** Routine road reports have ids of their own. Under other ids the same types also carry debris and warnings. */
function isRoadReport(row: EventRow, words: Description): boolean {
  if (!CONDITION_TYPES.includes(row.event_type) || CHAIN_UP.test(words.facts)) return false;
  if (row.id.startsWith('DBCRCON')) return true;
  return !isClosed(row, words) && !/warning|advisory/i.test(words.cause) && surfaceIn(words.cause).length > 0;
}

function typeOf(row: EventRow, { cause, facts }: Description, poll: Poll): IncidentType {
  const type =
    PLANNED_TYPES[row.event_type] ??
    CAUSES.find(([pattern]) => pattern.test(cause))?.[1] ??
    incidentTypeIn(cause);
  // "Travel advisory in effect" leaves the reason to the sentences after it.
  if (/^travel advisory/i.test(cause) && /\b(?:icy|snow|snowfall|freezing|visibility)\b/i.test(facts))
    return 'weather_advisory';
  if (!type) poll.unknown('event', `${row.event_type} ${cause}`);
  return type ?? 'other';
}

const NOTICE = 30 * MINUTE;

/** An incident is also planned when it repeats or was announced ahead, as avalanche control is. */
function isPlanned(row: EventRow, timing: Timing | null): boolean {
  if (row.event_type in PLANNED_TYPES) return true;
  if (!timing) return false;
  if (timing.schedule.kind !== 'windows' || timing.schedule.windows.length > 1) return true;
  return row.created !== null && Date.parse(timing.startAt) - Date.parse(row.created) > NOTICE;
}

function inPlace(row: EventRow, { facts }: Description, timing: Timing | null): boolean | null {
  if (NOT_BEGUN.test(facts)) return false;
  // An incident that overruns its one window still blocks the road.
  const isOneSpell = timing?.schedule.kind === 'windows' && timing.schedule.windows.length === 1;
  return isOneSpell &&
    !(row.event_type in PLANNED_TYPES) &&
    !facts.includes('Starting ') &&
    CLOSED_NOW.test(facts)
    ? true
    : null;
}

function readEvent(row: EventRow, site: Site, poll: Poll): Report | Skip {
  const words = describe(row);
  const road = roadOf(row, words, site);
  const common = { ...road, id: `${site.id}:${row.id}`, confirmedAt: row.updated };
  const isFullClosure = isClosed(row, words);
  const isOver = row.status === 'ARCHIVED';

  if (isRoadReport(row, words)) {
    if (isOver) return { skip: 'archived' };
    const reported = surfaceIn(words.facts);
    if (reported.length === 0) poll.unknown('condition', words.cause);
    return segmentReport({
      ...common,
      direction: road.direction === 'unknown' ? 'both' : road.direction,
      name: capitalise(words.location) || road.roadway,
      reported: isFullClosure ? ['closed', ...reported] : reported,
      agencyText: words.facts,
      polyline: row.geography,
    });
  }

  const stated = timingOf(row.schedule, site.timeZone);
  const timing = stated && row.event_type in PLANNED_TYPES ? withHoursIn(words.facts, stated) : stated;
  const planned = isPlanned(row, timing);
  const [start, ...onward] = row.geography;
  const hasChains = CHAIN_UP.test(words.facts);
  const type = planned && CLOSURE_TO_COME.test(words.facts) ? 'closure' : typeOf(row, words, poll);
  return eventReport({
    ...common,
    type: hasChains ? 'chain_control' : type,
    location: words.location,
    description: words.text,
    lat: start?.[0],
    lon: start?.[1],
    endLat: onward.at(-1)?.[0],
    endLon: onward.at(-1)?.[1],
    startAt: timing?.startAt ?? row.created,
    plannedEndAt:
      (planned ? null : reopeningIn(words.facts, row.updated, site.timeZone)) ?? timing?.plannedEndAt,
    lanesAffected: LANES.exec(words.facts)?.[1],
    isFullClosure,
    chainRule: hasChains ? COMMERCIAL_CHAINS : null,
    endReason: isOver ? 'cleared' : null,
    schedule: planned ? (timing?.schedule ?? { kind: 'prose', text: words.facts }) : null,
    inPlace: planned ? inPlace(row, words, timing) : null,
  });
}

/** Sorts DriveBC's events into incidents, planned events and conditions. */
export function readEvents(rows: unknown[], site: Site, poll: Poll): Reading {
  return readRows(rows, {
    idOf: (row) => `${site.id}:${identified.parse(row).id}`,
    read: (row) => readEvent(eventRow.parse(row), site, poll),
  });
}
