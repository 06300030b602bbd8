import { setImmediate as yieldToLoop } from 'node:timers/promises';
import { DAY, entryKey, KEEP_FOR, RESUME_WINDOW } from '@roads/core';
import { deleteInstalls } from './installs';
import { inTransaction, type Store } from './store';

const INSTALL_LIFE = 365 * DAY;
/** A phone that has been away longer gets whole feeds instead of changes. */
const REMOVAL_MEMORY = 2 * DAY;
const ROWS_AT_ONCE = 2000;

/** Deletes a little at a time, so that requests are served in between. */
async function inSteps(
  find: () => Promise<{ id: number }[]>,
  remove: (ids: number[]) => Promise<unknown>,
): Promise<void> {
  for (let rows = await find(); rows.length > 0; rows = await find()) {
    await remove(rows.map(({ id }) => id));
    await yieldToLoop();
  }
}

/** A notice outlives its week while its incident does, hidden: it is how we know who was already told. */
async function pruneNotices({ db, engine }: Store, now: number): Promise<void> {
  const spent = db
    .selectFrom('notices')
    .select('id')
    .where('created_at', '<', now - KEEP_FOR)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('records').select('key').whereRef('records.topic', '=', 'notices.topic'))),
    )
    .limit(ROWS_AT_ONCE);
  await inSteps(
    () => spent.execute(),
    async (notices) => {
      await inSteps(
        () =>
          db
            .selectFrom('messages')
            .select('id')
            .where(engine.oneOf('notice', notices))
            .limit(ROWS_AT_ONCE)
            .execute(),
        (ids) => db.deleteFrom('messages').where(engine.oneOf('id', ids)).execute(),
      );
      await db.deleteFrom('outbox').where(engine.oneOf('notice', notices)).execute();
      await db.deleteFrom('notices').where(engine.oneOf('id', notices)).execute();
    },
  );
}

async function pruneTracking({ db }: Store, now: number): Promise<void> {
  const idStart = entryKey('event', '').length;
  const over = await db
    .selectFrom('records')
    .select('key')
    .where('topic', 'is not', null)
    .where('ended_at', '<', now - RESUME_WINDOW)
    .execute();
  for (const { key } of over) {
    await db.deleteFrom('tracked').where('incident_id', '=', key.slice(idStart)).execute();
    await yieldToLoop();
  }
  await db
    .deleteFrom('tracked')
    .where('unknown_since', '<', now - RESUME_WINDOW)
    .where('seen_at', '=', '')
    .execute();
}

async function pruneRemovals(store: Store, realNow: number): Promise<void> {
  const horizons = await store.db
    .selectFrom('listings')
    .select(({ fn }) => ['region', 'feed', fn.max('seq').as('seq')])
    .where('json', 'is', null)
    .where('changed_at', '<', realNow - REMOVAL_MEMORY)
    .groupBy(['region', 'feed'])
    .execute();
  for (const { region, feed, seq } of horizons) {
    await inTransaction(store, async ({ db }) => {
      await db
        .updateTable('feeds')
        .set({ pruned_seq: seq })
        .where('region', '=', region)
        .where('feed', '=', feed)
        .execute();
      await db
        .deleteFrom('listings')
        .where('region', '=', region)
        .where('feed', '=', feed)
        .where('json', 'is', null)
        .where('seq', '<=', seq)
        .execute();
    });
  }
}

/** Forgets what is past its time. `now` is on the product's clock. */
export async function prune(store: Store, now: number, realNow: number): Promise<void> {
  const { db } = store;
  await pruneNotices(store, now);
  await pruneTracking(store, now);
  await pruneRemovals(store, realNow);
  await inSteps(
    () =>
      db
        .selectFrom('installs')
        .select('id')
        .where('seen_at', '<', realNow - INSTALL_LIFE)
        .limit(200)
        .execute(),
    (ids) => inTransaction(store, (tx) => deleteInstalls(tx, ids)),
  );
  // An install renews its listeners whenever it is seen, to within a day, so these belong to none.
  await db
    .deleteFrom('listeners')
    .where('used_at', '<', realNow - INSTALL_LIFE - 2 * DAY)
    .execute();
}
