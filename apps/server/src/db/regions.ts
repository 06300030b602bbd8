import { MINUTE } from '@roads/core';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Store } from './store';
import type { Sql } from './tables';

/** A region stays wanted this long after a read. */
const WANTED_FOR = 15 * MINUTE;

/** `column` holds an id of `region`. ";" is the character after ":", so this is a range of an index. */
export function inRegion(column: string, region: string): Expression<SqlBool> {
  return sql`${sql.ref(column)} >= ${`${region}:`} and ${sql.ref(column)} < ${`${region};`}`;
}

export async function addRegions(db: Sql, ids: string[]): Promise<void> {
  await db
    .insertInto('regions')
    .values(ids.map((id) => ({ id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

function stillWanted(now: number): { wanted_at: number; wanted_since: RawBuilder<number> } {
  return {
    wanted_at: now,
    wanted_since: sql`case when wanted_at < ${now - WANTED_FOR} then ${now} else wanted_since end`,
  };
}

/** Records a read, and answers since when the region has been wanted. */
export async function markRead(db: Sql, region: string, now: number): Promise<number> {
  const row = await db
    .updateTable('regions')
    .set({ read_at: now, ...stillWanted(now) })
    .where('id', '=', region)
    .returning('wanted_since')
    .executeTakeFirstOrThrow();
  return row.wanted_since;
}

export interface Lease {
  holder: string;
  now: number;
  until: number;
}

/** Takes or renews the lease on each of `offered` that someone reads or follows, and answers with those. */
export async function claimWanted(
  { db, engine }: Store,
  offered: string[],
  { holder, now, until }: Lease,
): Promise<string[]> {
  const followed = (table: string, column: string): RawBuilder<SqlBool> =>
    sql`exists (select 1 from ${sql.table(table)} where ${sql.ref(column)} >= regions.id || ':' and ${sql.ref(column)} < regions.id || ';')`;
  const rows = await db
    .updateTable('regions')
    .set({ holder, lease_until: until, ...stillWanted(now) })
    .where(engine.oneOf('id', offered))
    .where((row) => row.or([row('holder', '=', holder), row('lease_until', '<', now)]))
    .where((row) =>
      row.or([
        row('read_at', '>', now - WANTED_FOR),
        followed('subscriptions', 'route_id'),
        followed('tracked', 'incident_id'),
      ]),
    )
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}

/** Gives up one holder's leases, or everyone's. */
export async function releaseRegions(db: Sql, holder?: string): Promise<void> {
  const release = db.updateTable('regions').set({ holder: null, lease_until: 0 });
  await (holder === undefined ? release : release.where('holder', '=', holder)).execute();
}
