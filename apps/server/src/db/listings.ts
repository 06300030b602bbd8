import type { FeedName, Route } from '@roads/core';
import { sql } from 'kysely';
import { batches } from './batches';
import type { Store } from './store';
import type { Sql } from './tables';

/** A row of a feed as JSON, or null once it has left. */
export interface Listing {
  id: string;
  json: string | null;
}

/** The counter's row stays locked until commit, so a feed's versions follow commit order. */
export async function writeListings(
  tx: Sql,
  region: string,
  feed: FeedName,
  listings: Listing[],
): Promise<void> {
  if (listings.length === 0) return;
  const { seq } = await tx
    .insertInto('feeds')
    .values({ region, feed, seq: 1, pruned_seq: 0 })
    .onConflict((conflict) => conflict.columns(['region', 'feed']).doUpdateSet({ seq: sql`feeds.seq + 1` }))
    .returning('seq')
    .executeTakeFirstOrThrow();
  const changed_at = Date.now();
  for (const batch of batches(listings)) {
    await tx
      .insertInto('listings')
      .values(batch.map((listing) => ({ region, feed, seq, changed_at, ...listing })))
      .onConflict((conflict) =>
        conflict
          .columns(['region', 'feed', 'id'])
          .doUpdateSet((row) => ({ seq, changed_at, json: row.ref('excluded.json') })),
      )
      .execute();
  }
}

/** Adds those of `routes` that the region's list lacks. A route once seen stays, since installs may follow it. */
export async function listRoutes({ db, engine }: Store, region: string, routes: Route[]): Promise<void> {
  if (routes.length === 0) return;
  const held = await db
    .selectFrom('listings')
    .select('json')
    .where('region', '=', region)
    .where('feed', '=', 'routes')
    .where(
      engine.oneOf(
        'id',
        routes.map(({ id }) => id),
      ),
    )
    .execute();
  const known = new Set(held.map(({ json }) => json));
  const listings = routes.map((route) => ({ id: route.id, json: JSON.stringify(route) }));
  await writeListings(
    db,
    region,
    'routes',
    listings.filter(({ json }) => !known.has(json)),
  );
}

export async function feedCounters(
  db: Sql,
  region: string,
  feed: FeedName,
): Promise<{ seq: number; prunedSeq: number }> {
  const row = await db
    .selectFrom('feeds')
    .select(['seq', 'pruned_seq as prunedSeq'])
    .where('region', '=', region)
    .where('feed', '=', feed)
    .executeTakeFirst();
  return row ?? { seq: 0, prunedSeq: 0 };
}

export function listingsAfter(
  db: Sql,
  region: string,
  feed: FeedName,
  seq: number,
): Promise<(Listing & { seq: number })[]> {
  return db
    .selectFrom('listings')
    .select(['id', 'json', 'seq'])
    .where('region', '=', region)
    .where('feed', '=', feed)
    .where('seq', '>', seq)
    .execute();
}
