import { looseBoolean, looseText, tidy } from '@roads/core';
import { maybeNumber } from '../shared/fields';
import { unshout } from '../shared/prose';

/** How the fields that Caltrans's files share are read. A bad optional value is a missing one. */

export const CALTRANS_ENCODING = 'latin1';

export const caltransText = looseText
  .transform((text) => (/^\s*not reported\s*$/i.test(text) ? '' : tidy(text)))
  .catch('');
export const inService = looseBoolean.catch(true);

/** Unlike a postmile, this runs the whole route. Zero is written where it is unknown. */
export const routeMile = maybeNumber.transform((mile) => mile || null);

const SIDES = { n: 'north', s: 'south', e: 'east', w: 'west' };
const sideOf = (letter: string): string => SIDES[letter.toLowerCase() as keyof typeof SIDES];

/** A place with the radio shorthand spelled out: "JWO ELM RD" is "just west of Elm Rd". */
export function spellOut(place: string): string {
  return unshout(place)
    .replace(
      /^(j?)([nsew])\/?o /i,
      (_, just: string, side: string) => `${just && 'just '}${sideOf(side)} of `,
    )
    .replace(/\b(?:RD|HWY)\b/g, unshout);
}

/** "between Kingvale and Truckee", or the one place there is. */
export function spanWords(from: string, to: string): string {
  return from && to && from !== to ? `between ${from} and ${to}` : from || to;
}

export const listWords = (words: string[]): string => LIST.format(words);
const LIST = new Intl.ListFormat('en-US');
