import { inBounds, type LatLon } from '@roads/core';
import { fromPixel, type Pixel, toPixel, type Viewport } from './viewport';

export const BASE_MAP_FOLDER = 'base-map';
export const CONTINENT_FILE = 'continent';

export interface Town {
  name: string;
  point: LatLon;
}

/** What every region's map lies on. */
export interface Continent {
  land: LatLon[][];
  lakes: LatLon[][];
}

export interface RegionMap {
  /** The state's own outline. */
  home: LatLon[][];
  counties: LatLon[][];
  rivers: LatLon[][];
  /** Largest first. */
  towns: Town[];
}

const MOST_NAMES = 40;
const LETTER_WIDTH = 7;
const NAME_GAP: Pixel = [22, 34];
const PIN_REACH: Pixel = [15, 22];
/** On the town, or else just below or above a pin that covers it. */
const DROPS = [0, 24, -24];

/** The largest towns in view whose names have room, each at the point where its name goes. */
export function townsToName(towns: readonly Town[], { bounds, zoom }: Viewport, pins: LatLon[]): Town[] {
  const taken = pins.map((point) => ({ at: toPixel(point, zoom), reach: PIN_REACH }));
  const named: Town[] = [];
  for (const { name, point } of towns) {
    if (named.length === MOST_NAMES) break;
    if (!inBounds(point, bounds)) continue;
    const [x, y] = toPixel(point, zoom);
    const half = (name.length * LETTER_WIDTH) / 2;
    const blockers = (drop: number): typeof taken =>
      taken.filter(
        ({ at, reach }) => Math.abs(at[0] - x) < half + reach[0] && Math.abs(at[1] - y - drop) < reach[1],
      );
    if (blockers(0).some(({ reach }) => reach !== PIN_REACH)) continue;
    const drop = DROPS.find((candidate) => blockers(candidate).length === 0);
    if (drop === undefined) continue;
    taken.push({ at: [x, y + drop], reach: [half + NAME_GAP[0], NAME_GAP[1]] });
    named.push({ name, point: fromPixel([x, y + drop], zoom) });
  }
  return named;
}
