import { readStandIn, STAND_IN_ZONE } from '@roads/core';
import { SAMPLE_REGION_INFO } from '@roads/sample';
import { backend } from '@/lib/api';
import { createLocalBackend } from '../local/backend';

const naming = {
  regionId: 'standin',
  postal: 'CA',
  statePrefix: 'SR-',
  routes: new Set(['I-80', 'US-50', 'SR-89']),
};
const region = {
  ...SAMPLE_REGION_INFO,
  id: 'standin',
  name: 'Stand-in',
  timeZone: STAND_IN_ZONE,
  feeds: ['incidents', 'routes'],
  sample: false,
  pollSeconds: 120,
};

export const CYCLE = region.pollSeconds * 1000;

export const closureRow = (id, changes = {}) => ({
  id,
  type: 'closure',
  roadway: 'I-80',
  direction: 'EB',
  description: 'Closed for spin-outs',
  startAt: '2025-01-05T08:00:00Z',
  updatedAt: '2025-01-05T08:10:00Z',
  isFullClosure: true,
  ...changes,
});

/** Puts the app on a local backend that reads `feed.rows`, which the test may replace. */
export function connectStandIn(rows) {
  const feed = { rows };
  const sources = [
    { name: 'Incidents', feeds: ['incidents'], read: () => readStandIn('incidents', feed.rows, naming) },
  ];
  Object.assign(backend, createLocalBackend({ region, naming, sources, stampsAreChanges: true }));
  return feed;
}
