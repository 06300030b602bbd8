import { expect, test } from 'vitest';
import { joinReadings } from './rows';

test('joined pages add up their rows, faults and reasons for skipping', () => {
  const page = { rowCount: 3, reports: [], broken: [{ id: null, why: 'no id' }], skipped: { old: 2 } };
  expect(joinReadings([page, page])).toEqual({
    rowCount: 6,
    cleared: [],
    reports: [],
    broken: [...page.broken, ...page.broken],
    skipped: { old: 4 },
  });
});
