import { clip, parseDirection, parseRoad, type Road, type RoadNaming, tidy } from '@roads/core';
import { unshout } from '../shared/prose';

/** An operator sometimes types the whole report into the name. */
const LONGEST_NAME = 60;

/** Arizona's "202-LOOP", "Loop 101" and "L-303" are state routes, and not side roads of one. */
const CITY_LOOP = /\b(?:([123]0[123])[ -]loop|l(?:oop)?[ -]?([123]0[123]))\b/gi;

/** "I-15 North of Nephi" and "I10 @ S 40TH ST" name no direction, so only a whole word for one counts. */
const HEADING = /\b(?:(?:north|south|east|west)bound|[NSEW]B)\b/i;

/** The route in "HWY-2 Eastbound", "W BASELINE RD / I10" or "Little Cottonwood (SR-210)"; else a local road. */
export function roadIn(name: string, naming: RoadNaming): Road {
  const text = tidy(name).replace(CITY_LOOP, 'SR-$1$2');
  for (const part of text.split(/[@/()]/)) {
    const road = parseRoad(part, naming);
    if (road.routeId !== null) return { ...road, direction: parseDirection(HEADING.exec(part)?.[0]) };
  }
  return { roadway: clip(unshout(text), LONGEST_NAME), routeId: null, direction: 'unknown' };
}

/** "HWY-121" inside a text, as locals write it. */
export function withLocalNames(text: string, naming: RoadNaming): string {
  return text.replace(/\bHWY-\d+/g, (name) => parseRoad(name, naming).roadway);
}
