import { directionWords } from './roads';
import { type Condition, CONDITIONS } from './schemas/conditions';
import type { ChainRule, IncidentType, RoadEvent } from './schemas/events';

export const TYPE_WORDS: Record<IncidentType, string> = {
  collision: 'Collision',
  advisory: 'Advisory',
  hazard: 'Hazard',
  weather_advisory: 'Weather advisory',
  wind_advisory: 'Wind advisory',
  heavy_traffic: 'Heavy traffic',
  closure: 'Closure',
  chain_control: 'Chain control',
  construction: 'Construction',
  other: 'Other incident',
};

export const CONDITION_WORDS: Record<Condition, string> = {
  closed: 'Closed',
  rock_slide: 'Rock slide',
  icy: 'Icy',
  blowing_snow: 'Blowing snow',
  drifted_snow: 'Drifted snow',
  snow: 'Snow',
  poor_visibility: 'Poor visibility',
  icy_spots: 'Icy spots',
  high_wind: 'High wind',
  wet_slushy: 'Wet or slushy',
  rain: 'Rain',
  scattered_showers: 'Scattered showers',
  unknown: 'Unknown',
  dry: 'Dry',
};

/** "R-2: Chains are required…", without a level that the sentence only says again. */
export function ruleWords({ level, requirement }: Pick<ChainRule, 'level' | 'requirement'>): string {
  const said = requirement.toLowerCase();
  const isRestated = level
    .toLowerCase()
    .split(' ')
    .every((word) => said.includes(word));
  return [!isRestated && level, requirement].filter(Boolean).join(': ');
}

/** Worst first. */
export function compareConditions(a: Condition, b: Condition): number {
  return CONDITIONS.indexOf(a) - CONDITIONS.indexOf(b);
}

/** The type `closure` also matches any full closure. */
export function isOfType(event: Pick<RoadEvent, 'type' | 'isFullClosure'>, type: IncidentType): boolean {
  return event.type === type || (type === 'closure' && event.isFullClosure);
}

/** "I-70 westbound", or "I-70" when it is both ways or unknown. */
export function roadWords({ roadway, direction }: Pick<RoadEvent, 'roadway' | 'direction'>): string {
  const road = roadway || 'Unnamed road';
  return direction === 'both' || direction === 'unknown' ? road : `${road} ${directionWords(direction)}`;
}

const LEADS_WITH_RELATION =
  /^(?:(?:at|between|near|from|in|on|over|through|before|after|past|just)\b|(?:north|south|east|west) of\b|about \d|\d[\d.]* (?:km|miles?|mi)\b)/i;

/** " at Vail Pass", " between Calhan and Limon", or nothing. */
export function placeWords(location: string): string {
  if (location === '') return '';
  if (!LEADS_WITH_RELATION.test(location)) return ` at ${location}`;
  return ` ${location.charAt(0).toLowerCase()}${location.slice(1)}`;
}

export type Headlined = Pick<RoadEvent, 'type' | 'roadway' | 'direction' | 'location' | 'isFullClosure'>;

/** "Collision on I-80 eastbound at Kingvale": what it is, with no claim that it is so now. */
export function subjectWords(event: Headlined): string {
  const what = event.isFullClosure ? TYPE_WORDS.closure : TYPE_WORDS[event.type];
  return `${what} on ${roadWords(event)}${placeWords(event.location)}`;
}

/** "I-70 westbound closed at Vail Pass" for a road that is shut now; otherwise what it is and where. */
export function headline(event: Headlined & Pick<RoadEvent, 'inEffect'>): string {
  if (!event.inEffect) return `Planned ${subjectWords(event).replace(/^./, (first) => first.toLowerCase())}`;
  if (!event.isFullClosure) return subjectWords(event);
  const ways = event.direction === 'both' ? ' both ways' : '';
  return `${roadWords(event)} closed${ways}${placeWords(event.location)}`;
}
