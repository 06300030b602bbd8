import { FEED_NAMES, MINUTE, type Region, type RoadNaming, STAND_IN_ZONE } from '@roads/core';
import { SAMPLE_NAMING, SAMPLE_REGION_INFO, SAMPLE_SOURCES } from '@roads/sample';
import { noaa, noaaNation } from '../providers/noaa';
import type { Provider, Source } from '../providers/provider';
import { standIn } from '../providers/stand-in';
import type { Settings } from '../settings';
import { REGION_ROWS, type RegionRow } from './table';

/** A source as one region runs it. */
export interface RegionSource extends Source {
  /** `<region>/<source>` */
  key: string;
  intervalMs: number;
}

export interface OfferedRegion {
  info: Region;
  naming: RoadNaming;
  sources: RegionSource[];
  /** Kept out of everything that is logged. */
  apiKey: string;
  /** False for the nation, which holds only weather and is no one's home region. */
  listed: boolean;
}

export type Catalog = ReadonlyMap<string, OfferedRegion>;

const NATION = 'us';
const CATALOGUE_CYCLES = 5;
const WEATHER_INTERVAL = 15 * MINUTE;

function paced(regionId: string, sources: Source[], pollSeconds: number): RegionSource[] {
  const cycle = pollSeconds * 1000;
  const intervals = { cycle, catalogue: CATALOGUE_CYCLES * cycle, weather: WEATHER_INTERVAL };
  return sources.map((source) => ({
    ...source,
    key: `${regionId}/${source.id}`,
    intervalMs: typeof source.pace === 'string' ? intervals[source.pace] : source.pace.seconds * 1000,
  }));
}

function offer(
  row: RegionRow,
  providers: Provider[],
  nationId: string | null,
  settings: Settings,
): OfferedRegion {
  const { id, name, timeZone, bounds, country, credit, statePrefix } = row;
  const postal = id === 'standin' ? 'CA' : id.toUpperCase();
  const naming = { regionId: id, postal, statePrefix, routes: new Set(row.routes) };
  const apiKey = settings.apiKeys[id] ?? '';
  const sources = providers.flatMap((provider) => provider({ id, timeZone, bounds, naming, apiKey }));
  const feeds = FEED_NAMES.filter(
    (feed) => feed === 'routes' || sources.some((source) => source.feeds.includes(feed)),
  );
  const { pollSeconds } = settings;
  return {
    info: { id, name, timeZone, bounds, feeds, credit, sample: false, country, nationId, pollSeconds },
    naming,
    sources: paced(id, sources, pollSeconds),
    apiKey,
    listed: id !== NATION,
  };
}

function sampleRegion(): OfferedRegion {
  const info = SAMPLE_REGION_INFO;
  const sources = SAMPLE_SOURCES.map((source): Source => ({
    ...source,
    pace: 'cycle',
    read: ({ now }) => Promise.resolve(source.read(now)),
  }));
  return {
    info,
    naming: SAMPLE_NAMING,
    sources: paced(info.id, sources, info.pollSeconds),
    apiKey: '',
    listed: true,
  };
}

/** The regions that these settings offer, by id. */
export function catalogFor(settings: Settings): Catalog {
  const keyless = { country: 'US', statePrefix: 'SR-', needsKey: false } as const;
  const regions = REGION_ROWS.filter(({ id, needsKey }) => !needsKey || id in settings.apiKeys).map((row) =>
    row.country === 'US'
      ? offer(row, [row.provider, noaa(settings.noaaUrls)], NATION, settings)
      : offer(row, [row.provider], null, settings),
  );
  const nation: RegionRow = {
    ...keyless,
    id: NATION,
    name: 'United States',
    timeZone: 'America/New_York',
    bounds: { south: 18, west: -180, north: 72, east: -66 },
    routes: [],
    credit: 'NOAA National Weather Service',
    provider: noaaNation(settings.noaaUrls),
  };
  regions.push(offer(nation, [nation.provider], null, settings), sampleRegion());
  if (settings.standInUrl) {
    const row: RegionRow = {
      ...keyless,
      id: 'standin',
      name: 'Stand-in',
      timeZone: STAND_IN_ZONE,
      bounds: SAMPLE_REGION_INFO.bounds,
      routes: [...SAMPLE_NAMING.routes],
      credit: 'A test feed',
      provider: standIn(settings.standInUrl),
    };
    regions.push(offer(row, [row.provider], row.id, settings));
  }
  return new Map(regions.map((region) => [region.info.id, region]));
}
