import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { BC_ROUTES } from '../../regions/routes/bc';
import { fakePoll, fakeSite } from '../testing/poll';
import { driveBc } from '.';

const source = driveBc(fakeSite('bc', 'America/Vancouver', [...BC_ROUTES], 'Hwy '))[0]!;
const NOW = '2025-12-30T16:00:00Z';

const LEAD = 'Highway 5 (Coquihalla), northbound.';
const PLACE = 'between Exit 1 and Dry Gulch for 90.0 km (Hope to Merritt).';
const event = (cause: string, rest = '', more = {}) => ({
  id: 'drivebc.ca/DBC-1',
  status: 'ACTIVE',
  event_type: 'INCIDENT',
  created: '2025-12-30T07:00:00-08:00',
  updated: '2025-12-30T07:30:00-08:00',
  description: `${LEAD} ${cause} ${PLACE} ${rest} Last updated Tue Dec 30 at 7:30 AM PST. (DBC-1)`,
  schedule: { intervals: ['2025-12-30T15:00/'] },
  geography: {
    type: 'LineString',
    coordinates: [
      [-121.4, 49.4],
      [-120.8, 50.1],
    ],
  },
  roads: [{ name: 'Highway 5', direction: 'N' }],
  ...more,
});
const withState = { roads: [{ name: 'Highway 5', direction: 'N', state: 'CLOSED' }] };

async function only(...given: Parameters<typeof event>) {
  const { reports } = await source.read(fakePoll(NOW, () => ({ events: [event(...given)] })));
  return reports[0]?.value;
}

describe('incidents', () => {
  test('a crash reads without its road, id or stamps, and its interval is UTC', async () => {
    expect(await only('Vehicle incident', 'Left lane is blocked.')).toMatchObject({
      id: 'bc:DBC-1',
      type: 'collision',
      roadway: 'Hwy 5',
      routeId: 'bc:SR-5',
      direction: 'NB',
      location: 'between Hope and Merritt',
      description: 'Vehicle incident between Exit 1 and Dry Gulch for 90.0 km. Left lane is blocked.',
      lanesAffected: 'Left lane is blocked',
      startAt: '2025-12-30T15:00:00.000Z',
      endLat: 50.1,
      schedule: null,
    });
  });

  test('the last-updated stamp never reaches the record, wherever it was cut', async () => {
    const stamps = 'Last updated Tue Dec 30 at 7:30 AM PST.';
    const plain = await only('Flooding');
    await fc.assert(
      fc.asyncProperty(fc.nat(stamps.length), async (length) => {
        const description = `[Truncated] ${LEAD} Flooding ${PLACE} Next update time Tue Dec 30 at 9:00 AM PST. ${stamps.slice(0, length)}`;
        expect(await only('', '', { description })).toEqual(plain);
      }),
      { seed: 511 },
    );
  });

  test('any other sentence that was cut off is kept, and marked', async () => {
    const description = `[Truncated] ${LEAD} Flooding ${PLACE} Detour via High`;
    expect(await only('', '', { description })).toMatchObject({
      description: expect.stringMatching(/ Detour via High…$/),
    });
  });

  test.each([
    ['Road closed.', {}, true],
    ['Detour in effect.', withState, true],
    ['Exit ramp is closed.', withState, false],
    ['Road closure planned.', withState, false],
    ['Road closed intermittently.', {}, false],
  ])('"%s" %j is a full closure: %s', async (rest, more, isFullClosure) => {
    expect(await only('Flooding', rest, more)).toMatchObject({ isFullClosure });
  });

  test('an estimated reopening in Mountain time crosses the new year', async () => {
    const rest = 'Road closed. Estimated time of re-opening Thu Jan 1 at 6:00 AM MST.';
    expect(await only('Flooding', rest)).toMatchObject({ plannedEndAt: '2026-01-01T13:00:00.000Z' });
  });

  test('a side road takes its name from the text', async () => {
    const description = 'Mt. Alder Road, in both directions. Washout at Mt. Alder Road. Road closed.';
    expect(await only('', '', { description, roads: [{ name: 'Other Roads' }] })).toMatchObject({
      roadway: 'Mt. Alder Road',
      routeId: null,
      location: '',
    });
  });

  test('an unknown cause is reported, and bad optional fields cost nothing else', async () => {
    const row = event('Zeppelin landing', '', {
      geography: 5,
      schedule: { intervals: ['soon'] },
      updated: [],
    });
    const poll = fakePoll(NOW, () => ({ events: [row, { id: 'drivebc.ca/DBC-2' }] }));
    expect(await source.read(poll)).toMatchObject({
      reports: [{ value: { type: 'other', lat: null, confirmedAt: null } }],
      broken: [{ id: 'bc:DBC-2' }],
    });
    expect(poll.unknowns).toEqual(['event: INCIDENT Zeppelin landing']);
  });
});

describe('planned events', () => {
  test('recurring hours are local, and the last night runs into the next day', async () => {
    const nights = {
      start_date: '2026-01-05',
      end_date: '2026-01-06',
      daily_start_time: '21:00',
      daily_end_time: '05:00',
    };
    const schedule = { recurring_schedules: [{ ...nights, days: [1, 2] }], exceptions: ['2026-01-05'] };
    expect(await only('Paving', '', { event_type: 'CONSTRUCTION', schedule })).toMatchObject({
      startAt: '2026-01-06T05:00:00.000Z',
      plannedEndAt: '2026-01-07T13:00:00.000Z',
      schedule: {
        kind: 'weekly',
        rules: [{ days: [1, 2], start: '21:00', end: '05:00' }],
        except: ['2026-01-05'],
      },
    });
  });

  test('hours that are only in the text narrow one long interval', async () => {
    const rest = 'From 8:00 PM to 5:00 AM PST on weekdays and Sunday.';
    expect(await only('Paving', rest, { event_type: 'CONSTRUCTION' })).toMatchObject({
      schedule: { rules: [{ days: [1, 2, 3, 4, 5, 7], start: '20:00', end: '05:00' }] },
    });
  });

  test('avalanche control announced for a later day is planned, and closes nothing yet', async () => {
    const schedule = { intervals: ['2026-01-02T18:00/2026-01-02T20:00'] };
    const rest = 'Starting Fri Jan 2 at 10:00 AM PST. Road closure planned.';
    expect(await only('Avalanche control work planned', rest, { ...withState, schedule })).toMatchObject({
      type: 'closure',
      isFullClosure: false,
      inPlace: false,
      schedule: { kind: 'windows' },
    });
  });
});

describe('conditions', () => {
  test.each(['ROAD_CONDITION', 'WEATHER_CONDITION'])(
    'a %s is a segment, whatever its place is called',
    async (type) => {
      expect(await only('Ice fog', 'Water pooling.', { event_type: type })).toMatchObject({
        name: 'Between Hope and Merritt',
        condition: 'poor_visibility',
        secondary: ['wet_slushy'],
      });
    },
  );

  test('a chain-up is an incident with a rule for commercial vehicles', async () => {
    expect(await only('Commercial chain up in effect', '', { event_type: 'ROAD_CONDITION' })).toMatchObject({
      type: 'chain_control',
      chainRule: { vehicles: 'commercial' },
    });
  });
});

describe('paging', () => {
  const more = { events: [event('Flooding')], pagination: { next_url: 'https://elsewhere.example/events' } };

  test('every page is asked of DriveBC itself, with the status filter', async () => {
    const poll = fakePoll(NOW, (url) => (url.searchParams.has('offset') ? { events: more.events } : more));
    expect((await source.read(poll)).rowCount).toBe(2);
    expect(poll.urls[1]?.href).toBe(
      'https://api.open511.gov.bc.ca/events?format=json&status=ACTIVE&limit=500&offset=1',
    );
  });

  test('a lost page or endless pages fail the poll', async () => {
    await expect(
      source.read(fakePoll(NOW, (url) => (url.searchParams.has('offset') ? {} : more))),
    ).rejects.toThrow();
    await expect(source.read(fakePoll(NOW, () => more))).rejects.toThrow('over 20 pages');
  });
});
