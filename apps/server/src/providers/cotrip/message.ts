import { asSentence, capitalise, tidy } from '@roads/core';
import { plainText } from '../shared/prose';
import { placeOf } from './places';

/** A traveller information message, taken apart. */
export interface Message {
  location: string;
  /** COtrip's own sentences on what is happening, which are worded alike from one event to the next. */
  summary: string;
  /** The summary, the operator's comment and the cross streets. */
  description: string;
  /** The dates in words, for an event that has them in no other form. */
  dates: string;
}

const OPENING =
  /^((?:between|at) .{1,300}?)(?: (?:at|from) mile point [\d.]*\d(?: to mile point [\d.]*\d)?)\.(?: |$)/i;
const OPENING_WITHOUT_MILES = /^((?:between|at) .{1,300}?)\.(?: |$)/i;
/** "Starting tomorrow at 9:00AM MST until…" is reworded as the day nears, with nothing having changed. */
const RELATIVE_DATES = /(?:^| )(?:Starting|Until) [^.]{0,160}\d ?[AP]M[^.]{0,20}(?:\.|$)/gi;
/** "Road closed expect delays due to a crash." */
const RUN_ON = /(?<=\w) expect delays( due to [^.]{1,80})?\./;
const INTERNAL_ERROR = /^511 event cannot be created/i;

type Part = Omit<Message, 'description'> & { comment: string; landmarks: string };

function readPart(text: string, miles: number): Part {
  const [generated = '', ...comments] = plainText(text).split(/ ?\bComment: ?/i);
  const [told = '', dates = ''] = generated.split(/ ?Full schedule below: ?/i);
  const [opening = '', place] = OPENING.exec(told) ?? OPENING_WITHOUT_MILES.exec(told) ?? [];
  const summary = tidy(told.slice(opening.length).replace(RELATIVE_DATES, '')).replace(
    RUN_ON,
    '$1. Expect delays.',
  );
  const { location, landmarks } = place ? placeOf(place, miles) : { location: '', landmarks: '' };
  return { location, summary, dates, comment: capitalise(comments.join(' ')), landmarks };
}

/** `miles` is the length of the stretch. */
export function readMessage(text: string | null, miles: number): Message {
  // An event on both sides of the road is told twice, the second time from the other end.
  const [first = '', ...others] = (INTERNAL_ERROR.test(text ?? '') ? '' : (text ?? '')).split(
    /<br ?\/?>(?=between |at )/i,
  );
  const main = readPart(first, miles);
  const parts = [main, ...others.map((other) => readPart(other, miles))];
  const said = new Set([...parts.flatMap(({ summary, comment }) => [summary, comment]), main.landmarks]);
  const { location, summary, dates } = main;
  return { location, summary, dates, description: tidy([...said].map(asSentence).join(' ')) };
}
