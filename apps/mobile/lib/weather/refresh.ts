import { WEATHER_FEEDS } from '@roads/core';
import { queryClient } from '@/lib/feeds/client';

/** Asks again for every weather feed on screen, and settles when all have answered or failed. */
export function refreshWeather(): Promise<void> {
  return queryClient.refetchQueries({
    type: 'active',
    predicate: ({ queryKey }) => WEATHER_FEEDS.some((name) => queryKey.includes(name)),
  });
}
