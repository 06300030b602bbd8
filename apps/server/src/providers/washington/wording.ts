import { type Condition, type Road, splitRouteId, toInstant } from '@roads/core';
import { DateTime } from 'luxon';
import { conditionsIn } from '../shared/condition-words';

/* WSDOT has no field for a closure, for lanes or for the real dates of work: all are in its text. */

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}';
const DATE = `\\b(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|${MONTH}\\.? \\d)`;
const CLOCK = '\\b\\d\\d?(?::\\d\\d)? ?[ap]\\.?m\\b';
const REPEATS =
  /\b(?:nightly|daily|(?:each|at) night|(?:day|night)time|week(?:days?|nights?|ends)|intermittent|occasional)/i;
const DATED = new RegExp(DATE, 'i');
const TIMED = new RegExp(`${DATE}|${CLOCK}|overnight|weekend|${REPEATS.source}`, 'i');
const FROM_SOME_TIME = new RegExp(`\\b(?:from|starting|beginning|on) (?:at |on )?(?:${DATE}|${CLOCK})`, 'i');

/** The phrase that WSDOT's software writes from an alert's own times. */
const STOCK_TIMES =
  /,? beginning at (\d\d?:\d\d [ap]m) on (\w+ \d\d?, \d{4}),? until (?:further notice|about \d\d?:\d\d [ap]m(?: on \w+ \d\d?, \d{4})?)/i;

const SENTENCE_END = new RegExp(`(?<=[.!?])(?<!\\b(?:[ap]\\.m|[nsew]|mt|st|ave|rd)\\.) (?=\\D)`, 'i');

export const sentencesOf = (text: string): string[] => text.split(SENTENCE_END);

/** When the work starts, where the stock phrase is all that the text says of time. */
export function stockStart(text: string, zone: string): string | null {
  const [, clock, date] = STOCK_TIMES.exec(text) ?? [];
  if (!clock || REPEATS.test(text)) return null;
  return toInstant(
    DateTime.fromFormat(`${date} ${clock}`, 'MMMM d, yyyy h:mm a', { zone, locale: 'en-US' }).toMillis(),
  );
}

/** The first sentence that says when; null when none does. */
export function timesIn(text: string): string | null {
  return sentencesOf(text).find((sentence) => TIMED.test(sentence)) ?? null;
}

/** "The bridge will close Monday." */
export function announcesAhead(text: string): boolean {
  const [first = ''] = sentencesOf(text.replace(STOCK_TIMES, ''));
  return DATED.test(first) && (/\bwill\b/i.test(first) || FROM_SOME_TIME.test(first));
}

const SHUT =
  /\b(?:(?:is|are|remains?|has been)(?: (?:now|still|temporarily|currently|fully|completely))* (?:closed|blocked)|(?:fully|completely) (?:blocked|blocking)|(?<=(?:\d|road(?:way)?|pass|boulevard|street|avenue|bound|directions|all lanes):? )closed|(?<=all lanes )blocked|(?<=blocking )all lanes)\b/i;
const NOT_THE_ROAD =
  /\b(?:lanes?|(?:on|off)?ramps?|(?<!(?:at|near|from|to|and|between) )exits?|shoulders?|rest area|park (?:and|&) ride|sidewalk|trail|pedestrian|scale|weigh station|access|collector)\b/i;
const ALL_LANES = /\ball (?:\w+bound )?lanes\b/gi;
/** "near Ramp To I-5", "(exit 34)" and "Panoramic Lane" are landmarks, not what is closed. */
const LANDMARKS =
  /\bnear (?:[A-Z][\w-]* ?){1,6}|\((?:[^()]{1,80})\)(?<!\(SR-? ?\d{1,3}\))|\b(?!Left|Right|One|Single|Express)[A-Z][a-z]+ Lane\b/g;
const ONLY_FOR_SOME = /^ to (?:all )?(?:oversize|trucks|commercial|vehicles over|pedestrians|bicyc|high)/i;

function namesRoad(subject: string, { routeId }: Road): boolean {
  if (routeId === null) return true;
  const number = parseInt(splitRouteId(routeId).number);
  return new RegExp(
    `\\b(?:I|US|SR|Interstate|Route|Highway)[ -]?${number}A?\\b|\\b(?:(?:the|have|^) ?(?:road|roadway|highway|pass)|traffic|pass):? $`,
    'i',
  ).test(subject);
}

/** Whether the text says that this road itself is shut now. */
export function saysClosed(text: string, road: Road): boolean {
  const sentences = sentencesOf(text.replace(STOCK_TIMES, '').replace(LANDMARKS, ''));
  const isOnRamp = /ramp\b/i.test(sentences[0] ?? '');
  return sentences.some((sentence, index) => {
    const verb = SHUT.exec(sentence);
    if (!verb || REPEATS.test(sentence) || (isOnRamp && index > 0)) return false;
    const [subject, rest] = [sentence.slice(0, verb.index), sentence.slice(verb.index + verb[0].length)];
    const [when = ''] = rest.split(/\bdue to\b/i);
    if (DATED.test(when) && FROM_SOME_TIME.test(when)) return false;
    if (ONLY_FOR_SOME.test(rest) || /\bwill (?!have road)/i.test(subject)) return false;
    if (NOT_THE_ROAD.test(subject.replace(ALL_LANES, ''))) return false;
    return /all lanes/i.test(sentence) || namesRoad(subject, road);
  });
}

const LANES =
  /\b((?:(?:one|two|three|four) )?(?:left|right|center|HOV)(?: (?:two|three))? lanes?) (?:is|are) (blocked|closed)|\bblocking the ((?:\w+ ){1,2}lanes?)/i;

/** "left lane blocked" */
export function lanesIn(text: string): string | null {
  const [found, lanes, state = 'blocked', blockedLanes] = LANES.exec(text) ?? [];
  return found ? `${lanes ?? blockedLanes} ${state}` : null;
}

/** "Closed" is left to `saysClosed`, which knows what is closed and when. */
export function surfaceIn(text: string): Condition[] {
  return conditionsIn(text).filter((condition) => condition !== 'closed');
}
