import { expect, test } from 'vitest';
import { type Delivery, repeatFor } from './audience';

const toldOn = (createdAt: string, schedule: object | null = null) => {
  const message = { reason: 'new', incident: { startAt: '2026-01-08T08:00:00.000Z', schedule } };
  return repeatFor({ notice: { message }, muted: false } as Delivery, { reason: 'new', createdAt });
};

test("the next storm's chains are new again, but the same incident or a job's next night is not", () => {
  expect(toldOn('2026-01-05T08:00:00.000Z')).toBeNull();
  expect(toldOn('2026-01-08T07:00:00.000Z')).toBe('pushed');
  expect(toldOn('2026-01-05T08:00:00.000Z', { kind: 'windows', windows: [] })).toBe('pushed');
});
