import { NUMBERED_ROAD, splitRouteId, systemOf } from './roads';
import { regionOf } from './schemas/feeds';
import { tidy } from './text';

/** Tests a row's route id and, lazily, its words (road name, place and so on). */
export type RoadSearch = (routeId: string | null, words: () => string) => boolean;

function hasEvery(terms: string[], words: () => string): boolean {
  if (terms.length === 0) return true;
  const text = words().toLowerCase();
  return terms.every((term) => text.includes(term));
}

const termsOf = (text: string): string[] => text.split(' ').filter(Boolean);

/**
 * "80", "i80" and "Interstate 80" find I-80 and never I-880; "80 donner" narrows it; "donner" searches
 * the words alone.
 */
export function roadSearch(query: string): RoadSearch {
  const text = tidy(query).toLowerCase();
  const [, prefix = text, digits, letters = '', rest = ''] = NUMBERED_ROAD.exec(text) ?? [];
  const [allTerms, otherTerms] = [termsOf(text), termsOf(rest)];
  const wholeNumber = new RegExp(`\\b${digits}${letters}\\b`, 'i');
  const verdicts = new Map<string, boolean | null>();

  /** Null when the query names no route of this row's region. */
  function matchRoute(routeId: string): boolean | null {
    const wanted = systemOf(prefix, regionOf(routeId));
    if (wanted === null) return null;
    const { system, number } = splitRouteId(routeId);
    if (wanted !== 'any' && wanted !== system) return false;
    if (digits === undefined) return true;
    const isDirection = /^[nsew]b?$/.test(letters);
    return number.toLowerCase() === digits + letters || (isDirection && number === digits);
  }

  return (routeId, words) => {
    if (text === '') return true;
    if (routeId === null) {
      if (digits === undefined) return hasEvery(allTerms, words);
      return prefix !== '' && hasEvery(allTerms, words) && wholeNumber.test(words()) && !systemOf(prefix, '');
    }
    if (!verdicts.has(routeId)) verdicts.set(routeId, matchRoute(routeId));
    const verdict = verdicts.get(routeId) ?? null;
    return verdict === null ? hasEvery(allTerms, words) : verdict && hasEvery(otherTerms, words);
  };
}
