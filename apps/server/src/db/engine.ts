import {
  type ColumnDefinitionBuilder,
  type Dialect,
  type Expression,
  PostgresDialect,
  type RawBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
  SqliteDialect,
  type SqliteStatement,
} from 'kysely';
import Sqlite from 'libsql';
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import type { Sql } from './tables';

/** Everything that differs between SQLite and PostgreSQL. Each query is written once, on top of this. */
export interface Engine {
  name: 'sqlite' | 'postgres';
  dialect: Dialect;
  /** Text that sorts by its bytes, so that an id prefix is a range of an index. */
  keyText: RawBuilder<unknown>;
  serial: [
    type: 'integer' | 'bigserial',
    build: (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder,
  ];
  /** Ends `create table` for one that is looked up by its composite key. */
  clustered: RawBuilder<unknown>;
  /** `column` is one of `values`, passed as one parameter however many there are. */
  oneOf(column: string, values: readonly number[] | readonly string[]): Expression<SqlBool>;
  /** Locks the rows that a select finds, passing over those that another transaction holds. */
  skipLocked<DB, TB extends keyof DB, O>(query: SelectQueryBuilder<DB, TB, O>): SelectQueryBuilder<DB, TB, O>;
  /** Makes transactions that write messages take turns, so that message ids follow commit order. */
  takeTurn(transaction: Sql): Promise<void>;
}

export function sqliteEngine(file: string): Engine {
  const database = new Sqlite(file);
  database.exec('pragma busy_timeout = 10000; pragma journal_mode = wal; pragma cache_size = -65536');
  const statements = new LRUCache<string, SqliteStatement>({
    max: 200,
    memoMethod: (text) => database.prepare(text) as unknown as SqliteStatement,
  });
  return {
    name: 'sqlite',
    dialect: new SqliteDialect({
      // Taking the write lock up front lets a second process wait for it, where an upgrade would fail.
      database: {
        prepare: (text) => statements.memo(text === 'begin' ? 'begin immediate' : text),
        close: () => void database.close(),
      },
    }),
    keyText: sql`text`,
    serial: ['integer', (column) => column.primaryKey().autoIncrement()],
    clustered: sql`without rowid`,
    oneOf: (column, values) =>
      sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`,
    skipLocked: (query) => query,
    takeTurn: () => Promise.resolve(),
  };
}

const MESSAGE_LOCK = 511;

export function postgresEngine(connectionString: string, onError: (error: Error) => void): Engine {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  return {
    name: 'postgres',
    dialect: new PostgresDialect({ pool }),
    keyText: sql`text collate "C"`,
    serial: ['bigserial', (column) => column.primaryKey()],
    clustered: sql``,
    oneOf: (column, values) => sql`${sql.ref(column)} = any(${values})`,
    skipLocked: (query) => query.forUpdate().skipLocked(),
    takeTurn: async (transaction) =>
      void (await sql`select pg_advisory_xact_lock(${MESSAGE_LOCK})`.execute(transaction)),
  };
}
