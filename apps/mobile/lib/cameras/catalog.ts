import { type Camera, compareRouteIds, regionOf, roadSearch } from '@roads/core';
import { useMemo, useSyncExternalStore } from 'react';
import { type FeedView, useFeed } from '@/lib/feeds';
import { queryClient } from '@/lib/feeds/client';
import { heldFeed } from '@/lib/feeds/feed';

const NONE: Camera[] = [];
const indexes = new WeakMap<Camera[], Map<string, Camera>>();

export function camerasById(rows = NONE): ReadonlyMap<string, Camera> {
  const index = indexes.get(rows) ?? new Map(rows.map((camera) => [camera.id, camera]));
  indexes.set(rows, index);
  return index;
}

export const regionsOf = (ids: readonly string[]): string[] => [...new Set(ids.map(regionOf))];

export const cameraCount = (count: number): string =>
  `${count.toLocaleString('en-US')} ${count === 1 ? 'camera' : 'cameras'}`;

const alphabet = new Intl.Collator('en', { numeric: true });

/** Route by route and along each, then the local roads. */
function inListOrder(cameras: readonly Camera[]): Camera[] {
  const routeIds = [...new Set(cameras.flatMap(({ routeId }) => routeId ?? []))].sort(compareRouteIds);
  const ranks = new Map<string | null, number>(routeIds.map((id, rank) => [id, rank]));
  const rankOf = ({ routeId }: Camera): number => ranks.get(routeId) ?? ranks.size;
  const mileOf = ({ routeId, mile }: Camera): number => (routeId === null ? null : mile) ?? Number.MAX_VALUE;
  return [...cameras].sort(
    (a, b) => rankOf(a) - rankOf(b) || mileOf(a) - mileOf(b) || alphabet.compare(a.name, b.name),
  );
}

/** A camera, or only the id of a saved one that no feed at hand lists. */
export type Slot = Camera | string;

export const idOf = (slot: Slot): string => (typeof slot === 'string' ? slot : slot.id);

export function matching<T extends Slot>(slots: T[], query: string): T[] {
  if (query === '') return slots;
  const matches = roadSearch(query);
  return slots.filter(
    (slot) => typeof slot !== 'string' && matches(slot.routeId, () => `${slot.name} ${slot.roadway}`),
  );
}

/** The cameras of the region on show that match a search. */
export function useCameraSearch(query: string): { feed: FeedView<'cameras'>; cameras: Camera[] } {
  const feed = useFeed('cameras');
  const ordered = useMemo(() => inListOrder(feed.rows ?? NONE), [feed.rows]);
  return { feed, cameras: useMemo(() => matching(ordered, query), [ordered, query]) };
}

export const onAnyFeed = (listener: () => void): (() => void) =>
  queryClient.getQueryCache().subscribe(listener);

function slotReader(ids: readonly string[]): () => Slot[] {
  let last: Slot[] | undefined;
  return () => {
    const slots = ids.map((id) => camerasById(heldFeed(regionOf(id), 'cameras')?.rows).get(id) ?? id);
    if (!last?.every((slot, index) => slot === slots[index])) last = slots;
    return last;
  };
}

/** Saved cameras of any number of regions. It only reads: `CameraSync` keeps their feeds coming. */
export function useSlots(ids: readonly string[]): Slot[] {
  return useSyncExternalStore(
    onAnyFeed,
    useMemo(() => slotReader(ids), [ids]),
  );
}
