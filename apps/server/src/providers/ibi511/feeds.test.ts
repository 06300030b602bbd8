import polyline from '@mapbox/polyline';
import { describe, expect, it } from 'vitest';
import { fakeSite } from '../testing/poll';
import { pollSource } from '../testing/source';
import { ibi511 } from '.';

const NOW = '2025-01-10T13:00:00Z';
const site = (id: string) => fakeSite(id, 'America/Denver');
const read = (id: string, source: string, body: object) =>
  pollSource(ibi511, site(id), source, NOW, () => body);

it('offers only what a site has, within the rate limit', async () => {
  expect(ibi511(site('az')).flatMap(({ feeds }) => feeds)).toEqual([
    'incidents',
    'planned-events',
    'cameras',
  ]);
  expect(ibi511(site('ut')).map(({ rateLimit }) => rateLimit)).toEqual(
    Array(4).fill({ calls: 10, seconds: 60 }),
  );
  expect(String((await read('id', 'conditions', [])).urls)).toBe(
    'https://511.idaho.gov/api/v3/get/winterroads?key=test-key&format=json',
  );
});

it('fails on anything but a list', () =>
  expect(read('nb', 'events', { Message: 'Invalid key' })).rejects.toThrow('not a list'));

describe('conditions', () => {
  const segment = async (fields: object) =>
    (
      await read('nv', 'conditions', [
        { RoadwayName: 'US-50', LocationDescription: 'Ely to Eureka', ...fields },
      ])
    ).values[0];

  it.each([
    [{ 'Primary Condition': 'No Report', Visibility: null }, { condition: 'unknown' }],
    [
      { 'Primary Condition': 'Bare Dry', 'Secondary Conditions': ['Icy Patches'], Visibility: 'Poor' },
      { condition: 'poor_visibility', secondary: ['icy_spots'] },
    ],
    [{ 'Primary Condition': 'Travel Not Recommended' }, { condition: 'unknown', travelNotAdvised: true }],
    [
      { RoadCondition: 'Dry', WeatherCondition: 'Fair', Restriction: 'none' },
      { condition: 'dry', agencyText: 'Dry', restrictions: [] },
    ],
    [
      { 'Overall Status': 'Chains or snow tires required' },
      { condition: 'unknown', restrictions: [{ kind: 'chains' }] },
    ],
    [
      { RoadCondition: 'Snow', Restriction: 'Chains required for semis' },
      { condition: 'snow', restrictions: [{ kind: 'other' }] },
    ],
    [
      { RoadwayName: 'I-15 North of Nephi', LocationDescription: null },
      { routeId: 'nv:I-15', direction: 'both' },
    ],
  ])('reads %j', async (fields, expected) => expect(await segment(fields)).toMatchObject(expected));

  it('join the pieces of a line end to end, under an id that lasts', async () => {
    const pieces = [
      polyline.encode([
        [39, -115],
        [39.1, -115],
      ]),
      polyline.encode([
        [39.2, -116],
        [39.1, -115],
      ]),
    ];
    expect(await segment({ EncodedPolyline: pieces })).toMatchObject({
      id: 'nv:us-50-ely-to-eureka',
      polyline: [
        [39, -115],
        [39.1, -115],
        [39.1, -115],
        [39.2, -116],
      ],
    });
  });
});

it('lists each camera view under its own id and name', async () => {
  const view = (Id: number, Status: string, Description: string) => ({
    Id,
    Url: `https://example.com/${Id}`,
    Status,
    Description,
  });
  const { values } = await read('ut', 'cameras', [
    {
      Id: 1,
      Roadway: 'I-80',
      Location: 'Summit',
      Views: [view(5, 'Enabled', 'N/A'), view(6, 'Disabled', 'Looking west')],
    },
  ]);
  expect(values).toMatchObject([
    { id: 'ut:5', name: 'Summit (view 1)', routeId: 'ut:I-80', disabled: false },
    { id: 'ut:6', name: 'Summit (Looking west)', disabled: true },
  ]);
});

it("reads a plow's bearing as degrees or as a word", async () => {
  const plows = [270, 'Northeast', 'SB', 'Unknown'].map((Bearing, Id) => ({
    Id,
    Bearing,
    Latitude: 40,
    Longitude: -111,
    LastUpdated: Date.parse(NOW) / 1000,
  }));
  expect((await read('ut', 'plows', plows)).values.map(({ heading }) => heading)).toEqual([
    270,
    45,
    180,
    null,
  ]);
});
