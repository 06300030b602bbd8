import type { Bounds, LatLon } from '@roads/core';

/** What a map shows. At zoom 0 the world is one tile wide, and each level doubles it. */
export interface Viewport {
  bounds: Bounds;
  zoom: number;
}

export type Pixel = [x: number, y: number];

export const TILE = 256;
export const MAX_ZOOM = 17;

/** The smallest box around some points, grown to at least `span` degrees each way. */
export function boundsAround(points: readonly LatLon[], span = 0): Bounds {
  let [south, west, north, east] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lat, lon] of points) {
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, lon);
    east = Math.max(east, lon);
  }
  const [rise, run] = [Math.max(0, span - (north - south)) / 2, Math.max(0, span - (east - west)) / 2];
  return { south: south - rise, west: west - run, north: north + rise, east: east + run };
}

/** With a margin on every side, as a share of its size. */
export function widened({ south, west, north, east }: Bounds, share: number): Bounds {
  const [rise, run] = [(north - south) * share, (east - west) * share];
  return { south: south - rise, west: west - run, north: north + rise, east: east + run };
}

export function boundsMeet(a: Bounds, b: Bounds): boolean {
  return a.south <= b.north && a.north >= b.south && a.west <= b.east && a.east >= b.west;
}

/** The view in which `bounds` fill a map `width` points wide. */
export function viewportOf(bounds: Bounds, width: number): Viewport {
  return { bounds, zoom: Math.log2((360 * width) / TILE / (bounds.east - bounds.west)) };
}

export function toPixel([lat, lon]: LatLon, zoom: number): Pixel {
  const world = TILE * 2 ** zoom;
  const y = Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI;
  return [(lon / 360 + 0.5) * world, ((1 - y) / 2) * world];
}

export function fromPixel([x, y]: Pixel, zoom: number): LatLon {
  const world = TILE * 2 ** zoom;
  return [(Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / world))) * 180) / Math.PI, (x / world - 0.5) * 360];
}
