import type { Bounds } from '@roads/core';
import { california } from '../providers/california';
import { cotrip } from '../providers/cotrip';
import { ibi511 } from '../providers/ibi511';
import { iowa } from '../providers/iowa';
import { driveBc } from '../providers/open511';
import type { Provider } from '../providers/provider';
import { washington } from '../providers/washington';
import { AZ_ROUTES } from './routes/az';
import { BC_ROUTES } from './routes/bc';
import { CA_ROUTES } from './routes/ca';
import { CO_ROUTES } from './routes/co';
import { IA_ROUTES } from './routes/ia';
import { ID_ROUTES } from './routes/id';
import { NB_ROUTES } from './routes/nb';
import { NV_ROUTES } from './routes/nv';
import { NY_ROUTES } from './routes/ny';
import { UT_ROUTES } from './routes/ut';
import { WA_ROUTES } from './routes/wa';

export interface RegionRow {
  id: string;
  name: string;
  timeZone: string;
  bounds: Bounds;
  /** A US region also gets NOAA's weather. */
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

export const REGION_ROWS: RegionRow[] = [
  {
    id: 'az',
    name: 'Arizona',
    timeZone: 'America/Phoenix',
    bounds: { south: 31.33, west: -114.82, north: 37, east: -109.04 },
    country: 'US',
    statePrefix: 'SR-',
    routes: AZ_ROUTES,
    credit: 'Arizona Department of Transportation (AZ511)',
    needsKey: true,
    provider: ibi511,
  },
  {
    id: 'bc',
    name: 'British Columbia',
    timeZone: 'America/Vancouver',
    bounds: { south: 48.3, west: -139.06, north: 60, east: -114.05 },
    country: 'CA',
    statePrefix: 'Hwy ',
    routes: BC_ROUTES,
    credit: 'DriveBC. Contains information licensed under the Open Government Licence – British Columbia',
    needsKey: false,
    provider: driveBc,
  },
  {
    id: 'ca',
    name: 'California',
    timeZone: 'America/Los_Angeles',
    bounds: { south: 32.53, west: -124.42, north: 42.01, east: -114.13 },
    country: 'US',
    statePrefix: 'SR-',
    routes: CA_ROUTES,
    credit: 'Caltrans and the California Highway Patrol',
    needsKey: false,
    provider: california,
  },
  {
    id: 'co',
    name: 'Colorado',
    timeZone: 'America/Denver',
    bounds: { south: 36.99, west: -109.06, north: 41, east: -102.04 },
    country: 'US',
    statePrefix: 'CO ',
    routes: CO_ROUTES,
    credit: 'Colorado Department of Transportation (COtrip)',
    needsKey: true,
    provider: cotrip,
  },
  {
    id: 'id',
    name: 'Idaho',
    timeZone: 'America/Boise',
    bounds: { south: 41.99, west: -117.24, north: 49, east: -111.04 },
    country: 'US',
    statePrefix: 'SH-',
    routes: ID_ROUTES,
    credit: 'Idaho Transportation Department (Idaho 511)',
    needsKey: true,
    provider: ibi511,
  },
  {
    id: 'ia',
    name: 'Iowa',
    timeZone: 'America/Chicago',
    bounds: { south: 40.37, west: -96.64, north: 43.5, east: -90.14 },
    country: 'US',
    statePrefix: 'IA ',
    routes: IA_ROUTES,
    credit: 'Iowa Department of Transportation, CC BY 4.0',
    needsKey: false,
    provider: iowa,
  },
  {
    id: 'nv',
    name: 'Nevada',
    timeZone: 'America/Los_Angeles',
    bounds: { south: 35, west: -120.01, north: 42, east: -114.04 },
    country: 'US',
    statePrefix: 'SR-',
    routes: NV_ROUTES,
    credit: 'Nevada Department of Transportation (Nevada 511)',
    needsKey: true,
    provider: ibi511,
  },
  {
    id: 'nb',
    name: 'New Brunswick',
    timeZone: 'America/Moncton',
    bounds: { south: 44.6, west: -69.06, north: 48.07, east: -63.77 },
    country: 'CA',
    statePrefix: 'Route ',
    routes: NB_ROUTES,
    credit: 'New Brunswick Department of Transportation and Infrastructure (NB 511)',
    needsKey: true,
    provider: ibi511,
  },
  {
    id: 'ny',
    name: 'New York',
    timeZone: 'America/New_York',
    bounds: { south: 40.49, west: -79.77, north: 45.02, east: -71.85 },
    country: 'US',
    statePrefix: 'NY ',
    routes: NY_ROUTES,
    credit: 'New York State Department of Transportation (511NY)',
    needsKey: true,
    provider: ibi511,
  },
  {
    id: 'ut',
    name: 'Utah',
    timeZone: 'America/Denver',
    bounds: { south: 37, west: -114.05, north: 42, east: -109.04 },
    country: 'US',
    statePrefix: 'SR-',
    routes: UT_ROUTES,
    credit: 'Utah Department of Transportation (UDOT Traffic)',
    needsKey: true,
    provider: ibi511,
  },
  {
    id: 'wa',
    name: 'Washington',
    timeZone: 'America/Los_Angeles',
    bounds: { south: 45.54, west: -124.77, north: 49, east: -116.92 },
    country: 'US',
    statePrefix: 'SR ',
    routes: WA_ROUTES,
    credit: 'Washington State Department of Transportation',
    needsKey: false,
    provider: washington,
  },
];
