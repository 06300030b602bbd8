import type { ChainRule } from '@roads/core';

const CHAINS = /\b(?:chains?|traction|snow tires|4x4|4wd)\b/i;
const NOT_REQUIRED = /\b(?:lifted|not required|no (?:chain|traction)|advised|recommended)/i;
const TRUCKS = /\b(?:commercial|trucks?|semis?|cmvs?)\b/i;
const CARS = /\b(?:all (?:other )?vehicles|passenger|cars)\b/i;

/** Whom a text obliges to use chains or traction tires; null when it is advice, or about something else. */
export function chainsBind(text: string): ChainRule['vehicles'] | null {
  const rules = text.split(/[.;] /).filter((clause) => CHAINS.test(clause) && !NOT_REQUIRED.test(clause));
  if (rules.length === 0) return null;
  return rules.every((rule) => TRUCKS.test(rule) && !CARS.test(rule)) ? 'commercial' : 'all';
}

export function mentionsChains(text: string): boolean {
  return CHAINS.test(text);
}
