import { type ColumnDefinitionBuilder, type Kysely, sql } from 'kysely';
import type { Engine } from '../engine';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const fromZero = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().defaultTo(0);
const primary = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().primaryKey();
const unique = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().unique();

export async function firstRelease(
  { schema }: Kysely<unknown>,
  { keyText, serial, clustered }: Engine,
): Promise<void> {
  const steps = [
    schema.createTable('meta').addColumn('key', keyText, primary).addColumn('value', 'text', required),

    schema
      .createTable('regions')
      .addColumn('id', keyText, primary)
      .addColumn('read_at', 'bigint', fromZero)
      .addColumn('wanted_at', 'bigint', fromZero)
      .addColumn('wanted_since', 'bigint', fromZero)
      .addColumn('holder', 'text')
      .addColumn('lease_until', 'bigint', fromZero),

    schema
      .createTable('feeds')
      .addColumn('region', keyText, required)
      .addColumn('feed', keyText, required)
      .addColumn('seq', 'bigint', required)
      .addColumn('pruned_seq', 'bigint', required)
      .addPrimaryKeyConstraint('feeds_key', ['region', 'feed']),

    schema
      .createTable('sources')
      .addColumn('id', keyText, primary)
      .addColumn('region', keyText, required)
      .addColumn('attempts', 'bigint', required)
      .addColumn('health', 'text', required)
      .addColumn('attempted_at', 'bigint', required)
      .addColumn('retry_at', 'bigint', required)
      .addColumn('state', 'text', required),

    schema
      .createTable('records')
      .addColumn('source', keyText, required)
      .addColumn('key', keyText, required)
      .addColumn('topic', keyText)
      .addColumn('ended_at', 'bigint')
      .addColumn('entry', 'text', required)
      .addPrimaryKeyConstraint('records_key', ['source', 'key']),
    schema.createIndex('records_by_key').on('records').column('key'),
    schema.createIndex('records_by_topic').on('records').column('topic'),

    schema
      .createTable('listings')
      .addColumn('region', keyText, required)
      .addColumn('feed', keyText, required)
      .addColumn('id', keyText, required)
      .addColumn('seq', 'bigint', required)
      .addColumn('json', 'text')
      .addColumn('changed_at', 'bigint', required)
      .addPrimaryKeyConstraint('listings_key', ['region', 'feed', 'id']),
    schema.createIndex('listings_by_seq').on('listings').columns(['region', 'feed', 'seq']),

    schema
      .createTable('history')
      .addColumn('event_id', keyText, required)
      .addColumn('at', keyText, required)
      .addColumn('entry', 'text', required)
      .addPrimaryKeyConstraint('history_key', ['event_id', 'at']),

    schema
      .createTable('announcements')
      .addColumn('id', ...serial)
      .addColumn('source', keyText, required)
      .addColumn('audience', keyText, required)
      .addColumn('data', 'text', required)
      .addColumn('found_at', 'bigint', required)
      .addColumn('progress', 'bigint', required),

    schema
      .createTable('installs')
      .addColumn('id', ...serial)
      .addColumn('uuid', keyText, unique)
      .addColumn('secret_hash', 'text', required)
      .addColumn('revision', 'bigint', required)
      .addColumn('state_hash', 'text', required)
      .addColumn('time_zone', 'text', required)
      .addColumn('address', keyText, (column) => column.unique())
      .addColumn('push', 'text')
      .addColumn('registered_at', 'bigint', required)
      .addColumn('rejected_at', 'bigint')
      .addColumn('seen_at', 'bigint', required),
    schema.createIndex('installs_by_seen').on('installs').column('seen_at'),

    schema
      .createTable('listeners')
      .addColumn('id', ...serial)
      .addColumn('hash', keyText, unique)
      .addColumn('used_at', 'bigint', required)
      .addColumn('data', 'text', required),

    schema
      .createTable('subscriptions')
      .addColumn('route_id', keyText, required)
      .addColumn('install', 'bigint', required)
      .addColumn('listener', 'bigint', required)
      .addColumn('channel', 'text')
      .addColumn('chosen_at', 'bigint', required)
      .addPrimaryKeyConstraint('subscriptions_key', ['route_id', 'install'])
      .modifyEnd(clustered),
    schema.createIndex('subscriptions_by_install').on('subscriptions').column('install'),

    schema
      .createTable('tracked')
      .addColumn('incident_id', keyText, required)
      .addColumn('install', 'bigint', required)
      .addColumn('listener', 'bigint', required)
      .addColumn('channel', 'text')
      .addColumn('seen_at', keyText, required)
      .addColumn('unknown_since', 'bigint')
      .addPrimaryKeyConstraint('tracked_key', ['incident_id', 'install'])
      .modifyEnd(clustered),
    schema.createIndex('tracked_by_install').on('tracked').column('install'),
    schema
      .createIndex('tracked_unknown')
      .on('tracked')
      .columns(['unknown_since', 'incident_id'])
      .where(sql.ref('unknown_since'), 'is not', null),

    schema
      .createTable('notices')
      .addColumn('id', ...serial)
      .addColumn('key', keyText, unique)
      .addColumn('topic', keyText, required)
      .addColumn('reason', 'text', required)
      .addColumn('created_at', 'bigint', required)
      .addColumn('data', 'text', required),
    schema.createIndex('notices_by_topic').on('notices').column('topic'),

    schema
      .createTable('messages')
      .addColumn('id', ...serial)
      .addColumn('install', 'bigint', required)
      .addColumn('notice', 'bigint', required)
      .addColumn('muted', 'integer', required)
      .addUniqueConstraint('messages_once', ['notice', 'install']),
    schema.createIndex('messages_by_install').on('messages').columns(['install', 'id']),

    schema
      .createTable('outbox')
      .addColumn('install', 'bigint', required)
      .addColumn('subject', keyText, required)
      .addColumn('notice', 'bigint', required)
      .addColumn('channel', 'text', required)
      .addColumn('priority', 'integer', required)
      .addColumn('due_at', 'bigint', required)
      .addColumn('attempts', 'integer', required)
      .addColumn('queue', keyText, (column) => column.notNull().defaultTo(''))
      .addColumn('holder', 'integer')
      .addPrimaryKeyConstraint('outbox_key', ['install', 'subject'])
      .modifyEnd(clustered),
    schema.createIndex('outbox_due').on('outbox').columns(['channel', 'queue', 'priority', 'due_at']),
  ];
  for (const step of steps) await step.execute();
}
