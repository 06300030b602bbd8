import {
  asSentence,
  capitalise,
  compareConditions,
  CONDITION_WORDS,
  type Direction,
  directionWords,
  formatTime,
  type Stretch,
  type TimeView,
  TYPE_WORDS,
  ruleWords,
} from '@roads/core';
import { CONDITION_LOOKS, type Look, TYPE_LOOKS } from '@/constants/looks';
import { collect, type Some } from './collect';
import { type Coverage, doubtWords } from './coverage';
import { type ChainPost, type Post, type RouteReport, withoutEchoes } from './report';

export interface RouteSummary {
  /** "Closed at Vail Pass", "chains required", "icy": one line, with the gravest first. */
  parts: string[];
  /** The gravest thing in the line; null when it reports no problem. */
  look: Look | null;
  /** Why the line may not be the whole story, where the line doesn't say so itself. */
  caveat: string;
  /** What a car needs, one sentence for each rule in force. */
  carNeeds: string[];
}

const NAMED_CLOSURES = 2;

export const plural = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Agencies report each carriageway apart, and name its ends in the order of travel. */
function byPlace(posts: Post[]): { where: string; direction: Direction }[] {
  const places = collect(posts, ({ where }) => where.toLowerCase().split(' ').sort().join());
  return [...places.values()].map(([{ where, direction }, ...twins]) => ({
    where,
    direction: twins.every((twin) => twin.direction === direction) ? direction : 'both',
  }));
}

/** "eastbound at Vail Pass", for each place once. Both directions go without saying. */
export function placesWords(posts: Post[]): string[] {
  return byPlace(posts).map(({ where, direction }) =>
    `${direction === 'both' ? '' : directionWords(direction)}${where || ' in an unnamed place'}`.trim(),
  );
}

function closedWords(closures: Post[]): string {
  const places = placesWords(withoutEchoes(closures));
  const unnamed = places.length - NAMED_CLOSURES;
  const more = unnamed > 0 ? [`in ${plural(unnamed, 'more place')}`] : [];
  const parts = [...places.slice(0, NAMED_CLOSURES), ...more];
  const last = parts.pop();
  return `closed ${[...parts, parts.length > 0 ? `and ${last}` : last].join(', ')}`;
}

/** Each different rule once, with every report of it. A rule for all vehicles is under `cars`. */
export function chainRules(chains: ChainPost[], who: 'cars' | 'trucks'): Some<ChainPost>[] {
  const binding = chains.filter(({ vehicles }) => (vehicles === 'commercial') === (who === 'trucks'));
  return [...collect(binding, (post) => ruleWords(post).toLowerCase()).values()];
}

function chainsWords(chains: ChainPost[]): string {
  const forCars = chains.filter(({ vehicles }) => vehicles !== 'commercial');
  if (forCars.length === 0) return 'chains for trucks';
  const stated = forCars.filter(({ level }) => level !== TYPE_WORDS.chain_control);
  if (stated.length === 0) return 'chain control';
  const tiresWillDo = stated.every(({ level, requirement }) =>
    /traction (law|tire)/i.test(level || requirement),
  );
  return tiresWillDo ? 'chains or traction tires required' : 'chains required';
}

type Finding = [words: string, look: Look];

/** The gravest first. */
function findings({ closures, chains, incidents, segments }: RouteReport): Finding[] {
  const found: Finding[] = [];
  if (closures.length > 0) found.push([closedWords(closures), TYPE_LOOKS.closure]);
  if (segments.some(({ travelNotAdvised }) => travelNotAdvised))
    found.push(['travel not advised', TYPE_LOOKS.hazard]);
  if (chains.length > 0) found.push([chainsWords(chains), TYPE_LOOKS.chain_control]);

  const [worst] = [...new Set(segments.flatMap(({ condition, secondary }) => [condition, ...secondary]))]
    .filter((condition) => condition !== 'closed' && condition !== 'dry')
    .sort(compareConditions);
  if (worst === 'unknown') {
    const whole = segments.every(({ condition }) => condition === 'unknown');
    found.push([whole ? 'conditions unknown' : 'some conditions unknown', CONDITION_LOOKS.unknown]);
  } else if (worst) found.push([CONDITION_WORDS[worst].toLowerCase(), CONDITION_LOOKS[worst]]);

  const [first, another] = incidents;
  if (first && incidents.every(({ type }) => type === 'construction')) {
    found.push([plural(incidents.length, 'work zone'), TYPE_LOOKS.construction]);
  } else if (first && !another) {
    found.push([TYPE_WORDS[first.type].toLowerCase(), TYPE_LOOKS[first.type]]);
  } else if (first) {
    const noun = closures.length + chains.length > 0 ? 'other incident' : 'incident';
    found.push([plural(incidents.length, noun), TYPE_LOOKS.hazard]);
  }
  return found;
}

export function summarize(report: RouteReport, coverage: Coverage, view: TimeView): RouteSummary {
  const found = findings(report);
  const doubt = doubtWords(coverage, view);
  if (found[0]) {
    const parts = found.map(([words], index) => (index === 0 ? capitalise(words) : words));
    const carNeeds = chainRules(report.chains, 'cars').map(([rule]) => ruleWords(rule));
    return { parts, carNeeds, look: found[0][1], caveat: coverage.status === 'loading' ? '' : doubt };
  }
  const clear =
    doubt === '' && coverage.asOf && `No reported problems as of ${formatTime(coverage.asOf, view)}`;
  return { parts: [clear || doubt], look: null, caveat: '', carNeeds: [] };
}

export const stretchWords = ({ from, to }: Stretch): string => `${from.name} to ${to.name}`;

/** A route's row as one sentence. */
export function spokenSummary(
  route: { label: string; stretch?: Stretch | null },
  summary: RouteSummary,
): string {
  const name = route.stretch ? `${route.label}, ${stretchWords(route.stretch)}` : route.label;
  return [name, summary.parts.join(', '), ...summary.carNeeds, summary.caveat]
    .filter(Boolean)
    .map(asSentence)
    .join(' ');
}
