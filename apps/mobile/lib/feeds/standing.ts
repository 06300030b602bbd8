import type { Freshness } from '@roads/core';
import { statusOf } from '@/lib/api';
import { useHasPassed } from '@/lib/clock/now';
import { useIsOnline } from './presence';

/** Anything but `live` calls for the "Last updated" banner. `failing`: our server or one of its sources. */
export type Standing = 'live' | 'stale' | 'failing' | 'offline';

const MISSED_REFRESHES = 3;

type Aged = Pick<Freshness, 'asOf' | 'staleAfter'> & Partial<Pick<Freshness, 'missing'>>;

/** Where the server polls faster than the app refreshes, its deadline would pass between two refreshes. */
function staleAt({ asOf, staleAfter }: Aged, interval: number): number {
  return Math.max(Date.parse(staleAfter), Date.parse(asOf) + MISSED_REFRESHES * interval);
}

export function useStanding(held: Aged | undefined, error: Error | null, interval: number): Standing {
  const isOnline = useIsOnline();
  const isStale = useHasPassed(held ? staleAt(held, interval) : Infinity);
  if (!isOnline || (error && statusOf(error) === null)) return 'offline';
  if (error || held?.missing?.length) return 'failing';
  return isStale ? 'stale' : 'live';
}
