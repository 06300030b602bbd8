import type { Provider } from '../provider';
import { recentPlows } from '../shared/fleet';
import { readCameras } from './cameras';
import { conditionReader } from './conditions';
import { eventReader } from './events';
import { readPages } from './pages';
import { plowReader } from './plows';

/** The catalogue carries each picture's time, which must stay well inside the 15 minutes that make one stale. */
const CAMERA_SECONDS = 300;

export const cotrip: Provider = (site) => [
  {
    id: 'incidents',
    name: 'incidents',
    feeds: ['incidents'],
    pace: 'cycle',
    read: (poll) => readPages('incidents', site, poll, eventReader('incident', site, poll)),
  },
  {
    id: 'planned-events',
    name: 'planned work',
    feeds: ['incidents', 'planned-events'],
    pace: 'cycle',
    read: (poll) => readPages('plannedEvents', site, poll, eventReader('planned', site, poll)),
  },
  {
    id: 'conditions',
    name: 'road conditions',
    feeds: ['conditions'],
    pace: 'cycle',
    read: (poll) => readPages('roadConditions', site, poll, conditionReader(site, poll)),
  },
  {
    id: 'plows',
    name: 'snowplows',
    feeds: ['plows'],
    pace: 'cycle',
    read: async (poll) => recentPlows(await readPages('snowPlows', site, poll, plowReader(site)), poll.now),
  },
  {
    id: 'cameras',
    name: 'cameras',
    feeds: ['cameras'],
    pace: { seconds: CAMERA_SECONDS },
    read: (poll) => readCameras(site, poll),
  },
];
