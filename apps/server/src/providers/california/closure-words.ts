import { asSentence, capitalise, type EventReport } from '@roads/core';
import type { Poll } from '../provider';
import { listWords } from './fields';

export interface ClosureFacts {
  facility: string;
  typeOfClosure: string;
  typeOfWork: string;
  lanesClosed: string;
  totalExistingLanes: number | null;
  estimatedDelay: number | null;
}

const THE_ROAD = 'road';

/** Only `THE_ROAD` carries the route itself. */
const FACILITIES = new Map(
  Object.entries({
    mainline: THE_ROAD,
    'conventional hwy': THE_ROAD,
    'toll bridge': THE_ROAD,
    'tunnels/tubes': THE_ROAD,
    'on ramp': 'on-ramp',
    'off ramp': 'off-ramp',
    connector: 'connector',
    'hov connector': 'carpool connector',
    'truck connector': 'truck connector',
    hov: 'carpool lane',
    collector: 'collector road',
    'surface street': 'local street',
    'rest area': 'rest area',
    'toll plaza': 'toll plaza',
    ferry: 'ferry',
  }),
);

const PARTIAL_CLOSURES = new Map(
  Object.entries({
    lane: 'Lane closure',
    'one-way traffic': 'One-way traffic control',
    'alternating lanes': 'Alternating lane closures',
    moving: 'Moving closure',
    'traffic break': 'Brief traffic stops',
  }),
);

const LANE_NAMES = new Map(
  Object.entries({ lshoulder: 'left shoulder', rshoulder: 'right shoulder', auxiliary: 'auxiliary lane' }),
);

export const shutsFacility = (typeOfClosure: string): boolean => typeOfClosure.toLowerCase() === 'full';
export const isTheRoad = (facility: string): boolean => FACILITIES.get(facility.toLowerCase()) === THE_ROAD;

function lookUp(words: Map<string, string>, field: string, value: string, poll: Poll): string | undefined {
  const found = words.get(value.toLowerCase());
  if (!found) poll.unknown(field, value);
  return found;
}

/** "2, RShoulder" is "Lane 2 of 2 and right shoulder", whatever their order. */
function laneWords({ lanesClosed, totalExistingLanes }: ClosureFacts): string {
  const parts = lanesClosed.toLowerCase().split(/ ?, ?/).filter(Boolean).sort();
  if (parts.includes('all')) return 'All lanes';
  const numbers = parts.filter((part) => /^\d+$/.test(part));
  const others = parts.filter((part) => !numbers.includes(part)).map((part) => LANE_NAMES.get(part) ?? part);
  const total = totalExistingLanes ? ` of ${totalExistingLanes}` : '';
  const lanes =
    numbers.length > 0 ? [`lane${numbers.length > 1 ? 's' : ''} ${listWords(numbers)}${total}`] : [];
  return capitalise(
    numbers.length > 1 && others.length > 0
      ? `${lanes[0]}, plus ${listWords(others)}`
      : listWords([...lanes, ...others]),
  );
}

function effectWords(facts: ClosureFacts, facility: string, poll: Poll): string {
  if (shutsFacility(facts.typeOfClosure)) return `${capitalise(facility)} closed`;
  const effect = lookUp(PARTIAL_CLOSURES, 'typeOfClosure', facts.typeOfClosure, poll) ?? 'Traffic restricted';
  const shoulderOnly =
    effect === 'Lane closure' && /^(?:[lr]shoulder|median|[, ])+$/i.test(facts.lanesClosed);
  return `${shoulderOnly ? 'Shoulder closure' : effect}${facility === THE_ROAD ? '' : ` on the ${facility}`}`;
}

/** "Crack Seal Operation" is "crack seal operation", and initials keep their capitals. */
const workWords = (work: string): string =>
  work.replace(/\b[A-Z](?=[a-z])/g, (letter) => letter.toLowerCase());

export function closureWords(
  facts: ClosureFacts,
  poll: Poll,
): Pick<EventReport, 'type' | 'description' | 'lanesAffected' | 'isFullClosure'> {
  const facility =
    lookUp(FACILITIES, 'facility', facts.facility, poll) ?? (facts.facility.toLowerCase() || 'work area');
  const shut = shutsFacility(facts.typeOfClosure);
  const isFullClosure = shut && facility === THE_ROAD;
  const why = facts.typeOfWork && ` for ${workWords(facts.typeOfWork)}`;
  const delay = facts.estimatedDelay ? ` Expected delay: ${facts.estimatedDelay} min.` : '';
  return {
    type: isFullClosure ? 'closure' : 'construction',
    description: asSentence(effectWords(facts, facility, poll) + why) + delay,
    // "All lanes" of a ramp would read as all lanes of the highway.
    lanesAffected: facility === THE_ROAD ? laneWords(facts) : null,
    isFullClosure,
  };
}
