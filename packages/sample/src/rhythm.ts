/** The last tick at or before `now` of a clock that ticks every `period`. Every time in the sample is one. */
export function lastTick(now: number, period: number, offset = 0): number {
  return Math.floor((now - offset) / period) * period + offset;
}

/** The item whose turn it is, going round and round. */
export function inTurn<T>(items: readonly T[], turn: number): T {
  return items[((turn % items.length) + items.length) % items.length] as T;
}

/** Looks random, from 0 up to 1, and is always the same for the same numbers. */
export function scatter(a: number, b: number): number {
  const wave = Math.sin(a * 12.9898 + b * 78.233) * 43_758.5453;
  return wave - Math.floor(wave);
}
