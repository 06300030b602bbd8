import { closeSync, existsSync, mkdirSync, openSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import Sqlite from 'libsql';
import { inTransaction, newEpoch, type Store, STORE_FILE } from './store';
import type { Tables } from './tables';

/** Every table with its primary key, by which it is read a page at a time. */
const KEYS: Record<keyof Tables, string[]> = {
  meta: ['key'],
  regions: ['id'],
  feeds: ['region', 'feed'],
  sources: ['id'],
  records: ['source', 'key'],
  listings: ['region', 'feed', 'id'],
  history: ['event_id', 'at'],
  announcements: ['id'],
  installs: ['id'],
  listeners: ['id'],
  subscriptions: ['route_id', 'install'],
  tracked: ['incident_id', 'install'],
  notices: ['id'],
  messages: ['id'],
  outbox: ['install', 'subject'],
};
const PAGE = 1000;

async function copyTable(from: Store, to: Store, table: keyof Tables): Promise<number> {
  const key = sql.join(KEYS[table].map((column) => sql.ref(column)));
  await to.db.deleteFrom(table).execute();
  let [count, past] = [0, sql``];
  for (;;) {
    const page = sql<
      Record<string, unknown>
    >`select * from ${sql.table(table)} ${past} order by ${key} limit ${PAGE}`;
    const { rows } = await page.execute(from.db);
    const last = rows.at(-1);
    if (!last) return count;
    await to.db
      .insertInto(table)
      .values(rows as never)
      .execute();
    count += rows.length;
    past = sql`where (${key}) > (${sql.join(KEYS[table].map((column) => last[column]))})`;
  }
}

/**
 * Copies an embedded store into a PostgreSQL one that has no installs, all or nothing. Keys and the epoch go
 * with it, so phones notice nothing. Answers with the rows copied from each table.
 */
export function copyStore(embedded: Store, postgres: Store): Promise<Record<string, number>> {
  return inTransaction(embedded, (from) =>
    inTransaction(postgres, async (to) => {
      if (await to.db.selectFrom('installs').select('id').limit(1).executeTakeFirst()) {
        throw new Error('The PostgreSQL database already has installs. Copy into an empty one.');
      }
      const counts: Record<string, number> = {};
      for (const table of Object.keys(KEYS) as (keyof Tables)[])
        counts[table] = await copyTable(from, to, table);
      const { rows: counters } = await sql<{
        name: string;
        seq: number;
      }>`select name, seq from sqlite_sequence where seq > 0`.execute(from.db);
      for (const { name, seq } of counters)
        await sql`select setval(pg_get_serial_sequence(${name}, 'id'), ${seq})`.execute(to.db);
      return counts;
    }),
  );
}

/** Writes a consistent copy of the embedded store into `folder`, while the server runs. */
export async function backUp({ db }: Store, folder: string): Promise<string> {
  const file = join(folder, STORE_FILE);
  if (existsSync(file)) throw new Error(`${file} already exists. Name another folder.`);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const partial = `${file}.partial`;
  closeSync(openSync(partial, 'w', 0o600));
  await sql`vacuum into ${partial}`.execute(db);
  // Restoring turns time back, so the versions and cursors that phones hold must not apply to the copy.
  const copy = new Sqlite(partial);
  copy.prepare(`update meta set value = ? where key = 'epoch'`).run(newEpoch());
  copy.close();
  renameSync(partial, file);
  return file;
}
