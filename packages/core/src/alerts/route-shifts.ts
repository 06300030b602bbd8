import { grouped } from '../grouped';
import { CONDITION_WORDS, placeWords, roadWords } from '../labels';
import { CLOSED_LEVEL, recentLevel, SNOW_LEVEL } from '../reconcile/segments';
import type { PollContext, SegmentEntry, SourceState, Write } from '../reconcile/state';
import { affectsDirection } from '../roads';
import type { Direction } from '../schemas/common';
import type { ConditionSegment } from '../schemas/conditions';
import type { RouteOptions } from '../schemas/device';
import type { RoadEvent } from '../schemas/events';
import { eventSpan, inStretch, segmentSpan, type Span } from '../stretch';
import { clip } from '../text';
import { HOUR, iso } from '../time';
import { type Notice, topicOf, wordedNotice } from './notices';

/** A storm that spreads along a route, no worse than it already was elsewhere, is news at most this often. */
const SPREAD_QUIET = 6 * HOUR;

interface Placed {
  span: Span;
  direction: Direction;
  level: number;
}

/** One part of a route that closed, is no longer closed, or got worse. */
export interface RouteShift extends Placed {
  turn: 'closed' | 'opened' | 'worse';
  /** " at Vail Pass" */
  where: string;
  /** "Icy" */
  state: string;
}

/** For those who asked to hear of a route's conditions. What each hears depends on their stretch. */
export interface RouteAnnouncement {
  to: 'watchers';
  routeId: string;
  chosenBy: number;
  roadway: string;
  topic: string;
  shifts: RouteShift[];
  /** How bad each part of the route was, or had lately been, before this poll. */
  standing: (Placed & { shiftedAt: number })[];
  context: PollContext;
}

/** A route shut or freed by an incident, which is how most agencies report it. */
export function closureShift(
  event: RoadEvent,
  routeId: string,
  shut: boolean,
  chosenBy: number,
  context: PollContext,
): RouteAnnouncement {
  const opened = event.endReason === 'reopened' ? 'Reported reopened' : 'No longer reported closed';
  const shift: RouteShift = {
    turn: shut ? 'closed' : 'opened',
    span: eventSpan(event),
    direction: event.direction,
    level: shut ? CLOSED_LEVEL : 0,
    where: placeWords(event.location),
    state: shut ? 'Closed' : opened,
  };
  const roadway = roadWords(event);
  return {
    to: 'watchers',
    routeId,
    chosenBy,
    roadway,
    topic: topicOf(event),
    shifts: [shift],
    standing: [],
    context,
  };
}

function stateWords({ condition, travelNotAdvised, restrictions }: ConditionSegment): string {
  if (travelNotAdvised) return 'Travel not advised';
  return restrictions.some(({ kind }) => kind === 'chains')
    ? 'Chains or traction required'
    : CONDITION_WORDS[condition];
}

function closedDirection({ restrictions, direction }: ConditionSegment): Direction {
  const [only, another] = restrictions.filter(({ kind }) => kind === 'closed');
  return only && !another ? only.direction : direction;
}

/** `namesakes` are the route's segments of this name before the poll: an agency may reissue one under a new id. */
function shiftOf(
  before: SegmentEntry | undefined,
  after: SegmentEntry,
  namesakes: SegmentEntry[],
  now: number,
): RouteShift[] {
  const { record, level } = after;
  const was = before?.level ?? 0;
  const placed = { span: segmentSpan(record), level, where: placeWords(record.name) };
  if ((level === CLOSED_LEVEL) === (was === CLOSED_LEVEL)) {
    return level > was && namesakes.every((other) => level > recentLevel(other, now))
      ? [{ ...placed, direction: record.direction, turn: 'worse', state: stateWords(record) }]
      : [];
  }
  const isReissue = namesakes.some((other) => other.level === CLOSED_LEVEL && other.record.id !== record.id);
  if (isReissue) return [];
  if (level === CLOSED_LEVEL)
    return [{ ...placed, direction: closedDirection(record), turn: 'closed', state: 'Closed' }];
  const direction = closedDirection(before?.record ?? record);
  return [{ ...placed, direction, turn: 'opened', state: 'No longer reported closed' }];
}

/** One announcement for each route on which a segment's level moved. */
export function routeAnnouncements(
  state: SourceState,
  writes: Write[],
  context: PollContext,
): RouteAnnouncement[] {
  if (state.health.lastGood === null) return [];
  const moved = grouped(
    writes.flatMap(({ before, after }) => {
      const was = before as SegmentEntry | undefined;
      return after?.kind === 'segment' && after.level !== (was?.level ?? 0) ? [{ before: was, after }] : [];
    }),
    ({ after }) => after.record.routeId,
  );
  if (moved.size === 0) return [];
  const held = grouped(
    [...state.entries.values()].filter((entry) => entry.kind === 'segment'),
    ({ record }) => record.routeId,
  );
  return [...moved].flatMap(([routeId, changes]): RouteAnnouncement[] => {
    if (routeId === null) return [];
    const segments = held.get(routeId) ?? [];
    const byName = grouped(segments, ({ record }) => record.name);
    const shifts = changes.flatMap(({ before, after }) =>
      shiftOf(before, after, byName.get(after.record.name) ?? [], context.now),
    );
    if (shifts.length === 0) return [];
    const standing = segments.flatMap((entry) => {
      const level = recentLevel(entry, context.now);
      return level === 0
        ? []
        : [
            {
              span: segmentSpan(entry.record),
              direction: entry.record.direction,
              level,
              shiftedAt: entry.shiftedAt,
            },
          ];
    });
    const roadway = changes[0]?.after.record.roadway ?? '';
    return [
      { to: 'watchers', routeId, chosenBy: context.now, roadway, topic: routeId, shifts, standing, context },
    ];
  });
}

const TURN_ORDER = ['closed', 'opened', 'worse'];
const NAMED_PARTS = 3;

/** The one push for a follower of this direction and stretch; null when nothing there is news. */
export function routeNotice(
  announcement: RouteAnnouncement,
  { direction, stretch }: RouteOptions,
): Notice | null {
  const { routeId, roadway, topic, shifts, standing, context } = announcement;
  const concerns = (part: Placed): boolean =>
    affectsDirection(part.direction, direction) && inStretch(part.span, stretch);
  const worstOf = (parts: Placed[]): number =>
    Math.max(0, ...parts.filter(concerns).map(({ level }) => level));
  const worstBefore = worstOf(standing);
  const worstLately = worstOf(standing.filter(({ shiftedAt }) => context.now - shiftedAt < SPREAD_QUIET));
  const isWorse = ({ level }: Placed): boolean => level > (level >= SNOW_LEVEL ? worstLately : worstBefore);
  const news = shifts
    .filter((shift) => concerns(shift) && (shift.turn !== 'worse' || isWorse(shift)))
    .sort((a, b) => TURN_ORDER.indexOf(a.turn) - TURN_ORDER.indexOf(b.turn) || b.level - a.level);
  const [lead] = news;
  if (!lead) return null;

  const named = news.slice(0, NAMED_PARTS);
  const unnamed = news.length - named.length;
  const parts = named.map(({ state, where }) => `${state}${where}.`);
  if (unnamed > 0) parts.push(`And ${unnamed} more ${unnamed === 1 ? 'section' : 'sections'}.`);
  const title = `${roadway}: ${lead.state.toLowerCase()}${news.length === 1 ? lead.where : ''}`;
  const { bodyWithZone, zone, ...worded } = wordedNotice(routeId, title, () => parts.join(' '), context);
  const id = `${topic}/conditions/${iso(context.now)}/${named.map((shift) => shifts.indexOf(shift)).join('.')}+${unnamed}`;
  const urgent = lead.turn !== 'worse';
  const subject = urgent && topic === routeId ? clip(`${routeId}${lead.where}`, 200) : topic;
  return {
    message: { id, kind: 'route', routeId, subject, reason: 'conditions', ...worded, urgent },
    bodyWithZone,
    zone,
    topic,
    routeId,
  };
}
