import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readStandIn, STAND_IN_FEEDS } from '../index';

const NAMING = { regionId: 'standin', postal: 'CA', statePrefix: 'SR-', routes: new Set(['I-80']) };
const CLEAN = {
  id: '7',
  type: 'chain_control',
  roadway: 'I-80',
  direction: 'EB',
  description: 'Chains required',
  lat: 39.3,
  lon: -120.3,
  startAt: '2026-01-05T08:00:00Z',
  updatedAt: '2026-01-05T08:10:00Z',
  plannedEndAt: null,
  lanesAffected: null,
  isFullClosure: true,
  status: 'active',
};
const read = (...rows) => readStandIn('incidents', rows, NAMING);

test('a row as people type it reads the same as a clean one', () => {
  const typed = {
    id: 7,
    type: ' Chain Control',
    roadway: 'interstate 80',
    direction: 'eastbound ',
    description: 'Chains \r\n required ',
    lat: '39.3',
    lon: ' -120.3',
    startAt: '2026-01-05 00:00',
    updatedAt: 1767600600,
    plannedEndAt: '',
    lanesAffected: 'n/a',
    isFullClosure: 'TRUE',
    status: 'Active',
    dispatcher: 'not to be served',
  };
  expect(read(typed)).toEqual(read(CLEAN));
  expect(read(CLEAN).reports).toMatchObject([
    { value: { id: 'standin:7', routeId: 'standin:I-80', isFullClosure: true } },
  ]);
});

test('an ambiguous date breaks only its own row, with the cause and the id', () => {
  const { reports, broken } = read({ ...CLEAN, startAt: '01/05/2026' }, { ...CLEAN, id: '8' });
  expect(reports).toHaveLength(1);
  expect(broken).toEqual([
    {
      id: 'standin:7',
      why: 'startAt: "01/05/2026" is not an unambiguous time; write it as 2025-01-05T08:00:00Z',
    },
  ]);
});

test('an unknown type is "other", an unknown condition "unknown", and 0,0 is nowhere', () => {
  expect(read({ ...CLEAN, type: 'meteor', lat: 0, lon: 0 }).reports[0].value).toMatchObject({
    type: 'other',
    lat: null,
    lon: null,
  });
  const { reports } = readStandIn(
    'conditions',
    [{ id: 's', name: 'Donner', roadway: 'I-80', condition: 'lava' }],
    NAMING,
  );
  expect(reports[0].value.condition).toBe('unknown');
});

test('an id that could not be stored breaks only its own row', () => {
  const { reports, broken } = read({ ...CLEAN, id: 'a\u0000b' }, CLEAN);
  expect([reports.length, broken[0].why]).toEqual([
    1,
    'id: must be printable text of at most 300 characters',
  ]);
});

test('a body that is no array fails the poll', () => {
  expect(() => readStandIn('incidents', { error: 'busy' }, NAMING)).toThrow('must be a JSON array');
});

test('every row, however strange, is accounted for', () => {
  const row = fc.oneof(
    fc.jsonValue(),
    fc
      .tuple(fc.constantFrom(...Object.keys(CLEAN)), fc.jsonValue())
      .map(([field, value]) => ({ ...CLEAN, [field]: value })),
  );
  fc.assert(
    fc.property(fc.constantFrom(...STAND_IN_FEEDS), fc.array(row), (feed, rows) => {
      const { reports, broken, skipped } = readStandIn(feed, rows, NAMING);
      expect(reports.length + broken.length + (skipped['no snow'] ?? 0)).toBe(rows.length);
    }),
  );
});
