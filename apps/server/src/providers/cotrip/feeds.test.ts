import { describe, expect, it } from 'vitest';
import { type fakePoll, fakeSite } from '../testing/poll';
import { pollSource } from '../testing/source';
import { cotrip } from '.';

const NOW = '2025-01-10T13:00:00Z';
const read = (source: string, reply: Parameters<typeof fakePoll>[1]) =>
  pollSource(cotrip, fakeSite('co', 'America/Denver'), source, NOW, reply);
const segment = (id: number, ...currentConditions: object[]) => ({
  geometry: {
    coordinates: [
      [-106, 39],
      [-106.1, 39.2],
    ],
  },
  properties: { id, nameId: 'Fremont Pass', routeName: 'CO 91', currentConditions },
});
const page = (features: unknown[], next: string) => ({
  body: JSON.stringify({ features }),
  headers: { 'next-offset': next },
});

describe('paging', () => {
  it('sends no offset first, then follows the cursor to "None"', async () => {
    const { rowCount, urls } = await read('conditions', (url) =>
      url.searchParams.has('offset') ? page([segment(2)], 'None') : page([segment(1)], "b'a+b='"),
    );
    expect(rowCount).toBe(2);
    expect(urls.map((url) => url.searchParams.get('offset'))).toEqual([null, 'a+b=']);
  });

  it.each([
    ['a body of another shape', () => ({ message: 'Forbidden' }), /no list/],
    ['a bad second page', (url: URL) => (url.searchParams.has('offset') ? {} : page([], '1')), /no list/],
    ['a full page with no cursor', () => ({ features: Array(100).fill(segment(1)) }), /lost/],
    ['a cursor that repeats', () => page([], '1'), /circle/],
    ['pages without end', (url: URL) => page([], `${url.searchParams.get('offset')}1`), /over 100 pages/],
  ])('fails on %s', (_, reply, why) => expect(read('conditions', reply)).rejects.toThrow(why));
});

describe('conditions', () => {
  const report = (conditionDescription: string, sourceType = 'OPERATOR', updateTime = Date.parse(NOW)) => ({
    conditionDescription,
    sourceType,
    updateTime,
  });

  it('are the worst of the reports, and never the forecast', async () => {
    const forecast = {
      ...report('forecast text included', 'NDFD', Date.parse(NOW) + 1e7),
      additionalData: 'Snow.',
    };
    const { values } = await read('conditions', () => ({
      features: [segment(1, forecast, report('3 - dry'), report('4s-9 - wet in areas, icy spots'))],
    }));
    expect(values[0]).toMatchObject({
      routeId: 'co:SR-91',
      condition: 'icy_spots',
      secondary: ['wet_slushy'],
      agencyText: 'Dry, wet in areas, icy spots',
      confirmedAt: '2025-01-10T13:00:00.000Z',
      polyline: [
        [39, -106],
        [39.2, -106.1],
      ],
    });
  });

  it('are unknown, and not dry, with no data or with words we lack', async () => {
    const { values, unknowns } = await read('conditions', () => ({
      features: [segment(1, report('no data')), segment(2, report('3 - dry'), report('30 - ash'))],
    }));
    expect(values.map(({ condition }) => condition)).toEqual(['unknown', 'unknown']);
    expect(unknowns).toEqual(['condition: ash']);
  });
});

it('shows each moving plow at its newest position of the last hour', async () => {
  const message = (id: string, minutesAgo: number, info = 'Driving', type = 'Snow Plow') => ({
    avl_location: {
      vehicle: { id, type },
      position: { latitude: 39 + minutesAgo / 100, longitude: -106, bearing: null },
      current_status: { state: 'Active', info },
      source: { collection_timestamp: Date.parse(NOW) / 1000 - minutesAgo * 60 + 0.25 },
    },
  });
  const features = [
    message('a', 2),
    message('a', 9),
    message('b', 61),
    message('c', 1, 'Parked'),
    message('d', 1, 'Driving', 'Mower'),
  ];
  expect((await read('plows', () => ({ features }))).values).toMatchObject([
    { id: 'co:a', lat: 39.02, heading: null },
  ]);
});

it('lists the still of each camera view, on the route that its name gives', async () => {
  const views = [
    { type: 'WMP', url: 'https://example.com/a.m3u8', videoPreviewUrl: 'https://example.com/a.flv.png' },
    { type: 'STILL_IMAGE', url: 'https://example.com/b.jpg' },
    { type: 'WMP', url: 'https://example.com/c.m3u8' },
  ];
  const body = JSON.stringify([
    { id: 4, name: 'US-40 MP 243.1 WB : Berthoud Pass', location: { routeId: 'Unknown' }, views },
  ]);
  const { values } = await read('cameras', () => body.replace('Pass', 'Pass\0'));
  expect(values).toMatchObject([
    {
      id: 'co:4-a',
      name: 'US-40 Berthoud Pass',
      routeId: 'co:US-40',
      direction: 'WB',
      mile: 243.1,
      imageUrl: 'https://example.com/a.flv.png',
    },
    { id: 'co:4-b' },
  ]);
});
