import { type Delivery, type Message, type Notice, subjectOf } from '@roads/core';
import { type RawBuilder, sql } from 'kysely';
import type { Store } from './store';
import type { Sql } from './tables';

/** Some of the installs that track one incident or follow one route. */
export interface Audience {
  table: 'tracked' | 'subscriptions';
  /** The incident's or route's id. */
  key: string;
  /** Installs after this one, up to and including `upTo`. */
  after: number;
  upTo: number | null;
  /** Only trackers who last saw an earlier revision than this. */
  seenBefore?: string;
  /** Only trackers whose id has been unknown since this time, and who weren't yet told that it ended. */
  unknownBy?: number;
  /** Only followers who had chosen the route by this time. */
  chosenBy?: number;
}

const KEY_COLUMNS = { tracked: 'incident_id', subscriptions: 'route_id' };

function rowsOf({ table, key, after, upTo, seenBefore, unknownBy, chosenBy }: Audience): RawBuilder<unknown> {
  const conditions = [sql`${sql.ref(KEY_COLUMNS[table])} = ${key}`, sql`a.install > ${after}`];
  if (upTo !== null) conditions.push(sql`a.install <= ${upTo}`);
  if (seenBefore !== undefined) conditions.push(sql`seen_at < ${seenBefore}`);
  if (unknownBy !== undefined) conditions.push(sql`unknown_since <= ${unknownBy} and seen_at <> ''`);
  if (chosenBy !== undefined) conditions.push(sql`chosen_at <= ${chosenBy}`);
  return sql`${sql.table(table)} as a where ${sql.join(conditions, sql` and `)}`;
}

/** The install `size` places into an audience; null when it has fewer. */
export async function nthInstall(db: Sql, audience: Audience, size: number): Promise<number | null> {
  const query = sql<{
    install: number;
  }>`select install from ${rowsOf(audience)} order by install limit 1 offset ${size - 1}`;
  return (await query.execute(db)).rows[0]?.install ?? null;
}

/** Joined into one value, because the embedded engine takes longer to hand over a row than to find it. */
export async function listenerIdsIn(db: Sql, audience: Audience): Promise<number[]> {
  const { rows } = await sql<{ ids: string | null }>`
    select string_agg(cast(listener as text), ',') as ids
    from (select distinct listener from ${rowsOf(audience)}) as found`.execute(db);
  return rows[0]?.ids?.split(',').map(Number) ?? [];
}

/** The notice's id. With `reword`, this wording replaces any that is stored under the same key. */
export async function saveNotice(db: Sql, notice: Notice, reword: boolean): Promise<number> {
  const { id: key, reason, createdAt } = notice.message;
  const fields = { reason, data: JSON.stringify(notice) };
  const { id } = await db
    .insertInto('notices')
    .values({ key, topic: notice.topic, created_at: Date.parse(createdAt), ...fields })
    .onConflict((conflict) => conflict.column('key').doUpdateSet(reword ? fields : { key }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function noticesOn(
  db: Sql,
  topic: string,
): Promise<{ id: number; reason: Message['reason']; createdAt: number }[]> {
  return db
    .selectFrom('notices')
    .select(['id', 'reason', 'created_at as createdAt'])
    .where('topic', '=', topic)
    .execute();
}

export async function lastMessageId(db: Sql): Promise<number> {
  const row = await db.selectFrom('messages').select('id').orderBy('id', 'desc').limit(1).executeTakeFirst();
  return row?.id ?? 0;
}

export interface Batch {
  delivery: Delivery;
  noticeId: number;
  /** Those in the audience with one of these listeners; null for all of it. */
  listenerIds: number[] | null;
  /** Leave out whoever was pushed one of these notices, or received one of those. */
  unless: { pushed: number[]; received: number[] };
}

/**
 * Puts the messages after `lastId` in the outbox, each replacing any older one on its subject. A muted one
 * only withdraws the older, which may no longer be true. `channels` has an `install` and a `channel` column.
 */
async function postMessages(
  db: Sql,
  lastId: number,
  { notice, muted }: Delivery,
  channels: RawBuilder<unknown>,
): Promise<void> {
  const subject = subjectOf(notice.message);
  if (muted) {
    await sql`delete from outbox where subject = ${subject} and install in (select install from messages where id > ${lastId})`.execute(
      db,
    );
    return;
  }
  // A row's `due_at` stands, so that the newer message waits for one in flight or for a backoff.
  await sql`
    insert into outbox (install, subject, notice, channel, priority, due_at, attempts)
    select m.install, ${subject}, m.notice, c.channel, ${notice.message.urgent ? 0 : 1}, ${Date.now()}, 0
    from messages as m cross join ${channels} as c
    where m.id > ${lastId} and c.install = m.install and c.channel is not null
    on conflict (install, subject) do update
    set notice = excluded.notice, channel = excluded.channel, priority = excluded.priority, attempts = 0`.execute(
    db,
  );
}

/** Adds a notice to each install's history, once, and to the outbox. The caller has taken its turn. */
export async function queueMessages(
  { db, engine }: Store,
  audience: Audience,
  batch: Batch,
): Promise<number> {
  const { delivery, noticeId, listenerIds, unless } = batch;
  const notTold = (notices: number[], how: RawBuilder<unknown>): RawBuilder<unknown> =>
    notices.length === 0
      ? sql``
      : sql`and not exists (select 1 from messages as told where ${engine.oneOf('told.notice', notices)} and told.install = a.install ${how})`;
  const lastId = await lastMessageId(db);
  const { numAffectedRows } = await sql`
    insert into messages (install, notice, muted)
    select install, ${noticeId}, ${Number(delivery.muted)} from ${rowsOf(audience)}
    ${listenerIds ? sql`and ${engine.oneOf('listener', listenerIds)}` : sql``}
    ${notTold(unless.pushed, sql`and told.muted = 0`)} ${notTold(unless.received, sql``)}
    on conflict do nothing`.execute(db);
  const { table, key } = audience;
  const channels = sql`(select install, channel from ${sql.table(table)} where ${sql.ref(KEY_COLUMNS[table])} = ${key})`;
  if (numAffectedRows) await postMessages(db, lastId, delivery, channels);
  return Number(numAffectedRows);
}

/** Queues a notice for one install, whatever it follows. The caller has taken its turn. */
export async function queueDirect(
  db: Sql,
  install: number,
  channel: string | null,
  notice: Notice,
): Promise<void> {
  const [noticeId, lastId] = [await saveNotice(db, notice, true), await lastMessageId(db)];
  await db.insertInto('messages').values({ install, notice: noticeId, muted: 0 }).execute();
  const channels = sql`(select cast(${install} as bigint) as install, cast(${channel} as text) as channel)`;
  await postMessages(db, lastId, { notice, muted: false }, channels);
}
