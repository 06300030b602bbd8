import { regionOf } from '@roads/core';
import { backend } from '@/lib/api';
import { queryClient } from '@/lib/feeds/client';
import { heldFeed } from '@/lib/feeds/feed';
import { noteLatest, useTracking } from './tracking';

function reviewTracked(regionId: string): void {
  const rows = heldFeed(regionId, 'incidents')?.rows ?? [];
  noteLatest(rows);
  const listed = new Set(rows.map(({ id }) => id));
  for (const { incidentId, state, incident } of useTracking.getState().tracked) {
    const isAwaited = incident?.inEffect === false;
    if (state === 'ended' || isAwaited || regionOf(incidentId) !== regionId || listed.has(incidentId))
      continue;
    backend.incident(incidentId).then(
      ({ data }) => noteLatest([data]),
      () => undefined,
    );
  }
}

/** Keeps tracked copies current from the incident lists, since no message comes while notifications are off. */
export function followFeeds(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || event.action.manual) return;
    const [kind, regionId = '', name] = event.query.queryKey as string[];
    if (kind === 'feed' && name === 'incidents' && useTracking.getState().tracked.length > 0)
      reviewTracked(regionId);
  });
}
