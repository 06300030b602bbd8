import {
  type Bounds,
  type Condition,
  CONDITIONS,
  type ConditionSegment,
  type LatLon,
  type RoadEvent,
} from '@roads/core';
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
const STEP = 40;
// prettier-ignore
const STEPS: Pixel[] = [[-STEP, 0], [STEP, 0], [0, STEP], [0, -STEP]];

/** Where else a pin could stand and still tell the truth. An incident never moves. */
function otherSpots({ layer, point, clusterId }: Pin, atlas: Atlas, zoom: number): LatLon[] {
  if (layer === 'incidents') return [];
  const within = clusterId === null ? [] : (atlas.pins[layer]?.spotsOf(clusterId) ?? []);
  if (zoom < STEP_ASIDE_ZOOM) return within;
  const [x, y] = toPixel(point, zoom);
  return [...within, ...STEPS.map(([right, down]) => fromPixel([x + right, y + down], zoom))];
}

/** Incidents and closures are always drawn. Anything else with no room waits for a closer look. */
function withRoom(pins: Pin[], atlas: Atlas, zoom: number): Pin[] {
  const taken: Pixel[] = [];
  const isFree = (point: LatLon): boolean => {
    const [x, y] = toPixel(point, zoom);
    return taken.every(([a, b]) => Math.hypot(a - x, b - y) >= CLEARANCE);
  };
  return pins.flatMap((pin) => {
    const free = isFree(pin.point) ? pin.point : otherSpots(pin, atlas, zoom).find(isFree);
    if (!free && pin.layer !== 'incidents' && !pin.closed) return [];
    const point = free ?? pin.point;
    taken.push(toPixel(point, zoom));
    return { ...pin, point };
  });
}

/** The one place that decides what is drawn, on every platform. */
export function sceneIn(atlas: Atlas, { bounds, zoom }: Viewport): Scene {
  const area = widened(bounds, MARGIN);
  const pins = PIN_LAYERS.flatMap((layer) => atlas.pins[layer]?.pinsIn(area, zoom) ?? []);
  return {
    pins: withRoom(pins, atlas, zoom),
    lines: atlas.lines.filter((line) => boundsMeet(line.bounds, area)),
  };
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
