import {
  type Camera,
  CONDITIONS,
  type ConditionSegment,
  headline,
  type IncidentType,
  type LatLon,
  type Plow,
  pointOf,
  type RoadEvent,
  roadWords,
} from '@roads/core';
import type { IconName } from '@/constants/icons';
import { CONDITION_LOOKS, lookOfEvent, TYPE_LOOKS } from '@/constants/looks';
import type { Hue } from '@/constants/palette';

/** The layers that have pins, in order of their claim on the space. */
export const PIN_LAYERS = ['incidents', 'conditions', 'plows', 'cameras'] as const;
export type PinLayer = (typeof PIN_LAYERS)[number];

/** How something looks on the map. */
export interface Face {
  layer: PinLayer;
  icon: IconName;
  hue: Hue;
  /** The road itself is shut. */
  closed?: boolean;
  /** Degrees clockwise from north. */
  heading?: number | null;
}

/** One row of a feed, at its place. */
export interface Mark extends Face {
  id: string;
  point: LatLon;
  label: string;
  /** Tells apart those that share a spot and a label. */
  detail?: string;
}

export const CAMERA_FACE: Face = { layer: 'cameras', icon: 'camera', hue: 'blue' };
export const PLOW_FACE: Face = { layer: 'plows', icon: 'plow', hue: 'gray' };

export function incidentFace(event: Pick<RoadEvent, 'type' | 'isFullClosure'>): Face {
  const { icon, hue } = lookOfEvent(event);
  // Red is kept for a road that is shut, so that a closed ramp isn't taken for one.
  const isPartial = event.type === 'closure' && !event.isFullClosure;
  return { layer: 'incidents', icon, hue: isPartial ? 'orange' : hue, closed: event.isFullClosure };
}

/** Lowest rank first, and then by id: clusters depend on the order, and a refresh must not reshuffle them. */
function placed<Row extends { id: string }>(
  rows: readonly Row[],
  rank: (row: Row) => number,
  where: (row: Row) => LatLon | null | undefined,
  look: (row: Row) => Omit<Mark, 'id' | 'point'>,
): Mark[] {
  const ordered = [...rows].sort((a, b) => rank(a) - rank(b) || (a.id < b.id ? -1 : 1));
  return ordered.flatMap((row) => {
    const point = where(row);
    return point ? [{ id: row.id, point, ...look(row) }] : [];
  });
}

const BY_GRAVITY = Object.keys(TYPE_LOOKS) as IncidentType[];
const gravity = ({ isFullClosure, type }: RoadEvent): number =>
  isFullClosure ? -1 : BY_GRAVITY.indexOf(type);

/** The most serious first, since a cluster takes the look of its first member. */
export function incidentMarks(incidents: readonly RoadEvent[]): Mark[] {
  return placed(incidents, gravity, pointOf, (event) => ({
    ...incidentFace(event),
    label: headline(event),
    detail: event.lanesAffected ?? undefined,
  }));
}

/** A segment that is one point, such as a mountain pass, can't be a line. */
export function passMarks(segments: readonly ConditionSegment[]): Mark[] {
  const passes = segments.filter(({ polyline }) => polyline.length === 1);
  return placed(
    passes,
    ({ condition }) => CONDITIONS.indexOf(condition),
    ({ polyline }) => polyline[0],
    (segment) => {
      const { icon, hue, word } = CONDITION_LOOKS[segment.condition];
      const label = `${word} on ${roadWords(segment)}, ${segment.name}`;
      return { layer: 'conditions', icon, hue, closed: segment.condition === 'closed', label };
    },
  );
}

export function cameraMarks(cameras: readonly Camera[]): Mark[] {
  return placed(
    cameras,
    ({ disabled }) => Number(disabled),
    pointOf,
    ({ name, disabled }) =>
      disabled
        ? { ...CAMERA_FACE, icon: 'cameraOff', hue: 'gray', label: `Camera, ${name}, out of service` }
        : { ...CAMERA_FACE, label: `Camera, ${name}` },
  );
}

const COMPASS = ['north', 'northeast', 'east', 'southeast', 'south', 'southwest', 'west', 'northwest'];

export const headingWords = (degrees: number): string => `heading ${COMPASS[Math.round(degrees / 45) % 8]}`;

export function plowWords({ heading }: Plow): string {
  return heading === null ? 'Snow plow' : `Snow plow ${headingWords(heading)}`;
}

export function plowMarks(plows: readonly Plow[]): Mark[] {
  return placed(
    plows,
    () => 0,
    pointOf,
    (plow) => ({ ...PLOW_FACE, heading: plow.heading, label: plowWords(plow) }),
  );
}
