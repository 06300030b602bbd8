import { errorSchema, imageTimesSchema } from '@roads/core';
import { z } from 'zod';
import { ImageTimeReader } from '../feeds/image-times';
import { regionNamed } from './feeds';
import type { Api, Services } from './services';

const MOST_IDS = 40;

export function imageTimeRoutes(api: Api, services: Services): void {
  const reader = new ImageTimeReader(services.settings, services.now);
  api.addHook('onClose', () => reader.close());

  const ids = z.array(z.string()).max(MOST_IDS, `must be given at most ${MOST_IDS} times`);
  const schema = {
    summary: `When the images of up to ${MOST_IDS} cameras were last modified; null where that isn't known`,
    params: z.object({ region: z.string() }),
    querystring: z.object({
      id: z.preprocess((given) => (typeof given === 'string' ? [given] : given), ids),
    }),
    response: { 200: imageTimesSchema, 400: errorSchema, 404: errorSchema },
  };
  api.get('/regions/:region/image-times', { schema }, async ({ params, query }, reply) => {
    reply.header('cache-control', 'no-store');
    const feeds = regionNamed(services, params.region);
    const cameras = feeds.ready('cameras') ?? (await feeds.read('cameras'));
    return reader.read(cameras?.snapshot.rows, query.id);
  });
}
