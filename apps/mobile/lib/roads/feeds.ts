import type { ConditionSegment, RoadEvent, RouteOptions } from '@roads/core';
import { useMemo } from 'react';
import { useFeed } from '@/lib/feeds';
import { collect, ranked } from './collect';
import { type Coverage, coverageOf } from './coverage';
import { type RouteReport, routeReport } from './report';

const NONE: never[] = [];
const indexes = new WeakMap<object, Map<string | null, unknown[]>>();

/** One route's rows. A feed is indexed once, however many routes are on show. */
export function onRoute<T extends { routeId: string | null }>(rows: T[] | undefined, routeId: string): T[] {
  if (!rows) return NONE;
  const index = indexes.get(rows) ?? collect(rows, (row) => row.routeId);
  indexes.set(rows, index);
  return (index.get(routeId) as T[] | undefined) ?? NONE;
}

/** What the state of any route in a region is read from. */
export interface RoadFeeds {
  incidents: RoadEvent[] | undefined;
  segments: ConditionSegment[] | undefined;
  coverage: Coverage;
}

/** Planned work that is in effect is among the incidents, so these two feeds tell all of now. */
export function useRoadFeeds(regionId?: string): RoadFeeds {
  const incidents = useFeed('incidents', regionId);
  const conditions = useFeed('conditions', regionId);
  return useMemo(() => {
    const coverage = coverageOf({ incidents, 'road conditions': conditions });
    return { incidents: incidents.rows, segments: conditions.rows, coverage };
  }, [incidents, conditions]);
}

export function reportOn(routeId: string, feeds: RoadFeeds, options: RouteOptions): RouteReport {
  return routeReport(onRoute(feeds.incidents, routeId), onRoute(feeds.segments, routeId), options);
}

/** A closure must not wait off the edge of the screen. */
export function closedFirst<T extends RouteOptions & { id: string }>(routes: T[], feeds: RoadFeeds): T[] {
  return ranked(routes, ({ id, stretch }) => (reportOn(id, feeds, { stretch }).closures.length > 0 ? 0 : 1));
}
