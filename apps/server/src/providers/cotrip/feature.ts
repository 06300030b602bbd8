import { type LatLon, looseId, looseNumber } from '@roads/core';
import { z } from 'zod';
import type { Site } from '../provider';

const lonLat = z.tuple([looseNumber, looseNumber], z.unknown()).transform(([lon, lat]): LatLon => [lat, lon]);

/** The points of a Point, MultiPoint or LineString. None when the geometry is empty or unreadable. */
export const pointsSchema = z
  .object({ coordinates: z.union([z.array(lonLat), lonLat.transform((point) => [point])]) })
  .transform(({ coordinates }) => coordinates)
  .catch([]);

const identified = z.object({ properties: z.object({ id: looseId }) });

export function featureId(site: Site, feature: unknown): string {
  return `${site.id}:${identified.parse(feature).properties.id}`;
}
