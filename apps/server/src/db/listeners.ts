import { hash } from 'node:crypto';
import { DAY, type Listener } from '@roads/core';
import type { Store } from './store';
import type { Sql } from './tables';

/** The id of the stored listener equal to this one, added if need be. */
export async function listenerId(db: Sql, listener: Listener, now: number): Promise<number> {
  const data = JSON.stringify(listener);
  const digest = hash('sha256', data, 'base64url');
  const found = await db
    .selectFrom('listeners')
    .select(['id', 'used_at'])
    .where('hash', '=', digest)
    .executeTakeFirst();
  if (found && now - found.used_at < DAY) return found.id;
  const { id } = await db
    .insertInto('listeners')
    .values({ hash: digest, data, used_at: now })
    .onConflict((conflict) => conflict.column('hash').doUpdateSet({ used_at: now }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function readListeners({ db, engine }: Store, ids: number[]): Promise<[id: number, Listener][]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('listeners')
    .select(['id', 'data'])
    .where(engine.oneOf('id', ids))
    .execute();
  return rows.map(({ id, data }) => [id, JSON.parse(data) as Listener]);
}
