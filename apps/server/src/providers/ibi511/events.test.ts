import { describe, expect, it } from 'vitest';
import { fakeSite } from '../testing/poll';
import { pollSource } from '../testing/source';
import { ibi511 } from '.';
import { eventIds } from './event-ids';

const NOW = '2025-06-02T12:00:00Z';
const START = Date.parse(NOW) / 1000;
const row = (fields: object = {}) => ({
  ID: 10,
  SourceId: '77',
  Organization: 'ERS',
  RoadwayName: 'HWY-8 ',
  DirectionOfTravel: 'North',
  Description:
    'Motor Vehicle Accident on HWY-8 Northbound  from Mill Rd\tto HWY-10. All Lanes Closed.  Activities: Local detour.',
  StartDate: START,
  LastUpdated: START,
  LanesAffected: 'All lanes closed',
  Latitude: 46.1,
  Longitude: -66.5,
  LatitudeSecondary: 0,
  EventType: 'closures',
  IsFullClosure: true,
  RecurrenceSchedules: '',
  ...fields,
});
const read = (...rows: unknown[]) =>
  pollSource(ibi511, fakeSite('nb', 'America/Moncton', [], 'Route '), 'events', NOW, () => rows);
const event = async (fields: object) => (await read(row(fields))).values[0];

describe('an event', () => {
  it('is typed by its cause, and says each thing once', async () => {
    expect(await event({})).toMatchObject({
      type: 'collision',
      roadway: 'Route 8',
      direction: 'NB',
      location: 'between Mill Rd and Route 10',
      description: 'Motor Vehicle Accident. Local detour.',
      lanesAffected: 'All lanes closed',
      isFullClosure: true,
      endLat: null,
      schedule: null,
    });
  });

  it.each([
    ['near Elm St. All lanes closed.', 'near Elm St'],
    ['near St. Mary River #2 (J. Doe) K123. Weight Restriction: 5000kg', 'near St. Mary River (J. Doe)'],
    ['from Cove Bridge C100 to Cove Bridge C100.', 'Cove Bridge'],
    ['620 m Beyond HWY-10.', '0.6 km beyond Route 10'],
    ['near Elm St (MP 15)  6/2/2025 8:00 PM  to 6/3/2025 5:00 AM ', 'near Elm St'],
  ])('is placed by %j', async (place, location) => {
    expect(await event({ Description: `Washouts on HWY-8 Both Directions ${place}` })).toMatchObject({
      location,
    });
  });

  it.each([
    [{ Description: 'Patching on ramp from HWY-8 to Elm St. All lanes closed.' }, false],
    [{ Description: 'Exit 4 ramp closed overnight' }, false],
    [{ LanesAffected: 'All HOV Lanes Closed' }, false],
    [{ Description: 'Road closed due to flooding on HWY-8 near Elm St', IsFullClosure: false }, true],
  ])('with %j has isFullClosure %s', async (fields, isFullClosure) => {
    expect(await event(fields)).toMatchObject({ isFullClosure });
  });

  it("reads a dispatcher's report, whose end is centuries away", async () => {
    const RoadwayName = 'N OAK AV / I17        PX';
    const fields = {
      RoadwayName,
      Description: `${RoadwayName} - AccidentIncident - vehicle on fire`,
      EventSubType: 'AccidentIncident',
      PlannedEndDate: 35e9,
    };
    expect(await event(fields)).toMatchObject({
      type: 'hazard',
      roadway: 'I-17',
      description: 'Vehicle on fire.',
      plannedEndAt: null,
    });
  });

  it('is planned when it was entered ahead of its start', async () => {
    expect((await event({ StartDate: START + 86_400 }))?.schedule).toEqual({
      kind: 'windows',
      windows: [{ start: '2025-06-03T12:00:00.000Z', end: null }],
    });
  });

  it('has a chain rule only while one binds', async () => {
    const chains = (Description: string) => event({ EventSubType: 'chainRestriction', Description });
    expect(await chains('Chains required for commercial trucks')).toMatchObject({
      type: 'chain_control',
      chainRule: { vehicles: 'commercial' },
    });
    expect(await chains('Chain restrictions lifted')).toMatchObject({ type: 'advisory', chainRule: null });
  });
});

describe('ids', () => {
  const ids = async (...rows: unknown[]) => (await read(...rows)).values.map(({ id }) => id);

  it('outlast a new ID', async () => expect(await ids(row({ ID: 11 }))).toEqual(await ids(row())));

  it('keep apart two directions from one upstream report, and rows with none', async () => {
    expect(
      await ids(row({ ID: 11, DirectionOfTravel: 'South' }), row(), row({ ID: '12', SourceId: '' })),
    ).toEqual(['nb:11', 'nb:ERS-77', 'nb:12']);
  });

  it('stay with the younger of two when the older ends', () => {
    const younger = row({ ID: 11, DirectionOfTravel: 'South' });
    expect(eventIds([younger], { id: 'nb' }, { holds: (id) => id === 'nb:11' }).get(younger)).toBe('nb:11');
  });

  it('are known for a broken row, which blocks no other', async () => {
    const { values, broken, unknowns } = await read(
      { ID: 9 },
      null,
      row({ EventType: 'ferry', Description: 'See notice', Latitude: 'x' }),
    );
    expect(broken.map(({ id }) => id)).toEqual(['nb:9', null]);
    expect(values).toMatchObject([{ type: 'other', lat: null }]);
    expect(unknowns).toEqual(['event type: ferry']);
  });
});
