import { headline } from '@roads/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { elements, readSource } from './testing/read';

function log(changes: Record<string, string> = {}, id = '260105TK0001') {
  const fields = {
    LogTime: 'Jan  5 2026  9:05AM',
    LogType: '1182-Trfc Collision-No Inj',
    Location: 'I80 E / Pine Rd',
    LocationDesc: 'SECRET PLACE',
    Area: 'Truckee',
    LATLON: '39300000:120300000',
    ...changes,
  };
  const notes = ['10:30AM', ' 9:06AM'].map(
    (time) =>
      `<details><DetailTime>"Jan  5 2026 ${time}"</DetailTime><IncidentDetail>"SECRET"</IncidentDetail></details>`,
  );
  const quoted = Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, `"${value}"`]));
  return `<Log ID = "${id}">${elements(quoted)}<LogDetails>${notes.join('')}</LogDetails></Log>`;
}
const read = (...logs: string[]) => readSource('chp', `<State><Center>${logs.join('')}</Center></State>`);

test('a log has Pacific times, a western longitude and none of its notes', async () => {
  const { events } = await read(log());
  expect(events).toMatchObject([
    {
      id: 'ca:260105TK0001',
      routeId: 'ca:I-80',
      lat: 39.3,
      lon: -120.3,
      startAt: '2026-01-05T17:05:00.000Z',
      confirmedAt: '2026-01-05T18:30:00.000Z',
      description: 'Collision with no injuries. CHP Truckee area.',
    },
  ]);
  expect(JSON.stringify(events)).not.toMatch(/secret/i);
});

test.each([
  ['SR89 N / OAK AVE OFR', 'SR-89 northbound at Oak Ave'],
  ['Us50 W Eo / Oak Ave', 'US-50 westbound east of Oak Ave'],
  ['I5 S / I5 S Sr99 N Con', 'I-5 southbound at SR-99'],
  ['I5 S / Oak Ave Oa', 'I-5 southbound at Oak Ave'],
  ['Oak Ave Onr / I5 S', 'I-5 southbound at Oak Ave ramp'],
  ['Oak Ave / Sr49', 'Oak Ave at SR-49'],
  ['1200 MM50 E ED 12.00', 'US-50'],
  ['123 Oak Ave', 'Oak Ave'],
])('%s reads as %s', async (Location, words) => {
  const [event] = (await read(log({ Location }))).events;
  expect(headline({ ...event!, inEffect: true })).toBe(`Collision on ${words}`);
});

test('a closure at a ramp is not a full closure', async () => {
  const LogType = 'CLOSURE of a Road';
  const { events } = await read(log({ LogType }), log({ LogType, Location: 'I80 E / Pine Rd Ofr' }, 'B'));
  expect(events.map(({ isFullClosure }) => isFullClosure)).toEqual([true, false]);
});

test('tow truck copies, press logs and meetings at a yard are not incidents', async () => {
  const yard = log({ LogType: 'MZP-Assist CT with Maintenance', Location: '1 Depot St' });
  expect(await read(log({}, '260105TKFSP0001'), log({ Location: 'Media Log' }), yard)).toMatchObject({
    rowCount: 3,
    events: [],
    broken: [],
  });
});

test('an unknown type is reported, and a bad time or position costs only itself', async () => {
  expect(await read(log({ LogType: 'ZZ-Odd Thing', LogTime: 'soon', LATLON: '0:0' }))).toMatchObject({
    events: [{ type: 'other', startAt: null, lat: null }],
    unknowns: ['LogType: ZZ-Odd Thing'],
  });
});

test('a cut-off file fails the poll', async () => {
  await expect(readSource('chp', `<State><Center>${log()}`)).rejects.toThrow('cut off');
});

test('no location loses a collision', async () => {
  await fc.assert(
    fc.asyncProperty(fc.stringMatching(/^[\w /(),.-]{0,40}$/), async (Location) => {
      expect((await read(log({ Location }))).events).toHaveLength(1);
    }),
  );
});
