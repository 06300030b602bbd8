import fc from 'fast-check';
import { expect, test } from 'vitest';
import { districtFile, readSource } from './testing/read';

const PLACES = ['Foothill', 'Forest (Holding only)', 'SUMMIT', 'Lakeside - End of Control'];
const signs = (direction: string, statuses: string[], firstMile = 100) =>
  statuses.map((status, at) => ({
    route: 'I-80',
    direction,
    locationName: PLACES[at],
    milepost: firstMile + at * 8,
    latitude: 39.3,
    longitude: -121 + at / 10,
    inService: true,
    status,
    statusDate: '2026-01-05',
    statusTime: `0${at}:00:00`,
  }));
const read = (...rows: object[][]) => readSource('chains-3', districtFile('cc', rows.flat()));
const CHAINS = 'ca:chains-3-I-80-1';

test('a run of signs is one incident, with the strictest rule and the stretch that concerns cars', async () => {
  const { events } = await read(
    signs('East', ['TS', 'R-2', 'R-2', 'R-0']),
    signs('West', ['R-0', 'R-0', 'r 1', 'R-1']),
  );
  expect(events).toMatchObject([
    {
      type: 'chain_control',
      direction: 'both',
      location: 'between Forest and Lakeside',
      startMile: 108,
      endMile: 124,
      chainRule: { level: 'R-2', vehicles: 'all' },
      confirmedAt: '2026-01-05T11:00:00.000Z',
      description:
        'R-2: eastbound from Forest to Summit. R-1: westbound from Lakeside to Summit. Truck screening: eastbound at Foothill.',
    },
  ]);
});

test('the id holds however the run grows or shrinks, and row order changes nothing', async () => {
  const statuses = fc.array(fc.constantFrom('R-0', 'R-1', 'R-2', 'R-3', 'MAX', 'MIN', 'TS'), {
    minLength: 4,
    maxLength: 4,
  });
  await fc.assert(
    fc.asyncProperty(statuses, statuses, async (east, west) => {
      const rows = [...signs('East', east), ...signs('West', west)];
      const { events } = await read(rows);
      expect(events.map(({ id }) => id)).toEqual(rows.some(({ status }) => status !== 'R-0') ? [CHAINS] : []);
      expect((await read(rows.toReversed())).events).toEqual(events);
    }),
  );
});

test('a distant mountain on the same road is another incident, and truck rules leave cars alone', async () => {
  const { events } = await read(signs('East', ['R-1']), signs('East', ['MAX'], 200));
  expect(events.map(({ chainRule }) => chainRule?.vehicles)).toEqual(['all', 'commercial']);
});

test('a closure is its own incident, in its own direction', async () => {
  const { events } = await read(signs('East', ['R-0', 'RC']), signs('West', ['R-2', 'R-2']));
  expect(events).toMatchObject([
    { direction: 'WB', isFullClosure: false },
    { direction: 'EB', isFullClosure: true, location: 'Forest' },
  ]);
});

test('chains are cleared only when every sign says so', async () => {
  expect((await read(signs('East', ['R-0', 'R-0']))).cleared).toContain(CHAINS);
  expect((await read(signs('East', ['R-0', 'RC']))).cleared).toEqual([]);
  expect(await read(signs('East', ['R-0', '-120.5']))).toMatchObject({
    events: [],
    cleared: [],
    unknowns: ['status: -120.5'],
  });
});

test('an unknown status is shown in the words of Caltrans', async () => {
  const [sign] = signs('East', ['ZZ']);
  expect((await read([{ ...sign, statusDescription: 'Traffic is held.' }])).events).toMatchObject([
    { type: 'other', chainRule: null, description: 'Traffic is held: eastbound at Foothill.' },
  ]);
});
