import { type Notice, PUSH_CHANNELS, type PushChannel } from '@roads/core';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Store } from './store';

/** Where rows start. The other queues are named for a push service that is slow or paused. */
export const MAIN_QUEUE = '';

export interface OutboxRow {
  install: number;
  subject: string;
  notice: number;
  attempts: number;
}

/** Rows of one notice. Most of a batch shares a few notices, so each statement covers many rows. */
export interface RowSet {
  subject: string;
  notice: number;
  installs: number[];
}

export interface Lease {
  holder: number;
  until: number;
}

/** Rows to hand back. A newer message that took a row's place keeps its own count of attempts. */
export interface Return extends RowSet {
  queue: string;
  dueAt: number;
  attempts: number;
}

function among({ engine }: Store, { subject, installs }: RowSet): Expression<SqlBool> {
  return sql`${engine.oneOf('install', installs)} and subject = ${subject}`;
}

/** Takes up to `limit` due rows: full closures first, then the longest due. */
export async function leaseRows(
  { db, engine }: Store,
  from: { channel: PushChannel; queue: string },
  limit: number,
  lease: Lease,
): Promise<OutboxRow[]> {
  const rows: OutboxRow[] = [];
  // One range of the index for each priority, so that rows which are backing off cost nothing.
  for (let priority = 0; priority <= 1 && rows.length < limit; priority++) {
    const due = db
      .selectFrom('outbox')
      .select(['install', 'subject'])
      .where('channel', '=', from.channel)
      .where('queue', '=', from.queue)
      .where('priority', '=', priority)
      .where('due_at', '<=', Date.now())
      .orderBy('due_at')
      .limit(limit - rows.length);
    const leased = await db
      .with(
        (cte) => cte('due').materialized(),
        () => engine.skipLocked(due),
      )
      .updateTable('outbox')
      .set({ holder: lease.holder, due_at: lease.until })
      .where(sql<SqlBool>`(install, subject) in (select install, subject from due)`)
      .returning(['install', 'subject', 'notice', 'attempts'])
      .execute();
    rows.push(...leased);
  }
  return rows;
}

export interface Settlement {
  finished: RowSet[];
  returned: Return[];
  renewed: RowSet[];
}

/** Deletes the finished rows, hands back the returned ones, and extends the lease on the renewed ones. */
export async function settleRows(
  store: Store,
  { holder, until }: Lease,
  { finished, returned, renewed }: Settlement,
): Promise<void> {
  await store.db.transaction().execute(async (db) => {
    // Queueing locks the same rows in another order, which would deadlock.
    await store.engine.takeTurn(db);
    const held = db.updateTable('outbox').where('holder', '=', holder);
    for (const rows of finished) {
      const { numDeletedRows } = await db
        .deleteFrom('outbox')
        .where(among(store, rows))
        .where('notice', '=', rows.notice)
        .executeTakeFirstOrThrow();
      if (numDeletedRows === BigInt(rows.installs.length)) continue;
      // A newer message took the place of the rest while they were in flight. It goes now.
      await held.set({ holder: null, due_at: Date.now() }).where(among(store, rows)).execute();
    }
    for (const rows of returned) {
      const attempts = sql<number>`case when notice = ${rows.notice} then ${rows.attempts} else attempts end`;
      await held
        .set({ holder: null, queue: rows.queue, due_at: rows.dueAt, attempts })
        .where(among(store, rows))
        .execute();
    }
    for (const rows of renewed) await held.set({ due_at: until }).where(among(store, rows)).execute();
  });
}

/** The queues beside the main one that hold rows. Each costs one step in the index, however long it is. */
export async function sideQueues({ db }: Store, channel: PushChannel): Promise<string[]> {
  const queues: string[] = [];
  for (;;) {
    const next = await db
      .selectFrom('outbox')
      .select('queue')
      .where('channel', '=', channel)
      .where('queue', '>', queues.at(-1) ?? MAIN_QUEUE)
      .orderBy('queue')
      .limit(1)
      .executeTakeFirst();
    if (!next) return queues;
    queues.push(next.queue);
  }
}

/** Drops the rows of notices made before `cutoff`, which a paused or keyless channel would never reach. */
export async function dropRowsOlderThan({ db, engine }: Store, cutoff: number): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await engine.takeTurn(transaction);
    const recent = transaction.selectFrom('notices').select('id').where('created_at', '>=', cutoff);
    await transaction
      .deleteFrom('outbox')
      .where(({ not, exists }) => not(exists(recent.where(sql<SqlBool>`notices.id = outbox.notice`))))
      .execute();
  });
}

export interface Recipient {
  id: number;
  time_zone: string;
  push: string | null;
  /** Null for a test message, which follows nothing. */
  listener: number | null;
}

/** What an install must still follow to get a notice. */
export type Interest = { routeId: string } | { incidentId: string } | null;

/** Those of `installs` that have a live registration and still hold the interest. */
export async function recipientsAmong(
  { db, engine }: Store,
  installs: number[],
  interest: Interest,
): Promise<Recipient[]> {
  const live = db
    .selectFrom('installs')
    .select(['id', 'time_zone', 'push'])
    .where(engine.oneOf('id', installs))
    .where('address', 'is not', null)
    .where('rejected_at', 'is', null);
  if (!interest) return live.select(sql<null>`null`.as('listener')).execute();
  // A subquery, where a join would let the planner start from everyone who follows the route.
  const listener =
    'routeId' in interest
      ? sql<
          number | null
        >`(select listener from subscriptions where route_id = ${interest.routeId} and install = installs.id)`
      : sql<
          number | null
        >`(select listener from tracked where incident_id = ${interest.incidentId} and install = installs.id)`;
  const rows = await live.select(listener.as('listener')).execute();
  return rows.filter((row) => row.listener !== null);
}

export async function readNotices({ db, engine }: Store, ids: number[]): Promise<Map<number, Notice>> {
  const rows = await db.selectFrom('notices').select(['id', 'data']).where(engine.oneOf('id', ids)).execute();
  return new Map(rows.map(({ id, data }) => [id, JSON.parse(data) as Notice]));
}

export interface Rejection {
  install: number;
  address: string;
  /** When the service found the address dead. A registration sent after that stands. */
  deadSince: number;
}

export async function rejectAddresses({ db }: Store, rejections: Rejection[]): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    // In one order for every sender, so that none deadlocks with another.
    for (const { install, address, deadSince } of rejections.toSorted((a, b) => a.install - b.install)) {
      await transaction
        .updateTable('installs')
        .set({ rejected_at: Date.now() })
        .where('id', '=', install)
        .where('address', '=', address)
        .where('registered_at', '<=', deadSince)
        .execute();
    }
  });
}

/** Pushes not yet sent, including those in flight or backing off. */
export async function queueDepth({ db }: Store): Promise<Record<PushChannel, number>> {
  const counts = await db
    .selectFrom('outbox')
    .select(({ fn }) => ['channel', fn.countAll<number>().as('rows')])
    .groupBy('channel')
    .execute();
  const depth = (channel: PushChannel): number =>
    counts.find((count) => count.channel === channel)?.rows ?? 0;
  return Object.fromEntries(PUSH_CHANNELS.map((channel) => [channel, depth(channel)])) as Record<
    PushChannel,
    number
  >;
}
