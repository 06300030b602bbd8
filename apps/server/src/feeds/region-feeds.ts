import { setTimeout as sleep } from 'node:timers/promises';
import { type FeedName, MINUTE } from '@roads/core';
import { markRead } from '../db/regions';
import type { Store } from '../db/store';
import type { OfferedRegion } from '../regions/catalog';
import type { Edition } from './edition';
import { FeedView } from './feed-view';

const FIRST_POLL_WAIT_MS = 8000;
const WAIT_STEP_MS = 25;

/** A region's feeds as this process serves them. Reading one is what makes the region wanted. */
export class RegionFeeds {
  private readonly views: Map<string, FeedView>;
  private wantedSince = 0;
  private markedAt = 0;
  private marking: Promise<void> | undefined;

  constructor(
    private readonly store: Store,
    readonly region: OfferedRegion,
    now: () => number,
    private readonly onWanted: () => void,
  ) {
    this.views = new Map(
      region.info.feeds.map((feed) => [feed, new FeedView(store, region, feed as FeedName, now)]),
    );
  }

  has(feed: string): feed is FeedName {
    return this.views.has(feed);
  }

  invalidate(): void {
    for (const view of this.views.values()) view.invalidate();
  }

  /** The feed, if it can be had with no work: the path of nearly every request. */
  ready(feed: FeedName): Edition | null {
    const view = this.views.get(feed);
    return view?.isCurrent && this.isMarked && !view.awaitsPoll(this.wantedSince) ? view.edition : null;
  }

  /** Waits a while for a first poll. Null when none of the feed's sources has ever answered. */
  async read(feed: FeedName): Promise<Edition | null> {
    const view = this.views.get(feed);
    if (!view) return null;
    const deadline = Date.now() + FIRST_POLL_WAIT_MS;
    if (!this.isMarked) await (this.marking ??= this.mark().finally(() => (this.marking = undefined)));
    await view.refresh();
    while (view.awaitsPoll(this.wantedSince) && Date.now() < deadline) {
      await sleep(WAIT_STEP_MS);
      await view.refresh();
    }
    return view.edition;
  }

  private get isMarked(): boolean {
    return Date.now() - this.markedAt < MINUTE;
  }

  private async mark(): Promise<void> {
    const now = Date.now();
    this.wantedSince = await markRead(this.store.db, this.region.info.id, now);
    this.markedAt = now;
    this.onWanted();
  }
}
