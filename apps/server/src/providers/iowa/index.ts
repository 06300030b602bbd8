import { MINUTE } from '@roads/core';
import type { Poll, Provider } from '../provider';
import { arcgisFeatures } from '../shared/arcgis';
import { readCameras } from './cameras';
import { readConditions } from './conditions';
import { readEvents } from './events';
import { readPlows } from './plows';

function layer(poll: Poll, service: string, params?: Record<string, string>): Promise<unknown[]> {
  const url = `https://services.arcgis.com/8lRhdTsQyJpO52F1/arcgis/rest/services/${service}/FeatureServer/0`;
  return arcgisFeatures(poll, url, params);
}

const CACHE_MINUTES = 5;

/**
 * The events table is rewritten in batches, and an answer is cached for five minutes. Half a table served
 * twice would end the other half, so the query is worded differently each minute.
 */
function everyRow(now: number): Record<string, string> {
  const turn = (Math.floor(now / MINUTE) % (CACHE_MINUTES + 2)) + 1;
  return { where: `${turn}=${turn}` };
}

const THIN_LINES = { maxAllowableOffset: '0.0005', geometryPrecision: '4' };

export const iowa: Provider = (site) => [
  {
    id: 'events',
    name: 'incidents and roadwork',
    feeds: ['incidents', 'planned-events'],
    pace: 'cycle',
    read: async (poll) => readEvents(await layer(poll, 'CARS511_Iowa_View', everyRow(poll.now)), site, poll),
  },
  {
    id: 'conditions',
    name: 'road conditions',
    feeds: ['conditions'],
    pace: 'cycle',
    read: async (poll) =>
      readConditions(await layer(poll, '511_IA_Road_Conditions_View', THIN_LINES), site, poll),
  },
  {
    id: 'cameras',
    name: 'cameras',
    feeds: ['cameras'],
    pace: 'catalogue',
    read: async (poll) => readCameras(await layer(poll, 'Traffic_Cameras_View'), site),
  },
  {
    id: 'plows',
    name: 'plows',
    feeds: ['plows'],
    pace: 'cycle',
    read: async (poll) => readPlows(await layer(poll, 'AVL_Direct_View'), site, poll.now),
  },
];
