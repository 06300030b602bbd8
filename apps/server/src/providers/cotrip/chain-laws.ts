import type { ChainRule } from '@roads/core';
import type { Poll } from '../provider';

/** By CDOT's code. The requirement here is for a report that comes without its own sentence. */
const LAWS: Record<string, ChainRule> = {
  15: {
    level: 'Traction law',
    vehicles: 'passenger',
    requirement: 'Passenger vehicles need winter-rated tires, chains or another approved traction device.',
  },
  16: {
    level: 'Passenger chain law',
    vehicles: 'all',
    requirement: 'All vehicles need chains or another approved traction device.',
  },
  17: {
    level: 'Commercial chain law, single drive axle',
    vehicles: 'commercial',
    requirement: 'Commercial combinations with a single drive axle need chains.',
  },
  18: {
    level: 'Commercial chain law',
    vehicles: 'commercial',
    requirement: 'All commercial vehicles need chains or another approved traction device.',
  },
};

/** COtrip's own sentence comes first, since what the law asks for changes from one winter to another. */
export function chainRuleOf(type: string, summary: string, poll: Poll): ChainRule {
  const stated = summary.split(/(?<=\.) /).find((sentence) => /\brequired\b/i.test(sentence));
  const law = LAWS[/code\W*(\d+)/i.exec(type)?.[1] ?? ''];
  if (law) return { ...law, requirement: stated ?? law.requirement };
  poll.unknown('chain law', type);
  return {
    level: type || 'Chain law',
    vehicles: 'all',
    requirement: stated ?? 'Chains or traction devices may be required.',
  };
}
