import { capitalise, type Direction, directionWords, parseDirection, tidy } from '@roads/core';
import { z } from 'zod';
import { maybeNumber, maybeText } from '../shared/fields';

const LEFTMOST_LANE = 0x4000;
const MOST_LANES = 14;

/** `mask` has a bit for each lane, counted down from the leftmost, between the bits of the two shoulders. */
function everyLaneIn(mask: number, laneCount: number): boolean {
  const lanes = Array.from({ length: Math.min(laneCount, MOST_LANES) }, (_, lane) => LEFTMOST_LANE >> lane);
  return lanes.length > 0 && lanes.every((bit) => (mask & bit) !== 0);
}

function leftToRight(a: string, b: string): number {
  const place = (part: string): number =>
    ['left', 'center', 'right'].findIndex((side) => part.startsWith(side));
  return place(a) - place(b) || a.localeCompare(b);
}

/** What is closed on one side of the road. */
export interface Side {
  direction: Direction;
  everyLane: boolean;
  /** "left lane", "right exit ramp" */
  parts: string[];
}

export const sideSchema = z
  .object({
    direction: maybeText,
    laneCount: maybeNumber,
    laneClosures: maybeText,
    closedLaneTypes: z.array(z.string()).catch([]),
  })
  .transform((side): Side => ({
    direction: parseDirection(side.direction),
    everyLane: everyLaneIn(parseInt(side.laneClosures ?? '0', 16), side.laneCount ?? 0),
    parts: side.closedLaneTypes.map((part) => tidy(part).toLowerCase()).sort(leftToRight),
  }));

/** The one direction that these sides name, or both. */
export function directionOf(sides: Side[]): Direction {
  const [only = 'unknown', another] = new Set(sides.map(({ direction }) => direction));
  return another ? 'both' : only;
}

const list = new Intl.ListFormat('en-US');

function closedWords({ everyLane, parts }: Side): string {
  return `${everyLane ? 'all lanes' : list.format(parts)} closed`;
}

/** "Right lane closed", with each side's direction when there is more to tell apart than the heading says. */
export function laneWords(sides: Side[], heading: Direction): string {
  const closures = new Set(sides.map(closedWords));
  if (closures.size === 1 && directionOf(sides) === heading) return capitalise([...closures].join());
  const bySide = sides.map((side) => tidy(`${closedWords(side)} ${directionWords(side.direction)}`));
  return capitalise(bySide.sort().join('; '));
}
