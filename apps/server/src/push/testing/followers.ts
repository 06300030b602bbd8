import { randomUUID } from 'node:crypto';
import {
  addressOf,
  eventReport,
  incidentNotice,
  iso,
  listenerOf,
  type Notice,
  type NotificationPrefs,
  prefsSchema,
  type PushRegistration,
  type RoadEvent,
  roadEventSchema,
} from '@roads/core';
import { batches } from '../../db/batches';
import { listenerId } from '../../db/listeners';
import { queueMessages, saveNotice } from '../../db/queue';
import { inTransaction, type Store } from '../../db/store';

const ZONE = 'America/Denver';
const ROUTE = 'co:I-70';

/** News of an incident on I-70, for its trackers or, when `new`, for those who follow the route. */
export function news(
  id: string,
  changes: Partial<RoadEvent> = {},
  reason: 'updated' | 'new' = 'updated',
  now = Date.now(),
): Notice {
  const report = eventReport({
    id: `co:${id}`,
    type: 'collision',
    roadway: 'I-70',
    routeId: ROUTE,
    direction: 'WB',
    location: 'Vail Pass',
    description: 'Two cars spun out between Copper Mountain and the summit. Expect long delays.',
    lat: 39.53,
    lon: -106.22,
    startAt: iso(now),
  });
  const standing = {
    status: 'active',
    updatedAt: iso(now),
    confirmedAt: iso(now),
    unconfirmed: false,
    endAt: null,
    inEffect: true,
  };
  const event = roadEventSchema.parse({ ...report.value, ...standing, ...changes });
  const words = ({ zone, readerZone }: { zone: string; readerZone: string }) =>
    `${event.description} Expected to end 8:00 AM${zone === readerZone ? '' : ' MST'}.`;
  return incidentNotice(event, { reason, occasion: randomUUID(), words }, { now, zone: ZONE });
}

export interface Following {
  /** The ids given to `news`. */
  tracks?: string[];
  timeZone?: string;
  prefs?: Partial<NotificationPrefs>;
}

/** Adds an install for each registration, following I-70 and tracking `tracks`. */
export async function addFollowers(
  { db }: Store,
  registrations: PushRegistration[],
  { tracks = ['a'], timeZone = ZONE, prefs }: Following = {},
): Promise<void> {
  const state = { timeZone, prefs: prefsSchema.parse({ enabled: true, routes: [ROUTE], ...prefs }) };
  const tracker = await listenerId(db, listenerOf(state, null), 0);
  const follower = await listenerId(db, listenerOf(state, ROUTE), 0);
  const blank = { secret_hash: '', revision: 1, state_hash: '', time_zone: timeZone, seen_at: 0 };
  for (const batch of batches(registrations)) {
    const rows = batch.map((push) => ({
      ...blank,
      uuid: randomUUID(),
      address: addressOf(push),
      push: JSON.stringify(push),
      registered_at: Date.now() - 1000,
    }));
    const added = await db.insertInto('installs').values(rows).returning('id').execute();
    const installs = added.map(({ id }, index) => ({ install: id, channel: batch[index]?.channel ?? null }));
    await db
      .insertInto('subscriptions')
      .values(installs.map((install) => ({ ...install, route_id: ROUTE, listener: follower, chosen_at: 0 })))
      .execute();
    for (const id of tracks) {
      await db
        .insertInto('tracked')
        .values(
          installs.map((install) => ({
            ...install,
            incident_id: `co:${id}`,
            listener: tracker,
            seen_at: '',
          })),
        )
        .execute();
    }
  }
}

/** Queues a notice for all who follow it, as a poll would. */
export function queueNews(store: Store, notice: Notice): Promise<number> {
  const audience =
    notice.routeId === null
      ? ({ table: 'tracked', key: notice.topic } as const)
      : ({ table: 'subscriptions', key: notice.routeId } as const);
  return inTransaction(store, async (transaction) => {
    await store.engine.takeTurn(transaction.db);
    return queueMessages(
      transaction,
      { ...audience, after: 0, upTo: null },
      {
        delivery: { notice, muted: false },
        noticeId: await saveNotice(transaction.db, notice, false),
        listenerIds: null,
        unless: { pushed: [], received: [] },
      },
    );
  });
}
