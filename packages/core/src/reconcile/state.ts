import type { Kind, ReportsByKind } from '../reading/reports';
import type { ConditionSegment } from '../schemas/conditions';
import type { RoadEvent } from '../schemas/events';
import type { FeedName } from '../schemas/feeds';

interface Held<K extends Kind, R> {
  kind: K;
  record: R;
  /** Complete polls in a row from which it was absent. */
  misses: number;
  /** When it ended, in epoch milliseconds. An ended entry is in no feed. */
  endedAt: number | null;
}

export interface EventEntry extends Held<'event', RoadEvent> {
  /** The start of the last shift that trackers were warned of. */
  warnedShift: number | null;
}

export interface SegmentEntry extends Held<'segment', ConditionSegment> {
  /** The last hazard level that was actually reported: "no report" doesn't reopen a road. */
  level: number;
  /** When the level last changed, and the worst it had lately been before that: a see-saw is announced once. */
  shiftedAt: number;
  peak: number;
}

export type PlainKind = Exclude<Kind, 'event' | 'segment'>;
export type PlainEntry = { [K in PlainKind]: Held<K, ReportsByKind[K]> }[PlainKind];

/** A record, and what the rules remember about it between polls. */
export type Entry = EventEntry | SegmentEntry | PlainEntry;

export interface Health {
  /** The last poll that was good and not collapsed. */
  asOf: number | null;
  /** The one before it. */
  priorAsOf: number | null;
  /** The last good poll, collapsed or not. */
  lastGood: { at: number; rowCount: number } | null;
  collapse: { from: number; polls: number } | null;
}

export interface SourceState {
  health: Health;
  /** By `entryKey`. */
  entries: ReadonlyMap<string, Entry>;
}

export const NEVER_POLLED: SourceState = {
  health: { asOf: null, priorAsOf: null, lastGood: null, collapse: null },
  entries: new Map(),
};

/** An entry that was added (no `before`), changed, or forgotten (no `after`). */
export interface Write<E extends Entry = Entry> {
  key: string;
  before: E | undefined;
  after: E | undefined;
}

export interface PollContext {
  now: number;
  /** The road's zone. */
  zone: string;
  /** The source is already in our shapes, so a later stamp is itself a change. */
  stampsAreChanges?: boolean;
}

export function entryKey(kind: Kind, id: string): string {
  return `${kind} ${id}`;
}

const FEED_OF_KIND: Record<Exclude<Kind, 'event'>, FeedName> = {
  segment: 'conditions',
  camera: 'cameras',
  plow: 'plows',
  alert: 'weather-alerts',
  snowfall: 'snowfall',
  radar: 'radar',
  severity: 'severity-index',
};

/** The feeds that list an entry. */
export function feedsOf(entry: Entry | undefined): FeedName[] {
  if (!entry || entry.endedAt !== null) return [];
  if (entry.kind !== 'event') return [FEED_OF_KIND[entry.kind]];
  const { inEffect, schedule } = entry.record;
  return [...(inEffect ? ['incidents' as const] : []), ...(schedule ? ['planned-events' as const] : [])];
}
