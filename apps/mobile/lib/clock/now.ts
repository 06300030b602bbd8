import { getCalendars } from 'expo-localization';
import { useSyncExternalStore } from 'react';

/** A smaller difference from the server is only the time that its answer took to arrive. */
const LEAST_OFFSET = 5000;
/** How far `useNow` may lag, so that lists aren't drawn again every second. */
const STEP = 10_000;

const listeners = new Set<() => void>();
let offset = 0;
let shown = Date.now();
let ticker: ReturnType<typeof setInterval> | undefined;

/** The server's time, which differs from the phone's in a replay or when the phone is set wrong. */
export function now(): number {
  return Date.now() + offset;
}

const tick = (): void => listeners.forEach((listener) => listener());

/** `ahead` is the server's clock less the phone's, in milliseconds. */
export function followServerClock(ahead: number): void {
  offset = Math.abs(ahead) < LEAST_OFFSET ? 0 : ahead;
  tick();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  ticker ??= setInterval(tick, 1000);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(ticker);
    ticker = undefined;
  };
}

function steppedNow(): number {
  if (Math.abs(now() - shown) >= STEP) shown = now();
  return shown;
}

export function useNow(): number {
  return useSyncExternalStore(subscribe, steppedNow);
}

/** Draws again only when the moment passes. */
export function useHasPassed(moment: number): boolean {
  return useSyncExternalStore(subscribe, () => now() > moment);
}

export function phoneZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
