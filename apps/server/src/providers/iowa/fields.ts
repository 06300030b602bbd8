import { looseInstant, looseNumber, looseText, type Position } from '@roads/core';
import { z } from 'zod';
import { ifReadable } from '../shared/fields';

/** How the fields that Iowa's layers share are read. A bad optional value is a missing one. */

export const iowaText = looseText.catch('');
export const iowaEpoch = ifReadable(looseInstant('UTC'));

export const pointGeometry = z
  .object({ coordinates: z.array(looseNumber) })
  .transform(({ coordinates: [lon = null, lat = null] }): Position => ({ lat, lon }))
  .catch({ lat: null, lon: null });
