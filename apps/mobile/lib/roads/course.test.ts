import { eventSpan, inStretch, segmentSpan } from '@roads/core';
import fc from 'fast-check';
import { courseOf, inRoadOrder } from './course';
import { landmarksAlong, stretchBetween } from './landmarks';
import { plowsAlong } from './plows';
import { AT, event, miles, roadside, ROUTE, segment } from './testing/rows';

const names = (rows) => rows.map((row) => row.name ?? row.location);

/** Three quarters of a circle, so that neither latitude nor longitude follows the road. */
const roundTheBay = (share) => {
  const angle = (share - 0.5) * 1.5 * Math.PI;
  return [46 + 0.5 * Math.sin(angle), -66 + 0.7 * Math.cos(angle)];
};
const TOWNS = ['Alder', 'Birch', 'Cedar', 'Dogwood', 'Elm', 'Fir', 'Gum', 'Hazel', 'Ivy'];
const bayRoad = (reversed = []) =>
  TOWNS.slice(1).map((town, index) => {
    const line = Array.from({ length: 11 }, (_, step) => roundTheBay((index + step / 10) / 8));
    return segment({
      name: `From ${TOWNS[index]} to ${town}`,
      polyline: reversed[index] ? line.reverse() : line,
    });
  });
const shuffledBay = fc
  .array(fc.boolean(), { minLength: 8, maxLength: 8 })
  .chain((reversed) => fc.shuffledSubarray(bayRoad(reversed), { minLength: 8 }));

describe('road order', () => {
  it('follows mileposts either way, with what has no position last', () => {
    const rows = [
      segment({ name: 'Nowhere' }),
      segment({ name: 'Tunnel', ...miles(216, 205) }),
      segment({ name: 'Pass', ...miles(180, 195) }),
    ];
    const course = courseOf(ROUTE, roadside(rows));
    expect(course.headings).toEqual(['EB', 'WB']);
    expect(names(inRoadOrder(rows, segmentSpan, course, 'EB'))).toEqual(['Pass', 'Tunnel', 'Nowhere']);
    expect(names(inRoadOrder(rows, segmentSpan, course, 'WB'))).toEqual(['Tunnel', 'Pass', 'Nowhere']);
  });

  it('follows lines round a bay, however they are listed and drawn', () => {
    fc.assert(
      fc.property(shuffledBay, (rows) => {
        const course = courseOf('nb:I-11', roadside(rows));
        expect(names(inRoadOrder(rows, segmentSpan, course, 'NB'))).toEqual(names(bayRoad()));
        expect(names(inRoadOrder(rows, segmentSpan, course, 'SB'))).toEqual(names(bayRoad()).reverse());
      }),
      { numRuns: 30 },
    );
  });

  it('fits a pass that is one point, and an incident with no milepost, among mileposts', () => {
    const pass = segment({ name: 'Pass', polyline: [[47.4, -121.4]] });
    const events = [
      event({ location: 'East', lat: 47.2, lon: -120.9, ...miles(84) }),
      event({ location: 'West', lat: 47.5, lon: -121.8, ...miles(31) }),
      event({ location: 'Far east', ...miles(140) }),
    ];
    const course = courseOf('wa:I-90', roadside([pass], events));
    const spanOf = (row) => (row === pass ? segmentSpan(row) : eventSpan(row));
    expect(names(inRoadOrder([pass, ...events], spanOf, course, 'EB'))).toEqual([
      'West',
      'Pass',
      'East',
      'Far east',
    ]);
  });

  it('believes the map where mileposts count down toward the east', () => {
    const events = [
      event({ location: 'East', direction: 'EB', lat: 43, lon: -74, ...miles(160) }),
      event({ location: 'West', direction: 'WB', lat: 43, lon: -78, ...miles(380) }),
    ];
    expect(names(inRoadOrder(events, eventSpan, courseOf('ny:I-90', roadside([], events)), 'EB'))).toEqual([
      'West',
      'East',
    ]);
  });
});

describe('the places along a route', () => {
  it('are each named once, in order, and a stretch between two holds the road between them', () => {
    fc.assert(
      fc.property(shuffledBay, (rows) => {
        const all = roadside(rows);
        const places = landmarksAlong(all, courseOf('nb:I-11', all));
        expect(names(places)).toEqual(TOWNS);
        const stretch = stretchBetween(places[5], places[3]);
        expect([stretch.from.name, stretch.to.name]).toEqual(['Dogwood', 'Fir']);
        expect([stretch.from.lat, stretch.from.lon]).toEqual(roundTheBay(3 / 8));
        const within = names(rows.filter((row) => inStretch(segmentSpan(row), stretch)));
        expect(within).toEqual(expect.arrayContaining(['From Dogwood to Elm', 'From Elm to Fir']));
      }),
      { numRuns: 30 },
    );
  });

  it('take the ends of a one-way report in the order of travel', () => {
    const all = roadside(
      [],
      [event({ location: 'between Burlington and Watkins', direction: 'WB', ...miles(292, 438) })],
    );
    const places = landmarksAlong(all, courseOf(ROUTE, all));
    expect(places.map(({ name, ends }) => [name, ends[0].mile])).toEqual([
      ['Watkins', 292],
      ['Burlington', 438],
    ]);
  });

  it('cover every milepost that reports give for one town, which also tells the ends of a two-way report', () => {
    const all = roadside(
      [],
      [
        event({ location: 'near Vail', ...miles(184) }),
        event({ location: 'between Frisco and Vail', ...miles(176, 203) }),
      ],
    );
    const places = landmarksAlong(all, courseOf(ROUTE, all));
    expect(places.map(({ name, extent }) => [name, extent])).toEqual([
      ['Vail', [176, 184]],
      ['Frisco', [203, 203]],
    ]);
  });

  it('stay a length of road when nothing tells which end is which, and a stretch takes all of it', () => {
    const all = roadside([
      segment({ name: 'Vail Pass', ...miles(195, 180) }),
      segment({ name: 'between Frisco and Dillon', ...miles(203, 205) }),
    ]);
    const [pass, towns] = landmarksAlong(all, courseOf(ROUTE, all));
    expect(stretchBetween(towns, pass)).toMatchObject({
      from: { name: 'Vail Pass', mile: 180 },
      to: { name: 'Between Frisco and Dillon', mile: 205 },
    });
  });
});

it('finds the plows that name a route or are on its line, but not one crossing on another route', () => {
  const line = segment({
    polyline: [
      [39.6, -106.4],
      [39.6, -106],
    ],
  });
  const plow = (id, routeId, lat) => ({ id, routeId, lat, lon: -106.2, heading: null, updatedAt: AT });
  const plows = [
    plow('named', ROUTE, 39),
    plow('on', null, 39.602),
    plow('off', null, 39.61),
    plow('crossing', 'co:SR-9', 39.6),
  ];
  expect(plowsAlong(plows, ROUTE, [line]).map((found) => [found.plow.id, found.segment])).toEqual([
    ['named', undefined],
    ['on', line],
  ]);
});
