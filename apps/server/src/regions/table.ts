import type { Bounds } from '@roads/core';
import type { Provider } from '../providers/provider';

export interface RegionRow {
  id: string;
  name: string;
  timeZone: string;
  bounds: Bounds;
  country: 'US' | 'CA';
  /** What locals put before a state route's number. */
  statePrefix: string;
  /** The maintained route list: "I-70", "US-6", "SR-9". */
  routes: readonly string[];
  credit: string;
  /** Offered only once `<ID>_API_KEY` is set. */
  needsKey: boolean;
  provider: Provider;
}

/** Every real region, by name. A US region also gets NOAA's weather. */
export const REGION_ROWS: RegionRow[] = [];
