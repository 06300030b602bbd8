import { deepEqual } from 'fast-equals';
import { type Announcement, eventAnnouncements } from '../alerts/announcements';
import { routeAnnouncements } from '../alerts/route-shifts';
import { historyEntry } from '../alerts/wording';
import type { Report } from '../reading/reports';
import type { Reading } from '../reading/rows';
import type { HistoryEntry } from '../schemas/events';
import { type FeedName, WEATHER_FEEDS } from '../schemas/feeds';
import { endEvent, KEEP_FOR, type Revision, stepEvent } from './events';
import { faultIn, healthAfter } from './health';
import { endSegment, PEAK_MEMORY, stepSegment } from './segments';
import {
  type Entry,
  entryKey,
  type EventEntry,
  type Health,
  type PlainEntry,
  type PollContext,
  type SegmentEntry,
  type SourceState,
  type Write,
} from './state';

const MISSES_TO_END = 2;

export interface GoodPoll {
  ok: true;
  health: Health;
  writes: Write[];
  history: { eventId: string; entry: HistoryEntry }[];
  /** In the order in which they must be queued. */
  announcements: Announcement[];
}
export type Outcome = GoodPoll | { ok: false; why: string };

interface Step {
  entry: Entry | undefined;
  revision?: Revision | null;
}

/** Plows and weather come and go by nature: what is listed is all there is. */
function isFleeting(feeds: readonly FeedName[]): boolean {
  return feeds.every((feed) => feed === 'plows' || WEATHER_FEEDS.includes(feed));
}

const rank = ({ value }: Report): string =>
  `${'confirmedAt' in value ? (value.confirmedAt ?? '') : ''} ${JSON.stringify(value)}`;

/** Of rows that share an id, the same one wins whatever their order, or the text would seem to change. */
function byKey(reports: Report[]): Map<string, Report> {
  const unique = new Map<string, Report>();
  for (const report of reports) {
    const key = entryKey(report.kind, report.value.id);
    const twin = unique.get(key);
    if (!twin || rank(report) > rank(twin)) unique.set(key, report);
  }
  return unique;
}

function whenReported(before: Entry | undefined, report: Report, context: PollContext): Step {
  if (report.kind === 'event') return stepEvent(before as EventEntry | undefined, report.value, context);
  if (report.kind === 'segment') {
    return { entry: stepSegment(before as SegmentEntry | undefined, report.value, context) };
  }
  return { entry: { kind: report.kind, record: report.value, misses: 0, endedAt: null } as PlainEntry };
}

function withDoubt(entry: Entry, unconfirmed: boolean): Entry {
  if (entry.kind !== 'event' && entry.kind !== 'segment') return entry;
  return { ...entry, record: { ...entry.record, unconfirmed } } as Entry;
}

function whenMissed(before: Entry, missesToEnd: number, now: number): Step {
  const misses = before.misses + 1;
  if (misses < missesToEnd) return { entry: { ...before, misses } };
  if (before.kind === 'event') return endEvent(before, 'unlisted', now);
  return { entry: before.kind === 'segment' ? endSegment(before, now) : undefined };
}

/** Compares a source's reading with what it held before. The caller stores the outcome whole or not at all. */
export function reconcile(
  state: SourceState,
  reading: Reading,
  source: { feeds: readonly FeedName[] },
  context: PollContext,
): Outcome {
  const why = faultIn(reading);
  if (why) return { ok: false, why };
  const { now } = context;
  const fleeting = isFleeting(source.feeds);
  const health = healthAfter(state.health, reading.rowCount, now, !fleeting);
  const poll: GoodPoll = { ok: true, health, writes: [], history: [], announcements: [] };
  const reports = byKey(reading.reports);
  const brokenIds = new Set(reading.broken.map(({ id }) => id));
  const clearedIds = new Set(reading.cleared);

  function whenUnreported(before: Entry): Step {
    if (before.endedAt !== null) {
      return {
        entry: now - before.endedAt > (before.kind === 'event' ? KEEP_FOR : PEAK_MEMORY) ? undefined : before,
      };
    }
    if (before.kind === 'event' && clearedIds.has(before.record.id)) return endEvent(before, 'cleared', now);
    if (brokenIds.has(before.record.id)) return { entry: withDoubt({ ...before, misses: 0 }, false) };
    if (health.collapse) return { entry: withDoubt(before, true) };
    return whenMissed(before, fleeting ? 1 : MISSES_TO_END, now);
  }

  function take(key: string, before: Entry | undefined, { entry: after, revision = null }: Step): void {
    if (after === before || deepEqual(before, after)) return;
    poll.writes.push({ key, before, after });
    if (after?.kind !== 'event') return;
    const change = { before: before as EventEntry | undefined, after, revision };
    const entry = revision && historyEntry(change.before?.record, after.record, revision, context);
    if (entry) poll.history.push({ eventId: after.record.id, entry });
    poll.announcements.push(...eventAnnouncements(change, entry, state.health, context));
  }

  for (const [key, report] of reports) {
    const before = state.entries.get(key);
    take(key, before, whenReported(before, report, context));
  }
  for (const [key, before] of state.entries) {
    if (!reports.has(key)) take(key, before, whenUnreported(before));
  }
  poll.announcements.push(...routeAnnouncements(state, poll.writes, context));
  return poll;
}

/** A source's state once a good poll has been stored. */
export function stateAfter({ entries }: SourceState, { health, writes }: GoodPoll): SourceState {
  if (writes.length === 0) return { health, entries };
  const next = new Map(entries);
  for (const { key, after } of writes) {
    if (after) next.set(key, after);
    else next.delete(key);
  }
  return { health, entries: next };
}
