import {
  cameraReport,
  looseBoolean,
  looseId,
  looseInstant,
  parseDirection,
  parseRoad,
  type Reading,
  readRows,
  type Report,
  type Skip,
  tidy,
} from '@roads/core';
import { z } from 'zod';
import { type Poll, type Site, textOf, UpstreamError } from '../provider';
import { ifReadable, imageAddress, maybeNumber, maybeText } from '../shared/fields';
import { imageName } from '../shared/images';

/** COtrip's keyed API has no cameras. This is the list behind its website, and needs no key. */
const CATALOGUE = 'https://cotg.carsprogram.org/cameras_v1/api/cameras';

const flag = ifReadable(looseBoolean);

const cameraSchema = z.object({
  id: looseId,
  name: maybeText,
  public: flag,
  active: flag,
  location: ifReadable(
    z.object({
      latitude: maybeNumber,
      longitude: maybeNumber,
      routeId: maybeText,
      linearReference: maybeNumber,
    }),
  ),
  views: z.array(
    z.object({
      name: maybeText,
      type: maybeText,
      url: imageAddress,
      videoPreviewUrl: imageAddress,
      imageTimestamp: ifReadable(looseInstant('UTC')),
      broken: flag,
    }),
  ),
});

/** "I-70 MP 285.20 EB : 0.5 miles W of Tower Rd" */
const CODED_NAME = /^(.{1,40}?) MP ?(\d+(?:\.\d+)?)(?: ([NSEW]B)\b)?[ :]*(.*)$/i;

function readCamera(row: unknown, site: Site): Report[] | Skip {
  const { id, name, location, views, active, public: isPublic } = cameraSchema.parse(row);
  if (isPublic === false) return { skip: 'not public' };
  const reports = views.flatMap((view) => {
    const imageUrl = view.videoPreviewUrl ?? (view.type?.toUpperCase() === 'WMP' ? null : view.url);
    if (imageUrl === null) return [];
    const label = tidy(view.name ?? name);
    const [, namedRoad, mile, heading, place] = CODED_NAME.exec(label) ?? [];
    const road = [location?.routeId, namedRoad, label]
      .map((text) => parseRoad(text, site.naming))
      .find(({ routeId }) => routeId);
    return cameraReport({
      // A view has no id, and its place in the list can change.
      id: `${site.id}:${id}-${imageName(imageUrl)}`,
      name: place ? `${road?.roadway ?? namedRoad} ${place}` : label,
      roadway: road?.roadway ?? namedRoad ?? '',
      routeId: road?.routeId ?? null,
      direction: parseDirection(heading),
      lat: location?.latitude,
      lon: location?.longitude,
      mile: mile === undefined ? location?.linearReference : Number(mile),
      imageUrl,
      imageTakenAt: view.imageTimestamp,
      disabled: active === false || view.broken,
    });
  });
  return reports.length > 0 ? reports : { skip: 'no still picture' };
}

export function readCameras(site: Site, poll: Poll): Promise<Reading> {
  return poll.load(CATALOGUE, (answer) => {
    // The list has been seen with NUL bytes inside its strings, which JSON forbids.
    const rows: unknown = JSON.parse(textOf(answer).replaceAll('\0', ''));
    if (!Array.isArray(rows)) throw new UpstreamError('The answer is not a list of cameras');
    return readRows(rows, { idOf: () => null, read: (row) => readCamera(row, site) });
  });
}
