import { expect, it } from 'vitest';
import { inStretch, segmentSpan } from './stretch';

it('counts all of a line that was joined from parts out of order', () => {
  const polyline = [46.4, 46.5, 46.6, 46.9, 46.4, 46.3, 46.2, 46.1, 46.0].map((lat) => [lat, -65]);
  const span = segmentSpan({ startMile: null, endMile: null, polyline });
  const place = (lat) => ({ name: '', lat, lon: -65, mile: null });
  expect(inStretch(span, { from: place(46.7), to: place(47.2) })).toBe(true);
  expect(inStretch(span, { from: place(47), to: place(47.2) })).toBe(false);
});
