import { headline, placeWords, roadWords, ruleWords, subjectWords, TYPE_WORDS } from '../labels';
import type { Edit } from '../reconcile/edits';
import type { Revision } from '../reconcile/events';
import type { PollContext } from '../reconcile/state';
import { directionWords } from '../roads';
import { expectedEnd } from '../schedule';
import type { EndReason, HistoryEntry, RoadEvent } from '../schemas/events';
import { asSentence, clip } from '../text';
import { formatTime, type TimeView } from '../time';

/** Words that may hold times, which are labelled only for a reader in another zone. */
export type Words = (view: TimeView) => string;

/** No road is in this zone, so times read from it always carry their label. */
const ELSEWHERE = 'Etc/GMT-14';

export function inBothZones(
  words: Words,
  { now, zone }: PollContext,
): { text: string; textWithZone: string } {
  return {
    text: words({ now, zone, readerZone: zone }),
    textWithZone: words({ now, zone, readerZone: ELSEWHERE }),
  };
}

const sentences = (...parts: string[]): string => parts.filter(Boolean).map(asSentence).join(' ');

function endWords(event: RoadEvent, view: TimeView): string {
  const end = expectedEnd(event, view.now, view.zone);
  if (end === null) return '';
  const time = formatTime(end, view);
  if (Date.parse(end) < view.now) return `Past its planned end of ${time}`;
  return `${event.isFullClosure && event.inEffect ? 'Expected to reopen' : 'Expected to end'} ${time}`;
}

function movedEnd(before: RoadEvent, after: RoadEvent, view: TimeView): string {
  const reopens = after.isFullClosure && expectedEnd(after, view.now, view.zone) === after.plannedEndAt;
  const what = reopens ? 'Reopening' : 'Planned end';
  if (after.plannedEndAt === null) return `${what} time is no longer given`;
  if (before.plannedEndAt === null) return endWords(after, view);
  return `${what} moved from ${formatTime(before.plannedEndAt, view)} to ${formatTime(after.plannedEndAt, view)}`;
}

function chainWords({ chainRule: was }: RoadEvent, { chainRule: rule }: RoadEvent): string {
  if (!rule) return 'No chain rule is listed now';
  if (!was || was.level === rule.level) return ruleWords(rule);
  return `Changed from ${was.level} to ${rule.level}: ${rule.requirement}`;
}

const EDIT_WORDS: Record<Edit, (before: RoadEvent, after: RoadEvent, view: TimeView) => string> = {
  closure: (_, { isFullClosure, inEffect }) => {
    if (!isFullClosure) return 'No longer reported as a full closure';
    return inEffect ? 'Now a full closure' : 'Now planned as a full closure';
  },
  chains: chainWords,
  end: movedEnd,
  direction: (_, { direction }) =>
    direction === 'unknown' ? '' : `Now affects ${directionWords(direction)}`,
  lanes: (_, { lanesAffected }) =>
    lanesAffected ? `Lanes: ${lanesAffected}` : 'Lanes affected are no longer given',
  type: (_, { type, isFullClosure }) =>
    type === 'closure' && isFullClosure ? '' : `Now reported as: ${TYPE_WORDS[type].toLowerCase()}`,
  start: (before, after, view) =>
    `Start moved from ${formatTime(before.startAt, view)} to ${formatTime(after.startAt, view)}`,
  schedule: () => 'The schedule changed',
  place: (_, after) => (after.location ? `Now${placeWords(after.location)}` : 'The location changed'),
  description: (_, { description }) => description,
};

const UNTRACKED = 'no longer tracked by the department';
const END_WORDS: Record<EndReason, string> = {
  unlisted: `It is ${UNTRACKED}.`,
  cleared: `Reported cleared, and ${UNTRACKED}.`,
  reopened: `Reported reopened, and ${UNTRACKED}.`,
  cancelled: `Reported cancelled, and ${UNTRACKED}.`,
};

export const UNKNOWN_ID_WORDS = {
  title: 'Incident no longer tracked',
  body: `An incident you follow is ${UNTRACKED}.`,
};

/** Where an event stands now, for someone who hasn't heard of it or has missed some changes. */
export function standingWords(event: RoadEvent, view: TimeView): string {
  if (event.status === 'ended') {
    const reason = event.endReason ?? 'unlisted';
    const caution =
      reason === 'unlisted' && event.isFullClosure ? 'That does not confirm that the road is open' : '';
    return sentences(END_WORDS[reason], caution);
  }
  const rule = event.chainRule ? ruleWords(event.chainRule) : '';
  return sentences(rule || clip(event.description, 600), endWords(event, view)) || 'No details were given.';
}

function revisionWords(
  before: RoadEvent | undefined,
  after: RoadEvent,
  revision: Revision,
  view: TimeView,
): string {
  if (revision.reason === 'resumed') return sentences('Reported again', standingWords(after, view));
  if (!before || revision.reason !== 'updated') return standingWords(after, view);
  const said = sentences(...revision.edits.map((edit) => EDIT_WORDS[edit](before, after, view)));
  return said || sentences('The department updated this report', after.description);
}

export function historyEntry(
  before: RoadEvent | undefined,
  after: RoadEvent,
  revision: Revision,
  context: PollContext,
): HistoryEntry {
  const words = inBothZones((view) => revisionWords(before, after, revision, view), context);
  return { at: after.updatedAt, reason: revision.reason, ...words };
}

const END_TITLES: Record<Exclude<EndReason, 'reopened'>, string> = {
  unlisted: 'No longer tracked',
  cleared: 'Cleared',
  cancelled: 'Cancelled',
};

/** A push's title: the answer, for someone who reads no further. */
export function titleOf(event: RoadEvent): string {
  if (event.status === 'active') return headline(event);
  const reason = event.endReason ?? 'unlisted';
  if (reason === 'reopened') return `${roadWords(event)} reopened${placeWords(event.location)}`;
  return `${END_TITLES[reason]}: ${subjectWords(event)}`;
}

export function startingWords(event: RoadEvent, start: string, view: TimeView): string {
  const lead = Date.parse(start) > view.now ? 'Scheduled to start' : 'Was scheduled to start';
  return sentences(`${lead} at ${formatTime(start, view)}`, event.description);
}
