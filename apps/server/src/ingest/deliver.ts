import {
  type Announcement,
  type Delivery,
  deliveryFor,
  grouped,
  iso,
  type Listener,
  repeatFor,
} from '@roads/core';
import { readListeners } from '../db/listeners';
import { type Audience, type Batch, listenerIdsIn, noticesOn, queueMessages, saveNotice } from '../db/queue';
import type { Store } from '../db/store';

/** Core's verdict for each listener, reached once however many installs share it. */
export class Verdicts {
  private readonly byListener = new Map<number, Delivery | null>();
  private readonly distinct = new Map<string, Delivery>();

  constructor(private readonly decide: (listener: Listener) => Delivery | null) {}

  static on(announcement: Announcement, now: number): Verdicts {
    return new Verdicts((listener) => deliveryFor(announcement, listener, now));
  }

  /** The listeners among `ids` that get each delivery, and under null those that get none. */
  async sort(store: Store, ids: number[]): Promise<Map<Delivery | null, number[]>> {
    for (const [id, listener] of await readListeners(
      store,
      ids.filter((id) => !this.byListener.has(id)),
    )) {
      const delivery = this.decide(listener);
      const key = `${delivery?.muted} ${delivery?.notice.message.id}`;
      if (delivery && !this.distinct.has(key)) this.distinct.set(key, delivery);
      this.byListener.set(id, this.distinct.get(key) ?? null);
    }
    return grouped(ids, (id) => this.byListener.get(id) ?? null);
  }
}

/**
 * Queues for an audience what each of its listeners is owed, and answers how many messages that made.
 * `reword` is for a poll's own wording, which says what changed where a late catch-up can't.
 */
export async function deliver(
  tx: Store,
  audience: Audience,
  verdicts: Verdicts,
  reword: boolean,
): Promise<number> {
  const ids = await listenerIdsIn(tx.db, audience);
  let queued = 0;
  for (const [delivery, listeners] of await verdicts.sort(tx, ids)) {
    if (!delivery) continue;
    const noticeId = await saveNotice(tx.db, delivery.notice, reword);
    const unless: Batch['unless'] = { pushed: [], received: [] };
    for (const { id, reason, createdAt } of await noticesOn(tx.db, delivery.notice.topic)) {
      const repeat = id === noticeId ? null : repeatFor(delivery, { reason, createdAt: iso(createdAt) });
      if (repeat) unless[repeat].push(id);
    }
    const listenerIds = listeners.length === ids.length ? null : listeners;
    queued += await queueMessages(tx, audience, { delivery, noticeId, listenerIds, unless });
  }
  return queued;
}
