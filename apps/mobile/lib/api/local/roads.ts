import {
  type Announcement,
  type Entry,
  entryKey,
  type EventDetail,
  type Feed,
  type FeedName,
  type FeedRow,
  feedsOf,
  freshnessOf,
  type Health,
  type HistoryEntry,
  NEVER_POLLED,
  type PollContext,
  type Reading,
  reconcile,
  type Region,
  type RoadNaming,
  routeList,
  type SourceStanding,
  type SourceState,
  stateAfter,
} from '@roads/core';

export interface LocalSource {
  name: string;
  feeds: readonly FeedName[];
  read: (now: number) => Reading;
}

export interface LocalRegion {
  region: Region;
  naming: RoadNaming;
  sources: readonly LocalSource[];
  stampsAreChanges?: boolean;
}

interface Polled {
  source: LocalSource;
  state: SourceState;
  failing: boolean;
}

/** One region's sources, reconciled in memory as the server does in its store. */
export class LocalRoads {
  private readonly polled: Polled[];
  private readonly histories = new Map<string, HistoryEntry[]>();

  constructor(private readonly setup: LocalRegion) {
    this.polled = setup.sources.map((source) => ({ source, state: NEVER_POLLED, failing: false }));
  }

  contextAt(now: number): PollContext {
    return { now, zone: this.setup.region.timeZone, stampsAreChanges: this.setup.stampsAreChanges };
  }

  poll(now: number): Announcement[] {
    return this.polled.flatMap((polled) => {
      const reading = readOrNull(polled.source, now);
      const outcome = reading && reconcile(polled.state, reading, polled.source, this.contextAt(now));
      polled.failing = !outcome?.ok;
      if (!outcome?.ok) return [];
      polled.state = stateAfter(polled.state, outcome);
      for (const { before, after } of outcome.writes) {
        if (!after && before?.kind === 'event') this.histories.delete(before.record.id);
      }
      for (const { eventId, entry } of outcome.history) {
        this.histories.set(eventId, [...(this.histories.get(eventId) ?? []), entry]);
      }
      return outcome.announcements;
    });
  }

  /** Null when none of the feed's sources has answered. */
  feed<F extends FeedName>(name: F): Feed<F> | null {
    const serving = this.serving(name === 'routes' ? ['incidents', 'conditions'] : [name]);
    const freshness = freshnessOf(serving.map((polled) => this.standing(polled)));
    if (!freshness) return null;
    const entries = serving.flatMap(({ state }) => [...state.entries.values()]);
    const data =
      name === 'routes'
        ? routeList(this.setup.naming, entries.flatMap(routeIdOf))
        : entries.filter((entry) => feedsOf(entry).includes(name)).map(({ record }) => record);
    return { ...freshness, version: 'local', data: data as FeedRow<F>[] };
  }

  detail(id: string): EventDetail | null {
    for (const polled of this.polled) {
      const entry = polled.state.entries.get(entryKey('event', id));
      const freshness = freshnessOf([this.standing(polled)]);
      if (entry?.kind !== 'event' || !freshness) continue;
      const { asOf, staleAfter } = freshness;
      return { data: entry.record, history: this.histories.get(id) ?? [], asOf, staleAfter };
    }
    return null;
  }

  eventSourceHealth(): Health[] {
    return this.serving(['incidents', 'planned-events']).map(({ state }) => state.health);
  }

  private serving(names: FeedName[]): Polled[] {
    return this.polled.filter(({ source }) => source.feeds.some((feed) => names.includes(feed)));
  }

  private standing({ source, state, failing }: Polled): SourceStanding {
    return {
      name: source.name,
      health: state.health,
      failing,
      intervalMs: this.setup.region.pollSeconds * 1000,
    };
  }
}

function readOrNull(source: LocalSource, now: number): Reading | null {
  try {
    return source.read(now);
  } catch {
    return null;
  }
}

function routeIdOf({ record }: Entry): string[] {
  return 'routeId' in record && record.routeId !== null ? [record.routeId] : [];
}
