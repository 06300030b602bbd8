import { iso, MINUTE } from '@roads/core';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { fakePoll, fakeSite } from '../testing/poll';
import { iowa } from '.';

const ZONE = 'America/Chicago';
const NOW = Date.parse('2026-01-05T18:00:00Z');

async function read(id: string, rows: object[], geometry: object | null = null, now = NOW) {
  const poll = fakePoll(iso(now), () => ({ features: rows.map((properties) => ({ properties, geometry })) }));
  const reading = await iowa(fakeSite('ia', ZONE, [], 'IA '))
    .find((source) => source.id === id)!
    .read(poll);
  return { ...poll, ...reading, values: reading.reports.map(({ value }) => value) };
}

const WORK = {
  ID: 'IADOT-1BOTH',
  STYLE: 'future_event',
  Route: 'IA 9',
  phrase: 'Closed',
  cause: 'due to bridge repairs. ',
  headline: 'IA 9: Starts Tuesday January 06. IA 9: Closed',
  msg0: 'Closed due to bridge repairs.  Working hours are 08:00 PM to 05:00 AM.',
  Desc0: 'Web Text: Oak RCE (515-555-0100) - Lyon County\n**Use the detour** Oak RCE (515-555-0100) - Ly',
  Desc1: 'on County\n**Use the',
  IssueDate: '20260105',
  IssueTime: '91500',
  ExpireDate: '20260109',
  ExpireTime: '050000',
  StartTime: '08:00 PM',
  EndTime: '05:00 AM',
};
const event = async (changes = {}) => (await read('events', [{ ...WORK, ...changes }])).values[0];

test('planned work is one window in Central time, said once and without the office', async () => {
  expect(await event()).toMatchObject({
    routeId: 'ia:SR-9',
    direction: 'both',
    location: 'in Lyon County',
    description: 'Closed due to bridge repairs. Use the detour.',
    isFullClosure: true,
    inPlace: false,
    confirmedAt: '2026-01-05T15:15:00.000Z',
    schedule: { windows: [{ start: '2026-01-07T02:00:00.000Z', end: '2026-01-09T11:00:00.000Z' }] },
  });
});

test('a twin row and a reload change nothing, and starting changes only whether it is in place', async () => {
  const twin = {
    headline: WORK.headline.slice(6),
    msg0: 'Closeddue to bridge repairs. Working hours are 08:00 PM to 05:00 AM.',
    EditDate: NOW,
  };
  expect(await event(twin)).toEqual(await event());
  expect(await event({ STYLE: 'closure' })).toEqual({ ...(await event()), inPlace: true });
});

test('the weekday fixes the year of the start', async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: -1000, max: 400 }), async (days) => {
      const start = DateTime.fromISO('2026-01-05T20:00', { zone: ZONE, locale: 'en-US' }).plus({ days });
      expect(await event({ headline: `Starts ${start.toFormat('cccc MMMM dd')}.` })).toMatchObject({
        startAt: iso(start.toMillis()),
      });
    }),
  );
});

test.each([
  [
    { phrase: 'Exit Ramp Closed', STYLE: 'closure' },
    { isFullClosure: false, type: 'construction' },
  ],
  [
    { phrase: 'Crash', STYLE: 'priority_warning', ExpireDate: '20300101' },
    { type: 'collision', schedule: null, plannedEndAt: null },
  ],
  [
    { phrase: 'Reopened To Traffic', STYLE: 'info' },
    { endReason: 'reopened', isFullClosure: false },
  ],
  [
    { phrase: 'Width Limit', Restrict_: 'There is a weight limit in effect. Width limit 427 ft. ' },
    { description: 'Width limit 14 ft.' },
  ],
  [
    { phrase: 'Zeppelin', STYLE: 'info', IssueDate: 'x' },
    { type: 'other', confirmedAt: null },
  ],
])('%j is read as %j', async (changes, expected) => {
  expect(await event({ cause: null, msg0: null, Desc0: null, Desc1: null, ...changes })).toMatchObject(
    expected,
  );
});

test('two polls in a row never share a cached answer', async () => {
  const [first, second] = await Promise.all(
    [0, 2 * MINUTE].map((later) => read('events', [], null, NOW + later)),
  );
  expect(first?.urls[0]?.href).not.toBe(second?.urls[0]?.href);
});

test.each([
  [
    'Seasonal',
    'seasonal roadway conditions',
    { condition: 'dry', agencyText: 'Seasonal roadway conditions.' },
  ],
  ['Seasonal', 'icy bridges', { condition: 'icy_spots' }],
  ['Partially Covered', 'Partially covered with ice', { condition: 'icy_spots' }],
  [
    'Completely Covered',
    'completely covered with mixed',
    { condition: 'icy', secondary: ['snow', 'wet_slushy'] },
  ],
  ['Completely Covered', null, { condition: 'unknown' }],
  ['Travel Not Advised', 'completely covered with snow', { condition: 'snow', travelNotAdvised: true }],
  ['Impassable', null, { condition: 'closed' }],
  ['Seasonal', 'sticky', { condition: 'unknown' }],
])('%s with %s is %j', async (ROAD_CONDITION, HL_PAVEMENT_CONDITION, expected) => {
  const line = {
    coordinates: [
      [
        [-93, 42],
        [-93.5, 42],
      ],
    ],
  };
  const { values } = await read(
    'conditions',
    [{ SEGMENT_ID: 7, ROUTE_NAME: 'I-35', ROAD_CONDITION, HL_PAVEMENT_CONDITION }],
    line,
  );
  expect(values).toMatchObject([
    {
      id: 'ia:7',
      polyline: [
        [42, -93],
        [42, -93.5],
      ],
      ...expected,
    },
  ]);
});

test('each view of a camera site has its own id and a name without codes', async () => {
  const { values } = await read('cameras', [
    {
      COMMON_ID: 'A',
      Desc_: 'RWIS - IA 9 MM 4 @ Oak',
      ImageName: 'R1: West View',
      ImageURL: 'https://cams.example/a-1.JPG',
    },
    { COMMON_ID: 'A', ImageName: 'DM - I-80 @ Elm St (12)', ImageURL: 'https://cams.example/a-2.jpg' },
  ]);
  expect(values).toMatchObject([
    { id: 'ia:A-a-1.JPG', name: 'IA 9 mile 4 at Oak - West View' },
    { id: 'ia:A-a-2.jpg', name: 'I-80 at Elm St (Des Moines)' },
  ]);
});

test('only plows with a sound label and a recent time are listed', async () => {
  const rows = [
    ['A1', NOW - MINUTE],
    ['A2', NOW - 600 * MINUTE],
    ['A3', NOW + 60 * MINUTE],
    ['A4', null],
    ['x'.repeat(21), NOW],
  ];
  const { values } = await read(
    'plows',
    rows.map(([LABEL, MODIFIEDDT]) => ({ LABEL, MODIFIEDDT, XPOSITION: -93, YPOSITION: 42 })),
  );
  expect(values).toMatchObject([{ id: 'ia:A1', lat: 42, lon: -93 }]);
});
