import {
  compareRouteIds,
  type Condition,
  CONDITIONS,
  type ConditionSegment,
  HOUR,
  segmentSpan,
} from '@roads/core';
import { collect, ranked } from './collect';

/** Crews report at least once a shift in winter weather, so a report older than this may have been left. */
const OLD_AFTER = 12 * HOUR;

/** A report that the agency repeated is as good as new. */
export function reportedAt({ updatedAt, confirmedAt }: ConditionSegment): string {
  return confirmedAt ?? updatedAt;
}

export function isOldReport(segment: ConditionSegment, now: number): boolean {
  return now - Date.parse(reportedAt(segment)) > OLD_AFTER;
}

/** By route, with local roads last, and along each by milepost or else from the south and west. */
export function inRouteOrder(segments: readonly ConditionSegment[]): ConditionSegment[] {
  const byRoute = collect(segments, ({ routeId }) => routeId);
  const routeIds = [...byRoute.keys()].filter((id) => id !== null).sort(compareRouteIds);
  return [...routeIds, null].flatMap((id) =>
    ranked(byRoute.get(id) ?? [], (segment) => {
      const { miles, points } = segmentSpan(segment);
      return miles.length > 0 ? Math.min(...miles) : (points[1]?.[0] ?? 0) + (points[1]?.[1] ?? 0);
    }),
  );
}

/** Worst first. A segment is only under its own worst condition, so icy never takes in icy spots. */
export function byCondition(segments: readonly ConditionSegment[]): [Condition, ConditionSegment[]][] {
  return ranked([...collect(segments, ({ condition }) => condition)], ([condition]) =>
    CONDITIONS.indexOf(condition),
  );
}
