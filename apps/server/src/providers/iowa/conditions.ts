import {
  asSentence,
  capitalise,
  type Condition,
  type LatLon,
  looseId,
  parseRoad,
  type Reading,
  readRows,
  segmentReport,
  tidy,
} from '@roads/core';
import { z } from 'zod';
import type { Poll, Site } from '../provider';
import { conditionsIn } from '../shared/condition-words';
import { simplifyLine } from '../shared/lines';
import { unshout } from '../shared/prose';
import { iowaEpoch, iowaText } from './fields';

const line = z.array(z.array(z.number()));
const identified = z.object({ properties: z.object({ SEGMENT_ID: looseId }) });
const segmentFeature = z.object({
  geometry: z
    .object({ coordinates: z.union([line, z.array(line).transform((parts) => parts.flat())]) })
    .catch({ coordinates: [] }),
  properties: z.object({
    ROUTE_NAME: iowaText,
    LONG_NAME: iowaText,
    ROAD_CONDITION: iowaText,
    HL_PAVEMENT_CONDITION: iowaText,
    PH_PAVEMENT_CONDITION: iowaText,
    CARS_MSG_UPDATE_DATE: iowaEpoch,
  }),
});

const NOT_ADVISED = 'travel not advised';
/** These say how bad it is without saying what is on the road. */
const GRADES = ['partially covered', 'completely covered', NOT_ADVISED];

function conditionsOf(phrase: string, poll: Poll): Condition[] {
  if (phrase.startsWith('seasonal') || GRADES.includes(phrase)) return [];
  if (phrase === 'icy bridges') return ['icy_spots'];
  if (/ mixed\b/.test(phrase))
    return [phrase.startsWith('partially') ? 'icy_spots' : 'icy', 'snow', 'wet_slushy'];
  const found = conditionsIn(phrase);
  if (found.length > 0) return found;
  poll.unknown('condition', phrase);
  return ['unknown'];
}

/** "Seasonal" is Iowa's all-clear, unless another phrase says more. A covered road is never dry. */
function reportedIn(phrases: string[], poll: Poll): Condition[] {
  const found = phrases.flatMap((phrase) => conditionsOf(phrase, poll));
  if (phrases.some((phrase) => GRADES.includes(phrase)))
    return found.filter((condition) => condition !== 'dry');
  return phrases.some((phrase) => phrase.startsWith('seasonal')) ? [...found, 'dry'] : found;
}

/** The phrases overlap: "partially covered" adds nothing to "partially covered with snow". */
function wordsOf(phrases: string[]): string {
  return phrases
    .filter((phrase) => !phrases.some((other) => other !== phrase && other.includes(phrase)))
    .map((phrase) => asSentence(capitalise(phrase)))
    .join(' ');
}

export function readConditions(features: unknown[], site: Site, poll: Poll): Reading {
  const idOf = (feature: unknown): string => `${site.id}:${identified.parse(feature).properties.SEGMENT_ID}`;
  return readRows(features, {
    idOf,
    read(feature) {
      const { geometry, properties: row } = segmentFeature.parse(feature);
      const given = [row.ROAD_CONDITION, row.HL_PAVEMENT_CONDITION, row.PH_PAVEMENT_CONDITION];
      const phrases = [...new Set(given.map((phrase) => tidy(phrase).toLowerCase()))].filter(Boolean);
      const { roadway, routeId } = parseRoad(row.ROUTE_NAME, site.naming);
      return segmentReport({
        id: idOf(feature),
        name: unshout(tidy(row.LONG_NAME)) || roadway,
        roadway,
        routeId,
        reported: reportedIn(phrases, poll),
        travelNotAdvised: phrases.includes(NOT_ADVISED),
        agencyText: wordsOf(phrases),
        polyline: simplifyLine(geometry.coordinates.map(([lon = 0, lat = 0]): LatLon => [lat, lon])),
        confirmedAt: row.CARS_MSG_UPDATE_DATE,
      });
    },
  });
}
