import { type FeedName, type Reading, readingOf, type Report } from '@roads/core';
import { camerasAt } from './cameras';
import { segmentsAt } from './conditions';
import { incidentsAt } from './incidents';
import { plannedAt } from './planned';
import { plowsAt } from './plows';
import { alertsAt, radarAt, severityAt, snowfallAt } from './weather';

export { SAMPLE_NAMING, SAMPLE_REGION_INFO } from './region';

export interface SampleSource {
  id: string;
  name: string;
  feeds: FeedName[];
  /** The same instant always gives the same reading. */
  read: (now: number) => Reading;
}

function source(
  id: string,
  name: string,
  feeds: FeedName[],
  reportsAt: (now: number) => Report[],
): SampleSource {
  return { id, name: `Sample ${name}`, feeds, read: (now) => readingOf(reportsAt(now)) };
}

const eventsAt = (now: number): Report<'event'>[] => [...incidentsAt(now), ...plannedAt(now)];

export const SAMPLE_SOURCES: SampleSource[] = [
  source('events', 'incidents', ['incidents', 'planned-events'], eventsAt),
  source('conditions', 'road conditions', ['conditions'], (now) =>
    segmentsAt(
      now,
      eventsAt(now).map(({ value }) => value),
    ),
  ),
  source('cameras', 'cameras', ['cameras'], camerasAt),
  source('plows', 'plows', ['plows'], plowsAt),
  source('weather-alerts', 'watches and warnings', ['weather-alerts'], alertsAt),
  source('snowfall', 'snowfall reports', ['snowfall'], snowfallAt),
  source('radar', 'radar', ['radar'], radarAt),
  source('severity-index', 'severity index', ['severity-index'], severityAt),
];
