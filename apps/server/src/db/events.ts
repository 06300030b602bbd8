import { entryKey, type EventEntry, type HistoryEntry, type RoadEvent } from '@roads/core';
import type { Store } from './store';
import type { Sql } from './tables';

export interface StoredEvent {
  source: string;
  event: RoadEvent;
  endedAt: number | null;
}

/** By id. Where two sources hold an id, an active record wins. */
export async function findEvents({ db, engine }: Store, ids: string[]): Promise<Map<string, StoredEvent>> {
  const found = new Map<string, StoredEvent>();
  if (ids.length === 0) return found;
  const keys = ids.map((id) => entryKey('event', id));
  for (const row of await db
    .selectFrom('records')
    .select(['source', 'entry'])
    .where(engine.oneOf('key', keys))
    .execute()) {
    const { record, endedAt } = JSON.parse(row.entry) as EventEntry;
    if (endedAt === null || !found.has(record.id))
      found.set(record.id, { source: row.source, event: record, endedAt });
  }
  return found;
}

const LONGEST_TIMELINE = 200;

/** Oldest first. */
export async function eventHistory(db: Sql, id: string): Promise<HistoryEntry[]> {
  const rows = await db
    .selectFrom('history')
    .select('entry')
    .where('event_id', '=', id)
    .orderBy('at', 'desc')
    .limit(LONGEST_TIMELINE)
    .execute();
  return rows.reverse().map(({ entry }) => JSON.parse(entry) as HistoryEntry);
}
