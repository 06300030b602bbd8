import { FEED_NAMES, type Region, type RoadNaming } from '@roads/core';
import { COURSES } from './courses';

export const SAMPLE_REGION_INFO: Region = {
  id: 'sample',
  name: 'Sample storm',
  timeZone: 'America/Los_Angeles',
  bounds: { south: 38.3, west: -121.15, north: 39.65, east: -119.75 },
  feeds: FEED_NAMES,
  credit: 'Sample data: a made-up storm in the Sierra Nevada',
  sample: true,
  country: 'US',
  nationId: 'sample',
  pollSeconds: 15,
};

export const SAMPLE_NAMING: RoadNaming = {
  regionId: SAMPLE_REGION_INFO.id,
  postal: 'CA',
  statePrefix: 'SR-',
  routes: new Set(Object.keys(COURSES)),
};

export function sampleId(...parts: (string | number)[]): string {
  return `${SAMPLE_REGION_INFO.id}:${parts.join('-').toLowerCase().replaceAll(' ', '-')}`;
}
