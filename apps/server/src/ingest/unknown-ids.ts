import { catchUp, isMuted, type PollContext, unknownIdNotice, unknownIdsEndedBy } from '@roads/core';
import { findEvents } from '../db/events';
import { addAnnouncements } from '../db/polls';
import { NEVER_TRIED, sourceStatuses } from '../db/sources';
import { inTransaction, type Store } from '../db/store';
import { markKnown, markToldEnded, unknownIds } from '../db/unknown-ids';
import type { OfferedRegion } from '../regions/catalog';
import { deliver, Verdicts } from './deliver';

/** Before any revision, so that the trackers' own `seen_at` decides who is owed it. */
const UNSEEN = '';

/**
 * Settles tracked ids that no source knew: one that has turned up is announced through `source`'s queue, and
 * one that two complete polls lacked has ended. Answers how many messages it queued itself.
 */
export async function settleUnknownIds(
  store: Store,
  region: OfferedRegion,
  source: string,
  context: PollContext,
): Promise<number> {
  const unknown = await unknownIds(store.db, region.info.id);
  if (unknown.length === 0) return 0;
  const statuses = await sourceStatuses(store.db, region.info.id);
  const events = await findEvents(
    store,
    unknown.map(({ incidentId }) => incidentId),
  );
  const endedBy = unknownIdsEndedBy(
    region.sources
      .filter(({ feeds }) => feeds.includes('incidents'))
      .map(({ key }) => statuses.get(key) ?? NEVER_TRIED)
      .filter(({ state }) => state !== 'unserved')
      .map(({ health }) => health),
  );

  let queued = 0;
  for (const { incidentId, untoldSince } of unknown) {
    const event = events.get(incidentId)?.event;
    if (event) {
      await inTransaction(store, async ({ db }) => {
        const owed = catchUp(event, { seenAt: UNSEEN, toldEnded: untoldSince === null }, context);
        await addAnnouncements(db, source, owed, context.now);
        await markKnown(db, incidentId, event.updatedAt);
      });
    } else if (untoldSince !== null && endedBy !== null && untoldSince <= endedBy) {
      const notice = unknownIdNotice(incidentId, context);
      const verdicts = new Verdicts((listener) => ({
        notice,
        muted: isMuted(notice, listener, context.now),
      }));
      queued += await inTransaction(store, async (tx) => {
        await tx.engine.takeTurn(tx.db);
        const count = await deliver(
          tx,
          { table: 'tracked', key: incidentId, after: 0, upTo: null, unknownBy: endedBy },
          verdicts,
          false,
        );
        await markToldEnded(tx.db, incidentId, endedBy);
        return count;
      });
    }
  }
  return queued;
}
