import {
  type Camera,
  type ConditionSegment,
  type Direction,
  eventSpan,
  type LatLon,
  offsetKm,
  type Place,
  pointOf,
  type RoadEvent,
  segmentSpan,
  type Span,
  splitRouteId,
} from '@roads/core';
import { KM_PER_MILE } from '@/lib/units';
import { lowest, ranked } from './collect';
import { spineThrough } from './spine';

export type Heading = Exclude<Direction, 'both' | 'unknown'>;
export type Spot = Omit<Place, 'name'>;
export type Extent = [from: number, to: number];

/** All that the feeds place on one route. */
export interface Roadside {
  segments: ConditionSegment[];
  events: RoadEvent[];
  cameras: Camera[];
}

/** A ruler laid along a route. It counts up toward the north or east, in miles or kilometers. */
export interface Course {
  /** The direction in which the ruler counts up, then its opposite. */
  headings: [Heading, Heading];
  /** From the first thing that the feeds place on the route to the last. */
  whole: Extent | null;
  extentOf: (span: Span) => Extent | null;
  /** A span's two ends in the ruler's order, each with the milepost and the point that belong together. */
  endsOf: (span: Span) => [Spot, Spot];
}

export function spotSpan(spot: Spot): Span {
  const point = pointOf(spot);
  return { miles: spot.mile === null ? [] : [spot.mile], points: point ? [point] : [] };
}

const mean = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;

function bounds(values: number[]): Extent | null {
  if (values.length === 0) return null;
  return [values.reduce((a, b) => Math.min(a, b)), values.reduce((a, b) => Math.max(a, b))];
}

/** The agency's own signing wins; then the national numbering; then the lie of the land. */
function runsNorth(routeId: string, directions: Direction[], points: LatLon[]): boolean {
  const votes = directions.reduce(
    (sum, way) => sum + Number(/^[NS]B/.test(way)) - Number(/^[EW]B/.test(way)),
    0,
  );
  if (votes !== 0) return votes > 0;
  const { system, number } = splitRouteId(routeId);
  const [lats, lons] = [bounds(points.map(([lat]) => lat)), bounds(points.map(([, lon]) => lon))];
  if (!lats || !lons || (system !== 'SR' && parseInt(number) < 100)) return parseInt(number) % 2 === 1;
  const [east, north] = offsetKm([lats[0], lons[0]], [lats[1], lons[1]]);
  return north > east;
}

/** Closer than this, two mileposts say nothing about which way they count. */
const TELLING_MILES = 5;

/** Measures by milepost where that places as much of the route's news as geometry does. */
export function courseOf(routeId: string, { segments, events, cameras }: Roadside): Course {
  const reported = [...segments.map(segmentSpan), ...events.map(eventSpan)];
  const spans = [...reported, ...cameras.map(spotSpan)];
  const points = [...segments.flatMap(({ polyline }) => polyline), ...spans.flatMap((span) => span.points)];
  const north = runsNorth(
    routeId,
    [...segments, ...events].map(({ direction }) => direction),
    points,
  );
  const kmAt = spineThrough(points, north);

  const anchors = spans
    .filter((span) => span.miles.length > 0 && span.points.length > 0)
    .map((span) => ({ mile: mean(span.miles), km: mean(span.points.map(kmAt)) }));
  const [low, high] = [lowest(anchors, ({ mile }) => mile), lowest(anchors, ({ mile }) => -mile)];
  const sign = low && high && high.mile - low.mile > TELLING_MILES && high.km < low.km ? -1 : 1;
  const count = (key: keyof Span): number =>
    (reported.length > 0 ? reported : spans).filter((span) => span[key].length > 0).length;
  const byMile = count('miles') >= count('points');

  function estimatedMile(point: LatLon): number[] {
    const km = kmAt(point);
    const anchor = lowest(anchors, (each) => Math.abs(each.km - km));
    return anchor ? [sign * anchor.mile + (km - anchor.km) / KM_PER_MILE] : [];
  }

  function extentOf({ miles, points: own }: Span): Extent | null {
    if (!byMile) return bounds(own.map(kmAt));
    return bounds(miles.length > 0 ? miles.map((mile) => sign * mile) : own.flatMap(estimatedMile));
  }

  return {
    headings: north ? ['NB', 'SB'] : ['EB', 'WB'],
    whole: bounds(spans.flatMap((span) => extentOf(span) ?? [])),
    extentOf,
    endsOf(span) {
      const [miles, own] = [ranked(span.miles, (mile) => sign * mile), ranked(span.points, kmAt)];
      const spot = (index: number): Spot => {
        const [lat = null, lon = null] = own.at(index) ?? [];
        return { lat, lon, mile: miles.at(index) ?? null };
      };
      return [spot(0), spot(-1)];
    },
  };
}

/** In the order that a driver going `heading` meets them. What has no known position comes last. */
export function inRoadOrder<T>(
  rows: readonly T[],
  spanOf: (row: T) => Span,
  course: Course,
  heading: Heading | null,
): T[] {
  return ranked(rows, (row) => {
    const extent = course.extentOf(spanOf(row));
    if (!extent) return Infinity;
    return heading === course.headings[1] ? -extent[1] : extent[0];
  });
}
