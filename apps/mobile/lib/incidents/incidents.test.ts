import { HOUR, INCIDENT_TYPES, iso } from '@roads/core';
import fc from 'fast-check';
import { AT, event, VIEW } from '@/lib/roads/testing/rows';
import { countTypes, ofTypes, searchIncidents, sortIncidents } from './filters';
import { cautionsOf, endFacts, shareText } from './words';

const hoursOn = (hours) => iso(VIEW.now + hours * HOUR);
const events = fc.array(
  fc
    .record({
      type: fc.constantFrom(...INCIDENT_TYPES),
      isFullClosure: fc.boolean(),
      startAt: fc.integer({ min: -3, max: 0 }).map(hoursOn),
    })
    .map(event),
);

test("a chip's count is the number of rows that it shows", () => {
  fc.assert(
    fc.property(events, fc.constantFrom(...INCIDENT_TYPES), (all, type) => {
      expect(countTypes(all)[type]).toBe(ofTypes(all, [type]).length);
    }),
  );
});

test("the order never depends on the feed's, and by severity full closures lead", () => {
  fc.assert(
    fc.property(events, (all) => {
      const newest = sortIncidents(all, 'newest');
      expect(sortIncidents([...all].reverse(), 'newest')).toEqual(newest);
      expect(newest.map(({ startAt }) => startAt)).toEqual(
        all
          .map(({ startAt }) => startAt)
          .sort()
          .reverse(),
      );
      const shut = all.filter(({ isFullClosure }) => isFullClosure);
      expect(sortIncidents(all, 'severity').slice(0, shut.length)).toEqual(sortIncidents(shut, 'newest'));
    }),
  );
});

test.each(['70', 'i70', 'Interstate 70', 'VAIL'])('searching "%s" finds I-70 at Vail Pass alone', (query) => {
  const [wanted, other] = [event(), event({ routeId: 'co:I-270', roadway: 'I-270', location: 'Denver' })];
  expect(searchIncidents([wanted, other], query)).toEqual([wanted]);
});

test('an overdue or unconfirmed report says so', () => {
  const doubtful = event({ unconfirmed: true, plannedEndAt: hoursOn(-1) });
  expect(cautionsOf(doubtful, VIEW.now)).toEqual(['Not in the latest report', 'Past its planned end']);
});

test("recurring work gives this shift's end apart from the job's", () => {
  const windows = [-1, 23].map((hours) => ({ start: hoursOn(hours), end: hoursOn(hours + 2) }));
  expect(
    endFacts(event({ schedule: { kind: 'windows', windows }, plannedEndAt: hoursOn(25) }), VIEW),
  ).toEqual([
    ['Planned end', '6:02 AM'],
    ['Whole job ends', 'Nov 10, 6:02 AM'],
  ]);
});

test('shared text carries its date, zone, source and link', () => {
  const closure = event({ id: 'co:a/b', isFullClosure: true, direction: 'WB', description: 'Spin-outs' });
  const region = { timeZone: VIEW.zone, credit: 'Colorado DOT', sample: false };
  expect(
    shareText(closure, { region, asOf: AT, now: VIEW.now, serverUrl: 'https://roads.example' }).split('\n'),
  ).toEqual([
    'I-70 westbound closed at Vail Pass.',
    'Spin-outs.',
    'As of Nov 9, 5:02 AM MST. Colorado DOT',
    'https://roads.example/incident/co%3Aa%2Fb',
  ]);
});
