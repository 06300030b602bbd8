import { type EventDetail, freshnessOf, KEEP_FOR } from '@roads/core';
import { eventHistory, findEvents } from '../db/events';
import { sourceStatuses } from '../db/sources';
import type { Store } from '../db/store';
import type { OfferedRegion } from '../regions/catalog';

/** An incident or planned event with its timeline; null when it is unknown or ended over a week ago. */
export async function eventDetail(
  store: Store,
  region: OfferedRegion,
  id: string,
  now: number,
): Promise<EventDetail | null> {
  const statuses = await sourceStatuses(store.db, region.info.id);
  const found = (await findEvents(store, [id])).get(id);
  const source = region.sources.find(({ key }) => key === found?.source);
  const health = source && statuses.get(source.key)?.health;
  const freshness = source && health && freshnessOf([{ ...source, health, failing: false }]);
  if (!found || !freshness || now - (found.endedAt ?? now) > KEEP_FOR) return null;
  const { asOf, staleAfter } = freshness;
  return { data: found.event, history: await eventHistory(store.db, id), asOf, staleAfter };
}
