import { type FeedName, MINUTE, type Region } from '@roads/core';

const ROAD = 2 * MINUTE;
const WEATHER = 15 * MINUTE;
const SHORTEST = 3000;
const AFTER_FAILURE = 30_000;

/** How often each feed is refreshed, in order of its claim on the cache. */
export const FEED_INTERVALS: Record<FeedName, number> = {
  incidents: ROAD,
  routes: ROAD,
  conditions: ROAD,
  'planned-events': ROAD,
  cameras: ROAD,
  'weather-alerts': WEATHER,
  plows: ROAD,
  snowfall: WEATHER,
  'severity-index': WEATHER,
  radar: WEATHER,
};

/** A region that is polled faster than usual, as the sample is, is refreshed that often. */
export function intervalOf(name: FeedName, region?: Pick<Region, 'pollSeconds'>): number {
  const cycle = (region?.pollSeconds ?? Infinity) * 1000;
  return cycle < ROAD ? Math.max(cycle, SHORTEST) : FEED_INTERVALS[name];
}

interface Refreshing {
  staleTime: number;
  refetchInterval: (query: { state: { status: string } }) => number;
}

export function refreshingEvery(interval: number): Refreshing {
  return {
    staleTime: interval / 2,
    refetchInterval: ({ state }) => (state.status === 'error' ? Math.min(interval, AFTER_FAILURE) : interval),
  };
}
