import type { Reading } from '@roads/core';
import { z } from 'zod';
import { jsonOf, type Poll, type Provider, type Site, type Source } from '../provider';
import { readAlerts } from './alerts';
import { readCameras } from './cameras';
import { readPasses } from './passes';

/** The files that WSDOT's own apps read. They need no key. */
const BASE_URL = 'https://data.wsdot.wa.gov/mobile';

type ReadRows = (rows: unknown[], site: Site, poll: Poll) => Reading;

function fromFile(
  file: string,
  [outer, inner]: [string, string],
  read: ReadRows,
  site: Site,
): Source['read'] {
  const body = z.object({ [outer]: z.object({ [inner]: z.array(z.unknown()) }) });
  return (poll) =>
    poll.load(`${BASE_URL}/${file}`, (answer) =>
      read(body.parse(jsonOf(answer))[outer]![inner]!, site, poll),
    );
}

export const washington: Provider = (site) => [
  {
    id: 'alerts',
    name: 'highway alerts',
    feeds: ['incidents', 'planned-events', 'conditions'],
    pace: 'cycle',
    read: fromFile('HighwayAlerts.json', ['alerts', 'items'], readAlerts, site),
  },
  {
    id: 'passes',
    name: 'mountain passes',
    feeds: ['conditions'],
    pace: 'cycle',
    read: fromFile(
      'MountainPassConditions.json',
      ['GetMountainPassConditionsResult', 'PassCondition'],
      readPasses,
      site,
    ),
  },
  {
    id: 'cameras',
    name: 'cameras',
    feeds: ['cameras'],
    pace: 'catalogue',
    read: fromFile('Cameras.json', ['cameras', 'items'], readCameras, site),
  },
];
