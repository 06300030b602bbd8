import { formatDepth, formatDistance, formatMileposts } from './units';

it.each([
  [0.01, '0.1 mi', '0.1 km'],
  [2.35, '1.5 mi', '2.4 km'],
  [40, '25 mi', '40 km'],
])('gives %d km as %s or %s', (km, imperial, metric) => {
  expect([formatDistance(km, 'imperial'), formatDistance(km, 'metric')]).toEqual([imperial, metric]);
});

it('gives mileposts in rising order, and keeps the signed miles for metric readers', () => {
  expect(formatMileposts({ startMile: 190, endMile: 178.04 }, 'imperial')).toBe('Miles 178 to 190');
  expect(formatMileposts({ startMile: 0, endMile: 0 }, 'imperial')).toBe('Mile 0');
  expect(formatMileposts({ startMile: 10 }, 'metric')).toBe('Mile 10 (km 16.1)');
  expect(formatMileposts({ startMile: null, endMile: null }, 'metric')).toBe('');
});

it('gives snow depths to a tenth, and less than that as a trace', () => {
  expect([formatDepth(4.5, 'imperial'), formatDepth(4.5, 'metric')]).toEqual(['4.5 in', '11.4 cm']);
  expect(formatDepth(0.01, 'metric')).toBe('Trace');
});
