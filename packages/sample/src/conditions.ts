import {
  type Condition,
  CONDITION_WORDS,
  type EventReport,
  iso,
  MINUTE,
  placeWords,
  type Report,
  type Restriction,
  scheduledNow,
  segmentReport,
} from '@roads/core';
import type { RoadKey } from './courses';
import { courseBetween, postAt, roadOf } from './highways';
import { SAMPLE_REGION_INFO, sampleId } from './region';
import { inTurn, lastTick } from './rhythm';

/** A section's ends, then what its patrols find in turn. */
type Section = [from: string, to: string, ...rounds: Condition[]];

const SECTIONS: Record<RoadKey, Section[]> = {
  'I-80': [
    ['Auburn', 'Applegate', 'scattered_showers'],
    ['Applegate', 'Gold Run', 'rain'],
    ['Gold Run', 'Baxter', 'wet_slushy'],
    ['Baxter', 'Yuba Pass', 'wet_slushy', 'snow', 'icy', 'snow'],
    ['Yuba Pass', 'Kingvale', 'snow', 'snow', 'icy'],
    ['Kingvale', 'Donner Lake', 'snow', 'blowing_snow', 'blowing_snow', 'icy'],
    ['Donner Lake', 'Truckee', 'snow'],
    ['Truckee', 'Floriston', 'icy_spots'],
    ['Floriston', 'Nevada state line', 'high_wind'],
  ],
  'US-50': [
    ['Placerville', 'Camino', 'rain'],
    ['Camino', 'Riverton', 'rain', 'wet_slushy', 'icy_spots'],
    ['Riverton', 'Kyburz', 'rock_slide'],
    ['Kyburz', 'Twin Bridges', 'wet_slushy', 'icy_spots', 'snow'],
    ['Twin Bridges', 'Meyers', 'snow', 'icy'],
    ['Meyers', 'Stateline', 'snow'],
  ],
  'SR-20': [
    ['Grass Valley', 'Washington Road', 'rain', 'wet_slushy'],
    ['Washington Road', 'Yuba Pass', 'poor_visibility'],
  ],
  'SR-88': [
    ['Jackson', 'Pine Grove', 'dry'],
    ['Pine Grove', 'Cooks Station', 'scattered_showers', 'rain'],
    ['Cooks Station', 'Silver Lake', 'drifted_snow'],
    ['Silver Lake', 'Carson Pass', 'blowing_snow', 'drifted_snow'],
    ['Carson Pass', 'Picketts Junction', 'snow'],
    ['Picketts Junction', 'Woodfords', 'high_wind'],
  ],
  'SR-89': [
    ['Picketts Junction', 'Meyers', 'blowing_snow'],
    ['South Lake Tahoe', 'Emerald Bay', 'icy_spots', 'snow'],
    ['Emerald Bay', 'Bliss State Park', 'drifted_snow'],
    ['Bliss State Park', 'Tahoe City', 'icy'],
    ['Tahoe City', 'Truckee', 'snow', 'icy_spots'],
    ['Truckee', 'Little Truckee Summit', 'unknown'],
    ['Little Truckee Summit', 'Sierraville', 'snow'],
  ],
  'SR-267': [
    ['Kings Beach', 'Northstar', 'icy'],
    ['Northstar', 'Truckee', 'icy_spots', 'icy_spots', 'snow'],
  ],
};

const PATROL_EVERY = 20 * MINUTE;

function affectsRoad(event: EventReport, now: number): boolean {
  if (!event.schedule) return event.endReason === null;
  return scheduledNow({ ...event, startAt: event.startAt ?? iso(now) }, now, SAMPLE_REGION_INFO.timeZone);
}

/** An incident at the post between two sections belongs to the one that starts there. */
function liesIn({ startMile, endMile }: EventReport, low: number, high: number): boolean {
  if (startMile === null) return false;
  if (endMile === null) return startMile >= low && startMile < high;
  return Math.max(startMile, endMile) > low && Math.min(startMile, endMile) < high;
}

function restrictionsFrom({ isFullClosure, chainRule, direction, location }: EventReport): Restriction[] {
  if (isFullClosure) return [{ kind: 'closed', direction, text: `Closed${placeWords(location)}` }];
  return chainRule
    ? [{ kind: 'chains', direction, text: `${chainRule.level}: ${chainRule.requirement}` }]
    : [];
}

/** Closures and chain controls come from the incidents, so that the two feeds never disagree. */
export function segmentsAt(now: number, events: EventReport[]): Report<'segment'>[] {
  const current = events.filter((event) => affectsRoad(event, now));
  return (Object.keys(SECTIONS) as RoadKey[]).flatMap((key) =>
    SECTIONS[key].map(([from, to, ...rounds], index) => {
      const road = roadOf(key);
      const [low, high] = [postAt(key, from).mile, postAt(key, to).mile];
      const patrolledAt = lastTick(now, PATROL_EVERY, (index * 2 + key.length) * MINUTE);
      const surface = inTurn(rounds, Math.floor(patrolledAt / PATROL_EVERY));
      const restrictions = current
        .filter((event) => event.routeId === road.routeId && liesIn(event, low, high))
        .flatMap(restrictionsFrom);
      const closed = restrictions.some(({ kind }) => kind === 'closed');
      return segmentReport({
        id: sampleId(key, from),
        name: `${from} to ${to}`,
        ...road,
        reported: closed ? ['closed', surface] : [surface],
        travelNotAdvised: surface === 'blowing_snow',
        agencyText: surface === 'unknown' ? 'No recent report' : CONDITION_WORDS[surface],
        restrictions,
        polyline: courseBetween(key, low, high),
        startMile: low,
        endMile: high,
        confirmedAt: iso(patrolledAt),
      });
    }),
  );
}
