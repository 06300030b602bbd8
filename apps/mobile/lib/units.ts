import { type Settings, useSettings } from '@/lib/stores/settings';

export type Units = Settings['units'];

export const KM_PER_MILE = 1.609344;
const CM_PER_INCH = 2.54;
const TRACE_INCHES = 0.05;

export function useUnits(): Units {
  return useSettings(({ units }) => units);
}

const tenths = (value: number): number => Math.round(value * 10) / 10;

/** "0.4 mi", "12 km": to a tenth when near, and never zero. */
export function formatDistance(km: number, units: Units): string {
  const value = units === 'metric' ? km : km / KM_PER_MILE;
  return `${value < 10 ? Math.max(0.1, tenths(value)) : Math.round(value)} ${units === 'metric' ? 'km' : 'mi'}`;
}

/**
 * "Mile 190" or "Miles 178 to 190"; nothing where none is known. Kilometers go beside the miles, not in their
 * place, because miles are what is on the roadside signs.
 */
export function formatMileposts(
  { startMile, endMile }: { startMile: number | null; endMile?: number | null },
  units: Units,
): string {
  const miles = [...new Set([startMile, endMile].filter((mile) => mile != null).map(tenths))];
  if (miles.length === 0) return '';
  miles.sort((a, b) => a - b);
  const posts = `${miles.length === 1 ? 'Mile' : 'Miles'} ${miles.join(' to ')}`;
  return units === 'metric'
    ? `${posts} (km ${miles.map((mile) => tenths(mile * KM_PER_MILE)).join(' to ')})`
    : posts;
}

/** "4.5 in", "11.4 cm" or "Trace". */
export function formatDepth(inches: number, units: Units): string {
  if (inches < TRACE_INCHES) return 'Trace';
  return units === 'metric' ? `${tenths(inches * CM_PER_INCH)} cm` : `${tenths(inches)} in`;
}
