import { useEffect, useSyncExternalStore } from 'react';
import { now } from '@/lib/clock';
import { useFeed } from '@/lib/feeds';
import { queryClient } from '@/lib/feeds/client';
import { heldFeed } from '@/lib/feeds/feed';
import type { HeldFeed } from '@/lib/feeds/held';
import { showToast } from '@/lib/toast';
import { cameraCount, camerasById, onAnyFeed } from './catalog';
import { renewFavorites } from './favorites';
import { unlisted, withoutCameras } from './group-rules';
import { changeGroups, useGroups } from './groups';

/** The region's cameras, if they were just fetched in full: only then does a missing one mean anything. */
function vouchedFor(regionId: string): HeldFeed<'cameras'> | undefined {
  const feed = heldFeed(regionId, 'cameras');
  if (!feed?.complete || feed.version === null || feed.rows.length === 0) return undefined;
  const [query] = queryClient.getQueryCache().findAll({ predicate: ({ state }) => state.data === feed });
  // A feed restored from the cache has no time of arrival.
  const isFetched = query?.state.status === 'success' && query.state.dataUpdatedAt > 0;
  return isFetched && Date.parse(feed.staleAfter) > now() ? feed : undefined;
}

/** Follows a region's camera feed, and brings groups and favorites into line with it. */
export function useCameraSync(regionId: string): void {
  useFeed('cameras', regionId);
  const rows = useSyncExternalStore(onAnyFeed, () => vouchedFor(regionId)?.rows);
  useEffect(() => {
    if (!rows) return;
    const listed = camerasById(rows);
    renewFavorites(listed);
    const gone = unlisted(useGroups.getState().groups, regionId, listed);
    if (gone.length === 0) return;
    changeGroups(withoutCameras, gone);
    showToast(`Removed ${cameraCount(gone.length)} from your groups: no longer listed by the agency.`);
  }, [regionId, rows]);
}
