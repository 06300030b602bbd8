import { type GoodPoll, HOUR, iso, NEVER_POLLED, reconcile, stateAfter } from '@roads/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { districtFile, readSource, ZONE } from './testing/read';

const FIRST = Date.parse('2026-01-06T05:00:00Z');
const night = (day: number, changes = {}) => ({
  closureID: 'C80ZZ',
  beginRoute: 'I-80',
  endRoute: 'I-80',
  travelFlowDirection: 'East',
  beginLocationName: 'Oak Rd',
  endLocationName: 'Route 20',
  beginLatitude: 'Not Reported',
  facility: 'Mainline',
  typeOfClosure: 'Lane',
  typeOfWork: 'AC Paving',
  lanesClosed: 'RShoulder, 2',
  totalExistingLanes: 2,
  estimatedDelay: 8,
  closureStartEpoch: (FIRST + day * 24 * HOUR) / 1000,
  closureEndEpoch: (FIRST + (day * 24 + 8) * HOUR) / 1000,
  ...changes,
});
const SET_UP = { isCode1097: true };
const TAKEN_DOWN = { isCode1097: true, isCode1098: true };
const read = (rows: object[], hour = -2) =>
  readSource('closures-3', districtFile('lcs', rows), iso(FIRST + hour * HOUR));

test('the nights of a job are one event, without the cancelled ones', async () => {
  const { events } = await read([night(1), night(0), night(2, { isCode1022: true })]);
  expect(events).toMatchObject([
    {
      location: 'between Oak Rd and SR-20',
      description: 'Lane closure for AC paving. Expected delay: 8 min.',
      lanesAffected: 'Lane 2 of 2 and right shoulder',
      lat: null,
      plannedEndAt: iso(FIRST + 32 * HOUR),
      schedule: { windows: [{ start: iso(FIRST) }, { start: iso(FIRST + 24 * HOUR) }] },
    },
  ]);
});

test('nights being set up, taken down early and dropped are no update', async () => {
  const polls: [number, object[]][] = [
    [-2, [night(0), night(1)]],
    [0.5, [night(0), night(1)]],
    [1, [night(0, SET_UP), night(1)]],
    [6, [night(0, TAKEN_DOWN), night(1)]],
    [20, [night(1)]],
    [25, [night(1, SET_UP)]],
    [33, [night(1, SET_UP)]],
    [34, [night(1, TAKEN_DOWN)]],
  ];
  let state = NEVER_POLLED;
  const [reasons, inEffect]: [string[], boolean[]] = [[], []];
  for (const [hour, rows] of polls) {
    const poll = reconcile(
      state,
      await read(rows, hour),
      { feeds: ['incidents'] },
      { now: FIRST + hour * HOUR, zone: ZONE },
    ) as GoodPoll;
    state = stateAfter(state, poll);
    reasons.push(...poll.history.map(({ entry }) => entry.reason));
    inEffect.push(
      ...[...state.entries.values()].map(
        (entry) => entry.kind === 'event' && entry.endedAt === null && entry.record.inEffect,
      ),
    );
  }
  expect(reasons).toEqual(['reported', 'ended']);
  expect(inEffect).toEqual([false, false, true, false, false, true, true, false]);
});

test('a night never reported taken down is over once a later one is', async () => {
  expect((await read([night(0, SET_UP), night(1, TAKEN_DOWN), night(2)], 40)).events).toMatchObject([
    { inPlace: false },
  ]);
});

test('only the road itself is fully closed', async () => {
  const full = { typeOfClosure: 'Full', lanesClosed: 'All' };
  const ramp = { ...full, facility: 'Off Ramp', beginLocationName: 'Route 80', endLocationName: 'Oak Rd' };
  expect(
    await read([night(0, full), night(0, ramp), night(0, { ...full, facility: 'Skyway' })]),
  ).toMatchObject({
    events: [
      { isFullClosure: true, type: 'closure' },
      { isFullClosure: false, location: 'Oak Rd', lanesAffected: null },
      { isFullClosure: false },
    ],
    unknowns: ['facility: Skyway'],
  });
});

test('an indefinite end is none, a cancelled job ends, and a broken row keeps its id', async () => {
  const [open] = (await read([night(0, { isClosureEndIndefinite: true })])).events;
  expect(open?.plannedEndAt).toBeNull();
  expect((await read([night(0, { isCode1022: true })])).events).toMatchObject([{ endReason: 'cancelled' }]);
  expect((await read([night(0, { closureStartEpoch: '' })])).broken).toMatchObject([{ id: open?.id }]);
});

test('row order changes nothing', async () => {
  const rows = [night(0, SET_UP), night(0, { ...SET_UP, lanesClosed: '1' }), night(1), night(2)];
  const { events } = await read(rows, 1);
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(rows, { minLength: rows.length }), async (shuffled) => {
      expect((await read(shuffled, 1)).events).toEqual(events);
    }),
  );
});
