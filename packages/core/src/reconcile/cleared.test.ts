import { expect, test } from 'vitest';
import { eventReport } from '../reading/reports';
import { type Reading, readingOf } from '../reading/rows';
import { DAY, iso, MINUTE } from '../time';
import { type GoodPoll, reconcile, stateAfter } from './reconcile';
import { NEVER_POLLED } from './state';

const START = Date.parse('2026-01-05T08:00:00Z');
const chains = readingOf([
  eventReport({ id: 'ca:c', type: 'chain_control', roadway: 'I-80', routeId: 'ca:I-80' }),
]);
const lifted = { ...readingOf([]), cleared: ['ca:c'] };

function recordsAfter(...polls: [after: number, Reading][]) {
  let state = NEVER_POLLED;
  for (const [after, reading] of polls) {
    const poll = reconcile(state, reading, { feeds: ['incidents'] }, { now: START + after, zone: 'UTC' });
    state = stateAfter(state, poll as GoodPoll);
  }
  return [...state.entries.values()].map(({ record }) => record);
}

test('a cleared id ends at once if it is known, and otherwise leaves no trace', () => {
  expect(recordsAfter([0, chains], [MINUTE, lifted])).toMatchObject([
    { status: 'ended', endReason: 'cleared' },
  ]);
  expect(recordsAfter([0, lifted])).toEqual([]);
});

test('an id keeps its start when it resumes, but not when it returns days later', () => {
  const back = (after: number) => recordsAfter([0, chains], [MINUTE, lifted], [after, chains]);
  expect(back(9 * MINUTE)).toMatchObject([{ startAt: iso(START) }]);
  expect(back(3 * DAY)).toMatchObject([{ startAt: iso(START + 3 * DAY) }]);
});
