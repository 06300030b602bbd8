import type { Bounds, LatLon } from './schemas/common';

export interface Position {
  lat: number | null;
  lon: number | null;
}

const KM_PER_DEGREE = 111.195;

/** A missing, impossible or 0,0 position is null. Rounded to about a metre. */
export function position(lat: number | null | undefined, lon: number | null | undefined): Position {
  if (!lat || !lon || !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return { lat: null, lon: null };
  return { lat: Math.round(lat * 1e5) / 1e5, lon: Math.round(lon * 1e5) / 1e5 };
}

export function pointOf({ lat, lon }: Position): LatLon | null {
  return lat === null || lon === null ? null : [lat, lon];
}

/** Kilometres east and north of `origin`, on a flat map: within 1% over a state's width. */
export function offsetKm(origin: LatLon, point: LatLon): [east: number, north: number] {
  const shrink = Math.cos((((origin[0] + point[0]) / 2) * Math.PI) / 180);
  return [(point[1] - origin[1]) * shrink * KM_PER_DEGREE, (point[0] - origin[0]) * KM_PER_DEGREE];
}

export function distanceKm(a: LatLon, b: LatLon): number {
  return Math.hypot(...offsetKm(a, b));
}

export function inBounds([lat, lon]: LatLon, { south, west, north, east }: Bounds): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}
