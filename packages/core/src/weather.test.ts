import { expect, test } from 'vitest';
import { isWinterAlert } from './weather';

test.each([
  'Winter Storm Watch',
  'BLIZZARD WARNING',
  'Ice Storm Warning',
  'Snow Squall Warning',
  'Avalanche Warning',
  'Extreme Cold Watch',
  'Freezing  Fog Advisory',
])('%s is a winter alert', (event) => {
  expect(isWinterAlert(event)).toBe(true);
});

test.each(['Heavy Freezing Spray Warning', 'Frost Advisory', 'High Wind Warning', 'Evacuation Notice'])(
  '%s is not a winter alert',
  (event) => {
    expect(isWinterAlert(event)).toBe(false);
  },
);
