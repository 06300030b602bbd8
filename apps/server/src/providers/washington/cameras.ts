import { cameraReport, looseId, parseDirection, type Reading, readRows } from '@roads/core';
import { z } from 'zod';
import type { Site } from '../provider';
import { imageAddress, maybeNumber, maybeText } from '../shared/fields';
import { roadOf } from './fields';

const identified = z.object({ id: looseId });
const cameraRow = identified.extend({
  url: imageAddress.pipe(z.string('must be a web address')),
  title: maybeText,
  roadName: maybeText,
  direction: maybeText,
  milepost: maybeNumber,
  lat: maybeNumber,
  lon: maybeNumber,
});

/** Oregon's cameras are listed too. Their routes and mileposts are Oregon's. */
const OREGON_IMAGE = /^https?:\/\/(?:www\.)?tripcheck\.com\//i;

export function readCameras(rows: unknown[], site: Site): Reading {
  return readRows(rows, {
    idOf: (row) => `${site.id}:${identified.parse(row).id}`,
    read(raw) {
      const row = cameraRow.parse(raw);
      const road = roadOf(row.roadName, site.naming);
      const routeId = OREGON_IMAGE.test(row.url) ? null : road.routeId;
      return cameraReport({
        id: `${site.id}:${row.id}`,
        name: row.title ?? road.roadway,
        roadway: road.roadway.replace(/^ORE ?(?=\d)/, 'OR '),
        routeId,
        direction: road.routeId ? parseDirection(row.direction) : 'unknown',
        lat: row.lat,
        lon: row.lon,
        mile: routeId ? row.milepost : null,
        imageUrl: row.url,
      });
    },
  });
}
