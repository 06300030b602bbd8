import type { Notice } from '@roads/core';
import type { Store } from './store';
import type { Sql } from './tables';

const PAGE = 200;

export async function messagesAfter(
  db: Sql,
  install: number,
  afterId: number,
  since: number,
): Promise<{ id: number; notice: Notice; muted: boolean }[]> {
  const rows = await db
    .selectFrom('messages')
    .innerJoin('notices', 'notices.id', 'messages.notice')
    .select(['messages.id', 'muted', 'data'])
    .where('install', '=', install)
    .where('messages.id', '>', afterId)
    .where('created_at', '>=', since)
    .orderBy('messages.id')
    .limit(PAGE)
    .execute();
  return rows.map(({ id, muted, data }) => ({ id, muted: muted === 1, notice: JSON.parse(data) as Notice }));
}

/** Those of `keys` that the install already has a message for. */
export async function receivedKeys(
  { db, engine }: Store,
  install: number,
  keys: string[],
): Promise<Set<string>> {
  if (keys.length === 0) return new Set();
  const rows = await db
    .selectFrom('notices')
    .innerJoin('messages', 'messages.notice', 'notices.id')
    .select('key')
    .where(engine.oneOf('key', keys))
    .where('install', '=', install)
    .execute();
  return new Set(rows.map(({ key }) => key));
}

/** Those of `installs` that have a message after `afterId`. */
export async function installsWithMail(
  { db, engine }: Store,
  installs: number[],
  afterId: number,
): Promise<number[]> {
  const rows = await db
    .selectFrom('messages')
    .select('install')
    .distinct()
    .where('id', '>', afterId)
    .where(engine.oneOf('install', installs))
    .execute();
  return rows.map(({ install }) => install);
}
