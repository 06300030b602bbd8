import polyline from '@mapbox/polyline';
import { type LatLon, pointOf, position } from '@roads/core';
import simplify from 'simplify-js';

/** About 50 metres: a state's roads stay small enough for a phone's cache, and still follow a canyon. */
const TOLERANCE_DEGREES = 0.0005;

/** A Google encoded polyline of precision 5. */
export function decodeLine(encoded: string): LatLon[] {
  return polyline.decode(encoded);
}

/** The line with its ends and bends, rounded to about a metre. Impossible points are dropped. */
export function simplifyLine(line: readonly LatLon[]): LatLon[] {
  const points = line.flatMap(([lat, lon]) => {
    const point = pointOf(position(lat, lon));
    return point ? [{ x: point[1], y: point[0] }] : [];
  });
  return simplify(points, TOLERANCE_DEGREES).map(({ x, y }) => [y, x]);
}
