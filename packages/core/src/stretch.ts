import { offsetKm, pointOf } from './geo';
import type { LatLon } from './schemas/common';
import type { ConditionSegment } from './schemas/conditions';
import type { Stretch } from './schemas/device';
import type { RoadEvent } from './schemas/events';

/** Where something lies along its route, as far as its feed says. */
export interface Span {
  miles: number[];
  points: LatLon[];
}

const known = <T>(values: (T | null | undefined)[]): T[] => values.filter((value) => value != null);

export function eventSpan(event: RoadEvent): Span {
  return {
    miles: known([event.startMile, event.endMile]),
    points: known([pointOf(event), pointOf({ lat: event.endLat, lon: event.endLon })]),
  };
}

/** A line that an agency joined from parts can start halfway along, so its outermost points count too. */
export function segmentSpan({ startMile, endMile, polyline }: ConditionSegment): Span {
  const outermost = (axis: 0 | 1, sign: number): LatLon | undefined =>
    polyline.reduce(
      (far, point) => (far && sign * far[axis] >= sign * point[axis] ? far : point),
      polyline[0],
    );
  const marks = [
    polyline[0],
    polyline[polyline.length >> 1],
    polyline.at(-1),
    outermost(0, 1),
    outermost(0, -1),
    outermost(1, 1),
    outermost(1, -1),
  ];
  return { miles: known([startMile, endMile]), points: [...new Set(known(marks))] };
}

/** A crash just past the end of a stretch still backs up into it. */
const MARGIN_MILES = 0.5;
const MARGIN_KM = 2;

function overlaps(values: number[], low: number, high: number): boolean {
  return Math.max(...values) >= low && Math.min(...values) <= high;
}

/**
 * By mileposts where both have them, else by position along the line between the stretch's ends.
 * What has no known position is included: better one alert too many than a missed closure.
 */
export function inStretch({ miles, points }: Span, stretch: Stretch | null | undefined): boolean {
  if (!stretch) return true;
  const { from, to } = stretch;
  if (miles.length > 0 && from.mile !== null && to.mile !== null) {
    const [low, high] = [Math.min(from.mile, to.mile), Math.max(from.mile, to.mile)];
    return overlaps(miles, low - MARGIN_MILES, high + MARGIN_MILES);
  }
  const [start, end] = [pointOf(from), pointOf(to)];
  if (points.length === 0 || !start || !end) return true;
  const [east, north] = offsetKm(start, end);
  const length = Math.hypot(east, north);
  if (length === 0) return true;
  const along = points.map((point) => {
    const [x, y] = offsetKm(start, point);
    return (x * east + y * north) / length;
  });
  return overlaps(along, -MARGIN_KM, length + MARGIN_KM);
}
