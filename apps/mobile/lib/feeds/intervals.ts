import { type FeedName, MINUTE, type Region } from '@roads/core';
import { statusOf } from '@/lib/api';

const ROAD = 2 * MINUTE;
const WEATHER = 15 * MINUTE;
const SHORTEST = 3000;
const AFTER_FAILURE = 30_000;
/** A request that got no answer was most often dropped by a weak signal, and the next may get through. */
export const AFTER_NO_ANSWER = 8000;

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
  refetchInterval: (query: { state: { error: Error | null } }) => number;
}

export function refreshingEvery(interval: number): Refreshing {
  return {
    staleTime: interval / 2,
    refetchInterval: ({ state: { error } }) =>
      error ? Math.min(interval, statusOf(error) === null ? AFTER_NO_ANSWER : AFTER_FAILURE) : interval,
  };
}
