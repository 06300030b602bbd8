import { HOUR, iso } from '@roads/core';
import { byCondition, inRouteOrder, isOldReport } from './segments';
import { miles, segment, VIEW } from './testing/rows';

it('groups segments worst first, by route and milepost, with unknown above dry', () => {
  const rows = [
    segment({ name: 'dry' }),
    segment({ name: 'local', condition: 'icy', routeId: null }),
    segment({ name: 'US', condition: 'icy', routeId: 'co:US-6' }),
    segment({ name: 'spots', condition: 'icy_spots' }),
    segment({ name: 'far', condition: 'icy', secondary: ['icy_spots'], ...miles(200) }),
    segment({ name: 'near', condition: 'icy', ...miles(20) }),
    segment({ name: 'unknown', condition: 'unknown' }),
  ];
  expect(byCondition(inRouteOrder(rows)).map(([, group]) => group.map(({ name }) => name))).toEqual([
    ['near', 'far', 'US', 'local'],
    ['spots'],
    ['unknown'],
    ['dry'],
  ]);
});

it('calls a report old by when the agency last gave it, not by when it last changed', () => {
  const ago = (hours) => iso(VIEW.now - hours * HOUR);
  expect(isOldReport(segment({ updatedAt: ago(90), confirmedAt: ago(2) }), VIEW.now)).toBe(false);
  expect(isOldReport(segment({ updatedAt: ago(1), confirmedAt: ago(13) }), VIEW.now)).toBe(true);
  expect(isOldReport(segment({ updatedAt: ago(13) }), VIEW.now)).toBe(true);
});
