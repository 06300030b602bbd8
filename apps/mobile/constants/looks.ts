import { type Condition, CONDITION_WORDS, type IncidentType, type RoadEvent, TYPE_WORDS } from '@roads/core';
import type { IconName } from './icons';
import type { Hue } from './palette';

/** Colour is never the only signal, so a hue always travels with a word and an icon. */
export interface Look {
  word: string;
  icon: IconName;
  hue: Hue;
}

function withWords<K extends string>(
  words: Record<K, string>,
  marks: Record<K, [IconName, Hue]>,
): Record<K, Look> {
  const keys = Object.keys(marks) as K[];
  const looks = keys.map((key) => [key, { word: words[key], icon: marks[key][0], hue: marks[key][1] }]);
  return Object.fromEntries(looks) as Record<K, Look>;
}

export const TYPE_LOOKS = withWords<IncidentType>(TYPE_WORDS, {
  closure: ['closed', 'red'],
  chain_control: ['chains', 'sky'],
  collision: ['collision', 'pink'],
  hazard: ['hazard', 'yellow'],
  weather_advisory: ['weather', 'blue'],
  wind_advisory: ['wind', 'teal'],
  heavy_traffic: ['traffic', 'violet'],
  advisory: ['advisory', 'gray'],
  construction: ['construction', 'orange'],
  other: ['info', 'gray'],
});

export const CONDITION_LOOKS = withWords<Condition>(CONDITION_WORDS, {
  closed: ['closed', 'red'],
  rock_slide: ['rockSlide', 'orange'],
  icy: ['ice', 'pink'],
  blowing_snow: ['blowingSnow', 'blue'],
  drifted_snow: ['drift', 'blue'],
  snow: ['snow', 'sky'],
  poor_visibility: ['fog', 'yellow'],
  icy_spots: ['icySpots', 'violet'],
  high_wind: ['wind', 'yellow'],
  wet_slushy: ['slush', 'teal'],
  rain: ['rain', 'teal'],
  scattered_showers: ['showers', 'teal'],
  unknown: ['unknown', 'gray'],
  dry: ['dry', 'green'],
});

/** A full closure looks like a closure, whatever caused it. */
export function lookOfEvent(event: Pick<RoadEvent, 'type' | 'isFullClosure'>): Look {
  return TYPE_LOOKS[event.isFullClosure ? 'closure' : event.type];
}
