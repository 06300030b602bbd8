import { setImmediate as yieldToLoop } from 'node:timers/promises';
import type { Announcement } from '@roads/core';
import { advanceAnnouncement, dropUnheard, nextAnnouncement } from '../db/announcements';
import { type Audience, nthInstall } from '../db/queue';
import { inTransaction, type Store } from '../db/store';
import { deliver, Verdicts } from './deliver';

/** The embedded engine holds the event loop while it works, so a crowd is queued a part at a time. */
const INSTALLS_AT_ONCE = 3000;
const TRANSACTION_MS = 15;

function audienceOf(announcement: Announcement, after: number): Audience {
  const range = { after, upTo: null };
  if (announcement.to !== 'trackers') {
    return { table: 'subscriptions', key: announcement.routeId, chosenBy: announcement.chosenBy, ...range };
  }
  const { event, notice } = announcement;
  const seenBefore = notice.message.reason === 'starting' ? undefined : event.updatedAt;
  return { table: 'tracked', key: event.id, seenBefore, ...range };
}

/**
 * Turns a source's stored announcements into messages, in order. Progress commits with each part, so after a
 * crash it carries on where it stopped. `onQueued` is called after each commit that made messages.
 */
export async function fanOut(store: Store, source: string, onQueued: (count: number) => void): Promise<void> {
  await dropUnheard(store.db, source);
  let current: { id: number; verdicts: Verdicts } | undefined;
  let more = (await nextAnnouncement(store.db, source)) !== undefined;

  async function queuePart(tx: Store): Promise<number> {
    const pending = await nextAnnouncement(tx.db, source);
    more = pending !== undefined;
    if (!pending) return 0;
    const { id, announcement, foundAt, progress } = pending;
    if (current?.id !== id) current = { id, verdicts: Verdicts.on(announcement, foundAt) };
    const rest = audienceOf(announcement, progress);
    const upTo = await nthInstall(tx.db, rest, INSTALLS_AT_ONCE);
    await advanceAnnouncement(tx.db, id, upTo);
    return deliver(tx, { ...rest, upTo }, current.verdicts, true);
  }

  while (more) {
    const queued = await inTransaction(store, async (tx) => {
      await tx.engine.takeTurn(tx.db);
      const deadline = performance.now() + TRANSACTION_MS;
      let count = 0;
      do count += await queuePart(tx);
      while (more && performance.now() < deadline);
      return count;
    });
    if (queued > 0) onQueued(queued);
    await yieldToLoop();
  }
}
