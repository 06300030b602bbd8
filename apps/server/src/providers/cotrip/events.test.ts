import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fakeSite } from '../testing/poll';
import { pollSource } from '../testing/source';
import { cotrip } from '.';
import { placeOf } from './places';

const site = fakeSite('co', 'America/Denver', [], 'CO ');
const OPENING =
  'Between Mill Road (Eagle) and Ranch Road (2 miles west of Avon) from Mile Point 147 to Mile Point 165.5.';
const side = (direction: string, laneCount: number, laneClosures: string, ...closedLaneTypes: string[]) => ({
  direction,
  laneCount,
  laneClosures,
  closedLaneTypes,
});
const feature = (properties: object, says = 'Crash expect delays.') => ({
  geometry: {
    type: 'MultiPoint',
    coordinates: [
      [-106.8, 39.65],
      [-106.5, 39.63],
    ],
  },
  properties: {
    id: 'A1',
    type: '2 Vehicle Crash',
    routeName: 'I-70E',
    direction: 'east',
    startMarker: 147,
    endMarker: 165.5,
    startTime: '2025-01-10T12:00:00Z',
    lastUpdatedBy: 'operator@example.com',
    travelerInformationMessage: `${OPENING} ${says}`,
    ...properties,
  },
});
const read = (source: string, ...features: unknown[]) =>
  pollSource(cotrip, site, source, '2025-01-10T13:00:00Z', () => ({ features }));
const incident = async (properties: object, says?: string) =>
  (await read('incidents', feature(properties, says))).values[0];

describe('an incident', () => {
  it('has its route, its towns and a description without them or any staff address', async () => {
    const crash = await incident({});
    expect(crash).toMatchObject({
      id: 'co:A1',
      type: 'collision',
      routeId: 'co:I-70',
      direction: 'EB',
      location: 'between Eagle and Avon',
      description: 'Crash. Expect delays. From Mill Road to Ranch Road.',
      lat: 39.65,
      endLon: -106.5,
      schedule: null,
    });
    expect(JSON.stringify(crash)).not.toContain('@');
  });

  it('is a full closure exactly when every lane of a side is masked', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.boolean(), { maxLength: 5 }),
        fc.constantFrom(0, 1, 0x8001),
        async (lanes, shoulders) => {
          const mask = lanes.reduce(
            (bits, shut, lane) => (shut ? bits | (0x4000 >> lane) : bits),
            shoulders as number,
          );
          const crash = await incident({ laneImpacts: [side('east', lanes.length, mask.toString(16))] });
          expect(crash?.isFullClosure).toBe(lanes.length > 0 && lanes.every(Boolean));
        },
      ),
    ));

  it.each([
    ['the side that is shut', { laneImpacts: [side('west', 2, '6000')] }, undefined, true, 'WB'],
    [
      'both sides shut',
      { laneImpacts: [side('east', 1, 'c001'), side('west', 1, '4000')] },
      undefined,
      true,
      'both',
    ],
    [
      'alternating traffic',
      { laneImpacts: [side('east', 1, '4000')], additionalImpacts: ['Alternating Traffic'] },
      undefined,
      false,
      'EB',
    ],
    [
      'a shut ramp',
      { laneImpacts: [side('east', 1, '4000')] },
      'Exit ramp closed due to a crash.',
      false,
      'EB',
    ],
    ['a closure with no lanes given', { type: 'Safety Closure' }, 'Safety closure.', true, 'unknown'],
    [
      'a closure of one lane',
      { type: 'Safety Closure', laneImpacts: [side('east', 2, '4000', 'left lane')] },
      'Safety closure.',
      false,
      'EB',
    ],
    ['unreadable lanes', { laneImpacts: 'n/a' }, 'Road closed due to a crash.', true, 'unknown'],
  ])('reads %s', async (_, properties, says, isFullClosure, direction) => {
    expect(await incident(properties, says)).toMatchObject({ isFullClosure, direction });
  });

  it('says whom a chain law binds, in the words of the report', async () => {
    const law = await incident(
      { type: 'Traction Law Code 15' },
      'Cars are required to have snow tires. Slow down.',
    );
    expect(law?.chainRule).toEqual({
      level: 'Traction law',
      vehicles: 'passenger',
      requirement: 'Cars are required to have snow tires.',
    });
    expect(await incident({ type: 'Chain Law Code 18' })).toMatchObject({
      type: 'chain_control',
      chainRule: { vehicles: 'commercial' },
    });
  });

  it.each([
    [{ status: 'Event Cleared' }, 'The roadway is reopened to traffic.', 'reopened'],
    [{ status: 'event cleared' }, 'Crash.', 'cleared'],
    [{ type: 'Chain Law Code 18 Lifted' }, '', 'cleared'],
    [{ status: 'confirmed report' }, 'One lane has reopened.', null],
  ])('with %j and %j ends as %s', async (properties, says, endReason) => {
    expect(await incident(properties, says)).toMatchObject({ endReason });
  });

  it('keeps a row with an unknown type or a bad optional field, and names a broken one', async () => {
    const odd = { ...feature({ type: 'Cattle Drive', startTime: 'soon', endMarker: {} }), geometry: null };
    const { values, broken, unknowns } = await read('incidents', odd, { properties: { id: 'A2' } }, 7);
    expect(values).toMatchObject([{ type: 'other', startAt: null, endMile: null, lat: null }]);
    expect(unknowns).toEqual(['type: Cattle Drive']);
    expect(broken.map(({ id }) => id)).toEqual(['co:A2', null]);
  });
});

describe('planned work', () => {
  const night = (day: number, when: string, more = {}) =>
    feature(
      {
        id: `E${day}`,
        type: 'Paving Operations',
        name: `Avon paving-9${day}`,
        schedule: [{ startTime: `2025-01-${day}T03:00:00Z`, endTime: `2025-01-${day}T12:00:00Z` }],
        ...more,
      },
      `Paving. Starting ${when} at 8:00PM MST until ${when}, at about 5:00AM MST. Full schedule below: • January ${day}, 8:00PM Comment: Use caution`,
    );

  it('has one job id for its nights, and a description that holds as they near', async () => {
    const shut = { laneImpacts: [side('east', 1, '4000')] };
    const [first, second, closure] = (
      await read('planned-events', night(11, 'tomorrow'), night(12, 'Sunday'), night(13, 'Monday', shut))
    ).values;
    expect(first).toMatchObject({
      description: 'Paving. Use caution. From Mill Road to Ranch Road.',
      plannedEndAt: '2025-01-11T12:00:00.000Z',
      schedule: { kind: 'windows', windows: [{ start: '2025-01-11T03:00:00.000Z' }] },
    });
    expect(second).toMatchObject({ description: first?.description, jobId: first?.jobId });
    expect(closure?.jobId).not.toBe(first?.jobId);
  });

  it('claims no times when it has no start', async () => {
    const { values } = await read(
      'planned-events',
      night(11, 'tomorrow', { schedule: [], startTime: undefined }),
    );
    expect(values[0]?.schedule).toEqual({ kind: 'prose', text: 'January 11, 8:00PM' });
  });
});

it.each([
  ['Between Elm Street and Oak Street (Salida)', 1, 'near Salida'],
  ['Between Elm Street and Oak Street (Salida)', 40, 'between Elm Street and Oak Street (Salida)'],
  ['Between Elm Street and Oak Street (7 to 8 miles north of Salida)', 1, '7 miles north of Salida'],
  ['Between Elm Street and CO 9; Hoosier Pass (2 to 9 miles north of Alma)', 7, 'Hoosier Pass'],
  [
    'Between Sand and Gravel Road (Alma) and Oak Street (20 miles east of Como)',
    30,
    'from Alma to 20 miles east of Como',
  ],
  ['At Exit 12: Oak Street (near Rifle)', 0, 'near Rifle'],
])('names %j, %d miles long, in a few words', (opening, miles, location) => {
  expect(placeOf(opening, miles).location).toBe(location);
});
