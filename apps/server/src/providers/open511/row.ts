import { type LatLon, looseId, looseInstant, looseText } from '@roads/core';
import { z } from 'zod';
import { ifReadable, maybeText } from '../shared/fields';
import { simplifyLine } from '../shared/lines';
import { scheduleRow } from './timing';

const code = maybeText.transform((value) => value?.trim().toUpperCase() ?? '');
const stamp = ifReadable(looseInstant('UTC'));

/** Every position in GeoJSON coordinates of any depth. */
function pointsIn(coordinates: unknown): LatLon[] {
  if (!Array.isArray(coordinates)) return [];
  if (Array.isArray(coordinates[0])) return coordinates.flatMap(pointsIn);
  return [[Number(coordinates[1]), Number(coordinates[0])]];
}

/** "drivebc.ca/DBC-1" is "DBC-1": the jurisdiction is the same on every row. */
export const identified = z.object({ id: looseId.transform((id) => id.slice(id.lastIndexOf('/') + 1)) });

export const eventRow = identified.extend({
  status: code,
  event_type: looseText.transform((value) => value.trim().toUpperCase()),
  description: maybeText,
  created: stamp,
  updated: stamp,
  schedule: scheduleRow.nullish().catch(null),
  geography: z
    .object({ coordinates: z.unknown() })
    .transform(({ coordinates }) => simplifyLine(pointsIn(coordinates)))
    .catch([]),
  roads: z
    .array(z.object({ name: maybeText, from: maybeText, to: maybeText, direction: maybeText, state: code }))
    .catch([]),
});
export type EventRow = z.infer<typeof eventRow>;
