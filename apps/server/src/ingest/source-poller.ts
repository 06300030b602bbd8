import { setTimeout as sleep } from 'node:timers/promises';
import {
  entryKey,
  explain,
  type GoodPoll,
  type PollContext,
  type Reading,
  reconcile,
  type Route,
  routeOf,
  type SourceState,
  stateAfter,
} from '@roads/core';
import type { Logger } from 'pino';
import { commitPoll } from '../db/polls';
import { NEVER_TRIED, saveStatus, sourceEntries, type SourceStatus, sourceStatuses } from '../db/sources';
import type { Store } from '../db/store';
import { type Poll, UpstreamError } from '../providers/provider';
import type { OfferedRegion, RegionSource } from '../regions/catalog';
import { fanOut } from './fan-out';
import { settleUnknownIds } from './unknown-ids';
import { type Upstream, withoutKey } from './upstream';

export interface Ingest {
  store: Store;
  upstream: Upstream;
  log: Logger;
  now: () => number;
  /** A poll of the region has been stored, good or not. */
  onPolled: (regionId: string) => void;
  onQueued: (count: number) => void;
}

/** Enough to show an operator what a provider sends, without a hostile feed filling the log or the memory. */
const MOST_LOGGED = 500;

interface Held {
  status: SourceStatus;
  state: SourceState;
}

/** Polls one source, one poll at a time. */
export class SourcePoller {
  private held: Held | undefined;
  private readonly logged = new Set<string>();
  private lastFailure: string | null = null;
  private readonly loader: (signal: AbortSignal) => Poll['load'];
  private readonly log: Logger;

  constructor(
    private readonly ingest: Ingest,
    private readonly region: OfferedRegion,
    private readonly source: RegionSource,
  ) {
    this.loader = ingest.upstream.loaderFor(source);
    this.log = ingest.log.child({ source: source.key });
  }

  /** Polls on time until `signal` aborts. */
  async run(signal: AbortSignal): Promise<void> {
    const cycleMs = this.region.info.pollSeconds * 1000;
    const rest = (until: number): Promise<void> =>
      sleep(Math.max(until - Date.now(), 0), undefined, { signal }).catch(() => undefined);
    let dueAt: number | undefined;
    while (!signal.aborted) {
      try {
        const { status } = await this.load();
        // A restart neither hurries a second miss nor breaks a `Retry-After`.
        await rest(Math.max(dueAt ?? this.firstDueAt(status), status.retryAt));
        const began = Date.now();
        if (!signal.aborted) dueAt = began + ((await this.poll(signal)) ? this.source.intervalMs : cycleMs);
      } catch (error) {
        this.log.error({ why: explain(error) }, 'a poll could not be stored');
        this.held = undefined;
        await rest(Date.now() + Math.min(cycleMs, 5000));
      }
    }
  }

  /** One poll, with its messages queued. Answers whether it was good. */
  async poll(signal: AbortSignal): Promise<boolean> {
    const { store, now, onPolled, onQueued } = this.ingest;
    const { region, source } = this;
    const { status, state } = await this.load();
    let reading: Reading;
    try {
      const unknown: Poll['unknown'] = (field, value) =>
        this.logOnce({ field, value: value.slice(0, 200) }, 'a value is not understood');
      const holds: Poll['holds'] = (id) => state.entries.has(entryKey('event', id));
      reading = await source.read({ now: now(), load: this.loader(signal), holds, unknown });
    } catch (error) {
      return !signal.aborted && this.fail({ status, state }, error);
    }
    const context: PollContext = {
      now: now(),
      zone: region.info.timeZone,
      stampsAreChanges: source.stampsAreChanges,
    };
    const poll = reconcile(state, reading, source, context);
    if (!poll.ok) return this.fail({ status, state }, poll.why);

    const next: SourceStatus = {
      attempts: status.attempts + 1,
      health: poll.health,
      attemptedAt: Date.now(),
      retryAt: 0,
      state: 'good',
    };
    await commitPoll(store, {
      region: region.info.id,
      source: source.key,
      status: next,
      poll,
      routes: this.routesIn(poll),
      now: context.now,
    });
    this.held = { status: next, state: stateAfter(state, poll) };
    onPolled(region.info.id);
    this.report(reading, poll, status);

    const ended = source.feeds.includes('incidents')
      ? await settleUnknownIds(store, region, source.key, context)
      : 0;
    if (ended > 0) onQueued(ended);
    await fanOut(store, source.key, onQueued);
    return true;
  }

  private firstDueAt({ state, attemptedAt, health }: SourceStatus): number {
    const clockWentBack = (health.lastGood?.at ?? 0) > this.ingest.now();
    return state === 'good' && !clockWentBack
      ? Math.min(attemptedAt, Date.now()) + this.source.intervalMs
      : 0;
  }

  /** Reads the source's state from the store if need be, and finishes any queueing that a crash cut short. */
  private async load(): Promise<Held> {
    if (this.held) return this.held;
    const { store, onQueued } = this.ingest;
    const status = (await sourceStatuses(store.db, this.region.info.id)).get(this.source.key) ?? NEVER_TRIED;
    const entries = await sourceEntries(store.db, this.source.key);
    await fanOut(store, this.source.key, onQueued);
    return (this.held = { status, state: { health: status.health, entries } });
  }

  private async fail({ status, state }: Held, error: unknown): Promise<false> {
    const { status: code, retryAfterMs } =
      error instanceof UpstreamError ? error : { status: null, retryAfterMs: null };
    const unserved = this.source.optional === true && code === 404 && status.health.asOf === null;
    const why = withoutKey(explain(error), this.region.apiKey);
    if (why !== this.lastFailure && !unserved) this.log.warn({ why }, 'a poll failed');
    this.lastFailure = why;
    const next: SourceStatus = {
      attempts: status.attempts + 1,
      health: status.health,
      attemptedAt: Date.now(),
      retryAt: retryAfterMs === null ? 0 : Date.now() + retryAfterMs,
      state: unserved ? 'unserved' : 'failing',
    };
    const isOldNews =
      next.state === status.state && next.retryAt === 0 && next.attemptedAt - status.attemptedAt < 1000;
    if (isOldNews) return false;
    await saveStatus(this.ingest.store.db, this.region.info.id, this.source.key, next);
    this.held = { status: next, state };
    this.ingest.onPolled(this.region.info.id);
    return false;
  }

  private routesIn({ writes }: GoodPoll): Route[] {
    const ids = new Set(
      writes.map(({ after }) => (after && 'routeId' in after.record ? after.record.routeId : null)),
    );
    return [...ids].flatMap((id) => (id === null ? [] : [routeOf(id, this.region.naming)]));
  }

  private report({ rowCount, broken }: Reading, { health }: GoodPoll, before: SourceStatus): void {
    if (this.lastFailure !== null) this.log.info('polls succeed again');
    this.lastFailure = null;
    if (health.collapse && !before.health.collapse)
      this.log.warn(
        { from: health.collapse.from, to: rowCount },
        'the feed collapsed, so absences are ignored',
      );
    for (const { id, why } of broken)
      this.logOnce({ id, why: withoutKey(why, this.region.apiKey) }, 'a row could not be read');
  }

  private logOnce(fields: object, message: string): void {
    const key = JSON.stringify(fields);
    if (this.logged.has(key) || this.logged.size >= MOST_LOGGED) return;
    this.logged.add(key);
    this.log.warn(fields, message);
  }
}
