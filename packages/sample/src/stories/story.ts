import {
  type ChainRule,
  type Direction,
  type EndReason,
  type EventReport,
  type IncidentType,
} from '@roads/core';
import type { Site } from '../highways';

/** What changes at one step of a story. Whatever it leaves out stays as it was. */
export type Beat = Partial<
  Pick<EventReport, 'type' | 'direction' | 'lanesAffected' | 'isFullClosure' | 'chainRule'>
> & {
  description: string;
  /** The agency's estimate of the end, in minutes from the start. */
  lasts?: number;
};

export interface Story {
  name: string;
  type: IncidentType;
  direction: Direction;
  /** Each run takes the next site. */
  sites: Site[];
  beats: Beat[];
  /** The agency's last word. Without one, the incident just leaves the feed. */
  ending?: { endReason: EndReason; description: string };
}

export const R1: ChainRule = {
  level: 'R-1',
  vehicles: 'all',
  requirement: 'Chains are required, except on cars and light trucks with snow tires on the drive wheels.',
};
export const R2: ChainRule = {
  level: 'R-2',
  vehicles: 'all',
  requirement: 'Chains are required, except on four-wheel drives with snow tires on all four wheels.',
};

export const SHUT = { type: 'closure', isFullClosure: true, lanesAffected: 'All lanes closed' } as const;
export const LIFTED = { endReason: 'cleared', description: 'Chain control has been lifted.' } as const;
export const REOPENED = { endReason: 'reopened', description: 'The road has reopened.' } as const;
