import { isDeepStrictEqual } from 'node:util';
import { compareRouteIds, type FeedName, type Freshness, freshnessOf, iso } from '@roads/core';
import { feedCounters, listingsAfter } from '../db/listings';
import { NEVER_TRIED, type SourceStatus, sourceStatuses } from '../db/sources';
import type { Store } from '../db/store';
import type { OfferedRegion, RegionSource } from '../regions/catalog';
import { Edition, type Snapshot } from './edition';

/** How soon a poll that another process stored shows here. One of our own shows at once. */
const RECHECK_MS = 500;

const byText = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** One feed of one region, kept in memory and brought up to date from the store. */
export class FeedView {
  /** Null until one of its sources has answered. */
  edition: Edition | null = null;
  private readonly sources: RegionSource[];
  private statuses = new Map<string, SourceStatus>();
  private snapshot: Snapshot = { seq: 0, prunedSeq: 0, rows: new Map() };
  private goodUntil = 0;
  private changes = 0;
  private refreshing: Promise<void> | undefined;

  constructor(
    private readonly store: Store,
    private readonly region: OfferedRegion,
    private readonly feed: FeedName,
    private readonly now: () => number,
  ) {
    const drawsOn: FeedName[] = feed === 'routes' ? ['incidents', 'conditions'] : [feed];
    this.sources = region.sources.filter(({ feeds }) => drawsOn.some((name) => feeds.includes(name)));
  }

  get isCurrent(): boolean {
    return Date.now() < this.goodUntil;
  }

  invalidate(): void {
    this.changes += 1;
    this.goodUntil = 0;
  }

  /** Whether a source has yet to finish an attempt since the region became wanted, and is due for one. */
  awaitsPoll(wantedSince: number): boolean {
    return this.sources.some(({ key, intervalMs }) => {
      const { attemptedAt, retryAt, state } = this.statuses.get(key) ?? NEVER_TRIED;
      return (
        attemptedAt < wantedSince &&
        Date.now() >= Math.max(retryAt, state === 'good' ? attemptedAt + intervalMs : 0)
      );
    });
  }

  /** Afterwards the view holds everything that was stored before the call. */
  async refresh(): Promise<void> {
    await this.refreshing;
    if (this.isCurrent) return;
    await (this.refreshing ??= this.load().finally(() => (this.refreshing = undefined)));
  }

  private async load(): Promise<void> {
    const changes = this.changes;
    // Freshness is read before the rows, so that it never claims more than they hold.
    const statuses = await sourceStatuses(this.store.db, this.region.info.id);
    this.snapshot = await this.latestSnapshot();
    this.statuses = statuses;
    const freshness = this.freshness();
    if (
      freshness &&
      (this.edition?.snapshot !== this.snapshot || !isDeepStrictEqual(freshness, this.edition.freshness))
    ) {
      this.edition = new Edition(this.snapshot, freshness, this.store.epoch);
    }
    if (changes === this.changes) this.goodUntil = Date.now() + RECHECK_MS;
  }

  private freshness(): Freshness | null {
    const standings = this.sources.flatMap(({ key, name, intervalMs }) => {
      const { health, state } = this.statuses.get(key) ?? NEVER_TRIED;
      return state === 'unserved' ? [] : [{ name, health, intervalMs, failing: state === 'failing' }];
    });
    const freshness = freshnessOf(standings);
    if (freshness || this.feed !== 'routes') return freshness;
    // The maintained list needs no provider.
    const asOf = iso(this.now());
    return { asOf, staleAfter: asOf, complete: false, missing: standings.map(({ name }) => name) };
  }

  private async latestSnapshot(): Promise<Snapshot> {
    const { store, feed, snapshot } = this;
    const { seq, prunedSeq } = await feedCounters(store.db, this.region.info.id, feed);
    const isPruned = prunedSeq !== snapshot.prunedSeq;
    if (seq === snapshot.seq && !isPruned) return snapshot;
    const changed = await listingsAfter(store.db, this.region.info.id, feed, isPruned ? 0 : snapshot.seq);
    const rows = new Map(isPruned ? [] : snapshot.rows);
    for (const row of changed) rows.set(row.id, row);
    const order = feed === 'routes' ? compareRouteIds : byText;
    return {
      seq: changed.reduce((latest, row) => Math.max(latest, row.seq), seq),
      prunedSeq,
      rows: new Map([...rows].sort(([a], [b]) => order(a, b))),
    };
  }
}
