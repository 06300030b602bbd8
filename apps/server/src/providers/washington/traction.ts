import type { ChainRule } from '@roads/core';

/** Strictest first. WSDOT lists the rule for heavy vehicles after the one for cars. */
const RULES: [RegExp, ChainRule][] = [
  [
    /chains (?:are )?required[^.;]{0,30}\bexcept (?:all|4|four)[ -]wheel/i,
    {
      level: 'Chains required',
      vehicles: 'all',
      requirement: 'Chains are required on all vehicles except all-wheel drive.',
    },
  ],
  [
    /(?<!GVW?R? |pounds |lbs\.? )chains (?:are )?required(?![^.;]{0,30}(?:over|trucks|commercial))/i,
    { level: 'Chains required', vehicles: 'all', requirement: 'Chains are required on all vehicles.' },
  ],
  [
    /traction tires (?:are )?required/i,
    {
      level: 'Traction tires required',
      vehicles: 'all',
      requirement: 'Traction tires are required, and chains on vehicles over 10,000 pounds.',
    },
  ],
  [
    /chains (?:are )?required/i,
    {
      level: 'Chains required on heavy vehicles',
      vehicles: 'commercial',
      requirement: 'Chains are required on vehicles over 10,000 pounds.',
    },
  ],
];

/** What the text requires. Advice, such as "Traction tires advised", is no rule. */
export function chainRuleIn(text: string): ChainRule | null {
  const inForce = text.replace(
    /\bno (?:chains|traction tires)|(?:chains|traction tires) (?:may|will) be/gi,
    '',
  );
  return RULES.find(([pattern]) => pattern.test(inForce))?.[1] ?? null;
}
