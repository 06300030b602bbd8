import type { FeedName, FeedRow } from '@roads/core';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { backend } from '@/lib/api';
import { useSettings } from '@/lib/stores/settings';
import { eraseFeeds, loadFeed, saveFeed } from './cache';
import { queryClient } from './client';
import { applyReply, type HeldFeed } from './held';
import { intervalOf, refreshingEvery } from './intervals';
import { useRegion } from './regions';
import { type Standing, useStanding } from './standing';

export type FeedStatus = 'loading' | 'ready' | 'unavailable' | 'unpublished';

export interface FeedView<F extends FeedName = FeedName> {
  /** Undefined until known: a failure is never an empty list. */
  rows: FeedRow<F>[] | undefined;
  /** `unavailable`: it failed and nothing is cached. `unpublished`: the agency has no such feed. */
  status: FeedStatus;
  standing: Standing;
  asOf: string | undefined;
  /** Every source answered in full and every row is here. Only then does an absence mean anything. */
  complete: boolean;
  /** This phone holds only some of the rows: the start of a long cached list, or as many as fitted. */
  partial: boolean;
  /** The names of the sources that are failing. */
  missing: string[];
  /** A refresh that the user asked for is under way. */
  refreshing: boolean;
  /** Settles when the refresh has ended, however it went. */
  refresh: () => Promise<void>;
}

const NONE: string[] = [];
/** A list measures itself over its first frames. Counting them, not time, holds on a slow phone too. */
const FIRST_DRAW_FRAMES = 5;

const nextFrame = (): Promise<void> =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

const feedKey = (regionId: string, name: FeedName): string[] => ['feed', regionId, name];

export function heldFeed<F extends FeedName>(regionId: string, name: F): HeldFeed<F> | undefined {
  return queryClient.getQueryData<HeldFeed<F>>(feedKey(regionId, name));
}

async function restore<F extends FeedName>(regionId: string, name: F): Promise<void> {
  let shown: HeldFeed<F> | undefined;
  const show = (cached: HeldFeed<F> | undefined): void => {
    if (heldFeed(regionId, name) !== shown) return;
    shown = queryClient.setQueryData<HeldFeed<F>>(feedKey(regionId, name), cached, { updatedAt: 0 });
  };
  const showEarly = async (first: HeldFeed<F>): Promise<void> => {
    show(first);
    for (let frame = 0; frame < FIRST_DRAW_FRAMES; frame += 1) await nextFrame();
  };
  show(await loadFeed(regionId, name, name === 'incidents' ? showEarly : undefined));
}

async function fetchFeed<F extends FeedName>(regionId: string, name: F): Promise<HeldFeed<F>> {
  if (!heldFeed(regionId, name)) await restore(regionId, name);
  const before = heldFeed(regionId, name);
  const after = applyReply(before, await backend.feed(regionId, name, before?.version ?? null));
  void saveFeed(regionId, name, after);
  return after;
}

/** A feed of the given region, or of the one on show: drawn from the cache, then kept fresh. */
export function useFeed<F extends FeedName>(name: F, regionId?: string | null): FeedView<F> {
  const id = useSettings((settings) => regionId ?? settings.regionId ?? '');
  const region = useRegion(id);
  const isPublished = region?.feeds.includes(name) ?? true;
  const interval = intervalOf(name, region);
  const { data, error } = useQuery(
    {
      queryKey: feedKey(id, name),
      queryFn: () => fetchFeed(id, name),
      enabled: id !== '' && isPublished,
      // `applyReply` shares rows by id, where the default would compare them by position.
      structuralSharing: false,
      ...refreshingEvery(interval),
    },
    queryClient,
  );
  const held = isPublished ? data : undefined;
  const standing = useStanding(held, error, interval);
  const [refreshing, setRefreshing] = useState(false);
  const refresh = useCallback(() => {
    setRefreshing(true);
    return queryClient
      .refetchQueries({ queryKey: feedKey(id, name) }, { cancelRefetch: false })
      .finally(() => setRefreshing(false));
  }, [id, name]);
  const status = !isPublished ? 'unpublished' : held ? 'ready' : error ? 'unavailable' : 'loading';

  return useMemo(() => {
    const partial = held?.version === null;
    const complete = held?.complete === true && !partial;
    const missing = held?.missing ?? NONE;
    return {
      rows: held?.rows,
      status,
      standing,
      asOf: held?.asOf,
      complete,
      partial,
      missing,
      refreshing,
      refresh,
    };
  }, [held, status, standing, refreshing, refresh]);
}

/** Forgets every cached feed and fetches what is on screen again. The user's own data is never touched. */
export async function clearCache(): Promise<void> {
  await eraseFeeds();
  void queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'regions' });
  void queryClient.refetchQueries({ queryKey: ['regions'] });
}
