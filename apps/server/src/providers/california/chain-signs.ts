import {
  type ChainRule,
  type Direction,
  looseText,
  parseDirection,
  parseRoad,
  type Position,
  type Road,
  toInstant,
} from '@roads/core';
import { z } from 'zod';
import type { Poll, Site } from '../provider';
import { maybeNumber } from '../shared/fields';
import { plainText } from '../shared/prose';
import type { XmlRow } from '../shared/xml';
import { caltransText, inService, routeMile, spellOut } from './fields';

/** Strictest first. */
export const CHAIN_RULES: ChainRule[] = [
  { level: 'R-3', vehicles: 'all', requirement: 'Chains are required on all vehicles, with no exceptions.' },
  {
    level: 'R-2',
    vehicles: 'all',
    requirement:
      'Chains are required, except on 4WD or AWD vehicles with snow tires on all four wheels, which must carry them.',
  },
  {
    level: 'R-1',
    vehicles: 'all',
    requirement:
      'Chains are required, except on vehicles under 6,000 pounds with snow tires on two drive wheels and no trailer, which must carry them.',
  },
  {
    level: 'Maximum truck chains',
    vehicles: 'commercial',
    requirement: 'Trucks must fit the maximum set of chains.',
  },
  {
    level: 'Minimum truck chains',
    vehicles: 'commercial',
    requirement: 'Trucks must fit the minimum set of chains.',
  },
  {
    level: 'Truck screening',
    vehicles: 'commercial',
    requirement: 'Trucks must stop at the checkpoint and carry maximum chains to go on.',
  },
];
/** The status of each rule, in the same order. */
const RULE_STATUSES = ['R3', 'R2', 'R1', 'MAX', 'MIN', 'TS'];

/** `silent`: out of service or garbled, which is not the same as no control. */
type Showing =
  | { shows: 'nothing' | 'silent' | 'closed' }
  | { shows: 'rule'; rule: ChainRule }
  | { shows: 'other'; words: string };

export type Sign = Road &
  Position &
  Showing & {
    place: string;
    mile: number | null;
    /** Orders a road's signs, even where they have only a county's postmile. */
    along: number;
    changedAt: string | null;
  };

const signRow = z.object({
  route: looseText.pipe(z.string().min(1, 'is empty')),
  direction: caltransText,
  locationName: caltransText,
  nearbyPlace: caltransText,
  latitude: maybeNumber,
  longitude: maybeNumber,
  milepost: routeMile,
  postmile: maybeNumber,
  inService,
  status: caltransText,
  statusDescription: caltransText,
  statusDate: caltransText,
  statusTime: caltransText,
});

function showingOf({ status, statusDescription, inService }: z.infer<typeof signRow>, poll: Poll): Showing {
  const code = status.toUpperCase().replace(/[^A-Z\d]/g, '');
  const rule = CHAIN_RULES[RULE_STATUSES.indexOf(code)];
  if (code === 'R0') return { shows: 'nothing' };
  if (!inService) return { shows: 'silent' };
  if (rule) return { shows: 'rule', rule };
  if (code === 'RC' || code === 'ROADCLOSED' || /^closed to traffic\.?$/i.test(statusDescription)) {
    return { shows: 'closed' };
  }
  poll.unknown('status', status);
  return /^[A-Z]/.test(code)
    ? { shows: 'other', words: plainText(statusDescription) || status }
    : { shows: 'silent' };
}

/** Names end in notes for the crews: "Echo Summit (Holding only)". Initials are explained there instead. */
function placeOf(name: string): string {
  const explained = /^[A-Z]{3} \((.+)\)$/.exec(name)?.[1];
  return spellOut(explained ?? name.replace(/(?<=.)(?:\(|,| ?- ).*/, '').trim());
}

export function readSign(raw: XmlRow, site: Site, poll: Poll): Sign {
  const row = signRow.parse(raw);
  const direction: Direction = row.direction === '*' ? 'both' : parseDirection(row.direction);
  return {
    ...parseRoad(row.route, site.naming),
    ...showingOf(row, poll),
    direction,
    place: placeOf(row.locationName || row.nearbyPlace),
    lat: row.latitude,
    lon: row.longitude,
    mile: row.milepost,
    along: row.milepost ?? row.postmile ?? 0,
    changedAt: toInstant(`${row.statusDate} ${row.statusTime}`, site.timeZone),
  };
}
