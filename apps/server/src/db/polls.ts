import { setImmediate as yieldToLoop } from 'node:timers/promises';
import {
  type Announcement,
  type FeedName,
  feedsOf,
  type GoodPoll,
  grouped,
  type Route,
  topicOf,
  type Write,
} from '@roads/core';
import { batches } from './batches';
import { type Listing, listRoutes, writeListings } from './listings';
import { saveStatus, type SourceStatus } from './sources';
import { inTransaction, type Store } from './store';
import type { Sql } from './tables';

async function writeRecords({ db, engine }: Store, source: string, writes: Write[]): Promise<void> {
  for (const batch of batches(writes)) {
    const kept = batch.flatMap(({ key, after }) => {
      if (!after) return [];
      const topic = after.kind === 'event' ? topicOf(after.record) : null;
      return [{ source, key, topic, ended_at: after.endedAt, entry: JSON.stringify(after) }];
    });
    await db
      .deleteFrom('records')
      .where('source', '=', source)
      .where(
        engine.oneOf(
          'key',
          batch.map(({ key }) => key),
        ),
      )
      .execute();
    if (kept.length > 0) await db.insertInto('records').values(kept).execute();
    const forgotten = batch.flatMap(({ before, after }) =>
      !after && before?.kind === 'event' ? [before.record.id] : [],
    );
    if (forgotten.length > 0)
      await db.deleteFrom('history').where(engine.oneOf('event_id', forgotten)).execute();
    await yieldToLoop();
  }
}

/** Sorted by feed, so that two polls lock the feeds' counters in the same order. */
function listingChanges(writes: Write[]): [FeedName, Listing[]][] {
  const changes = writes.flatMap(({ before, after }) => {
    const [was, is] = [feedsOf(before), feedsOf(after)];
    const json = JSON.stringify(after?.record);
    const changed = json !== JSON.stringify(before?.record);
    const id = (after ?? before)?.record.id ?? '';
    return [
      ...is.filter((feed) => changed || !was.includes(feed)).map((feed) => ({ feed, id, json })),
      ...was.filter((feed) => !is.includes(feed)).map((feed) => ({ feed, id, json: null })),
    ];
  });
  return [...grouped(changes, ({ feed }) => feed)].sort(([a], [b]) => a.localeCompare(b));
}

export async function addAnnouncements(
  db: Sql,
  source: string,
  announcements: Announcement[],
  now: number,
): Promise<void> {
  for (const batch of batches(announcements)) {
    const rows = batch.map((announcement) => ({
      source,
      audience: announcement.to === 'trackers' ? announcement.event.id : announcement.routeId,
      data: JSON.stringify(announcement),
      found_at: now,
      progress: 0,
    }));
    await db.insertInto('announcements').values(rows).execute();
  }
}

export interface PollResult {
  region: string;
  source: string;
  status: SourceStatus;
  poll: GoodPoll;
  /** Those that the changed records lie on. */
  routes: Route[];
  now: number;
}

/** A poll's state and the news it found commit together, so a crash neither loses nor repeats a message. */
export function commitPoll(
  store: Store,
  { region, source, status, poll, routes, now }: PollResult,
): Promise<void> {
  return inTransaction(store, async (tx) => {
    await saveStatus(tx.db, region, source, status);
    await writeRecords(tx, source, poll.writes);
    for (const [feed, listings] of listingChanges(poll.writes))
      await writeListings(tx.db, region, feed, listings);
    await listRoutes(tx, region, routes);
    for (const batch of batches(poll.history)) {
      const rows = batch.map(({ eventId, entry }) => ({
        event_id: eventId,
        at: entry.at,
        entry: JSON.stringify(entry),
      }));
      await tx.db
        .insertInto('history')
        .values(rows)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    await addAnnouncements(tx.db, source, poll.announcements, now);
  });
}
