import { compareConditions, type Condition, type IncidentType } from '@roads/core';

const PATCHY = '(?:spots?|patch(?:es|y)?|sections?|areas|stretches|(?:in|at) (?:places|spots|areas|times))';
const PARTLY = '(?:partly|partially|ptly|patchy|scattered|isolated|some|(?:spots|patches|areas|sections) of)';
const ICE = '(?:(?:black )?ice|icy|frosty?|slick|slippery)';

/**
 * Each phrase is used up by the first row that matches it, so the narrow ones come first: "icy spots" is not
 * also "icy", nor "blowing snow" also "snow". A null row uses up words that don't describe the road.
 */
const PHRASES = (
  [
    [null, '(?:no|not|free of|clear of) (?:ice|icy|snow|rain|wind|fog|closed|closures?)(?: or \\w+)?'],
    [null, '(?:snow|winter) (?:tires|tyres|plows?|removal|sheds?)|shoulders? (?:ice snow|ice|snow)'],
    [null, '(?:lanes?|ramps?|shoulders?|exits?|rest areas?) (?:is |are )?(?:closed|closures?)'],
    [null, 'closed to (?:all )?(?:oversized?|trucks|commercial|high profile|semis?)|(?:light|calm) winds?'],
    ['closed', 'closed|closure|impassable'],
    ['rock_slide', '(?:rock|mud|land) ?slides?|rock ?fall|fall(?:ing|en) rocks?'],
    ['icy_spots', `${ICE} (?:covered )?${PATCHY}|${PARTLY} (?:(?:covered|cvd) (?:with )?)?${ICE}`],
    ['icy', `${ICE}|freezing (?:rain|drizzle)|sleet|glazed?`],
    ['drifted_snow', 'drift(?:ed|ing|s)(?: snow)?|snow ?drifts?'],
    ['blowing_snow', 'blowing(?: (?:and|or))?(?: snow|(?= ~))|(?:ground )?blizzard'],
    [
      'poor_visibility',
      '(?:poor|low|reduced|limited|zero) visibility|visibility (?:is )?(?:poor|low|reduced|limited|zero)',
    ],
    ['poor_visibility', 'fog(?:gy)?|white ?outs?|smoke|(?:blowing )?dust'],
    ['snow', 'snow(?:ing|y|pack(?:ed)?|fall)?(?: showers)?|snw|flurries'],
    ['high_wind', '(?:high|strong|gusty|severe|cross) ?winds?|windy|wind (?:gusts?|warning|advisory)'],
    ['scattered_showers', '(?:(?:scattered|isolated) )?(?:rain )?showers'],
    ['rain', 'rain(?:ing|y)?|drizzle|thunderstorms?'],
    ['wet_slushy', 'wet|damp|slushy?|standing water|water (?:on|over)|ponding|flood(?:ed|ing)'],
    ['dry', 'dry'],
  ] satisfies [Condition | null, string][]
).map(([condition, words]) => ({ condition, pattern: new RegExp(`\\b(?:${words})(?![a-z])`, 'g') }));

/** Small letters with single spaces, so "ChainLaw", "CHAIN_LAW" and "chain-law" read alike. Clauses stay apart. */
function wordsOf(text: string): string {
  return text
    .replace(/([a-z])(?=[A-Z][a-z])/g, '$1 ')
    .toLowerCase()
    .replace(/[,.;]/g, ' | ')
    .replace(/[^a-z\d|]+/g, ' ');
}

/** Every condition that an agency's phrase or sentence names, worst first. Empty when it names none we know. */
export function conditionsIn(text: string | null | undefined): Condition[] {
  const found = new Set<Condition>();
  let rest = wordsOf(text ?? '');
  for (const { condition, pattern } of PHRASES) {
    const without = rest.replace(pattern, '~');
    if (condition && without !== rest) found.add(condition);
    rest = without;
  }
  return [...found].sort(compareConditions);
}

/** The first row that matches wins, so a cause ("crash") comes before its effect ("closure"). */
const TYPE_PHRASES = (
  [
    ['chain_control', 'chains?\\b|traction'],
    ['collision', 'crash|collision|accident|roll ?over|overturn|jack ?knif'],
    ['hazard', 'damage|leak|wrong way|abandoned'],
    ['wind_advisory', 'winds?\\b|blow ?over|high profile'],
    [
      'construction',
      'construction|road ?work|work zone|maintenance|repair|paving|pavement (?:mill|mark)|resurfac',
    ],
    [
      'construction',
      'patching|grading|milling|striping|chip ?seal|crack ?seal|installation|replacement|inspection',
    ],
    ['construction', 'blasting|guard ?rail|utility|fiber optic|bridge (?:work|washing)|sweeping|mowing'],
    [
      'hazard',
      'hazard|hazmat|debris|obstruct|spill|(?:wild|brush|grass)?fire\\b|flood|wash ?out|avalanche|animal|wildlife',
    ],
    [
      'hazard',
      '(?:rock|mud|land)? ?slide|rock ?fall|stall|disabled|break ?down|break ?up|pothole|pedestrian|sinkhole|downed',
    ],
    ['weather_advisory', 'weather|winter|snow|blizzard|ice\\b|icy|fog|visibility|dust|storm'],
    ['heavy_traffic', 'congest|heavy traffic|slow traffic|traffic (?:delay|jam)|delays?\\b|back ?up'],
    ['closure', 'clos(?:ed|ure)|bridge out'],
    [
      'advisory',
      'advisory|restriction|(?:special|planned|sporting) ?event|parade|festival|gathering|race\\b|marathon',
    ],
    ['advisory', 'general ?info|signal|police|law enforcement|agency activity'],
  ] satisfies [IncidentType, string][]
).map(([type, words]) => ({ type, pattern: new RegExp(`\\b(?:${words})`) }));

/** The type that an agency's open-text category names, or null when it names none we know. */
export function incidentTypeIn(text: string | null | undefined): IncidentType | null {
  const words = wordsOf(text ?? '');
  return TYPE_PHRASES.find(({ pattern }) => pattern.test(words))?.type ?? null;
}
