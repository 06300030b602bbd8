import type { Direction } from './schemas/common';
import type { Route } from './schemas/feeds';
import { tidy } from './text';

/** How one region names its roads. */
export interface RoadNaming {
  regionId: string;
  /** The state's postal code, which also names its routes: "CO 9". */
  postal: string;
  /** What locals put before a state route's number: "CO ", "SR-", "Hwy ". */
  statePrefix: string;
  /** The maintained route list: "I-70", "US-6", "SR-9". */
  routes: ReadonlySet<string>;
}

export interface Road {
  roadway: string;
  routeId: string | null;
  /** What the name itself says, as in "I-70E" or "HWY-2 Eastbound". */
  direction: Direction;
}

export type RouteSystem = 'I' | 'US' | 'SR';
const GROUPS = { I: 'interstate', US: 'us', SR: 'state' } as const;
const SYSTEMS = Object.keys(GROUPS) as RouteSystem[];

const HIGHWAY = '(?:highway|hwy|route|rte|rt)';
const SYSTEM_WORDS: [RouteSystem | 'any', RegExp][] = [
  ['I', new RegExp(`^(?:i|ih|interstate)${HIGHWAY}?$`)],
  ['US', new RegExp(`^us${HIGHWAY}?$`)],
  ['SR', new RegExp(`^(?:sr|sh|state(?:road|${HIGHWAY}))$`)],
  ['any', new RegExp(`^${HIGHWAY}?$`)],
];

/** The system that the words before a number name: `any` for "Highway" or nothing, null for other words. */
export function systemOf(words: string, postal: string): RouteSystem | 'any' | null {
  const word = words.toLowerCase().replace(/[^a-z]/g, '');
  const named = SYSTEM_WORDS.find(([, pattern]) => pattern.test(word))?.[0];
  return named ?? (word.replace(new RegExp(`${HIGHWAY}$`), '') === postal.toLowerCase() ? 'SR' : null);
}

const COMPASS = { n: 'NB', s: 'SB', e: 'EB', w: 'WB' } as const;
const ONE_WAY = /^(?:([nsew])b?|(n)orth(?:bound)?|(s)outh(?:bound)?|(e)ast(?:bound)?|(w)est(?:bound)?)$/;
const BOTH_WAYS = /^(?:b|both(?:ways|directions)?|all(?:directions)?|northsouth|eastwest|nbsb|ebwb)$/;

/** "EB", "e", "East", "Eastbound", "Both Directions", "North / South". */
export function parseDirection(text: string | null | undefined): Direction {
  const word = (text ?? '').toLowerCase().replace(/[^a-z]/g, '');
  if (BOTH_WAYS.test(word)) return 'both';
  return ONE_WAY.test(word) ? COMPASS[word[0] as keyof typeof COMPASS] : 'unknown';
}

/** Words, then a number with an optional letter, then the rest. "4th St" is no route. */
export const NUMBERED_ROAD =
  /^([a-z. ]*?)[\s\p{Pd}#_]*0*(\d{1,4})(?!st|nd|rd|th)([a-z]{0,2})(?![a-z\d])(.*)$/iu;

/** These share a number with a route but are another road, so closing one doesn't close the route. */
const SIDE_ROAD =
  /^\W*(?:bus(?:iness)?|bl|spur|loop|byp(?:ass)?|frontage|service r(?:oa)?d|alt(?:ernate)?)\b/i;

function routeLabel(system: RouteSystem, number: string, { statePrefix }: RoadNaming): string {
  return system === 'SR' ? `${statePrefix}${number}` : `${system}-${number}`;
}

/** "Highway 50" is US-50 where the list has that and no other route 50. */
function listedSystem(number: string, { routes }: RoadNaming): RouteSystem {
  const [only, another] = SYSTEMS.filter((system) => routes.has(`${system}-${number}`));
  return only && !another ? only : 'SR';
}

/** Reads a road's name in any agency's spelling. Anything that is no numbered route is a local road. */
export function parseRoad(name: string | null | undefined, naming: RoadNaming): Road {
  const text = tidy(name);
  const local: Road = { roadway: text, routeId: null, direction: 'unknown' };
  const [, lead = '', afterLead = text] = /^([nsew]b|(?:north|south|east|west)bound) (.+)$/i.exec(text) ?? [];
  const [, words = '', digits, letters = '', rest = ''] = NUMBERED_ROAD.exec(afterLead) ?? [];
  const named = digits === undefined ? null : systemOf(words, naming.postal);
  if (digits === undefined || named === null || SIDE_ROAD.test(`${letters} ${rest}`)) return local;
  // A bare number with words after it is a street address.
  if (words === '' && rest !== '' && parseDirection(rest) === 'unknown') return local;

  const lettered = digits + letters.toUpperCase();
  const isListed = SYSTEMS.some((system) => naming.routes.has(`${system}-${lettered}`));
  const lettersDirection = isListed || /^b$/i.test(letters) ? 'unknown' : parseDirection(letters);
  const number = lettersDirection === 'unknown' ? lettered : digits;
  const system = named === 'any' ? listedSystem(number, naming) : named;
  const hints = [lettersDirection, parseDirection(lead), parseDirection(/[a-z]+/i.exec(rest)?.[0])];
  return {
    roadway: routeLabel(system, number, naming),
    routeId: `${naming.regionId}:${system}-${number}`,
    direction: hints.find((direction) => direction !== 'unknown') ?? 'unknown',
  };
}

export function splitRouteId(routeId: string): { system: RouteSystem; number: string } {
  const [system, number = ''] = routeId.slice(routeId.indexOf(':') + 1).split('-');
  return { system: system as RouteSystem, number };
}

/** Interstates, then US routes, then state routes, each by number. */
export function compareRouteIds(a: string, b: string): number {
  const [left, right] = [splitRouteId(a), splitRouteId(b)];
  return (
    SYSTEMS.indexOf(left.system) - SYSTEMS.indexOf(right.system) ||
    parseInt(left.number) - parseInt(right.number) ||
    Number(a > b) - Number(a < b)
  );
}

export function routeOf(id: string, naming: RoadNaming): Route {
  const { system, number } = splitRouteId(id);
  return { id, label: routeLabel(system, number, naming), group: GROUPS[system] };
}

/** The maintained list joined with the route ids seen in the region's feeds. */
export function routeList(naming: RoadNaming, seen: Iterable<string>): Route[] {
  const listed = [...naming.routes].map((key) => `${naming.regionId}:${key}`);
  return [...new Set([...listed, ...seen])].sort(compareRouteIds).map((id) => routeOf(id, naming));
}

const DIRECTION_WORDS: Record<Direction, string> = {
  NB: 'northbound',
  SB: 'southbound',
  EB: 'eastbound',
  WB: 'westbound',
  both: 'both directions',
  unknown: '',
};

/** "eastbound", "both directions", or nothing. */
export function directionWords(direction: Direction): string {
  return DIRECTION_WORDS[direction];
}

/** Whether something in `direction` concerns a traveller who goes `wanted`. Both and unknown always do. */
export function affectsDirection(direction: Direction, wanted: Direction | null | undefined): boolean {
  return !wanted || direction === wanted || direction === 'both' || direction === 'unknown';
}
