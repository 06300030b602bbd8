import { expect, test } from 'vitest';
import { formatAge, formatTime, toInstant } from './index';

const view = {
  zone: 'America/Denver',
  readerZone: 'America/Denver',
  now: Date.parse('2026-01-13T12:00:00Z'),
};

test("times are the road's, with the date when it isn't today and the zone when the reader's differs", () => {
  expect(formatTime('2026-01-14T06:59:00.000Z', view)).toBe('11:59 PM');
  expect(formatTime('2026-01-14T07:00:00.000Z', view)).toBe('Jan 14, 12:00 AM');
  expect(formatTime('2025-07-01T15:00:00.000Z', { ...view, readerZone: 'America/Phoenix' })).toBe(
    'Jul 1, 2025, 9:00 AM MDT',
  );
  expect(formatTime('2026-01-13T15:00:00.000Z', { ...view, readerZone: 'America/Phoenix' })).toBe('8:00 AM');
});

test('an age is never negative', () => {
  expect(formatAge('2026-01-13T13:00:00.000Z', view.now)).toBe('just now');
  expect(formatAge('2026-01-13T11:54:30.000Z', view.now)).toBe('5 minutes ago');
});

test.each([
  '2026-01-13T12:00:00Z',
  ' 2026-01-13T05:00-07:00 ',
  '2026-01-13 05:00',
  'Tue, 13 Jan 2026 12:00:00 GMT',
  view.now,
])('%s is one instant', (value) => {
  expect(toInstant(value, view.zone)).toBe('2026-01-13T12:00:00.000Z');
});

test.each(['01/02/2026', '05:00', 'soon', '2026-02-30', '', 0, NaN, 1e20])('%s is no instant', (value) => {
  expect(toInstant(value)).toBeNull();
});
