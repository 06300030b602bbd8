import { cameraReport, parseDirection, parseRoad, type Reading, readRows } from '@roads/core';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { type Answer, type Site, textOf } from '../provider';
import { maybeNumber } from '../shared/fields';
import { imageName, imageUrl } from '../shared/images';
import { unshout } from '../shared/prose';
import { CALTRANS_ENCODING, caltransText, inService, routeMile } from './fields';

const cameraRow = z.object({
  currentImageURL: imageUrl,
  locationName: caltransText,
  nearbyPlace: caltransText,
  route: caltransText,
  direction: caltransText,
  latitude: maybeNumber,
  longitude: maybeNumber,
  milepost: routeMile,
  inService,
});

/** Throws on a last row with too few columns, which is how a cut-off file shows. */
function csvRows(answer: Answer): Record<string, string>[] {
  const [header = [], ...rows] = parse(textOf(answer, CALTRANS_ENCODING), {
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    trim: true,
  });
  if (!header.includes('currentImageURL')) throw new Error('the camera list has no currentImageURL column');
  if ((rows.at(-1) ?? header).length < header.length) throw new Error('the camera list is cut off');
  return rows.map((row) => Object.fromEntries(header.map((name, column) => [name, row[column] ?? ''])));
}

export function readCameras(answer: Answer, district: number, site: Site): Reading {
  // `index` is only a row number.
  const idOf = (url = ''): string => `${site.id}:${district}-${imageName(url)}`;
  return readRows(csvRows(answer), {
    idOf: (row) => idOf(row.currentImageURL),
    read(raw) {
      const row = cameraRow.parse(raw);
      const { roadway, routeId } = parseRoad(row.route, site.naming);
      return cameraReport({
        id: idOf(row.currentImageURL),
        name: unshout(row.locationName || row.nearbyPlace) || roadway,
        roadway,
        routeId,
        direction: parseDirection(row.direction),
        lat: row.latitude,
        lon: row.longitude,
        mile: row.milepost,
        imageUrl: row.currentImageURL,
        disabled: !row.inService,
      });
    },
  });
}
