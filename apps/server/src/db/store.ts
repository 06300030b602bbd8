import { randomBytes } from 'node:crypto';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely, Migrator } from 'kysely';
import { type Engine, postgresEngine, sqliteEngine } from './engine';
import { firstRelease } from './migrations/001-first-release';
import type { Sql, Tables } from './tables';

export interface Store {
  db: Sql;
  engine: Engine;
  /** Random, and carried by every version and cursor, so that one from another store starts afresh. */
  epoch: string;
}

export const STORE_FILE = 'roads.db';

/** Append only: a released migration never changes. */
const MIGRATIONS = { '001-first-release': firstRelease };

async function migrate(db: Sql, engine: Engine): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, migration]) => {
      const up = (handle: Kysely<unknown>): Promise<void> =>
        // Kysely wraps only PostgreSQL's migrations in a transaction.
        handle.isTransaction
          ? migration(handle, engine)
          : handle.transaction().execute((inner) => migration(inner, engine));
      return [name, { up }];
    }),
  );
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  }).migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new Error(
      'The database was written by a newer version of this program. Upgrade it, or restore a backup.',
    );
  }
  if (error) throw error;
}

/** The stored value of `key`; the first caller's `make` decides it for every process. */
export async function storedOnce(db: Sql, key: string, make: () => string): Promise<string> {
  const read = db.selectFrom('meta').select('value').where('key', '=', key);
  const found = await read.executeTakeFirst();
  if (found) return found.value;
  await db
    .insertInto('meta')
    .values({ key, value: make() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await read.executeTakeFirstOrThrow()).value;
}

export function newEpoch(): string {
  return randomBytes(6).toString('hex');
}

export interface StoreAddress {
  dataDir: string;
  databaseUrl?: string | undefined;
}

function embeddedEngine(dataDir: string): Engine {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = join(dataDir, STORE_FILE);
  // It holds push tokens and the Web Push private key.
  closeSync(openSync(file, 'a', 0o600));
  return sqliteEngine(file);
}

/** Opens PostgreSQL if there is a URL, else the embedded store, and brings its tables up to date. */
export async function openStore(
  { dataDir, databaseUrl }: StoreAddress,
  onError: (error: Error) => void = () => undefined,
): Promise<Store> {
  const engine = databaseUrl ? postgresEngine(databaseUrl, onError) : embeddedEngine(dataDir);
  const db = new Kysely<Tables>({ dialect: engine.dialect });
  try {
    await migrate(db, engine);
    return { db, engine, epoch: await storedOnce(db, 'epoch', newEpoch) };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** Runs `work` on a store whose queries commit together. */
export function inTransaction<T>(store: Store, work: (transaction: Store) => Promise<T>): Promise<T> {
  return store.db.transaction().execute((db) => work({ ...store, db }));
}
