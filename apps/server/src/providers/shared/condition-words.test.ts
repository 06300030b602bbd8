import fc from 'fast-check';
import { expect, it } from 'vitest';
import { conditionsIn, incidentTypeIn } from './condition-words';

const PHRASES = [
  ['icy spots', ['icy_spots']],
  ['Icy in places', ['icy_spots']],
  ['Partly Covered Ice', ['icy_spots']],
  ['snow, icy, snow packed', ['icy', 'snow']],
  ['blowing and drifting snow', ['blowing_snow', 'drifted_snow']],
  ['Bare Wet', ['wet_slushy']],
  ['scattered showers', ['scattered_showers']],
  ['Impassable/Closed', ['closed']],
  ['Right lane closed, snow tires required', []],
  ['Dry with no ice or snow', ['dry']],
  ['No Report', []],
] as const;

it.each(PHRASES)('finds the conditions in %j', (text, found) => expect(conditionsIn(text)).toEqual(found));

it('finds every condition of a list of phrases, in any order and letter case', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray([...PHRASES]), fc.boolean(), (phrases, shout) => {
      const text = phrases.map(([phrase]) => phrase).join(',  ');
      const expected = new Set(phrases.flatMap(([, found]) => [...found]));
      expect(new Set(conditionsIn(shout ? text.toUpperCase() : text))).toEqual(expected);
    }),
  );
});

it.each([
  ['Road closed due to a crash', 'collision'],
  ['CHAIN_LAW', 'chain_control'],
  ['vehicleOnFire', 'hazard'],
  ['Guardrail damage', 'hazard'],
  ['Traffic Signal Installation', 'construction'],
  ['Safety Closure', 'closure'],
  ['Graffiti', null],
])('types %j', (text, type) => expect(incidentTypeIn(text)).toBe(type));
