import { cameraReport, HOUR, iso, MINUTE, type Report, wallClock } from '@roads/core';
import type { RoadKey } from './courses';
import { postAt, roadOf, spotAt } from './highways';
import { roadPicture, type Weather } from './pictures/road';
import { SAMPLE_REGION_INFO, sampleId } from './region';
import { lastTick } from './rhythm';

const VIEWS: [road: RoadKey, weather: Weather, ...places: string[]][] = [
  ['I-80', 'rain', 'Auburn', 'Applegate', 'Colfax', 'Gold Run'],
  ['I-80', 'snow', 'Baxter', 'Blue Canyon', 'Nyack', 'Yuba Pass', 'Cisco Grove', 'Kingvale'],
  ['I-80', 'whiteout', 'Soda Springs', 'Donner Summit'],
  ['I-80', 'snow', 'Donner Lake', 'Truckee', 'Hirschdale', 'Floriston'],
  ['US-50', 'rain', 'Placerville', 'Pollock Pines', 'Riverton'],
  ['US-50', 'snow', 'Kyburz', 'Twin Bridges', 'Sierra-at-Tahoe'],
  ['US-50', 'whiteout', 'Echo Summit'],
  ['US-50', 'snow', 'Meyers', 'South Lake Tahoe', 'Stateline'],
  ['SR-20', 'rain', 'Nevada City'],
  ['SR-20', 'whiteout', 'Bear Valley'],
  ['SR-88', 'whiteout', 'Carson Spur', 'Carson Pass'],
  ['SR-89', 'snow', 'Luther Pass', 'Emerald Bay', 'Tahoe City', 'Olympic Valley'],
  ['SR-267', 'snow', 'Brockway Summit', 'Northstar'],
];
const CAMERAS = VIEWS.flatMap(([road, weather, ...places]) =>
  places.map((place) => ({ road, weather, place })),
);

const STALE_AT = 'Blue Canyon';
const DISABLED_AT = 'Hirschdale';
const SHOOTS_EVERY = 5 * MINUTE;
/** Down the road from its place, so that its icon isn't under an incident's. */
const SET_BACK_MILES = 0.3;

export function camerasAt(now: number): Report<'camera'>[] {
  return CAMERAS.map(({ road, weather, place }, camera) => {
    const failing = place === STALE_AT || place === DISABLED_AT;
    const takenAt = failing ? lastTick(now - HOUR, 3 * HOUR) : lastTick(now, SHOOTS_EVERY, camera * 8000);
    const hour = wallClock(takenAt, SAMPLE_REGION_INFO.timeZone).getHours();
    const frame = Math.floor(takenAt / SHOOTS_EVERY);
    const mile = Number((postAt(road, place).mile - SET_BACK_MILES).toFixed(1));
    return cameraReport({
      id: sampleId('camera', road, place),
      name: place,
      ...roadOf(road),
      ...spotAt(road, mile),
      mile,
      imageUrl: roadPicture({ camera, frame, weather, dark: hour < 7 || hour >= 18 }),
      imageTakenAt: iso(takenAt),
      disabled: place === DISABLED_AT,
    });
  });
}
