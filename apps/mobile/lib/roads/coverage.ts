import { formatTime, type TimeView } from '@roads/core';
import type { FeedView } from '@/lib/feeds';

/** How far the feeds behind a route can be believed. Only with no `doubt` does silence mean anything. */
export interface Coverage {
  /** The oldest of them. */
  asOf: string | undefined;
  doubt: 'loading' | 'unavailable' | 'stale' | 'incomplete' | null;
}

type Judged = Pick<FeedView, 'status' | 'standing' | 'complete' | 'asOf'>;

/** A feed that the agency doesn't publish isn't missing. */
export function coverageOf(all: Judged[]): Coverage {
  const feeds = all.filter(({ status }) => status !== 'unpublished');
  const [asOf] = feeds.flatMap((feed) => feed.asOf ?? []).sort();
  if (feeds.some(({ status }) => status === 'loading')) return { asOf, doubt: 'loading' };
  if (asOf === undefined) return { asOf, doubt: 'unavailable' };
  if (feeds.some(({ status, complete }) => status !== 'ready' || !complete))
    return { asOf, doubt: 'incomplete' };
  return { asOf, doubt: feeds.some(({ standing }) => standing !== 'live') ? 'stale' : null };
}

/** What to say in place of "No reported problems", and beside any that are. */
export function doubtWords({ asOf, doubt }: Coverage, view: TimeView): string {
  if (doubt === null) return '';
  if (doubt === 'loading') return 'Checking…';
  if (asOf === undefined) return 'Data unavailable';
  const updated = formatTime(asOf, view);
  return doubt === 'stale'
    ? `May be out of date. Last updated ${updated}`
    : `Some reports are missing. Last updated ${updated}`;
}
