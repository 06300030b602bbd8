import { deepEqual } from 'fast-equals';
import { distanceKm, pointOf, type Position } from '../geo';
import { shiftsFrom } from '../schedule';
import type { RoadEvent } from '../schemas/events';
import { sameWords } from '../text';
import type { PollContext } from './state';

/** Agencies nudge a pin by a few metres without the incident having moved. */
const SAME_PLACE_KM = 0.05;

function samePlace(a: Position, b: Position): boolean {
  const [from, to] = [pointOf(a), pointOf(b)];
  return from && to ? distanceKm(from, to) < SAME_PLACE_KM : from === to;
}

const farEnd = ({ endLat, endLon }: RoadEvent): Position => ({ lat: endLat, lon: endLon });

/** Nights that are over drop out of a feed as time passes, which is no news. */
function sameSchedule(a: RoadEvent, b: RoadEvent, { now, zone }: PollContext): boolean {
  if (a.schedule?.kind === 'windows' && b.schedule?.kind === 'windows') {
    return deepEqual([...shiftsFrom(a, now, zone)], [...shiftsFrom(b, now, zone)]);
  }
  if (a.schedule?.kind === 'prose' && b.schedule?.kind === 'prose')
    return sameWords(a.schedule.text, b.schedule.text);
  return deepEqual(a.schedule, b.schedule);
}

type Sameness = (a: RoadEvent, b: RoadEvent, context: PollContext) => boolean;

/** Everything that a traveller sees, in the order in which it matters to them. */
const SAME = {
  closure: (a, b) => a.isFullClosure === b.isFullClosure,
  chains: (a, b) => deepEqual(a.chainRule, b.chainRule),
  end: (a, b) => a.plannedEndAt === b.plannedEndAt,
  direction: (a, b) => a.direction === b.direction,
  lanes: (a, b) => sameWords(a.lanesAffected, b.lanesAffected),
  type: (a, b) => a.type === b.type,
  start: (a, b) => a.startAt === b.startAt || b.schedule?.kind === 'windows',
  schedule: sameSchedule,
  place: (a, b) =>
    sameWords(a.roadway, b.roadway) &&
    sameWords(a.location, b.location) &&
    a.startMile === b.startMile &&
    a.endMile === b.endMile &&
    samePlace(a, b) &&
    samePlace(farEnd(a), farEnd(b)),
  description: (a, b) => sameWords(a.description, b.description),
} satisfies Record<string, Sameness>;

export type Edit = keyof typeof SAME;
const EDITS = Object.keys(SAME) as Edit[];

/** What a traveller would see change between two versions of an event. */
export function editsBetween(before: RoadEvent, after: RoadEvent, context: PollContext): Edit[] {
  return EDITS.filter((edit) => !SAME[edit](before, after, context));
}
