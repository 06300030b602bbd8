import { type LatLon, looseId } from '@roads/core';
import { z } from 'zod';
import type { Site } from '../provider';

/** Read without a schema, since the conditions hold some 200,000 points. */
function pointsIn(coordinates: unknown[]): LatLon[] {
  const pairs = Array.isArray(coordinates[0]) ? coordinates : [coordinates];
  return pairs
    .filter((pair) => Array.isArray(pair) && pair.length > 1)
    .map((pair) => {
      const [lon, lat] = pair as unknown[];
      return [Number(lat), Number(lon)];
    });
}

/** The points of a Point, MultiPoint or LineString. None when the geometry is empty or unreadable. */
export const pointsSchema = z
  .object({ coordinates: z.array(z.unknown()) })
  .transform(({ coordinates }) => pointsIn(coordinates))
  .catch([]);

const identified = z.object({ properties: z.object({ id: looseId }) });

export function featureId(site: Site, feature: unknown): string {
  return `${site.id}:${identified.parse(feature).properties.id}`;
}
