import type { TimeView } from '@roads/core';
import { useTimeView } from '@/lib/clock';
import { useRegion } from '@/lib/feeds';

interface WeatherTime extends TimeView {
  /** Says which zone the times are in, where a reader could mistake it. */
  note?: string;
}

/** A state's times are read in its zone. The nation has no one zone, so its times are read in the reader's. */
export function useWeatherTime(regionId: string): WeatherTime {
  const region = useRegion(regionId);
  const view = useTimeView(region?.timeZone);
  return region ? view : { ...view, zone: view.readerZone, note: 'Times are in your time zone' };
}
