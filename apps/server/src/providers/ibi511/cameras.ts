import {
  cameraReport,
  looseId,
  parseDirection,
  type Reading,
  readRows,
  type Report,
  sameWords,
  type Skip,
} from '@roads/core';
import { z } from 'zod';
import type { Site } from '../provider';
import { firstDirection, imageAddress, maybeNumber } from '../shared/fields';
import { unshout } from '../shared/prose';
import { roadIn } from './road-names';
import { rowSchema, words } from './values';

const cameraSchema = rowSchema({
  roadway: words,
  location: words,
  direction: words,
  latitude: maybeNumber,
  longitude: maybeNumber,
  views: z.array(rowSchema({ id: looseId, url: imageAddress, status: words, description: words })),
});

/** Each view is a camera of its own. The platform gives no time for a picture. */
function readViews(row: unknown, site: Site): Report[] | Skip {
  const { roadway, location, direction, latitude, longitude, views } = cameraSchema.parse(row);
  const road = roadIn(roadway, site.naming);
  const place = unshout(location) || road.roadway;
  const reports = views.flatMap(({ id, url, status, description }, index) => {
    if (url === null) return [];
    const label =
      description === '' || sameWords(description, location) ? `view ${index + 1}` : unshout(description);
    return cameraReport({
      id: `${site.id}:${id}`,
      name: views.length > 1 ? `${place} (${label})` : place,
      ...road,
      direction: firstDirection(parseDirection(direction), road.direction),
      lat: latitude,
      lon: longitude,
      imageUrl: url,
      disabled: sameWords(status, 'Disabled'),
    });
  });
  return reports.length > 0 ? reports : { skip: 'no still picture' };
}

export function readCameras(rows: unknown[], site: Site): Reading {
  return readRows(rows, { idOf: () => null, read: (row) => readViews(row, site) });
}
