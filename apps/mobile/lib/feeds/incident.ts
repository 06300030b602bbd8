import { type HistoryEntry, regionOf, type RoadEvent } from '@roads/core';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { backend, statusOf } from '@/lib/api';
import { useInbox } from '@/lib/push/inbox';
import { noteLatest, useTrackedIncident } from '@/lib/push/tracking';
import { queryClient } from './client';
import { type FeedView, heldFeed, useFeed } from './feed';
import { intervalOf, refreshingEvery } from './intervals';
import { useRegion } from './regions';
import { type Standing, useStanding } from './standing';

export interface IncidentView {
  /** The latest that is known of it, from the server, a cached list, a message or the tracked copy. */
  incident: RoadEvent | undefined;
  /** Oldest first. Undefined until the server has answered. */
  history: HistoryEntry[] | undefined;
  /** `offline`: nothing is held and the server didn't answer. `unknown`: nobody has heard of this id. */
  status: 'loading' | 'ready' | 'offline' | 'unknown';
  standing: Standing;
  /** When what is shown was last known to be current. */
  asOf: string | undefined;
  refreshing: boolean;
  refresh: () => Promise<void>;
}

interface Sighting {
  event: RoadEvent;
  asOf: string;
}

const sighting = (event: RoadEvent | null | undefined, asOf = event?.updatedAt): Sighting[] =>
  event && asOf ? [{ event, asOf }] : [];

/** Whether a whole, current list, made since the event was last seen, should have it and doesn't. */
function hasLeft({ event, asOf }: Sighting, list: FeedView<'incidents'>): boolean {
  const isExpected = event.status === 'active' && event.inEffect && !event.schedule;
  const isTelling = list.complete && list.standing === 'live' && (list.asOf ?? '') > asOf;
  return isExpected && isTelling && !list.rows?.some(({ id }) => id === event.id);
}

export const incidentKey = (id: string): string[] => ['incident', id];

export function useIncident(id: string): IncidentView {
  const regionId = regionOf(id);
  const region = useRegion(regionId);
  const interval = intervalOf('incidents', region);
  const detail = useQuery(
    {
      queryKey: incidentKey(id),
      queryFn: () => backend.incident(id),
      ...refreshingEvery(interval),
      staleTime: 0,
    },
    queryClient,
  );
  const { data, error, refetch } = detail;
  const incidents = useFeed('incidents', regionId);
  const planned = heldFeed(regionId, 'planned-events');
  const tracked = useTrackedIncident(id);
  const told = useInbox(
    ({ updates }) =>
      updates.find(({ message }) => message.kind === 'incident' && message.incidentId === id)?.message,
  );

  const latest = useMemo(() => {
    // Of equal revisions the first wins, and a message's copy is clipped, so it comes last.
    const sightings = [
      ...sighting(data?.data, data?.asOf),
      ...[incidents, planned].flatMap((feed) =>
        sighting(
          feed?.rows?.find((row) => row.id === id),
          feed?.asOf,
        ),
      ),
      ...sighting(tracked?.incident),
      ...(told?.kind === 'incident' ? sighting(told.incident, told.createdAt) : []),
    ];
    return sightings.reduce<Sighting | undefined>(
      (best, next) => (!best || next.event.updatedAt > best.event.updatedAt ? next : best),
      undefined,
    );
  }, [id, data, incidents, planned, tracked, told]);

  const isForgotten = statusOf(error) === 404;
  // A 404 also comes from a server that lost its data or dropped the region, so it ends nothing by itself.
  const isUnlisted =
    isForgotten && region !== undefined && latest !== undefined && hasLeft(latest, incidents);
  const standing = useStanding(
    data,
    isForgotten && (isUnlisted || latest?.event.status === 'ended') ? null : error,
    interval,
  );
  const incident = useMemo((): RoadEvent | undefined => {
    const event = latest?.event;
    return event && isUnlisted ? { ...event, status: 'ended', endReason: 'unlisted' } : event;
  }, [isUnlisted, latest]);

  useEffect(() => {
    if (data) noteLatest([data.data]);
  }, [data]);
  const isBehind = data !== undefined && latest !== undefined && latest.event.updatedAt > data.data.updatedAt;
  const refresh = useCallback(async () => void (await refetch()), [refetch]);
  useEffect(() => {
    if (isBehind) void refresh();
  }, [isBehind, refresh]);

  return {
    incident,
    history: data?.history,
    status: incident ? 'ready' : isForgotten ? 'unknown' : error ? 'offline' : 'loading',
    standing: data || standing !== 'live' ? standing : incidents.standing,
    asOf: latest?.asOf,
    refreshing: detail.isFetching,
    refresh,
  };
}
