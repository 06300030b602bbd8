import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Region, type RegionList, regionListSchema } from '@roads/core';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { backend } from '@/lib/api';
import { followServerClock } from '@/lib/clock/now';
import { CACHE_PREFIX, parseStored } from '@/lib/stores/disk';
import { useSettings } from '@/lib/stores/settings';
import { queryClient } from './client';
import { FEED_INTERVALS, refreshingEvery } from './intervals';

const REGIONS_KEY = `${CACHE_PREFIX}regions`;
const savedSchema = z.object({ list: regionListSchema, ahead: z.number() });

/** The server's time is left out: it is in the clock, and would make every answer look new. */
type Regions = { regions: Region[]; server: Omit<RegionList['server'], 'now'> };

function adopt({ list, ahead }: z.infer<typeof savedSchema>): Regions {
  followServerClock(ahead);
  const { now: _, ...server } = list.server;
  return { regions: list.data, server };
}

async function fetchRegions(): Promise<Regions> {
  const list = await backend.regions();
  const saved = { list, ahead: Date.parse(list.server.now) - Date.now() };
  AsyncStorage.setItem(REGIONS_KEY, JSON.stringify(saved)).catch(() => undefined);
  return adopt(saved);
}

export const regionsQuery = queryOptions({
  queryKey: ['regions'],
  queryFn: fetchRegions,
  ...refreshingEvery(FEED_INTERVALS.routes),
});

export async function restoreRegions(): Promise<void> {
  const text = await AsyncStorage.getItem(REGIONS_KEY).catch(() => null);
  const saved = savedSchema.safeParse(parseStored(text)).data;
  if (saved)
    queryClient.setQueryData(regionsQuery.queryKey, (held) => held ?? adopt(saved), { updatedAt: 0 });
}

export interface RegionsView extends Partial<Regions> {
  status: 'loading' | 'ready' | 'unavailable';
  refresh: () => Promise<void>;
}

const refresh = (): Promise<void> => queryClient.refetchQueries({ queryKey: regionsQuery.queryKey });

/** Only reads: `DataProvider` keeps the list fresh, so that a row which needs its zone starts no request. */
const readOnly = { ...regionsQuery, enabled: false };

export function useRegions(): RegionsView {
  const { data, isError } = useQuery(readOnly, queryClient);
  return { ...data, status: data ? 'ready' : isError ? 'unavailable' : 'loading', refresh };
}

/** The region with this id, or the one that the app is showing. Undefined until the list is known. */
export function useRegion(regionId?: string | null): Region | undefined {
  const currentId = useSettings((settings) => settings.regionId);
  return useQuery(readOnly, queryClient).data?.regions.find(({ id }) => id === (regionId ?? currentId));
}
