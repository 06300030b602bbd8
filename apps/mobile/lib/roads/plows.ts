import { type ConditionSegment, inBounds, type LatLon, offsetKm, type Plow, pointOf } from '@roads/core';

/** Wide enough for a line that was simplified and for the far carriageway. */
const NEAR_KM = 0.5;

function kmFromLine(point: LatLon, line: LatLon[]): number {
  const offsets = line.map((vertex) => offsetKm(point, vertex));
  return offsets.reduce((least, [x, y], index) => {
    const [nextX, nextY] = offsets[index + 1] ?? [x, y];
    const [dx, dy] = [nextX - x, nextY - y];
    const share = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
    return Math.min(least, Math.hypot(x + share * dx, y + share * dy));
  }, Infinity);
}

export interface PlowSighting {
  plow: Plow;
  /** The reported section that it is on, if any. */
  segment: ConditionSegment | undefined;
}

const BOX_MARGIN = 0.02;

/** Those that say they are on the route, and those that name no route but are on its lines. */
export function plowsAlong(
  plows: readonly Plow[],
  routeId: string,
  segments: ConditionSegment[],
): PlowSighting[] {
  const boxes = segments.map((segment) => {
    const [lats, lons] = [segment.polyline.map(([lat]) => lat), segment.polyline.map(([, lon]) => lon)];
    const [south, north] = [Math.min(...lats) - BOX_MARGIN, Math.max(...lats) + BOX_MARGIN];
    return {
      segment,
      south,
      north,
      west: Math.min(...lons) - BOX_MARGIN,
      east: Math.max(...lons) + BOX_MARGIN,
    };
  });
  return plows.flatMap((plow) => {
    if (plow.routeId !== null && plow.routeId !== routeId) return [];
    const point = pointOf(plow);
    const segment = point
      ? boxes.find((box) => inBounds(point, box) && kmFromLine(point, box.segment.polyline) <= NEAR_KM)
          ?.segment
      : undefined;
    return segment || plow.routeId === routeId ? [{ plow, segment }] : [];
  });
}
