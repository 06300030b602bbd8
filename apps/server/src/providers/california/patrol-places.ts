import { parseRoad, type Road, type RoadNaming } from '@roads/core';
import { unshout } from '../shared/prose';
import { spellOut } from './fields';

export interface PatrolPlace extends Road {
  location: string;
  /** A ramp or connector is named, so a closure may be of that alone. */
  namesRamp: boolean;
}

const RAMP = /\b(?:o[fn]r|con|trans|ramp)\b/i;
const HOUSE_NUMBER = /^\d+(?:-\d+)? +(?=\S)/;
/** "Mm89 S Pla 9.00" is a county's mile marker on route 89. Its letter is no direction of travel. */
const MILE_MARKER = /^mm ?(\d+)\b/i;
/** "Nb I5 Jno Sr99": a road, then what it is just north of. */
const JUST_BEYOND = /\s+(?=j[nsew]o\s)/i;
/** "No" and "So" say north or south of the cross road. */
const SIDE = /\s([nsew])o\s*$/i;
const ROUTE = /\b(?:i|us|sr)-?\d+\b/gi;

/** The cross road as it is signed, without the ramp, the side and the dispatcher's codes. */
function crossRoad(text: string, naming: RoadNaming): string {
  const name = text
    .replace(/\(.*|,.*| - .*/, '')
    .replace(/(?: +(?:o[fn]r|con|[nsew][ob]?))+ *$/i, '')
    .trim()
    .replace(/(?<= (?:Ave|Blvd|Dr|Rd|St)) [A-Z][a-z]$/, '');
  const routes = name.match(ROUTE) ?? [];
  const first = routes.length > 1 ? name.replace(/(\d) .*/, '$1') : name;
  return spellOut(first).replace(ROUTE, (route) => parseRoad(route, naming).roadway);
}

/** Of "Sr91 E Us101 S Con", the road that it leaves: "Sr91 E". */
function mainRoad(text: string, naming: RoadNaming): Road {
  const name = text.replace(HOUSE_NUMBER, '').replace(/`/g, '').trim();
  const [, marked] = MILE_MARKER.exec(name) ?? [];
  const road = parseRoad(marked ?? name, naming);
  return road.routeId ? road : { ...road, roadway: unshout(name.replace(/(?: [nsew])? o[fn]r$/i, ' ramp')) };
}

/** The dispatcher's own words are never shown, but "SB 99 …" there names the road of a log with a bare address. */
function roadInNote(note: string, naming: RoadNaming): Road | null {
  const road = parseRoad(/^[nsew]b (?:i|us|sr)?-?\d+\b/i.exec(note)?.[0], naming);
  return road.routeId && naming.routes.has(road.routeId.split(':')[1] ?? '') ? road : null;
}

/** Reads a log's `Location`: "I80 E / Richards Blvd", "2400 MM89 N SIE 24.00", or a street address. */
export function patrolPlace(text: string, note: string, naming: RoadNaming): PatrolPlace {
  const [first = '', cross = ''] = text.includes('/') ? text.split('/') : text.split(JUST_BEYOND);
  const namesRamp = RAMP.test(`${text} ${note}`);
  const road = mainRoad(first, naming);
  if (road.routeId === null && RAMP.test(first)) {
    const joined = parseRoad(cross.trim(), naming);
    if (joined.routeId) return { ...joined, location: road.roadway, namesRamp };
  }
  const noted = road.routeId === null && cross === '' ? roadInNote(note, naming) : null;
  if (noted) return { ...noted, location: `near ${road.roadway}`, namesRamp };

  // "Sr99 S / Sr99 S Sr43 S Con" repeats the road before naming the one that it joins.
  const beyond = cross.trim().toLowerCase().startsWith(`${first.trim().toLowerCase()} `);
  const name = crossRoad(
    cross
      .trim()
      .slice(beyond ? first.trim().length : 0)
      .trim(),
    naming,
  );
  const side = (SIDE.exec(first) ?? SIDE.exec(cross))?.[1];
  return { ...road, location: side && name ? spellOut(`${side}o ${name}`) : name, namesRamp };
}
