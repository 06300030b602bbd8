import { expect, it } from 'vitest';
import { joinPieces } from './pieces';

const road = (from: number, to: number): [number, number][] =>
  Array.from({ length: Math.abs(to - from) + 1 }, (_, step) => [
    (4600 + from + step * Math.sign(to - from)) / 100,
    -66,
  ]);

it('puts pieces that were run together out of order back along the road', () => {
  const line = joinPieces([[...road(20, 30), ...road(0, 10), ...road(40, 30), ...road(10, 20)]]);
  expect(line.map(([lat]) => lat)).toEqual([46, 46.1, 46.1, 46.2, 46.2, 46.3, 46.3, 46.4]);
});

it('keeps a long straight step that is part of the road', () => {
  const line = joinPieces([[...road(0, 2), ...road(20, 22), ...road(50, 52)]]);
  expect(line.map(([lat]) => lat)).toEqual([46, 46.02, 46.2, 46.22, 46.5, 46.52]);
});
