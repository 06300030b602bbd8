import {
  compareRouteIds,
  type Condition,
  CONDITIONS,
  type ConditionSegment,
  HOUR,
  segmentSpan,
} from '@roads/core';
import { collect, ranked } from './collect';
import { courseOf, inRoadOrder } from './course';

/** Crews report at least once a shift in winter weather, so a report older than this may have been left. */
const OLD_AFTER = 12 * HOUR;

/** A report that the agency repeated is as good as new. */
export function reportedAt({ updatedAt, confirmedAt }: ConditionSegment): string {
  return confirmedAt ?? updatedAt;
}

export function isOldReport(segment: ConditionSegment, now: number): boolean {
  return now - Date.parse(reportedAt(segment)) > OLD_AFTER;
}

/** By route and then in road order, with local roads last. */
export function inRouteOrder(segments: readonly ConditionSegment[]): ConditionSegment[] {
  const byRoute = collect(segments, ({ routeId }) => routeId);
  const routeIds = [...byRoute.keys()].filter((id) => id !== null).sort(compareRouteIds);
  const numbered = routeIds.flatMap((id) => {
    const rows = byRoute.get(id) ?? [];
    // A few points of each line are enough to order them, and keep a whole state quick.
    const outlines = rows.map((row) => ({ ...row, polyline: segmentSpan(row).points }));
    return inRoadOrder(
      rows,
      segmentSpan,
      courseOf(id, { segments: outlines, events: [], cameras: [] }),
      null,
    );
  });
  return [...numbered, ...(byRoute.get(null) ?? [])];
}

/** Worst first. A segment is only under its own worst condition, so icy never takes in icy spots. */
export function byCondition(segments: readonly ConditionSegment[]): [Condition, ConditionSegment[]][] {
  return ranked([...collect(segments, ({ condition }) => condition)], ([condition]) =>
    CONDITIONS.indexOf(condition),
  );
}
