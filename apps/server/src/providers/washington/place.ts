import { tidy } from '@roads/core';
import { unshout } from '../shared/prose';

const WORD = "(?:Mt\\.|St\\.|[A-Z\\d][\\w'/-]*)";
const NAME = `(?:the )?((?!MP\\b|Milepost)${WORD}(?: (?:of )?${WORD}){0,5})`;
const MILE = '(?: \\((?:MP|milepost|exit) [\\d.]+\\))';

const FROM_TO = [
  new RegExp(`near ${NAME} to milepost [\\d.]+ near ${NAME}`),
  new RegExp(`\\(${NAME} to ${NAME}(?: gate)?\\)`),
  new RegExp(`\\b(?:from|between|at) ${NAME}${MILE}? (?:to|and) ${NAME}`),
];
const NEAR = new RegExp(`\\b(near|just (?:north|south|east|west) of) ${NAME}|\\bat ${NAME}${MILE}`);
const TOWN = new RegExp(
  `\\b(in|(?:north|south|east|west) of) (?!State Route)([A-Z][a-z]+(?: [A-Z][a-z]+){0,3})\\b`,
);
const PASS = /\b(?:Loup )?[A-Z][a-z]+ Pass\b(?! Bridge)/;
/** Times and dates are capitalised too: "from 9 to 5", "from Monday to Friday". */
const NOT_A_PLACE =
  /^[\d:.]+(?: [AP]M)?$|day\b|^(?:Jan|Feb|March|April|May\b|June|July|Aug|Sep|Oct|Nov|Dec(?:\b|ember))/;

export interface Located {
  text: string;
  /** The start location's own description, such as "S COLDWATER CREEK". */
  landmark: string | null;
  startMile: number | null;
  endMile: number | null;
}

function namedPlace({ text, landmark }: Located): string {
  const pass = PASS.exec(text.slice(0, 80))?.[0];
  if (pass) return pass;
  for (const pattern of FROM_TO) {
    const [, from, to] = pattern.exec(text) ?? [];
    if (from && to && !NOT_A_PLACE.test(from) && !NOT_A_PLACE.test(to)) return `between ${from} and ${to}`;
  }
  const [, relation, near, at] = NEAR.exec(text) ?? [];
  if (at ?? near) return at ?? `${relation} ${near}`;
  if (landmark && !/^\s*bridge end/i.test(landmark)) return unshout(tidy(landmark));
  const [, side, town] = TOWN.exec(text) ?? [];
  return town && !NOT_A_PLACE.test(town) ? `${side} ${town}` : '';
}

/** A few words for where an alert is: names from its text if there are any, else mileposts. */
export function placeOf(alert: Located): string {
  const named = namedPlace(alert).replace(/\b[NS][ew]\b/g, (quadrant) => quadrant.toUpperCase());
  const miles = [alert.startMile, alert.endMile].flatMap((mile) => (mile === null ? [] : Math.round(mile)));
  if (named || miles.length === 0) return named;
  const [low, high] = [Math.min(...miles), Math.max(...miles)];
  return high - low > 1 ? `between milepost ${low} and milepost ${high}` : `milepost ${miles[0]}`;
}
