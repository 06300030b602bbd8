import {
  FEED_ROWS,
  type FeedName,
  type FeedRow,
  feedsOf,
  type GoodPoll,
  NEVER_POLLED,
  reconcile,
  stateAfter,
} from '@roads/core';
import fc from 'fast-check';
import { SAMPLE_REGION_INFO, SAMPLE_SOURCES } from '../index';

export const POLL = SAMPLE_REGION_INFO.pollSeconds * 1000;

export const anyTime = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2060, 0) });

/** Polls the source of a feed through reconcile, as the server does, starting at `start`. */
export function watch<F extends FeedName>(feed: F, start: number) {
  const source = SAMPLE_SOURCES.find(({ feeds }) => feeds.includes(feed))!;
  let state = NEVER_POLLED;
  let now = start - POLL;

  function poll(after = POLL): GoodPoll {
    now += after;
    const outcome = reconcile(state, source.read(now), source, { now, zone: SAMPLE_REGION_INFO.timeZone });
    if (!outcome.ok) throw new Error(outcome.why);
    state = stateAfter(state, outcome);
    return outcome;
  }
  poll();

  const rows = () =>
    [...state.entries.values()]
      .filter((entry) => feedsOf(entry).includes(feed))
      .map(({ record }) => FEED_ROWS[feed].parse(record) as FeedRow<F>);
  return { poll, rows, now: () => now };
}
