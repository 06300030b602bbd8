import polyline from '@mapbox/polyline';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { decodeLine, simplifyLine } from './lines';

it('keeps the bends of a line, and drops its straights and impossible points', () => {
  const line = decodeLine(
    polyline.encode([
      [39, -106],
      [39.1, -106],
      [0, 0],
      [39.2, -106],
      [39.2, -105.9],
    ]),
  );
  expect(simplifyLine(line)).toEqual([
    [39, -106],
    [39.2, -106],
    [39.2, -105.9],
  ]);
});

it('keeps both ends of any line', () => {
  const degrees = fc.integer({ min: 3_000_000, max: 5_000_000 }).map((units) => units / 1e5);
  fc.assert(
    fc.property(fc.array(fc.tuple(degrees, degrees), { minLength: 1 }), (line) => {
      const simple = simplifyLine(line);
      expect([simple[0], simple.at(-1)]).toEqual([line[0], line.at(-1)]);
    }),
  );
});
