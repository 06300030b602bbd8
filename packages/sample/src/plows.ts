import { HOUR, iso, plowReport, type Report } from '@roads/core';
import type { RoadKey } from './courses';
import { postAt, roadOf, spotAt } from './highways';
import { sampleId } from './region';
import { lastTick } from './rhythm';

/** Each plow goes back and forth over its own run. */
const RUNS: [road: RoadKey, from: string, to: string][] = [
  ['I-80', 'Baxter', 'Yuba Pass'],
  ['I-80', 'Nyack', 'Kingvale'],
  ['I-80', 'Cisco Grove', 'Donner Summit'],
  ['I-80', 'Kingvale', 'Truckee'],
  ['I-80', 'Truckee', 'Floriston'],
  ['US-50', 'Kyburz', 'Echo Summit'],
  ['US-50', 'Twin Bridges', 'Meyers'],
  ['US-50', 'Meyers', 'Stateline'],
  ['SR-20', 'Washington Road', 'Yuba Pass'],
  ['SR-88', 'Peddler Hill', 'Carson Pass'],
  ['SR-89', 'Meeks Bay', 'Olympic Valley'],
  ['SR-267', 'Kings Beach', 'Truckee'],
];

const MILES_PER_HOUR = 25;
const REPORTS_EVERY = 30_000;

export function plowsAt(now: number): Report<'plow'>[] {
  return RUNS.map(([road, from, to], index) => {
    const reportedAt = lastTick(now, REPORTS_EVERY, index * 2000);
    const start = postAt(road, from).mile;
    const length = postAt(road, to).mile - start;
    const driven = ((reportedAt / HOUR) * MILES_PER_HOUR + index * 7) % (2 * length);
    const outbound = driven < length;
    const { lat, lon, bearing } = spotAt(road, start + (outbound ? driven : 2 * length - driven));
    return plowReport({
      id: sampleId('plow', index + 1),
      routeId: roadOf(road).routeId,
      lat,
      lon,
      heading: outbound ? bearing : bearing + 180,
      updatedAt: iso(reportedAt),
    });
  });
}
