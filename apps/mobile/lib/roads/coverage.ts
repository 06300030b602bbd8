import { formatTime, type TimeView } from '@roads/core';
import type { FeedView, Standing } from '@/lib/feeds';

/** Several feeds judged as one: as old as the oldest, and whole only if all are. */
export type Coverage = Omit<FeedView, 'rows' | 'partial'>;

const WORST_FIRST: Standing[] = ['offline', 'failing', 'stale'];

/** Takes each feed under the name by which to report it missing. One that isn't published isn't missing. */
export function coverageOf(named: Record<string, Coverage>): Coverage {
  const entries = Object.entries(named).filter(([, feed]) => feed.status !== 'unpublished');
  const feeds = entries.map(([, feed]) => feed);
  const [asOf] = feeds.flatMap((feed) => feed.asOf ?? []).sort();
  const settled = asOf === undefined ? 'unavailable' : 'ready';
  const isLoading = feeds.some(({ status }) => status === 'loading');
  return {
    asOf,
    status: isLoading ? 'loading' : settled,
    standing: WORST_FIRST.find((standing) => feeds.some((feed) => feed.standing === standing)) ?? 'live',
    complete: feeds.every(({ status, complete }) => complete || status === 'loading'),
    missing: [
      ...new Set(entries.flatMap(([name, feed]) => (feed.status === 'unavailable' ? name : feed.missing))),
    ],
    refreshing: feeds.some(({ refreshing }) => refreshing),
    refresh: async () => {
      await Promise.all(feeds.map((feed) => feed.refresh()));
    },
  };
}

/** Why silence from these feeds means nothing; empty when it does mean that nothing is reported. */
export function doubtWords({ status, asOf, complete, standing }: Coverage, view: TimeView): string {
  if (status === 'loading') return 'Checking…';
  if (asOf === undefined) return 'Data unavailable';
  if (!complete) return 'Some reports are missing';
  return standing === 'live' ? '' : `Not updated since ${formatTime(asOf, view)}`;
}
