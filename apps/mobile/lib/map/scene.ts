import { type Bounds, type Condition, CONDITIONS, type ConditionSegment, type RoadEvent } from '@roads/core';
import { CONDITION_LOOKS } from '@/constants/looks';
import type { Hue } from '@/constants/palette';
import type { Pin, PinIndex } from './clusters';
import { incidentMarks, PIN_LAYERS, type PinLayer } from './marks';
import { boundsAround, boundsMeet, fromPixel, type Pixel, toPixel, type Viewport, widened } from './viewport';

export interface Stroke {
  hue: Hue;
  width: number;
  dashed: boolean;
}

export interface Line extends Stroke, Pick<ConditionSegment, 'id' | 'polyline'> {
  bounds: Bounds;
  /** Higher is drawn on top. */
  height: number;
}

export const DASHES = [4, 6];
export const CHOSEN_WIDTH = 9;

/** Everything that a map draws. Pins come most important first, and lines in the order to paint them. */
export interface Scene {
  pins: Pin[];
  lines: Line[];
}

/** The layers that are switched on, indexed once for each change of their feed. */
export interface Atlas {
  pins: Partial<Record<PinLayer, PinIndex>>;
  lines: Line[];
}

/** Width and dashes repeat what the color says of the two ends of the scale, and of no report. */
export function strokeOf(condition: Condition): Stroke {
  const dashed = condition === 'unknown';
  const width = condition === 'closed' ? 6 : dashed || condition === 'dry' ? 2 : 3.5;
  return { hue: CONDITION_LOOKS[condition].hue, width, dashed };
}

/** The worst last, so that it is on top where the two sides of a road differ. */
export function segmentLines(segments: readonly ConditionSegment[]): Line[] {
  return segments
    .filter(({ polyline }) => polyline.length > 1)
    .map(({ id, polyline, condition }) => ({
      id,
      polyline,
      bounds: boundsAround(polyline),
      height: CONDITIONS.length - CONDITIONS.indexOf(condition),
      ...strokeOf(condition),
    }))
    .sort((a, b) => a.height - b.height);
}

/** Drawn beyond the edges, so that a short drag uncovers no bare map. */
const MARGIN = 0.25;
const CLEARANCE = 32;
/** From here in, a step aside is too short a distance to mislead. */
const STEP_ASIDE_ZOOM = 10;
// prettier-ignore
const STEPS: Pixel[] = [[0, 0], [-1, 0], [1, 0], [0, 1], [0, -1]];

/** Incidents and road reports are always drawn. A plow or camera under another pin moves aside or waits. */
function withRoom(pins: Pin[], zoom: number): Pin[] {
  const taken: Pixel[] = [];
  const isFree = ([x, y]: Pixel): boolean => taken.every(([a, b]) => Math.hypot(a - x, b - y) >= CLEARANCE);
  return pins.flatMap((pin) => {
    const [x, y] = toPixel(pin.point, zoom);
    const mayWait = pin.layer === 'plows' || pin.layer === 'cameras';
    const mayMove = pin.layer !== 'incidents' && zoom >= STEP_ASIDE_ZOOM;
    const spots = STEPS.slice(0, mayMove ? undefined : 1).map(([right, down]): Pixel => [
      x + right * (CLEARANCE + 8),
      y + down * (CLEARANCE + 8),
    ]);
    const spot = spots.find(isFree);
    if (!spot && mayWait) return [];
    taken.push(spot ?? [x, y]);
    return spot && spot !== spots[0] ? { ...pin, point: fromPixel(spot, zoom) } : pin;
  });
}

/** The one place that decides what is drawn, on every platform. */
export function sceneIn(atlas: Atlas, { bounds, zoom }: Viewport): Scene {
  const area = widened(bounds, MARGIN);
  const pins = PIN_LAYERS.flatMap((layer) => atlas.pins[layer]?.pinsIn(area, zoom) ?? []);
  return { pins: withRoom(pins, zoom), lines: atlas.lines.filter((line) => boundsMeet(line.bounds, area)) };
}

/** Ids are only unique within a feed. */
export function keyOf({ layer, id }: Pick<Pin, 'layer' | 'id'>): string {
  return `${layer} ${id}`;
}

/** Higher is drawn on top. */
export function heightOf({ layer, closed }: Pin): number {
  return PIN_LAYERS.length * (closed ? 2 : 1) - PIN_LAYERS.indexOf(layer);
}

/** One event alone, with a pin at each of its ends. */
export function eventScene(event: RoadEvent | undefined): Scene {
  const ends = event
    ? [event, { ...event, id: `${event.id} end`, lat: event.endLat, lon: event.endLon }]
    : [];
  return { pins: incidentMarks(ends).map((mark) => ({ ...mark, count: 1, clusterId: null })), lines: [] };
}
