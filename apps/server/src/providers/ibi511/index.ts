import type { Reading } from '@roads/core';
import { jsonOf, type Poll, type Provider, type Site, type Source, UpstreamError } from '../provider';
import { recentPlows } from '../shared/fleet';
import { readCameras } from './cameras';
import { readConditions } from './conditions';
import { readEvents } from './events';
import { readPlows } from './plows';

/** Every site has events and cameras at the same paths. The rest differ, and some sites lack them. */
const HOSTS: Record<string, { host: string; conditions?: string; plows?: string }> = {
  az: { host: 'az511.com' },
  id: { host: '511.idaho.gov', conditions: 'v3/get/winterroads' },
  nb: { host: '511.gnb.ca', conditions: 'v2/get/winterroads' },
  nv: { host: 'www.nvroads.com', conditions: 'v3/get/roadconditions' },
  ny: { host: '511ny.org', conditions: 'v2/get/winterroads' },
  ut: {
    host: 'www.udottraffic.utah.gov',
    conditions: 'v2/get/roadconditions',
    plows: 'v2/get/servicevehicles',
  },
};

const rateLimit = { calls: 10, seconds: 60 };

type RowsReader = (rows: unknown[], site: Site, poll: Poll) => Reading;

export const ibi511: Provider = (site) => {
  const entry = HOSTS[site.id];
  if (!entry) throw new Error(`No 511 host is listed for the region "${site.id}"`);
  const { host, conditions, plows } = entry;
  const query = new URLSearchParams({ key: site.apiKey, format: 'json' });

  function load(path: string, read: RowsReader, poll: Poll): Promise<Reading> {
    return poll.load(`https://${host}/api/${path}?${query}`, (answer) => {
      const rows = jsonOf(answer);
      if (!Array.isArray(rows)) throw new UpstreamError('The answer is not a list');
      return read(rows, site, poll);
    });
  }

  const sources: Source[] = [
    {
      id: 'events',
      name: 'incidents and planned work',
      feeds: ['incidents', 'planned-events'],
      pace: 'cycle',
      read: (poll) => load('v2/get/event', readEvents, poll),
    },
    {
      id: 'cameras',
      name: 'cameras',
      feeds: ['cameras'],
      pace: 'catalogue',
      read: (poll) => load('v2/get/cameras', readCameras, poll),
    },
  ];
  if (conditions) {
    sources.push({
      id: 'conditions',
      name: 'road conditions',
      feeds: ['conditions'],
      pace: 'cycle',
      read: (poll) => load(conditions, readConditions, poll),
    });
  }
  if (plows) {
    sources.push({
      id: 'plows',
      name: 'snowplows',
      feeds: ['plows'],
      pace: 'cycle',
      read: async (poll) => recentPlows(await load(plows, readPlows, poll), poll.now),
    });
  }
  return sources.map((source) => ({ ...source, rateLimit }));
};
