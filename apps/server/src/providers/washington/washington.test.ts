import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { WA_ROUTES } from '../../regions/routes/wa';
import { fakePoll, fakeSite } from '../testing/poll';
import { washington } from '.';

const sources = washington(fakeSite('wa', 'America/Los_Angeles', [...WA_ROUTES]));

async function read(sourceId: string, body: object) {
  const poll = fakePoll('2025-01-10T16:00:00Z', () => body);
  const reading = await sources.find(({ id }) => id === sourceId)!.read(poll);
  return { ...reading, values: reading.reports.map(({ value }) => value), unknowns: poll.unknowns };
}

const date = (time: string) => `/Date(${Date.parse(time)}-0800)/`;
const spot = { RoadName: '090', Direction: 'W', MilePost: 61, Latitude: 47.3, Longitude: -121.3 };
const alert = (text: string, category = 'Closure', more = {}) => ({
  AlertID: 7,
  HeadlineDescription: text,
  EventCategory: category,
  EventStatus: 'Open',
  StartTime: date('2025-01-10T15:00:00Z'),
  EndTime: null,
  LastUpdatedTime: date('2025-01-10T15:05:00Z'),
  StartRoadwayLocation: spot,
  EndRoadwayLocation: { ...spot, MilePost: 0, Latitude: 0, Longitude: 0 },
  ...more,
});
const alerts = (...items: unknown[]) => read('alerts', { alerts: { items } });
const only = async (...given: Parameters<typeof alert>) => (await alerts(alert(...given))).values[0];

describe('alerts', () => {
  test('a closure has its route, place and UTC times, and no far end at 0,0', async () => {
    expect(await only('I-90 is closed at Snoqualmie Pass due to <b>spinouts</b>.')).toMatchObject({
      id: 'wa:7',
      routeId: 'wa:I-90',
      direction: 'WB',
      location: 'Snoqualmie Pass',
      description: 'I-90 is closed at Snoqualmie Pass due to spinouts.',
      startAt: '2025-01-10T15:00:00.000Z',
      endLat: null,
      endMile: null,
      schedule: null,
    });
  });

  test.each([
    ['002', 'US-2', 'wa:US-2'],
    ['020 ', 'SR-20', 'wa:SR-20'],
    ['097AR', 'US-97A', 'wa:US-97A'],
    ['302SPPURDY', 'SR-302 Spur', null],
    ['5th Ave', '5th Ave', null],
  ])('road code %s is %s', async (RoadName, roadway, routeId) => {
    const event = await only('Debris.', 'Debris', { StartRoadwayLocation: { ...spot, RoadName } });
    expect(event).toMatchObject({ roadway, routeId });
  });

  test.each([
    ['On I-90 westbound at Easton (MP 70) all lanes are closed.', true],
    ['Westbound I-90 between exit 84 and exit 71 is temporarily closed.', true],
    ['I-90 westbound closed near Cle Elum.', true],
    ['I-90 is closed overnight for avalanche danger.', true],
    ['I-90 is closed at the gate, due to a slide on Monday, Jan. 6.', true],
    ['Truck stuck on I-90 near Hyak. The roadway is fully blocked.', true],
    ['On I-90 westbound the right lane is closed.', false],
    ['The I-90 on-ramp from Hyak is closed.', false],
    ['Truck stuck on the I-90 off-ramp to Hyak. The roadway is fully blocked.', false],
    ['The Indian John Hill rest area on I-90 is closed.', false],
    ['I-90 will be closed Tuesday, Jan. 14.', false],
    ['I-90 is closed from 9 p.m. Tuesday, Jan. 14.', false],
    ['I-90 is closed nightly.', false],
    ['I-90 is closed to oversize loads.', false],
    ['Cabin Creek Road is closed at I-90.', false],
  ])('"%s" is a full closure: %s', async (text, isFullClosure) => {
    expect(await only(text)).toMatchObject({ isFullClosure });
  });

  test('dates that are only in words give a prose schedule', async () => {
    const when = 'One lane closes nightly from 9 p.m. Monday, Jan. 13.';
    expect(await only(`${when} Add time to your trip.`, 'Construction')).toMatchObject({
      type: 'construction',
      schedule: { kind: 'prose', text: when },
    });
  });

  test('the stock phrase gives a window that starts when the text says, not when it was posted', async () => {
    const text =
      'Paving on I-90 beginning at 9:00 pm on January 12, 2025 until about 5:00 am on January 13, 2025.';
    expect(await only(text, 'Road work', { EndTime: date('2025-01-13T13:00:00Z') })).toMatchObject({
      schedule: { windows: [{ start: '2025-01-13T05:00:00.000Z', end: '2025-01-13T13:00:00.000Z' }] },
    });
  });

  test('a seasonal closure filed as maintenance is an incident, with no end at its start', async () => {
    const EndTime = date('2025-01-10T15:00:00Z');
    expect(
      await only('As of Nov. 1, I-90 is closed for the season.', 'Maintenance', { EndTime }),
    ).toMatchObject({
      isFullClosure: true,
      schedule: null,
      plannedEndAt: null,
    });
  });

  test.each([
    ['Chains required on all vehicles except all wheel drive.', 'chain_control', 'Chains required'],
    [
      'Traction tires required; vehicles over 10,000 GVW chains required.',
      'chain_control',
      'Traction tires required',
    ],
    ['Chains required on vehicles over 10,000 GVW.', 'chain_control', 'Chains required on heavy vehicles'],
    ['Traction tires advised.', 'weather_advisory', null],
  ])('"%s" is %s', async (text, type, level) => {
    expect(await only(text, 'Traction Advisory')).toMatchObject({ type, chainRule: level && { level } });
  });

  test('a report on the surface is a condition', async () => {
    expect(await only('I-90 from Vantage to George:  bare and wet, ice in places.', 'Weather')).toMatchObject(
      {
        name: 'Between Vantage and George',
        condition: 'icy_spots',
      },
    );
  });

  test('a restamp leaves the text as it was', async () => {
    expect(await only('Update 6:10 AM : A crash on I-90.')).toEqual(
      await only('Update 6:45 AM : A crash on I-90.'),
    );
  });

  test('only the category Road Reopened says reopened', async () => {
    expect(await only('I-90 is open.', 'Road Reopened')).toMatchObject({ endReason: 'reopened' });
    expect(await only('I-90 is open.', 'Collision')).toMatchObject({ endReason: null });
  });

  test('internal rows are skipped, new categories reported, and broken rows keep their id', async () => {
    const reading = await alerts(
      alert('Night crew on.', 'Shift Change'),
      alert('Something new.', 'Zeppelin', { EndTime: 'soon', ExtendedDescription: {} }),
      { AlertID: 9 },
    );
    expect(reading).toMatchObject({
      values: [{ type: 'other', plannedEndAt: null }],
      unknowns: ['EventCategory: Zeppelin'],
      broken: [{ id: 'wa:9' }],
      skipped: { 'not about the road': 1 },
    });
  });

  test('any text and category can be read', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string(), fc.string(), async (text, category) => {
        expect((await alerts(alert(text, category))).broken).toEqual([]);
      }),
      { seed: 511 },
    );
  });
});

describe('passes', () => {
  const pass = async (RoadCondition: string, east: string, west: string) => {
    const row = {
      MountainPassId: 10,
      MountainPassName: 'Stevens Pass  US2',
      Latitude: 47.7,
      Longitude: -121.1,
      RoadCondition,
      TravelAdvisoryActive: true,
      RestrictionOne: { TravelDirection: 'Eastbound', RestrictionText: east },
      RestrictionTwo: { TravelDirection: 'Westbound', RestrictionText: west },
      DateUpdated: [2025, 1, 10, 7, 30],
    };
    return (await read('passes', { GetMountainPassConditionsResult: { PassCondition: [row] } })).values[0];
  };

  test('restrictions keep their direction, and the time is Pacific', async () => {
    expect(await pass('Compact snow.', 'Traction Tires Required', 'Traction Tires Advised')).toMatchObject({
      name: 'Stevens Pass',
      routeId: 'wa:US-2',
      condition: 'snow',
      restrictions: [
        { direction: 'EB', kind: 'chains' },
        { direction: 'WB', kind: 'other' },
      ],
      confirmedAt: '2025-01-10T15:30:00.000Z',
    });
  });

  test.each([
    ['Ice on the road. US 2 is closed at the summit.', 'closed'],
    ['Bare and dry. The pass will be closed Friday.', 'dry'],
    ['Pass is open', 'unknown'],
  ])('with no restrictions, "%s" is %s', async (text, condition) => {
    expect(await pass(text, 'No restrictions', 'No restrictions')).toMatchObject({
      condition,
      restrictions: [],
    });
  });
});

test("Oregon's cameras are on no Washington route, and a camera needs a web address", async () => {
  const camera = { title: 'Bridge', roadName: 'I-5', direction: 'N', milepost: 3, lat: 45.6, lon: -122.7 };
  const urls = ['https://images.example/a.jpg', 'https://tripcheck.com/b.jpg', 'javascript:alert(1)'];
  expect(
    await read('cameras', { cameras: { items: urls.map((url, id) => ({ ...camera, id, url })) } }),
  ).toMatchObject({
    values: [
      { routeId: 'wa:I-5', mile: 3 },
      { routeId: null, mile: null },
    ],
    broken: [{ id: 'wa:2' }],
  });
});

test.each(['alerts', 'passes', 'cameras'])('a wrongly shaped %s file is a failure', async (sourceId) => {
  await expect(read(sourceId, { message: 'Try later' })).rejects.toThrow();
});
