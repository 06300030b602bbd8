import { asSentence, capitalise, parseRoad, placeWords, type RoadNaming, sameWords, tidy } from '@roads/core';
import { unshout } from '../shared/prose';
import { withLocalNames } from './road-names';

/** An event's description, taken apart. */
export interface Told {
  /** "Bridge Repair", "Crash on the right shoulder". Empty when the text isn't in a form we know. */
  what: string;
  location: string;
  /** Without the road and the cross streets, which have fields of their own. */
  text: string;
  miles: number[];
  onRamp: boolean;
}

/** The event's own start and end, written out again. */
const DATE_RANGE = /(?:\d\d?\/\d\d?\/\d{4} \d\d?:\d\d [AP]M(?: to )?){1,2}/g;
const HEADING = /^ (?:(?:north|south|east|west)bound|(?:in|out)bound|(?:in )?(?:both|all) directions)\b/i;
/** A stop that is no abbreviation's and outside brackets. "St." ends a place only before the editor's next words. */
const PLACE_END =
  /(?:(?<!\b(?:Rte|Ste?|Mt|Jct|No|[A-Z])) ?\. |(?<!Rte)\. (?=All |Lane|\d|\w+(?: \w+)?:)|[,;] )(?![^()]{0,60}\))|\.?$/;
const LONGEST_PLACE = 160;
const MILEPOST = / ?\(MP (\d+(?:\.\d+)?)\)/g;
/** New Brunswick's inventory numbers: "Salmon River #1 (Chipman) S081". */
const STRUCTURE_CODE = / #\d+(?:\.\d+)?| (?!US|SR)(?:[A-HJ-Z]\d{3}|[A-Z]{2}\d\d)\b| \(Closed [^()]*\)/g;
const RAMP_CLOSED = /\bramps? (?:(?:to|from) [^.]{1,60} )?(?:is |are |will be )?clos/i;

function locationOf(place: string): string {
  const text = tidy(place.replace(MILEPOST, '').replace(STRUCTURE_CODE, ''))
    .replace(
      /\b(\d+) m (?=Beyond|Before|\w+ of)/g,
      (_, metres: string) => `${Math.max(1, Math.round(Number(metres) / 100)) / 10} Km `,
    )
    .replace(/\bKm (?:Beyond|Before|\w+ of)\b|'S\b/g, (words) => words.toLowerCase());
  const [, from, to] = /^from (.+?) to (.+)$/i.exec(text) ?? [];
  if (from === undefined || to === undefined) return text.replace(/^at /i, '');
  return sameWords(from, to) ? from : `between ${from} and ${to}`;
}

/** "Paving on HWY-2 Eastbound from A to B. Activities: …", as the platform's own editor writes it. */
function fromEditor(text: string, roadName: string): Told | null {
  const lower = text.toLowerCase();
  const lead = [` on ramp from ${roadName}`, ` on ${roadName}`].find((words) =>
    lower.includes(words.toLowerCase()),
  );
  if (roadName === '' || lead === undefined) return null;
  const at = lower.indexOf(lead.toLowerCase());
  const after = text.slice(at + lead.length).replace(HEADING, '');
  const end = PLACE_END.exec(after);
  if (!end || end.index > LONGEST_PLACE || /^\w/.test(after)) return null;
  const [what, place] = [text.slice(0, at), after.slice(0, end.index)];
  const rest = after
    .slice(end.index + end[0].length)
    .replace(/(?<=[^.]) (?=Activities:|\w+ Restriction:)/g, '. ')
    .replace('Activities: ', '');
  const onRamp = lead.startsWith(' on ramp from');
  const location = onRamp ? tidy(`the ramp ${locationOf(place)}`) : locationOf(place);
  // "Bridge Repair" goes on to say which bridge.
  const isAtStructure = place.search(STRUCTURE_CODE) >= 0 && !location.startsWith('between');
  return {
    what,
    location,
    text: tidy(
      `${asSentence(what + (isAtStructure ? placeWords(location) : ''))} ${asSentence(capitalise(rest))}`,
    ),
    miles: onRamp ? [] : [...place.matchAll(MILEPOST)].map(([, mile]) => Number(mile)),
    onRamp: onRamp || RAMP_CLOSED.test(what),
  };
}

/** "I10 @ S 40TH ST WB ON ,PHX - AccidentIncident - injury accident", passed on from a fire dispatcher. */
function fromDispatch(text: string, naming: RoadNaming): Told | null {
  const [where = '', call] = text.split(' - AccidentIncident - ');
  if (call === undefined) return null;
  const what = capitalise(call.replace(/ On .*/, ''));
  const streets = where.split(/[@/]/).map((part) => tidy(part.replace(/(?:[[,]| [NSEW]B\b| TE$).*/, '')));
  const crossing = streets.find((street) => parseRoad(street, naming).routeId === null) ?? streets[1] ?? '';
  return { what, location: unshout(crossing), text: asSentence(what), miles: [], onRamp: false };
}

export function readDescription(description: string, roadName: string, naming: RoadNaming): Told {
  const text = tidy(description.replace(DATE_RANGE, ''));
  const told = fromDispatch(text, naming) ??
    fromEditor(text, roadName) ?? {
      what: '',
      location: '',
      text,
      miles: [],
      onRamp: RAMP_CLOSED.test(text.split('. ')[0] ?? ''),
    };
  return {
    ...told,
    location: withLocalNames(told.location, naming),
    text: withLocalNames(told.text, naming),
  };
}
