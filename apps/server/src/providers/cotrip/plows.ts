import {
  looseId,
  looseInstant,
  looseNumber,
  plowReport,
  type Report,
  type RowReader,
  sameWords,
  type Skip,
} from '@roads/core';
import { z } from 'zod';
import type { Site } from '../provider';
import { ifReadable, maybeNumber, maybeText } from '../shared/fields';

const time = ifReadable(looseInstant('UTC'));

/** The items of `features` here are fleet messages, and not GeoJSON. */
const messageSchema = z.object({
  avl_location: z.object({
    vehicle: z.object({ id: looseId, type: maybeText }),
    position: z.object({ latitude: looseNumber, longitude: looseNumber, bearing: maybeNumber }),
    current_status: ifReadable(z.object({ state: maybeText, info: maybeText })),
    source: ifReadable(z.object({ collection_timestamp: time })),
  }),
  rtdh_timestamp: time,
});

export function plowReader(site: Site): RowReader<unknown> {
  function read(message: unknown): Report | Skip {
    const { avl_location: location, rtdh_timestamp: receivedAt } = messageSchema.parse(message);
    const { vehicle, position, current_status: status, source } = location;
    if (vehicle.type !== null && !/plow/i.test(vehicle.type)) return { skip: 'not a plow' };
    if (status && (sameWords(status.info, 'Parked') || sameWords(status.state, 'Inactive')))
      return { skip: 'parked' };
    const updatedAt = source?.collection_timestamp ?? receivedAt;
    if (updatedAt === null) throw new Error('The position has no readable time');
    return plowReport({
      id: `${site.id}:${vehicle.id}`,
      lat: position.latitude,
      lon: position.longitude,
      heading: position.bearing,
      updatedAt,
    });
  }
  // A plow that can't be read is better gone from the map than left where it was.
  return { idOf: () => null, read };
}
