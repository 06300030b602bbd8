import {
  type EventReport,
  eventReport,
  looseBoolean,
  looseId,
  looseInstant,
  parseDirection,
  parseRoad,
} from '@roads/core';
import { z } from 'zod';
import type { Poll, Site } from '../provider';
import { ifReadable, maybeNumber } from '../shared/fields';
import { jobIdOf } from '../shared/jobs';
import type { XmlRow } from '../shared/xml';
import { closureWords, isTheRoad, shutsFacility } from './closure-words';
import { caltransText, routeMile, spanWords, spellOut } from './fields';

/** One row of the lane closure file: one shift of a job, which is most often a night. */
export interface Night {
  /** The job as it stands on this night. */
  report: EventReport;
  start: string;
  end: string | null;
  state: 'planned' | 'in place' | 'taken down' | 'cancelled';
}

const epoch = looseInstant('UTC');
const stamp = ifReadable(epoch);
const code = looseBoolean.catch(false);

/** A closure id covers a whole contract, with many ramps and stretches. These fields tell them apart. */
const jobRow = z.object({
  closureID: looseId,
  travelFlowDirection: caltransText,
  facility: caltransText,
  typeOfClosure: caltransText,
  beginRoute: caltransText,
  beginLocationName: caltransText,
  endLocationName: caltransText,
  beginPostmile: maybeNumber,
  endPostmile: maybeNumber,
});

const nightRow = jobRow.extend({
  endRoute: caltransText,
  beginNearbyPlace: caltransText,
  beginLatitude: maybeNumber,
  beginLongitude: maybeNumber,
  endLatitude: maybeNumber,
  endLongitude: maybeNumber,
  beginMilepost: routeMile,
  endMilepost: routeMile,
  typeOfWork: caltransText,
  lanesClosed: caltransText,
  totalExistingLanes: maybeNumber,
  estimatedDelay: maybeNumber,
  closureStartEpoch: epoch,
  closureEndEpoch: stamp,
  isClosureEndIndefinite: code,
  closureRequestEpoch: stamp,
  isCode1097: code,
  code1097Epoch: stamp,
  isCode1098: code,
  code1098Epoch: stamp,
  isCode1022: code,
  code1022Epoch: stamp,
});
type NightRow = z.infer<typeof nightRow>;

function idOf(row: z.infer<typeof jobRow>, district: number, site: Site): string {
  const where = [
    row.beginRoute,
    parseDirection(row.travelFlowDirection),
    row.facility,
    shutsFacility(row.typeOfClosure),
  ];
  const ends = [row.beginLocationName, row.beginPostmile, row.endLocationName, row.endPostmile];
  return jobIdOf(site.id, [district, row.closureID, ...where, ...ends]);
}

export function jobOfRow(raw: XmlRow, district: number, site: Site): string {
  return idOf(jobRow.parse(raw), district, site);
}

/** One end of a ramp is named for the route itself, which says nothing of where it is. */
function locationOf(row: NightRow, routeId: string | null, site: Site): string {
  const [from = '', to = ''] = [row.beginLocationName, row.endLocationName].flatMap((name) => {
    const route = /^route \d+$/i.test(name) ? parseRoad(name, site.naming) : null;
    if (route) return route.routeId === routeId ? [] : route.roadway;
    return (
      spellOut(
        name
          .replace(/ (?:\/|-|\().*/, '')
          .replace(/\b(?:Route|Rte) \d+\b/g, (named) => parseRoad(named, site.naming).roadway),
      ) || []
    );
  });
  const named = isTheRoad(row.facility) ? spanWords(from, to) : from;
  return named || (row.beginNearbyPlace && `near ${row.beginNearbyPlace}`);
}

/** Caltrans's radio codes: 10-97 is set up, 10-98 is taken down, 10-22 is cancelled. */
function stateOf(row: NightRow): Night['state'] {
  if (row.isCode1098) return 'taken down';
  if (row.isCode1022) return 'cancelled';
  return row.isCode1097 ? 'in place' : 'planned';
}

export function readNight(raw: XmlRow, district: number, site: Site, poll: Poll): Night {
  const row = nightRow.parse(raw);
  const { roadway, routeId } = parseRoad(row.beginRoute, site.naming);
  const runsOn = isTheRoad(row.facility) && row.endRoute === row.beginRoute;
  const stamps = [row.closureRequestEpoch, row.code1097Epoch, row.code1098Epoch, row.code1022Epoch];
  const { value: report } = eventReport({
    ...closureWords(row, poll),
    ...(runsOn && { endLat: row.endLatitude, endLon: row.endLongitude, endMile: row.endMilepost }),
    id: idOf(row, district, site),
    roadway,
    routeId,
    direction: parseDirection(row.travelFlowDirection),
    location: locationOf(row, routeId, site),
    lat: row.beginLatitude,
    lon: row.beginLongitude,
    startMile: row.beginMilepost,
    confirmedAt: stamps
      .filter((time) => time !== null)
      .sort()
      .at(-1),
  });
  const end = row.isClosureEndIndefinite ? null : row.closureEndEpoch;
  return { report, start: row.closureStartEpoch, end, state: stateOf(row) };
}
