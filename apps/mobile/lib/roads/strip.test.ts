import { CONDITIONS } from '@roads/core';
import fc from 'fast-check';
import { courseOf } from './course';
import { landmarksAlong } from './landmarks';
import { routeReport } from './report';
import { stripLayout } from './strip';
import { event, miles, roadside, ROUTE, segment } from './testing/rows';

function layout(segments, events, options = { direction: null }) {
  const all = roadside(segments, events);
  const course = courseOf(ROUTE, all);
  return stripLayout(routeReport(events, segments, options), course, landmarksAlong(all, course), options);
}

const segments = [
  segment({ name: 'Avon', condition: 'dry', ...miles(0, 20) }),
  segment({ name: 'Limon', condition: 'icy', ...miles(50, 100) }),
];
const events = [event({ isFullClosure: true, ...miles(60, 80) }), event(miles(72)), event()];

it('paints a closure over the surface, leaves unreported road bare and counts what it cannot place', () => {
  expect(layout(segments, events)).toEqual({
    bands: [
      { from: 0, to: 0.2, condition: 'dry' },
      { from: 0.5, to: 0.6, condition: 'icy' },
      { from: 0.6, to: 0.8, condition: 'closed' },
      { from: 0.8, to: 1, condition: 'icy' },
    ],
    hasGaps: true,
    pins: [{ at: 0.7, type: 'closure', count: 2 }],
    endNames: ['Avon', 'Limon'],
    unplaced: 1,
  });
});

it('starts where a westbound driver does, and fills the strip with a stretch', () => {
  const end = (name, mile) => ({ name, mile, lat: null, lon: null });
  expect(
    layout(segments, events, { direction: 'WB', stretch: { from: end('Agate', 70), to: end('Bovina', 90) } }),
  ).toMatchObject({
    bands: [
      { from: 0, to: 0.5, condition: 'icy' },
      { from: 0.5, to: 1, condition: 'closed' },
    ],
    hasGaps: false,
    endNames: ['Bovina', 'Agate'],
  });
});

it('keeps bands and pins apart and in bounds, counts every incident and never hides the worst condition', () => {
  const span = fc.tuple(fc.nat(400), fc.nat(400)).map(([from, to]) => miles(from, to));
  const reports = fc.array(fc.tuple(span, fc.constantFrom(...CONDITIONS)), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(reports, fc.array(span, { maxLength: 20 }), (surfaces, spans) => {
      const rows = [
        segment(miles(0, 1)),
        ...surfaces.map(([at, condition]) => segment({ ...at, condition })),
      ];
      const { bands, pins } = layout(rows, spans.map(event));
      const edges = [0, ...bands.flatMap(({ from, to }) => [from, to]), 1];
      expect(edges).toEqual([...edges].sort((a, b) => a - b));
      const worst = CONDITIONS.find((condition) => rows.some((row) => row.condition === condition));
      expect(bands.map(({ condition }) => condition)).toContain(worst);
      const closed = rows.filter(({ condition }) => condition === 'closed');
      expect(pins.reduce((sum, { count }) => sum + count, 0)).toBe(spans.length + closed.length);
      for (const pin of pins) expect(pins.filter(({ at }) => Math.abs(at - pin.at) < 0.1)).toHaveLength(1);
    }),
    { numRuns: 60 },
  );
});
