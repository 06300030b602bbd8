import { looseId, looseInstant, looseNumber, plowReport, type Reading, readRows } from '@roads/core';
import type { Site } from '../provider';
import { rowSchema, words } from './values';

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

/** Degrees, or a point of the compass as "NW" or "Northwest". */
function degreesOf(bearing: string): number | null {
  const point = COMPASS.indexOf(bearing.toLowerCase().replace(/orth|outh|ast|est|bound|b$|[ -]/g, ''));
  return point < 0 ? (looseNumber.safeParse(bearing).data ?? null) : point * 45;
}

const vehicleSchema = rowSchema({
  id: looseId,
  latitude: looseNumber,
  longitude: looseNumber,
  bearing: words.transform(degreesOf),
  lastupdated: looseInstant('UTC'),
});

export function readPlows(rows: unknown[], site: Site): Reading {
  return readRows(rows, {
    idOf: () => null,
    read(row) {
      const {
        id,
        latitude: lat,
        longitude: lon,
        bearing: heading,
        lastupdated: updatedAt,
      } = vehicleSchema.parse(row);
      return plowReport({ id: `${site.id}:${id}`, lat, lon, heading, updatedAt });
    },
  });
}
