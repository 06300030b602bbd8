import { imminentShift, type Revision } from '../reconcile/events';
import { LONG_GAP } from '../reconcile/health';
import type { EventEntry, Health, PollContext } from '../reconcile/state';
import { nextShift } from '../schedule';
import type { HistoryEntry, RoadEvent } from '../schemas/events';
import { HOUR, iso } from '../time';
import { incidentNotice, type Notice } from './notices';
import { closureShift, type RouteAnnouncement } from './route-shifts';
import { standingWords, startingWords, type Words } from './wording';

/** For everyone who tracks `event`. */
export interface TrackedAnnouncement {
  to: 'trackers';
  event: RoadEvent;
  notice: Notice;
}

/** For those who follow `routeId`, chose it by `chosenBy`, and want this kind of incident. */
export interface NewAnnouncement {
  to: 'followers';
  routeId: string;
  chosenBy: number;
  event: RoadEvent;
  notice: Notice;
}

/** Something a poll found, before it is decided who hears of it. Plain JSON, so it can wait in a queue. */
export type Announcement = TrackedAnnouncement | NewAnnouncement | RouteAnnouncement;

export interface EventChange {
  before: EventEntry | undefined;
  after: EventEntry;
  revision: Revision | null;
}

function startingAnnouncement(event: RoadEvent, start: number, context: PollContext): TrackedAnnouncement {
  const occasion = iso(start);
  const words: Words = (view) => startingWords(event, occasion, view);
  return {
    to: 'trackers',
    event,
    notice: incidentNotice(event, { reason: 'starting', occasion, words }, context),
  };
}

function forTrackers(
  { before, after }: EventChange,
  entry: HistoryEntry | null,
  context: PollContext,
): Announcement[] {
  if (!before) return [];
  const { record: event, warnedShift } = after;
  const found: Announcement[] = [];
  if (entry && entry.reason !== 'reported') {
    const words: Words = ({ zone, readerZone }) => (zone === readerZone ? entry.text : entry.textWithZone);
    const news = {
      reason: entry.reason,
      occasion: entry.at,
      words,
      wasFullClosure: before.record.isFullClosure,
    };
    found.push({ to: 'trackers', event, notice: incidentNotice(event, news, context) });
  }
  const isNextShift = warnedShift !== null && warnedShift !== before.warnedShift && after.endedAt === null;
  if (isNextShift && (!before.record.inEffect || warnedShift > context.now)) {
    found.push(startingAnnouncement(event, warnedShift, context));
  }
  return found;
}

function isNews({ before, after: { record, endedAt }, revision }: EventChange): boolean {
  if (endedAt !== null || !record.inEffect) return false;
  if (!before || revision?.reason === 'reported') return true;
  return !before.record.inEffect || (record.isFullClosure && !before.record.isFullClosure);
}

/**
 * The latest moment at which an install can have chosen the route and still find this new; null when it is
 * new to nobody. After a long gap we can't tell when it was listed, so its own start has to say.
 */
function newsLine(event: RoadEvent, lastPollAt: number, { now, zone }: PollContext): number | null {
  if (now - lastPollAt <= LONG_GAP) return now;
  const began = Math.min(nextShift(event, now, zone)?.start ?? Date.parse(event.startAt), now);
  const matters = event.isFullClosure || event.type === 'chain_control' || now - began <= HOUR;
  return matters ? Math.max(began, lastPollAt) : null;
}

const isShut = (entry: EventEntry | undefined): boolean =>
  entry !== undefined &&
  entry.endedAt === null &&
  entry.record.isFullClosure &&
  entry.record.schedule === null;

function forFollowers(change: EventChange, lastPollAt: number, context: PollContext): Announcement[] {
  const event = change.after.record;
  if (event.routeId === null) return [];
  const chosenBy = newsLine(event, lastPollAt, context);
  const found: Announcement[] = [];
  if (chosenBy !== null && isNews(change)) {
    const words: Words = (view) => standingWords(event, view);
    const notice = incidentNotice(event, { reason: 'new', occasion: iso(context.now), words }, context);
    found.push({ to: 'followers', routeId: event.routeId, chosenBy, event, notice });
  }
  if (isShut(change.before) !== isShut(change.after)) {
    found.push(closureShift(event, event.routeId, isShut(change.after), chosenBy ?? lastPollAt, context));
  }
  return found;
}

/** What was listed at a source's first good poll is new to nobody. */
export function eventAnnouncements(
  change: EventChange,
  entry: HistoryEntry | null,
  { lastGood }: Health,
  context: PollContext,
): Announcement[] {
  return [
    ...forTrackers(change, entry, context),
    ...(lastGood ? forFollowers(change, lastGood.at, context) : []),
  ];
}

/** How far one install has followed an event: the last revision it saw or was told, and if that was an end. */
export interface Following {
  seenAt: string;
  toldEnded: boolean;
}

/** What an install is owed when its Track reaches us late, or the event turns up after it. */
export function catchUp(
  event: RoadEvent,
  { seenAt, toldEnded }: Following,
  context: PollContext,
): TrackedAnnouncement[] {
  const owed: TrackedAnnouncement[] = [];
  const ended = event.status === 'ended';
  if (event.updatedAt > seenAt ? !(ended && toldEnded) : toldEnded && !ended) {
    const reason = ended ? 'ended' : toldEnded ? 'resumed' : 'updated';
    const words: Words = (view) => standingWords(event, view);
    owed.push({
      to: 'trackers',
      event,
      notice: incidentNotice(event, { reason, occasion: event.updatedAt, words }, context),
    });
  }
  const start = ended ? null : imminentShift(event, context.now, context.zone);
  if (start !== null && start > context.now) owed.push(startingAnnouncement(event, start, context));
  return owed;
}
