import { asSentence, capitalise, tidy } from '@roads/core';
import { plainText, unshout } from '../shared/prose';
import type { EventRow } from './row';

/** DriveBC writes "Highway 5 (Coquihalla), northbound. Flooding between A and B for 3 km (Hope). Road closed." */
export interface Description {
  /** "Highway 5 (Coquihalla)" */
  road: string;
  /** "Flooding" */
  cause: string;
  location: string;
  /** The text without what the record's other fields say. */
  text: string;
  /** The text without its place, where a name such as Dry Gulch would read as a condition. */
  facts: string;
}

/** These move on every restamp. */
const STAMP_SENTENCES = /(?:Next update time|Last update[d:])[^.]{0,60}\./gi;
const CUT_MARK = '[Truncated] ';
const OWN_ID = /\([A-Z]+-\d+\)$/;

const ROAD_SENTENCES = [
  /^(.{1,80}?), (?:in both directions|(?:north|south|east|west)bound)\. /i,
  /^(.{1,80}?)(?<!\b(?:Mt|Ft|No))\. /i,
];

/** A place's name can hold a full stop, so a clause that ends in a length is tried first. */
const PLACE_CLAUSES = [
  /^([^.]{1,80})\.?? (between .{1,160}?)( for [\d.]+ km)(?: \((.{1,160}?)\))?\.(?: |$)/i,
  /^([^.]{1,80}?)\.? ((?:between|at) (?:[^.]|\.(?! )|(?<=\b(?:Mt|Ft|No))\.){1,160}?)()(?: \(([^()]{1,160})\))?(?<!\b(?:Mt|Ft|No))\.(?: |$)/i,
];

function firstMatch(patterns: RegExp[], text: string): string[] {
  return patterns.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
}

const DISTANCE = /^[\d.]+(?: to [\d.]+)? km /;

/** Beyond this, a stretch is no longer in the one town that is named. */
const TOWN_KM = 15;

/** The towns in brackets mean more to a traveller than the cross streets before them. */
function locationOf(streets: string, length: string, towns: string | undefined): string {
  if (!towns) return streets;
  const [, from, to] = /^(.*?\D) to (.+)$/.exec(towns) ?? [];
  if (from && to)
    return DISTANCE.test(from) || DISTANCE.test(to) ? `from ${from} to ${to}` : `between ${from} and ${to}`;
  if (DISTANCE.test(towns)) return `about ${towns}`;
  const town = towns.replace(/ - (?:District|City)$/, '');
  const isWider = Number(/[\d.]+/.exec(length)?.[0]) > TOWN_KM;
  return isWider || streets.includes(town) || town.endsWith('Border') ? streets : `${streets} in ${town}`;
}

function statedPlace(road: EventRow['roads'][number] | undefined): string {
  const [from, to] = [tidy(road?.from), tidy(road?.to)];
  // With no far end, newer events give the highway's other name.
  if (to === '' && from.endsWith('Highway')) return '';
  return to && from && !from.includes(to) ? `between ${unshout(from)} and ${unshout(to)}` : unshout(from);
}

const SHOUTED_RUN = /\b[A-Z\d]*[A-Z]{4}(?: [A-Z\d]+\b){1,20}|\b[A-Z\d]{1,3} [A-Z]{5,}\b/g;

/**
 * DriveBC cuts a text at 500 characters. The unfinished sentence stays, unless it is the last-updated
 * stamp or a next-update one that has lost its time.
 */
function mended(text: string): string {
  if (!text.startsWith(CUT_MARK)) return text;
  const whole = text.slice(CUT_MARK.length);
  if (whole.endsWith('.')) return whole;
  const tail = whole.slice(whole.lastIndexOf('. ') + 2);
  const begins = (words: string): boolean => tail.startsWith(words) || words.startsWith(tail);
  const saysNothing = begins('Last updated') || (begins('Next update time') && !/\d [AP]M/.test(tail));
  return saysNothing ? whole.slice(0, -tail.length) : `${whole.replace(/(?<=\d [AP]M) [A-Z]{1,3}$/, '')}…`;
}

export function describe({ id, description, roads: [stated] }: EventRow): Description {
  const whole = tidy(mended(plainText(description)).replace(OWN_ID, '').replace(STAMP_SENTENCES, ''));
  const leadsWithRoad = id.startsWith('DBC') || (stated?.name != null && whole.startsWith(stated.name));
  const [roadSentence = '', road = ''] = leadsWithRoad ? firstMatch(ROAD_SENTENCES, whole) : [];
  const body = whole.slice(roadSentence.length).replace(SHOUTED_RUN, unshout);
  const [clause, cause, streets, length = '', towns] = firstMatch(PLACE_CLAUSES, body);
  if (!clause || !cause || !streets) {
    return { road, cause: body.split('. ')[0] ?? '', location: statedPlace(stated), text: body, facts: body };
  }
  const rest = body.slice(clause.length);
  const place = streets.replace(/^./, (first) => first.toLowerCase());
  return {
    road,
    cause,
    location:
      place === `at ${road}`
        ? ''
        : locationOf(place, length, towns)
            .replace(/^at (?=[\d.]+ km)/, 'about ')
            .replace(/^at /, ''),
    text: capitalise(`${cause} ${place}${length}. ${rest}`),
    facts: `${asSentence(cause)} ${rest}`,
  };
}
