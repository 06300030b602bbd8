import type { Provider, Source } from '../provider';
import { readCameras } from './cameras';
import { readChainControls } from './chain-controls';
import { readClosureJobs, closuresAt } from './closures';
import { readPatrolLogs } from './patrol';

const DISTRICTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
/** These have no chain control file, and answer HTTP 500. */
const SNOWLESS = [4, 5, 12];

function districtUrl(district: number, feed: string, format: string): string {
  const file = `${feed}StatusD${String(district).padStart(2, '0')}.${format}`;
  return `https://cwwp2.dot.ca.gov/data/d${district}/${feed}/${file}`;
}

export const california: Provider = (site) => [
  {
    id: 'chp',
    name: 'Highway Patrol incidents',
    feeds: ['incidents'],
    pace: 'cycle',
    read: (poll) =>
      poll.load('https://media.chp.ca.gov/sa_xml/sa.xml', (answer) => readPatrolLogs(answer, site, poll)),
  },
  ...DISTRICTS.filter((district) => !SNOWLESS.includes(district)).map((district): Source => ({
    id: `chains-${district}`,
    name: `chain controls, district ${district}`,
    feeds: ['incidents'],
    pace: 'cycle',
    read: (poll) =>
      poll.load(districtUrl(district, 'cc', 'xml'), (answer) =>
        readChainControls(answer, district, site, poll),
      ),
  })),
  ...DISTRICTS.map((district): Source => ({
    id: `closures-${district}`,
    name: `lane closures, district ${district}`,
    feeds: ['incidents', 'planned-events'],
    pace: 'cycle',
    async read(poll) {
      const url = districtUrl(district, 'lcs', 'xml');
      return closuresAt(
        await poll.load(url, (answer) => readClosureJobs(answer, district, site, poll)),
        poll.now,
      );
    },
  })),
  ...DISTRICTS.map((district): Source => ({
    id: `cameras-${district}`,
    name: `cameras, district ${district}`,
    feeds: ['cameras'],
    pace: 'catalogue',
    read: (poll) =>
      poll.load(districtUrl(district, 'cctv', 'csv'), (answer) => readCameras(answer, district, site)),
  })),
];
