import { distanceKm, INCIDENT_TYPES } from '@roads/core';
import fc from 'fast-check';
import { indexMarks } from './clusters';
import { cameraMarks, incidentMarks, passMarks, plowMarks } from './marks';
import { eventScene, heightOf, sceneIn, segmentLines } from './scene';
import { camera, incident, plow, segment } from './testing/rows';
import { boundsAround, MAX_ZOOM, viewportOf } from './viewport';

const STATE = { south: 37, west: -109, north: 41, east: -102 };
const WHOLE_STATE = viewportOf(STATE, 390);
const closeTo = (lat, lon, span = 0.01) => viewportOf(boundsAround([[lat, lon]], span), 390);

const atlasOf = ({ incidents = [], cameras = [], plows = [], segments = [] }) => ({
  pins: {
    incidents: indexMarks('incidents', incidentMarks(incidents)),
    conditions: indexMarks('conditions', passMarks(segments)),
    cameras: indexMarks('cameras', cameraMarks(cameras)),
    plows: indexMarks('plows', plowMarks(plows)),
  },
  lines: segmentLines(segments),
});

/** On a grid, so that some share a spot and some are a few metres apart. */
const anyIncidents = fc
  .array(
    fc.record({
      row: fc.nat(3),
      column: fc.nat(6),
      nudge: fc.constantFrom(0, 0, 0.0001, 0.004, 0.2),
      type: fc.constantFrom(...INCIDENT_TYPES),
      isFullClosure: fc.boolean(),
    }),
    { maxLength: 60, size: 'max' },
  )
  .map((rows) =>
    rows.map(({ row, column, nudge, ...rest }, id) =>
      incident(`i${id}`, 37.5 + row + nudge, -108.5 + column, rest),
    ),
  );

describe('incident pins', () => {
  it('account for every incident in view, once, at any zoom', () => {
    fc.assert(
      fc.property(anyIncidents, fc.double({ min: 3, max: MAX_ZOOM + 4, noNaN: true }), (incidents, zoom) => {
        const { pins } = sceneIn(atlasOf({ incidents }), { bounds: STATE, zoom });
        expect(pins.reduce((sum, { count }) => sum + count, 0)).toBe(incidents.length);
      }),
    );
  });

  it('are the same in whatever order the feed lists them', () => {
    fc.assert(
      fc.property(anyIncidents, (incidents) => {
        const reversed = atlasOf({ incidents: [...incidents].reverse() });
        expect(sceneIn(reversed, WHOLE_STATE)).toEqual(sceneIn(atlasOf({ incidents }), WHOLE_STATE));
      }),
      { numRuns: 50 },
    );
  });

  it('lead to every incident within a few taps, even those at one spot', () => {
    fc.assert(
      fc.property(anyIncidents, (incidents) => {
        const atlas = atlasOf({ incidents });
        const reach = (viewport, taps) =>
          sceneIn(atlas, viewport).pins.flatMap(({ id, clusterId }) => {
            if (clusterId === null) return id;
            const opening = atlas.pins.incidents.open(clusterId);
            if ('list' in opening) return opening.list.map((mark) => mark.id);
            return taps === 0 ? [] : reach(viewportOf(opening.frame, 390), taps - 1);
          });
        expect(new Set(reach(WHOLE_STATE, 3))).toEqual(new Set(incidents.map(({ id }) => id)));
      }),
      { numRuns: 50 },
    );
  });

  it('show a full closure through its cluster, and on top of the rest', () => {
    const incidents = [
      incident('work', 39.5, -106, { type: 'construction' }),
      incident('shut', 39.51, -106, { type: 'hazard', isFullClosure: true }),
      incident('ramp', 38, -104, { type: 'closure' }),
    ];
    const [cluster, ramp] = sceneIn(atlasOf({ incidents }), WHOLE_STATE).pins;
    expect(cluster).toMatchObject({
      closed: true,
      hue: 'red',
      label: '2 incidents, including a full closure',
    });
    expect(ramp).toMatchObject({ id: 'ramp', closed: false, hue: 'orange' });
    expect(heightOf(cluster)).toBeGreaterThan(heightOf(ramp));
  });

  it('leave out what has no position, and mark both ends of one event', () => {
    expect(sceneIn(atlasOf({ incidents: [incident('lost', 0, 0)] }), WHOLE_STATE).pins).toEqual([]);
    const { pins } = eventScene(incident('long', 39.5, -106, { endLat: 39.6, endLon: -106.4 }));
    expect(pins.map(({ point }) => point)).toEqual([
      [39.5, -106],
      [39.6, -106.4],
    ]);
  });
});

describe('cameras and plows', () => {
  it('make a screenful of pins out of 5,000, and only near the view', () => {
    const cameras = Array.from({ length: 5000 }, (_, n) =>
      camera(`c${n}`, 37 + (n % 50) * 0.08, -109 + Math.floor(n / 50) * 0.07),
    );
    const atlas = atlasOf({ cameras });
    for (const span of [7, 2, 0.5, 0.2]) {
      const { pins } = sceneIn(atlas, closeTo(39, -105.5, span));
      expect(pins.length).toBeGreaterThan(0);
      expect(pins.length).toBeLessThan(120);
      for (const { point } of pins) expect(distanceKm(point, [39, -105.5])).toBeLessThan(span * 120);
    }
  });

  it('never cover an incident: they wait from afar, and step aside close up', () => {
    const atlas = atlasOf({
      incidents: [incident('crash', 39.5, -106)],
      cameras: [camera('cam', 39.5, -106)],
      plows: [plow('plow', 39.5, -106, 90)],
    });
    expect(sceneIn(atlas, WHOLE_STATE).pins.map(({ id }) => id)).toEqual(['crash']);
    const { pins } = sceneIn(atlas, closeTo(39.5, -106));
    expect(pins[0]).toMatchObject({ id: 'crash', point: [39.5, -106] });
    expect(new Set(pins.map(({ point }) => point.join())).size).toBe(3);
  });

  it('move a covered cluster to where one of its members is', () => {
    const cameras = [camera('a', 39.5, -106), camera('b', 39.5, -106), camera('c', 39.5, -105.1)];
    const { pins } = sceneIn(atlasOf({ incidents: [incident('crash', 39.5, -106)], cameras }), WHOLE_STATE);
    expect(pins[1]).toMatchObject({
      label: '3 cameras',
      point: [expect.closeTo(39.5), expect.closeTo(-105.1)],
    });
  });

  it.each([
    [90, 'Snow plow heading east'],
    [350, 'Snow plow heading north'],
    [null, 'Snow plow'],
  ])('say a heading of %s in words', (heading, label) => {
    expect(plowMarks([plow('p', 39, -105, heading)])[0]).toMatchObject({ heading, label });
  });
});

describe('road conditions', () => {
  const across = [
    [39.5, -107],
    [39.5, -105],
  ];

  it('paint the worst last, and never draw unknown like dry', () => {
    const segments = ['closed', 'dry', 'icy', 'unknown'].map((condition) =>
      segment(condition, condition, across),
    );
    const { lines } = sceneIn(atlasOf({ segments }), WHOLE_STATE);
    expect(lines.map(({ id, hue, dashed }) => [id, hue, dashed])).toEqual([
      ['dry', 'green', false],
      ['unknown', 'gray', true],
      ['icy', 'pink', false],
      ['closed', 'red', false],
    ]);
  });

  it('keep a line that only passes through the view, and drop one that is far from it', () => {
    const atlas = atlasOf({ segments: [segment('long', 'snow', across)] });
    expect(sceneIn(atlas, closeTo(39.5, -106)).lines).toHaveLength(1);
    expect(sceneIn(atlas, closeTo(38, -106)).lines).toHaveLength(0);
  });

  it('pin a pass that is reported as one point', () => {
    const segments = [segment('Vail Pass', 'closed', [[39.5, -106.2]]), segment('nowhere', 'icy', [])];
    expect(sceneIn(atlasOf({ segments }), WHOLE_STATE)).toMatchObject({
      pins: [{ label: 'Closed on I-80, Vail Pass', closed: true }],
      lines: [],
    });
  });
});
